import { mapInSlices } from '../../timeSlicer.js';
import { MAX_LEVEL } from '../limits.js';
import { addFlag, createRow, joinCellTexts } from '../rows.js';
import { inferEmphasis } from './cellEmphasis.js';
import { areColumnNames } from './findHeader.js';
import { readAttachedParts, readListLine } from './readListLine.js';
import { createTitleReader } from './readTitleCells.js';
import { isItemNumber } from './vocabulary.js';

const SETTING_KEYS = ['timer', 'repeats', 'link', 'msns'];
// A title is often merged from the first column, whatever that column holds.
const LONE_TEXT_KEYS = [undefined, 'number', 'role', 'ignore'];

/** Gives each row the cells that are merged down into it. */
function fillMergedCells(rows) {
  let mergedCells = [];
  return rows.map((cells) => {
    const inheritedCells = mergedCells.filter(
      ({ rowIndex, rowSpan }) => rowIndex + rowSpan > cells[0].rowIndex,
    );
    const filledCells = cells.concat(inheritedCells);
    mergedCells = filledCells.filter(({ rowSpan }) => rowSpan > 1);
    return filledCells;
  });
}

/** Whether the first of `rows` looks like a header, although its names are unknown. */
function startsWithUnknownHeader([cells, nextCells], keysByColumn) {
  if (!nextCells || cells.length < 3) return false;
  const isBold = (anyCells) => anyCells.every(({ style }) => style.isBold);
  const findNumber = (anyCells) =>
    anyCells.find(({ columnIndex }) => keysByColumn.get(columnIndex) === 'number')?.text ?? '';
  const namesNumbers = /^\D+$/.test(findNumber(cells)) && isItemNumber(findNumber(nextCells));
  return namesNumbers || (isBold(cells) && !isBold(nextCells));
}

function createLines(rows, { keysByColumn, headerCells }) {
  const hasUnknownHeader = headerCells.length === 0 && startsWithUnknownHeader(rows, keysByColumn);
  const headerRowIndex = headerCells[0]?.rowIndex ?? -1;
  const [firstColumnIndex] = keysByColumn.keys();
  const isHeader = (cells) =>
    cells.length === headerCells.length &&
    cells.every(({ text }, index) => text === headerCells[index].text);

  return fillMergedCells(rows).flatMap((cells, index) => {
    const namesColumns =
      index === 0 && cells.length > 1 && areColumnNames(cells.map(({ text }) => text));
    if (isHeader(cells) || namesColumns) return [];
    const [{ rowIndex, columnIndex, columnSpan }] = cells;
    const followsGap = rows[index - 1]?.[0].rowIndex !== rowIndex - 1;
    const line = { cells, rowIndex, followsGap, extraCells: [] };
    if (hasUnknownHeader && index === 0) return { ...line, isAboveHeader: true, isHeader: true };
    const isAboveHeader = rowIndex < headerRowIndex;
    const firstKey = keysByColumn.get(columnIndex);
    const isLoneText =
      cells.length === 1 &&
      (isAboveHeader ||
        (LONE_TEXT_KEYS.includes(firstKey) && (firstKey !== 'ignore' || columnSpan > 1)));

    // A line to the left of every column stands apart as an empty row would make it.
    if (isLoneText && columnIndex < firstColumnIndex) line.followsGap = true;
    if (isLoneText) return { ...line, text: cells[0], isAboveHeader };
    if (isAboveHeader) return { ...line, isAboveHeader };
    for (const cell of cells) {
      const key = keysByColumn.get(cell.columnIndex) ?? 'extra';
      if (key === 'extra' || key === 'note') line.extraCells.push(cell);
      else line[key] = cell;
    }
    return line;
  });
}

