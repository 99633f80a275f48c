import { joinSpans } from '../qrh/documentContent.js';
import { measureText } from './measureText.js';
import { countLabelColumns } from './tableHeadings.js';

const MIN_COLUMN_WIDTH_EM = 2;
const MAX_PREFERRED_WIDTH_EM = 21;
const MAX_WRAPPED_WIDTH_EM = 10;
const WRAPPED_LINE_COUNT = 3;
// Keeps a figure and its unit, such as "215 kt", on one line.
const UNWRAPPED_TEXT_LENGTH = 8;
// A page fits a phone with its header. It grows up to the maximum to keep a row span together.
const PAGE_ROW_COUNT = 12;
const MAX_PAGE_ROW_COUNT = 18;
const MAX_HEADER_ROW_COUNT = 5;

const pagesByTable = new WeakMap();

function measureCell(cell) {
  const text = joinSpans(cell.content);
  const { textWidthEm, wordWidthEm } = measureText(text);
  const isUnwrapped = text.length <= UNWRAPPED_TEXT_LENGTH && !text.includes('\n');
  const wrappedWidthEm = Math.min(textWidthEm / WRAPPED_LINE_COUNT, MAX_WRAPPED_WIDTH_EM);
  return {
    wordWidthEm,
    minWidthEm: isUnwrapped ? textWidthEm : Math.max(wordWidthEm, wrappedWidthEm),
    preferredWidthEm: Math.min(textWidthEm, MAX_PREFERRED_WIDTH_EM),
  };
}

function measureColumns({ columnCount, rows }, labelColumnCount) {
  const columns = Array.from({ length: columnCount }, () => ({
    wordWidthEm: 0,
    minWidthEm: MIN_COLUMN_WIDTH_EM,
    preferredWidthEm: MIN_COLUMN_WIDTH_EM,
  }));
  for (const cell of rows.flatMap((row) => row.cells)) {
    const { wordWidthEm, minWidthEm, preferredWidthEm } = measureCell(cell);
    // Scrolling can leave one column of a span in view, unless it covers all columns that scroll.
    const canShowOneColumn = cell.colspan < columnCount - labelColumnCount;
    const columnWidthEm = Math.max(minWidthEm / cell.colspan, canShowOneColumn ? wordWidthEm : 0);
    for (const column of columns.slice(cell.columnIndex, cell.columnIndex + cell.colspan)) {
      column.wordWidthEm = Math.max(column.wordWidthEm, wordWidthEm);
      column.minWidthEm = Math.max(column.minWidthEm, columnWidthEm);
      column.preferredWidthEm = Math.max(column.preferredWidthEm, preferredWidthEm / cell.colspan);
    }
  }
  return columns;
}

/** Gives every row a cell for each column. A cell that spans rows repeats as `isContinuation`. */
function fillRows({ columnCount, rows }) {
  let previousCells = [];
  return rows.map((row) => {
    const continuations = previousCells
      .filter((cell) => cell.rowspan > 1)
      .map((cell) => ({ ...cell, rowspan: cell.rowspan - 1, isContinuation: true }));
    const cellsByColumn = new Map(
      [...row.cells, ...continuations].map((cell) => [cell.columnIndex, cell]),
    );
    const cells = [];
    for (let columnIndex = 0; columnIndex < columnCount; columnIndex += cells.at(-1).colspan) {
      cells.push(
        cellsByColumn.get(columnIndex) ?? { content: [], columnIndex, colspan: 1, rowspan: 1 },
      );
    }
    previousCells = cells;
    return { ...row, cells };
  });
}

/**
 * Gives each body row the `headerRows` in force. A later header replaces them, but a subheading,
 * which is one cell across the table, keeps the column headings.
 */
function addHeaderRows(rows) {
  const hasColumns = ({ cells }) => cells.length > 1;
  let headerRows = [];
  let newRows = [];
  return rows.map((row) => {
    if (row.header) {
      newRows.push(row);
      return row;
    }
    if (newRows.length > 0) {
      const keptRows = newRows.some(hasColumns) ? [] : headerRows.filter(hasColumns);
      headerRows = [...keptRows, ...newRows].slice(-MAX_HEADER_ROW_COUNT);
      newRows = [];
    }
    return { ...row, headerRows };
  });
}

const startPage = (row) => [
  ...(row.headerRows ?? []),
  { ...row, cells: row.cells.map(({ isContinuation, ...cell }) => cell) },
];

function paginateRows(rows) {
  const pages = [[]];
  let rowCount = 0;
  rows.forEach((row, index) => {
    const isBreakPreferred =
      rowCount >= PAGE_ROW_COUNT &&
      rowCount + rows.length - index > MAX_PAGE_ROW_COUNT &&
      !row.header &&
      !rows[index - 1].header &&
      !row.cells.some((cell) => cell.isContinuation);
    if (isBreakPreferred || rowCount === MAX_PAGE_ROW_COUNT) {
      pages.push(startPage(row));
      rowCount = 1;
    } else {
      pages.at(-1).push(row);
      rowCount += 1;
    }
  });
  return pages;
}

function createPages(table) {
  const rows = addHeaderRows(fillRows(table));
  const labelColumnCount = countLabelColumns(rows, table.columnCount);
  const columns = measureColumns(table, labelColumnCount);
  return paginateRows(rows).map((pageRows, pageIndex) => ({
    type: 'tablePage',
    title: pageIndex === 0 ? table.title : `${table.title ?? 'Table'} (continued)`,
    isRevised: table.isRevised,
    columns,
    labelColumnCount,
    rows: pageRows,
  }));
}

/**
 * Splits a table block into `tablePage` blocks with equal columns, so only visible pages are
 * rendered. Each page repeats the header rows and the text of a cell that spans into it.
 */
export function layOutTable(table) {
  if (!pagesByTable.has(table)) pagesByTable.set(table, createPages(table));
  return pagesByTable.get(table);
}
