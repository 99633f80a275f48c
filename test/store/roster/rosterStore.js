import { configureStore } from '@reduxjs/toolkit';
import { readImportFile } from '../../../domain/roster/readImportFile.js';
import { runSteps } from '../../../domain/roster/steps.js';
import { selectDuties } from '../../../store/ftl/dutiesSlice.js';
import { dutySettingsChanged } from '../../../store/ftl/dutySettingsSlice.js';
import { saveDuty } from '../../../store/ftl/dutyThunks.js';
import { rootReducer } from '../../../store/rootReducer.js';
import { saveImport } from '../../../store/roster/importThunks.js';
import { NO_ANSWERS, reviewImport } from '../../../store/roster/reviewImport.js';
import { summarizeDuty } from '../../domain/roster/readEvents.js';
import { parseTime } from '../../fixtures/ftlDuties.js';
import { buildCalendar } from '../../fixtures/rosterFiles.js';

export const PILOT_SETTINGS = { homeBase: 'FRA', isHomeBaseConfirmed: true, crewType: 'FC' };

/** The app's reducers with `settings`. A `file` is a text or a list of events, read at `time`. */
export function createRosterStore(settings = PILOT_SETTINGS) {
  const { dispatch, getState } = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
  dispatch(dutySettingsChanged(settings));

  function reviewFile(file, { time = '12:00-5', calendar, ...answers } = {}) {
    const bytes = new TextEncoder().encode(Array.isArray(file) ? buildCalendar(...file) : file);
    const source = { ...runSteps(readImportFile(bytes)), calendar, readAt: parseTime(time) };
    return runSteps(reviewImport(getState(), source, { ...NO_ANSWERS, ...answers }));
  }
  const getDuty = () => selectDuties(getState())[0];

  return {
    dispatch,
    getState,
    reviewFile,
    getDuty,
    importFile: (file, options) => dispatch(saveImport(reviewFile(file, options))),
    listChanges: (file, options) => reviewFile(file, options).entries.map(({ change }) => change),
    summarizeDuties: () => selectDuties(getState()).map(summarizeDuty),
    editDuty: (getChanges) => dispatch(saveDuty({ ...getDuty(), ...getChanges(getDuty()) })),
  };
}

export function importIntoNewStore(file, options) {
  const store = createRosterStore();
  store.importFile(file, options);
  return store;
}
