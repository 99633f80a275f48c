// The words for the defects of writePackage. The scripts import this file in plain Node.
import { formatCellAddress } from '../../domain/conversion/cellAddress.js';
import { MAX_LEVEL } from '../../domain/conversion/limits.js';
import {
  DOCUMENT_TABS,
  listTitles,
  PROCEDURE_COLUMNS,
  RECORD_SHEETS,
  ROW_TYPES,
} from '../../domain/conversion/workbook/columns.js';
import { describeDefect } from '../packages/defectMessages.js';

const COLUMNS = [
  PROCEDURE_COLUMNS,
  ...Object.values(RECORD_SHEETS).map(({ columns }) => columns),
].flat();

const joinTitles = (definitions) => listTitles(definitions).join(', ');

// These follow the column's name and the cell's value.
const CELL_MESSAGES = {
  missingAttribute: 'is empty',
  emptyElement: 'is empty',
  notRowType: `must be one of ${joinTitles(ROW_TYPES)}`,
  notLevel: `must be a whole number from 0 to ${MAX_LEVEL}`,
  notTab: `must be one of ${joinTitles(DOCUMENT_TABS)}, or be listed on the Tabs sheet`,
  notTimer: 'must be a time such as 30 s or 15 min, up to 12 h',
  notTitle: 'must be the Title of a procedure',
  notChecklistTitle: 'must be the Title of a checklist on CKL',
  ambiguousTitle: 'is the Title of several procedures; rename one, or give each its MSNs',
  unusedCell: 'does not apply to this Type of line',
  unevenTable: 'must have as many cells as the first row of its table',
  msnsWithinBlock: 'differs from the first row of this list or table',
};

// These replace messages of the package reader that speak of XML.
const ROW_MESSAGES = {
  nothingUnder: () => 'no line is under this one; give the lines that belong to it a higher Level',
  pictureMissing: () => 'no picture has its top left corner in this row',
  deferredOnTab: ({ tab }) => `Deferred is allowed on tabs EMR and ABN only, not on ${tab}`,
  nestedElement: () => 'Deferred is under another Deferred',
  emptyDocument: () => 'the procedure has no lines',
  duplicateEmergencyType: ({ msn }) => `another procedure has this EMR button for MSN ${msn}`,
  missingChild: ({ childName }) =>
    childName === 'aircraft' ? 'the Fleet sheet lists no MSN' : 'every line is left out',
};

/** Returns text such as "Procedures, cell F12" or "Paragraph 8". */
export function formatLocation({ gridName, paragraphNumber, lineNumber, itemNumber, ...cell }) {
  if (paragraphNumber) return `Paragraph ${paragraphNumber}`;
  if (lineNumber) return `Line ${lineNumber}`;
  if (itemNumber) return `Item ${itemNumber}`;
  if (gridName === undefined) return 'Page margin';
  return `${gridName ? `${gridName}, cell` : 'Cell'} ${formatCellAddress(cell)}`;
}

function describeReason(defect) {
  const { code, columnKey, value } = defect;
  if (ROW_MESSAGES[code]) return ROW_MESSAGES[code](defect);
  const reason = CELL_MESSAGES[code] ?? describeDefect({ ...defect, value: null });
  const columnTitle = COLUMNS.find(({ key }) => key === columnKey)?.title;
  if (!columnTitle || code === 'noChecklist') return reason;
  return `${columnTitle}${value ? ` "${value}"` : ''} ${reason}`;
}

/** Returns `{ location, reason }`. `location` is undefined for a defect of the whole file. */
export const describeSourceDefect = (defect) => ({
  location: defect.location && formatLocation(defect.location),
  reason: describeReason(defect),
});
