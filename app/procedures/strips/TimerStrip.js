import { useDispatch } from 'react-redux';
import { StatusStrip } from '../../../components/StatusStrip.js';
import { getRemainingSeconds, isTimerDue } from '../../../domain/checklist/stepTimers.js';
import { formatTimer } from '../../../domain/time/formatTime.js';
import { SECOND_MS } from '../../../domain/time/units.js';
import { useClockValue } from '../../../hooks/useClockValue.js';
import { acknowledgeTimer } from '../../../store/checklist/checklistThunks.js';

/** Counts down, since the timer's own row can be out of view, and signals its end until a tap. */
export function TimerStrip({ timer, isInView, onOpen }) {
  const dispatch = useDispatch();
  const isDue = useClockValue((now) => isTimerDue(timer, now));
  const remainingSeconds = useClockValue((now) => getRemainingSeconds(timer, now));

  function acknowledgeSignal() {
    dispatch(acknowledgeTimer(timer.itemId));
    if (!isInView) onOpen();
  }

  if (isDue) {
    return (
      <StatusStrip
        key="due"
        tone="warning"
        icon="alarm"
        message={`${formatTimer(timer.durationMs)} elapsed: ${timer.label} · ${timer.documentTitle}`}
        actionLabel={isInView ? 'OK' : 'Open'}
        onPress={acknowledgeSignal}
      />
    );
  }
  if (remainingSeconds === 0) return null;
  return (
    <StatusStrip
      icon="timer-outline"
      message={timer.label}
      actionLabel={formatTimer(remainingSeconds * SECOND_MS)}
      onPress={onOpen}
    />
  );
}
