import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { object } from 'yup';
import { PROCEDURE_TEXT_SCALES } from '../../constants/typography.js';
import {
  createEnumSchema,
  createListSchema,
  flagSchema,
  optionalTextSchema,
  requiredTextSchema,
} from '../../domain/schemaFields.js';
import { storedDataDamaged } from '../lifecycleActions.js';
import { aircraftSelected } from '../packages/packagesSlice.js';

export const settingsSchema = object({
  deviceId: optionalTextSchema,
  hasCompletedOnboarding: flagSchema,
  theme: createEnumSchema(['dark', 'light', 'system']).default('dark'),
  procedureTextSize: createEnumSchema(Object.keys(PROCEDURE_TEXT_SCALES)).default('standard'),
  keepAwake: flagSchema,
  // Empty until the user reorders; the default order depends on the device size.
  tabOrder: createListSchema(requiredTextSchema),
  hiddenTabs: createListSchema(requiredTextSchema),
});

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: settingsSchema.cast({}),
  reducers: {
    settingsChanged(state, { payload: changedSettings }) {
      Object.assign(state, changedSettings);
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(isAnyOf(aircraftSelected, storedDataDamaged), (state) => {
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
