import { evaluateInputs } from '../../domain/holdover/evaluateInputs.js';
import { DEFAULT_INPUTS } from '../../domain/holdover/inputs.js';
import { applySnowVisibility } from '../../domain/holdover/snowIntensity.js';
import {
  createSharedTimer,
  createTimer,
  isDuplicateHold,
  isTimerExpired,
  setTimerStart,
  shortenTimer,
} from '../../domain/holdover/timer.js';
import { noticeShown } from '../notices/noticeSlice.js';
import {
  holdMarked,
  inputsChanged,
  selectHoldoverInputs,
  selectHoldoverTimer,
  selectSnowVisibility,
  timerChanged,
  timerRestored,
} from './holdoverSlice.js';
import { clearStaleHoldover } from './stopThunks.js';

const applyChanges =
  (changes, snowVisibility) =>
  (dispatch, getState, { haptics }) => {
    const now = Date.now();
    const previousTimer = selectHoldoverTimer(getState());
    const inputs = applySnowVisibility(
      { ...selectHoldoverInputs(getState()), ...changes },
      snowVisibility,
    );
    const timer = previousTimer && shortenTimer(previousTimer, evaluateInputs(inputs));
    dispatch(inputsChanged({ changes, changedAt: now, inputs, snowVisibility, timer }));

    if (isTimerExpired(timer, now) && !isTimerExpired(previousTimer, now)) {
      dispatch(noticeShown({ code: 'holdoverExpiredByChange' }));
      haptics.playAlert();
    }
  };

/** Sets the input fields in `changes`. A running timer can only become shorter. */
export const changeInputs = (changes) => (dispatch, getState) => {
  const snowVisibility = 'weatherCondition' in changes ? null : selectSnowVisibility(getState());
  dispatch(applyChanges(changes, snowVisibility));
};

/** Replaces the weather condition with the snow intensity of `{ period, maxVisibilityM }`. */
export const setSnowVisibility = (snowVisibility) =>
  applyChanges({ weatherCondition: null }, snowVisibility);

/** Does nothing when the inputs have no holdover time. */
export const startTimer = (startAt) => (dispatch, getState) => {
  const result = evaluateInputs(selectHoldoverInputs(getState()));
  if (!result.reason) dispatch(timerChanged(createTimer({ startAt }, result)));
};

export const moveTimerStart = (startAt) => (dispatch, getState) => {
  dispatch(timerChanged(setTimerStart(selectHoldoverTimer(getState()), startAt)));
};

/** Recalculates the limits from the current inputs alone. The caller asks for confirmation. */
export const recalculateTimer = () => (dispatch, getState) => {
  const result = evaluateInputs(selectHoldoverInputs(getState()));
  const undoAction = timerRestored(getState().holdover);
  dispatch(timerChanged(createTimer(selectHoldoverTimer(getState()), result)));
  dispatch(noticeShown({ code: 'holdoverTimerRecalculated', undoAction }));
};

export const markHold =
  () =>
  (dispatch, getState, { haptics }) => {
    const now = Date.now();
    if (isDuplicateHold(selectHoldoverTimer(getState()), now)) return;
    dispatch(holdMarked(now));
    haptics.playTick();
  };

export const stopTimer = () => (dispatch, getState) => {
  const undoAction = timerRestored(getState().holdover);
  dispatch(timerChanged(null));
  dispatch(clearStaleHoldover());
  dispatch(noticeShown({ code: 'holdoverTimerStopped', undoAction }));
};

/**
 * Replaces the inputs and the timer with those of another device. The caller validates the values
 * and asks for confirmation.
 *
 * `share.inputs` has the fields of DEFAULT_INPUTS. An unmatched weather condition or surface is
 * null. An unmatched fluid is a null `fluidType`, since a null `fluidId` means the generic table.
 * The other fields of `share` are those of createSharedTimer.
 */
export const acceptSharedHoldover = (share) => (dispatch) => {
  const now = Date.now();
  const inputs = { ...DEFAULT_INPUTS, ...share.inputs };
  const timer = createSharedTimer(share, evaluateInputs(inputs), now);
  dispatch(inputsChanged({ changes: inputs, changedAt: now, inputs, snowVisibility: null, timer }));
};
