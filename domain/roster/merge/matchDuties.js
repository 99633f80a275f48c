import { getDayIndex } from '../../ftl/calendarDates.js';
import { getScheduledStartAt, isDutyEndKnown } from '../../ftl/dutyTimes.js';
import { hasSectors } from '../../ftl/sectors.js';
import { findPreviousTime } from '../../ftl/sectorTimes.js';
import { DAY_MS, HOUR_MS } from '../../time/units.js';
import { mapInSteps } from '../steps.js';

// A duty that was typed without its end is taken to last at least this long.
const OPEN_DUTY_MS = 4 * HOUR_MS;
const MAX_MOVE_MS = 12 * HOUR_MS;

function describeDuty(duty) {
  const startAt = getScheduledStartAt(duty);
  const lastAt = duty.endAt ?? findPreviousTime(duty);
  return {
    duty,
    startAt,
    endAt: isDutyEndKnown(duty) ? lastAt : lastAt + OPEN_DUTY_MS,
    day: getDayIndex(startAt, 0),
    route: duty.sectors.map(({ from, to }) => `${from}-${to}`).join(),
  };
}

const isSameKind = (first, second) =>
  first.type === second.type ||
  (hasSectors(first) && hasSectors(second)) ||
  (Boolean(first.code) && first.code === second.code);

/** A past duty has not moved: a like one later that day is another duty. */
function isSameDuty(incoming, known, now) {
  if (!isSameKind(incoming.duty, known.duty)) return false;
  if (incoming.startAt < known.endAt && known.startAt < incoming.endAt) return true;
  const hasMoved = known.startAt > now && Math.abs(incoming.startAt - known.startAt) <= MAX_MOVE_MS;
  return (
    hasMoved &&
    incoming.route === known.route &&
    (incoming.duty.code ?? null) === (known.duty.code ?? null)
  );
}

/** Maps `incoming` to `known` for the nearest of `pairs` first, and uses each of them once. */
export function matchNearestPairs(pairs) {
  const matches = new Map();
  const matchedDuties = new Set();
  for (const { incoming, known } of pairs.sort(
    (first, second) => first.distanceMs - second.distanceMs,
  )) {
    if (matches.has(incoming) || matchedDuties.has(known)) continue;
    matches.set(incoming, known);
    matchedDuties.add(known);
  }
  return matches;
}

/**
 * Returns a Map from each of `incomingDuties` to the one of `knownDuties` that is the same duty, if
 * any. UIDs change between exports, so times and routes decide.
 */
export function* matchDuties(incomingDuties, knownDuties, now) {
  const earliestAt =
    incomingDuties.reduce(
      (instant, duty) => Math.min(instant, getScheduledStartAt(duty)),
      Infinity,
    ) -
    2 * DAY_MS;
  const knownByDay = new Map();
  for (const known of knownDuties
    .filter((duty) => getScheduledStartAt(duty) > earliestAt)
    .map(describeDuty)) {
    knownByDay.set(known.day, [...(knownByDay.get(known.day) ?? []), known]);
    yield;
  }
  const pairs = yield* mapInSteps(incomingDuties.map(describeDuty), (incoming) =>
    [-1, 0, 1]
      .flatMap((dayOffset) => knownByDay.get(incoming.day + dayOffset) ?? [])
      .filter((known) => isSameDuty(incoming, known, now))
      .map((known) => ({
        incoming: incoming.duty,
        known: known.duty,
        distanceMs:
          Math.abs(incoming.startAt - known.startAt) + Math.abs(incoming.endAt - known.endAt),
      })),
  );
  return matchNearestPairs(pairs.flat());
}
