import { MINUTE_MS } from './units.js';

const WALL_CLOCK_FORMAT = {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hour12: false,
};

/** Returns the UTC offset of the IANA zone `timeZone` at `instant`, summer time included. */
export function getZoneOffsetMinutes(timeZone, instant) {
  const text = new Intl.DateTimeFormat('en-US', { ...WALL_CLOCK_FORMAT, timeZone }).format(instant);
  const [month, day, year, hour, minute] = text.match(/\d+/g).map(Number);
  // This format writes the first hour of a day as 24.
  return (
    Date.UTC(year, month - 1, day, hour % 24, minute) / MINUTE_MS - Math.floor(instant / MINUTE_MS)
  );
}

/** "America/New_York" is "New York". */
export const formatZoneCity = (timeZone) => timeZone.split('/').at(-1).replaceAll('_', ' ');
