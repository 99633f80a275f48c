import { DAY_MS, MINUTE_MS } from '../../time/units.js';

// A routine report can be issued a few minutes before its nominal time.
const MAX_ADVANCE_MS = 15 * MINUTE_MS;

/**
 * Returns the latest instant up to `now` with the day and time of `report`, which has no month.
 * A date line above the report, as archives print it, replaces `now` when it is earlier.
 */
export function getObservedAt({ dateLine, day, minuteOfDay }, now) {
  const dateLineEndAt = Date.parse(dateLine) + DAY_MS || Infinity;
  const latestAt = Math.min(now, dateLineEndAt) + MAX_ADVANCE_MS;
  const latestDate = new Date(latestAt);
  const observedAt = [0, 1, 2]
    .map((monthCount) =>
      Date.UTC(
        latestDate.getUTCFullYear(),
        latestDate.getUTCMonth() - monthCount,
        day,
        0,
        minuteOfDay,
      ),
    )
    .find((instant) => instant <= latestAt && new Date(instant).getUTCDate() === day);
  return Math.min(observedAt, now);
}
