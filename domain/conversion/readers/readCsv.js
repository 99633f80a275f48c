import Papa from 'papaparse';
import { FailureError } from '../../failure.js';
import { assertLineCount, MAX_LINE_COUNT } from '../limits.js';
import { cleanText, createCell, createGrid } from '../sourceParts.js';
import { decodeText } from './decodeText.js';

// In the order of preference, since a comma is the likeliest to be part of the text.
const DELIMITERS = ['\t', ';', ','];
const SAMPLE_ROW_COUNT = 200;
// Excel reads a first line such as "sep=;" as the delimiter.
const DELIMITER_LINE_PATTERN = /^sep=(.)\n/i;

// Papa's own guess needs two fields a row on average, which one title row defeats.
function findDelimiter(text) {
  const splitRowCounts = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse(text, { delimiter, preview: SAMPLE_ROW_COUNT });
    return data.filter((fields) => fields.length > 1).length;
  });
  return DELIMITERS[splitRowCounts.indexOf(Math.max(...splitRowCounts))];
}

export function readCsv(bytes) {
  const fileText = decodeText(bytes).replace(/\r\n?/g, '\n');
  const text = fileText.replace(DELIMITER_LINE_PATTERN, '');
  const { data, errors } = Papa.parse(text, {
    delimiter: DELIMITER_LINE_PATTERN.exec(fileText)?.[1] ?? findDelimiter(text),
    preview: MAX_LINE_COUNT + 1,
  });
  assertLineCount(data.length);
  if (errors.length > 0) throw new FailureError('unclosedQuote', { rowNumber: errors[0].row + 1 });

  const rows = data.map((fields, rowIndex) =>
    fields.flatMap((field, columnIndex) => {
      const cellText = cleanText(field);
      return cellText ? createCell(cellText, { gridName: '', rowIndex, columnIndex }) : [];
    }),
  );
  return { sheets: [createGrid({ rows: rows.filter((cells) => cells.length > 0) })] };
}
