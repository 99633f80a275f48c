import { FailureError } from '../failure.js';
import { isApplicable, isSameMsn, normalizeMsn } from '../qrh/applicability.js';
import { createTimeSlicer } from '../timeSlicer.js';
import { removeUsualBold } from './boldText.js';
import { applyOutline } from './layout/applyOutline.js';
import { assignEmergencyButtons } from './layout/assignEmergencyButtons.js';
import { readGrid } from './layout/readGrid.js';
import { getHeadingStyle, readParagraph } from './layout/readParagraph.js';
import {
  completeTitles,
  flagDuplicateTitles,
  flagScopeHeading,
  joinCalloutLabels,
  keepContentsAsText,
  separateProcedures,
} from './layout/refineRows.js';
import { addFlag, getFullText } from './rows.js';
import { isGrid } from './sourceParts.js';
import { GUIDE_SHEET, PROCEDURES_SHEET, RECORD_SHEETS } from './workbook/columns.js';
import { createEmptyRecord, readRecordSheet } from './workbook/readRecordSheet.js';

const MARGIN_TITLE = 'Page headers and footers';
const DEFAULT_SHEET_NAME_PATTERN = /^(sheet|tabelle|feuil|hoja|foglio|blad|лист) ?\d+$/i;

const isSpacing = (row) => row.type === 'text' && !row.flags[0] && !row.link && !getFullText(row);

async function inferStructure(sourceRows, { timeSlicer }) {
  let rows = sourceRows;
  for (const applyRule of [keepContentsAsText, joinCalloutLabels, applyOutline]) {
    rows = applyRule(rows);
    await timeSlicer.yieldIfDue();
  }
  return rows.map(flagScopeHeading);
}

async function readParts(parts, context) {
  const rowLists = [];
  for (const part of parts) {
    rowLists.push(
      isGrid(part) ? await readGrid(part, context) : readParagraph(part, getHeadingStyle(part)),
    );
    await context.timeSlicer.yieldIfDue();
  }
  return rowLists.flat();
}

const finishRows = (rows, fallbackTitle) =>
  completeTitles(
    rows.filter((row) => !isSpacing(row)),
    fallbackTitle,
  );

async function readSheet(grid, context, hasOtherSheets) {
  const isNamed =
    grid.name !== PROCEDURES_SHEET.name && !DEFAULT_SHEET_NAME_PATTERN.test(grid.name);
  const sheetName = isNamed ? grid.name : '';
  const rows = finishRows(await inferStructure(await readGrid(grid, context), context), sheetName);
  const lacksCategory = ({ type, category }) => hasOtherSheets && type === 'title' && !category;
  return rows.map((row) => (lacksCategory(row) ? { ...row, category: sheetName } : row));
}

function readRecordSheets(sheets) {
  const records = {};
  const otherSheets = new Set(sheets);
  for (const [field, definition] of Object.entries({ ...RECORD_SHEETS, guide: GUIDE_SHEET })) {
    const sheet = sheets.find((grid) => readRecordSheet(grid, definition));
    records[field] = sheet ? readRecordSheet(sheet, definition) : [];
    otherSheets.delete(sheet);
  }
  const hasContent = ({ rows, attachments }) => rows.length + attachments.length > 0;
  return { records, procedureSheets: [...otherSheets].filter(hasContent) };
}

/** A mistyped MSN would hide the line from its aircraft. */
function flagUnknownMsns(rows, fleet) {
  if (fleet.length === 0) return rows;
  const isInFleet = (entry) => fleet.some(({ msn }) => isApplicable([normalizeMsn(entry)], msn));
  const areInFleet = (msns) => splitList(msns.replace(/ ?[-–] ?/g, '-')).every(isInFleet);
  return rows.map((row) => (row.msns && !areInFleet(row.msns) ? addFlag(row, 'unknownMsn') : row));
}

/**
 * Interprets the result of readSource. `mappings` has the user's keys for range ids (see
 * findRanges.js). Resolves to a draft: `rows`, the `handbook` record, the records of `fleet`, `trim`
 * and `tabs`, the `ranges` of columns that were read, and the `defects` of single cells.
 */
export async function createDraft(source, mappings = {}, { signal } = {}) {
  const defects = [];
  const context = {
    mappings,
    ranges: [],
    timeSlicer: createTimeSlicer({ signal }),
    reportDefect: (code, columnKey, { text: value, location }) =>
      defects.push({ code, columnKey, value, location }),
  };
  const { records, procedureSheets } = readRecordSheets(source.sheets);

  const sheetRowLists = [];
  for (const grid of procedureSheets) {
    sheetRowLists.push(await readSheet(grid, context, procedureSheets.length > 1));
  }
  const rows = [
    separateProcedures(finishRows(source.rows.map(flagScopeHeading))),
    finishRows(await inferStructure(await readParts(source.parts, context), context)),
    ...sheetRowLists,
    finishRows(await readParts(source.marginParts, context), MARGIN_TITLE),
  ].flat();
  if (rows.length === 0) throw new FailureError('sourceEmpty');

  const { handbook, fleet, trim, tabs } = records;
  const flaggedRows = flagUnknownMsns(flagDuplicateTitles(rows), fleet);
  return {
    rows: assignEmergencyButtons(removeUsualBold(flaggedRows)),
    handbook: handbook[0] ?? createEmptyRecord(RECORD_SHEETS.handbook),
    fleet,
    trim,
    tabs,
    ranges: context.ranges,
    defects,
  };
}

export const isAircraftNamed = ({ handbook, fleet }) =>
  Boolean(handbook.aircraftType && handbook.qrhVersion && fleet.length > 0);

/** Splits typed MSNs or registrations at commas, semicolons and spaces. */
export const splitList = (text) => text.split(/[\s,;]+/).filter(Boolean);

/** Returns `draft` with the given `details` in place of its own, and any new MSN in its fleet. */
export function nameAircraft(draft, { aircraftType, qrhVersion, aircraft = [] }) {
  const { handbook, fleet } = draft;
  const isNew = ({ msn }) => !fleet.some((listed) => isSameMsn(listed.msn ?? '', msn));
  return {
    ...draft,
    handbook: {
      ...handbook,
      aircraftType: aircraftType ?? handbook.aircraftType,
      qrhVersion: qrhVersion ?? handbook.qrhVersion,
    },
    fleet: [...fleet, ...aircraft.filter(isNew)],
  };
}
