// The spreadsheet writers that run on a phone cannot write pictures or drop-down lists.
import { formatCellAddress, formatColumnName } from '../cellAddress.js';
import { MAX_LINE_COUNT } from '../limits.js';
import {
  formatRelationships,
  joinXml,
  RELATIONSHIP_URL,
  SCHEMA_URL,
  writeOfficeFile,
} from '../office/writeOfficeFile.js';
import { escapeXml } from '../office/writeZip.js';

const NAMESPACES = `xmlns="${SCHEMA_URL}/spreadsheetml/2006/main" xmlns:r="${RELATIONSHIP_URL}"`;
const DEFAULT_COLUMN_WIDTH = 10;
const PICTURE_HEIGHT_POINTS = 90;
const EMUS_PER_POINT = 12_700;
const BOLD_RUN_XML = '<rPr><b/><sz val="11"/><rFont val="Calibri"/></rPr>';
const STYLE_INDEXES = { plain: 1, header: 2, emphasized: 3 };

// Number format 49 is Text, so that Excel keeps a typed 2.10, 0021 or =A1 as it is.
const formatCellStyle = (fontId, fillId) =>
  `<xf numFmtId="49" fontId="${fontId}" fillId="${fillId}" borderId="0" xfId="0" applyNumberFormat="1" applyFont="1" applyFill="1" applyAlignment="1"><alignment vertical="top" wrapText="1"/></xf>`;
const formatFont = (weight, color) =>
  `<font>${weight}<sz val="11"/><color rgb="FF${color}"/><name val="Calibri"/></font>`;
const formatFill = (color) =>
  `<fill><patternFill patternType="solid"><fgColor rgb="FF${color}"/></patternFill></fill>`;

const STYLES_XML = `<styleSheet ${NAMESPACES}>
<fonts count="3">${formatFont('', '000000')}${formatFont('<b/>', 'FFFFFF')}${formatFont('<b/>', '000000')}</fonts>
<fills count="4"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill>${formatFill('2B6CB0')}${formatFill('EBF8FF')}</fills>
<borders count="1"><border/></borders>
<cellStyleXfs count="1"><xf/></cellStyleXfs>
<cellXfs count="4"><xf/>${formatCellStyle(0, 0)}${formatCellStyle(1, 2)}${formatCellStyle(2, 3)}</cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

function formatSpans(spans) {
  const formatText = ({ text }) =>
    `<t xml:space="preserve">${escapeXml(text).replace(/_(?=x[\dA-F]{4}_)/gi, '_x005F_')}</t>`;
  const formatRun = (span) => `<r>${span.bold ? BOLD_RUN_XML : ''}${formatText(span)}</r>`;
  const isPlain = spans.length === 1 && !spans[0].bold;
  return joinXml(spans, isPlain ? formatText : formatRun);
}

function formatRow({ values, style = 'plain', image }, rowIndex) {
  const cells = joinXml(values, (spans, columnIndex) => {
    const attributes = `r="${formatCellAddress({ rowIndex, columnIndex })}" s="${STYLE_INDEXES[style]}"`;
    if (!spans[0]?.text) return style === 'plain' ? '' : `<c ${attributes}/>`;
    return `<c ${attributes} t="inlineStr"><is>${formatSpans(spans)}</is></c>`;
  });
  const height = image ? ` ht="${PICTURE_HEIGHT_POINTS}" customHeight="1"` : '';
  return `<row r="${rowIndex + 1}"${height}>${cells}</row>`;
}

function formatChoices({ choices }, columnIndex) {
  if (!choices) return '';
  const name = formatColumnName(columnIndex);
  return `<dataValidation type="list" allowBlank="1" sqref="${name}2:${name}${MAX_LINE_COUNT}"><formula1>"${choices}"</formula1></dataValidation>`;
}

function formatSheet({ columns, rows }, hasDrawing) {
  const widths = joinXml(columns, ({ title, width }, index) => {
    const columnWidth = width ?? Math.max(DEFAULT_COLUMN_WIDTH, title.length + 4);
    return `<col min="${index + 1}" max="${index + 1}" width="${columnWidth}" style="${STYLE_INDEXES.plain}" customWidth="1"/>`;
  });
  const header = { values: columns.map(({ title }) => [{ text: title }]), style: 'header' };
  const choices = joinXml(columns, formatChoices);
  return `<worksheet ${NAMESPACES}>
<sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>
<cols>${widths}</cols>
<sheetData>${joinXml([header, ...rows], formatRow)}</sheetData>
${choices && `<dataValidations>${choices}</dataValidations>`}${hasDrawing ? '<drawing r:id="rId0"/>' : ''}</worksheet>`;
}

function formatAnchor({ image, rowIndex, columnIndex }, index) {
  const height = (PICTURE_HEIGHT_POINTS - 4) * EMUS_PER_POINT;
  const extent = `cx="${Math.round((height * image.width) / image.height)}" cy="${height}"`;
  return `<oneCellAnchor><from><col>${columnIndex}</col><colOff>0</colOff><row>${rowIndex}</row><rowOff>${2 * EMUS_PER_POINT}</rowOff></from><ext ${extent}/>
<pic><nvPicPr><cNvPr id="${index + 1}" name="Picture ${index + 1}"/><cNvPicPr/></nvPicPr>
<blipFill><a:blip r:embed="rId${index}"/><a:stretch><a:fillRect/></a:stretch></blipFill>
<spPr><a:prstGeom prst="rect"><a:avLst/></a:prstGeom></spPr></pic><clientData/></oneCellAnchor>`;
}

function listSheetParts(sheet, sheetIndex) {
  const fileName = `sheet${sheetIndex + 1}.xml`;
  const pictures = sheet.rows.flatMap(({ image }, index) => {
    if (!image) return [];
    const path = `media/image${sheetIndex}-${index}.${image.extension}`;
    return { image, path, rowIndex: index + 1, columnIndex: sheet.pictureColumnIndex };
  });
  const sheetPart = {
    path: `xl/worksheets/${fileName}`,
    content: formatSheet(sheet, pictures.length > 0),
    contentType: 'spreadsheetml.worksheet',
  };
  if (pictures.length === 0) return [sheetPart];

  const drawing = `<wsDr xmlns="${SCHEMA_URL}/drawingml/2006/spreadsheetDrawing" xmlns:a="${SCHEMA_URL}/drawingml/2006/main" xmlns:r="${RELATIONSHIP_URL}">${joinXml(pictures, formatAnchor)}</wsDr>`;
  return [
    sheetPart,
    {
      path: `xl/worksheets/_rels/${fileName}.rels`,
      content: formatRelationships([['drawing', `../drawings/${fileName}`]]),
    },
    { path: `xl/drawings/${fileName}`, content: drawing, contentType: 'drawing' },
    {
      path: `xl/drawings/_rels/${fileName}.rels`,
      content: formatRelationships(pictures.map(({ path }) => ['image', `../${path}`])),
    },
    ...pictures.map(({ path, image }) => ({ path: `xl/${path}`, content: image.bytes })),
  ];
}

/**
 * Resolves to the bytes of a workbook in which every cell is text. A sheet is
 * `{ name, columns, rows, pictureColumnIndex }`, a row is `{ values, style, image }`, and a value is
 * a list of `{ text, bold }` spans.
 */
export function writeXlsx(sheets) {
  const sheetList = joinXml(
    sheets,
    ({ name }, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index}"/>`,
  );
  const relationships = sheets.map((_, index) => ['worksheet', `worksheets/sheet${index + 1}.xml`]);
  return writeOfficeFile([
    {
      path: 'xl/workbook.xml',
      content: `<workbook ${NAMESPACES}><bookViews><workbookView/></bookViews><sheets>${sheetList}</sheets></workbook>`,
      contentType: 'spreadsheetml.sheet.main',
    },
    {
      path: 'xl/_rels/workbook.xml.rels',
      content: formatRelationships([...relationships, ['styles', 'styles.xml']]),
    },
    { path: 'xl/styles.xml', content: STYLES_XML, contentType: 'spreadsheetml.styles' },
    ...sheets.flatMap(listSheetParts),
  ]);
}
