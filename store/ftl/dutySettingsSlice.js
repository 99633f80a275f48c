import { createSlice } from '@reduxjs/toolkit';
import { dutySettingsSchema } from '../../domain/ftl/rosterSchemas.js';
import { storedDataDamaged } from '../lifecycleActions.js';

export const dutySettingsSlice = createSlice({
  name: 'dutySettings',
  initialState: dutySettingsSchema.cast({}),
  reducers: {
    dutySettingsChanged(state, { payload: changes }) {
      Object.assign(state, changes);
    },
    homeBaseChosen(state, { payload: homeBase }) {
      Object.assign(state, { homeBase, isHomeBaseConfirmed: true });
    },
    airportTimeZoneChosen(state, { payload: { airportCode, timeZone } }) {
      state.airportTimeZones[airportCode] = timeZone;
    },
  },
  extraReducers: (builder) =>
    // A lost duty would otherwise count as a day off.
    builder.addCase(storedDataDamaged, (state, { payload: features }) => {
      if (features.includes('ftl')) state.knownFromDate = null;
    }),
  selectors: {
    selectDutySettings: (state) => state,
    selectIsUtcEntry: (state) => state.isUtcEntry,
    selectAirportTimeZones: (state) => state.airportTimeZones,
    selectNeedsDutySetup: (state) => state.crewType === null || !state.isHomeBaseConfirmed,
  },
});

export const { dutySettingsChanged, homeBaseChosen, airportTimeZoneChosen } =
  dutySettingsSlice.actions;

export const {
  selectDutySettings,
  selectIsUtcEntry,
  selectAirportTimeZones,
  selectNeedsDutySetup,
} = dutySettingsSlice.selectors;
