import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { StatusStrip } from '../../components/StatusStrip.js';
import { formatTimer } from '../../domain/time/formatTime.js';
import { useSheet } from '../../hooks/useSheet.js';
import { selectHoldoverTimer } from '../../store/holdover/holdoverSlice.js';
import { StopPrompt } from './timer/StopPrompt.js';
import { describePhase, useTimerStatus } from './timer/timerStatus.js';

const TAB_IDS_WITHOUT_STRIP = ['EMR', 'HOT'];

function CountdownStrip({ timer, onOpen, onStop }) {
  const { phase, countdownMs } = useTimerStatus(timer);
  const { tone, label } = describePhase(phase, timer);
  const isExpired = phase === 'expired';

  return (
    <StatusStrip
      tone={tone}
      message={phase === 'pastLowerLimit' ? 'Holdover past lower limit' : label}
      actionLabel={isExpired ? 'Stop and log' : `${formatTimer(countdownMs)} left`}
      onPress={isExpired ? onStop : onOpen}
    />
  );
}

export function HoldoverStrip({ activeTabId }) {
  const navigation = useNavigation();
  const timer = useSelector(selectHoldoverTimer);
  const stopPrompt = useSheet();
  const openHoldoverTab = () => navigation.navigate('HOT');

  if (!timer || TAB_IDS_WITHOUT_STRIP.includes(activeTabId)) return null;
  if (!timer.limits) {
    return (
      <StatusStrip
        tone="caution"
        message="The holdover timer is missing an entry"
        actionLabel="Open"
        onPress={openHoldoverTab}
      />
    );
  }
  return (
    <>
      <CountdownStrip timer={timer} onOpen={openHoldoverTab} onStop={stopPrompt.open} />
      {stopPrompt.isOpen && <StopPrompt onClose={stopPrompt.close} />}
    </>
  );
}
