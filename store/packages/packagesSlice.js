import { createSlice } from '@reduxjs/toolkit';
import { object } from 'yup';
import { findByChecksum } from '../../domain/revisions/revisionSchedule.js';
import {
  createListSchema,
  createOptionalSchema,
  optionalTextSchema,
} from '../../domain/schemaFields.js';
import { storedDataDamaged } from '../lifecycleActions.js';
import { aircraftSchema, qrhPackageSchema } from './packageSchemas.js';

const NO_CUSTOM_TABS = [];

const findActivePackage = (state) => state.installed.find(({ id }) => id === state.activePackageId);
const findByType = (packages, aircraftType) =>
  packages.find((qrhPackage) => qrhPackage.aircraftType === aircraftType);
const excludeType = (packages, aircraftType) =>
  packages.filter((qrhPackage) => qrhPackage.aircraftType !== aircraftType);
const isOnDevice = ({ installed, downloaded }, checksum) =>
  Boolean(findByChecksum([...installed, ...downloaded], checksum));

export const packagesSchema = object({
  // One package per aircraft type.
  installed: createListSchema(qrhPackageSchema),
  // Staged packages from the airline server that await installation.
  downloaded: createListSchema(qrhPackageSchema),
  activePackageId: optionalTextSchema,
  // An aircraft of the active package; null until the user selects one.
  selectedAircraft: createOptionalSchema(aircraftSchema),
}).test(
  'selection',
  'activePackageId and selectedAircraft do not name an installed package and its aircraft',
  (state) => Boolean(findActivePackage(state)) === Boolean(state.selectedAircraft),
);

function clearSelection(state) {
  state.activePackageId = null;
  state.selectedAircraft = null;
}

export const packagesSlice = createSlice({
  name: 'packages',
  initialState: packagesSchema.cast({}),
  reducers: {
    packageInstalled(state, { payload: { qrhPackage, retainedAircraft } }) {
      const replacesActivePackage =
        findActivePackage(state)?.aircraftType === qrhPackage.aircraftType;
      state.installed = [...excludeType(state.installed, qrhPackage.aircraftType), qrhPackage];
      state.downloaded = state.downloaded.filter(
        ({ checksum }) => checksum !== qrhPackage.checksum,
      );
      if (replacesActivePackage) {
        state.activePackageId = retainedAircraft ? qrhPackage.id : null;
        state.selectedAircraft = retainedAircraft;
      }
    },
    packageRemoved(state, { payload: packageId }) {
      const removedPackage = state.installed.find(({ id }) => id === packageId);
      state.installed = state.installed.filter(({ id }) => id !== packageId);
      state.downloaded = excludeType(state.downloaded, removedPackage?.aircraftType);
      if (state.activePackageId === packageId) clearSelection(state);
    },
    packageDownloaded(state, { payload: qrhPackage }) {
      // The same content can be imported from a ZIP file during the download.
      if (!isOnDevice(state, qrhPackage.checksum)) state.downloaded.push(qrhPackage);
    },
    downloadDiscarded(state, { payload: packageId }) {
      state.downloaded = state.downloaded.filter(({ id }) => id !== packageId);
    },
    aircraftSelected(state, { payload: { packageId, aircraft } }) {
      state.activePackageId = packageId;
      state.selectedAircraft = aircraft;
    },
  },
  extraReducers: (builder) => {
    // The previous save can name another aircraft, whose procedures differ.
    builder.addCase(storedDataDamaged, (state, { payload: features }) => {
      if (features.includes('packages')) clearSelection(state);
    });
  },
  selectors: {
    selectInstalledPackages: (state) => state.installed,
    selectInstalledPackageOfType: (state, aircraftType) =>
      findByType(state.installed, aircraftType),
    selectDownloadedPackages: (state) => state.downloaded,
    selectDownloadedPackage: (state, checksum) => findByChecksum(state.downloaded, checksum),
    selectIsOnDevice: isOnDevice,
    selectActivePackage: findActivePackage,
    selectActivePackageId: (state) => state.activePackageId,
    selectSelectedAircraft: (state) => state.selectedAircraft,
    selectCustomTabs: (state) => findActivePackage(state)?.customTabs ?? NO_CUSTOM_TABS,
  },
});

export const {
  packageInstalled,
  packageRemoved,
  packageDownloaded,
  downloadDiscarded,
  aircraftSelected,
} = packagesSlice.actions;
export const {
  selectInstalledPackages,
  selectInstalledPackageOfType,
  selectDownloadedPackages,
  selectDownloadedPackage,
  selectIsOnDevice,
  selectActivePackage,
  selectActivePackageId,
  selectSelectedAircraft,
  selectCustomTabs,
} = packagesSlice.selectors;

/** Whether installing `candidate` would replace the handbook in use with different content. */
export function selectChangesHandbook(state, candidate) {
  const activePackage = selectActivePackage(state);
  return (
    activePackage?.aircraftType === candidate.aircraftType &&
    activePackage.checksum !== candidate.checksum
  );
}

/** Matches the actions that change the package version or the MSN in use. */
export const isHandbookChanged = (action) =>
  aircraftSelected.match(action) ||
  (packageInstalled.match(action) && action.payload.changesHandbook);
