import { addMinutes } from '../time/intervals.js';
import { calculateLongestDueRest } from './rules/restBetweenDuties.js';
import { listLocalNightEnds } from './rules/restPeriods.js';

/**
 * The rest due after a checked `period`, or null until its length is known. An unknown zone counts
 * as distant and a rotation of unknown length as the longest: `earliestReportAt` is never too early.
 */
export function calculateRestAfter({
  firstEntry,
  dueRest,
  destination,
  rotations,
  endAt,
  missingStart,
  missingEnd,
}) {
  if (missingStart || missingEnd || firstEntry.type === 'reserve') return null;
  const minimumRest = calculateLongestDueRest(dueRest);
  const localNights = rotations.ended?.maxNightCount ?? 0;
  const nightEnds = listLocalNightEnds({ startAt: endAt }, destination.timeZone);

  return {
    ...dueRest.input,
    ...minimumRest,
    startAt: endAt,
    earliestReportAt: Math.max(
      addMinutes(endAt, minimumRest.minRestMinutes),
      nightEnds[localNights - 1] ?? endAt,
    ),
    isZoneUnknown: dueRest.missingZone !== null,
    localNights,
  };
}
