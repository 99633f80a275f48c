import { evaluateInputs } from '../../domain/holdover/evaluateInputs.js';
import { areConditionsStale, DEFAULT_INPUTS } from '../../domain/holdover/inputs.js';
import {
  createTimer,
  isTimerExpired,
  setTimerStart,
  shortenTimer,
} from '../../domain/holdover/timer.js';
import { noticeShown } from '../notices/noticeSlice.js';
import {
  conditionsCleared,
  holdMarked,
  inputsChanged,
  selectConditionsEnteredAt,
  selectHoldoverInputs,
  selectHoldoverTimer,
  timerChanged,
} from './holdoverSlice.js';

/** Sets the input fields in `changes`. A running timer can only become shorter. */
export const changeInputs =
  (changes) =>
  (dispatch, getState, { haptics }) => {
    const now = Date.now();
    const previousTimer = selectHoldoverTimer(getState());
    const inputs = { ...selectHoldoverInputs(getState()), ...changes };
    const timer = previousTimer && shortenTimer(previousTimer, evaluateInputs(inputs));
    dispatch(inputsChanged({ changes, timer, changedAt: now }));

    if (isTimerExpired(timer, now) && !isTimerExpired(previousTimer, now)) {
      dispatch(noticeShown({ message: 'Holdover time has expired with this change.' }));
      haptics.playAlert();
    }
  };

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
  dispatch(timerChanged(createTimer(selectHoldoverTimer(getState()), result)));
};

export const markHold =
  () =>
  (dispatch, _getState, { haptics }) => {
    dispatch(holdMarked(Date.now()));
    haptics.playTick();
  };

/** Prevents the weather of an earlier departure from giving a time for the next one. */
export const clearStaleConditions = () => (dispatch, getState) => {
  const isStale = areConditionsStale(selectConditionsEnteredAt(getState()), Date.now());
  if (isStale && !selectHoldoverTimer(getState())) dispatch(conditionsCleared());
};

export const stopTimer = () => (dispatch) => {
  dispatch(timerChanged(null));
  dispatch(clearStaleConditions());
};

/**
 * Replaces the inputs and the timer with those of another device. The caller validates the values
 * and asks for confirmation.
 *
 * `inputs` has the fields of DEFAULT_INPUTS. An unmatched weather condition or Type I surface is
 * null. An unmatched fluid is a null `fluidType`, since a null `fluidId` means the generic table.
 * A null `startAt` means no timer. The optional `limits` are those of the sender's timer, which
 * earlier weather may have shortened.
 */
export const acceptSharedHoldover =
  ({ inputs, startAt, holds, limits }) =>
  (dispatch) => {
    const now = Date.now();
    const changes = { ...DEFAULT_INPUTS, ...inputs };
    let timer = null;
    if (startAt !== null) {
      timer = createTimer({ startAt: Math.min(startAt, now), holds }, evaluateInputs(changes));
      if (timer.limits && limits) timer = shortenTimer(timer, limits);
    }
    dispatch(inputsChanged({ changes, timer, changedAt: now }));
  };
