import { useState } from 'react';
import { useStore } from 'react-redux';
import { selectInstallRisks } from '../../store/packages/installRisks.js';
import { installDownloadedPackage } from '../../store/server/downloadThunks.js';
import { useFinishInstall } from '../packages/useFinishInstall.js';

/**
 * `requestInstall(qrhPackage)` installs a downloaded package, or asks first when that has risks.
 * `prompt` is null, or the props of the InstallSheet that asks.
 */
export function useInstallPrompt() {
  const store = useStore();
  const finishInstall = useFinishInstall();
  const [prompt, setPrompt] = useState(null);
  const onClose = () => setPrompt(null);

  async function installPackage(qrhPackage) {
    onClose();
    const isInstalled = await store.dispatch(installDownloadedPackage(qrhPackage.id));
    if (isInstalled) finishInstall(qrhPackage);
  }

  function requestInstall(qrhPackage) {
    const risks = selectInstallRisks(store.getState(), qrhPackage, Date.now());
    const onConfirm = () => installPackage(qrhPackage);
    if (risks.length > 0) setPrompt({ qrhPackage, risks, onConfirm, onClose });
    else onConfirm();
  }

  return { prompt, requestInstall };
}
