import { formatUtcTime } from '../time/formatTime.js';
import { describeExpiryAction, formatHoldoverRange } from './formatHoldover.js';
import { getLimitInstants, isTimerExpired } from './timer.js';

export const NOTIFICATION_ID_PREFIX = 'holdover:';

/** Returns the notifications of `timer`, which may be null, in the form of reconcileNotifications. */
export function listTimerNotifications(timer, inputs) {
  if (!timer?.limits) return [];
  const { lowerLimitAt, expiresAt } = getLimitInstants(timer);
  const lowerLimitNotification = {
    id: `${NOTIFICATION_ID_PREFIX}lowerLimit`,
    firesAt: lowerLimitAt,
    kind: 'alert',
    title: 'Holdover lower limit reached',
    body: `Holdover time expires at ${formatUtcTime(expiresAt)}.`,
  };
  const expiryNotification = {
    id: `${NOTIFICATION_ID_PREFIX}expiry`,
    firesAt: expiresAt,
    kind: 'alert',
    title: 'Holdover time expired',
    body: describeExpiryAction(inputs),
  };
  return lowerLimitAt < expiresAt
    ? [lowerLimitNotification, expiryNotification]
    : [expiryNotification];
}

/** Returns the live activity content, or null when `timer` is not counting down. */
export function buildLiveActivityContent(timer, now) {
  if (!timer?.limits || isTimerExpired(timer, now)) return null;
  const { lowerLimitAt, expiresAt } = getLimitInstants(timer);
  const lowerLimitLine = `Lower limit ${formatUtcTime(lowerLimitAt)}`;
  const expiryLine = `Expires ${formatUtcTime(expiresAt)}`;
  return {
    title: `Holdover ${formatHoldoverRange(timer.limits)}`,
    lines: lowerLimitAt < expiresAt ? [lowerLimitLine, expiryLine] : [expiryLine],
    startAt: timer.startAt,
    endAt: expiresAt,
    staleText: 'Expired',
  };
}
