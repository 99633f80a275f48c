// A date is "YYYY-MM-DD" and a month "YYYY-MM", without a time zone, so they compare as strings.
// A day index counts days since 1970-01-01; sums over many days use it for speed.
import { getWallTime } from '../time/timeZones.js';
import { DAY_MS } from '../time/units.js';

/** The end of a period that has none. */
export const LAST_DATE = '2199-12-31';

export const getDayIndex = (instant, zone) => Math.floor(getWallTime(instant, zone) / DAY_MS);

/** The day index of a date, or of the first day of a month. */
export const parseDayIndex = (date) => Date.parse(date) / DAY_MS;

export const parseDayRange = ({ firstDate, lastDate }) => ({
  firstDay: parseDayIndex(firstDate),
  lastDay: parseDayIndex(lastDate),
});

export const formatDayIndex = (dayIndex) => new Date(dayIndex * DAY_MS).toISOString().slice(0, 10);

export const addDays = (date, dayCount) => formatDayIndex(parseDayIndex(date) + dayCount);

export const getMonthOfDate = (date) => date.slice(0, 7);

export function addMonths(month, monthCount) {
  const [year, monthNumber] = month.split('-').map(Number);
  return new Date(Date.UTC(year, monthNumber - 1 + monthCount)).toISOString().slice(0, 7);
}

export function listDatesOfMonth(month) {
  const firstDay = parseDayIndex(month);
  const length = parseDayIndex(addMonths(month, 1)) - firstDay;
  return Array.from({ length }, (_, index) => formatDayIndex(firstDay + index));
}
