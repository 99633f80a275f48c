// A line is one row of a list: a cell under each key of its range, and `cells`, which has them all.
import { addFlag, createRow, joinCellTexts } from '../rows.js';
import { isGrid } from '../sourceParts.js';
import { findRowType } from '../workbook/columns.js';
import { getHeadingStyle, hasConcealedText, readParagraph } from './readParagraph.js';
import { removeLeader } from './splitLine.js';
import {
  countWords,
  findCalloutType,
  hasLetter,
  isProse,
  isResponse,
  isRole,
} from './vocabulary.js';

const TITLE_MARKER_PATTERN = /^\W{0,3}(section|group|title|phase)\W{0,3}$/i;
const NOTE_MARKER_PATTERN = /^\W{0,3}(info|comment)\W{0,3}$/i;
const MARKED_HEADING_STYLE = { outlineLevel: 1 };
const SCOPE_FLAG_CODES = { section: null, condition: 'condition', memory: 'memoryItems' };
const HEADING_TYPES = ['heading', 'section'];

const prefixNumber = ({ number }, text) => (number ? `${number.text} ${text}` : text);

function createLineRow(line, type) {
  const { number, role, text, response, cells, followsGap } = line;
  return createRow({
    type,
    text: prefixNumber(line, text?.text ?? ''),
    segments: text?.segments,
    response: response?.text ?? '',
    role: role?.text ?? '',
    source: joinCellTexts([number?.text, role?.text, text?.text, response?.text]),
    location: (text ?? response ?? cells[0]).location,
    flags: [number, role, text, response].flatMap((cell) => cell?.flags ?? []),
    followsGap,
  });
}

function readTypedLine(line, { columnIndexes }) {
  const type = findRowType(line.type.text);
  if (!type) return addFlag(createLineRow(line, 'text'), 'unknownType', line.type.text);
  if (HEADING_TYPES.includes(type) && !('title' in columnIndexes)) {
    return { ...createLineRow(line, 'heading'), headingStyle: MARKED_HEADING_STYLE };
  }
  // Without a Level column, the file cannot say which lines are under this one.
  const lacksExtent = type in SCOPE_FLAG_CODES && !('level' in columnIndexes);
  if (!lacksExtent) return createLineRow(line, type);
  const row = createLineRow({ text: line.type, ...line }, 'heading');
  return SCOPE_FLAG_CODES[type] ? addFlag(row, SCOPE_FLAG_CODES[type]) : row;
}

function readPair(line, { emphasis }) {
  const row = createLineRow(line, 'text');
  const { text: label } = line.text;
  const { response } = row;
  if (hasConcealedText(row.flags)) return row;

  if (TITLE_MARKER_PATTERN.test(label)) {
    const headingStyle = MARKED_HEADING_STYLE;
    return { ...row, type: 'heading', text: response, response: '', headingStyle };
  }
  const calloutType = NOTE_MARKER_PATTERN.test(label) ? 'note' : findCalloutType(label);
  if (calloutType && (countWords(response) > 1 || !isResponse(response))) {
    return { ...row, type: calloutType, text: response, response: '' };
  }
  if (emphasis?.isLegend(line)) return addFlag(row, 'colorLegend');
  const heading = emphasis?.findPairHeading(line);
  if (heading) {
    const headingRow = { ...row, ...heading, type: 'heading' };
    return isRole(response) && !/^both$/i.test(response)
      ? headingRow
      : addFlag(headingRow, 'titleOrStep');
  }
  // Which line of one cell belongs to which line of the other is not in the file.
  if (label.includes('\n') && response.includes('\n')) return addFlag(row, 'severalLines');
  if (!hasLetter(label)) return addFlag(row, 'possibleStep');
  return { ...row, type: 'step', text: removeLeader(row.text) || row.text };
}

function readLoneCell(line, list) {
  const { text: cell, role, number, followsGap } = line;
  const parts = cell.parts ?? [cell];
  const isMerged = list.isSingleCell || cell.columnIndex + cell.columnSpan > list.responseIndex;
  const cellStyle = list.emphasis?.getHeadingStyle(cell, isMerged);

  const [firstRow, ...otherRows] = parts.flatMap((part, index) => {
    if (isGrid(part)) return list.getGridRows(part);
    return index === 0
      ? readParagraph({ ...part, followsGap }, role ? null : cellStyle)
      : readParagraph(part, getHeadingStyle(part));
  });
  const row = {
    ...firstRow,
    text: prefixNumber(line, firstRow.text),
    role: [role?.text, firstRow.role].filter(Boolean).join(' '),
    source: joinCellTexts([number?.text, role?.text, firstRow.source]),
  };
  const isRemark = isMerged || cellStyle || isProse(row.text);
  const lacksResponse =
    list.responseIndex !== undefined && !isRemark && row.type === 'text' && row.flags.length === 0;
  return [lacksResponse ? addFlag(row, 'missingResponse') : row, ...otherRows];
}

/** Returns the rows of the pictures, footnotes and inner tables of Word `cells`. */
export const readAttachedParts = (cells, getGridRows) =>
  cells
    .flatMap((cell) => cell?.parts ?? [])
    .filter((part) => isGrid(part) || part.type)
    .flatMap((part) => (isGrid(part) ? getGridRows(part) : readParagraph(part)));

function readMainRow(line, list) {
  const { type, text, response, role, number, timer, link } = line;
  if (type) return readTypedLine(line, list);
  if (text?.text && response) return readPair(line, list);
  if (timer || link) return createLineRow(line, timer ? 'step' : 'text');
  const row = createLineRow(line, 'text');
  if (response?.text) return addFlag(row, 'missingChallenge');
  return role || number ? row : [];
}

/** Returns the rows of the challenge and response of `line`. An empty cell stays empty. */
export function readListLine(line, list) {
  const { type, text, response, timer, link, cells } = line;
  const isLone = text && !type && !response && !timer && !link;
  const rows = isLone ? readLoneCell(line, list) : [readMainRow(line, list)].flat();
  if (!cells[0].parts) return rows;
  const unreadCells = cells.filter((cell) => !isLone || cell !== text);
  return [...rows, ...readAttachedParts(unreadCells, list.getGridRows)];
}
