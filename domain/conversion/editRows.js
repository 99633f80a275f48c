// The corrections of a review. Each function returns new rows and keeps the unchanged ones.
import { indexById } from '../lists.js';
import { completeTitles } from './layout/refineRows.js';
import { listPossibleSteps } from './layout/splitLine.js';
import { CONTAINER_TYPES, getFullText, groupDocuments, nestRows } from './rows.js';

const flattenNodes = (nodes, level) =>
  nodes.flatMap(({ row, children }) => [{ ...row, level }, ...flattenNodes(children, level + 1)]);

/** The user can make a heading of the first title, and its lines then need another. */
function addLeadingTitle(rows) {
  if (rows[0].type === 'title') return rows;
  const [titleRow] = completeTitles(rows);
  return [{ ...titleRow, id: `title of ${rows[0].id}` }, ...rows];
}

/**
 * Gives each row an `id`, and a `level` that is its true depth. A row that was read the same way
 * before keeps its version in `editedRows`, so that mapping other columns loses no correction.
 */
export function prepareRows(allRows, editedRows = []) {
  const editedRowsById = indexById(editedRows);
  const countsByKey = new Map();
  function restoreRow(row) {
    const editedRow = editedRowsById.get(row.id);
    return editedRow ? { ...editedRow, image: row.image } : row;
  }

  const preparedRows = groupDocuments(allRows)
    .flatMap(({ titleRow, rows }) => [titleRow, ...flattenNodes(nestRows(rows), 0)])
    .map((row) => {
      const key = [...Object.values(row.location), row.type, row.category, getFullText(row)].join();
      countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1);
      const id = `${key},${countsByKey.get(key)}`;
      return restoreRow({ ...row, id });
    });
  const [titleRow, ...otherRows] = addLeadingTitle(preparedRows);
  return [restoreRow(titleRow), ...otherRows];
}

/** Sets `isEdited` on each of `rows` that is not one of `previousRows`. */
export function markEditedRows(rows, previousRows) {
  const unchangedRows = new Set(previousRows);
  return rows.map((row) => (unchangedRows.has(row) ? row : { ...row, isEdited: true }));
}

/** Returns the `editedRows` of prepareRows without their pictures, to be stored as JSON. */
export const listEditedRows = (rows) =>
  rows.filter(({ isEdited }) => isEdited).map((row) => ({ ...row, image: undefined }));

/** Returns each `{ role, text, response }` that `row` could be as a step. */
export function listStepChoices({ role, text, response }) {
  if (response) return [text ? { role, text, response } : { role, text: response, response: '' }];
  return listPossibleSteps(text).map((step) => ({
    ...step,
    role: [role, step.role].filter(Boolean).join(' '),
  }));
}

/** A new title takes the tab and category above it, and replaces a title that it leaves empty. */
function adoptNewTitles(rows, previousRows) {
  let titleRow;
  return rows.map((row, index) => {
    const isNewTitle = (offset) =>
      rows[index + offset]?.type === 'title' && previousRows[index + offset].type !== 'title';
    if (row.type !== 'title') return row;
    if (isNewTitle(0)) {
      return { ...row, tab: titleRow.tab, category: titleRow.category, msns: titleRow.msns };
    }
    titleRow = row;
    return isNewTitle(1) ? { ...row, isOmitted: true, flags: [] } : row;
  });
}

const RESOLUTIONS = {
  keep: () => ({}),
  omit: () => ({ isOmitted: true, flags: [] }),
  heading: () => ({ type: 'heading' }),
  // A line with several possible splits stays flagged: only the user can choose.
  step(row) {
    const [choice, otherChoice] = listStepChoices(row);
    return otherChoice ? null : { ...choice, type: 'step' };
  },
  title(row) {
    const groupTitle = row.flags.find(({ code }) => code === 'severalProcedures')?.detail;
    return { type: 'title', text: groupTitle ? `${groupTitle}: ${row.text}` : row.text };
  },
};

