import { parseCellAddress } from '../cellAddress.js';
import { assertLineCount } from '../limits.js';
import { listPictures, MISSING_PICTURE, readImages } from '../office/pictures.js';
import {
  findChild,
  joinDescendantTexts,
  joinParagraphTexts,
  listDescendants,
} from '../office/xmlTree.js';
import { cleanText, createCell, createGrid, createParagraph } from '../sourceParts.js';
import { isTrueValue } from './excelStyles.js';
import { readExcelCell } from './readExcelCell.js';

const HIDDEN_FLAG = { code: 'hiddenText' };
// A font, a color, a size, or a field such as the page number.
const MARGIN_CODE_PATTERN = /&(&|"[^"]*"|K\w{6}|\d+|[A-Z])/g;

function addFlag(cell, flag) {
  cell.flags = [...cell.flags, flag];
}

function readRow(row, { gridName, rowIndex }, workbook) {
  const cells = [];
  let columnIndex = -1;
  for (const element of row.children) {
    const address = element.attributes.r;
    columnIndex = address ? parseCellAddress(address).columnIndex : columnIndex + 1;
    if (element.children.length === 0) continue;
    const cell = readExcelCell(element, { gridName, rowIndex, columnIndex }, workbook);
    if (isTrueValue(row.attributes.hidden)) addFlag(cell, HIDDEN_FLAG);
    if (cell.text !== '') cells.push(cell);
  }
  return cells;
}

function flagHiddenColumns(root, rows, isSheetHidden) {
  const hiddenRanges = listDescendants(root, 'col')
    .map(({ attributes }) => attributes)
    .filter(({ hidden }) => isTrueValue(hidden));
  if (!isSheetHidden && hiddenRanges.length === 0) return;
  for (const cell of rows.flat()) {
    const isInRange = ({ min, max }) => cell.columnIndex >= min - 1 && cell.columnIndex < max;
    if (isSheetHidden || hiddenRanges.some(isInRange)) addFlag(cell, HIDDEN_FLAG);
  }
}

function readAnchor(anchor, gridName, imagesById) {
  const [corner] = listDescendants(anchor, 'from');
  const getIndex = (name) => Number(findChild(corner, name)?.text ?? 0);
  const location = { gridName, rowIndex: getIndex('row'), columnIndex: getIndex('col') };
  const text = cleanText(joinParagraphTexts(anchor));
  return [
    ...listPictures(anchor, imagesById),
    ...listDescendants(anchor, 'graphicFrame').map(() => MISSING_PICTURE),
    ...(text ? [{ type: 'text', text, flags: [{ code: 'textBox' }] }] : []),
  ].map((fields) => ({ ...createCell('', location), ...fields }));
}

async function readDrawings(officeFile, relationships, gridName) {
  const { path } = relationships.find(({ type }) => type === 'drawing') ?? {};
  if (!path) return [];
  const imagesById = await readImages(officeFile, await officeFile.readRelationships(path));
  const { children: anchors } = await officeFile.readXml(path);
  return anchors.flatMap((anchor) => readAnchor(anchor, gridName, imagesById));
}

/** Flags each commented cell, and returns an attachment for each comment on an empty cell. */
function attachComments(commentsRoot, gridName, findCell) {
  return listDescendants(commentsRoot, 'comment').flatMap((comment) => {
    const location = { gridName, ...parseCellAddress(comment.attributes.ref) };
    const flag = { code: 'comment', detail: cleanText(joinDescendantTexts(comment)) };
    const cell = findCell(location);
    if (!cell) return { ...createCell('', location), type: 'text', isOmitted: true, flags: [flag] };
    addFlag(cell, flag);
    return [];
  });
}

function applyMerges(root, findCell) {
  for (const { attributes } of listDescendants(root, 'mergeCell')) {
    const [first, last = first] = attributes.ref.split(':').map(parseCellAddress);
    const cell = findCell(first);
    if (!cell) continue;
    cell.rowSpan = last.rowIndex - first.rowIndex + 1;
    cell.columnSpan = last.columnIndex - first.columnIndex + 1;
  }
}

const listMarginParagraphs = (root) =>
  (findChild(root, 'headerFooter')?.children ?? []).map(({ text }) => {
    const shownText = text.replace(MARGIN_CODE_PATTERN, (_, code) => (code === '&' ? '&' : ' '));
    return createParagraph({ text: cleanText(shownText) });
  });

/** Resolves to `{ grid, marginParagraphs }`. */
export async function readExcelSheet(officeFile, { name: gridName, path, isHidden }, workbook) {
  const cellsByRow = new Map();
  let rowIndex = -1;
  const root = await officeFile.readXml(path, {
    streamedName: 'sheetData',
    onChild(row) {
      rowIndex = row.attributes.r ? row.attributes.r - 1 : rowIndex + 1;
      const cells = readRow(row, { gridName, rowIndex }, workbook);
      if (cells.length > 0) assertLineCount(cellsByRow.set(rowIndex, cells).size);
    },
  });

  const rows = [...cellsByRow.values()];
  const findCell = (position) =>
    cellsByRow.get(position.rowIndex)?.find((cell) => cell.columnIndex === position.columnIndex);
  applyMerges(root, findCell);
  flagHiddenColumns(root, rows, isHidden);

  const relationships = await officeFile.readRelationships(path);
  const commentsRoot = await officeFile.readRelatedXml(relationships, 'comments');
  const attachments = [
    ...(await readDrawings(officeFile, relationships, gridName)),
    ...attachComments(commentsRoot, gridName, findCell),
  ];
  const pageBreaks = listDescendants(findChild(root, 'rowBreaks'), 'brk').map(({ attributes }) =>
    Number(attributes.id),
  );
  return {
    grid: createGrid({ name: gridName, rows, pageBreaks, attachments }),
    marginParagraphs: listMarginParagraphs(root),
  };
}
