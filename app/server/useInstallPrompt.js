import { useStore } from 'react-redux';
import { useSheet } from '../../hooks/useSheet.js';
import { selectInstallRisks } from '../../store/installation/installRisks.js';
import { installDownloadedPackage } from '../../store/server/downloadThunks.js';
import { InstallRiskList } from '../packages/InstallRiskList.js';
import { useFinishInstall } from '../packages/useFinishInstall.js';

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

  function requestInstall(qrhPackage) {
    const risks = selectInstallRisks(store.getState(), qrhPackage, Date.now());
    if (risks.length > 0) riskPrompt.open({ qrhPackage, risks });
    else installPackage(qrhPackage);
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
