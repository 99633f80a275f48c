import { getMatchingFraction, sortUniqueNumbers } from '../lists.js';
import {
  createKeywordLookup,
  findRowType,
  findTab,
  normalizeKeyword,
  PROCEDURE_COLUMNS,
  REVIEW_COLUMNS,
} from '../workbook/columns.js';
import { findCalloutType, isItemNumber } from './vocabulary.js';

const SEARCHED_ROW_COUNT = 30;
const SAMPLE_ROW_COUNT = 200;
const MAX_TAB_ID_LENGTH = 5;
const FIRST_CHOICE_KEYS = ['title', 'text'];

// A name that two columns accept goes to the earlier one.
const NAMED_COLUMNS = [
  ...PROCEDURE_COLUMNS.filter(({ key }) => FIRST_CHOICE_KEYS.includes(key)),
  { key: 'text', title: 'Description', aliases: ['Action'] },
  ...PROCEDURE_COLUMNS.filter(({ key }) => !FIRST_CHOICE_KEYS.includes(key)),
  { key: 'note', title: 'Note', aliases: ['Notes', 'Remark', 'Remarks', 'Comment', 'Comments'] },
  { key: 'number', title: 'No', aliases: ['Nr', 'Number', 'Step', 'Item', '#'] },
].map(({ key, title, aliases = [] }) => ({
  key,
  names: [title, ...aliases].map(normalizeKeyword),
}));
const KNOWN_NAMES = new Set(NAMED_COLUMNS.flatMap(({ names }) => names));

const findReviewColumn = createKeywordLookup(REVIEW_COLUMNS);

// Other files use these names too: "Item" numbers the rows, and "Type" is the type of aircraft.
const VALUE_TESTS = {
  tab: (text) => text.length <= MAX_TAB_ID_LENGTH || findTab(text),
  type: findRowType,
  number: isItemNumber,
  level: isItemNumber,
  link: (text) => !/^(https?:|www\.)/i.test(text),
  severity: findCalloutType,
};

const countChanges = (texts) => texts.filter((text, index) => text !== texts[index - 1]).length;

/** `columns` holds `{ name, texts }`. Returns a Map from each key to its column. */
function assignKeys(columns) {
  const columnsByKey = new Map();
  // In our own format, which has a Tab column, a value that does not fit is a defect instead.
  const fitsKey = (key, { texts }) => {
    if (key === 'text') return getMatchingFraction(texts, isItemNumber) < 0.8;
    const isTrusted = !VALUE_TESTS[key] || (key !== 'number' && columnsByKey.has('tab'));
    return isTrusted || texts.length === 0 || getMatchingFraction(texts, VALUE_TESTS[key]) >= 0.5;
  };

  for (const { key, names } of NAMED_COLUMNS) {
    const column = names
      .flatMap((name) => columns.filter((candidate) => candidate.name === name))
      .find(
        (candidate) => ![...columnsByKey.values()].includes(candidate) && fitsKey(key, candidate),
      );
    if (column && !columnsByKey.has(key)) columnsByKey.set(key, column);
  }

  // Of two groupings, such as Checklist and Section, the finer one names the checklists.
  const category = columnsByKey.get('category');
  const title = columnsByKey.get('title');
  const isOwnFormat = columnsByKey.has('tab');
  if (category && !isOwnFormat && countChanges(category.texts) > countChanges(title?.texts ?? [])) {
    columnsByKey.set('title', category).set('category', title);
  }
  return columnsByKey;
}

function readHeader(rows, headerIndex) {
  const cells = rows[headerIndex];
  const names = cells.map(({ text }) => normalizeKeyword(text));
  const knownNames = names.filter((name) => KNOWN_NAMES.has(name));
  // Repeated names head side-by-side checklists, which are split first.
  if (knownNames.length < 2 || new Set(knownNames).size < knownNames.length) return null;

  const sampleRows = rows.slice(headerIndex + 1, headerIndex + SAMPLE_ROW_COUNT);
  const sampleCells = sampleRows.filter((row) => row.length > 1).flat();
  const columns = cells.map(({ columnIndex }, index) => ({
    columnIndex,
    name: names[index],
    texts: sampleCells.filter((cell) => cell.columnIndex === columnIndex).map(({ text }) => text),
  }));
  const keysByColumnIndex = new Map(
    [...assignKeys(columns)].map(([key, column]) => [column?.columnIndex, key]),
  );
  for (const { text, columnIndex } of cells) {
    if (findReviewColumn(text)) keysByColumnIndex.set(columnIndex, 'ignore');
  }

  const columnIndexes = sortUniqueNumbers(
    rows.slice(headerIndex).flatMap((row) => row.map((cell) => cell.columnIndex)),
  );
  const keys = columnIndexes.map((columnIndex) => keysByColumnIndex.get(columnIndex) ?? 'extra');
  const isHeader = keys.includes('text') || knownNames.length > 2;
  return isHeader ? { headerCells: cells, columnIndexes, keys } : null;
}

/** Returns `{ headerCells, columnIndexes, keys }` when a row names the columns, or else null. */
export function findHeader(rows) {
  for (let index = 0; index < Math.min(rows.length, SEARCHED_ROW_COUNT); index += 1) {
    const header = readHeader(rows, index);
    if (header) return header;
  }
  return null;
}
