// A ZIP import and a server update install alike: stagePackage, then activatePackage or
// discardStagedPackage. Only activation changes what is installed, through one rename.
import { findAircraft } from '../../domain/qrh/applicability.js';
import { flushState } from '../persistence/persistenceThunks.js';
import { deletePackageDirectory, markInstalled, markStaged } from './packageDirectories.js';
import { qrhPackageSchema, STORED_PACKAGE_VERSION } from './packageSchemas.js';
import {
  downloadDiscarded,
  packageInstalled,
  packageRemoved,
  selectChangesHandbook,
  selectDownloadedPackages,
  selectInstalledPackageOfType,
  selectSelectedAircraft,
} from './packagesSlice.js';
import { savePreviousRevision } from './previousRevision.js';
import { writePackageFiles } from './writePackageFiles.js';

/** Never rejects: the next launch deletes a directory that remains. */
export const deletePackage =
  (packageId) =>
  async (dispatch, _getState, { fileStorage, logger }) => {
    await deletePackageDirectory(fileStorage, packageId).catch((error) =>
      logger.logError('packages/delete', error),
    );
    // After the deletion, since a full disk has room for the state only then.
    await dispatch(flushState());
  };

/**
 * Validates `zipBytes` and writes the package into a new directory.
 * Resolves to `{ qrhPackage, aircraft }`; rejects as streamPackage does.
 */
export const stagePackage =
  (zipBytes, { source, onProgress, signal }) =>
  async (dispatch, _getState, { fileStorage, crypto }) => {
    const id = crypto.createUuid();
    let content;
    try {
      await markStaged(fileStorage, id);
      content = await writePackageFiles({ fileStorage, crypto }, id, zipBytes, {
        onProgress,
        signal,
      });
    } catch (error) {
      await dispatch(deletePackage(id));
      throw error;
    }

    const qrhPackage = qrhPackageSchema.cast({
      id,
      storedVersion: STORED_PACKAGE_VERSION,
      aircraftType: content.aircraftType,
      qrhVersion: content.qrhVersion,
      operator: content.operator,
      effectiveDate: content.effectiveDate,
      source,
      importedAt: Date.now(),
      checksum: crypto.computeSha256(zipBytes),
      customTabs: content.customTabs,
      aircraftCount: content.aircraft.length,
      documentCount: content.documentCount,
    });
    return { qrhPackage, aircraft: content.aircraft };
  };

/** Lists a package whose directory is marked as installed, and deletes the one that it replaces. */
export const recordInstallation =
  ({ qrhPackage, aircraft }) =>
  async (dispatch, getState) => {
    const replacedPackage = selectInstalledPackageOfType(getState(), qrhPackage.aircraftType);
    const selectedAircraft = selectSelectedAircraft(getState());
    const retainedAircraft =
      (selectedAircraft && findAircraft(aircraft, selectedAircraft.msn)) ?? null;
    const changesHandbook = selectChangesHandbook(getState(), qrhPackage);

    dispatch(packageInstalled({ qrhPackage, retainedAircraft, changesHandbook }));
    if (replacedPackage) await dispatch(deletePackage(replacedPackage.id));
  };

/** Makes a staged package the installed package of its aircraft type. */
export const activatePackage =
  ({ qrhPackage: stagedPackage, aircraft }) =>
  async (dispatch, getState, services) => {
    const replacedPackage = selectInstalledPackageOfType(getState(), stagedPackage.aircraftType);
    const qrhPackage = {
      ...stagedPackage,
      previousQrhVersion: await savePreviousRevision(services, replacedPackage, stagedPackage),
      installNumber: (replacedPackage?.installNumber ?? 0) + 1,
    };
    await markInstalled(services.fileStorage, qrhPackage);
    await dispatch(recordInstallation({ qrhPackage, aircraft }));
  };

export const discardStagedPackage = ({ qrhPackage }) => deletePackage(qrhPackage.id);

export const removePackage = (packageId) => async (dispatch, getState) => {
  const previousDownloads = selectDownloadedPackages(getState());
  dispatch(packageRemoved(packageId));
  const remainingDownloads = selectDownloadedPackages(getState());
  await dispatch(deletePackage(packageId));
  for (const download of previousDownloads) {
    if (!remainingDownloads.includes(download)) await dispatch(deletePackage(download.id));
  }
};

export const discardDownloadedPackage = (packageId) => async (dispatch) => {
  dispatch(downloadDiscarded(packageId));
  await dispatch(deletePackage(packageId));
};
