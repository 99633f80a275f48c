import { getMatchingFraction } from '../../lists.js';
import { describeColumns } from './columnKinds.js';
import { isResponse, isRole, isUpperCase } from './vocabulary.js';

const SIDE_KEYS = { number: 'number', role: 'role', filler: 'ignore' };
const DATA_KINDS = ['mark', 'quantity'];

/** Returns the keys of `columns`, given those of its main columns in order. */
function mergeKeys(columns, mainColumns, mainKeys) {
  return columns.map((column) => mainKeys[mainColumns.indexOf(column)] ?? SIDE_KEYS[column.kind]);
}

function listMainColumns(columns) {
  const mainColumns = columns.filter(({ kind }) => !SIDE_KEYS[kind]);
  // Beside a lone challenge, "BOTH" or "1" is its response.
  const lastColumn = columns.findLast(({ kind }) => kind !== 'filler');
  const isResponseMissing = mainColumns.length === 1 && mainColumns[0].kind !== 'steps';
  return isResponseMissing ? [...new Set([...mainColumns, lastColumn])] : mainColumns;
}

const holdsBareResponses = ({ cells }) =>
  getMatchingFraction(cells, ({ text }) => /^\p{L}+$/u.test(text) && isResponse(text)) >= 0.5;

/** Two columns of a glossary or a table of limits resemble a checklist in all but their responses. */
const holdsResponses = ({ kind, cells }) =>
  kind !== 'quantity' &&
  (kind !== 'words' || getMatchingFraction(cells, ({ text }) => isUpperCase(text)) >= 0.5);

function decideMainKeys(kinds, isPairAmbiguous) {
  const pattern = `${kinds.join(' ')} `;
  if (kinds.length === 1 || /^(steps )+$/.test(pattern)) return kinds.map(() => 'text');
  const isPair = kinds.length === 2 && kinds[0] !== 'steps' && !isPairAmbiguous;
  if (!isPair && !/^(words (response|quantity) )+$/.test(pattern)) return null;
  return kinds.map((_, index) => (index % 2 === 0 ? 'text' : 'response'));
}

/** The likeliest reading, which the user confirms or corrects. */
function suggestMainKeys(columns) {
  const lineCount = Math.max(...columns.map(({ cells }) => cells.length));
  const changesOften = ({ cells }) =>
    cells.filter(({ text }, index) => text !== cells[index - 1]?.text).length > lineCount * 0.8;
  const textIndex = Math.max(columns.findIndex(changesOften), 0);
  const filledColumns = columns
    .slice(textIndex + 1)
    .filter(({ cells }) => cells.length >= lineCount / 2);
  const responseColumn = filledColumns.find(({ kind }) => kind === 'response') ?? filledColumns[0];
  const keysFromText = ['text', 'title', 'category'];
  return columns.map((column, index) =>
    column === responseColumn ? 'response' : (keysFromText[textIndex - index] ?? 'extra'),
  );
}

// The cells of a list keep to their columns. Those of a form are merged across them.
function isForm(columns) {
  const spansNextColumn = ({ cells }, index) =>
    cells.some((cell) => cell.columnIndex + cell.columnSpan > columns[index + 1]?.columnIndex);
  return columns.filter(spansNextColumn).length > 2;
}

/**
 * Returns `{ columnIndexes, keys, isDecided, isCertain }` for columns that no header names. `keys`
 * is only a suggestion unless `isDecided`. A table has `suggestedKeys` instead.
 */
export function inferColumns(rows, { hasGap, isWordTable }) {
  // A cell that is alone in its row, such as a title, says nothing about the columns.
  const columns = describeColumns(rows.filter((cells) => cells.length > 1));
  const columnIndexes = columns.map(({ columnIndex }) => columnIndex);
  const mainColumns = listMainColumns(columns);
  const kinds = mainColumns.map(({ kind }) => kind);

  const suggestedKeys = mergeKeys(columns, mainColumns, suggestMainKeys(mainColumns));
  const tableLayout = { columnIndexes, keys: null, suggestedKeys, isDecided: true };

  const dataFraction = getMatchingFraction(kinds.slice(1), (kind) => DATA_KINDS.includes(kind));
  const hasMarks = kinds.includes('mark');
  if (DATA_KINDS.includes(kinds[0]) || (dataFraction > 0.7 && (kinds.length > 2 || hasMarks))) {
    return { ...tableLayout, isCertain: !hasMarks };
  }
  // Under "PF" and "PM", each column holds one pilot's actions, and neither answers the other.
  const roleHeaderCount = mainColumns.filter(({ cells }) => isRole(cells[0].text)).length;
  if (roleHeaderCount > 1) return { ...tableLayout, isCertain: false };

  const isReversed = kinds[1] === 'words' && holdsBareResponses(mainColumns[0]);
  const decidedKeys = kinds.length === 0 ? [] : decideMainKeys(kinds, hasGap || isReversed);
  const hasOneRow = columns.every(({ cells }) => cells.length === 1);
  if (!decidedKeys && (isWordTable || hasOneRow || isForm(columns))) {
    return { ...tableLayout, isCertain: false };
  }
  const keys = decidedKeys ? mergeKeys(columns, mainColumns, decidedKeys) : suggestedKeys;
  const isCertain = columns.filter((_, index) => keys[index] === 'response').every(holdsResponses);
  return { columnIndexes, keys, isDecided: Boolean(decidedKeys), isCertain };
}
