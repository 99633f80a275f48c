import { useStore } from 'react-redux';
import { useSheet } from '../../hooks/useSheet.js';
import { selectInstallRisks } from '../../store/revisions/installRisks.js';
import {
  installDownloadedPackage,
  openDownloadedPackage,
} from '../../store/server/downloadThunks.js';
import { useFinishInstall } from '../packages/useFinishInstall.js';
import { InstallRiskList } from './InstallRiskList.js';

/**
 * `requestInstall(qrhPackage)` installs a downloaded package, or asks first when that has risks.
 * `prompt` is null, or the props of the Prompt that asks.
 */
export function useInstallPrompt() {
  const store = useStore();
  const finishInstall = useFinishInstall();
  const riskPrompt = useSheet();

  async function installPackage(qrhPackage) {
    const isInstalled = await store.dispatch(installDownloadedPackage(qrhPackage.id));
    if (isInstalled) finishInstall(qrhPackage);
  }

  async function requestInstall(qrhPackage) {
    const stagedPackage = await store.dispatch(openDownloadedPackage(qrhPackage.id));
    if (!stagedPackage) return;
    const risks = selectInstallRisks(store.getState(), stagedPackage, Date.now());
    if (risks.length > 0) riskPrompt.open({ qrhPackage, risks });
    else await installPackage(qrhPackage);
  }

  const createPrompt = ({ qrhPackage, risks }) => ({
    title: `Install QRH ${qrhPackage.qrhVersion}?`,
    children: <InstallRiskList risks={risks} />,
    actions: [{ label: 'Install now', onPress: () => installPackage(qrhPackage) }],
    cancelLabel: 'Later',
    onClose: riskPrompt.close,
  });

  return { prompt: riskPrompt.isOpen ? createPrompt(riskPrompt.value) : null, requestInstall };
}
