import { listStaleInputs } from '../../domain/holdover/inputs.js';
import { isTimerStale } from '../../domain/holdover/timer.js';
import {
  inputsCleared,
  selectEnteredAtByInput,
  selectHoldoverTimer,
  timerChanged,
} from './holdoverSlice.js';

/** Prevents the timer and weather of an earlier departure from applying to the next one. */
export const clearStaleHoldover = () => (dispatch, getState) => {
  const now = Date.now();
  if (isTimerStale(selectHoldoverTimer(getState()), now)) dispatch(timerChanged(null));
  if (selectHoldoverTimer(getState())) return;

  const staleNames = listStaleInputs(selectEnteredAtByInput(getState()), now);
  if (staleNames.length > 0) dispatch(inputsCleared(staleNames));
};
