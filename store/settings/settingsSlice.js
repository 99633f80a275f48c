import { createSlice } from '@reduxjs/toolkit';
import { aircraftSelected } from '../packages/packagesSlice.js';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    deviceId: null,
    hasCompletedOnboarding: false,
    theme: 'dark',
    procedureTextSize: 'standard',
    keepAwake: false,
    // Empty until the user reorders; the default order depends on the device size.
    tabOrder: [],
    hiddenTabs: [],
  },
  reducers: {
    settingsChanged(state, { payload: changedSettings }) {
      Object.assign(state, changedSettings);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(aircraftSelected, (state) => {
      state.hasCompletedOnboarding = true;
    });
  },
  selectors: {
    selectSettings: (state) => state,
    selectDeviceId: (state) => state.deviceId,
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings, selectDeviceId } = settingsSlice.selectors;
