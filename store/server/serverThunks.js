import {
  findByChecksum,
  getSchedule,
  isEffective,
} from '../../domain/revisions/revisionSchedule.js';
import { listReportedPackages } from '../../domain/server/deviceReport.js';
import { parseServerAddress } from '../../domain/server/serverAddress.js';
import { parseListings } from '../../domain/server/serverReplies.js';
import packageManifest from '../../package.json' with { type: 'json' };
import { selectInstalledPackages } from '../packages/packagesSlice.js';
import { selectDeviceName } from '../pairing/pairingSlice.js';
import { runRequest } from '../requests/runRequest.js';
import { selectDeviceId } from '../settings/settingsSlice.js';
import { discardObsoleteDownloads, downloadPackage } from './downloadThunks.js';
import {
  cancelDownload,
  CHECK_KEY,
  clearSessionRequests,
  REPORT_KEY,
  selectDownload,
  selectIsChecking,
} from './serverRequests.js';
import { selectMissingUpdates } from './serverSelectors.js';
import {
  checkAnswered,
  deviceReported,
  selectAccount,
  selectHasListings,
  selectListings,
  selectPublisher,
  signedIn,
  signedOut,
} from './serverSlice.js';

// The published file is at fault, so that downloading it again would fail again.
const CONTENT_FAILURE_CODES = ['invalidPackage', 'checksumMismatch'];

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
    await Promise.all([tokenDeletion, dispatch(discardObsoleteDownloads())]);
  };

const fetchListings =
  ({ signal }) =>
  async (dispatch, getState, { airlineServer }) => {
    const airlineId = await airlineServer.refreshAirlineId();
    const documents = airlineId ? await airlineServer.listPackages() : [];
    if (signal.aborted) return;
    const previousListings = selectListings(getState());
    dispatch(checkAnswered({ airlineId, ...parseListings(documents), checkedAt: Date.now() }));
    for (const { checksum } of previousListings) {
      if (!findByChecksum(selectListings(getState()), checksum)) dispatch(cancelDownload(checksum));
    }
  };

/** Resolves to whether the listings were refreshed. */
const refreshListings = () => async (dispatch, getState) => {
  if (!selectAccount(getState()) || selectIsChecking(getState())) return false;
  const { status } = await dispatch(
    runRequest(CHECK_KEY, (taskOptions) => dispatch(fetchListings(taskOptions))),
  );
  if (status !== 'succeeded') return false;
  await dispatch(discardObsoleteDownloads());
  return true;
};

/**
 * Resolves as downloadPackage does. When an effective `listing` has been superseded or withdrawn
 * since the last check, it downloads the revision that applies now.
 */
export const downloadCurrentPackage = (listing) => async (dispatch, getState) => {
  const qrhPackage = await dispatch(downloadPackage(listing));
  const { failure } = selectDownload(getState(), listing.checksum);
  if (failure?.code !== 'listingRemoved') return qrhPackage;

  await dispatch(refreshListings());
  const { current } = getSchedule(selectListings(getState()), listing.aircraftType, Date.now());
  const isReplaced = current && current.id !== listing.id && isEffective(listing, Date.now());
  return isReplaced ? dispatch(downloadPackage(current)) : null;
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
    const listMissingUpdates = () =>
      selectHasListings(getState()) ? selectMissingUpdates(getState(), Date.now()) : [];

    // One download at a time, because each is held in memory.
    for (const listing of listMissingUpdates()) {
      const { failure } = selectDownload(getState(), listing.checksum);
      const isSkipped = isAutomatic && CONTENT_FAILURE_CODES.includes(failure?.code);
      const isStillMissing = listMissingUpdates().includes(listing);
      if (isStillMissing && !isSkipped) await dispatch(downloadPackage(listing));
    }
  };

/** Tells the airline which revisions this device holds. After a failure, the next check does. */
export const reportDevice =
  () =>
  async (dispatch, getState, { airlineServer }) => {
    const state = getState();
    if (!selectHasListings(state)) return;
    const installedPackages = selectInstalledPackages(state);
    const publisherId = selectPublisher(state).id;

    async function sendReport({ signal }) {
      await airlineServer.saveDeviceReport({
        deviceId: selectDeviceId(state),
        deviceName: selectDeviceName(state),
        appVersion: packageManifest.version,
        packages: listReportedPackages(installedPackages, selectListings(state), publisherId),
      });
      const isStillTrue = selectInstalledPackages(getState()) === installedPackages;
      if (isStillTrue && !signal.aborted) dispatch(deviceReported(Date.now()));
    }

    await dispatch(runRequest(REPORT_KEY, sendReport));
  };
