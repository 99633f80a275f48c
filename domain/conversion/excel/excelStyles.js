import { findChild, listChildren } from '../office/xmlTree.js';

// ECMA-376 part 1, 18.8.30. Formats 14 and 22 follow the computer's locale, so ISO 8601 stands in.
const BUILT_IN_NUMBER_FORMATS = {
  1: '0',
  2: '0.00',
  3: '#,##0',
  4: '#,##0.00',
  9: '0%',
  10: '0.00%',
  11: '0.00E+00',
  12: '# ?/?',
  13: '# ??/??',
  14: 'yyyy-mm-dd',
  15: 'd-mmm-yy',
  16: 'd-mmm',
  17: 'mmm-yy',
  18: 'h:mm AM/PM',
  19: 'h:mm:ss AM/PM',
  20: 'h:mm',
  21: 'h:mm:ss',
  22: 'yyyy-mm-dd h:mm',
  37: '#,##0 ;(#,##0)',
  38: '#,##0 ;(#,##0)',
  39: '#,##0.00;(#,##0.00)',
  40: '#,##0.00;(#,##0.00)',
  45: 'mm:ss',
  46: '[h]:mm:ss',
  47: 'mm:ss.0',
  48: '##0.0E+0',
};

export const isTrueValue = (value) => value === '1' || value === 'true';

/** Reads a cell's `font` or a run's `rPr`. */
export function readFont(font) {
  const getValue = (name) => findChild(font, name)?.attributes.val;
  const isSet = (name) => Boolean(findChild(font, name)) && isTrueValue(getValue(name) ?? '1');
  return {
    isBold: isSet('b'),
    fontSize: Number(getValue('sz') ?? 0),
    fontName: getValue('name') ?? getValue('rFont'),
    isSuperscript: getValue('vertAlign') === 'superscript',
    concealment: isSet('strike') && 'struckText',
  };
}

function readFill(fill) {
  const pattern = findChild(fill, 'patternFill');
  const { rgb, theme, indexed, tint } = findChild(pattern, 'fgColor')?.attributes ?? {};
  const isWhite = rgb?.endsWith('FFFFFF') || indexed === '9' || (theme === '0' && !tint);
  const isSolid = pattern?.attributes.patternType === 'solid';
  return isSolid && !isWhite ? [rgb, theme, indexed, tint].join() : null;
}

/** Returns the style of each style index: its font's fields, `fill` and `numberFormat`. */
export function readCellStyles(stylesRoot) {
  const listItems = (listName, itemName) => listChildren(findChild(stylesRoot, listName), itemName);
  const fonts = listItems('fonts', 'font');
  const fills = listItems('fills', 'fill');
  const numberFormats = new Map(Object.entries(BUILT_IN_NUMBER_FORMATS));
  for (const { attributes } of listItems('numFmts', 'numFmt')) {
    numberFormats.set(attributes.numFmtId, attributes.formatCode);
  }

  return listItems('cellXfs', 'xf').map(({ attributes: { fontId = 0, fillId = 0, numFmtId } }) => ({
    ...readFont(fonts[fontId]),
    fill: readFill(fills[fillId]),
    numberFormat: numberFormats.get(numFmtId),
  }));
}
