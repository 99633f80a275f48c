import { appLaunched, isAppActivated } from '../lifecycleActions.js';
import { deleteUnusedPackageFiles } from '../packages/packageFiles.js';
import { selectInstalledPackages } from '../packages/packagesSlice.js';
import { expiredStepsCleared } from './currentStepsSlice.js';

export function addHandbookListeners(startListening) {
  startListening({
    actionCreator: appLaunched,
    async effect(_action, { getState, extra }) {
      const packageIds = selectInstalledPackages(getState()).map(({ id }) => id);
      // Removes the files of interrupted imports. The next launch retries after a failure.
      await deleteUnusedPackageFiles(extra.fileStorage, packageIds).catch(() => {});
    },
  });

  startListening({
    matcher: isAppActivated,
    effect: (_action, { dispatch }) => dispatch(expiredStepsCleared(Date.now())),
  });
}
