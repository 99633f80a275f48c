import { findChild, listChildren } from '../office/xmlTree.js';

const BODY_OUTLINE_LEVEL = '9';
const NO_FILL_VALUES = [undefined, 'auto', 'FFFFFF'];
const OFF_VALUES = ['0', 'false', 'off', 'none'];

/** Returns `w:val` of the child `name`. */
export const getChildValue = (element, name) => findChild(element, name)?.attributes['w:val'];

const isOn = (attributes) => !OFF_VALUES.includes(attributes['w:val']);

export const isLeader = ({ attributes }) => ![undefined, 'none'].includes(attributes['w:leader']);

/** Sets on `format` what the `rPr`, `pPr` or `tcPr` element `properties` states, and returns it. */
export function applyProperties(format, properties) {
  for (const property of properties?.children ?? []) {
    const { attributes } = property;
    switch (property.name) {
      case 'b':
        format.isBold = isOn(attributes);
        break;
      case 'sz':
        format.fontSize = attributes['w:val'] / 2;
        break;
      case 'rFonts':
        format.fontName = attributes['w:ascii'] ?? format.fontName;
        break;
      case 'vanish':
        format.isHidden = isOn(attributes);
        break;
      case 'strike':
        format.isStruck = isOn(attributes);
        break;
      case 'dstrike':
        format.isDoubleStruck = isOn(attributes);
        break;
      case 'vertAlign':
        format.isSuperscript = attributes['w:val'] === 'superscript';
        break;
      case 'shd':
        format.fill = NO_FILL_VALUES.includes(attributes['w:fill']) ? null : attributes['w:fill'];
        break;
      case 'tabs':
        format.hasLeaderTab ||= property.children.some(isLeader);
        break;
      case 'outlineLvl':
        format.outlineLevel =
          attributes['w:val'] === BODY_OUTLINE_LEVEL ? undefined : Number(attributes['w:val']) + 1;
        break;
      case 'numPr':
        format.listId = getChildValue(property, 'numId') ?? format.listId;
        format.listLevel = Number(getChildValue(property, 'ilvl') ?? 0);
        break;
    }
  }
  return format;
}

// Built-in styles have these names in every language of Word.
function getNamedFormat(styleName = '') {
  const headingLevel = /^heading (\d)$/i.exec(styleName)?.[1];
  if (headingLevel) return { outlineLevel: Number(headingLevel) };
  if (/^title$/i.test(styleName)) return { outlineLevel: 0 };
  return /^(toc \d|table of figures)$/i.test(styleName) ? { isContents: true } : {};
}

/** Returns `getStyleFormat(styleId)`, whose result includes what the style inherits. */
export function createStyleResolver(stylesRoot) {
  const stylesById = new Map(
    listChildren(stylesRoot, 'style').map((style) => [style.attributes['w:styleId'], style]),
  );
  const formatsById = new Map();

  return function getStyleFormat(styleId) {
    if (formatsById.has(styleId)) return formatsById.get(styleId);
    const style = stylesById.get(styleId);
    const format = {};
    // Stored before the recursion, which ends a cycle of `basedOn`.
    formatsById.set(styleId, format);
    Object.assign(format, getStyleFormat(getChildValue(style, 'basedOn')));
    applyProperties(format, findChild(style, 'rPr'));
    applyProperties(format, findChild(style, 'pPr'));
    return Object.assign(format, getNamedFormat(getChildValue(style, 'name')));
  };
}
