import { FailureError } from '../failure.js';
import { compareDates } from '../ftl/dayTotals.js';
import { MINUTES_PER_DAY } from '../time/units.js';
import { LOGBOOK_LAYOUTS } from './logbookLayouts.js';
import { runSteps } from './steps.js';
import { createDateParser } from './table/dateCells.js';
import { readTable } from './table/readTable.js';
import { parseClockCell, parseDurationCell } from './table/timeCells.js';

const BLANK_PATTERN = /^(-*|–|n\/?a|null|none|nan)$/i;
const UNSET_PATTERN = /^([0:.,]+|12:00(:00)? ?AM|false|falsch|faux|falso|onwaar|falskt?|f|no?)$/i;
const SET_PATTERN = /^(sim|true|wahr|vrai|vero|verdadero|waar|sant|t|x|y|yes|-?\d.*)$/i;
const TOTAL_ROW_PATTERN = /^(grand |sub)?(total|sum)/i;

function isExcluded({ exclusions, rowNumber }) {
  const value = exclusions.find((cell) => !BLANK_PATTERN.test(cell) && !UNSET_PATTERN.test(cell));
  if (value && !SET_PATTERN.test(value)) {
    throw new FailureError('cellUnreadable', { rowNumber, value });
  }
  return Boolean(value);
}

/** "00:00" stands for a time that was not recorded. */
function subtractTimes({ startTimes, endTimes }) {
  for (const [index, startTime] of startTimes.entries()) {
    const [startMinute, endMinute] = [startTime, endTimes[index]].map(parseClockCell);
    const isRecorded = (minute, cell) => minute > 0 || (minute === 0 && /\d[-/.]\d/.test(cell));
    if (isRecorded(startMinute, startTime) && isRecorded(endMinute, endTimes[index])) {
      return (endMinute - startMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
    }
  }
  return 0;
}

function readFlightMinutes(row, { unitMinutes }) {
  for (const value of row.totals.filter((cell) => !BLANK_PATTERN.test(cell))) {
    const minutes = parseDurationCell(value, unitMinutes);
    if (minutes === null) {
      throw new FailureError('cellUnreadable', { rowNumber: row.rowNumber, value });
    }
    if (minutes > 0) return minutes;
  }
  return subtractTimes(row);
}

/** Leaves out remarks, dates alone, and sums: those named so, and those below the last date. */
function listEntryRows(rows) {
  const lastDatedIndex = rows.findLastIndex(({ date }) => /\d/.test(date));
  return rows.filter(({ date, totals, startTimes }, index) => {
    if (TOTAL_ROW_PATTERN.test(date)) return false;
    return startTimes.some(Boolean) || (totals.some(Boolean) && index <= lastDatedIndex);
  });
}

/**
 * Reads a logbook `table` of readTable. Returns `flights` in date order, each
 * `{ date: 'YYYY-MM-DD', flightMinutes }`, and the `skippedRows` as `{ rowNumber, reason }`.
 * Throws "dateOrderAmbiguous" when it needs `dateOrder`: "dayFirst" or "monthFirst".
 */
export function* readLogbookTable({ layout, rows }, { dateOrder } = {}) {
  const parseDate = yield* createDateParser(
    rows.map(({ date }) => date),
    dateOrder,
  );

  const flights = [];
  const skippedRows = [];
  for (const row of listEntryRows(rows)) {
    const { rowNumber } = row;
    const flightMinutes = isExcluded(row) ? null : readFlightMinutes(row, layout);
    const date = parseDate(row.date);
    // Pilots carry the total of an earlier logbook forward in one row.
    if (flightMinutes === null || flightMinutes > MINUTES_PER_DAY) {
      skippedRows.push({ rowNumber, reason: 'noFlight' });
    } else if (flightMinutes === 0) skippedRows.push({ rowNumber, reason: 'noTime' });
    else if (date) flights.push({ date, flightMinutes });
    else throw new FailureError('dateUnreadable', { rowNumber, value: row.date });
    yield;
  }
  flights.sort(compareDates);
  return { flights, skippedRows };
}

/**
 * Reads the text of a logbook export as its app wrote it, so dates in that app's own spelling need
 * no `dateOrder`. The result is that of readLogbookTable. A picked file can have passed through a
 * spreadsheet, which is why readImportFile asks instead.
 */
export function readLogbookFile(text, options) {
  const table = runSteps(readTable(text, LOGBOOK_LAYOUTS));
  const hasOwnSpelling = ({ date }) => table.layout.dayFirstPattern?.test(date);
  const dateOrder = listEntryRows(table.rows).every(hasOwnSpelling) ? 'dayFirst' : null;
  return runSteps(readLogbookTable(table, { dateOrder, ...options }));
}
