// Dates as logbooks write them and spreadsheets save them again.
import { FailureError } from '../../failure.js';
import { formatDayIndex } from '../../ftl/calendarDates.js';
import { DAY_MS } from '../../time/units.js';
import { isPlausibleDate } from '../datePeriods.js';
import { mapInSteps } from '../steps.js';

const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]* /;
const TIME_SUFFIX_PATTERN = /[t\s]\d\d?:\d\d[^]*/;
// A spreadsheet holds a date as a number of days, in which 1970-01-01 is 25,569.
export const SERIAL_NUMBER_PATTERN = /^\d{5}([.,]\d+)?$/;
const EPOCH_SERIAL_NUMBER = 25_569;

function formatDateParts(yearText, monthText, dayText) {
  const century = Number(yearText) < 70 ? 2000 : 1900;
  const year = Number(yearText) + (yearText.length === 2 ? century : 0);
  const monthIndex = /\d/.test(monthText)
    ? monthText - 1
    : MONTH_NAMES.indexOf(monthText.slice(0, 3));
  const date = new Date(Date.UTC(year, monthIndex, Number(dayText)));
  if (date.getUTCMonth() !== monthIndex || date.getUTCFullYear() !== year) return null;
  return formatDayIndex(date / DAY_MS);
}

/** The "YYYY-MM-DD" dates, or null, that `cell` is with the day first and with the month first. */
function listReadings(cell) {
  const text = cell.toLowerCase().replace(WEEKDAY_PATTERN, '').replace(TIME_SUFFIX_PATTERN, '');
  if (SERIAL_NUMBER_PATTERN.test(text)) {
    return [formatDayIndex(text.slice(0, 5) - EPOCH_SERIAL_NUMBER)];
  }
  const parts =
    /^(\d{4})(\d\d)(\d\d)$/.exec(text)?.slice(1) ??
    text.replace(/(\d)(st|nd|rd|th)\b/, '$1').match(/\d+|[a-z]+/g);
  if (parts?.length !== 3) return [null];

  const [first, second, third] = parts;
  if (/^\d{4}$/.test(first)) return [formatDateParts(first, second, third)];
  if (!/\d/.test(first)) return [formatDateParts(third, first, second)];
  if (!/\d/.test(second)) return [formatDateParts(third, second, first)];
  return [formatDateParts(third, second, first), formatDateParts(third, first, second)];
}

/**
 * Returns a function from each of `cells` to its date, or to null. One date such as 13/01 settles
 * the order of day and month for all. Otherwise `dateOrder` does: "dayFirst" or "monthFirst".
 */
export function* createDateParser(cells, dateOrder) {
  const readingsByCell = new Map(
    yield* mapInSteps(new Set(cells), (cell) => [cell, listReadings(cell)]),
  );
  const pairs = [...readingsByCell].filter(([, readings]) => readings.length === 2);
  const [, unambiguousReadings] =
    pairs.find(([, [first, second]]) => Boolean(first) !== Boolean(second)) ?? [];
  const [value, dates] = pairs.find(([, [first, second]]) => first !== second) ?? [];
  if (value && !unambiguousReadings && !dateOrder) {
    throw new FailureError('dateOrderAmbiguous', { value, dates });
  }
  const isDayFirst = unambiguousReadings
    ? unambiguousReadings[0] !== null
    : dateOrder !== 'monthFirst';

  return (cell) => {
    const date = readingsByCell.get(cell).at(isDayFirst ? 0 : -1);
    return date && isPlausibleDate(date) ? date : null;
  };
}
