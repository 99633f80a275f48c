// Instants are epoch milliseconds. No function here reads the device's time zone.
import { MINUTE_MS, SECOND_MS } from './units.js';

const WEEKDAY_NAMES = 'Sun Mon Tue Wed Thu Fri Sat'.split(' ');
const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

const padTwoDigits = (value) => String(value).padStart(2, '0');
const shiftToOffset = (instant, offsetMinutes) => new Date(instant + offsetMinutes * MINUTE_MS);

/** "08:15" */
export function formatClockTime(instant, offsetMinutes = 0) {
  const date = shiftToOffset(instant, offsetMinutes);
  return `${padTwoDigits(date.getUTCHours())}:${padTwoDigits(date.getUTCMinutes())}`;
}

/** "08:15 UTC" */
export const formatUtcTime = (instant) => `${formatClockTime(instant)} UTC`;

/** "Fri" */
export function formatWeekday(instant, offsetMinutes = 0) {
  return WEEKDAY_NAMES[shiftToOffset(instant, offsetMinutes).getUTCDay()];
}

/** "8 Jan" */
export function formatDayAndMonth(instant, offsetMinutes = 0) {
  const date = shiftToOffset(instant, offsetMinutes);
  return `${date.getUTCDate()} ${MONTH_NAMES[date.getUTCMonth()]}`;
}

/** "8 Jan 2027" */
export function formatDate(instant, offsetMinutes = 0) {
  const year = shiftToOffset(instant, offsetMinutes).getUTCFullYear();
  return `${formatDayAndMonth(instant, offsetMinutes)} ${year}`;
}

/** "8 Jan 08:15 UTC" */
export const formatUtcDateTime = (instant) =>
  `${formatDayAndMonth(instant)} ${formatUtcTime(instant)}`;

/** "6:35" or "−0:10" */
export function formatDuration(minutes) {
  const absoluteMinutes = Math.abs(minutes);
  const sign = minutes < 0 ? '−' : '';
  return `${sign}${Math.floor(absoluteMinutes / 60)}:${padTwoDigits(absoluteMinutes % 60)}`;
}

/** "20:40" below one hour, otherwise "1:48:00". Rounds down to whole seconds. */
export function formatTimer(durationMs) {
  const totalSeconds = Math.max(0, Math.floor(durationMs / SECOND_MS));
  const minutes = Math.floor(totalSeconds / 60);
  return `${minutes < 60 ? minutes : formatDuration(minutes)}:${padTwoDigits(totalSeconds % 60)}`;
}

/** "19 min", "2 h 5 min" or "3 days". Rounds down. */
export function formatAge(ageMs) {
  const minutes = Math.max(0, Math.floor(ageMs / MINUTE_MS));
  const hours = Math.floor(minutes / 60);
  if (hours >= 48) return `${Math.floor(hours / 24)} days`;
  return hours > 0 ? `${hours} h ${minutes % 60} min` : `${minutes} min`;
}

/** "UTC", "UTC+1" or "UTC−3:30" */
export function formatUtcOffset(offsetMinutes) {
  if (offsetMinutes === 0) return 'UTC';
  return `UTC${offsetMinutes > 0 ? '+' : ''}${formatDuration(offsetMinutes).replace(':00', '')}`;
}
