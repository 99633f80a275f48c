import { createSelector, createSlice, isAnyOf } from '@reduxjs/toolkit';
import { mixed, object } from 'yup';
import {
  createListSchema,
  createOptionalSchema,
  flagSchema,
  optionalTextSchema,
} from '../../domain/schemaFields.js';
import { getZoneOffsetMinutes } from '../../domain/time/timeZones.js';

export const dutyStateSchema = object({
  current: createOptionalSchema(mixed()),
  history: createListSchema(mixed()),
  homeBaseTimeZone: optionalTextSchema,
  isHomeBaseConfirmed: flagSchema,
  hasFrm: flagSchema,
  isUtcEntry: flagSchema,
  // Fields of the previous duty that preset the next one.
  presets: mixed().default({}),
});

function updatePresets(state) {
  const { needsConfirmation, crewType, postFlightMinutes } = state.current;
  if (!needsConfirmation) state.presets = { crewType, postFlightMinutes };
}

export const dutySlice = createSlice({
  name: 'duty',
  initialState: dutyStateSchema.cast({}),
  reducers: {
    dutyStarted(state, { payload: duty }) {
      state.current = duty;
      updatePresets(state);
    },
    dutyReplaced(state, { payload: duty }) {
      state.current = duty;
    },
    dutyDiscarded(state) {
      state.current = null;
    },
    dutyClosed(state, { payload: records }) {
      if (!state.current) return;
      const otherRecords = state.history.filter(({ dutyId }) => dutyId !== state.current.id);
      state.history = [...otherRecords, ...records];
      state.current = null;
    },
    dutyEdited: {
      prepare: (changes) => ({ payload: { ...changes, savedAt: Date.now() } }),
      reducer(state, { payload: changes }) {
        // An undo action can outlive the duty that it was created for.
        if (state.current?.id !== changes.id) return;
        Object.assign(state.current, changes);
        updatePresets(state);
      },
    },
    crewRestSectorSelected(state, { payload: sectorId }) {
      for (const sector of state.current.sectors) sector.carriesCrewRest = sector.id === sectorId;
    },
    historyRecordSaved(state, { payload: record }) {
      state.history = [...state.history.filter(({ id }) => id !== record.id), record];
    },
    historyRecordDeleted(state, { payload: recordId }) {
      state.history = state.history.filter(({ id }) => id !== recordId);
    },
    dutySettingsChanged(state, { payload: changes }) {
      Object.assign(state, changes);
    },
  },
  selectors: {
    selectDuty: (state) => state.current,
    selectCrewRestSector: (state) =>
      state.current?.sectors.find((sector) => sector.carriesCrewRest),
    selectDutyHistory: (state) => state.history,
    selectDutyPresets: (state) => state.presets,
    selectHomeBaseTimeZone: (state) => state.homeBaseTimeZone,
    selectIsHomeBaseConfirmed: (state) => state.isHomeBaseConfirmed,
    selectHasFrm: (state) => state.hasFrm,
    selectIsUtcEntry: (state) => state.isUtcEntry,
  },
});

export const {
  dutyStarted,
  dutyReplaced,
  dutyDiscarded,
  dutyClosed,
  dutyEdited,
  crewRestSectorSelected,
  historyRecordSaved,
  historyRecordDeleted,
  dutySettingsChanged,
} = dutySlice.actions;

export const {
  selectDuty,
  selectCrewRestSector,
  selectDutyHistory,
  selectDutyPresets,
  selectHomeBaseTimeZone,
  selectIsHomeBaseConfirmed,
  selectHasFrm,
  selectIsUtcEntry,
} = dutySlice.selectors;

/** The home base's UTC offset at the report of the current duty, or null without either. */
export const selectHomeBaseOffsetMinutes = createSelector(
  [selectHomeBaseTimeZone, (state) => selectDuty(state)?.reportAt],
  (timeZone, reportAt) => (timeZone && reportAt ? getZoneOffsetMinutes(timeZone, reportAt) : null),
);

export const isDutyEnded = isAnyOf(dutyClosed, dutyDiscarded, dutyReplaced);
