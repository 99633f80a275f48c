import { getMatchingFraction, groupItems, sortUniqueNumbers } from '../../lists.js';
import {
  createKeywordLookup,
  findRowType,
  findTab,
  normalizeKeyword,
  PROCEDURE_COLUMNS,
  REVIEW_COLUMNS,
} from '../workbook/columns.js';
import { findCalloutType, isItemNumber, isResponse } from './vocabulary.js';

const SEARCHED_ROW_COUNT = 30;
const SAMPLE_CELL_COUNT = 200;
const MAX_TAB_ID_LENGTH = 5;
const FIRST_CHOICE_KEYS = ['title', 'text'];

// A name that two columns accept goes to the earlier one.
const NAMED_COLUMNS = [
  ...PROCEDURE_COLUMNS.filter(({ key }) => FIRST_CHOICE_KEYS.includes(key)),
  { key: 'text', title: 'Description', aliases: ['Action'] },
  ...PROCEDURE_COLUMNS.filter(({ key }) => !FIRST_CHOICE_KEYS.includes(key)),
  { key: 'note', title: 'Note', aliases: ['Notes', 'Remark', 'Remarks', 'Comment', 'Comments'] },
  { key: 'aircraft', title: 'Aircraft', aliases: ['Aircraft type', 'Model', 'Type'] },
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

/** Whether `texts` name one aircraft type for each line, and the types follow one another. */
const dividesList = (texts, textColumn) =>
  texts.length >= textColumn?.texts.length &&
  countChanges(texts) > 1 &&
  countChanges(texts) === new Set(texts).size;

/** `columns` holds `{ name, texts, sampleTexts }`. Returns a Map from each key to its column. */
function assignKeys(columns) {
  const columnsByKey = new Map();
  // In our own format, which has a Tab column, a value that does not fit is a defect instead.
  const fitsKey = (key, { texts, sampleTexts }) => {
    if (key === 'text') return getMatchingFraction(sampleTexts, isItemNumber) < 0.8;
    if (key === 'aircraft') {
      return !columnsByKey.has('tab') && dividesList(texts, columnsByKey.get('text'));
    }
    const isTrusted = !VALUE_TESTS[key] || (key !== 'number' && columnsByKey.has('tab'));
    return (
      isTrusted ||
      sampleTexts.length === 0 ||
      getMatchingFraction(sampleTexts, VALUE_TESTS[key]) >= 0.5
    );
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

/** Whether each of `texts` names a column. "Crew, Check" is a step all the same. */
export const areColumnNames = (texts) => listKnownNames(texts).length === texts.length;

const listKnownNames = (texts) =>
  texts
    .map(normalizeKeyword)
    .filter(
      (name, index) => KNOWN_NAMES.has(name) && (index < texts.length - 1 || !isResponse(name)),
    );

function readHeader(rows, headerIndex) {
  const cells = rows[headerIndex];
  const knownNames = listKnownNames(cells.map(({ text }) => text));
  // Repeated names head side-by-side checklists, which are split first.
  if (knownNames.length < 2 || new Set(knownNames).size < knownNames.length) return null;

  const bodyRows = rows.slice(headerIndex + 1);
  const cellsByColumn = groupItems(bodyRows.flat(), ({ columnIndex }) => columnIndex);
  const loneCells = new Set(bodyRows.filter((row) => row.length === 1).flat());
  const columns = cells.map(({ text, columnIndex }) => {
    const columnCells = cellsByColumn.get(columnIndex) ?? [];
    const sampleCells = columnCells
      .slice(0, SAMPLE_CELL_COUNT)
      .filter((cell) => !loneCells.has(cell));
    const [texts, sampleTexts] = [columnCells, sampleCells].map((list) =>
      list.map((cell) => cell.text),
    );
    return { columnIndex, name: normalizeKeyword(text), texts, sampleTexts };
  });
  const keysByColumnIndex = new Map(
    [...assignKeys(columns)].map(([key, column]) => [column?.columnIndex, key]),
  );
  for (const { text, columnIndex } of cells) {
    if (findReviewColumn(text) && knownNames.includes('tab')) {
      keysByColumnIndex.set(columnIndex, findReviewColumn(text));
    }
  }

  const columnIndexes = sortUniqueNumbers([
    ...cells.map((cell) => cell.columnIndex),
    ...cellsByColumn.keys(),
  ]);
  const keys = columnIndexes.map((columnIndex) => keysByColumnIndex.get(columnIndex) ?? 'extra');
  return { headerCells: cells, columnIndexes, keys };
}

/**
 * Returns `{ headerCells, columnIndexes, keys }` when a row names the columns of a checklist, or else
 * null. A record of revisions, with Section and Description, has no such row.
 */
export function findHeader(rows) {
  for (let index = 0; index < Math.min(rows.length, SEARCHED_ROW_COUNT); index += 1) {
    const header = readHeader(rows, index);
    const isWordTable = Boolean(rows[index][0].parts);
    const requiredKeys = isWordTable ? ['response'] : ['text', 'response'];
    if (header?.keys.some((key) => requiredKeys.includes(key))) return header;
  }
  return null;
}
