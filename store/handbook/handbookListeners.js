import { appLaunched, isAppActivated } from '../lifecycleActions.js';
import { deleteUnusedPackageFiles } from '../packages/packageFiles.js';
import { selectStoredPackageIds } from '../packages/packagesSlice.js';
import { expiredStepsCleared } from './currentStepsSlice.js';

export function addHandbookListeners(startListening) {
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
}
