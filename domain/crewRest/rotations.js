import { formatClockTime } from '../time/formatTime.js';

/** Returns the distinct instants at which a period starts or ends, in order. */
export const listRotationTimes = (periods) =>
  [...new Set(periods.flatMap(({ startAt, endAt }) => [startAt, endAt]))].sort(
    (first, second) => first - second,
  );

/** Returns the first start and the latest end of one or more periods. */
export function getRestWindow(periods) {
  const rotationTimes = listRotationTimes(periods);
  return { startAt: rotationTimes[0], endAt: rotationTimes.at(-1) };
}

export const isPeriodRunning = ({ startAt, endAt }, now) => startAt <= now && now < endAt;

/** Returns `{ at, description }` of the first rotation after `now`, or null when all are over. */
export function findNextRotation(periods, now) {
  const at = listRotationTimes(periods).find((rotationAt) => rotationAt > now);
  if (at === undefined) return null;

  const describeChanges = (field, verb) =>
    periods.filter((period) => period[field] === at).map(({ crewLabel }) => `${crewLabel} ${verb}`);
  const changes = [...describeChanges('startAt', 'rests'), ...describeChanges('endAt', 'returns')];
  return { at, description: changes.join(', ') };
}

/** "00:30 – 03:00", in UTC. */
export const formatTimeRange = ({ startAt, endAt }) =>
  `${formatClockTime(startAt)} – ${formatClockTime(endAt)}`;
