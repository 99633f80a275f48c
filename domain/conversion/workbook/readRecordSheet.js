import { createKeywordLookup, normalizeKeyword } from './columns.js';

function createRecord(cells, columnIndexes) {
  const values = Object.entries(columnIndexes).map(([key, columnIndex]) => {
    const cell = cells.find((candidate) => candidate.columnIndex === columnIndex);
    return [key, (key === 'effectiveDate' && cell?.isoDate) || (cell?.text ?? '')];
  });
  const hasValue = values.some(([, value]) => value !== '');
  return hasValue
    ? { ...Object.fromEntries(values), location: cells[0].location, columnIndexes }
    : [];
}

/** The first row of a sheet of the template, so that a missing value has a cell to name. */
export const createEmptyRecord = ({ name, columns }) => ({
  location: { gridName: name, rowIndex: 1, columnIndex: 0 },
  columnIndexes: Object.fromEntries(columns.map(({ key }, index) => [key, index])),
});

/**
 * Returns a record for each row of `grid`, with a field for each column of the sheet's definition,
 * or null when `grid` lacks that sheet's name or header.
 */
export function readRecordSheet(grid, { name, columns, requiredKeys, maxRecordCount }) {
  if (normalizeKeyword(grid.name) !== normalizeKeyword(name)) return null;
  const findKey = createKeywordLookup(columns);
  const headerIndex = grid.rows.findIndex((cells) => {
    const keys = cells.map(({ text }) => findKey(text));
    return requiredKeys ? requiredKeys.every((key) => keys.includes(key)) : keys.every(Boolean);
  });
  if (headerIndex === -1 || grid.rows.length - headerIndex - 1 > maxRecordCount) return null;

  const columnIndexes = Object.fromEntries(
    grid.rows[headerIndex]
      .filter(({ text }) => findKey(text))
      .map(({ text, columnIndex }) => [findKey(text), columnIndex]),
  );
  return grid.rows.slice(headerIndex + 1).flatMap((cells) => createRecord(cells, columnIndexes));
}
