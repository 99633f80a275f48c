import { isCustomTab } from '../../domain/qrh/parsers/tabIds.js';
import { selectDamagedFeatures } from '../persistence/damagedDataSlice.js';
import {
  listPackageDirectories,
  markInstalled,
  markStaged,
  readInstalledMarker,
} from './packageDirectories.js';
import { readCatalog } from './packageFiles.js';
import { qrhPackageSchema } from './packageSchemas.js';
import {
  downloadDiscarded,
  packageRemoved,
  selectDownloadedPackages,
  selectInstalledPackageOfType,
  selectInstalledPackages,
} from './packagesSlice.js';
import { deletePackage, recordInstallation } from './packageThunks.js';
import { PREVIOUS_REVISION_FILE_NAME } from './previousRevision.js';

const findById = (entries, id) => entries.find((entry) => entry.id === id);

/** Describes an installed package whose type and version are recorded nowhere else. */
async function describeRecoveredPackage(fileStorage, id) {
  const { aircraft, documents } = await readCatalog(fileStorage, id);
  const [{ variant, registration, msn }] = aircraft;
  return qrhPackageSchema.cast({
    id,
    // Unique, so that it neither replaces another package nor is replaced by one.
    aircraftType: `${variant ?? registration ?? msn} (${id.slice(0, 4)})`,
    qrhVersion: '?',
    source: 'recovered',
    importedAt: Date.now(),
    checksum: id,
    customTabs: [...new Set(documents.map(({ tab }) => tab))]
      .filter(isCustomTab)
      .map((tab) => ({ id: tab, title: tab })),
    aircraftCount: aircraft.length,
    documentCount: documents.length,
  });
}

/** Format 1 has no markers, so they are written from the state and from what the files prove. */
const markFormat1Directory =
  ({ id, fileNames }, directories) =>
  async (_dispatch, getState, { fileStorage }) => {
    const installedPackage = findById(selectInstalledPackages(getState()), id);
    const downloadedPackage = findById(selectDownloadedPackages(getState()), id);
    const isListLost =
      selectDamagedFeatures(getState()).includes('packages') ||
      selectInstalledPackages(getState()).some((entry) => !findById(directories, entry.id));
    const hasReplacedPackage = fileNames.includes(PREVIOUS_REVISION_FILE_NAME);
    const wasInstalled = hasReplacedPackage || (directories.length === 1 && !downloadedPackage);

    if (installedPackage) {
      await markInstalled(fileStorage, installedPackage);
    } else if (isListLost && wasInstalled) {
      const qrhPackage = downloadedPackage ?? (await describeRecoveredPackage(fileStorage, id));
      await markInstalled(fileStorage, qrhPackage);
    } else if (downloadedPackage) {
      await markStaged(fileStorage, id);
    }
  };

const adoptPackage =
  (id, installedIds) =>
  async (dispatch, getState, { fileStorage, logger }) => {
    const qrhPackage = await readInstalledMarker(fileStorage, id).catch((error) => {
      logger.logError('packages/readMarker', error);
      return describeRecoveredPackage(fileStorage, id);
    });
    if (!qrhPackage) return;

    const otherPackage = selectInstalledPackageOfType(getState(), qrhPackage.aircraftType);
    const isReplaced =
      installedIds.includes(otherPackage?.id) &&
      otherPackage.installNumber > qrhPackage.installNumber;
    if (isReplaced) {
      await dispatch(deletePackage(id));
    } else {
      const { aircraft } = await readCatalog(fileStorage, id);
      await dispatch(recordInstallation({ qrhPackage, aircraft }));
    }
  };

const adoptUnlistedPackages =
  () =>
  async (dispatch, getState, { fileStorage, logger }) => {
    const listedPackages = selectInstalledPackages(getState());
    const installedIds = (await listPackageDirectories(fileStorage))
      .filter(({ status }) => status === 'installed')
      .map(({ id }) => id);
    for (const id of installedIds.filter((installedId) => !findById(listedPackages, installedId))) {
      await dispatch(adoptPackage(id, installedIds)).catch((error) =>
        logger.logError('packages/adopt', error),
      );
    }
  };

const unlistDeletedPackages = (directories) => (dispatch, getState) => {
  const presentDirectories = directories.filter(({ status }) => status !== 'removed');
  for (const { id } of selectInstalledPackages(getState())) {
    if (!findById(presentDirectories, id)) dispatch(packageRemoved(id));
  }
  for (const { id } of selectDownloadedPackages(getState())) {
    if (!findById(presentDirectories, id)) dispatch(downloadDiscarded(id));
  }
};

/** Deletes what an interrupted import or removal has left. */
const deleteOrphanedDirectories = (directories) => async (dispatch, getState) => {
  const state = getState();
  const listedPackages = [...selectInstalledPackages(state), ...selectDownloadedPackages(state)];
  for (const { id, status } of directories) {
    const isOrphaned = ['staged', 'removed'].includes(status) && !findById(listedPackages, id);
    if (isOrphaned) await dispatch(deletePackage(id));
  }
};

/** Makes the state list the packages that the directories show as installed. Never rejects. */
export const reconcilePackages =
  () =>
  async (dispatch, _getState, { fileStorage, logger }) => {
    const logError = (error) => logger.logError('packages/reconcile', error);
    try {
      const directories = await listPackageDirectories(fileStorage);
      for (const directory of directories.filter(({ status }) => !status)) {
        await dispatch(markFormat1Directory(directory, directories)).catch(logError);
      }
      await dispatch(adoptUnlistedPackages());
      dispatch(unlistDeletedPackages(directories));
      await dispatch(deleteOrphanedDirectories(directories));
    } catch (error) {
      logError(error);
    }
  };
