import { getMatchingFraction, groupItems } from '../../lists.js';
import { splitLine } from './splitLine.js';
import { canBeTitle, countWords, isResponse } from './vocabulary.js';

const SAMPLE_LINE_COUNT = 500;
const MAX_MERGED_TITLE_WORD_COUNT = 6;
// Alternating row colors each fill about half of the steps.
const MIN_BODY_FRACTION = 0.4;

/**
 * Infers how a list sets its titles apart, since one sheet is all bold and another is striped.
 * `lines` holds `{ text, response, followsGap }`, where the first two are cells.
 */
export function inferEmphasis(lines) {
  const sampleLines = lines.slice(0, SAMPLE_LINE_COUNT).filter(({ text }) => text);
  const stepStyles = sampleLines
    .filter(({ text, response }) => response || splitLine(text.text).response)
    .map(({ text }) => text.style);
  const isUsual = (isMatch) => getMatchingFraction(stepStyles, isMatch) >= MIN_BODY_FRACTION;
  const isBodyBold = getMatchingFraction(stepStyles, ({ isBold }) => isBold) > 0.5;
  const bodyFontSize = Math.max(...stepStyles.map(({ fontSize }) => fontSize), 0) || Infinity;

  const headingFills = new Set();
  const titleFills = new Set();
  for (const [fill, fillLines] of groupItems(lines, ({ text }) => text?.style.fill)) {
    if (!fill || isUsual((style) => style.fill === fill && stepStyles.length > 2)) continue;
    headingFills.add(fill);
    const isSeparated = ({ response, followsGap }) => !response || followsGap;
    if (getMatchingFraction(fillLines, isSeparated) >= 0.5) titleFills.add(fill);
  }

  const isColorSample = (line) =>
    line?.response &&
    !line.role &&
    headingFills.has(line.text?.style.fill) &&
    line.text.style.fill !== line.response.style.fill &&
    !isResponse(line.response.text);
  const legendLines = new Set(
    lines.filter(
      (line, index) =>
        isColorSample(line) &&
        [lines[index - 1], lines[index + 1]].some(
          (other) => isColorSample(other) && other.text.style.fill !== line.text.style.fill,
        ),
    ),
  );

  return {
    /** Whether `line` is one of several in a row that each show another fill in their first cell. */
    isLegend: (line) => legendLines.has(line),

    /** Returns the heading style of a cell that is alone in its row, or null. */
    getHeadingStyle({ text, style: { fill, isBold, fontSize, outlineLevel } }, isMerged) {
      if (headingFills.has(fill)) return { box: fill };
      if (outlineLevel !== undefined) return { outlineLevel };
      const isEmphasized = (isBold && !isBodyBold) || fontSize > bodyFontSize;
      if (isMerged && (isEmphasized || countWords(text) <= MAX_MERGED_TITLE_WORD_COUNT)) {
        return { box: `merged ${isEmphasized}` };
      }
      return isEmphasized ? { fontSize } : null;
    },

    /** Returns `{ headingStyle }` for two cells that only resemble a step, or null. */
    findPairHeading(line) {
      const { text, style } = line.text;
      const hasTitleFill = titleFills.has(style.fill);
      const namesColumns = line === lines[0] && style.isBold && !isBodyBold;
      if (!hasTitleFill && !namesColumns) return null;
      if (line.role || isResponse(line.response.text) || !canBeTitle(text)) return null;
      return { headingStyle: hasTitleFill ? { box: style.fill } : null };
    },
  };
}
