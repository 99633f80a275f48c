import { groupItems } from '../../lists.js';
import { isGrid } from '../sourceParts.js';
import { findRanges, sliceColumns } from './findRanges.js';
import { orderByPage } from './orderByPage.js';
import { readList } from './readList.js';
import { readParagraph } from './readParagraph.js';
import { readTable } from './readTable.js';
import { splitStackedGrids } from './splitStackedGrids.js';

const REPEATABLE_KEYS = ['extra', 'note', 'ignore'];

/** A key that repeats, as in text, response, text, response, starts another list. */
function splitIntoLists(range) {
  const { keys, columnIndexes } = range;
  if (!keys) return [range];
  const lists = [{ ...range, keysByColumn: new Map() }];
  keys.forEach((key, index) => {
    if (!REPEATABLE_KEYS.includes(key) && [...lists.at(-1).keysByColumn.values()].includes(key)) {
      lists.push({ ...range, startIndex: columnIndexes[index], keysByColumn: new Map() });
    }
    lists.at(-1).keysByColumn.set(columnIndexes[index], key);
  });
  if (lists.length === 1) return lists;

  return lists.map((list, index) => {
    const bounds = { ...list, endIndex: lists[index + 1]?.startIndex ?? Infinity };
    const [headerCells = []] = sliceColumns([range.headerCells], bounds);
    return { ...list, headerCells, rows: sliceColumns(range.rows, bounds) };
  });
}

/** A picture fills the Picture row at its corner. Any other attachment follows that row. */
function insertAttachments(entries, attachments) {
  const entriesByRow = groupItems(entries, ({ rowIndex }) => rowIndex);
  for (const attachment of attachments) {
    const { rowIndex, image, flags } = attachment;
    const isEmptyPictureRow = (row) => image && row.type === 'image' && !row.image;
    const pictureRow = entriesByRow.get(rowIndex)?.[0].rows.find(isEmptyPictureRow);
    if (pictureRow) Object.assign(pictureRow, { image, flags });
    else entries.push({ rowIndex, rows: readParagraph(attachment) });
  }
  entries.sort((first, second) => first.rowIndex - second.rowIndex);
}

/** Whether the file names every column of `range`, or they are too few to hide another table. */
const hasOneLayout = ({ keys, isDecided, headerCells, columnIndexes }) =>
  headerCells.length > 0
    ? headerCells.length === columnIndexes.length || keys.includes('title')
    : Boolean(keys) && isDecided;

function flagFirstStep(entries) {
  const row = entries.flatMap(({ rows }) => rows).find(({ type }) => type === 'step');
  if (row) row.flags = [...row.flags, { code: 'stepsOrTable' }];
}

/** Resolves to a Map from each table within a cell of `grid` to its rows. */
async function readInnerGrids(grid, context) {
  const cells = grid.isWordTable ? grid.rows.flat() : [];
  const rowsByGrid = new Map();
  for (const innerGrid of cells.flatMap(({ parts }) => parts.filter(isGrid))) {
    rowsByGrid.set(innerGrid, await readGrid(innerGrid, context));
  }
  return rowsByGrid;
}

async function readRanges(grid, ranges, context) {
  const rowsByGrid = await readInnerGrids(grid, context);
  const listContext = { ...context, getGridRows: (innerGrid) => rowsByGrid.get(innerGrid) };
  const isSingleCell = grid.isWordTable && grid.rows.length === 1 && grid.rows[0].length === 1;
  const lists = [];
  for (const list of ranges.flatMap(splitIntoLists)) {
    const readEntries = list.keys ? readList : readTable;
    const entries = await readEntries({ ...list, isSingleCell }, listContext);
    for (const { rows } of entries) for (const row of rows) row.rangeId ??= list.id;
    if (list.keys && !list.isCertain) flagFirstStep(entries);
    lists.push({ startIndex: list.startIndex, entries });
  }

  const findList = ({ columnIndex }) =>
    lists.findLast(({ startIndex }) => startIndex <= columnIndex) ?? lists[0];
  for (const [list, attachments] of groupItems(grid.attachments, findList)) {
    insertAttachments(list.entries, attachments);
  }
  return lists.length > 1 ? orderByPage(grid, lists) : lists[0].entries.flatMap(({ rows }) => rows);
}

/**
 * Resolves to the rows of a sheet or a Word table. Adds its ranges to `context.ranges`, with the
 * keys that `context.mappings` has for their ids.
 */
export async function readGrid(grid, context) {
  const foundRanges = findRanges(grid);
  await context.timeSlicer.yieldIfDue();
  if (foundRanges.length === 0) return grid.attachments.flatMap((part) => readParagraph(part));

  const canBeStacked = !grid.isStacked && foundRanges.length === 1 && !hasOneLayout(foundRanges[0]);
  const stackedGrids = canBeStacked ? splitStackedGrids(grid) : [];
  if (stackedGrids.length > 1) {
    const rowLists = [];
    for (const stackedGrid of stackedGrids) rowLists.push(await readGrid(stackedGrid, context));
    return rowLists.flat();
  }

  const ranges = foundRanges.map((range) =>
    range.id in context.mappings
      ? { ...range, keys: context.mappings[range.id], isDecided: true, isCertain: true }
      : range,
  );
  context.ranges.push(...ranges.filter(({ columnIndexes }) => columnIndexes.length > 1));
  return readRanges(grid, ranges, context);
}
