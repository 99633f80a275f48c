// These functions take rows as layOutTable fills them: with a cell for every column.
import { joinSpans } from '../qrh/documentContent.js';

const MAX_INFERRED_LABEL_COUNT = 3;

const getCellText = (cell) => joinSpans(cell.content).replaceAll('\n', ' ');

const findCell = ({ cells }, index) =>
  cells.find(({ columnIndex, colspan }) => index < columnIndex + colspan);

/** Counts the columns in the corner of the header: those left of the first group of columns. */
function countCornerColumns(headerRows) {
  if (headerRows.length === 0) return 1;
  const [topRow] = headerRows;
  const groupCell =
    headerRows.length > 1 && topRow.cells.slice(1).find(({ colspan }) => colspan > 1);
  return groupCell ? groupCell.columnIndex : topRow.cells[0].colspan;
}

/** Counts the leading columns that it takes to tell all of `bodyRows` apart. */
function countKeyColumns(bodyRows, maxCount) {
  let keys = bodyRows.map(() => '');
  for (let index = 0; index < maxCount; index += 1) {
    keys = bodyRows.map(
      (row, rowIndex) => `${keys[rowIndex]}\n${getCellText(findCell(row, index))}`,
    );
    if (new Set(keys).size === keys.length) return index + 1;
  }
  return 1;
}

/** Returns how many leading columns name a row, judged by the rows under the first header. */
export function countLabelColumns(rows, columnCount) {
  const bodyRows = rows.filter(({ header, cells }) => !header && cells.length > 1);
  if (bodyRows.length === 0) return 0;
  const { headerRows } = bodyRows[0];
  const maxCount = columnCount - 1;
  const cornerCount = countCornerColumns(headerRows.filter(({ cells }) => cells.length > 1));
  const keyCount = countKeyColumns(
    bodyRows.filter((row) => row.headerRows === headerRows),
    Math.min(maxCount, MAX_INFERRED_LABEL_COUNT),
  );
  return Math.min(Math.max(cornerCount, keyCount), maxCount);
}

function listColumnHeadings(headerRows, { columnIndex, colspan }) {
  const isAbove = (cell) =>
    cell.columnIndex < columnIndex + colspan && columnIndex < cell.columnIndex + cell.colspan;
  return headerRows
    .map(({ cells }) => cells.filter((cell) => isAbove(cell) && !cell.isContinuation))
    .map((cells) => cells.map(getCellText).filter(Boolean).join(', '))
    .filter(Boolean);
}

/**
 * Returns the `columnHeadings` above `cell` of `row`, from the top, and its `rowHeadings`:
 * `{ name, text }` for each label column.
 */
export function getCellHeadings({ labelColumnCount }, row, cell) {
  const columnHeaderRows = row.headerRows.filter(({ cells }) => cells.length > 1);
  return {
    columnHeadings: listColumnHeadings(row.headerRows, cell),
    rowHeadings: row.cells
      .filter(({ columnIndex, content }) => columnIndex < labelColumnCount && content.length > 0)
      .map((labelCell) => ({
        name: listColumnHeadings(columnHeaderRows, labelCell).join(' · '),
        text: getCellText(labelCell),
      })),
  };
}
