import { REHYDRATE } from 'redux-persist';
import { isAppActivated } from '../lifecycleActions.js';
import { createQueuedEffect } from '../requests/createQueuedEffect.js';
import { signedIn } from '../server/serverSlice.js';
import { SYNC_KEY, syncRecords } from './refreshThunks.js';
import { selectAccountKey } from './versionSelectors.js';
import { changeQueued } from './versionsSlice.js';

function isSyncTrigger(action, state, previousState) {
  if (isAppActivated(action) || signedIn.match(action) || changeQueued.match(action)) return true;
  // The stored account has no server session before appLaunched.
  return action.type !== REHYDRATE && selectAccountKey(state) !== selectAccountKey(previousState);
}

export function addVersionListeners(startListening) {
  startListening({ predicate: isSyncTrigger, effect: createQueuedEffect(SYNC_KEY, syncRecords) });
}
