// A date is a "YYYY-MM-DD" string without a time zone, so dates compare as strings.
import { addMinutes } from '../time/intervals.js';
import { DAY_MS } from '../time/units.js';

export const getCalendarDate = (instant, offsetMinutes = 0) =>
  new Date(addMinutes(instant, offsetMinutes)).toISOString().slice(0, 10);

export const addDays = (date, dayCount) => getCalendarDate(Date.parse(date) + dayCount * DAY_MS);

export const getInstantOnDate = (date, minuteOfDay, offsetMinutes) =>
  addMinutes(Date.parse(date), minuteOfDay - offsetMinutes);

/** Every range of `dayCount` consecutive days that contains `date`. */
export const listDayRanges = (date, dayCount) =>
  Array.from({ length: dayCount }, (_, index) => ({
    firstDate: addDays(date, index - dayCount + 1),
    lastDate: addDays(date, index),
  }));

/** Every range of `monthCount` consecutive calendar months that contains `date`. */
export function listMonthRanges(date, monthCount) {
  const [year, month] = date.split('-').map(Number);
  return Array.from({ length: monthCount }, (_, index) => ({
    firstDate: getCalendarDate(Date.UTC(year, month + index - monthCount, 1)),
    lastDate: getCalendarDate(Date.UTC(year, month + index, 0)),
  }));
}

export function getYearRange(date) {
  const [year] = date.split('-');
  return { firstDate: `${year}-01-01`, lastDate: `${year}-12-31` };
}

export const filterByDateRange = (records, { firstDate, lastDate }) =>
  records.filter(({ date }) => date >= firstDate && date <= lastDate);
