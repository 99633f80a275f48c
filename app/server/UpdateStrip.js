import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { StatusStrip } from '../../components/StatusStrip.js';
import { isEffective } from '../../domain/server/packageUpdates.js';
import { MINUTE_MS } from '../../domain/time/units.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { selectDownloadedPackages } from '../../store/packages/packagesSlice.js';
import { selectIsLoginExpired } from '../../store/server/serverStatusSlice.js';
import { InstallSheet } from './InstallSheet.js';
import { useInstallPrompt } from './useInstallPrompt.js';

function ReadyUpdateStrip({ downloadedPackages }) {
  const now = useCurrentTime(MINUTE_MS);
  const { prompt, requestInstall } = useInstallPrompt();
  const readyPackage = downloadedPackages.find((qrhPackage) => isEffective(qrhPackage, now));
  if (!readyPackage) return null;

  return (
    <>
      <StatusStrip
        icon="arrow-down-circle"
        message={`Update ready: ${readyPackage.aircraftType} QRH ${readyPackage.qrhVersion}`}
        actionLabel="Install"
        onPress={() => requestInstall(readyPackage)}
      />
      {prompt && <InstallSheet {...prompt} />}
    </>
  );
}

/** Hidden on EMR, where a stray tap must never replace the procedure being read. */
export function UpdateStrip({ activeTabId }) {
  const navigation = useNavigation();
  const downloadedPackages = useSelector(selectDownloadedPackages);
  const isLoginExpired = useSelector(selectIsLoginExpired);
  if (activeTabId === 'EMR') return null;

  return (
    <>
      {isLoginExpired && (
        <StatusStrip
          tone="caution"
          message="Handbook updates are paused."
          actionLabel="Sign in"
          onPress={() => navigation.navigate('Server')}
        />
      )}
      {downloadedPackages.length > 0 && (
        <ReadyUpdateStrip downloadedPackages={downloadedPackages} />
      )}
    </>
  );
}
