import { addMinutes } from '../time/intervals.js';
import { MINUTE_MS } from '../time/units.js';
import { findCrewId, isCabinCrew } from './restCrews.js';
import { DEFAULT_PATTERN } from './restPlanSchema.js';
import { getDurationMinutes, getRestWindow } from './rotations.js';

export const ROUNDING_MINUTES = 5;

const NO_SERVICES = { firstServiceMinutes: 0, middleServiceMinutes: 0, lastServiceMinutes: 0 };

export const getStepMs = (pattern) => (pattern?.isRounded ? ROUNDING_MINUTES : 1) * MINUTE_MS;

/** Completes `pattern`, which may be null. Only cabin crew have services. */
export const getCrewPattern = (crewId, pattern) => ({
  ...DEFAULT_PATTERN,
  ...pattern,
  ...(!isCabinCrew(crewId) && NO_SERVICES),
});

/** The intervals of the cabin services. The middle one is the first gap that can hold it. */
export function listServices({ periods, pattern }) {
  const { firstServiceMinutes, middleServiceMinutes, lastServiceMinutes } = getCrewPattern(
    findCrewId(periods),
    pattern,
  );
  const { startAt, endAt } = getRestWindow(periods);
  const middleService = periods
    .slice(1)
    .map((period, index) => ({ startAt: periods[index].endAt, endAt: period.startAt }))
    .find((gap) => middleServiceMinutes > 0 && getDurationMinutes(gap) >= middleServiceMinutes);
  return [
    { startAt: addMinutes(startAt, -firstServiceMinutes), endAt: startAt },
    middleService,
    { startAt: endAt, endAt: addMinutes(endAt, lastServiceMinutes) },
  ].filter((service) => service && service.startAt < service.endAt);
}

/** The interval that the periods and services of `plan` occupy. */
export const getPlannedCruise = (plan) => getRestWindow([...plan.periods, ...listServices(plan)]);
