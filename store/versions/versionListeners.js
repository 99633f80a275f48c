import { REHYDRATE } from 'redux-persist';
import { isAppActivated } from '../lifecycleActions.js';
import { selectIsPending } from '../requests/requestsSlice.js';
import { signedIn } from '../server/serverSlice.js';
import { SYNC_KEY, syncRecords } from './refreshThunks.js';
import { selectAccountKey } from './versionSelectors.js';
import { changeQueued } from './versionsSlice.js';

function isSyncTrigger(action, state, previousState) {
  if (isAppActivated(action) || signedIn.match(action) || changeQueued.match(action)) return true;
  // The stored account has no server session before appLaunched.
  return action.type !== REHYDRATE && selectAccountKey(state) !== selectAccountKey(previousState);
}

const isSyncIdle = (state) => !selectIsPending(state, SYNC_KEY);

export function addVersionListeners(startListening) {
  startListening({
    predicate: isSyncTrigger,
    async effect(_action, { cancelActiveListeners, condition, dispatch, getState }) {
      // Any number of triggers during a sync result in one more sync after it.
      cancelActiveListeners();
      if (!isSyncIdle(getState())) await condition((_nextAction, state) => isSyncIdle(state));
      dispatch(syncRecords());
    },
  });
}
