import { createSlice } from '@reduxjs/toolkit';

const NO_CUSTOM_TABS = [];

const findActivePackage = (state) => state.installed.find(({ id }) => id === state.activePackageId);
const findByType = (packages, aircraftType) =>
  packages.find((qrhPackage) => qrhPackage.aircraftType === aircraftType);
const excludeType = (packages, aircraftType) =>
  packages.filter((qrhPackage) => qrhPackage.aircraftType !== aircraftType);

export const packagesSlice = createSlice({
  name: 'packages',
  initialState: {
    // One entry per aircraft type: { id, aircraftType, qrhVersion, effectiveDate, source,
    // importedAt, checksum, customTabs, aircraftCount, documentCount, previousQrhVersion }
    installed: [],
    // Staged packages from the airline server that await installation, one per aircraft type.
    downloaded: [],
    activePackageId: null,
    // { msn, registration, variant } in the active package; null until the user selects one.
    selectedAircraft: null,
  },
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
      if (state.activePackageId === packageId) {
        state.activePackageId = null;
        state.selectedAircraft = null;
      }
    },
    packageDownloaded(state, { payload: qrhPackage }) {
      // The same content can be imported from a ZIP file during the download.
      if (state.installed.some(({ checksum }) => checksum === qrhPackage.checksum)) return;
      state.downloaded = [...excludeType(state.downloaded, qrhPackage.aircraftType), qrhPackage];
    },
    downloadDiscarded(state, { payload: packageId }) {
      state.downloaded = state.downloaded.filter(({ id }) => id !== packageId);
    },
    aircraftSelected(state, { payload: { packageId, aircraft } }) {
      state.activePackageId = packageId;
      state.selectedAircraft = aircraft;
    },
  },
  selectors: {
    selectInstalledPackages: (state) => state.installed,
    selectInstalledPackageOfType: (state, aircraftType) =>
      findByType(state.installed, aircraftType),
    selectDownloadedPackages: (state) => state.downloaded,
    selectDownloadedPackageOfType: (state, aircraftType) =>
      findByType(state.downloaded, aircraftType),
    selectStoredPackageIds: (state) =>
      [...state.installed, ...state.downloaded].map(({ id }) => id),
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
  selectDownloadedPackageOfType,
  selectStoredPackageIds,
  selectActivePackage,
  selectActivePackageId,
  selectSelectedAircraft,
  selectCustomTabs,
} = packagesSlice.selectors;

/** Matches the actions that change the package version or the MSN in use. */
export const isHandbookChanged = (action) =>
  aircraftSelected.match(action) ||
  (packageInstalled.match(action) && action.payload.changesHandbook);
