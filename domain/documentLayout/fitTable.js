// Positions in dp of a `tablePage` block on a screen. A table that is too wide pins its label
// columns, and the other columns scroll in the viewport beside them.
import { sumValues } from '../lists.js';
import { joinSpans } from '../qrh/documentContent.js';
import { measureText } from './measureText.js';

export const CELL_PADDING = 8;
const CELL_BORDER_WIDTH = 1;
const ROUNDING_TOLERANCE = 0.01;

const getCellWidth = (widthEm, fontSize) =>
  widthEm * fontSize + 2 * CELL_PADDING + CELL_BORDER_WIDTH;
const listEdges = (widths) => [
  0,
  ...widths.map((_, index) => sumValues(widths.slice(0, index + 1))),
];

/** Pins as many label columns as leave room for the widest other column, or word of a span. */
function countPinnedColumns({ columns, labelColumnCount }, minWidths, tableWidth, fontSize) {
  const viewportWidths = columns.map(({ minWidthEm, wordWidthEm }) =>
    getCellWidth(Math.max(minWidthEm, wordWidthEm), fontSize),
  );
  const getNeededWidth = (count) =>
    sumValues(minWidths.slice(0, count)) + Math.max(...viewportWidths.slice(count));
  let count = labelColumnCount;
  while (count > 0 && getNeededWidth(count) > tableWidth) count -= 1;
  return count;
}

function fitScrollingColumns(minWidths, pinnedCount, tableWidth) {
  const pinnedWidths = minWidths.slice(0, pinnedCount);
  const viewportWidth = tableWidth - sumValues(pinnedWidths);

  // Similar columns get one width, and a whole number of them fills the viewport.
  const maxWidth = Math.max(...minWidths.slice(pinnedCount));
  const widths = minWidths
    .slice(pinnedCount)
    .map((width) => (width > maxWidth / 2 ? maxWidth : width))
    .map((width) => viewportWidth / Math.max(1, Math.floor(viewportWidth / width)));

  const offsets = listEdges(widths);
  const lastSnapIndex = offsets.findIndex(
    (offset) => offsets.at(-1) - offset <= viewportWidth + ROUNDING_TOLERANCE,
  );
  const snapOffsets = offsets.slice(0, lastSnapIndex + 1);
  // The last column stretches, so that scrolling also ends on the edge of a column.
  const columnEdges = listEdges([...pinnedWidths, ...widths]).with(
    -1,
    snapOffsets.at(-1) + tableWidth,
  );
  return { columnEdges, pinnedCount, snapOffsets };
}

/** `snapOffsets` are the scroll offsets at which the viewport starts with a whole column. */
export function fitTable(page, tableWidth, fontSize) {
  const { columns } = page;
  const minWidths = columns.map(({ minWidthEm }) => getCellWidth(minWidthEm, fontSize));
  const remainingWidth = tableWidth - sumValues(minWidths);
  if (remainingWidth < 0) {
    const pinnedCount = countPinnedColumns(page, minWidths, tableWidth, fontSize);
    return {
      tableWidth,
      fontSize,
      ...fitScrollingColumns(minWidths, pinnedCount, tableWidth),
    };
  }

  const growthPerEm = remainingWidth / sumValues(columns, (column) => column.preferredWidthEm);
  const widths = minWidths.map(
    (width, index) => width + columns[index].preferredWidthEm * growthPerEm,
  );
  return { tableWidth, fontSize, columnEdges: listEdges(widths), pinnedCount: 0, snapOffsets: [0] };
}

/**
 * Returns the `width` of `cell` and the `textWidth` of its text with padding, for the result of
 * fitTable. As the table scrolls past `shiftOffset`, the text moves right by up to `maxShift` to
 * stay in view. It is whole only for scroll offsets from `minOffset` to `maxOffset`.
 */
export function positionCell(
  cell,
  { tableWidth, fontSize, columnEdges, pinnedCount, snapOffsets },
) {
  const left = columnEdges[cell.columnIndex];
  const right = columnEdges[cell.columnIndex + cell.colspan];
  const width = right - left;
  const pinnedWidth = columnEdges[pinnedCount];
  if (cell.columnIndex < pinnedCount) {
    // A cell that reaches out of the pinned columns keeps the part that is always in view.
    const pinnedRight = Math.min(right, Math.max(pinnedWidth, right - snapOffsets.at(-1)));
    return { isPinned: true, width, textWidth: pinnedRight - left };
  }

  const viewportWidth = tableWidth - pinnedWidth;
  const wordWidth = getCellWidth(measureText(joinSpans(cell.content)).wordWidthEm, fontSize);
  const usableWidths = snapOffsets
    .map((offset) => Math.min(right, offset + tableWidth) - Math.max(left, offset + pinnedWidth))
    .filter((visibleWidth) => cell.colspan > 1 && visibleWidth >= wordWidth);
  const textWidth = Math.min(width, viewportWidth, ...usableWidths);
  return {
    isPinned: false,
    width,
    textWidth,
    shiftOffset: left - pinnedWidth,
    maxShift: width - textWidth,
    minOffset: left + textWidth - tableWidth,
    maxOffset: right - textWidth - pinnedWidth,
  };
}
