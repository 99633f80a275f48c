// Rules that need a row's neighbours.
import { PROCEDURE_TAB_IDS } from '../../../constants/tabs.js';
import { getMatchingFraction } from '../../lists.js';
import { MAX_LEVEL } from '../limits.js';
import {
  addFlag,
  createRow,
  getDocumentTab,
  getFullText,
  groupDocuments,
  isStated,
} from '../rows.js';
import { canBeTitle, findCalloutType, isCondition, isMemoryHeading } from './vocabulary.js';

const PAGE_NUMBER_PATTERN = /^\d{1,4}([.-]\d{1,3})*$/;
const CONTENTS_PATTERN = /^(table of )?(contents?|index)\W*$/i;
// A whole sentence, or "if installed" under a step, governs no later line.
const CLOSED_CONDITION_PATTERN = /[.!)]$|, [^,:]+$|^[a-z][^:]*$/;
const UNTITLED_CHECKLIST = 'Checklist';
const UNTITLED_TEXT = 'Introduction';

function listPageNumberRuns(rows) {
  const runs = [];
  rows.forEach((row, index) => {
    if (row.type !== 'step' || isStated(row, 'type') || !PAGE_NUMBER_PATTERN.test(row.response)) {
      return;
    }
    if (runs.at(-1)?.entries.at(-1) === rows[index - 1] && index > 0) runs.at(-1).entries.push(row);
    else runs.push({ precedingText: rows[index - 1]?.text ?? '', entries: [row] });
  });
  return runs;
}

/** "Taxi.....29" on a contents page is no step, whereas "V1.....129" is. */
export function keepContentsAsText(rows) {
  const headingTexts = new Set(
    rows.filter(({ type }) => type === 'heading').map(({ text }) => text.toLowerCase()),
  );
  const namesHeading = ({ text }) => headingTexts.has(text.toLowerCase());
  const replacements = new Map();

  for (const { precedingText, entries } of listPageNumberRuns(rows)) {
    const namesHeadings = entries.length > 1 && getMatchingFraction(entries, namesHeading) > 0.5;
    if (!CONTENTS_PATTERN.test(precedingText) && !namesHeadings) continue;
    entries.forEach((row, index) => {
      const textRow = { ...row, type: 'text' };
      replacements.set(row, index === 0 ? addFlag(textRow, 'contents') : textRow);
    });
  }
  return rows.map((row) => replacements.get(row) ?? row);
}

/** Joins a line that only says "CAUTION" with the paragraph below it. */
export function joinCalloutLabels(rows) {
  const isParagraph = (row) =>
    ['text', 'heading'].includes(row?.type) && !row.isOmitted && !isStated(row, 'type');
  const joinedRows = [];
  for (const row of rows) {
    const labelRow = joinedRows.at(-1);
    const type = isParagraph(labelRow) && isParagraph(row) && findCalloutType(labelRow.source);
    if (type) {
      const flags = [...labelRow.flags, ...row.flags].filter(
        ({ code }) => code !== 'missingResponse',
      );
      const source = `${labelRow.source}\n${row.source}`;
      joinedRows.splice(-1, 1, { ...row, type, source, flags, headingStyle: null });
    } else {
      joinedRows.push(row);
    }
  }
  return joinedRows;
}

/** No file says where a condition or the memory items end, so only the user makes them. */
export function flagScopeHeading(row, index, rows) {
  const { type, text } = row;
  const isOwnFormat = isStated(row, 'tab') && isStated(row, 'type');
  if (isOwnFormat || !['heading', 'text', 'listItem'].includes(type)) return row;
  const isOpenCondition =
    isCondition(text) && (type === 'heading' || !CLOSED_CONDITION_PATTERN.test(text));
  // This holds in any language.
  const introducesSteps = /[:?]$/.test(text) && rows[index + 1]?.type === 'step';
  if (!isOpenCondition && !introducesSteps && !isMemoryHeading(text)) return row;
  const flags = row.flags.filter(({ code }) => code !== 'missingResponse');
  return addFlag({ ...row, flags }, isMemoryHeading(text) ? 'memoryItems' : 'condition');
}

/** A checklist of a Garmin or efis-editor file can hold several emergencies, each under a heading. */
export const separateProcedures = (allRows) =>
  groupDocuments(allRows).flatMap((document) => {
    const { titleRow, rows } = document;
    const isHeading = (row) => row?.type === 'heading' && row.level === 0 && canBeTitle(row.text);
    const headingRows = rows.filter(
      (row, index) => isHeading(row) && rows[index + 1] && !isHeading(rows[index + 1]),
    );
    const isProcedure = PROCEDURE_TAB_IDS.includes(getDocumentTab(document));
    if (!isProcedure || headingRows.length < 2 || headingRows[0] !== rows[0]) {
      return [titleRow, ...rows];
    }
    const nestRow = (row) =>
      headingRows.includes(row)
        ? addFlag({ ...row, type: 'section' }, 'severalProcedures', titleRow.text)
        : { ...row, level: Math.min(row.level + 1, MAX_LEVEL) };
    return [titleRow, ...rows.map(nestRow)];
  });

/** A package has no empty document. Bold text can end the checklist above; a true title cannot. */
function keepEmptyTitle(row, previousTitleRow) {
  const headingRow = {
    ...row,
    type: 'heading',
    text: row.text || row.category || UNTITLED_CHECKLIST,
  };
  const startsCategory = (row.category || '') !== (previousTitleRow?.category || '');
  if (!previousTitleRow && !startsCategory) return headingRow;
  const flaggedRow = addFlag(headingRow, 'emptyTitle');
  const isBoldText = row.headingStyle?.fontSize !== undefined;
  return isBoldText && !startsCategory
    ? flaggedRow
    : [{ ...headingRow, type: 'title', flags: [] }, flaggedRow];
}

/** Makes every line part of a document, and gives every document a title and a line. */
export function completeTitles(allRows, fallbackTitle) {
  let previousTitleRow = null;
  const rows = allRows.flatMap((row, index) => {
    if (row.type !== 'title') return row;
    const isEmpty = (allRows[index + 1]?.type ?? 'title') === 'title';
    // In our own template, an empty procedure is a defect instead.
    if (isEmpty && !isStated(row, 'tab')) return keepEmptyTitle(row, previousTitleRow);
    previousTitleRow = row;
    return row.text ? row : addFlag({ ...row, text: UNTITLED_CHECKLIST }, 'missingTitle');
  });
  if (rows.length === 0 || rows[0].type === 'title') return rows;

  const firstRow = rows.find(({ type }) => type === 'step' || type === 'title');
  const hasSteps = firstRow?.type === 'step';
  const text = fallbackTitle || (hasSteps ? UNTITLED_CHECKLIST : UNTITLED_TEXT);
  const titleRow = createRow({ type: 'title', text, source: '', location: rows[0].location });
  return [hasSteps && !fallbackTitle ? addFlag(titleRow, 'missingTitle') : titleRow, ...rows];
}

/** The crew could not tell two such documents apart in a list. */
export function flagDuplicateTitles(rows) {
  const keys = new Set();
  return rows.map((row) => {
    if (row.type !== 'title') return row;
    const key = [row.tab, row.category, row.msns, getFullText(row)].join('\n').toLowerCase();
    const isDuplicate = keys.has(key);
    keys.add(key);
    return isDuplicate ? addFlag(row, 'duplicateTitle') : row;
  });
}
