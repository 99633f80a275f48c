import { FailureError } from '../../failure.js';
import { DUTY_TYPES } from '../../ftl/dutySchema.js';
import { compareDuties, getDutyEndAt, getDutyStartAt } from '../../ftl/dutyTimes.js';
import { locateHomeBase } from '../../ftl/rules/locations.js';
import { getBlockMinutes, hasSectors, MAX_SECTOR_COUNT } from '../../ftl/sectors.js';
import { unescapeCellText } from '../../text/csv.js';
import { addMinutes } from '../../time/intervals.js';
import { DAY_MS } from '../../time/units.js';
import { mapInSteps } from '../steps.js';
import { createDateParser } from '../table/dateCells.js';
import { parseClockCell, parseDurationCell } from '../table/timeCells.js';
import { EXPORT_VERSION, RECORD_TYPES } from './exportFormat.js';

// It bounds the rules that iterate over a duty's days.
const MAX_DUTY_MS = 366 * DAY_MS;

/** Each returns NaN for a cell that it cannot read, which no schema accepts. */
const createCellParsers = (parseDate) => ({
  text: unescapeCellText,
  dutyType: (cell) => DUTY_TYPES.find((type) => type.toLowerCase() === cell.toLowerCase()) ?? NaN,
  instant: (cell) => addMinutes(Date.parse(parseDate(cell)), parseClockCell(cell) ?? NaN),
  date: (cell) => parseDate(cell) ?? NaN,
  duration: (cell) => parseDurationCell(cell) ?? NaN,
});

/** Validates only the fields that are given or lack a default: whole schemas take seconds a year. */
function readRecord(row, cellParsers) {
  try {
    const { schema, defaults, cells } = RECORD_TYPES[row.record.toLowerCase()];
    const fields = {};
    for (const [column, [field, format]] of cells) {
      if (row[column] !== '') fields[field] = cellParsers[format](row[column]);
    }
    const record = { ...defaults, ...Object.assign(fields, JSON.parse(row.details)) };
    for (const [field, value] of Object.entries(record)) {
      if (field in fields || value === undefined) {
        record[field] = schema.fields[field].validateSync(value);
      }
    }
    return record;
  } catch (cause) {
    throw new FailureError('exportRowInvalid', { rowNumber: row.rowNumber, cause });
  }
}

const isConsistent = (duty) =>
  getDutyStartAt(duty) !== null &&
  getDutyEndAt(duty) - getDutyStartAt(duty) <= MAX_DUTY_MS &&
  hasSectors(duty) === duty.sectors.length > 0 &&
  duty.sectors.length <= MAX_SECTOR_COUNT &&
  duty.sectors.every((sector) => getBlockMinutes(sector) >= 0) &&
  (duty.endAt === null || duty.endAt >= duty.reportAt);

/** Sectors find their duty by its number, so the rows can have been sorted. */
function* readDuties(dutyRows, sectorRows, readRow) {
  dutyRows.sort((first, second) => first.dutyNumber - second.dutyNumber);
  sectorRows.sort((first, second) => first.sectorNumber - second.sectorNumber);
  const sectorsByDuty = new Map(dutyRows.map(({ dutyNumber }) => [Number(dutyNumber), []]));
  for (const row of sectorRows) {
    const sectors = sectorsByDuty.get(Number(row.dutyNumber));
    if (!sectors) throw new FailureError('exportRowInvalid', { rowNumber: row.rowNumber });
    sectors.push(readRow(row));
    yield;
  }

  const ids = new Set();
  const duties = yield* mapInSteps(dutyRows, (row) => {
    const duty = { ...readRow(row), sectors: sectorsByDuty.get(Number(row.dutyNumber)) };
    if (!isConsistent(duty) || ids.has(duty.id)) {
      throw new FailureError('exportRowInvalid', { rowNumber: row.rowNumber });
    }
    ids.add(duty.id);
    return duty;
  });
  return duties.sort(compareDuties);
}

function readRosteredDuty(row, readRow) {
  const rostered = readRow(row);
  if (!isConsistent(rostered)) {
    throw new FailureError('exportRowInvalid', { rowNumber: row.rowNumber });
  }
  return rostered;
}

/** The inverse of writeDutyExport, with its `exportedAt`, for a `table` of readTable. */
export function* readDutyExport(table) {
  if (!table.hasAllColumns) throw new FailureError('exportIncomplete');
  // A row with neither is a remark or a sum that the user has added.
  const rows = table.rows.filter(
    ({ record, details }) => Object.hasOwn(RECORD_TYPES, record.toLowerCase()) || details !== '',
  );
  const listRows = (...records) =>
    rows.filter(({ record }) => records.includes(record.toLowerCase()));
  const [summaryRow, settingsRow, importSettingsRow] = [
    'crosscheck export',
    'settings',
    'import settings',
  ].map((record) => listRows(record)[0]);
  if (!summaryRow || !settingsRow || !importSettingsRow) throw new FailureError('exportIncomplete');

  const cellParsers = createCellParsers(
    yield* createDateParser(rows.flatMap(({ startUtc, endUtc }) => [startUtc, endUtc])),
  );
  const readRow = (row) => readRecord(row, cellParsers);
  const { version, exportedAt, rowCount } = readRow(summaryRow);
  if (version > EXPORT_VERSION) throw new FailureError('exportTooNew');
  // A missing duty would count as rest.
  if (rowCount !== rows.length) throw new FailureError('exportIncomplete');
  const settings = readRow(settingsRow);
  if (!settings.homeBase || !locateHomeBase(settings.homeBase, settings.airportTimeZones)) {
    throw new FailureError('exportRowInvalid', { rowNumber: settingsRow.rowNumber });
  }

  return {
    exportedAt,
    duties: yield* readDuties(listRows('duty', 'activity'), listRows('sector'), readRow),
    rosteredDuties: yield* mapInSteps(listRows('as rostered'), (row) =>
      readRosteredDuty(row, readRow),
    ),
    dayTotals: yield* mapInSteps(listRows('day total'), readRow),
    dutySettings: {
      ...settings,
      openingBalances: listRows('opening balance').map(readRow),
    },
    importSettings: readRow(importSettingsRow),
  };
}
