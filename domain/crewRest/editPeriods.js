import { addMinutes } from '../time/intervals.js';
import { listRolesWithoutRest } from './plannedRest.js';
import { REST_ROLES } from './restCrews.js';
import { getRestWindow, listRolePeriods } from './rotations.js';

/** The id of the period with the 1-based `periodNumber` among those of `role`. */
export const createPeriodId = (role, periodNumber) =>
  periodNumber === 1 ? role : `${role}-${periodNumber}`;

export const getCrewLabel = (periods, role) =>
  listRolePeriods(periods, role)[0]?.crewLabel ?? REST_ROLES[role].label;

/** The fields of a new period after the others, for a role that has none if there is one. */
export function suggestPeriod(periods) {
  const role = listRolesWithoutRest(periods)[0] ?? periods[0].role;
  const startAt = getRestWindow(periods).endAt;
  return { role, crewLabel: getCrewLabel(periods, role), startAt, endAt: null };
}

const shiftPeriod = (period, shiftMs) => ({
  ...period,
  startAt: period.startAt + shiftMs,
  endAt: period.endAt + shiftMs,
});

export const shiftPeriods = (periods, shiftMs) =>
  periods.map((period) => shiftPeriod(period, shiftMs));

/**
 * Gives `periods` the alarms that their roles have in `previousPeriods`. When the number of a
 * role's periods changes, each gets an alarm if any had one.
 */
export const inheritAlarms = (periods, previousPeriods) =>
  periods.map((period) => {
    const rolePeriods = listRolePeriods(periods, period.role);
    const alarms = listRolePeriods(previousPeriods, period.role).map(({ alarmOn }) => alarmOn);
    const hasSameCount = alarms.length === rolePeriods.length;
    const alarmOn = hasSameCount ? alarms[rolePeriods.indexOf(period)] : alarms.includes(true);
    return { ...period, alarmOn };
  });

/** Shortens the periods that overlap that at `fixedIndex`, and gives its name to those of its role. */
function fitAroundPeriod(periods, fixedIndex, handoverMinutes) {
  const { role, crewLabel, startAt, endAt } = periods[fixedIndex];
  const fittedPeriods = periods.map((period, index) => ({
    ...period,
    ...(period.role === role && { crewLabel }),
    ...(index < fixedIndex &&
      period.endAt > startAt && { endAt: addMinutes(startAt, -handoverMinutes) }),
    ...(index > fixedIndex &&
      period.startAt < endAt && { startAt: addMinutes(endAt, handoverMinutes) }),
  }));
  const emptyPeriod = fittedPeriods.find((period) => period.endAt <= period.startAt);
  return emptyPeriod
    ? { failure: { code: 'noRestLeft', crewLabel: emptyPeriod.crewLabel } }
    : { periods: fittedPeriods };
}

/**
 * Replaces the period that has the id of `editedPeriod`. A next period that follows within the
 * handover keeps its distance from the new end. Returns `{ periods }` or `{ failure }`.
 */
export function editPeriod(periods, editedPeriod, handoverMinutes) {
  const index = periods.findIndex(({ id }) => id === editedPeriod.id);
  const [{ endAt }, nextPeriod] = periods.slice(index);
  const editedPeriods = periods.with(index, editedPeriod);
  if (nextPeriod && nextPeriod.startAt <= addMinutes(endAt, handoverMinutes)) {
    const startAt = nextPeriod.startAt + editedPeriod.endAt - endAt;
    editedPeriods[index + 1] = { ...nextPeriod, startAt };
  }
  return fitAroundPeriod(editedPeriods, index, handoverMinutes);
}

/** Adds a period of `{ role, crewLabel, startAt, endAt }`. Returns `{ periods }` or `{ failure }`. */
export function addPeriod(periods, fields, handoverMinutes) {
  const ids = periods.map(({ id }) => id);
  let periodNumber = 1;
  while (ids.includes(createPeriodId(fields.role, periodNumber))) periodNumber += 1;
  const period = {
    ...fields,
    id: createPeriodId(fields.role, periodNumber),
    alarmOn: listRolePeriods(periods, fields.role).some(({ alarmOn }) => alarmOn),
  };
  const index = periods.findLastIndex(({ startAt }) => startAt < period.startAt) + 1;
  return fitAroundPeriod(periods.toSpliced(index, 0, period), index, handoverMinutes);
}

/** Swaps the periods at `index` and after it. Each keeps its length, and the gap between them stays. */
export function swapPeriods(periods, index) {
  const [first, second] = periods.slice(index);
  return periods.toSpliced(
    index,
    2,
    shiftPeriod(second, first.startAt - second.startAt),
    shiftPeriod(first, second.endAt - first.endAt),
  );
}
