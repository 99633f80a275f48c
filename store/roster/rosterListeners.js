import { isAppActivated } from '../lifecycleActions.js';
import { importSettingsChanged, selectRosterCalendar } from './importSettingsSlice.js';
import { applyChanges, importUndone } from './importThunks.js';
import { refreshCalendar } from './sourceThunks.js';

export function addRosterListeners(startListening) {
  startListening({
    // After a saved import, the previous reading could be older than the stored duties.
    predicate: (action, state, previousState) =>
      isAppActivated(action) ||
      (importSettingsChanged.match(action) &&
        selectRosterCalendar(state) !== selectRosterCalendar(previousState)),
    effect: (_action, { dispatch }) => dispatch(refreshCalendar()),
  });
  startListening({
    actionCreator: importUndone,
    effect: ({ payload: changes }, { dispatch }) => dispatch(applyChanges(changes)),
  });
}
