import { getMatchingFraction } from '../lists.js';

// `segments` is the text of a paragraph or cell, split where its weight changes: plain, bold, plain
// and so on. It is undefined when nothing is bold.

const MIN_USUAL_BOLD_FRACTION = 0.9;

/**
 * Returns `text` as `{ text, bold }` spans. `text` is a part of the joined `segments`, or all of them
 * after a prefix. Any other text, such as one that the user has rewritten, is plain.
 */
export function listSpans(text, segments = []) {
  const sourceText = segments.join('');
  const isPart = sourceText.includes(text);
  if (!sourceText || (!isPart && !text.endsWith(sourceText))) return [{ text, bold: false }];

  let startIndex = 0;
  let endIndex = isPart ? -sourceText.indexOf(text) : text.length - sourceText.length;
  return segments.flatMap((segment, index) => {
    endIndex += segment.length;
    const spanText = text.slice(startIndex, Math.max(endIndex, 0));
    startIndex += spanText.length;
    return spanText ? { text: spanText, bold: index % 2 === 1 } : [];
  });
}

/** Bold sets a challenge apart only in a file that has plain ones too. */
export function removeUsualBold(rows) {
  const isStep = ({ type }) => type === 'step';
  const isBold = ({ text, segments }) => segments && listSpans(text, segments).at(-1)?.bold;
  if (getMatchingFraction(rows.filter(isStep), isBold) < MIN_USUAL_BOLD_FRACTION) return rows;
  return rows.map((row) => (isStep(row) ? { ...row, segments: undefined } : row));
}
