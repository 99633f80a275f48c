import { useDispatch, useStore } from 'react-redux';
import { useRequest } from '../../hooks/useRequest.js';
import { activatePackage, discardStagedPackage } from '../../store/packages/packageThunks.js';
import { selectInstallRisks } from '../../store/revisions/installRisks.js';

/**
 * Stages and installs a package. The `progress` of `request` is a fraction, and its `result` is
 * `{ stagedPackage, risks }` while the installation awaits confirmation.
 */
export function useInstallation(onInstalled) {
  const store = useStore();
  const dispatch = useDispatch();
  const request = useRequest('packages/import');

  async function installPackage(stagedPackage) {
    await dispatch(activatePackage(stagedPackage));
    onInstalled(stagedPackage.qrhPackage);
    return null;
  }

  /** `createStageThunk({ onProgress, signal })` resolves to a staged package, or to null for none. */
  function startInstall(createStageThunk) {
    // The system rejects a second file picker while one is open.
    if (request.status === 'pending') return;
    request.runTask(async ({ signal, reportProgress: onProgress }) => {
      const stagedPackage = await dispatch(createStageThunk({ onProgress, signal }));
      if (!stagedPackage) return null;
      const risks = selectInstallRisks(store.getState(), stagedPackage, Date.now());
      return risks.length > 0 ? { stagedPackage, risks } : installPackage(stagedPackage);
    });
  }

  function cancelInstall() {
    if (request.result) dispatch(discardStagedPackage(request.result.stagedPackage));
    request.clearRequest();
  }

  return {
    request,
    startInstall,
    cancelInstall,
    confirmInstall: () => request.runTask(() => installPackage(request.result.stagedPackage)),
  };
}
