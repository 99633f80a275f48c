import { createRow } from '../rows.js';
import { splitLine } from './splitLine.js';
import { isCondition, isProse, isWholeResponse } from './vocabulary.js';

const MAX_BOXED_TITLE_LENGTH = 160;
const CONCEALMENT_CODES = ['hiddenText', 'struckText', 'cellError'];

/** A line with such a flag may not be what the crew is meant to do, so it is never a step. */
export const hasConcealedText = (flags) =>
  flags.some(({ code }) => CONCEALMENT_CODES.includes(code));

/** Returns what sets a Word paragraph apart as a heading (see applyOutline.js), or null. */
export function getHeadingStyle({ style: { outlineLevel, fill, isBold, fontSize } }) {
  if (outlineLevel !== undefined) return { outlineLevel };
  if (fill) return { box: fill };
  return isBold ? { fontSize } : null;
}

function readLine(line, paragraph, headingStyle) {
  const { location, listLevel, followsGap, segments } = paragraph;
  const { flagCode, ...fields } = hasConcealedText(paragraph.flags)
    ? { type: 'text' }
    : splitLine(line, paragraph);
  const createLineRow = (rowFields, code) =>
    createRow({
      text: line,
      segments,
      source: line,
      location,
      followsGap,
      flags: code ? [...paragraph.flags, { code }] : paragraph.flags,
      ...rowFields,
    });

  // "ENGINE FIRE - IN FLIGHT" is a title, whereas a bold "Thrust - IDLE" is a step.
  const { response } = fields;
  const isDashed = response && /[-–—]$/.test(line.slice(0, -response.length).trimEnd());
  const isClearStep = response && (!isDashed || isWholeResponse(response));
  if (headingStyle?.outlineLevel !== undefined && !isClearStep) {
    return createLineRow({ type: 'heading', headingStyle });
  }
  if (headingStyle && response && !isClearStep) {
    return createLineRow({ type: 'heading', headingStyle }, 'titleOrStep');
  }
  if (fields.type || flagCode) return createLineRow(fields, flagCode);

  const isBullet = listLevel !== undefined;
  if (headingStyle && !isProse(line, headingStyle.box && MAX_BOXED_TITLE_LENGTH)) {
    return createLineRow({ type: 'heading', headingStyle: isBullet ? null : headingStyle });
  }
  return createLineRow(isBullet ? { type: 'listItem', level: listLevel } : {});
}

/** Line breaks separate a step from other steps, callouts and conditions, or only wrap it. */
function areSeparateLines(lines, paragraph) {
  const types = lines.map((line) => splitLine(line, paragraph).type);
  const isComplete = (line, index) => types[index] || isCondition(line) || line.endsWith(':');
  return types.includes('step') && lines.filter(isComplete).length > 1;
}

/** Returns the rows of a paragraph, or of a cell that is alone in its row. */
export function readParagraph(paragraph, headingStyle) {
  const { type, text, image, isOmitted, location, flags } = paragraph;
  if (type) return [createRow({ type, text, image, isOmitted, location, flags })];

  const lines = text.split('\n').flatMap((line) => line.trim() || []);
  return lines.length > 1 && areSeparateLines(lines, paragraph)
    ? lines.map((line) => readLine(line, paragraph, null))
    : [readLine(text, paragraph, headingStyle)];
}
