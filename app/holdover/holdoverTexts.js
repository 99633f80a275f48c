import { formatHoldoverRange } from '../../domain/holdover/formatHoldover.js';
import { getLimitInstants, isIncomplete } from '../../domain/holdover/timer.js';
import { formatSignedNumber } from '../../domain/text/formatNumber.js';
import { formatDuration, formatTimer, formatUtcTime } from '../../domain/time/formatTime.js';

const TYPE_NUMERALS = { 1: 'I', 2: 'II', 3: 'III', 4: 'IV' };

/** "Type IV" */
export const formatFluidType = (fluidType) => `Type ${TYPE_NUMERALS[fluidType]}`;

/** "−3 °C" */
export const formatTemperature = (temperatureC) => `${formatSignedNumber(temperatureC)} °C`;

/** "15–30 min" for the limits of a timer, which can be null or zero. */
export function formatLimits(limits) {
  if (!limits) return 'Not known yet';
  return limits.maxMinutes > 0 ? formatHoldoverRange(limits) : 'No time';
}

/** "15–30 min, expiring at 06:30 UTC" */
export const formatTimerLimits = (timer) =>
  `${formatHoldoverRange(timer.limits)}, expiring at ${formatUtcTime(getLimitInstants(timer).expiresAt)}`;

/** "06:01 UTC · after 1:05". A start that was moved later can follow a hold. */
export function formatHold({ startAt }, holdAt) {
  const offsetText = holdAt < startAt ? 'before start' : `after ${formatTimer(holdAt - startAt)}`;
  return `${formatUtcTime(holdAt)} · ${offsetText}`;
}

/** "1:50–2:15 h", or "12:00 h" for equal limits, in the notation of the published tables. */
export function formatHoldoverHours({ minMinutes, maxMinutes }) {
  const maxText = `${formatDuration(maxMinutes)} h`;
  return minMinutes === maxMinutes ? maxText : `${formatDuration(minMinutes)}–${maxText}`;
}

/** "15–30 min" or "No time" for a lookup `result`, and null while it is incomplete. */
export function formatLookupResult(result) {
  if (isIncomplete(result)) return null;
  return result.reason ? 'No time' : formatHoldoverRange(result);
}

/** "FAA 2026-27 · Table 20", or "FAA 2026-27" without a `tableNumber`. */
export function formatTableName({ authority, season }, tableNumber) {
  return tableNumber ? `${authority} ${season} · Table ${tableNumber}` : `${authority} ${season}`;
}
