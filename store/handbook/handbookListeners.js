import { isAnyOf } from '@reduxjs/toolkit';
import { MAX_ENTRY_AGE_MS } from '../../domain/checklist/entryAge.js';
import { appClosed, appLaunched, isAppActivated } from '../lifecycleActions.js';
import { deleteUnusedPackageFiles } from '../packages/packageFiles.js';
import { selectStoredPackageIds } from '../packages/packagesSlice.js';
import {
  currentStepToggled,
  expiredStepsCleared,
  selectNextStepExpiryAt,
} from './currentStepsSlice.js';

export function addHandbookListeners(startListening) {
  let expiryTimeoutId;

  startListening({
    actionCreator: appLaunched,
    async effect(_action, { getState, extra }) {
      const packageIds = selectStoredPackageIds(getState());
      // Removes the files of interrupted imports. The next launch retries after a failure.
      await deleteUnusedPackageFiles(extra.fileStorage, packageIds).catch(() => {});
    },
  });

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
