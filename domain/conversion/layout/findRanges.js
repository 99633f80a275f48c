import { getMatchingFraction, groupItems, sortUniqueNumbers } from '../../lists.js';
import { formatColumnName } from '../cellAddress.js';
import { describeColumns } from './columnKinds.js';
import { findHeader } from './findHeader.js';
import { inferColumns } from './inferColumns.js';

const SAMPLE_TEXT_COUNT = 3;

/** Returns the non-empty parts of `rows` from the column `startIndex` to before `endIndex`. */
export const sliceColumns = (rows, { startIndex, endIndex }) =>
  rows
    .map((cells) =>
      cells.filter(({ columnIndex }) => columnIndex >= startIndex && columnIndex < endIndex),
    )
    .filter((cells) => cells.length > 0);

/** A title that is merged across an empty column does not fill it. */
function splitAtEmptyColumns(rows) {
  const endIndexes = new Map();
  for (const cells of rows) {
    for (const { columnIndex, columnSpan } of cells) {
      const endIndex = columnIndex + (cells.length > 1 ? columnSpan : 1);
      endIndexes.set(columnIndex, Math.max(endIndex, endIndexes.get(columnIndex) ?? 0));
    }
  }

  const blocks = [];
  for (const startIndex of sortUniqueNumbers(endIndexes.keys())) {
    const block = blocks.at(-1);
    const endIndex = endIndexes.get(startIndex);
    if (startIndex <= block?.endIndex) block.endIndex = Math.max(block.endIndex, endIndex);
    else blocks.push({ startIndex, endIndex });
  }
  return blocks;
}

/** Whether an empty column only spaces out one checklist, such as its challenges and responses. */
function isOneChecklist(leftRows, rightRows) {
  const leftRowIndexes = new Set(leftRows.map(([{ rowIndex }]) => rowIndex));
  const sharedFraction = getMatchingFraction(rightRows, ([cell]) =>
    leftRowIndexes.has(cell.rowIndex),
  );
  const leftKinds = describeColumns(leftRows)
    .map(({ kind }) => kind)
    .filter((kind) => kind !== 'role' && kind !== 'number');
  if (sharedFraction === 0 || leftKinds.length === 0) return true;

  const rightColumns = describeColumns(rightRows);
  const [{ kind, cells }] = rightColumns;
  if (sharedFraction < 0.8) return false;
  if (rightColumns.every((column) => !['words', 'steps'].includes(column.kind))) return true;
  if (leftKinds.includes('response') || leftKinds.includes('steps')) return false;
  const hasOwnTitle = ['fill', 'isBold'].some(
    (name) => cells[0].style[name] !== cells.at(-1).style[name],
  );
  const areSingleColumns = leftKinds.length === 1 && rightColumns.length === 1;
  return kind === 'response' || (kind === 'words' && areSingleColumns && !hasOwnTitle);
}

function findBlocks(rows) {
  const blocks = [];
  for (const block of splitAtEmptyColumns(rows)) {
    const leftBlock = blocks.at(-1);
    if (leftBlock && isOneChecklist(sliceColumns(rows, leftBlock), sliceColumns(rows, block))) {
      Object.assign(leftBlock, { endIndex: block.endIndex, hasGap: true });
    } else {
      blocks.push(block);
    }
  }
  return blocks;
}

function createRange({ name: gridName, isStacked }, startIndex, rows, layout) {
  const { columnIndexes, keys } = layout;
  const corners = [0, -1].map((position) => {
    const columnName = formatColumnName(columnIndexes.at(position) ?? startIndex);
    return isStacked ? `${columnName}${rows.at(position)[0].rowIndex + 1}` : columnName;
  });
  return {
    id: `${gridName && `${gridName}!`}${corners.join(':')}`,
    gridName,
    startIndex,
    rows,
    headerCells: [],
    suggestedKeys: keys,
    isDecided: keys?.includes('text'),
    isCertain: true,
    ...layout,
  };
}

/**
 * Splits `grid` into the ranges that stand side by side. A range has an `id` such as "Sheet1!A:D",
 * its `rows`, and `keys`, which names the row field in each of `columnIndexes`, or is null for a
 * table. Unless `isDecided`, the user must confirm `keys`.
 */
export function findRanges(grid) {
  const header = findHeader(grid.rows);
  const hasUnnamedColumn = header?.columnIndexes.length > header?.headerCells.length;
  if (header && (!hasUnnamedColumn || header.keys.includes('title'))) {
    return [createRange(grid, 0, grid.rows, header)];
  }
  return findBlocks(grid.rows).map((block) => {
    const rows = sliceColumns(grid.rows, block);
    const layout = findHeader(rows) ?? inferColumns(rows, { ...block, ...grid });
    return createRange(grid, block.startIndex, rows, layout);
  });
}

/** Returns `{ columnIndex, texts }` with the first few different texts of each column of `range`. */
export function listColumnSamples({ rows, columnIndexes }) {
  const lineCells = rows.filter((cells) => cells.length > 1).flat();
  const cellsByColumn = groupItems(lineCells, ({ columnIndex }) => columnIndex);
  return columnIndexes.map((columnIndex) => {
    const texts = new Set(cellsByColumn.get(columnIndex)?.map(({ text }) => text));
    return { columnIndex, texts: [...texts].slice(0, SAMPLE_TEXT_COUNT) };
  });
}
