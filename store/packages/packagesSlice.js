import { createSlice } from '@reduxjs/toolkit';

const NO_CUSTOM_TABS = [];

const findActivePackage = (state) => state.installed.find(({ id }) => id === state.activePackageId);

export const packagesSlice = createSlice({
  name: 'packages',
  initialState: {
    // One entry per aircraft type: { id, aircraftType, qrhVersion, effectiveDate, source,
    // importedAt, checksum, customTabs, aircraftCount, documentCount }
    installed: [],
    activePackageId: null,
    // { msn, registration, variant } in the active package; null until the user selects one.
    selectedAircraft: null,
  },
  reducers: {
    packageInstalled(state, { payload: { qrhPackage, retainedAircraft } }) {
      const replacesActivePackage =
        findActivePackage(state)?.aircraftType === qrhPackage.aircraftType;
      state.installed = [
        ...state.installed.filter(({ aircraftType }) => aircraftType !== qrhPackage.aircraftType),
        qrhPackage,
      ];
      if (replacesActivePackage) {
        state.activePackageId = retainedAircraft ? qrhPackage.id : null;
        state.selectedAircraft = retainedAircraft;
      }
    },
    packageRemoved(state, { payload: packageId }) {
      state.installed = state.installed.filter(({ id }) => id !== packageId);
      if (state.activePackageId === packageId) {
        state.activePackageId = null;
        state.selectedAircraft = null;
      }
    },
    aircraftSelected(state, { payload: { packageId, aircraft } }) {
      state.activePackageId = packageId;
      state.selectedAircraft = aircraft;
    },
  },
  selectors: {
    selectInstalledPackages: (state) => state.installed,
    selectInstalledPackageOfType: (state, aircraftType) =>
      state.installed.find((qrhPackage) => qrhPackage.aircraftType === aircraftType),
    selectActivePackage: findActivePackage,
    selectActivePackageId: (state) => state.activePackageId,
    selectSelectedAircraft: (state) => state.selectedAircraft,
    selectCustomTabs: (state) => findActivePackage(state)?.customTabs ?? NO_CUSTOM_TABS,
  },
});

export const { packageInstalled, packageRemoved, aircraftSelected } = packagesSlice.actions;
export const {
  selectInstalledPackages,
  selectInstalledPackageOfType,
  selectActivePackage,
  selectActivePackageId,
  selectSelectedAircraft,
  selectCustomTabs,
} = packagesSlice.selectors;

/** Matches the actions that change the package version or the MSN in use. */
export const isHandbookChanged = (action) =>
  aircraftSelected.match(action) ||
  (packageInstalled.match(action) && action.payload.changesHandbook);
