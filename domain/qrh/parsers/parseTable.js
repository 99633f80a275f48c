import { MAX_COLUMN_COUNT } from '../limits.js';
import {
  checkAttributeNames,
  readBoolean,
  readOptionalCount,
  readOptionalText,
  rejectValue,
} from '../xml/attributes.js';
import { getChildElements, reportDefect } from '../xml/elements.js';
import { parseInline } from './parseInline.js';

/** `grid.nextFreeRows[columnIndex]` is the index of the first row that no cell covers there. */
function occupyGrid(grid, rowIndex, { columnIndex, colspan, rowspan }, cellElement) {
  if (rowIndex + rowspan > grid.rowCount) rejectValue(cellElement, 'rowspan', 'pastLastRow');
  const endIndex = Math.min(columnIndex + colspan, MAX_COLUMN_COUNT);
  let hasOverlap = false;
  for (let index = columnIndex; index < endIndex; index += 1) {
    hasOverlap ||= grid.nextFreeRows[index] > rowIndex;
    grid.nextFreeRows[index] = rowIndex + rowspan;
  }
  if (hasOverlap) rejectValue(cellElement, 'colspan', 'cellOverlap');
}

function parseRow(element, rowIndex, grid, context) {
  checkAttributeNames(element, ['header']);
  const cells = [];
  let columnIndex = 0;
  for (const cellElement of getChildElements(element, ['cell'])) {
    checkAttributeNames(cellElement, ['colspan', 'rowspan']);
    while (grid.nextFreeRows[columnIndex] > rowIndex) columnIndex += 1;
    const cell = {
      content: parseInline(cellElement, context),
      columnIndex,
      colspan: readOptionalCount(cellElement, 'colspan') ?? 1,
      rowspan: readOptionalCount(cellElement, 'rowspan') ?? 1,
    };
    occupyGrid(grid, rowIndex, cell, cellElement);
    cells.push(cell);
    columnIndex += cell.colspan;
  }
  if (columnIndex > MAX_COLUMN_COUNT) {
    reportDefect(element, 'tooManyColumns', { columnCount: columnIndex, limit: MAX_COLUMN_COUNT });
  }
  return { header: readBoolean(element, 'header'), cells };
}

export function parseTable(element, context) {
  checkAttributeNames(element, ['title']);
  const rowElements = getChildElements(element, ['row']);
  const grid = { rowCount: rowElements.length, nextFreeRows: [] };
  const rows = rowElements.map((row, rowIndex) => parseRow(row, rowIndex, grid, context));
  const columnCount = grid.nextFreeRows.length;
  if (columnCount === 0) reportDefect(element, 'emptyElement');
  return { type: 'table', title: readOptionalText(element, 'title'), columnCount, rows };
}
