import { createSlice } from '@reduxjs/toolkit';
import { importSettingsSchema } from '../../domain/roster/importSchemas.js';

export const importSettingsSlice = createSlice({
  name: 'importSettings',
  initialState: importSettingsSchema.cast({}),
  reducers: {
    importSettingsChanged(state, { payload: changes }) {
      Object.assign(state, changes);
    },
  },
  selectors: {
    selectImportSettings: (state) => state,
    selectRosterCalendar: (state) => state.calendar,
  },
});

export const { importSettingsChanged } = importSettingsSlice.actions;
export const { selectImportSettings, selectRosterCalendar } = importSettingsSlice.selectors;
