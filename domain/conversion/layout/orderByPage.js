import { groupItems, sortUniqueNumbers } from '../../lists.js';
import { isTableRow } from '../tableText.js';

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

/** Returns the rows of side-by-side `lists` in the order in which they are read. */
export function orderByPage(grid, lists) {
  const pageStarts = findPageStarts(grid, lists);
  const getPageStart = ({ rowIndex }) => pageStarts.findLast((index) => index <= rowIndex);
  const pagedLists = lists.map(({ entries }) => groupItems(entries, getPageStart));

  return pageStarts
    .flatMap((pageStart) => pagedLists.map((pages) => pages.get(pageStart) ?? []))
    .map((entries) => entries.flatMap(({ rows }) => rows))
    .filter((rows) => rows.length > 0)
    .flatMap((rows, index) => {
      const [firstRow] = rows;
      const isLegend = firstRow.flags.some(({ code }) => code === 'colorLegend');
      if (index > 0 && !isHeading(firstRow) && !isTableRow(firstRow) && !isLegend) {
        firstRow.flags = [...firstRow.flags, { code: 'continuedColumn' }];
      }
      return rows;
    });
}
