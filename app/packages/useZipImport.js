import { useDispatch, useStore } from 'react-redux';
import { useServices } from '../../context/ServicesProvider.js';
import { rethrowAs } from '../../domain/failure.js';
import { assertZipSize } from '../../domain/qrh/limits.js';
import { useRequest } from '../../hooks/useRequest.js';
import {
  activatePackage,
  discardStagedPackage,
  stagePackage,
} from '../../store/packages/packageThunks.js';
import { selectInstallRisks } from '../../store/revisions/installRisks.js';

/**
 * Runs a ZIP import. The `progress` of `request` is a fraction, and its `result` is
 * `{ stagedPackage, risks }` while the installation awaits confirmation.
 */
export function useZipImport(onInstalled) {
  const { filePicker } = useServices();
  const store = useStore();
  const dispatch = useDispatch();
  const request = useRequest('packages/import');

  async function installPackage(stagedPackage) {
    await dispatch(activatePackage(stagedPackage));
    onInstalled(stagedPackage.qrhPackage);
    return null;
  }

  async function importFile({ signal, reportProgress }) {
    const file = await filePicker.pickFile().catch(rethrowAs('fileUnreadable'));
    if (!file) return null;
    reportProgress(0);
    assertZipSize(file.sizeBytes);
    const zipBytes = await file.readBytes().catch(rethrowAs('fileUnreadable'));
    const stagedPackage = await dispatch(
      stagePackage(zipBytes, { source: 'zip', onProgress: reportProgress, signal }),
    );
    const risks = selectInstallRisks(store.getState(), stagedPackage, Date.now());
    return risks.length > 0 ? { stagedPackage, risks } : installPackage(stagedPackage);
  }

  function startImport() {
    // The system rejects a second file picker while one is open.
    if (request.status !== 'pending') request.runTask(importFile);
  }

  function cancelImport() {
    if (request.result) dispatch(discardStagedPackage(request.result.stagedPackage));
    request.clearRequest();
  }

  return {
    request,
    startImport,
    cancelImport,
    confirmImport: () => request.runTask(() => installPackage(request.result.stagedPackage)),
  };
}
