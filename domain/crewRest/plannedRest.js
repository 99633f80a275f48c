// Which rest counts under CS FTL.1.205(c). Each `plan` is a result of buildPlan.
import { getSectorBounds } from '../ftl/sectorTimes.js';
import { getCruiseBounds, isInsideCruise } from './cruiseTimes.js';
import { findCrewId, listCrewIds, REST_CREWS, REST_ROLES } from './restCrews.js';
import { getDurationMinutes, getRestWindow, listRolePeriods } from './rotations.js';

export const isPlannedForDuty = (periods, duty) => listCrewIds(duty).includes(findCrewId(periods));

export const listRolesWithoutRest = (periods) =>
  REST_CREWS[findCrewId(periods)].filter((role) => listRolePeriods(periods, role).length === 0);

export const isPlanOutsideCruise = (plan) =>
  isPlannedForDuty(plan.periods, plan.duty) && !isInsideCruise(getRestWindow(plan.periods), plan);

const lacksSector = ({ duty, sector }) => Boolean(duty) && (!sector || sector.isPositioning);

const isOverlapping = ({ id, startAt, endAt }, periods) =>
  periods.some((other) => other.id !== id && other.startAt < endAt && startAt < other.endAt);

/** The minutes of `period` that are inside the cruise. */
function getCountedMinutes(period, plan) {
  const { periods, duty, sector } = plan;
  if (lacksSector(plan) || isOverlapping(period, periods)) return 0;
  if (!duty) return getDurationMinutes(period);

  // Without the block time, it is not known how much of such a period is in flight.
  const sectorBounds = getSectorBounds(duty, sector);
  if (sector.offBlocksAt === null && period.startAt < sectorBounds.startAt) return 0;
  if (sector.onBlocksAt === null && period.endAt > sectorBounds.endAt) return 0;

  const cruise = getCruiseBounds(plan);
  const startAt = Math.max(period.startAt, cruise.startAt);
  return Math.max(0, getDurationMinutes({ startAt, endAt: Math.min(period.endAt, cruise.endAt) }));
}

// The minimums are consecutive, so two periods of one role are not added.
const getLongestRestMinutes = (role, plan) =>
  Math.max(
    0,
    ...listRolePeriods(plan.periods, role).map((period) => getCountedMinutes(period, plan)),
  );

/** Returns the failure of `period` to meet the in-flight rest rules, or null. */
export function findPeriodFailure(period, plan) {
  const countedMinutes = getCountedMinutes(period, plan);
  const { minMinutes } = REST_ROLES[period.role];
  if (lacksSector(plan)) return { code: 'noSector' };
  if (isOverlapping(period, plan.periods)) return { code: 'overlap' };
  if (countedMinutes < getDurationMinutes(period)) return { code: 'outsideCruise', countedMinutes };
  const isLongest = countedMinutes === getLongestRestMinutes(period.role, plan);
  return isLongest && countedMinutes < minMinutes ? { code: 'tooShort', minMinutes } : null;
}

/**
 * Returns the rest that counts for the least rested member of each category. A value is null when
 * no rest is planned for that category of this duty's crew, and 0 when one of its members has none.
 */
export function calculatePlannedRestMinutes(plan) {
  const { periods, duty } = plan;
  const roles = isPlannedForDuty(periods, duty) ? REST_CREWS[findCrewId(periods)] : [];

  function getCategoryMinutes(category) {
    const restMinutes = roles
      .filter((role) => REST_ROLES[role].category === category)
      .map((role) => getLongestRestMinutes(role, plan));
    return restMinutes.length > 0 ? Math.min(...restMinutes) : null;
  }

  return {
    landingPilotRestMinutes: getCategoryMinutes('landingPilot'),
    reliefPilotRestMinutes: getCategoryMinutes('reliefPilot'),
    cabinRestMinutes: getCategoryMinutes('cabin'),
  };
}
