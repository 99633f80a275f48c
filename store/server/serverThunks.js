import {
  isContentFailure,
  isListingMismatch,
  isWithdrawn,
} from '../../domain/server/packageUpdates.js';
import { parseServerAddress } from '../../domain/server/serverAddress.js';
import { runRequest } from '../requests/runRequest.js';
import { discardWithdrawnPackages, downloadPackage } from './downloadThunks.js';
import {
  cancelDownload,
  CHECK_KEY,
  clearSessionRequests,
  selectDownload,
  selectIsChecking,
} from './serverRequests.js';
import { selectMissingUpdates } from './serverSelectors.js';
import {
  airlineIdRefreshed,
  listingsReceived,
  selectAccount,
  selectListings,
  signedIn,
  signedOut,
} from './serverSlice.js';

/** Takes the values of signInSchema as typed. */
export const signIn =
  ({ address, email, password }) =>
  async (dispatch, _getState, { airlineServer }) => {
    const serverUrl = parseServerAddress(address);
    const session = await airlineServer.signIn({ serverUrl, email: email.trim(), password });
    dispatch(clearSessionRequests());
    dispatch(signedIn({ ...session, serverUrl }));
  };

export const sendPasswordReset =
  ({ address, email }) =>
  (_dispatch, _getState, { airlineServer }) =>
    airlineServer.sendPasswordReset({
      serverUrl: parseServerAddress(address),
      email: email.trim(),
    });

/** Keeps the installed packages. Downloaded ones are deleted: a withdrawal would go unnoticed. */
export const signOut =
  () =>
  async (dispatch, _getState, { airlineServer, logger }) => {
    // Tokens that fail to delete are never used again, because no stored account names their user.
    const tokenDeletion = airlineServer
      .signOut()
      .catch((error) => logger.logError('server/signOut', error));
    dispatch(clearSessionRequests());
    dispatch(signedOut());
    await Promise.all([tokenDeletion, dispatch(discardWithdrawnPackages())]);
  };

const fetchListings =
  ({ signal }) =>
  async (dispatch, getState, { airlineServer }) => {
    const airlineId = await airlineServer.refreshAirlineId();
    const listings = airlineId ? await airlineServer.listPackages() : [];
    if (signal.aborted) return;
    for (const listing of selectListings(getState())) {
      if (isWithdrawn(listing, listings)) dispatch(cancelDownload(listing.checksum));
    }
    dispatch(airlineIdRefreshed(airlineId));
    dispatch(listingsReceived({ listings, checkedAt: Date.now() }));
  };

/** Resolves to whether the listings were refreshed. */
const refreshListings = () => async (dispatch, getState) => {
  if (!selectAccount(getState()) || selectIsChecking(getState())) return false;
  const { status } = await dispatch(
    runRequest(CHECK_KEY, (taskOptions) => dispatch(fetchListings(taskOptions))),
  );
  if (status !== 'succeeded') return false;
  await dispatch(discardWithdrawnPackages());
  return true;
};

/**
 * Resolves as downloadPackage does. The server sends the file of its current listing, which does
 * not match `listing` when a publication has replaced that since the last check.
 */
export const downloadCurrentPackage = (listing) => async (dispatch, getState) => {
  const qrhPackage = await dispatch(downloadPackage(listing));
  const failure = selectDownload(getState(), listing.checksum)?.failure;
  if (!failure || !isListingMismatch(failure)) return qrhPackage;

  await dispatch(refreshListings());
  const replacement = selectListings(getState()).find(
    ({ id, checksum }) => id === listing.id && checksum !== listing.checksum,
  );
  return replacement ? dispatch(downloadPackage(replacement)) : null;
};

/**
 * Refreshes the listings and downloads the updates of the installed aircraft types.
 * An automatic check does not download a defective file a second time.
 */
export const checkForUpdates =
  ({ isAutomatic = false } = {}) =>
  async (dispatch, getState) => {
    const isRefreshed = await dispatch(refreshListings());
    if (!isRefreshed) return;

    // One download at a time, because each is held in memory.
    for (const listing of selectMissingUpdates(getState())) {
      const failure = selectDownload(getState(), listing.checksum)?.failure;
      const isSkipped = isAutomatic && failure && isContentFailure(failure);
      const isStillMissing = selectMissingUpdates(getState()).includes(listing);
      if (isStillMissing && !isSkipped) await dispatch(downloadPackage(listing));
    }
  };
