// Clock times and durations as logbooks write them and spreadsheets save them again.
import { MINUTES_PER_DAY } from '../../time/units.js';
import { SERIAL_NUMBER_PATTERN } from './dateCells.js';

const CLOCK_PATTERN = /(?:^|[T\s])(\d\d?):([0-5]\d)(?::\d\d(?:\.\d+)?)?\s*([AP]M)?/i;
const DIGITS_PATTERN = /^(\d{0,2}?)([0-5]\d|^\d)Z?$/i;
const DURATION_PATTERN = /^(\d+)[:+h]([0-5]\d)(?::\d\d)?$/;
const NUMBER_PATTERN = /^(\d+([.,]\d*)?|[.,]\d+)(e[-+]\d\d)?$/i;

const parseNumber = (cell) => Number(cell.replace(',', '.'));

/** Minutes after midnight for "06:25", "0625", "625", "6:25 AM" or a date and time, else null. */
export function parseClockCell(cell) {
  if (SERIAL_NUMBER_PATTERN.test(cell)) {
    return Math.round((parseNumber(cell) % 1) * MINUTES_PER_DAY);
  }
  const [, hours, minutes, dayHalf] = CLOCK_PATTERN.exec(cell) ?? DIGITS_PATTERN.exec(cell) ?? [];
  if (minutes === undefined || hours > 24) return null;
  const hourOfDay = dayHalf ? (hours % 12) + (/^p/i.test(dayHalf) ? 12 : 0) : Number(hours);
  return hourOfDay * 60 + Number(minutes);
}

/** Whole minutes for "2:45", or for a number of `unitMinutes`. 0 for an empty cell, else null. */
export function parseDurationCell(cell, unitMinutes = null) {
  if (cell === '') return 0;
  const [, hours, minutes] = DURATION_PATTERN.exec(cell) ?? [];
  if (hours) return hours * 60 + Number(minutes);
  if (/^[\d:]+\s*[AP]M$/i.test(cell)) return parseClockCell(cell);
  if (!NUMBER_PATTERN.test(cell)) return null;

  const count = parseNumber(cell);
  if (count === 0) return 0;
  // A fraction where minutes are expected is a number of hours or days.
  const fitsUnit = unitMinutes === 1 ? Number.isInteger(count) : unitMinutes !== null;
  return fitsUnit ? Math.round(count * unitMinutes) : null;
}
