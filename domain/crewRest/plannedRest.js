import { getActualReportAt } from '../ftl/delayedReporting.js';
import { getSectorBounds } from '../ftl/sectorTimes.js';
import { MINUTE_MS } from '../time/units.js';
import { findCrewId, listCrewIds, REST_CREWS, REST_ROLES } from './restCrews.js';

export const getDurationMinutes = ({ startAt, endAt }) => Math.floor((endAt - startAt) / MINUTE_MS);

export const isPlannedForDuty = (periods, duty) => listCrewIds(duty).includes(findCrewId(periods));

export const listRolesWithoutRest = (periods) =>
  REST_CREWS[findCrewId(periods)].roles.filter((role) =>
    periods.every((period) => period.role !== role),
  );

/** Returns true without a `duty`, and false for a `duty` without a `sector` that carries the rest. */
export function isInsideSector({ startAt, endAt }, { duty, sector }) {
  if (!sector) return !duty;
  const bounds = getSectorBounds(duty, sector);
  return startAt >= bounds.startAt && endAt <= bounds.endAt;
}

/**
 * Returns why `period` does not meet the in-flight rest rules, or null: "noSector",
 * "beforeReport", "outsideSector", "overlap" or "tooShort". `duty` may be null.
 */
export function findPeriodViolation(period, { periods, duty, sector }) {
  const { id, role, startAt, endAt } = period;
  const isOverlapping = (other) =>
    other.id !== id && other.startAt < endAt && startAt < other.endAt;

  if (duty && (!sector || sector.isPositioning)) return 'noSector';
  if (duty && startAt < getActualReportAt(duty)) return 'beforeReport';
  if (!isInsideSector(period, { duty, sector })) return 'outsideSector';
  if (periods.some(isOverlapping)) return 'overlap';
  return getDurationMinutes(period) < REST_ROLES[role].minMinutes ? 'tooShort' : null;
}

// The minimums are consecutive, so two periods of one role are not added.
function getLongestRestMinutes(role, plan) {
  const countedPeriods = plan.periods.filter(
    (period) =>
      period.role === role && [null, 'tooShort'].includes(findPeriodViolation(period, plan)),
  );
  return Math.max(0, ...countedPeriods.map(getDurationMinutes));
}

/**
 * Returns the valid rest of the least rested member of each category, for `plan`,
 * `{ periods, duty, sector }`. A value is null when no rest is planned for that category of this
 * duty's crew, and 0 when one of its members has no valid period.
 */
export function calculatePlannedRestMinutes(plan) {
  const { periods, duty } = plan;
  const roles = isPlannedForDuty(periods, duty) ? REST_CREWS[findCrewId(periods)].roles : [];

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
