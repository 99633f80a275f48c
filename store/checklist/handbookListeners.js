import { isAnyOf } from '@reduxjs/toolkit';
import { MAX_ENTRY_AGE_MS } from '../../domain/checklist/entryAge.js';
import { appClosed, isAppActivated } from '../lifecycleActions.js';
import {
  currentStepToggled,
  expiredStepsCleared,
  selectNextStepExpiryAt,
} from './currentStepsSlice.js';

export function addHandbookListeners(startListening) {
  let expiryTimeoutId;

  startListening({
    matcher: isAppActivated,
    effect: (_action, { dispatch }) => dispatch(expiredStepsCleared(Date.now())),
  });

  // A mounted tablet can stay in the foreground from one flight to the next.
  startListening({
    matcher: isAnyOf(currentStepToggled, expiredStepsCleared, appClosed),
    effect(action, { dispatch, getState }) {
      clearTimeout(expiryTimeoutId);
      const expiresAt = selectNextStepExpiryAt(getState());
      if (appClosed.match(action) || expiresAt === Infinity) return;
      // The limit keeps the delay within the range of a timer after the clock was set back.
      const delayMs = Math.min(expiresAt - Date.now(), MAX_ENTRY_AGE_MS);
      expiryTimeoutId = setTimeout(() => dispatch(expiredStepsCleared(Date.now())), delayMs);
    },
  });
}
