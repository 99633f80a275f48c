import { createSlice, isAnyOf } from '@reduxjs/toolkit';

const initialState = {
  current: null,
  history: [],
  homeBaseOffsetMinutes: null,
  isHomeBaseConfirmed: false,
  hasFrm: false,
  isUtcEntry: false,
  // Fields of the previous duty that preset the next one.
  presets: {},
};

function saveRecord(state, record) {
  const index = state.history.findIndex(({ id }) => id === record.id);
  if (index === -1) state.history.push(record);
  else state.history[index] = record;
}

function endCurrentDuty(state) {
  if (state.current && !state.current.needsConfirmation) {
    const { crewType, postFlightMinutes } = state.current;
    state.presets = { crewType, postFlightMinutes };
  }
  state.current = null;
}

function replaceCurrentDuty(state, { payload: duty }) {
  endCurrentDuty(state);
  state.current = duty;
}

export const dutySlice = createSlice({
  name: 'duty',
  initialState,
  reducers: {
    dutyStarted: replaceCurrentDuty,
    dutyReplaced: replaceCurrentDuty,
    dutyDiscarded: endCurrentDuty,
    dutyClosed(state, { payload: record }) {
      saveRecord(state, record);
      endCurrentDuty(state);
    },
    dutyEdited: {
      prepare: (changes) => ({ payload: { ...changes, savedAt: Date.now() } }),
      reducer(state, { payload: changes }) {
        // An undo action can outlive the duty that it was created for.
        if (state.current?.id === changes.id) Object.assign(state.current, changes);
      },
    },
    crewRestSectorSelected(state, { payload: sectorId }) {
      for (const sector of state.current.sectors) sector.carriesCrewRest = sector.id === sectorId;
    },
    historyRecordSaved(state, { payload: record }) {
      saveRecord(state, record);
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
    selectHomeBaseOffsetMinutes: (state) => state.homeBaseOffsetMinutes,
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
  selectHomeBaseOffsetMinutes,
  selectIsHomeBaseConfirmed,
  selectHasFrm,
  selectIsUtcEntry,
} = dutySlice.selectors;

export const isDutyEnded = isAnyOf(dutyClosed, dutyDiscarded, dutyStarted, dutyReplaced);
