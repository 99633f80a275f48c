import { groupItems, sortUniqueNumbers } from '../lists.js';
import { isTableRow } from '../tableText.js';
import { findRanges, sliceColumns } from './findRanges.js';
import { readList } from './readList.js';
import { readParagraph } from './readParagraph.js';
import { readTable } from './readTable.js';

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
    const isVacant = (row) => image && row.type === 'image' && !row.image;
    const pictureRow = entriesByRow.get(rowIndex)?.[0].rows.find(isVacant);
    if (pictureRow) Object.assign(pictureRow, { image, flags });
    else entries.push({ rowIndex, rows: readParagraph(attachment) });
  }
  entries.sort((first, second) => first.rowIndex - second.rowIndex);
}

const isHeading = (row) => ['heading', 'title'].includes(row?.type);

/**
 * Returns the row indexes at which the reader of side-by-side lists returns to the left one: a
 * banner across the lists, or a page break after which each list starts with a title.
 */
function findPageStarts(grid, lists) {
  const bannerRowIndexes = grid.rows
    .filter(([cell, otherCell]) => {
      const { startIndex } = lists[1];
      return (
        !otherCell &&
        cell.columnIndex < startIndex &&
        cell.columnIndex + cell.columnSpan > startIndex
      );
    })
    .map(([{ rowIndex }]) => rowIndex);
  for (const { rowIndex, rows } of lists[0].entries) {
    if (rows[0]?.headingStyle && bannerRowIndexes.includes(rowIndex)) {
      rows[0].headingStyle = { isBanner: true };
    }
  }

  const startsWithTitle = ({ entries }, breakIndex) => {
    const entry = entries.find(({ rowIndex }) => rowIndex >= breakIndex);
    return !entry || isHeading(entry.rows[0]);
  };
  const breakIndexes = grid.pageBreaks.filter((breakIndex) =>
    lists.every((list) => startsWithTitle(list, breakIndex)),
  );
  return sortUniqueNumbers([0, ...bannerRowIndexes, ...breakIndexes]);
}

function orderByPage(grid, lists) {
  const pageStarts = findPageStarts(grid, lists);
  const getPageStart = ({ rowIndex }) => pageStarts.findLast((index) => index <= rowIndex);
  const pagedLists = lists.map(({ entries }) => groupItems(entries, getPageStart));

  return pageStarts
    .flatMap((pageStart) => pagedLists.map((pages) => pages.get(pageStart) ?? []))
    .map((entries) => entries.flatMap(({ rows }) => rows))
    .filter((rows) => rows.length > 0)
    .flatMap((rows, index) => {
      const [firstRow] = rows;
      if (index > 0 && !isHeading(firstRow) && !isTableRow(firstRow)) {
        firstRow.flags = [...firstRow.flags, { code: 'continuedColumn' }];
      }
      return rows;
    });
}

/**
 * Returns the rows of a sheet or a Word table. Adds its ranges to `context.ranges`, with the keys
 * that `context.mappings` has for their ids.
 */
export function readGrid(grid, context) {
  const ranges = findRanges(grid).map((range) =>
    range.id in context.mappings
      ? { ...range, keys: context.mappings[range.id], isDecided: true, isCertain: true }
      : range,
  );
  context.ranges.push(...ranges.filter(({ columnIndexes }) => columnIndexes.length > 1));
  if (ranges.length === 0) return grid.attachments.flatMap((part) => readParagraph(part));

  const listContext = { ...context, readGrid: (innerGrid) => readGrid(innerGrid, context) };
  const isSingleCell = grid.isWordTable && grid.rows.length === 1 && grid.rows[0].length === 1;
  const lists = ranges.flatMap(splitIntoLists).map((list) => {
    const entries = (list.keys ? readList : readTable)({ ...list, isSingleCell }, listContext);
    for (const { rows } of entries) for (const row of rows) row.rangeId ??= list.id;
    return { startIndex: list.startIndex, entries };
  });

  const findList = ({ columnIndex }) =>
    lists.findLast(({ startIndex }) => startIndex <= columnIndex) ?? lists[0];
  for (const [list, attachments] of groupItems(grid.attachments, findList)) {
    insertAttachments(list.entries, attachments);
  }
  return lists.length > 1 ? orderByPage(grid, lists) : lists[0].entries.flatMap(({ rows }) => rows);
}
