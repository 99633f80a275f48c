import { FailureError } from '../failure.js';
import { isCalendarText, parseCalendarFile } from './calendar/parseCalendarFile.js';
import { EXPORT_LAYOUT } from './export/exportFormat.js';
import { readDutyExport } from './export/readDutyExport.js';
import { sumFlightsByDate } from './planLogbookImport.js';
import { readLogbookFile } from './readLogbookFile.js';
import { hasTable } from './table/readTable.js';

/** Reads a calendar, an export of duties or a logbook, whatever its file name, for reviewImport. */
export function readImportFile(text, logbookOptions) {
  if (isCalendarText(text)) return { kind: 'calendar', events: parseCalendarFile(text) };
  if (hasTable(text, EXPORT_LAYOUT)) return { kind: 'export', exported: readDutyExport(text) };

  const { flights, skippedRows } = readLogbookFile(text, logbookOptions);
  if (flights.length === 0) throw new FailureError('logbookEmpty');
  return {
    kind: 'logbook',
    flightCount: flights.length,
    dayTotals: sumFlightsByDate(flights),
    skippedRows,
  };
}
