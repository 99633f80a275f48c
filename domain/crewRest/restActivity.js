import { formatUtcTime } from '../time/formatTime.js';
import {
  findNextRotation,
  formatTimeRange,
  getRestWindow,
  listRotationTimes,
} from './rotations.js';

/** Returns the content of the lock-screen activity, or null once all periods are over. */
export function buildRestActivity(periods, now) {
  const rotation = findNextRotation(periods, now);
  if (!rotation) return null;

  return {
    title: `Crew rest · rotation ${formatUtcTime(rotation.at)}`,
    // The activity cannot advance while the app is closed, so it lists every remaining period.
    lines: periods
      .filter(({ endAt }) => endAt > now)
      .map((period) => `${formatTimeRange(period)} UTC · ${period.crewLabel}`),
    startAt: listRotationTimes(periods).findLast((at) => at <= now) ?? now,
    endAt: rotation.at,
    staleText: 'Passed',
    dismissAt: getRestWindow(periods).endAt,
  };
}