/** Clears the flag `code` with a key of RESOLUTIONS: on the row `rowId`, or else on every row. */
export function resolveFlag(rows, { code, resolution, rowId }) {
  const resolvedRows = rows.map((row) => {
    if ((rowId && row.id !== rowId) || !row.flags.some((flag) => flag.code === code)) return row;
    const changes = RESOLUTIONS[resolution](row);
    if (!changes) return row;
    return { ...row, flags: row.flags.filter((flag) => flag.code !== code), ...changes };
  });
  return resolvedRows[0].type === 'title'
    ? adoptNewTitles(resolvedRows, rows)
    : addLeadingTitle(resolvedRows);
}

function findEndIndex(rows, startIndex, isWithin) {
  let index = startIndex;
  while (rows[index] && rows[index].type !== 'title' && isWithin(rows[index])) index += 1;
  return index;
}

const shiftLevels = (rows, startIndex, endIndex, difference) =>
  rows.map((row, index) =>
    index >= startIndex && index < endIndex ? { ...row, level: row.level + difference } : row,
  );

/** Returns the row's `index`, its `lastChild`, and `rows` with its children moved out of it. */
function unnestChildren(rows, rowId) {
  const index = rows.findIndex(({ id }) => id === rowId);
  const endIndex = findEndIndex(rows, index + 1, ({ level }) => level > rows[index].level);
  const lastChild = endIndex > index + 1 ? rows[endIndex - 1] : undefined;
  return { index, lastChild, rows: shiftLevels(rows, index + 1, endIndex, -1) };
}

/** Returns the `rows` at which a condition in the row `rowId` could end, and its `lastRowId` now. */
export function listScopeEnds(allRows, rowId) {
  const { index, lastChild, rows } = unnestChildren(allRows, rowId);
  const { level, type } = rows[index];
  const endIndex = findEndIndex(rows, index + 1, (row) => row.level >= level);
  const followingRows = rows.slice(index + 1, endIndex);
  return {
    rows: followingRows.filter(
      (row, offset) => !row.isOmitted && !(followingRows[offset + 1]?.level > level),
    ),
    lastRowId: CONTAINER_TYPES.includes(type) ? lastChild?.id : undefined,
  };
}

/** Applies `changes` to a line and clears its flags. A container holds the rows to `lastRowId`. */
export function editLine(allRows, rowId, { lastRowId, ...changes }) {
  const { index, rows } = unnestChildren(allRows, rowId);
  const row = { ...rows[index], ...changes, flags: [] };
  const holdsRows = CONTAINER_TYPES.includes(row.type) && !row.isOmitted;
  const endIndex = holdsRows ? rows.findIndex(({ id }) => id === lastRowId) + 1 : 0;
  return adoptNewTitles(shiftLevels(rows.with(index, row), index + 1, endIndex, 1), allRows);
}

/** Applies `changes` to the title rows `titleIds`. A button on EMR opens one procedure. */
export const editTitles = (rows, titleIds, changes) =>
  rows.map((row) => {
    if (row.type !== 'title') return row;
    const isTarget = titleIds.includes(row.id);
    const losesButton = isTarget
      ? changes.tab && changes.tab !== 'EMR'
      : changes.emergencyButton && row.emergencyButton === changes.emergencyButton && !row.msns;
    const changedRow = isTarget ? { ...row, ...changes } : row;
    return losesButton ? { ...changedRow, emergencyButton: '' } : changedRow;
  });

/** Makes a step of each text and list item in `rowIds`, for a checklist without responses. */
export const convertToSteps = (rows, rowIds) =>
  rows.map((row) =>
    ['text', 'listItem'].includes(row.type) && row.text && rowIds.has(row.id)
      ? { ...row, type: 'step', flags: row.flags.filter(({ code }) => code !== 'missingResponse') }
      : row,
  );
