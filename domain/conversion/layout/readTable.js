import { sortUniqueNumbers } from '../lists.js';
import { createRow, joinCellTexts } from '../rows.js';
import { escapeCell, MERGED_LEFT, MERGED_UP } from '../tableText.js';
import { readAttachedParts } from './readListLine.js';

function formatCell(cell, rowIndex, columnIndex) {
  if (!cell) return '';
  if (cell.rowIndex < rowIndex) return MERGED_UP;
  return cell.columnIndex < columnIndex ? MERGED_LEFT : escapeCell(cell.text);
}

/** Keeps a range as a table. Returns `{ rowIndex, rows }` for each of its rows. */
export function readTable({ rows, isCertain }, { readGrid }) {
  const columnIndexes = sortUniqueNumbers(rows.flat().map(({ columnIndex }) => columnIndex));
  let rowCells = [];

  return rows.map((cells, index) => {
    const [{ rowIndex, location }] = cells;
    rowCells = [...cells, ...rowCells.filter((cell) => cell.rowIndex + cell.rowSpan > rowIndex)];
    const findCell = (columnIndex) =>
      cells.find((cell) => cell.columnIndex === columnIndex) ??
      rowCells.find(
        (cell) =>
          cell.columnIndex <= columnIndex && columnIndex < cell.columnIndex + cell.columnSpan,
      );
    const tableFlags = index === 0 && !isCertain ? [{ code: 'keptAsTable' }] : [];
    const row = createRow({
      type: index === 0 ? 'tableHeader' : 'tableRow',
      text: columnIndexes
        .map((columnIndex) => formatCell(findCell(columnIndex), rowIndex, columnIndex))
        .join(' | ')
        .trim(),
      source: joinCellTexts(cells.map(({ text }) => text)),
      location,
      flags: [...tableFlags, ...cells.flatMap(({ flags }) => flags)],
    });
    return { rowIndex, rows: [row, ...readAttachedParts(cells, readGrid)] };
  });
}
