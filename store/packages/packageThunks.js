// A ZIP import and a server update install alike: stagePackage, then activatePackage or
// discardStagedPackage. Only activation changes the state, through one small write.
import { isSameMsn } from '../../domain/qrh/applicability.js';
import { readPackage } from '../../domain/qrh/readPackage.js';
import { flushState } from '../persistence/persistenceThunks.js';
import { selectChangesHandbook } from './installRisks.js';
import { deletePackageFiles, writePackageFiles } from './packageFiles.js';
import {
  downloadDiscarded,
  packageInstalled,
  packageRemoved,
  selectInstalledPackageOfType,
  selectSelectedAircraft,
  selectStoredPackageIds,
} from './packagesSlice.js';
import { savePreviousRevision } from './previousRevision.js';

const READ_PROGRESS_SHARE = 0.8;

// Files that fail to delete are unreferenced, and the next launch deletes them.
const tryDeletePackageFiles = (fileStorage, packageId) =>
  deletePackageFiles(fileStorage, packageId).catch(() => {});

// The stored state refers to the old files until the save succeeds.
const deleteFilesAfterSave =
  (packageId) =>
  async (dispatch, getState, { fileStorage }) => {
    const isSaved = await dispatch(flushState());
    const isUnused = packageId && !selectStoredPackageIds(getState()).includes(packageId);
    if (isSaved && isUnused) await tryDeletePackageFiles(fileStorage, packageId);
  };

/**
 * Validates `zipBytes` and writes the package into a new directory.
 * Resolves to `{ qrhPackage, aircraft }`; rejects with a PackageError for invalid content.
 */
export const stagePackage =
  (zipBytes, { source, onProgress, signal }) =>
  async (_dispatch, _getState, { fileStorage, crypto }) => {
    const content = await readPackage(zipBytes, {
      signal,
      onProgress: (fraction) => onProgress?.(fraction * READ_PROGRESS_SHARE),
    });
    const id = crypto.createUuid();
    try {
      await writePackageFiles({ fileStorage, crypto }, id, content, {
        signal,
        onProgress: (fraction) =>
          onProgress?.(READ_PROGRESS_SHARE + fraction * (1 - READ_PROGRESS_SHARE)),
      });
    } catch (error) {
      await tryDeletePackageFiles(fileStorage, id);
      throw error;
    }

    const qrhPackage = {
      id,
      aircraftType: content.aircraftType,
      qrhVersion: content.qrhVersion,
      effectiveDate: content.effectiveDate,
      source,
      importedAt: Date.now(),
      checksum: crypto.computeSha256(zipBytes),
      customTabs: content.customTabs,
      aircraftCount: content.aircraft.length,
      documentCount: content.documents.length,
    };
    return { qrhPackage, aircraft: content.aircraft };
  };

/** Makes a staged package the installed package of its aircraft type. */
export const activatePackage =
  ({ qrhPackage, aircraft }) =>
  async (dispatch, getState, { fileStorage }) => {
    const replacedPackage = selectInstalledPackageOfType(getState(), qrhPackage.aircraftType);
    const previousQrhVersion = await savePreviousRevision(fileStorage, replacedPackage, qrhPackage);
    const selectedAircraft = selectSelectedAircraft(getState());
    const retainedAircraft =
      aircraft.find(({ msn }) => selectedAircraft && isSameMsn(msn, selectedAircraft.msn)) ?? null;
    const changesHandbook = selectChangesHandbook(getState(), qrhPackage);

    dispatch(
      packageInstalled({
        qrhPackage: { ...qrhPackage, previousQrhVersion },
        retainedAircraft,
        changesHandbook,
      }),
    );
    await dispatch(deleteFilesAfterSave(replacedPackage?.id));
  };

export const discardStagedPackage =
  ({ qrhPackage }) =>
  (_dispatch, _getState, { fileStorage }) =>
    tryDeletePackageFiles(fileStorage, qrhPackage.id);

export const removePackage = (packageId) => async (dispatch) => {
  dispatch(packageRemoved(packageId));
  await dispatch(deleteFilesAfterSave(packageId));
};

export const discardDownloadedPackage = (packageId) => async (dispatch) => {
  dispatch(downloadDiscarded(packageId));
  await dispatch(deleteFilesAfterSave(packageId));
};
