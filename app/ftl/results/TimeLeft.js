import { AppText } from '../../../components/AppText.js';
import { getDutyPhase, getMinutesLeft } from '../../../domain/ftl/dutyPhase.js';
import { formatDuration } from '../../../domain/time/formatTime.js';
import { MINUTE_MS } from '../../../domain/time/units.js';
import { useCurrentTime } from '../../../hooks/useCurrentTime.js';

export function TimeLeft({ evaluation }) {
  const now = useCurrentTime(MINUTE_MS);
  if (getDutyPhase(evaluation, now) !== 'active') return null;

  const minutesLeft = getMinutesLeft(evaluation.fdp.limitAt, now);
  const isPastLimit = minutesLeft < 0;
  return (
    <AppText role="timer" weight="medium" color={isPastLimit ? 'warning' : 'text'}>
      {`${formatDuration(Math.abs(minutesLeft))} ${isPastLimit ? 'past the limit' : 'left'}`}
    </AppText>
  );
}
