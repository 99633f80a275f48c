import { getZonedDate } from '../../domain/time/timeZones.js';
import { MINUTE_MS } from '../../domain/time/units.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';

// Midnight falls on a quarter hour in every time zone.
const UPDATE_INTERVAL_MS = 15 * MINUTE_MS;

/** The current date in `zone`. */
export const useToday = (zone) => getZonedDate(useCurrentTime(UPDATE_INTERVAL_MS), zone);
