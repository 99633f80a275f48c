import { getAlarmAt, getAlarmId, listRestNotifications, NUDGE_ID } from './restNotifications.js';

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
 * Returns `{ at, isScheduled, warning }` for the toggle of `period`. `isScheduled` needs the
 * device's confirmation of this exact time; `period.alarmOn` is only the user's request.
 */
export function getAlarmState(period, { restAlertMinutes, alarmStatus, now }) {
  const at = getAlarmAt(period, restAlertMinutes);
  const result = alarmStatus.results.find(
    (candidate) => candidate.id === getAlarmId(period) && candidate.at === at,
  );
  if (!period.alarmOn || !result) return { at, isScheduled: false, warning: null };

  return {
    at,
    isScheduled: result.status === 'scheduled',
    warning: now < period.endAt ? findAlarmWarning(result.status, alarmStatus.capabilities) : null,
  };
}

/** Returns the period whose pending alarm a change has moved into the past, if there is one. */
export function findPeriodWithDroppedAlarm(previousCrewRest, crewRest, now) {
  const pendingIds = listRestNotifications(previousCrewRest)
    .filter(({ at }) => at > now)
    .map(({ id }) => id);
  return crewRest.periods.find(
    (period) =>
      pendingIds.includes(getAlarmId(period)) &&
      getAlarmAt(period, crewRest.restAlertMinutes) <= now,
  );
}

export const isNudgeBlocked = ({ results }) =>
  results.some(({ id, status }) => id === NUDGE_ID && ['denied', 'failed'].includes(status));
