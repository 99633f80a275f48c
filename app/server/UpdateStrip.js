import { useSelector } from 'react-redux';
import { Prompt } from '../../components/Prompt.js';
import { StatusStrip } from '../../components/StatusStrip.js';
import { MINUTE_MS } from '../../domain/time/units.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { selectActiveProcedures } from '../../store/checklist/progressSelectors.js';
import { selectReadyUpdate } from '../../store/server/serverSelectors.js';
import { selectAccount } from '../../store/server/serverSlice.js';
import { useInstallPrompt } from '../revisions/useInstallPrompt.js';
import { FailureStrip } from './FailureStrip.js';

function ReadyUpdateStrip({ now }) {
  const { prompt, requestInstall } = useInstallPrompt();
  const readyPackage = useSelector((state) => selectReadyUpdate(state, now));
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

function AccountStrips() {
  const now = useCurrentTime(MINUTE_MS);
  return (
    <>
      <FailureStrip now={now} />
      <ReadyUpdateStrip now={now} />
    </>
  );
}

/** Hidden on EMR and during a procedure, which needs the space and which an installation clears. */
export function UpdateStrip({ activeTabId }) {
  const isShown = useSelector(
    (state) =>
      selectAccount(state) !== null &&
      activeTabId !== 'EMR' &&
      selectActiveProcedures(state).length === 0,
  );
  return isShown ? <AccountStrips /> : null;
}
