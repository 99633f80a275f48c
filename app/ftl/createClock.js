import { formatClockTime, formatUtcTime, formatWeekday } from '../../domain/time/formatTime.js';
import { formatZoneCity, getWallTime } from '../../domain/time/timeZones.js';
import { formatDay } from './dutyText.js';

/**
 * Types and formats the times of one location: in `timeZone`, or in UTC with `isUtc`. Local times
 * are labelled with the location's airport `code`, if it has one.
 */
export function createClock({ code, timeZone }, isUtc) {
  const zone = isUtc ? 0 : timeZone;
  const localLabel = code ?? 'local';
  const label = isUtc ? 'UTC' : localLabel;
  const fullLabel = isUtc ? 'UTC' : `${code ?? formatZoneCity(timeZone)} time`;

  const formatClock = (instant) => formatClockTime(getWallTime(instant, zone));
  const formatTime = (instant) => `${formatClock(instant)} ${label}`;
  const formatZonedDay = (instant) => formatDay(getWallTime(instant, zone));
  const formatZonedWeekday = (instant) => formatWeekday(getWallTime(instant, zone));
  const formatOtherZoneTime = (instant) =>
    isUtc
      ? `${formatClockTime(getWallTime(instant, timeZone))} ${localLabel}`
      : formatUtcTime(instant);

  return {
    zone,
    label,
    fullLabel,
    formatClock,
    formatTime,
    formatOtherZoneTime,
    formatDay: formatZonedDay,
    formatWeekday: formatZonedWeekday,
    formatWeekdayTime: (instant) => `${formatZonedWeekday(instant)} ${formatTime(instant)}`,
    formatDayAndTime: (instant) => `${formatZonedDay(instant)}, ${formatTime(instant)}`,
    formatEntryHint: (instant) =>
      `${formatZonedDay(instant)}, ${fullLabel} · ${formatOtherZoneTime(instant)}`,
  };
}
