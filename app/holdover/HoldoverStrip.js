import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { StatusStrip } from '../../components/StatusStrip.js';
import { formatTimer } from '../../domain/time/formatTime.js';
import { selectIsHoldoverUnlocked } from '../../store/entitlement/entitlementSlice.js';
import { selectHoldoverTimer } from '../../store/holdover/holdoverSlice.js';
import { TIMER_PHASES } from './timer/timerPhases.js';
import { useTimerStatus } from './timer/useTimerStatus.js';

const TAB_IDS_WITHOUT_STRIP = ['EMR', 'HOT'];

function CountdownStrip({ timer, onPress }) {
  const { phase, remainingMs } = useTimerStatus(timer);
  const { tone, label } = TIMER_PHASES[phase];
  const isUnlocked = useSelector(selectIsHoldoverUnlocked);

  // A locked HOT tab has no Stop button that could remove the strip.
  if (phase === 'expired' && !isUnlocked) return null;
  return (
    <StatusStrip
      tone={tone}
      message={phase === 'pastLowerLimit' ? 'Holdover past lower limit' : label}
      actionLabel={phase === 'expired' ? 'Open' : `${formatTimer(remainingMs)} left`}
      onPress={onPress}
    />
  );
}

export function HoldoverStrip({ activeTabId }) {
  const navigation = useNavigation();
  const timer = useSelector(selectHoldoverTimer);
  const openHoldoverTab = () => navigation.navigate('HOT');

  if (!timer || TAB_IDS_WITHOUT_STRIP.includes(activeTabId)) return null;
  if (timer.limits) return <CountdownStrip timer={timer} onPress={openHoldoverTab} />;
  return (
    <StatusStrip
      tone="caution"
      message="The holdover timer is missing an entry"
      actionLabel="Open"
      onPress={openHoldoverTab}
    />
  );
}
