import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { StatusStrip } from '../../components/StatusStrip.js';
import { isExpiryDismissed } from '../../domain/holdover/timer.js';
import { formatTimer } from '../../domain/time/formatTime.js';
import { selectHoldoverTimer } from '../../store/holdover/holdoverSlice.js';
import { dismissExpiry } from '../../store/holdover/holdoverThunks.js';
import { describePhase, useTimerStatus } from './timer/timerStatus.js';

const TAB_IDS_WITHOUT_COUNTDOWN = ['EMR', 'HOT'];

function TimerStrip({ timer, showsCountdown, onOpen }) {
  const dispatch = useDispatch();
  const { phase, countdownMs } = useTimerStatus(timer);
  const { tone, label } = describePhase(phase, timer);

  // The alarm can ring after takeoff, so every tab can silence it.
  if (phase === 'expired') {
    return (
      <StatusStrip
        // A tap that was aimed at the countdown must not dismiss the alarm.
        key="expired"
        tone={tone}
        message={label}
        actionLabel="Dismiss"
        onPress={() => dispatch(dismissExpiry())}
      />
    );
  }
  if (!showsCountdown) return null;
  return (
    <StatusStrip
      tone={tone}
      message={phase === 'pastLowerLimit' ? 'Holdover past lower limit' : label}
      actionLabel={`${formatTimer(countdownMs)} left`}
      onPress={onOpen}
    />
  );
}

export function HoldoverStrip({ activeTabId }) {
  const navigation = useNavigation();
  const timer = useSelector(selectHoldoverTimer);
  const showsCountdown = !TAB_IDS_WITHOUT_COUNTDOWN.includes(activeTabId);
  const openHoldoverTab = () => navigation.navigate('HOT');

  if (!timer) return null;
  if (!timer.limits) {
    return (
      showsCountdown && (
        <StatusStrip
          tone="caution"
          message="The holdover timer is missing an entry"
          actionLabel="Open"
          onPress={openHoldoverTab}
        />
      )
    );
  }
  if (isExpiryDismissed(timer)) return null;
  return <TimerStrip timer={timer} showsCountdown={showsCountdown} onOpen={openHoldoverTab} />;
}
