import { useDispatch } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { findPlanShiftMs, getCruiseBounds } from '../../domain/crewRest/cruiseTimes.js';
import { formatTimeRange } from '../../domain/crewRest/rotations.js';
import { hasSectorTimes } from '../../domain/ftl/sectors.js';
import { formatDuration } from '../../domain/time/formatTime.js';
import { MINUTE_MS } from '../../domain/time/units.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { moveRestPlan } from '../../store/crewRest/crewRestThunks.js';

function describeCruise(plan) {
  const cruise = plan.sector && hasSectorTimes(plan.sector) && getCruiseBounds(plan);
  return cruise && cruise.startAt < cruise.endAt
    ? `, assumed to be ${formatTimeRange(cruise)} UTC until you type other times`
    : '';
}

/** For a `plan` that isPlanOutsideCruise. It offers to move the plan, and then `action`. */
export function OutsideCruiseBanner({ plan, action }) {
  const dispatch = useDispatch();
  const shiftMs = findPlanShiftMs(plan, useCurrentTime(MINUTE_MS));
  const moveAction = shiftMs && {
    label: `Move it ${formatDuration(Math.abs(shiftMs) / MINUTE_MS)} ${shiftMs > 0 ? 'later' : 'earlier'}`,
    onPress: () => dispatch(moveRestPlan(plan.duty, shiftMs)),
  };

  return (
    <Banner
      title="The rest plan no longer fits the flight"
      message={`Rest counts only in the cruise${describeCruise(plan)}. Periods and alarms have not moved.`}
      actions={[moveAction, action].filter(Boolean)}
    />
  );
}
