import { sumValues } from '../lists.js';
import { addMinutes } from '../time/intervals.js';
import { MINUTE_MS, roundDown, roundUp } from '../time/units.js';
import { createPeriodId, getCrewLabel, inheritAlarms } from './editPeriods.js';
import { REST_CREWS, REST_ROLES } from './restCrews.js';
import { getCrewPattern, ROUNDING_MINUTES } from './restPattern.js';
import { BREAK_SEQUENCES } from './restPlanSchema.js';
import {
  getDurationMinutes,
  getRestWindow,
  listRestingRoles,
  listRolePeriods,
} from './rotations.js';

// A slot is a `period` without its times. It follows a gap of `gapMinutes`, and lasts either
// `fixedMinutes` or a part of the remaining time by its `weight`, if possible `minMinutes` or more.

const getLongestMinutes = (periods, role) =>
  Math.max(...listRolePeriods(periods, role).map(getDurationMinutes));

export const hasMinimumRest = (periods) =>
  periods.every(({ role }) => getLongestMinutes(periods, role) >= REST_ROLES[role].minMinutes);

/** The minutes of each slot, or null when `totalMinutes` does not give each of them one step. */
function allocateMinutes(slots, totalMinutes, stepMinutes) {
  const listMinutes = (getMinMinutes) =>
    slots.map((slot) =>
      roundUp(slot.fixedMinutes ?? Math.max(1, getMinMinutes(slot)), stepMinutes),
    );
  const allocations = [listMinutes((slot) => slot.minMinutes), listMinutes(() => 0)].find(
    (minutes) => sumValues(minutes) <= totalMinutes,
  );
  if (!allocations) return null;

  let remainingMinutes = totalMinutes - sumValues(allocations);
  for (; remainingMinutes > 0; remainingMinutes -= stepMinutes) {
    const ratios = allocations.map((minutes, index) => minutes / slots[index].weight);
    allocations[ratios.lastIndexOf(Math.min(...ratios))] += Math.min(stepMinutes, remainingMinutes);
  }
  return allocations;
}

function arrangeSlots(slots, range, stepMinutes) {
  const gapsMinutes = slots.map(({ gapMinutes }) => roundUp(gapMinutes, stepMinutes));
  const totalMinutes = getDurationMinutes(range) - sumValues(gapsMinutes);
  const durationsMinutes = allocateMinutes(slots, totalMinutes, stepMinutes);
  if (!durationsMinutes) return null;

  let endAt = range.startAt;
  return slots.map(({ period }, index) => {
    const startAt = addMinutes(endAt, gapsMinutes[index]);
    endAt = addMinutes(startAt, durationsMinutes[index]);
    return { ...period, startAt, endAt };
  });
}

/** Rounding gives way when it alone would cost someone their minimum rest. */
function applyRounding(pattern, arrangePeriods) {
  const exactPeriods = arrangePeriods(1);
  const roundedPeriods = pattern?.isRounded && arrangePeriods(ROUNDING_MINUTES);
  if (!roundedPeriods) return exactPeriods;
  return hasMinimumRest(exactPeriods) && !hasMinimumRest(roundedPeriods)
    ? exactPeriods
    : roundedPeriods;
}

function listPatternSlots(crewId, pattern, previousPeriods) {
  const roles = [...new Set([...listRestingRoles(previousPeriods), ...REST_CREWS[crewId]])].filter(
    (role) => REST_CREWS[crewId].includes(role),
  );
  const sequence = BREAK_SEQUENCES[pattern.breaks];
  const slots = sequence.flatMap((breakType, breakIndex) =>
    roles.map((role) => ({
      period: {
        id: createPeriodId(role, breakIndex + 1),
        role,
        crewLabel: getCrewLabel(previousPeriods, role),
      },
      gapMinutes: pattern.handoverMinutes,
      minMinutes: breakIndex === sequence.lastIndexOf('long') ? REST_ROLES[role].minMinutes : 0,
      ...(breakType === 'long'
        ? { weight: 1 }
        : { weight: 0, fixedMinutes: pattern.shortBreakMinutes }),
    })),
  );
  const middleSlot = slots[Math.ceil(slots.length / 2)];
  middleSlot.gapMinutes = Math.max(pattern.handoverMinutes, pattern.middleServiceMinutes);
  slots[0].gapMinutes = pattern.firstServiceMinutes;
  return slots;
}

/** The shortest cruise in which `pattern` gives every member of the crew the minimum rest. */
export function getMinCruiseMinutes(crewId, pattern) {
  const crewPattern = getCrewPattern(crewId, pattern);
  const slotMinutes = listPatternSlots(crewId, crewPattern, []).map(
    ({ gapMinutes, fixedMinutes, minMinutes }) =>
      gapMinutes + (fixedMinutes ?? Math.max(1, minMinutes)),
  );
  return sumValues(slotMinutes) + crewPattern.lastServiceMinutes;
}

/**
 * Returns the periods of `pattern` within `cruise`, or null when that is too short. The roles keep
 * their order, names and alarms from `previousPeriods`.
 */
export function splitCruise(crewId, cruise, { pattern, previousPeriods = [] } = {}) {
  const crewPattern = getCrewPattern(crewId, pattern);
  const slots = listPatternSlots(crewId, crewPattern, previousPeriods);
  const periods = applyRounding(pattern, (stepMinutes) => {
    const stepMs = stepMinutes * MINUTE_MS;
    const endAt = roundDown(addMinutes(cruise.endAt, -crewPattern.lastServiceMinutes), stepMs);
    return arrangeSlots(slots, { startAt: roundUp(cruise.startAt, stepMs), endAt }, stepMinutes);
  });
  return periods && inheritAlarms(periods, previousPeriods);
}

/**
 * Moves the first period to `startAt` and divides the time up to the same latest end, keeping the
 * proportions and the gaps. Returns null when no time is left.
 */
export function redividePeriods({ periods, pattern }, startAt) {
  const restWindow = getRestWindow(periods);
  if (startAt === restWindow.startAt) return periods;

  const slots = periods.map((period, index) => {
    const longestPeriod = listRolePeriods(periods, period.role).findLast(
      (other) => getDurationMinutes(other) === getLongestMinutes(periods, period.role),
    );
    const gap = { startAt: periods[index - 1]?.endAt ?? period.startAt, endAt: period.startAt };
    return {
      period,
      gapMinutes: Math.max(0, getDurationMinutes(gap)),
      minMinutes: period === longestPeriod ? REST_ROLES[period.role].minMinutes : 0,
      weight: period.endAt - period.startAt,
    };
  });
  return applyRounding(pattern, (stepMinutes) => {
    const range = { ...restWindow, startAt: roundUp(startAt, stepMinutes * MINUTE_MS) };
    const arranged = arrangeSlots(slots, range, stepMinutes);
    return arranged && arranged.with(0, { ...arranged[0], startAt });
  });
}
