import { FailureError, rethrowAs } from '../../domain/failure.js';
import { assertZipSize } from '../../domain/qrh/limits.js';
import { isWithdrawn } from '../../domain/server/packageUpdates.js';
import { noticeShown } from '../notices/noticeSlice.js';
import { readCatalog } from '../packages/packageFiles.js';
import { packageDownloaded, selectDownloadedPackages } from '../packages/packagesSlice.js';
import {
  activatePackage,
  discardDownloadedPackage,
  stagePackage,
} from '../packages/packageThunks.js';
import { selectIsPending } from '../requests/requestsSlice.js';
import { runRequest } from '../requests/runRequest.js';
import { getDownloadKey } from './serverRequests.js';
import { selectListings } from './serverSlice.js';

const getInstallKey = (packageId) => `server/install/${packageId}`;

const fetchAndStagePackage =
  (listing, { signal, reportProgress }) =>
  async (dispatch, _getState, { airlineServer, crypto }) => {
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
    const { qrhPackage } = await dispatch(
      stagePackage(zipBytes, { source: 'server', signal, onProgress }),
    );
    dispatch(packageDownloaded(qrhPackage));
    return qrhPackage;
  };

/**
 * Downloads and verifies the package of `listing`, without installing it. Resolves to the package,
 * or to null when the download fails, is cancelled or is already running.
 */
export const downloadPackage = (listing) => async (dispatch, getState) => {
  const key = getDownloadKey(listing.checksum);
  if (selectIsPending(getState(), key)) return null;
  const { result } = await dispatch(
    runRequest(key, (taskOptions) => dispatch(fetchAndStagePackage(listing, taskOptions))),
  );
  return result;
};

/** Deletes the downloaded packages that are no longer listed, unless one is being installed. */
export const discardWithdrawnPackages = () => (dispatch, getState) => {
  const state = getState();
  return Promise.all(
    selectDownloadedPackages(state)
      .filter((qrhPackage) => isWithdrawn(qrhPackage, selectListings(state)))
      .filter(({ id }) => !selectIsPending(state, getInstallKey(id)))
      .map(({ id }) => dispatch(discardDownloadedPackage(id))),
  );
};

/** Installs a downloaded package without the network. Resolves to whether this call installed it. */
export const installDownloadedPackage =
  (packageId) =>
  async (dispatch, getState, { fileStorage }) => {
    const key = getInstallKey(packageId);
    const qrhPackage = selectDownloadedPackages(getState()).find(({ id }) => id === packageId);
    if (!qrhPackage || selectIsPending(getState(), key)) return false;

    async function installPackage() {
      const { aircraft } = await readCatalog(fileStorage, packageId).catch(
        rethrowAs('updateUnreadable'),
      );
      await dispatch(activatePackage({ qrhPackage, aircraft }));
    }

    const { failure } = await dispatch(runRequest(key, installPackage));
    if (failure) dispatch(noticeShown({ code: 'installFailed', failure }));
    if (failure?.code === 'updateUnreadable') await dispatch(discardDownloadedPackage(packageId));
    return !failure;
  };
