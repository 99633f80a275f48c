import { formatUtcTime } from '../time/formatTime.js';
import { HOUR_MS } from '../time/units.js';
import {
  findNextRotation,
  formatTimeRange,
  getRestWindow,
  listRotationTimes,
} from './rotations.js';

// Long enough to cover the briefing, since only the open app can start an activity.
const LEAD_TIME_MS = 6 * HOUR_MS;

export const getActivityStartAt = (periods) => getRestWindow(periods).startAt - LEAD_TIME_MS;

/** Returns the content of the lock-screen activity for `periods` that are not all over. */
export function buildRestActivity(periods, now) {
  const { rotationAt } = findNextRotation(periods, now);
  return {
    title: `Crew rest · rotation ${formatUtcTime(rotationAt)}`,
    // The activity cannot advance while the app is closed, so it lists every remaining period.
    lines: periods
      .filter(({ endAt }) => endAt > now)
      .map((period) => `${formatTimeRange(period)} UTC · ${period.crewLabel}`),
    startAt: listRotationTimes(periods).findLast((instant) => instant <= now) ?? now,
    endAt: rotationAt,
    staleText: 'Passed',
    dismissAt: getRestWindow(periods).endAt,
  };
}
