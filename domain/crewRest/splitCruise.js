import { MINUTE_MS } from '../time/units.js';
import { getDurationMinutes } from './plannedRest.js';
import { REST_CREWS, REST_ROLES } from './restCrews.js';
import { getRestWindow } from './rotations.js';

const sumValues = (values) => values.reduce((total, value) => total + value, 0);

const sumMinMinutes = (roles) => sumValues(roles.map((role) => REST_ROLES[role].minMinutes));

/** The shortest cruise in which every member of the crew gets the minimum rest. */
export const getMinCruiseMinutes = (crewId) => sumMinMinutes(REST_CREWS[crewId].roles);

/**
 * Divides `totalMinutes` in proportion to `weights`. Each role first gets its minimum rest, unless
 * the total cannot hold them all. Returns null when there is less than a minute for each.
 */
function allocateMinutes(totalMinutes, roles, weights) {
  if (totalMinutes < roles.length) return null;
  const holdsMinimums = totalMinutes >= sumMinMinutes(roles);
  const allocations = roles.map((role) => (holdsMinimums ? REST_ROLES[role].minMinutes : 0));

  for (let remaining = totalMinutes - sumValues(allocations); remaining > 0; remaining -= 1) {
    const ratios = allocations.map((minutes, index) => minutes / weights[index]);
    allocations[ratios.lastIndexOf(Math.min(...ratios))] += 1;
  }
  return allocations;
}

function arrangePeriods(periods, firstStartAt, durationsMinutes, gapsMs) {
  let endAt = firstStartAt;
  return periods.map((period, index) => {
    const startAt = endAt + (gapsMs?.[index] ?? 0);
    endAt = startAt + durationsMinutes[index] * MINUTE_MS;
    return { ...period, startAt, endAt };
  });
}

/**
 * Returns one period per role from `cruise.startAt` to `cruise.endAt`, or null when that is too
 * short. A role keeps its id, label and alarm from `previousPeriods`.
 */
export function splitCruise(crewId, cruise, previousPeriods = []) {
  const { roles } = REST_CREWS[crewId];
  const equalWeights = roles.map(() => 1);
  const durationsMinutes = allocateMinutes(getDurationMinutes(cruise), roles, equalWeights);
  const periods = roles.map((role) => ({
    id: role,
    role,
    crewLabel: REST_ROLES[role].label,
    alarmOn: false,
    ...previousPeriods.find((period) => period.role === role),
  }));
  return durationsMinutes && arrangePeriods(periods, cruise.startAt, durationsMinutes);
}

/**
 * Moves the first period to `startAt` and divides the time up to the same latest end, keeping the
 * proportions and the handover gaps. Returns null when no time is left.
 */
export function redividePeriods(periods, startAt) {
  const restWindow = getRestWindow(periods);
  if (startAt === restWindow.startAt) return periods;

  const gapsMs = periods.map((period, index) =>
    index === 0 ? 0 : Math.max(0, period.startAt - periods[index - 1].endAt),
  );
  const durationsMinutes = allocateMinutes(
    getDurationMinutes({ startAt, endAt: restWindow.endAt - sumValues(gapsMs) }),
    periods.map(({ role }) => role),
    periods.map((period) => period.endAt - period.startAt),
  );
  return durationsMinutes && arrangePeriods(periods, startAt, durationsMinutes, gapsMs);
}
