import { useDispatch } from 'react-redux';
import { ListRow } from '../../../components/ListRow.js';
import {
  createTimer,
  getTimerStatus,
  hasHoldoverTime,
  MAX_START_AGE_HOURS,
  resolvePlannedTakeoff,
} from '../../../domain/holdover/timer.js';
import { formatAge, formatUtcTime } from '../../../domain/time/formatTime.js';
import { MINUTE_MS } from '../../../domain/time/units.js';
import { useCurrentTime } from '../../../hooks/useCurrentTime.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { holdoverChanged } from '../../../store/holdover/holdoverSlice.js';
import { UtcTimeSheet } from './UtcTimeSheet.js';

// A margin rounds down and an excess rounds up.
const formatExcess = (excessMs) => formatAge(Math.ceil(excessMs / MINUTE_MS) * MINUTE_MS);

function describeTakeoff(plannedTakeoffAt, timer, now) {
  if (plannedTakeoffAt === null) return {};
  if (now - plannedTakeoffAt >= MINUTE_MS) {
    return { text: 'This time has passed', color: 'caution' };
  }
  if (!hasHoldoverTime(timer)) return {};

  const { phase, countdownMs, remainingMs, untilLowerLimitMs } = getTimerStatus(
    timer,
    plannedTakeoffAt,
  );
  if (phase === 'expired') {
    return { text: `${formatExcess(-remainingMs)} after expiry`, color: 'warning' };
  }
  if (phase === 'pastLowerLimit') {
    return { text: `${formatExcess(-untilLowerLimitMs)} past the lower limit`, color: 'caution' };
  }
  const limitName = countdownMs < remainingMs ? 'the lower limit' : 'expiry';
  return { text: `${formatAge(countdownMs)} before ${limitName}` };
}

/** Shows which side of the limits the takeoff falls on; before the start, for a start now. */
export function PlannedTakeoffRow({ holdover: { timer, plannedTakeoffAt }, result }) {
  const dispatch = useDispatch();
  const now = useCurrentTime(MINUTE_MS);
  const timeSheet = useSheet();
  const { text, color } = describeTakeoff(
    plannedTakeoffAt,
    timer ?? createTimer({ startAt: now }, result),
    now,
  );
  const setTakeoff = (takeoffAt) => dispatch(holdoverChanged({ plannedTakeoffAt: takeoffAt }));

  return (
    <>
      <ListRow
        title="Planned takeoff"
        subtitle={text && !timer ? `${text}\nif you start now` : text}
        value={plannedTakeoffAt === null ? 'Optional' : formatUtcTime(plannedTakeoffAt)}
        valueColor={color}
        onPress={timeSheet.open}
      />
      {timeSheet.isOpen && (
        <UtcTimeSheet
          title="Planned takeoff time"
          submitLabel="Set takeoff"
          currentAt={plannedTakeoffAt}
          resolveInstant={resolvePlannedTakeoff}
          refusalMessage={`Enter a UTC time in the next ${MAX_START_AGE_HOURS} hours.`}
          onSubmit={setTakeoff}
          onRemove={plannedTakeoffAt === null ? undefined : () => setTakeoff(null)}
          onClose={timeSheet.close}
        />
      )}
    </>
  );
}
