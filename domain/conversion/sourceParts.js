// The Word, Excel and CSV readers describe what a file shows, and layout/ decides what it means.
// They return parts. A part is a paragraph or a grid:
//
// paragraph  { text, location, style, flags }, and optionally `image` ({ bytes, extension }),
//            `type` (a row type that the file states), `listLevel`, `hasLeaderTab` and `segments`
//            (see boldText.js)
// grid       { name, rows, pageBreaks, attachments }. `rows` holds the non-empty cells of each
//            non-empty row; `attachments` are the cell-anchored pictures and text boxes of a sheet
// cell       a paragraph with { rowIndex, columnIndex, rowSpan, columnSpan }, and in Word `parts`
// location   { gridName, rowIndex, columnIndex }, { paragraphNumber }, { lineNumber } or { area }

export const PLAIN_STYLE = { isBold: false, fontSize: 0, fill: null };
export const NO_FLAGS = Object.freeze([]);

const UNUSUAL_CHARACTER_PATTERN = /[^ -~]/;
// Characters that XML forbids, then those that have no width.
const INVISIBLE_CHARACTER_PATTERN = /[\0-\x08\x0E-\x1F\uFFFE\uFFFF\xAD\u200B\uFEFF]/g;

export function normalizeCharacters(text) {
  if (!UNUSUAL_CHARACTER_PATTERN.test(text)) return text;
  return text
    .normalize('NFC')
    .replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n')
    .replace(/[\xA0\u2000-\u200A\u202F]/g, ' ')
    .replace(INVISIBLE_CHARACTER_PATTERN, '');
}

export const cleanText = (text) => normalizeCharacters(text).trim();

export const createParagraph = (fields) => ({
  text: '',
  style: PLAIN_STYLE,
  flags: NO_FLAGS,
  ...fields,
});

export const createCell = (text, location, style = PLAIN_STYLE) => ({
  text,
  location,
  style,
  flags: NO_FLAGS,
  rowIndex: location.rowIndex,
  columnIndex: location.columnIndex,
  rowSpan: 1,
  columnSpan: 1,
});

export const createGrid = (fields) => ({ name: '', pageBreaks: [], attachments: [], ...fields });

export const isGrid = (part) => part.rows !== undefined;
