import { assertZipSize } from '../../domain/qrh/limits.js';
import { describeFailure } from '../../domain/server/describeFailure.js';
import { isWithdrawn } from '../../domain/server/packageUpdates.js';
import { ServerError } from '../../domain/server/ServerError.js';
import { noticeShown } from '../notices/noticeSlice.js';
import { readCatalog } from '../packages/packageFiles.js';
import { packageDownloaded, selectDownloadedPackages } from '../packages/packagesSlice.js';
import {
  activatePackage,
  discardDownloadedPackage,
  stagePackage,
} from '../packages/packageThunks.js';
import { runInSession } from './runInSession.js';
import { listingsReceived, selectListings } from './serverSlice.js';
import {
  downloadCancelled,
  downloadFailed,
  downloadFinished,
  downloadProgressed,
  installFinished,
  installStarted,
  selectDownload,
  selectInstallingPackageId,
} from './serverStatusSlice.js';

const fetchAndStagePackage =
  (listing, signal) =>
  async (dispatch, getState, { airlineServer, crypto }) => {
    const { checksum } = listing;

    // Whole percentages limit the renders of a download with thousands of chunks.
    function reportProgress(status, exactFraction) {
      const fraction = Math.floor(exactFraction * 100) / 100;
      const download = selectDownload(getState(), checksum);
      if (!signal.aborted && (download?.status !== status || download.fraction !== fraction)) {
        dispatch(downloadProgressed({ checksum, status, fraction }));
      }
    }

    assertZipSize(listing.sizeBytes);
    reportProgress('downloading', 0);
    const zipBytes = await airlineServer.downloadPackage(listing, {
      signal,
      onProgress: (fraction) => reportProgress('downloading', fraction),
    });
    if (crypto.computeSha256(zipBytes) !== checksum) throw new ServerError('checksumMismatch');

    const onProgress = (fraction) => reportProgress('verifying', fraction);
    return dispatch(stagePackage(zipBytes, { source: 'server', signal, onProgress }));
  };

/**
 * Downloads and verifies the package of `listing`, without installing it. Resolves to the package,
 * or to null when the download fails, is cancelled or is already running.
 */
export const downloadPackage = (listing) => async (dispatch, getState) => {
  const { checksum } = listing;
  const download = selectDownload(getState(), checksum);
  if (download && download.status !== 'failed') return null;

  const isCancellation = (action) => downloadCancelled.match(action) && action.payload === checksum;
  const isWithdrawal = (action) =>
    listingsReceived.match(action) && isWithdrawn(listing, action.payload.listings);

  async function runDownload(signal) {
    try {
      const { qrhPackage } = await dispatch(fetchAndStagePackage(listing, signal));
      dispatch(packageDownloaded(qrhPackage));
      dispatch(downloadFinished(checksum));
      return qrhPackage;
    } catch (error) {
      if (!signal.aborted) dispatch(downloadFailed({ checksum, failure: describeFailure(error) }));
      return null;
    }
  }

  return dispatch(runInSession(runDownload, isCancellation, isWithdrawal));
};

/** Deletes the downloaded packages that are no longer listed, unless one is being installed. */
export const discardWithdrawnPackages = () => (dispatch, getState) => {
  const state = getState();
  return Promise.all(
    selectDownloadedPackages(state)
      .filter((qrhPackage) => isWithdrawn(qrhPackage, selectListings(state)))
      .filter(({ id }) => id !== selectInstallingPackageId(state))
      .map(({ id }) => dispatch(discardDownloadedPackage(id))),
  );
};

/** Installs a downloaded package without the network. Resolves to whether this call installed it. */
export const installDownloadedPackage =
  (packageId) =>
  async (dispatch, getState, { fileStorage }) => {
    const qrhPackage = selectDownloadedPackages(getState()).find(({ id }) => id === packageId);
    if (!qrhPackage || selectInstallingPackageId(getState())) return false;

    dispatch(installStarted(packageId));
    try {
      const { aircraft } = await readCatalog(fileStorage, packageId);
      await dispatch(activatePackage({ qrhPackage, aircraft }));
      return true;
    } catch {
      dispatch(noticeShown({ code: 'updateUnreadable' }));
      await dispatch(discardDownloadedPackage(packageId));
      return false;
    } finally {
      dispatch(installFinished());
    }
  };
