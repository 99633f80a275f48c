import { findChild, listDescendants } from '../office/xmlTree.js';
import { createCell, createGrid, isGrid, PLAIN_STYLE } from '../sourceParts.js';
import { applyProperties, getChildValue } from './wordStyles.js';

function readCell(element, location, context) {
  const properties = findChild(element, 'tcPr');
  const parts = context.readBlocks(element.children, { ...context, location });
  const paragraphs = parts.filter((part) => !isGrid(part) && !part.type);
  const style = paragraphs[0]?.style ?? PLAIN_STYLE;
  const fill = applyProperties({}, properties).fill ?? style.fill;
  return {
    ...createCell(paragraphs.map(({ text }) => text).join('\n'), location, { ...style, fill }),
    flags: paragraphs.flatMap(({ flags }) => flags),
    columnSpan: Number(getChildValue(properties, 'gridSpan')) || 1,
    parts,
  };
}

function continuesCellAbove(element) {
  const merge = findChild(findChild(element, 'tcPr'), 'vMerge');
  return merge !== undefined && merge.attributes['w:val'] !== 'restart';
}

/** Returns a list with the grid of the `tbl` element, or without it when the table is blank. */
export function readWordTable(table, context) {
  const gridName = `Table ${context.countTable()}`;
  const latestCellsByColumn = new Map();

  const rows = listDescendants(table, 'tr').map((row, rowIndex) => {
    const cells = [];
    let columnIndex = Number(getChildValue(findChild(row, 'trPr'), 'gridBefore')) || 0;
    for (const element of listDescendants(row, 'tc')) {
      const cell = readCell(element, { gridName, rowIndex, columnIndex }, context);
      const cellAbove = latestCellsByColumn.get(columnIndex);
      const isBlank = cell.parts.length === 0;
      if (isBlank && cellAbove && continuesCellAbove(element)) cellAbove.rowSpan += 1;
      else latestCellsByColumn.set(columnIndex, cell);
      if (!isBlank) cells.push(cell);
      columnIndex += cell.columnSpan;
    }
    return cells;
  });

  const filledRows = rows.filter((cells) => cells.length > 0);
  return filledRows.length > 0
    ? [createGrid({ name: gridName, rows: filledRows, isWordTable: true })]
    : [];
}
