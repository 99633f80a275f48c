import { MAX_COLUMN_COUNT } from '../limits.js';
import { PackageError } from '../PackageError.js';
import {
  assertKnownAttributes,
  readBoolean,
  readOptionalCount,
  readOptionalText,
} from '../xml/attributes.js';
import { createEmptyElementError, getChildElements } from '../xml/elements.js';
import { parseInline } from './parseInline.js';

/** `grid.nextFreeRows[columnIndex]` is the index of the first row that no cell covers there. */
function occupyGrid(grid, rowIndex, { columnIndex, colspan, rowspan }) {
  if (rowIndex + rowspan > grid.rowCount) {
    throw new PackageError(
      `rowspan="${rowspan}" in table row ${rowIndex + 1} extends past the last row`,
    );
  }
  if (columnIndex + colspan > MAX_COLUMN_COUNT) {
    throw new PackageError(
      `table row ${rowIndex + 1} spans ${columnIndex + colspan} columns, more than the limit of ${MAX_COLUMN_COUNT}`,
    );
  }
  for (let index = columnIndex; index < columnIndex + colspan; index += 1) {
    if (grid.nextFreeRows[index] > rowIndex) {
      throw new PackageError(
        `colspan="${colspan}" in table row ${rowIndex + 1} overlaps a cell from an earlier row`,
      );
    }
    grid.nextFreeRows[index] = rowIndex + rowspan;
  }
}

function parseRow(element, rowIndex, grid) {
  assertKnownAttributes(element, ['header']);
  const cells = [];
  let columnIndex = 0;
  for (const cellElement of getChildElements(element, ['cell'])) {
    assertKnownAttributes(cellElement, ['colspan', 'rowspan']);
    while (grid.nextFreeRows[columnIndex] > rowIndex) columnIndex += 1;
    const cell = {
      content: parseInline(cellElement),
      columnIndex,
      colspan: readOptionalCount(cellElement, 'colspan') ?? 1,
      rowspan: readOptionalCount(cellElement, 'rowspan') ?? 1,
    };
    occupyGrid(grid, rowIndex, cell);
    cells.push(cell);
    columnIndex += cell.colspan;
  }
  return { header: readBoolean(element, 'header'), cells };
}

export function parseTable(element) {
  assertKnownAttributes(element, ['title']);
  const rowElements = getChildElements(element, ['row']);
  const grid = { rowCount: rowElements.length, nextFreeRows: [] };
  const rows = rowElements.map((rowElement, rowIndex) => parseRow(rowElement, rowIndex, grid));
  const columnCount = grid.nextFreeRows.length;
  if (columnCount === 0) throw createEmptyElementError(element);
  return { type: 'table', title: readOptionalText(element, 'title'), columnCount, rows };
}
