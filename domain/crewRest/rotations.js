import { sortUniqueNumbers } from '../lists.js';
import { formatClockTime } from '../time/formatTime.js';
import { MINUTE_MS } from '../time/units.js';

export const getDurationMinutes = ({ startAt, endAt }) => Math.floor((endAt - startAt) / MINUTE_MS);

/** Returns the distinct instants at which a period starts or ends, in order. */
export const listRotationTimes = (periods) =>
  sortUniqueNumbers(periods.flatMap(({ startAt, endAt }) => [startAt, endAt]));

/** Returns the first start and the latest end of one or more periods. */
export function getRestWindow(periods) {
  const rotationTimes = listRotationTimes(periods);
  return { startAt: rotationTimes[0], endAt: rotationTimes.at(-1) };
}

export const listRolePeriods = (periods, role) => periods.filter((period) => period.role === role);

/** The roles of `periods`, in the order of their first rest. */
export const listRestingRoles = (periods) => [...new Set(periods.map(({ role }) => role))];

export const isPeriodRunning = ({ startAt, endAt }, now) => startAt <= now && now < endAt;

export const isRestPending = (periods, now) => periods.some(({ endAt }) => endAt > now);

/**
 * Returns the first rotation after `now` as `{ rotationAt, endingPeriod?, nextPeriod? }`, or null
 * when all are over. `nextPeriod` starts at that rotation or after it.
 */
export function findNextRotation(periods, now) {
  const rotationAt = listRotationTimes(periods).find((instant) => instant > now);
  if (rotationAt === undefined) return null;
  return {
    rotationAt,
    endingPeriod: periods.find(({ endAt }) => endAt === rotationAt),
    nextPeriod: periods.find(({ startAt }) => startAt >= rotationAt),
  };
}

/** "00:30 – 03:00", in UTC. */
export const formatTimeRange = ({ startAt, endAt }) =>
  `${formatClockTime(startAt)} – ${formatClockTime(endAt)}`;
