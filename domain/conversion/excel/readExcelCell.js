import { format as formatNumber, isDateFormat } from 'numfmt';
import { joinRuns } from '../office/joinRuns.js';
import { findChild } from '../office/xmlTree.js';
import { cleanText, createCell, NO_FLAGS, PLAIN_STYLE } from '../sourceParts.js';
import { readFont } from './excelStyles.js';

const DAYS_FROM_1900_TO_1904 = 1462;
const ERROR_FLAGS = [{ code: 'cellError' }];

// Excel writes a carriage return as _x000D_.
const decodeEscapes = (text = '') =>
  text.replace(/_x([\dA-F]{4})_/gi, (_, code) => String.fromCharCode(parseInt(code, 16)));

/** Returns the runs of a shared or inline string. A run without `font` has that of its cell. */
export const listStringRuns = (element) =>
  (element?.children ?? [])
    .filter(({ name }) => name === 't' || name === 'r')
    .map((child) => ({
      text: decodeEscapes((findChild(child, 't') ?? child).text),
      font: findChild(child, 'rPr') && readFont(findChild(child, 'rPr')),
    }));

const formatString = (runs, style) =>
  joinRuns(
    runs.map(({ text, font: { fontName, isBold, isSuperscript, concealment } = style }) => ({
      text,
      fontName,
      isBold,
      isSuperscript,
      concealment,
    })),
  );

/** Returns a number as Excel shows it, so that 85% and 0021 stay as they are. */
function formatNumericValue(value, style, { uses1904Dates }) {
  const { numberFormat = 'General' } = style;
  const isDate = isDateFormat(numberFormat) && /[dy]/i.test(numberFormat);
  const number = Number(value) + (isDate && uses1904Dates ? DAYS_FROM_1900_TO_1904 : 0);
  const text = formatNumber(numberFormat, number, { throws: false });
  if (text.trim() === '') return { text: value, flags: [{ code: 'hiddenText' }] };
  if (/^#+$/.test(text)) return { text: value, flags: ERROR_FLAGS };
  const isoDate = isDate ? formatNumber('yyyy-mm-dd', number) : undefined;
  return { ...formatString([{ text }], style), isoDate };
}

function readContent(element, style, workbook) {
  const value = findChild(element, 'v')?.text ?? '';
  switch (element.attributes.t) {
    case 's':
      return formatString(workbook.sharedStrings[value] ?? [], style);
    case 'inlineStr':
      return formatString(listStringRuns(findChild(element, 'is')), style);
    case 'str':
    case 'd':
      return formatString([{ text: decodeEscapes(value) }], style);
    case 'b':
      return { text: value === '1' ? 'TRUE' : 'FALSE', flags: NO_FLAGS };
    case 'e':
      return { text: value, flags: ERROR_FLAGS };
    default: {
      if (value !== '') return formatNumericValue(value, style, workbook);
      const formula = findChild(element, 'f');
      return { text: formula ? cleanText(`=${formula.text}`) : '', flags: ERROR_FLAGS };
    }
  }
}

/** Returns the cell of a `c` element, with `isoDate` when it holds a date. */
export function readExcelCell(element, location, workbook) {
  const style = workbook.styles[element.attributes.s ?? 0] ?? PLAIN_STYLE;
  const { text, flags, segments, isoDate } = readContent(element, style, workbook);
  const cell = createCell(text, location, style);
  cell.flags = flags;
  if (segments) cell.segments = segments;
  if (isoDate) cell.isoDate = isoDate;
  return cell;
}
