import { joinRuns } from '../office/joinRuns.js';
import { listPictures, MISSING_PICTURE } from '../office/pictures.js';
import { findChild, joinParagraphTexts, listDescendants } from '../office/xmlTree.js';
import { createParagraph, isGrid } from '../sourceParts.js';
import { applyProperties, getChildValue, isLeader } from './wordStyles.js';

const FIXED_TEXTS = { tab: '\t', ptab: '\t', br: '\n', cr: '\n', noBreakHyphen: '-' };
const PAGE_FIELD_PATTERN = /^\s*(PAGE|NUMPAGES)\b/;
const SHAPE = { type: 'text', isOmitted: true, flags: [{ code: 'shape' }] };

/** Returns the children to read. Word stores newer content twice, and readers use one copy. */
export const listContentChildren = (element) =>
  element.name === 'AlternateContent' ? element.children.slice(-1) : element.children;

function flagTextBox([firstPart, ...otherParts]) {
  if (!firstPart) return [];
  const flags = [{ code: 'textBox' }];
  const paragraph = isGrid(firstPart) ? firstPart.rows[0][0].parts[0] : firstPart;
  paragraph.flags = flags.concat(paragraph.flags ?? []);
  return [firstPart, ...otherParts];
}

function readDrawing(drawing, context) {
  const createPart = (fields) => createParagraph({ ...fields, location: context.location });
  const textBoxes = listDescendants(drawing, 'txbxContent');
  // Detaching the content keeps the pictures of a text box from being listed twice.
  const textParts = textBoxes.flatMap((textBox) =>
    flagTextBox(context.readBlocks(textBox.children.splice(0), context)),
  );
  const parts = [...listPictures(drawing, context.imagesById).map(createPart), ...textParts];
  if (parts.length > 0) return parts;
  const isGraphic = ['chart', 'relIds', 'OLEObject', 'textpath'].some(
    (name) => listDescendants(drawing, name).length > 0,
  );
  return [createPart(isGraphic ? MISSING_PICTURE : SHAPE)];
}

function getRunFormat(run, paragraphFormat, { getStyleFormat }) {
  const properties = findChild(run, 'rPr');
  const styleFormat = getStyleFormat(getChildValue(properties, 'rStyle'));
  return applyProperties({ ...paragraphFormat, ...styleFormat }, properties);
}

function createRun(text, format) {
  const { isBold, fontSize, fontName, isSuperscript, isHidden, isStruck, isDoubleStruck } = format;
  const concealment = isHidden ? 'hiddenText' : (isStruck || isDoubleStruck) && 'struckText';
  return { text, isBold, fontSize, fontName, isSuperscript, concealment };
}

const joinElementTexts = (element, names, separator) =>
  names.flatMap((name) => listDescendants(element, name).map(({ text }) => text)).join(separator);

function collectFootnote(reference, content, context) {
  const marker = `[${context.countFootnote()}]`;
  // Taking the children out ends a footnote that refers to itself.
  const parts = context.readBlocks(context.findNote(reference)?.children.splice(0) ?? [], context);
  if (parts[0]?.text) parts[0].text = `${marker} ${parts[0].text}`;
  content.attachedParts.push(...parts.map((part) => ({ ...part, type: part.type ?? 'note' })));
  content.runs.push(createRun(` ${marker}`, {}));
}

/** Adds what `element` holds to `content`: `{ runs, flags, attachedParts, hasLeaderTab }`. */
function collectContent(element, format, content, context) {
  const { name, attributes } = element;
  const { runs, flags } = content;

  switch (name) {
    case 't':
      if (!content.isInPageNumber) runs.push(createRun(element.text, format));
      break;
    case 'pPr':
    case 'rPr':
      break;
    case 'tab':
    case 'ptab':
    case 'br':
    case 'cr':
    case 'noBreakHyphen':
      content.hasLeaderTab ||= isLeader(element);
      runs.push(createRun(FIXED_TEXTS[name], format));
      break;
    case 'sym': {
      // The private use offset marks the symbol as unknown unless its font translates it.
      const character = String.fromCharCode(0xf000 | parseInt(attributes['w:char'], 16));
      runs.push(createRun(character, { ...format, fontName: attributes['w:font'] }));
      break;
    }
    case 'instrText':
      content.isInPageNumber ||= PAGE_FIELD_PATTERN.test(element.text);
      break;
    case 'fldChar':
      content.isInPageNumber &&= attributes['w:fldCharType'] !== 'end';
      break;
    case 'del':
    case 'moveFrom':
      flags.push({
        code: 'trackedChange',
        detail: joinElementTexts(element, ['delText', 't'], ''),
      });
      break;
    case 'oMath':
      flags.push({ code: 'equation' });
      runs.push(createRun(joinElementTexts(element, ['t'], ' '), format));
      break;
    case 'commentReference':
      flags.push({ code: 'comment', detail: joinParagraphTexts(context.findNote(element)) });
      break;
    case 'footnoteReference':
    case 'endnoteReference':
      collectFootnote(element, content, context);
      break;
    case 'drawing':
    case 'pict':
    case 'object':
      content.attachedParts.push(...readDrawing(element, context));
      break;
    default: {
      if (name === 'ins' || name === 'moveTo') flags.push({ code: 'trackedChange' });
      const childFormat = name === 'r' ? getRunFormat(element, format, context) : format;
      for (const child of listContentChildren(element)) {
        collectContent(child, childFormat, content, context);
      }
    }
  }
}

/** Returns the paragraph, unless it is blank, followed by its pictures, text boxes and footnotes. */
export function readWordParagraph(element, context) {
  const properties = findChild(element, 'pPr');
  const styleFormat = context.getStyleFormat(getChildValue(properties, 'pStyle'));
  const format = applyProperties({ ...styleFormat }, properties);
  const content = { runs: [], flags: [], attachedParts: [], hasLeaderTab: format.hasLeaderTab };
  collectContent(element, styleFormat, content, context);

  const { text, flags, segments } = joinRuns(content.runs);
  const isDeleted = text === '' && content.flags.length > 0;
  const { label, isBullet } = isDeleted ? {} : context.countListItem(format);
  if (text === '' && !isDeleted) return content.attachedParts;

  const visibleRuns = content.runs.filter((run) => run.text.trim() !== '');
  const prefix = label ? `${label} ` : '';
  const paragraph = {
    text: prefix + text,
    segments: segments?.with(0, prefix + segments[0].trimStart()),
    location: context.location,
    style: {
      isBold: visibleRuns.every((run) => run.isBold),
      fontSize: visibleRuns[0]?.fontSize ?? 0,
      fill: format.fill ?? null,
      outlineLevel: format.outlineLevel,
    },
    flags: [...content.flags, ...flags],
    type: format.isContents || isDeleted ? 'text' : undefined,
    isOmitted: isDeleted,
    listLevel: isBullet ? format.listLevel : undefined,
    hasLeaderTab: content.hasLeaderTab,
  };
  return [paragraph, ...content.attachedParts];
}
