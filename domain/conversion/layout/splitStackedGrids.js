const getRowIndex = ([{ rowIndex }]) => rowIndex;
const listLines = (rows) => rows.filter((cells) => cells.length > 1);

/** Starts a new group of `items` wherever `startsGroup(item, previousItem)` is true. */
function splitItems(items, startsGroup) {
  const groups = [];
  items.forEach((item, index) => {
    if (index === 0 || startsGroup(item, items[index - 1])) groups.push([]);
    groups.at(-1).push(item);
  });
  return groups;
}

const countColumns = (rows) =>
  new Set(listLines(rows).flatMap((cells) => cells.map(({ columnIndex }) => columnIndex))).size;

/**
 * A sheet can have a table of speeds below a checklist, whose columns would make false steps of it.
 * Returns a grid for each block between empty rows in which every line has more cells than the
 * narrowest block has columns, and a grid for the rows between such blocks.
 */
export function splitStackedGrids(grid) {
  const blocks = splitItems(
    grid.rows,
    (cells, previousCells) => getRowIndex(cells) > getRowIndex(previousCells) + 1,
  );
  const listBlocks = blocks.filter((rows) => listLines(rows).length > 1);
  if (listBlocks.length < 2) return [grid];
  const minColumnCount = Math.min(...listBlocks.map(countColumns));
  const wideBlocks = new Set(
    listBlocks.filter((rows) => listLines(rows).every((cells) => cells.length > minColumnCount)),
  );
  if (wideBlocks.size === 0) return [grid];

  const rowGroups = splitItems(blocks, (...pair) => pair.some((rows) => wideBlocks.has(rows))).map(
    (group) => group.flat(),
  );
  const findGroup = ({ rowIndex }) =>
    rowGroups.findLast(([cells]) => getRowIndex(cells) <= rowIndex) ?? rowGroups[0];
  return rowGroups.map((rows) => ({
    ...grid,
    rows,
    attachments: grid.attachments.filter((attachment) => findGroup(attachment) === rows),
    isStacked: true,
  }));
}
