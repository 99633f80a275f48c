import { formatCellAddress } from '../../domain/conversion/cellAddress.js';
import {
  formatRelationships,
  joinXml,
  writeOfficeFile,
} from '../../domain/conversion/office/writeOfficeFile.js';
import { escapeXml } from '../../domain/conversion/office/writeZip.js';

/** Returns `getIndex(value)`, which numbers values in the order of their first use, and `values`. */
function createIndex(...initialValues) {
  const indexes = new Map(initialValues.map((value, index) => [value, index]));
  return {
    getIndex: (value) => indexes.get(value) ?? indexes.set(value, indexes.size).get(value),
    listValues: () => [...indexes.keys()],
  };
}

function formatStyles(styles) {
  const formatFill = ({ fill }) =>
    `<fill><patternFill patternType="${fill ? 'solid' : 'none'}"><fgColor rgb="FF${fill}"/></patternFill></fill>`;
  const formatNumberFormat = ({ format = 'General' }, index) =>
    `<numFmt numFmtId="${200 + index}" formatCode="${escapeXml(format)}"/>`;
  return `<styleSheet><numFmts>${joinXml(styles, formatNumberFormat)}</numFmts>
<fonts>${joinXml(styles, ({ font = '' }) => `<font>${font}</font>`)}</fonts>
<fills>${joinXml(styles, formatFill)}</fills>
<cellXfs>${joinXml(styles, (_, index) => `<xf numFmtId="${200 + index}" fontId="${index}" fillId="${index}"/>`)}</cellXfs></styleSheet>`;
}

/**
 * Resolves to the bytes of a workbook. A sheet is `{ name, rows, state, trailingXml }`. A cell is a
 * string, a number, or `{ value, format, font, fill, type }`, where `font` is XML such as `<b/>`.
 */
export function buildExcelFile(...sheets) {
  const strings = createIndex();
  const styles = createIndex('{}');

  function formatCell(cell, position) {
    const { value, type, ...style } = typeof cell === 'object' ? cell : { value: cell };
    const attributes = `r="${formatCellAddress(position)}" s="${styles.getIndex(JSON.stringify(style))}"`;
    if (value === '') return `<c ${attributes}/>`;
    return typeof value === 'string' && !type
      ? `<c ${attributes} t="s"><v>${strings.getIndex(value)}</v></c>`
      : `<c ${attributes} t="${type ?? 'n'}"><v>${value}</v></c>`;
  }
  const formatRow = (cells, rowIndex) =>
    `<row r="${rowIndex + 1}">${joinXml(cells, (cell, columnIndex) => formatCell(cell, { rowIndex, columnIndex }))}</row>`;
  const sheetParts = sheets.map(({ rows, trailingXml = '' }, index) => ({
    path: `xl/sheet${index}.xml`,
    content: `<worksheet><sheetData>${joinXml(rows, formatRow)}</sheetData>${trailingXml}</worksheet>`,
  }));
  const formatSheetEntry = ({ name = 'Sheet1', state = 'visible' }, index) =>
    `<sheet name="${name}" state="${state}" r:id="rId${index}"/>`;

  return writeOfficeFile([
    {
      path: 'xl/workbook.xml',
      content: `<workbook><sheets>${joinXml(sheets, formatSheetEntry)}</sheets></workbook>`,
    },
    {
      path: 'xl/_rels/workbook.xml.rels',
      content: formatRelationships([
        ...sheets.map((_, index) => ['worksheet', `sheet${index}.xml`]),
        ['styles', 'styles.xml'],
        ['sharedStrings', 'strings.xml'],
      ]),
    },
    { path: 'xl/styles.xml', content: formatStyles(styles.listValues().map(JSON.parse)) },
    {
      path: 'xl/strings.xml',
      content: `<sst>${joinXml(strings.listValues(), (text) => `<si><t>${escapeXml(text)}</t></si>`)}</sst>`,
    },
    ...sheetParts,
  ]);
}
