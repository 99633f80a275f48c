import { DAY_MS } from '../time/units.js';
import { getAlarmAt, getAlarmId, NUDGE_ID } from './restNotifications.js';

function findSoundWarning(capabilities) {
  if (capabilities.isAlarmMuted) return 'muted';
  return capabilities.ringsInSilentMode ? null : 'silentMode';
}

/**
 * Returns why an alarm with the reconciled `status` may not wake its user, or null: "denied",
 * "inexact", "failed", "past", "muted" or "silentMode".
 */
export function findAlarmWarning(status, capabilities) {
  if (status === 'scheduled') return findSoundWarning(capabilities);
  return status === 'failed' && !capabilities.hasExactTiming ? 'inexact' : status;
}

/**
 * Returns `{ firesAt, isScheduled, warning }` for the toggle of `period`. `isScheduled` needs the
 * device's confirmation of this exact time; `period.alarmOn` is only the user's request.
 * `warning` is a result of findAlarmWarning, or "laterDay" while the clock time of `at` will pass
 * once more before the alarm rings.
 */
export function getAlarmState(period, { restAlertMinutes, alarmStatus, now }) {
  const firesAt = getAlarmAt(period, restAlertMinutes);
  const result = alarmStatus.results.find(
    (candidate) => candidate.id === getAlarmId(period) && candidate.firesAt === firesAt,
  );
  if (!period.alarmOn || !result) return { firesAt, isScheduled: false, warning: null };

  const isScheduled = result.status === 'scheduled';
  if (isScheduled && now < firesAt - DAY_MS) return { firesAt, isScheduled, warning: 'laterDay' };
  return {
    firesAt,
    isScheduled,
    warning: now < period.endAt ? findAlarmWarning(result.status, alarmStatus.capabilities) : null,
  };
}

/** Returns the period whose pending alarm a change has removed with it or moved into the past. */
export function findPeriodWithDroppedAlarm(previousCrewRests, crewRests, now) {
  const listPeriodsWithAlarm = (rests) =>
    rests.flatMap(({ periods, restAlertMinutes }) =>
      periods.filter((period) => period.alarmOn && getAlarmAt(period, restAlertMinutes) > now),
    );
  const pendingIds = listPeriodsWithAlarm(crewRests).map(({ id }) => id);
  const isSwitchedOff = ({ id, endAt }) =>
    crewRests.some(({ periods }) =>
      periods.some((period) => period.id === id && period.endAt === endAt && !period.alarmOn),
    );
  return listPeriodsWithAlarm(previousCrewRests).find(
    (period) => !pendingIds.includes(period.id) && !isSwitchedOff(period),
  );
}

export const isNudgeBlocked = ({ results }) =>
  results.some(
    ({ id, status }) => id.startsWith(NUDGE_ID) && ['denied', 'failed'].includes(status),
  );
