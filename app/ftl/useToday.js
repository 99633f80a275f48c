import { getCalendarDate } from '../../domain/ftl/calendarDates.js';
import { MINUTE_MS } from '../../domain/time/units.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';

// Midnight falls on a quarter hour in every time zone.
const UPDATE_INTERVAL_MS = 15 * MINUTE_MS;

/** The current calendar date at `offsetMinutes`. */
export const useToday = (offsetMinutes) =>
  getCalendarDate(useCurrentTime(UPDATE_INTERVAL_MS), offsetMinutes);
