import { FailureError } from '../failure.js';
import { isCalendarText, parseCalendarFile } from './calendar/parseCalendarFile.js';
import { EXPORT_LAYOUT } from './export/exportFormat.js';
import { readDutyExport } from './export/readDutyExport.js';
import { LOGBOOK_LAYOUTS } from './logbookLayouts.js';
import { sumFlightsByDate } from './planLogbookImport.js';
import { readLogbookTable } from './readLogbookFile.js';
import { readTable } from './table/readTable.js';

const BYTES_PER_CHUNK = 64_000;
const UTF_16_BYTE_ORDER_MARKS = ['\xFF\xFE', '\xFE\xFF'];

/** The app's TextDecoder is written in JavaScript, and takes too long for a whole file. */
function* decodeText(bytes) {
  const decoder = new TextDecoder();
  const texts = [];
  for (let offset = 0; offset < bytes.length; offset += BYTES_PER_CHUNK) {
    texts.push(decoder.decode(bytes.subarray(offset, offset + BYTES_PER_CHUNK), { stream: true }));
    yield;
  }
  return texts.join('');
}

/** Reads a calendar, an export of duties or a logbook, whatever its file name, for reviewImport. */
export function* readImportFile(bytes, logbookOptions) {
  if (UTF_16_BYTE_ORDER_MARKS.includes(String.fromCharCode(bytes[0], bytes[1]))) {
    throw new FailureError('rosterFileNotUtf8');
  }
  const text = yield* decodeText(bytes);
  if (isCalendarText(text)) return { kind: 'calendar', events: yield* parseCalendarFile(text) };
  const table = yield* readTable(text, [EXPORT_LAYOUT, ...LOGBOOK_LAYOUTS]);
  if (table.layout === EXPORT_LAYOUT) {
    return { kind: 'export', exported: yield* readDutyExport(table) };
  }

  const { flights, skippedRows } = yield* readLogbookTable(table, logbookOptions);
  if (flights.length === 0) throw new FailureError('logbookEmpty');
  return {
    kind: 'logbook',
    flightCount: flights.length,
    dayTotals: sumFlightsByDate(flights),
    skippedRows,
  };
}
