import { getAlarmAt } from '../crewRest/restNotifications.js';

/**
 * Returns `{ id, crewLabel, alarmAt, nextAlarmAt }` for each pending alarm of `crewRest`.
 * `nextAlarmAt` is its time in `receivedPeriods`, or null when the period is absent or too early.
 */
export function listAlarmChanges({ periods, restAlertMinutes }, receivedPeriods, now) {
  const isPending = (period) => getAlarmAt(period, restAlertMinutes) > now;

  return periods
    .filter((period) => period.alarmOn && isPending(period))
    .map((period) => {
      const receivedPeriod = receivedPeriods.filter(isPending).find(({ id }) => id === period.id);
      return {
        id: period.id,
        crewLabel: period.crewLabel,
        alarmAt: getAlarmAt(period, restAlertMinutes),
        nextAlarmAt: receivedPeriod ? getAlarmAt(receivedPeriod, restAlertMinutes) : null,
      };
    });
}