/** Cells of unknown columns stay as text under their line, or above the list when they never change. */
function createExtraReader(lines, { keysByColumn, headerCells }) {
  const bodyLines = lines.filter(({ cells, isAboveHeader }) => cells.length > 1 && !isAboveHeader);
  const isConstant = ({ columnIndex, text }) =>
    keysByColumn.get(columnIndex) === 'extra' &&
    bodyLines.every(({ extraCells }) =>
      extraCells.some((cell) => cell.columnIndex === columnIndex && cell.text === text),
    );
  const constantCells = bodyLines.length > 2 ? bodyLines[0].extraCells.filter(isConstant) : [];
  const constantColumns = new Set(constantCells.map(({ columnIndex }) => columnIndex));
  const seenColumns = new Set(constantColumns);

  function readExtraCell({ text, columnIndex, location, flags }) {
    if (keysByColumn.get(columnIndex) === 'note') {
      return createRow({ type: 'note', text, location, flags });
    }
    const name = headerCells.find((cell) => cell.columnIndex === columnIndex)?.text;
    const columnFlags = seenColumns.has(columnIndex) ? [] : [{ code: 'extraColumn', detail: name }];
    seenColumns.add(columnIndex);
    const fullText = name ? `${name}: ${text}` : text;
    return createRow({
      text: fullText,
      source: text,
      isExtraCell: true,
      location,
      flags: [...flags, ...columnFlags],
    });
  }

  return ({ cells, extraCells }) => ({
    leadingRows: cells === bodyLines[0]?.cells ? constantCells.map(readExtraCell) : [],
    trailingRows: extraCells
      .filter(({ columnIndex, text }) => text && !constantColumns.has(columnIndex))
      .map(readExtraCell),
  });
}

function applySettings(line, row, titleRow, reportDefect) {
  const severityRow = row?.type === 'ecam' ? row : titleRow;
  if (line.severity && severityRow) severityRow.severity = line.severity.text;
  if (line.emergencyButton && titleRow) titleRow.emergencyButton = line.emergencyButton.text;
  if (!row) return;
  for (const key of SETTING_KEYS) if (line[key]) row[key] = line[key].text;
  if (!line.level) return;
  const level = Number(line.level.text);
  if (Number.isInteger(level) && level >= 0 && level <= MAX_LEVEL) row.level = level;
  else reportDefect('notLevel', 'level', line.level);
}

const readLooseCells = ({ cells, isHeader }, getGridRows) => [
  createRow({
    text: cells.map(({ text }) => text).join(' '),
    source: joinCellTexts(cells.map(({ text }) => text)),
    location: cells[0].location,
    flags: cells.flatMap(({ flags }) => flags).concat(isHeader ? { code: 'columnNames' } : []),
  }),
  ...readAttachedParts(cells, getGridRows),
];

/** Reads one checklist column downward. Resolves to `{ rowIndex, rows }` for each row of the grid. */
export function readList(list, { getGridRows, reportDefect, timeSlicer }) {
  const lines = createLines(list.rows, list);
  const columnIndexes = Object.fromEntries([...list.keysByColumn].map((pair) => pair.reverse()));
  const lineContext = {
    getGridRows,
    columnIndexes,
    isSingleCell: list.isSingleCell,
    responseIndex: columnIndexes.response,
    emphasis: 'title' in columnIndexes ? null : inferEmphasis(lines),
  };
  const readTitleCells = createTitleReader();
  const readExtraCells = createExtraReader(lines, list);
  let titleRow = null;

  function readLine(line) {
    if (line.isAboveHeader) {
      return line.text
        ? readListLine(line, { ...lineContext, responseIndex: undefined })
        : readLooseCells(line, getGridRows);
    }
    const newTitleRow = readTitleCells(line);
    titleRow = newTitleRow ?? titleRow;
    const lineRows = readListLine(line, lineContext);
    applySettings(line, lineRows[0], titleRow, reportDefect);
    // A sheet with a Tab column follows our template, so an unknown type is a typing error.
    if ('tab' in columnIndexes && lineRows[0]?.flags.some(({ code }) => code === 'unknownType')) {
      reportDefect('notRowType', 'type', line.type);
    }
    const { leadingRows, trailingRows } = readExtraCells(line);
    const rows = leadingRows.concat(newTitleRow ?? [], lineRows, trailingRows);
    for (const row of rows) row.columnIndexes ??= columnIndexes;
    return line.toCheck && rows[0]
      ? rows.with(-1, addFlag(rows.at(-1), 'toCheck', line.toCheck.text))
      : rows;
  }

  const createEntry = (line) => ({ rowIndex: line.rowIndex, rows: readLine(line) });
  return mapInSlices(lines, createEntry, timeSlicer);
}
