import { isAnyOf } from '@reduxjs/toolkit';
import { appLaunched, isAppActivated } from '../lifecycleActions.js';
import { packageInstalled, packageRemoved } from '../packages/packagesSlice.js';
import { createQueuedEffect } from '../requests/createQueuedEffect.js';
import { cancelDownload, REPORT_KEY } from './serverRequests.js';
import { selectMissingUpdates } from './serverSelectors.js';
import { checkAnswered, selectAccount, selectFirebaseConfig, signedIn } from './serverSlice.js';
import { checkForUpdates, reportDevice } from './serverThunks.js';

export function addServerListeners(startListening) {
  startListening({
    actionCreator: appLaunched,
    effect(_action, { getState, extra }) {
      const account = selectAccount(getState());
      const firebaseConfig = selectFirebaseConfig(getState());
      extra.airlineServer.restoreSession(account && { firebaseConfig, userId: account.userId });
    },
  });

  startListening({
    matcher: isAnyOf(isAppActivated, signedIn),
    effect: (_action, { dispatch }) => dispatch(checkForUpdates({ isAutomatic: true })),
  });

  startListening({
    matcher: isAnyOf(checkAnswered, packageInstalled, packageRemoved),
    effect: createQueuedEffect(REPORT_KEY, reportDevice),
  });

  startListening({
    actionCreator: packageRemoved,
    effect(_action, { dispatch, getOriginalState, getState }) {
      const now = Date.now();
      const remainingUpdates = selectMissingUpdates(getState(), now);
      for (const listing of selectMissingUpdates(getOriginalState(), now)) {
        if (!remainingUpdates.includes(listing)) dispatch(cancelDownload(listing.checksum));
      }
    },
  });
}
