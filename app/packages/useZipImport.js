import { useRef, useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { useServices } from '../../context/ServicesProvider.js';
import { assertZipSize } from '../../domain/qrh/limits.js';
import { PackageError } from '../../domain/qrh/PackageError.js';
import { selectInstallRisks } from '../../store/installation/installRisks.js';
import {
  activatePackage,
  discardStagedPackage,
  stagePackage,
} from '../../store/packages/packageThunks.js';

const IDLE_STATE = { status: 'idle' };
const FILE_ERROR_MESSAGE =
  'The file could not be read or saved. Check the free storage on this device and try again.';

/** Runs a ZIP import. `importState.status` is "idle", "running", "confirming" or "failed". */
export function useZipImport(onInstalled) {
  const { filePicker } = useServices();
  const store = useStore();
  const dispatch = useDispatch();
  const abortControllerRef = useRef(null);
  const [importState, setImportState] = useState(IDLE_STATE);

  async function installPackage(stagedPackage) {
    setImportState(IDLE_STATE);
    await dispatch(activatePackage(stagedPackage));
    onInstalled(stagedPackage.qrhPackage);
  }

  async function importFile(file, signal) {
    const onProgress = (fraction) => setImportState({ status: 'running', fraction });
    onProgress(0);
    assertZipSize(file.sizeBytes);
    const stagedPackage = await dispatch(
      stagePackage(await file.readBytes(), { source: 'zip', onProgress, signal }),
    );
    const risks = selectInstallRisks(store.getState(), stagedPackage.qrhPackage, Date.now());
    if (risks.length > 0) setImportState({ status: 'confirming', stagedPackage, risks });
    else await installPackage(stagedPackage);
  }

  async function startImport() {
    // The system rejects a second file picker while one is open.
    if (abortControllerRef.current) return;
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    try {
      const file = await filePicker.pickFile();
      if (file) await importFile(file, signal);
    } catch (error) {
      const errorMessage = error instanceof PackageError ? error.message : FILE_ERROR_MESSAGE;
      setImportState(signal.aborted ? IDLE_STATE : { status: 'failed', errorMessage });
    } finally {
      abortControllerRef.current = null;
    }
  }

  function cancelImport() {
    abortControllerRef.current?.abort();
    if (importState.status === 'confirming') {
      dispatch(discardStagedPackage(importState.stagedPackage));
    }
    if (importState.status !== 'running') setImportState(IDLE_STATE);
  }

  return {
    importState,
    startImport,
    cancelImport,
    confirmImport: () => installPackage(importState.stagedPackage),
  };
}
