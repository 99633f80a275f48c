import isEqual from 'fast-deep-equal';
import { getDutyEndAt, getWorkStartAt, isDutyEndKnown } from '../../ftl/dutyTimes.js';
import { hasSectors, sumFlightMinutes } from '../../ftl/sectors.js';
import { escapeCellText, formatCsvRows } from '../../text/csv.js';
import { formatDuration } from '../../time/formatTime.js';
import { getMinutesBetween } from '../../time/intervals.js';
import { DAY_MS, MINUTE_MS } from '../../time/units.js';
import { mapInSteps } from '../steps.js';
import { EXPORT_LAYOUT, EXPORT_VERSION, RECORD_TYPES, REFERENCE_DATE } from './exportFormat.js';

// A device calendar is not read further back.
const ROSTERED_SPAN_MS = 366 * DAY_MS;

const formatInstant = (instant) => new Date(instant).toISOString().slice(0, 16).replace('T', ' ');

/** A value that its cell cannot hold exactly goes into the details as well. */
const CELL_FORMATS = {
  text: { formatCell: escapeCellText, isExact: (text) => /^[^\s']([^\r\n]*\S)?$/.test(text) },
  instant: { formatCell: formatInstant, isExact: (instant) => instant % MINUTE_MS === 0 },
  dutyType: { formatCell: String, isExact: () => true },
  date: { formatCell: String, isExact: () => true },
  duration: { formatCell: formatDuration, isExact: () => true },
};

/** `shownCells` are for the reader of the spreadsheet only. */
function createRow(record, entity, shownCells) {
  const { schema, defaults, cells } = RECORD_TYPES[record];
  const row = { record, ...shownCells };
  const details = {};
  for (const field of Object.keys(schema.fields)) {
    if (!isEqual(entity[field], defaults[field])) details[field] = entity[field];
  }
  for (const [column, [field, format]] of cells) {
    if (entity[field] === null) continue;
    row[column] = CELL_FORMATS[format].formatCell(entity[field]);
    if (CELL_FORMATS[format].isExact(entity[field])) delete details[field];
  }
  return { ...row, details: JSON.stringify(details) };
}

function listDutyRows(duty, dutyIndex) {
  const { sectors } = duty;
  const dutyNumber = dutyIndex + 1;
  const endCells = isDutyEndKnown(duty) && {
    endUtc: formatInstant(getDutyEndAt(duty)),
    dutyTime: formatDuration(getMinutesBetween(getWorkStartAt(duty), getDutyEndAt(duty))),
  };
  if (!hasSectors(duty)) return createRow('activity', duty, { dutyNumber, ...endCells });

  const flightTime = formatDuration(sumFlightMinutes(sectors));
  return [
    createRow('duty', { ...duty, sectors: [] }, { dutyNumber, flightTime, ...endCells }),
    ...sectors.map((sector, index) =>
      createRow('sector', sector, {
        dutyNumber,
        sectorNumber: index + 1,
        type: sector.isPositioning ? 'positioning' : 'flight',
      }),
    ),
  ];
}

/** The CSV text of all duties, and of everything else that their totals and findings depend on. */
export function* writeDutyExport(rosterData, exportedAt) {
  const { duties, rosteredDuties, dayTotals, dutySettings, importSettings } = rosterData;
  const dutyRows = yield* mapInSteps(duties, listDutyRows);
  const totalRows = yield* mapInSteps(dayTotals, (total) => createRow('day total', total));
  const rosteredRows = yield* mapInSteps(
    rosteredDuties.filter((rostered) => getWorkStartAt(rostered) > exportedAt - ROSTERED_SPAN_MS),
    (rostered) => createRow('as rostered', rostered),
  );
  const rows = [
    ...dutyRows.flat(),
    ...totalRows,
    ...dutySettings.openingBalances.map((balance) =>
      createRow('opening balance', balance, { startUtc: `${balance.month}-01` }),
    ),
    ...rosteredRows,
    createRow('settings', dutySettings),
    createRow('import settings', importSettings),
  ];
  const summary = { version: EXPORT_VERSION, exportedAt, rowCount: rows.length + 1 };
  rows.push(
    createRow('crosscheck export', summary, { name: 'Date format', startUtc: REFERENCE_DATE }),
  );

  const { columns } = EXPORT_LAYOUT;
  const cellRows = yield* mapInSteps([columns, ...rows], (row) =>
    Object.keys(columns).map((column) => row[column] ?? ''),
  );
  return formatCsvRows(cellRows);
}
