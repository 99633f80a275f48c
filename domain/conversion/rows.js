// A row is one line of a handbook, with a field for each of PROCEDURE_COLUMNS. Every reader makes
// rows, and the package and the workbook are written from them. A row of type "title" starts a
// document and holds its tab and category.
import { NO_FLAGS } from './sourceParts.js';

export const DEFAULT_CATEGORY = 'General';
/** Types that hold the following rows of a higher `level`. */
export const CONTAINER_TYPES = ['section', 'condition', 'memory', 'deferred'];

/** The titles that put a procedure on each button of EMR. */
export const BUTTON_TITLE_PATTERNS = {
  EVAC: /^(emer(gency)? )?evac(uation)?$/i,
  'EMER LANDING': /^emer(gency)? landing$/i,
};

const ABNORMAL_PATTERN = /\b(abnormal|non-? ?normal)/i;
const EMERGENCY_PATTERN = /\bemergenc(y|ies)\b(?! (equipment|exit))/i;

/**
 * `source` is the text as the file has it, and `flags` holds `{ code, detail }` for each doubt.
 * `segments` says what is bold (see boldText.js).
 * Rows of a range also have `rangeId`, and `columnIndexes`, which maps a field to its column.
 */
export const createRow = (fields) => ({
  type: 'text',
  level: 0,
  text: '',
  response: '',
  role: '',
  source: fields.text ?? '',
  flags: NO_FLAGS,
  ...fields,
});

export const addFlag = (row, code, detail) => ({ ...row, flags: [...row.flags, { code, detail }] });

export const joinCellTexts = (texts) => texts.filter(Boolean).join('  |  ');

/** Whether the file has a column for the field `key` of `row`, so that nothing needs inferring. */
export const isStated = (row, key) => row.columnIndexes?.[key] !== undefined;

/** Only a step has a role and a response of its own. Another row shows them within its text. */
export const getFullText = ({ role, text, response }) =>
  [role, text, response].filter(Boolean).join(' ');

/** Returns `{ titleRow, rows }` for each document. The first of `rows` is a title. */
export function groupDocuments(rows) {
  const documents = [];
  for (const row of rows) {
    if (row.type === 'title') documents.push({ titleRow: row, rows: [] });
    else documents.at(-1).rows.push(row);
  }
  return documents;
}

/** Returns the documents without what is left out. One that never had a line stays, as a defect. */
export const listKeptDocuments = (allRows) =>
  groupDocuments(allRows).flatMap(({ titleRow, rows }) => {
    const keptRows = rows.filter(({ isOmitted }) => !isOmitted);
    const isKept = !titleRow.isOmitted && (keptRows.length > 0 || rows.length === 0);
    return isKept ? { titleRow, rows: keptRows } : [];
  });

/** Returns a `{ row, children }` node for each outermost row. */
export function nestRows(rows) {
  const ancestors = [{ children: [] }];
  const canHold = (parentRow, row) =>
    row.level > parentRow.level && (parentRow.type !== 'listItem' || row.type === 'listItem');
  for (const row of rows) {
    while (ancestors.length > 1 && !canHold(ancestors.at(-1).row, row)) ancestors.pop();
    const node = { row, children: [] };
    ancestors.at(-1).children.push(node);
    if (row.type === 'listItem' || CONTAINER_TYPES.includes(row.type)) ancestors.push(node);
  }
  return ancestors[0].children;
}

/** Returns the tab that a category such as "Emergency procedures" names, or null. */
export function findNamedTab(category = '') {
  if (EMERGENCY_PATTERN.test(category)) return 'EMR';
  return ABNORMAL_PATTERN.test(category) ? 'ABN' : null;
}

export function getDocumentTab({ titleRow, rows }) {
  const hasSteps = rows.some(({ type, isOmitted }) => type === 'step' && !isOmitted);
  const namedTab = titleRow.tab || findNamedTab(titleRow.category);
  if (namedTab) return namedTab;
  if (!hasSteps) return 'SOP';
  const titlePatterns = Object.values(BUTTON_TITLE_PATTERNS);
  return titlePatterns.some((pattern) => pattern.test(titleRow.text)) ? 'EMR' : 'CKL';
}
