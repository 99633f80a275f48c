// No spreadsheet library gives formatted numbers, merges, bold, struck-out text and pictures together.
import { FailureError } from '../../failure.js';
import { listMarginParts } from '../office/listMarginParts.js';
import { openOfficeFile } from '../office/openOfficeFile.js';
import { findChild, listChildren } from '../office/xmlTree.js';
import { isTrueValue, readCellStyles } from './excelStyles.js';
import { listStringRuns } from './readExcelCell.js';
import { readExcelSheet } from './readExcelSheet.js';

export async function readExcel(bytes, timeSlicer) {
  const officeFile = await openOfficeFile(bytes, timeSlicer);
  const root = await officeFile.readXml(officeFile.mainPath);
  if (root.name !== 'workbook') throw new FailureError('sourceDamaged');
  const relationships = await officeFile.readRelationships(officeFile.mainPath);
  const readPart = (type) => officeFile.readRelatedXml(relationships, type);
  const workbook = {
    styles: readCellStyles(await readPart('styles')),
    sharedStrings: listChildren(await readPart('sharedStrings'), 'si').map(listStringRuns),
    uses1904Dates: isTrueValue(findChild(root, 'workbookPr')?.attributes.date1904),
  };

  const sheets = [];
  for (const { attributes } of listChildren(findChild(root, 'sheets'), 'sheet')) {
    const { name = '', state = 'visible' } = attributes;
    const path = relationships.find(({ id }) => id === attributes['r:id'])?.path;
    const isHidden = state !== 'visible';
    sheets.push(await readExcelSheet(officeFile, { name, path, isHidden }, workbook));
  }
  return {
    sheets: sheets.map(({ grid }) => grid),
    marginParts: listMarginParts(sheets.flatMap(({ marginParagraphs }) => marginParagraphs)),
  };
}
