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
 * `warning` is a result of findAlarmWarning, or "laterDay" while the clock time of `firesAt` will
 * pass once more before the alarm rings.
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

/** Every period of `plans`, with its `dutyId` and whether its alarm `isPending` at `now`. */
export const listAlarmPeriods = (plans, restAlertMinutes, now) =>
  plans.flatMap(({ periods, dutyId }) =>
    periods.map((period) => ({
      ...period,
      dutyId,
      isPending: period.alarmOn && getAlarmAt(period, restAlertMinutes) > now,
    })),
  );

/**
 * Takes two results of listAlarmPeriods. Returns the period whose pending alarm the change between
 * them has moved into the past, or has removed without another for that crew member.
 */
export function findPeriodWithDroppedAlarm(previousPeriods, periods) {
  function isDropped({ id, role, endAt, dutyId }) {
    // An equal end identifies a period that has moved into a duty.
    const rolePeriods = periods.filter(
      (period) => period.role === role && (period.dutyId === dutyId || period.endAt === endAt),
    );
    const samePeriod = rolePeriods.find((period) => period.id === id);
    if (samePeriod) return samePeriod.alarmOn && !samePeriod.isPending;
    return !rolePeriods.some(({ isPending }) => isPending);
  }
  return previousPeriods.find((period) => period.isPending && isDropped(period));
}

export const isNudgeBlocked = ({ results }) =>
  results.some(
    ({ id, status }) => id.startsWith(NUDGE_ID) && ['denied', 'failed'].includes(status),
  );
