import { inheritAlarms } from '../crewRest/editPeriods.js';
import { findCrewId, isCabinCrew } from '../crewRest/restCrews.js';
import { getAlarmAt } from '../crewRest/restNotifications.js';
import { listRestingRoles, listRolePeriods } from '../crewRest/rotations.js';

const isPlannedForCrewType = ({ periods }, crewType) =>
  periods.length > 0 && isCabinCrew(findCrewId(periods)) === (crewType === 'CC');

/** Whether both plans have periods, and these differ. */
export function arePlansConflicting(...plans) {
  const [first, second] = plans.map(({ periods }) =>
    periods.map(({ role, startAt, endAt }) => [role, startAt, endAt]).join(),
  );
  return first !== '' && second !== '' && first !== second;
}

/** The default choice. A plan that the user made for their own crew stays when a duty arrives. */
export function prefersSharedPlan(ownPlan, { duty, restPlan }, crewType) {
  if (restPlan.periods.length === 0) return false;
  if (!isPlannedForCrewType(ownPlan, crewType)) return true;
  return isPlannedForCrewType(restPlan, crewType) && (ownPlan.isReceived || !duty);
}

/** `sharedPlan` with the alarms and the cruise timer of `ownPlan`. */
export const adoptSharedPlan = (ownPlan, sharedPlan) => ({
  ...sharedPlan,
  periods: inheritAlarms(sharedPlan.periods, ownPlan.periods),
  cruiseTimer: ownPlan.cruiseTimer,
  isReceived: true,
});

/** Returns `{ crewLabel, alarmTimes, nextAlarmTimes }` for each role with a pending alarm in `periods`. */
export function listAlarmChanges(periods, nextPeriods, { restAlertMinutes, now }) {
  const listAlarmTimes = (rolePeriods) =>
    rolePeriods
      .filter(({ alarmOn }) => alarmOn)
      .map((period) => getAlarmAt(period, restAlertMinutes))
      .filter((firesAt) => firesAt > now);

  return listRestingRoles(periods)
    .map((role) => ({
      crewLabel: listRolePeriods(periods, role)[0].crewLabel,
      alarmTimes: listAlarmTimes(listRolePeriods(periods, role)),
      nextAlarmTimes: listAlarmTimes(listRolePeriods(nextPeriods, role)),
    }))
    .filter(({ alarmTimes }) => alarmTimes.length > 0);
}
