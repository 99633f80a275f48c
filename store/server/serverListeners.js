import { isAnyOf } from '@reduxjs/toolkit';
import { appLaunched, isAppActivated } from '../lifecycleActions.js';
import { packageRemoved } from '../packages/packagesSlice.js';
import { cancelDownload } from './serverRequests.js';
import { selectMissingUpdates } from './serverSelectors.js';
import { selectAccount, selectFirebaseConfig, signedIn } from './serverSlice.js';
import { checkForUpdates } from './serverThunks.js';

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
    actionCreator: packageRemoved,
    effect(_action, { dispatch, getOriginalState, getState }) {
      const remainingUpdates = selectMissingUpdates(getState());
      const obsoleteUpdate = selectMissingUpdates(getOriginalState()).find(
        (listing) => !remainingUpdates.includes(listing),
      );
      if (obsoleteUpdate) dispatch(cancelDownload(obsoleteUpdate.checksum));
    },
  });
}
