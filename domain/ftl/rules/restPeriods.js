import { addMinutes, getMinutesBetween } from '../../time/intervals.js';
import { getWallTime, listWallTimeInstants } from '../../time/timeZones.js';
import { DAY_MS, getStartOfDay } from '../../time/units.js';
import { isDistantZone } from '../acclimatisation.js';
import { getDayIndex } from '../calendarDates.js';
import tables from '../tables.json' with { type: 'json' };
import { EARLIER_DUTIES } from './outcomes.js';

// ORO.FTL.105(16): 8 hours, both elapsed and on the clock, within 22:00–08:00.
const LOCAL_NIGHT = { minutes: 8 * 60, startMinute: -2 * 60, endMinute: 8 * 60 };
// No rule needs more than 5 local nights.
const MAX_COUNTED_REST_MS = 7 * DAY_MS;

/** The instants at which the local nights of a rest in `zone` are complete. */
export function listLocalNightEnds({ startAt, endAt = startAt + MAX_COUNTED_REST_MS }, zone) {
  const getInstant = (wallTime, minutes) =>
    listWallTimeInstants(addMinutes(wallTime, minutes), zone)[0];
  const lastWallTime = getWallTime(endAt, zone);
  const nightEnds = [];

  for (
    let midnight = getStartOfDay(getWallTime(startAt, zone));
    midnight < lastWallTime;
    midnight += DAY_MS
  ) {
    const nightStartAt = Math.max(startAt, getInstant(midnight, LOCAL_NIGHT.startMinute));
    const nightEndAt = Math.max(
      addMinutes(nightStartAt, LOCAL_NIGHT.minutes),
      getInstant(getWallTime(nightStartAt, zone), LOCAL_NIGHT.minutes),
    );
    if (nightEndAt <= Math.min(endAt, getInstant(midnight, LOCAL_NIGHT.endMinute))) {
      nightEnds.push(nightEndAt);
    }
  }
  return nightEnds;
}

function measureInterval(startAt, endAt, zone) {
  const countedStartAt = Math.max(startAt, endAt - MAX_COUNTED_REST_MS);
  return {
    startAt,
    minutes: getMinutesBetween(startAt, endAt),
    nightCount: listLocalNightEnds({ startAt: countedStartAt, endAt }, zone).length,
  };
}

/** Returns true when `period` starts far from the last arrival, so a duty or a zone is missing. */
export const startsInOtherZone = ({ destination }, { origin, startAt }) =>
  isDistantZone(destination.timeZone, origin.timeZone, startAt);

/** Outside the known roster, a free day may hold a duty that was not entered, unless it is a layover. */
function followsDirectly(previous, period, { home }) {
  const { destination, endAt } = previous;
  const isLayover =
    !destination.isHome && !period.origin.isHome && period.startAt - endAt <= MAX_COUNTED_REST_MS;
  return (
    Number.isFinite(endAt) &&
    (isLayover ||
      getDayIndex(period.startAt, home.timeZone) - getDayIndex(endAt, home.timeZone) <= 1)
  );
}

/**
 * The gap before `period`, as `{ startAt, minutes, nightCount }`. A finding is proved against the
 * whole gap. `known` is the part that certainly was rest, and `missing` says why it is not all.
 */
export function measureRest(previous, period, context) {
  const { timeZone } = previous.destination;
  const rest = measureInterval(previous.endAt, period.startAt, timeZone);
  // In an unknown zone, any rest that is long enough may hold the nights of a recovery rest.
  const { minMinutes, localNights } = tables.recoveryRest;
  const missingZone = rest.minutes >= minMinutes ? previous.destination.missing : null;
  if (missingZone) rest.nightCount = Math.max(rest.nightCount, localNights);
  const measureKnownFrom = (knownStartAt, missing) => ({
    ...rest,
    known: measureInterval(Math.min(knownStartAt, period.startAt), period.startAt, timeZone),
    missing,
  });

  if (startsInOtherZone(previous, period)) {
    return measureKnownFrom(period.startAt, previous.destination.missing ?? EARLIER_DUTIES);
  }
  const isDirect = followsDirectly(previous, period, context);
  // A gap with an end can stand for an unanswered event, which even a short rest can hold.
  const gap = context.gaps.findLast(
    ({ startAt, endAt, isOpenEnded }) =>
      startAt < period.startAt && endAt > previous.endAt && !(isOpenEnded && isDirect),
  );
  if (gap) {
    return measureKnownFrom(
      period.missingStart ? period.startAt : Math.max(gap.endAt, context.knownFromAt),
      gap.missing,
    );
  }
  if (!isDirect && context.knownFromAt > previous.endAt) {
    const knownStartAt = period.missingStart ? period.startAt : context.knownFromAt;
    return measureKnownFrom(knownStartAt, EARLIER_DUTIES);
  }
  const missing = period.missingStart ?? previous.missingEnd ?? missingZone;
  if (missing) return measureKnownFrom(period.startAt, missing);
  return { ...rest, known: rest, missing: null };
}
