import Papa from 'papaparse';

// A spreadsheet evaluates a formula, and converts text such as "007", "TRUE" or "Mar 4".
const CONVERTED_CELL_PATTERN =
  /^\s*(?:[=+\-@#']|[^a-df-z]*\d[^a-df-z]*(?:[ap]m)?$|(?:true|false)\s*$|[\d\s./-]*(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*[\d\s,./-]*$)/i;

/** Puts an apostrophe before `text` if a spreadsheet would not keep it as text. */
export const escapeCellText = (text) => (CONVERTED_CELL_PATTERN.test(text) ? `'${text}` : text);

export const unescapeCellText = (cell) => cell.replace(/^'/, '');

/** The byte order mark makes Excel read UTF-8. */
export const formatCsvRows = (cellRows) => `\uFEFF${Papa.unparse(cellRows, { quotes: true })}\r\n`;
