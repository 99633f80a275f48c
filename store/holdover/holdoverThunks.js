import { findMetarFailure } from '../../domain/holdover/conditionChanges.js';
import {
  clearInputs,
  hasEqualConditions,
  listStaleInputs,
} from '../../domain/holdover/conditions.js';
import { createLogEntry } from '../../domain/holdover/deicingLog.js';
import {
  isDuplicateHold,
  isTimerExpired,
  isTimerLonger,
  isTimerStale,
  setTimerStart,
} from '../../domain/holdover/timer.js';
import {
  adoptTreatment,
  changeTreatment,
  correctTreatment,
  isSameTreatment,
  isTreatmentAbandoned,
  startTreatment,
} from '../../domain/holdover/treatment.js';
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
const showUndoNotice = (notice, undo) => (dispatch, getState) => {
  const addsTime = isTimerLonger(undo.holdover.timer, selectHoldoverTimer(getState()));
  const undoAction = addsTime ? pendingUndoChanged(undo) : holdoverRestored(undo);
  dispatch(noticeShown({ ...notice, undoAction }));
};

/** Moves the timer to the log. Returns the log entry. */
const endTreatment = (outcome) => (dispatch, getState) => {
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

const changeWithUndo = (noticeCode, changedFields) => (dispatch, getState) => {
  const holdover = selectHoldover(getState());
  dispatch(holdoverChanged(changedFields));
  dispatch(showUndoNotice({ code: noticeCode }, { holdover }));
};

/** Applies a `change` of applyConditionChange. A running timer can only become shorter. */
export const changeConditions =
  (change) =>
  (dispatch, getState, { haptics }) => {
    const now = Date.now();
    const holdover = selectHoldover(getState());
    if (change.metar && findMetarFailure(holdover, change.metar, now)) return;
    const changedFields = changeTreatment(holdover, change, now);
    // A repeated selection must not replace the undo of the real change, nor add to the log.
    if (hasEqualConditions(holdover, changedFields)) return;

    if (!holdover.timer) {
      dispatch(holdoverChanged(changedFields));
    } else if (isTreatmentAbandoned(holdover, now)) {
      const logEntry = dispatch(endTreatment('notStopped'));
      dispatch(holdoverChanged({ ...changedFields, timer: null }));
      dispatch(clearStaleHoldover());
      dispatch(showUndoNotice({ code: 'treatmentLogged' }, { holdover, logEntry }));
    } else if (isTimerExpired(changedFields.timer, now) && !isTimerExpired(holdover.timer, now)) {
      dispatch(changeWithUndo('holdoverExpiredByChange', changedFields));
      haptics.playAlert();
    } else {
      dispatch(changeWithUndo('holdoverConditionsChanged', changedFields));
    }
  };

export const changeInputs = (inputs) => changeConditions({ inputs });

/** Does nothing when the tables give no time. Stale weather gives a timer that asks for new weather. */
export const startTimer = (startAt) => (dispatch, getState) => {
  dispatch(clearStaleHoldover());
  const changedFields = startTreatment(selectHoldover(getState()), startAt);
  if (changedFields.timer.limits?.maxMinutes !== 0) dispatch(holdoverChanged(changedFields));
};

/** The caller asks for confirmation of a later start. */
export const moveTimerStart = (startAt) => (dispatch, getState) => {
  const timer = setTimerStart(selectHoldoverTimer(getState()), startAt);
  dispatch(changeWithUndo('holdoverStartMoved', { timer }));
};

/** The caller asks for confirmation. */
export const recalculateTimer = () => (dispatch, getState) => {
  const changedFields = correctTreatment(selectHoldover(getState()), Date.now());
  dispatch(changeWithUndo('holdoverTimerRecalculated', changedFields));
};

export const markHold =
  () =>
  (dispatch, getState, { haptics }) => {
    const now = Date.now();
    const timer = selectHoldoverTimer(getState());
    if (isDuplicateHold(timer, now)) return;
    dispatch(holdoverChanged({ timer: { ...timer, holds: [...timer.holds, now] } }));
    haptics.playTick();
  };

export const removeHold = (holdIndex) => (dispatch, getState) => {
  const timer = selectHoldoverTimer(getState());
  const holds = timer.holds.toSpliced(holdIndex, 1);
  dispatch(changeWithUndo('holdRemoved', { timer: { ...timer, holds } }));
};

/** Takes over `share`, a result of readHoldoverPayload. The caller asks for confirmation. */
export const acceptSharedHoldover = (share) => (dispatch, getState) => {
  const holdover = selectHoldover(getState());
  const endsTreatment = holdover.timer && !isSameTreatment(holdover.timer, share.timer);
  const logEntry = endsTreatment ? dispatch(endTreatment('replaced')) : null;
  dispatch(holdoverChanged(adoptTreatment(holdover, share, Date.now())));
  dispatch(clearStaleHoldover());
  dispatch(
    showUndoNotice({ code: 'shareAccepted', senderName: share.senderName }, { holdover, logEntry }),
  );
};
