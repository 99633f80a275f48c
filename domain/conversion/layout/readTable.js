import { sortUniqueNumbers } from '../../lists.js';
import { createRow, joinCellTexts } from '../rows.js';
import { escapeCell, MERGED_LEFT, MERGED_UP } from '../tableText.js';
import { readAttachedParts } from './readListLine.js';
import { getHeadingStyle, readParagraph } from './readParagraph.js';

function formatCell(cell, rowIndex, columnIndex) {
  if (!cell) return '';
  if (cell.rowIndex < rowIndex) return MERGED_UP;
  return cell.columnIndex < columnIndex ? MERGED_LEFT : escapeCell(cell.text);
}

/** A picture, footnote or inner table interrupts a table, whose rest then needs its header again. */
function repeatHeader(entry, index, entries) {
  if (!(entries[index - 1]?.rows.length > 1)) return entry;
  return { ...entry, rows: [{ ...entries[0].rows[0], flags: [] }, ...entry.rows] };
}

function readTableRows(rows, isCertain, getGridRows) {
  const columnIndexes = sortUniqueNumbers(rows.flat().map(({ columnIndex }) => columnIndex));
  // A cell that is merged down from the first row stands beside a header of several rows.
  const headerEndIndex = Math.max(...rows[0].map(({ rowIndex, rowSpan }) => rowIndex + rowSpan));
  const hasGroupedHeader = rows[0].some(({ columnSpan }) => columnSpan > 1);
  let rowCells = [];

  const entries = rows.map((cells, index) => {
    const [{ rowIndex, location }] = cells;
    rowCells = [...cells, ...rowCells.filter((cell) => cell.rowIndex + cell.rowSpan > rowIndex)];
    const findCell = (columnIndex) =>
      cells.find((cell) => cell.columnIndex === columnIndex) ??
      rowCells.find(
        (cell) =>
          cell.columnIndex <= columnIndex && columnIndex < cell.columnIndex + cell.columnSpan,
      );
    const tableFlags = index === 0 && !isCertain ? [{ code: 'keptAsTable' }] : [];
    const isHeader = index === 0 || (hasGroupedHeader && rowIndex < headerEndIndex);
    const row = createRow({
      type: isHeader ? 'tableHeader' : 'tableRow',
      text: columnIndexes
        .map((columnIndex) => formatCell(findCell(columnIndex), rowIndex, columnIndex))
        .join(' | ')
        .trim(),
      source: joinCellTexts(cells.map(({ text }) => text)),
      location,
      flags: [...tableFlags, ...cells.flatMap(({ flags }) => flags)],
    });
    return { rowIndex, rows: [row, ...readAttachedParts(cells, getGridRows)] };
  });
  return entries.map(repeatHeader);
}

/** Keeps a range as a table. Returns `{ rowIndex, rows }` for each of its rows. */
export function readTable({ rows, isCertain }, { getGridRows }) {
  const [[cell, otherCell], nextCells] = rows;
  // A sheet has no paragraphs, so the title of its table is a cell.
  const headingStyle = !cell.parts && !otherCell && getHeadingStyle(cell);
  const isTitle = headingStyle && cell.columnIndex === nextCells?.[0].columnIndex;
  if (!isTitle) return readTableRows(rows, isCertain, getGridRows);
  const titleEntry = {
    rowIndex: cell.rowIndex,
    rows: readParagraph({ ...cell, followsGap: true }, headingStyle),
  };
  return [titleEntry, ...readTableRows(rows.slice(1), isCertain, getGridRows)];
}
