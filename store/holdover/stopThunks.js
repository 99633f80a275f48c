// The launch evaluates this module, so it must not import the tables.
import { clearInputs, listStaleInputs } from '../../domain/holdover/conditions.js';
import { createLogEntry } from '../../domain/holdover/deicingLog.js';
import { isTimerLonger, isTimerStale } from '../../domain/holdover/timer.js';
import { noticeShown } from '../notices/noticeSlice.js';
import { logEntryAdded } from './deicingLogSlice.js';
import {
  holdoverChanged,
  holdoverRestored,
  selectHoldover,
  selectHoldoverTimer,
} from './holdoverSlice.js';
import { pendingUndoChanged } from './holdoverStatusSlice.js';

/** Shows `notice` with an Undo for `undo`, the payload of holdoverRestored. */
export const showUndoNotice = (notice, undo) => (dispatch, getState) => {
  const addsTime = isTimerLonger(undo.holdover.timer, selectHoldoverTimer(getState()));
  const undoAction = addsTime ? pendingUndoChanged(undo) : holdoverRestored(undo);
  dispatch(noticeShown({ ...notice, undoAction }));
};

/** Moves the timer to the log. Returns the log entry. */
export const endTreatment = (outcome) => (dispatch, getState) => {
  const logEntry = createLogEntry(selectHoldover(getState()), { outcome, endedAt: Date.now() });
  dispatch(logEntryAdded(logEntry));
  dispatch(holdoverChanged({ timer: null }));
  return logEntry;
};

/** Prevents the timer, weather and takeoff time of an earlier departure from applying to the next. */
export const clearStaleHoldover = () => (dispatch, getState) => {
  const now = Date.now();
  if (isTimerStale(selectHoldoverTimer(getState()), now)) dispatch(endTreatment('notStopped'));
  const holdover = selectHoldover(getState());
  if (holdover.timer) return;

  const staleNames = listStaleInputs(holdover, now);
  if (staleNames.length > 0) dispatch(holdoverChanged(clearInputs(holdover, staleNames)));
  if (holdover.plannedTakeoffAt !== null && holdover.plannedTakeoffAt < now) {
    dispatch(holdoverChanged({ plannedTakeoffAt: null }));
  }
};

/** Silences the expiry alarm. The timer stays expired on HOT until it is logged. */
export const dismissExpiry = () => (dispatch, getState) => {
  const timer = { ...selectHoldoverTimer(getState()), dismissedAt: Date.now() };
  dispatch(holdoverChanged({ timer }));
};

export const stopTimer = (outcome) => (dispatch, getState) => {
  const holdover = selectHoldover(getState());
  const logEntry = dispatch(endTreatment(outcome));
  dispatch(holdoverChanged({ plannedTakeoffAt: null }));
  dispatch(clearStaleHoldover());
  dispatch(showUndoNotice({ code: 'treatmentLogged' }, { holdover, logEntry }));
};
