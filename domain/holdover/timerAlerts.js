import { formatUtcTime } from '../time/formatTime.js';
import { describeExpiryAction, formatHoldoverRange, getTimeName } from './formatHoldover.js';
import { getLimitInstants, isExpiryDismissed, isTimerExpired } from './timer.js';

export const HOLDOVER_ID_PREFIX = 'holdover:';

// Each kind has its own id, so that a change of kind cancels the other entry.
const getExpiryId = (kind) => `${HOLDOVER_ID_PREFIX}expiry:${kind}`;

/** Returns the entries of reconcileNotifications. `expiryKind` is "alarm" or "alert". */
export function listTimerNotifications({ timer, inputs }, expiryKind) {
  if (!timer?.limits || isExpiryDismissed(timer)) return [];
  const { lowerLimitAt, expiresAt } = getLimitInstants(timer);
  const timeName = getTimeName(timer);
  const lowerLimitNotification = {
    id: `${HOLDOVER_ID_PREFIX}lowerLimit`,
    firesAt: lowerLimitAt,
    kind: 'alert',
    title: 'Holdover lower limit reached',
    body: `${timeName} time expires at ${formatUtcTime(expiresAt)}.`,
  };
  const expiryNotification = {
    id: getExpiryId(expiryKind),
    firesAt: expiresAt,
    kind: expiryKind,
    title: `${timeName} time expired`,
    body: describeExpiryAction(timer, inputs),
  };
  return lowerLimitAt < expiresAt
    ? [lowerLimitNotification, expiryNotification]
    : [expiryNotification];
}

/** `results` is the result of reconcileNotifications. */
export const isAlarmUnavailable = (results) =>
  results.some(
    ({ id, status }) => id === getExpiryId('alarm') && (status === 'denied' || status === 'failed'),
  );

/** Returns "denied", "failed", "inexact", "muted", "noAlarm", "silentMode" or null. */
export function findAlertWarning(results, capabilities) {
  const statuses = results.map(({ status }) => status);
  if (statuses.includes('denied')) return 'denied';
  if (statuses.includes('failed')) return 'failed';
  if (!statuses.includes('scheduled')) return null;
  if (!capabilities.hasExactTiming) return 'inexact';
  if (capabilities.isAlarmMuted) return 'muted';
  if (results.some(({ id }) => id === getExpiryId('alert'))) return 'noAlarm';
  return capabilities.ringsInSilentMode ? null : 'silentMode';
}

/** Returns the live activity content, or null when `timer` is not counting down. */
export function buildLiveActivityContent(timer, now) {
  if (!timer?.limits || isTimerExpired(timer, now)) return null;
  const { lowerLimitAt, expiresAt } = getLimitInstants(timer);
  const lowerLimitLine = `Lower limit ${formatUtcTime(lowerLimitAt)}`;
  const expiryLine = `Expires ${formatUtcTime(expiresAt)}`;
  return {
    title: `${getTimeName(timer)} ${formatHoldoverRange(timer.limits)}`,
    lines: lowerLimitAt < expiresAt ? [lowerLimitLine, expiryLine] : [expiryLine],
    startAt: timer.startAt,
    endAt: expiresAt,
    staleText: 'Expired',
  };
}
