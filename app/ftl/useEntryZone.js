import { useSelector } from 'react-redux';
import {
  formatClockTime,
  formatUtcOffset,
  formatUtcTime,
  formatWeekday,
} from '../../domain/time/formatTime.js';
import { selectIsUtcEntry } from '../../store/ftl/dutySlice.js';
import { formatDay } from './dutyText.js';

/** The zone, local or UTC, in which the user types and reads the times of `duty`. */
export function useEntryZone({ localOffsetMinutes }) {
  const isUtc = useSelector(selectIsUtcEntry);
  const offsetMinutes = isUtc ? 0 : localOffsetMinutes;
  const label = isUtc ? 'UTC' : 'local';
  const fullLabel = isUtc ? 'UTC' : `local (${formatUtcOffset(localOffsetMinutes)})`;

  const formatTime = (instant) => `${formatClockTime(instant, offsetMinutes)} ${label}`;
  const formatOtherZoneTime = (instant) =>
    isUtc ? `${formatClockTime(instant, localOffsetMinutes)} local` : formatUtcTime(instant);

  return {
    offsetMinutes,
    label,
    fullLabel,
    formatTime,
    formatOtherZoneTime,
    formatWeekdayTime: (instant) =>
      `${formatWeekday(instant, offsetMinutes)} ${formatTime(instant)}`,
    formatEntryHint: (instant) =>
      `${formatDay(instant, offsetMinutes)}, ${fullLabel} · ${formatOtherZoneTime(instant)}`,
  };
}
