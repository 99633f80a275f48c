// A `plan` is a stored rest plan with its `duty` and `sector`, which may both be absent.
import { getLatestEndAt } from '../ftl/dutyPhase.js';
import { getDutyEndAt, getDutyStartAt, isDutyEndKnown } from '../ftl/dutyTimes.js';
import { assignCrewRest } from '../ftl/editSectors.js';
import { getBlockMinutes, listOperatedSectors } from '../ftl/sectors.js';
import { getSectorBounds } from '../ftl/sectorTimes.js';
import { addMinutes, getMinutesBetween } from '../time/intervals.js';
import { roundUp } from '../time/units.js';
import { getPlannedCruise, getStepMs } from './restPattern.js';
import { DEFAULT_CRUISE_MARGINS } from './restPlanSchema.js';
import { isRestPending } from './rotations.js';

// The suggested cruise ends this long before the descent.
const BRIEFING_MINUTES = 30;

export const buildPlan = (restPlan, duty) => ({
  ...restPlan,
  duty,
  sector: duty?.sectors.find((sector) => sector.carriesCrewRest),
});

/** Returns the sector that carries the rest, or else the longest one; undefined without sectors. */
export function suggestRestSector(duty) {
  const sectors = listOperatedSectors(duty?.sectors ?? []);
  const longestBlockMinutes = Math.max(...sectors.map(getBlockMinutes));
  return (
    sectors.find((sector) => sector.carriesCrewRest) ??
    sectors.find((sector) => getBlockMinutes(sector) === longestBlockMinutes)
  );
}

/** Whether `restPlan` starts during the flight duty `duty`. */
export function canCarryRest(duty, { periods: [{ startAt }] }) {
  const endAt = isDutyEndKnown(duty) ? getDutyEndAt(duty) : getLatestEndAt(duty);
  return duty.type === 'flight' && startAt >= getDutyStartAt(duty) && startAt < endAt;
}

/** `duty` with a `restPlan` that was made without it, on the last sector to leave before the rest. */
export function assignRestPlan(duty, restPlan) {
  const { startAt } = restPlan.periods[0];
  const sector =
    listOperatedSectors(duty.sectors).findLast(
      ({ offBlocksAt }) => offBlocksAt !== null && offBlocksAt <= startAt,
    ) ?? suggestRestSector(duty);
  return { ...duty, restPlan, sectors: assignCrewRest(duty.sectors, sector?.id) };
}

/** The part of the plan's sector in which rest counts: GM1 CS FTL.1.205(c)(1)(ii). */
export function getCruiseBounds({ duty, sector, cruiseMargins }) {
  const { climbMinutes, descentMinutes } = cruiseMargins ?? DEFAULT_CRUISE_MARGINS;
  const { startAt, endAt } = getSectorBounds(duty, sector);
  return { startAt: addMinutes(startAt, climbMinutes), endAt: addMinutes(endAt, -descentMinutes) };
}

/** Returns true without a duty, and false for a duty without a sector that carries the rest. */
export function isInsideCruise({ startAt, endAt }, plan) {
  if (!plan.sector) return !plan.duty;
  const bounds = getCruiseBounds(plan);
  return startAt >= bounds.startAt && endAt <= bounds.endAt;
}

/** The `cruiseMargins` once the crew has said that `startAt` and `endAt`, both optional, are in cruise. */
export function widenCruise({ sector, cruiseMargins = null }, { startAt, endAt }) {
  if (!sector) return cruiseMargins;
  const { climbMinutes, descentMinutes } = cruiseMargins ?? DEFAULT_CRUISE_MARGINS;
  const shortenMargin = (minutes, fromAt, toAt) =>
    fromAt && toAt > fromAt ? Math.min(minutes, getMinutesBetween(fromAt, toAt)) : minutes;
  return {
    climbMinutes: shortenMargin(climbMinutes, sector.offBlocksAt, startAt),
    descentMinutes: shortenMargin(descentMinutes, endAt, sector.onBlocksAt),
  };
}

export function suggestCruise({ duty, sector }, crewId) {
  // Controlled rest is short, so two pilots type their times.
  if (crewId === 'twoPilots' || !sector || getBlockMinutes(sector) === 0) return null;
  const bounds = getCruiseBounds({ duty, sector });
  const endAt = addMinutes(bounds.endAt, -BRIEFING_MINUTES);
  return endAt > bounds.startAt ? { ...bounds, endAt } : null;
}

/**
 * Returns the `preset` and `referenceAt` of resolveTimeRange for a split of `plan`. Unfinished
 * periods that still fit the flight keep their cruise.
 */
export function getCruiseDefaults(plan, { crewId, now }) {
  const { periods, duty, sector } = plan;
  const keepsCruise = isRestPending(periods, now) && isInsideCruise(getPlannedCruise(plan), plan);
  const cruise = keepsCruise ? getPlannedCruise(plan) : suggestCruise(plan, crewId);
  return {
    preset: cruise ?? { startAt: null, endAt: null },
    referenceAt: sector ? getSectorBounds(duty, sector).startAt : now,
  };
}

/** The shift that starts the whole plan with the cruise, or null when that does not make it fit. */
export function findPlanShiftMs(plan, now) {
  if (!plan.sector?.offBlocksAt) return null;
  const [bounds, planned] = [getCruiseBounds(plan), getPlannedCruise(plan)];
  const shiftMs = roundUp(bounds.startAt - planned.startAt, getStepMs(plan.pattern));
  // A move must not rewrite rest that is over.
  const [firstPeriod] = plan.periods;
  const movesIntoPast = (shiftMs < 0 ? firstPeriod.startAt : firstPeriod.endAt) + shiftMs <= now;
  return planned.endAt + shiftMs > bounds.endAt || movesIntoPast ? null : shiftMs;
}
