import { MINUTE_MS } from '../../domain/time/units.js';
import { appForegrounded } from '../lifecycleActions.js';
import { dutySelected, selectDutySelectedAt } from './dutyViewSlice.js';

const SELECTION_TIMEOUT_MS = 30 * MINUTE_MS;

/** A user who returns to the app later expects the current duty, not the one last looked at. */
export function addDutyListeners(startListening) {
  startListening({
    actionCreator: appForegrounded,
    effect(_action, { dispatch, getState }) {
      const elapsedMs = Date.now() - selectDutySelectedAt(getState());
      if (elapsedMs > SELECTION_TIMEOUT_MS) dispatch(dutySelected(null));
    },
  });
}
