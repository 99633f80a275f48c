import { joinSpans } from '../qrh/documentContent.js';

// Widths are in characters; the renderer multiplies them by the width of a character.
const MIN_COLUMN_WIDTH = 3;
const MAX_PREFERRED_COLUMN_WIDTH = 32;
const MAX_WRAPPED_COLUMN_WIDTH = 16;
const WRAPPED_LINE_COUNT = 3;
// Keeps a figure and its unit, such as "215 kt", on one line.
const UNWRAPPED_TEXT_LENGTH = 7;
const ROWS_PER_PAGE = 20;

function measureCell({ content }) {
  const text = joinSpans(content);
  const longestWordLength = Math.max(...text.split(/\s/).map((word) => word.length));
  const wrappedWidth = Math.min(text.length / WRAPPED_LINE_COUNT, MAX_WRAPPED_COLUMN_WIDTH);
  return {
    minWidth: Math.max(
      longestWordLength,
      wrappedWidth,
      Math.min(text.length, UNWRAPPED_TEXT_LENGTH),
    ),
    preferredWidth: Math.min(text.length, MAX_PREFERRED_COLUMN_WIDTH),
  };
}

function measureColumns({ columnCount, rows }) {
  const columns = Array.from({ length: columnCount }, () => ({
    minWidth: MIN_COLUMN_WIDTH,
    preferredWidth: MIN_COLUMN_WIDTH,
  }));
  for (const cell of rows.flatMap((row) => row.cells)) {
    const { minWidth, preferredWidth } = measureCell(cell);
    for (const column of columns.slice(cell.columnIndex, cell.columnIndex + cell.colspan)) {
      column.minWidth = Math.max(column.minWidth, minWidth / cell.colspan);
      column.preferredWidth = Math.max(column.preferredWidth, preferredWidth / cell.colspan);
    }
  }
  return columns;
}

// Gives every row a cell for each column. A cell that spans rows is followed by continuation
// cells, which render empty and without a top border.
function fillRows({ columnCount, rows }) {
  let previousCells = [];
  return rows.map((row) => {
    const continuations = previousCells
      .filter((cell) => cell.rowspan > 1)
      .map((cell) => ({ ...cell, content: [], rowspan: cell.rowspan - 1, isContinuation: true }));
    const knownCells = [...row.cells, ...continuations];
    const cells = [];
    for (let columnIndex = 0; columnIndex < columnCount; columnIndex += cells.at(-1).colspan) {
      const emptyCell = { content: [], columnIndex, colspan: 1, rowspan: 1 };
      cells.push(knownCells.find((cell) => cell.columnIndex === columnIndex) ?? emptyCell);
    }
    previousCells = cells;
    return { header: row.header, cells };
  });
}

function paginateRows(rows) {
  const pages = [[]];
  let headerRows = [];
  for (const [index, row] of rows.entries()) {
    const followsHeader = rows[index - 1]?.header;
    const canBreak = !followsHeader && !row.cells.some((cell) => cell.isContinuation);
    if (canBreak && pages.at(-1).length >= ROWS_PER_PAGE) {
      pages.push(row.header ? [] : [...headerRows]);
    }
    if (row.header) headerRows = followsHeader ? [...headerRows, row] : [row];
    pages.at(-1).push(row);
  }
  return pages;
}

/**
 * Splits a table block into `tablePage` blocks with equal columns. Each page repeats the latest
 * header rows, so a long table stays readable and only its visible pages are rendered.
 */
export function layOutTable(table) {
  const columns = measureColumns(table);
  return paginateRows(fillRows(table)).map((rows, pageIndex) => ({
    type: 'tablePage',
    title: pageIndex === 0 ? table.title : `${table.title ?? 'Table'} (continued)`,
    columns,
    rows,
  }));
}
