import Papa from 'papaparse';
import { FailureError } from '../../failure.js';
import { assertFileSize, MAX_ROW_COUNT } from '../limits.js';

// Room for title rows, and for ForeFlight's table of aircraft.
const MAX_HEADER_OFFSET = 300_000;
const DELIMITER_PATTERN = /[\t;,|]/;

const normaliseColumnName = (name) => name.toLowerCase().replace(/[^a-z\d]/g, '');

/** The header row gives the delimiter, which title rows and decimal commas would obscure. */
function findHeader(text, layouts) {
  const requiredNames = layouts.map(({ requiredColumns }) =>
    requiredColumns.map(normaliseColumnName),
  );
  let offset = 0;
  for (const [lineIndex, line] of text
    .slice(0, MAX_HEADER_OFFSET)
    .split(/\r\n?|\n/)
    .entries()) {
    const names = line.split(DELIMITER_PATTERN).map(normaliseColumnName);
    const layout = layouts.find((_, index) =>
      requiredNames[index].every((name) => names.includes(name)),
    );
    if (layout) return { layout, lineIndex, offset, delimiter: DELIMITER_PATTERN.exec(line)[0] };
    offset += line.length + 1;
  }
  return null;
}

/** A spreadsheet can add thousands of empty rows. */
function findContentEnd(text) {
  let endIndex = text.length;
  while (',;\t\n '.includes(text[endIndex - 1])) endIndex -= 1;
  return endIndex;
}

export const hasTable = (text, layout) => findHeader(text, [layout]) !== null;

/**
 * Reads the table whose header has the `requiredColumns` of one of `layouts`, in any letter case.
 * Returns that `layout` and the `rows`, each with its `rowNumber` and a trimmed cell for each key of
 * `layout.columns`. Where that names several columns, the key holds their cells in order.
 */
export function readTable(fileText, layouts) {
  assertFileSize(fileText.length);
  const text = fileText.replace(/\r\n?/g, '\n');
  const header = findHeader(text, layouts);
  if (!header) throw new FailureError('rosterFileUnknown');

  const { layout, lineIndex, offset, delimiter } = header;
  const { data, errors } = Papa.parse(text.slice(offset, findContentEnd(text)), {
    delimiter,
    newline: '\n',
    preview: MAX_ROW_COUNT + 2,
  });
  if (data.length > MAX_ROW_COUNT + 1) throw new FailureError('tooManyRows');
  const quoteError = errors.find(({ code }) => code === 'MissingQuotes');
  if (quoteError) {
    throw new FailureError('quoteUnclosed', { rowNumber: lineIndex + quoteError.row + 1 });
  }

  const [headerCells, ...cellRows] = data;
  const names = headerCells.map(normaliseColumnName);
  function createCellReader(columnName) {
    if (Array.isArray(columnName)) {
      const readers = columnName.map(createCellReader);
      return (cells) => readers.map((readCell) => readCell(cells));
    }
    const columnIndex = names.indexOf(normaliseColumnName(columnName));
    return (cells) => cells[columnIndex]?.trim() ?? '';
  }
  const cellReaders = Object.entries(layout.columns).map(([key, name]) => [
    key,
    createCellReader(name),
  ]);

  const rows = cellRows.flatMap((cells, rowIndex) => {
    const isEmptyOrHeader = cells.every(
      (cell, index) => cell.trim() === '' || cell === headerCells[index],
    );
    if (isEmptyOrHeader) return [];
    const row = { rowNumber: lineIndex + rowIndex + 2 };
    for (const [key, readCell] of cellReaders) row[key] = readCell(cells);
    return row;
  });
  return { layout, rows };
}
