import { useSelector } from 'react-redux';
import { Prompt } from '../../components/Prompt.js';
import { StatusStrip } from '../../components/StatusStrip.js';
import { findReadyUpdate } from '../../domain/server/packageUpdates.js';
import { MINUTE_MS } from '../../domain/time/units.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import {
  selectActivePackage,
  selectDownloadedPackages,
} from '../../store/packages/packagesSlice.js';
import { FailureStrip } from './FailureStrip.js';
import { useInstallPrompt } from './useInstallPrompt.js';

function ReadyUpdateStrip({ downloadedPackages }) {
  const now = useCurrentTime(MINUTE_MS);
  const { prompt, requestInstall } = useInstallPrompt();
  const activePackage = useSelector(selectActivePackage);
  const readyPackage = findReadyUpdate(downloadedPackages, activePackage?.aircraftType, now);
  if (!readyPackage) return null;

  return (
    <>
      <StatusStrip
        icon="arrow-down-circle"
        message={`Update ready: ${readyPackage.aircraftType} QRH ${readyPackage.qrhVersion}`}
        actionLabel="Install"
        onPress={() => requestInstall(readyPackage)}
      />
      {prompt && <Prompt {...prompt} />}
    </>
  );
}

/** Hidden on EMR, where a stray tap must never replace the procedure being read. */
export function UpdateStrip({ activeTabId }) {
  const downloadedPackages = useSelector(selectDownloadedPackages);
  if (activeTabId === 'EMR') return null;

  return (
    <>
      <FailureStrip />
      {downloadedPackages.length > 0 && (
        <ReadyUpdateStrip downloadedPackages={downloadedPackages} />
      )}
    </>
  );
}
