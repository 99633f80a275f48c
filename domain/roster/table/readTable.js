import Papa from 'papaparse';
import { FailureError } from '../../failure.js';
import { assertFileSize, MAX_ROW_COUNT } from '../limits.js';
import { mapInSteps } from '../steps.js';

// Room for title rows, and for ForeFlight's table of aircraft.
const MAX_HEADER_OFFSET = 300_000;
const ROWS_PER_CHUNK = 200;
const DELIMITER_PATTERN = /[\t;,|]/;

const normalizeColumnName = (name) => name.toLowerCase().replace(/[^a-z\d]/g, '');

/** The header row gives the delimiter, which title rows and decimal commas would obscure. */
function* findHeader(text, layouts) {
  const requiredNames = layouts.map(({ requiredColumns }) =>
    requiredColumns.map(normalizeColumnName),
  );
  let offset = 0;
  for (const [lineIndex, line] of text
    .slice(0, MAX_HEADER_OFFSET)
    .split(/\r\n?|\n/)
    .entries()) {
    const names = line.split(DELIMITER_PATTERN).map(normalizeColumnName);
    const layout = layouts.find((_, index) =>
      requiredNames[index].every((name) => names.includes(name)),
    );
    if (layout) return { layout, lineIndex, offset, delimiter: DELIMITER_PATTERN.exec(line)[0] };
    offset += line.length + 1;
    yield;
  }
  return null;
}

/** A spreadsheet can add thousands of empty rows. */
function findContentEnd(text) {
  let endIndex = text.length;
  while (',;\t\n '.includes(text[endIndex - 1])) endIndex -= 1;
  return endIndex;
}

/** Returns the `cellRows` of `text`, or the `unclosedRowIndex` of a quote that swallows rows. */
function* parseRows(text, options) {
  const cellRows = [];
  let offset = 0;
  while (offset < text.length) {
    const { data, errors, meta } = Papa.parse(text.slice(offset), {
      ...options,
      newline: '\n',
      preview: ROWS_PER_CHUNK,
      // The fast mode splits the whole text for each chunk.
      fastMode: false,
    });
    const quoteError = errors.find(
      ({ code, row }) => code === 'MissingQuotes' || data[row].some((cell) => cell.includes('\n')),
    );
    if (quoteError) return { unclosedRowIndex: cellRows.length + quoteError.row };
    cellRows.push(...data);
    if (cellRows.length > MAX_ROW_COUNT + 1) throw new FailureError('tooManyRows');
    offset = meta.truncated ? offset + meta.cursor : text.length;
    yield;
  }
  return { cellRows };
}

function* readCellRows(text, { lineIndex, delimiter }) {
  const { cellRows, unclosedRowIndex } = yield* parseRows(text, { delimiter });
  if (cellRows) return cellRows;
  // A tab-separated export need not quote its cells, so a remark can start with a quotation mark.
  if (delimiter === '\t') {
    return (yield* parseRows(text.replaceAll('"', ''), { delimiter })).cellRows;
  }
  throw new FailureError('quoteUnclosed', { rowNumber: lineIndex + unclosedRowIndex + 1 });
}

/**
 * Reads the table whose header has the `requiredColumns` of one of `layouts`, in any letter case.
 * Returns that `layout`, whether it `hasAllColumns`, and the `rows`, each with its `rowNumber` and a
 * trimmed cell for each key of `layout.columns`. Where that names several columns, the key holds
 * their cells in order.
 */
export function* readTable(fileText, layouts) {
  assertFileSize(fileText.length);
  const text = fileText.replaceAll('\uFEFF', '').replace(/\r\n?/g, '\n');
  const header = yield* findHeader(text, layouts);
  if (!header) throw new FailureError('rosterFileUnknown');

  const { layout, lineIndex, offset } = header;
  const tableText = text.slice(offset, findContentEnd(text));
  const [headerCells, ...cellRows] = yield* readCellRows(tableText, header);
  const names = headerCells.map(normalizeColumnName);
  function createCellReader(columnName) {
    if (Array.isArray(columnName)) {
      const readers = columnName.map(createCellReader);
      return (cells) => readers.map((readCell) => readCell(cells));
    }
    const columnIndex = names.indexOf(normalizeColumnName(columnName));
    return (cells) => cells[columnIndex]?.trim() ?? '';
  }
  const cellReaders = Object.entries(layout.columns).map(([key, name]) => [
    key,
    createCellReader(name),
  ]);

  const rows = yield* mapInSteps(cellRows, (cells, rowIndex) => {
    const isEmptyOrHeader = cells.every(
      (cell, index) => cell.trim() === '' || cell === headerCells[index],
    );
    if (isEmptyOrHeader) return [];
    const row = { rowNumber: lineIndex + rowIndex + 2 };
    for (const [key, readCell] of cellReaders) row[key] = readCell(cells);
    return row;
  });
  const hasAllColumns = Object.values(layout.columns)
    .flat()
    .every((name) => names.includes(normalizeColumnName(name)));
  return { layout, hasAllColumns, rows: rows.flat() };
}
