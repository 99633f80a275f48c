import { FailureError } from '../../domain/failure.js';
import { assertZipSize } from '../../domain/qrh/limits.js';
import { findByChecksum } from '../../domain/revisions/revisionSchedule.js';
import { noticeShown } from '../notices/noticeSlice.js';
import { readCatalog } from '../packages/packageFiles.js';
import {
  packageDownloaded,
  selectDownloadedPackages,
  selectIsOnDevice,
} from '../packages/packagesSlice.js';
import {
  activatePackage,
  discardDownloadedPackage,
  stagePackage,
} from '../packages/packageThunks.js';
import { selectIsPending } from '../requests/requestsSlice.js';
import { runRequest } from '../requests/runRequest.js';
import { getDownloadKey } from './serverRequests.js';
import { selectAvailableListings } from './serverSelectors.js';
import { selectPublisher } from './serverSlice.js';

const getInstallKey = (packageId) => `server/install/${packageId}`;

const fetchAndStagePackage =
  (listing, { signal, reportProgress }) =>
  async (dispatch, getState, { airlineServer, crypto }) => {
    const publisher = selectPublisher(getState());
    // Whole percentages limit the renders of a download with thousands of chunks.
    const createProgressHandler = (step) => (fraction) =>
      reportProgress({ step, fraction: Math.floor(fraction * 100) / 100 });

    reportProgress({ step: 'downloading', fraction: 0 });
    assertZipSize(listing.sizeBytes);
    const zipBytes = await airlineServer.downloadPackage(listing, {
      signal,
      onProgress: createProgressHandler('downloading'),
    });
    if (crypto.computeSha256(zipBytes) !== listing.checksum) {
      throw new FailureError('checksumMismatch');
    }

    const onProgress = createProgressHandler('verifying');
    const stagedPackage = await dispatch(
      stagePackage(zipBytes, { source: 'server', signal, onProgress }),
    );
    const qrhPackage = { ...stagedPackage.qrhPackage, publisher };
    dispatch(packageDownloaded(qrhPackage));
    return qrhPackage;
  };

/**
 * Downloads and verifies the package of `listing`, without installing it. Resolves to the package,
 * or to null when the download fails, is cancelled, is already running or is not needed.
 */
export const downloadPackage = (listing) => async (dispatch, getState) => {
  const key = getDownloadKey(listing.checksum);
  const state = getState();
  if (selectIsPending(state, key) || selectIsOnDevice(state, listing.checksum)) return null;
  const { result } = await dispatch(
    runRequest(key, (taskOptions) => dispatch(fetchAndStagePackage(listing, taskOptions))),
  );
  return result;
};

/** Deletes the downloaded packages that are superseded or withdrawn, unless being installed. */
export const discardObsoleteDownloads = () => (dispatch, getState) => {
  const state = getState();
  const availableListings = selectAvailableListings(state, Date.now());
  return Promise.all(
    selectDownloadedPackages(state)
      .filter(({ checksum }) => !findByChecksum(availableListings, checksum))
      .filter(({ id }) => !selectIsPending(state, getInstallKey(id)))
      .map(({ id }) => dispatch(discardDownloadedPackage(id))),
  );
};

/**
 * Resolves to a downloaded package as stagePackage does. Resolves to null for one that is no longer
 * downloaded, and for an unreadable one, which it discards.
 */
export const openDownloadedPackage =
  (packageId) =>
  async (dispatch, getState, { fileStorage, logger }) => {
    const qrhPackage = selectDownloadedPackages(getState()).find(({ id }) => id === packageId);
    if (!qrhPackage) return null;
    try {
      const { aircraft } = await readCatalog(fileStorage, packageId);
      return { qrhPackage, aircraft };
    } catch (error) {
      logger.logError('server/openDownload', error);
      dispatch(noticeShown({ code: 'installFailed', failure: { code: 'updateUnreadable' } }));
      await dispatch(discardDownloadedPackage(packageId));
      return null;
    }
  };

/** Installs a downloaded package without the network. Resolves to whether this call installed it. */
export const installDownloadedPackage = (packageId) => async (dispatch, getState) => {
  const key = getInstallKey(packageId);
  if (selectIsPending(getState(), key)) return false;

  async function installPackage() {
    const stagedPackage = await dispatch(openDownloadedPackage(packageId));
    if (stagedPackage) await dispatch(activatePackage(stagedPackage));
    return stagedPackage !== null;
  }

  const { result, failure } = await dispatch(runRequest(key, installPackage));
  if (failure) dispatch(noticeShown({ code: 'installFailed', failure }));
  return result === true;
};
