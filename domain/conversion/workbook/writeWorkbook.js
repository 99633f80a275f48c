import { listSpans } from '../boldText.js';
import {
  createRow,
  DEFAULT_CATEGORY,
  getDocumentTab,
  getFullText,
  listKeptDocuments,
} from '../rows.js';
import {
  GUIDE_SHEET,
  PROCEDURE_COLUMNS,
  PROCEDURES_SHEET,
  RECORD_SHEETS,
  REVIEW_COLUMNS,
  ROW_TYPES,
} from './columns.js';
import { writeXlsx } from './writeXlsx.js';

export const TEMPLATE_FILE_NAME = 'handbook-template.xlsx';

const TYPE_TITLES = Object.fromEntries(ROW_TYPES.map(({ key, title }) => [key, title]));

const GUIDE_RECORDS = [
  PROCEDURES_SHEET,
  { name: 'Type column', columns: ROW_TYPES },
  ...Object.values(RECORD_SHEETS),
].flatMap(({ name, columns }) => columns.map((column) => ({ ...column, subject: name })));

const TEMPLATE_ROWS = [
  { type: 'title', tab: 'CKL', text: 'Example checklist' },
  { type: 'step', text: 'First challenge', response: 'RESPONSE' },
  { type: 'step', text: 'Second challenge', response: 'RESPONSE', role: 'PM' },
  { type: 'title', tab: 'ABN', category: 'Examples', text: 'Example procedure' },
  { type: 'caution', text: 'Replace these examples. The Guide sheet explains every column.' },
  { type: 'memory' },
  { type: 'step', level: 1, text: 'Step from memory', response: 'RESPONSE' },
  { type: 'step', text: 'Timed step', response: 'RESPONSE', timer: '30 s' },
  { type: 'condition', text: 'If this condition is true:' },
  { type: 'step', level: 1, text: 'Conditional step', response: 'RESPONSE' },
  { type: 'deferred', link: 'Example checklist' },
  { type: 'step', level: 1, text: 'Step for later', response: 'RESPONSE' },
];

const createSheet = ({ name, columns }, records) => ({
  name,
  columns,
  pictureColumnIndex: columns.findIndex(({ key }) => key === 'response'),
  rows: records.map((record) => ({
    values: columns.map(({ key }) =>
      listSpans(String(record[key] || ''), key === 'text' ? record.segments : []),
    ),
    style: record.style,
    image: record.image,
  })),
});

function listProcedureRecords(rows, describeFlags) {
  const getReviewValues = (row) => ({ toCheck: describeFlags?.(row), source: row.source });

  return listKeptDocuments(rows).flatMap((document) => {
    const { titleRow } = document;
    const { category, msns, severity, emergencyButton } = titleRow;
    return [
      {
        tab: getDocumentTab(document),
        category: category || DEFAULT_CATEGORY,
        title: getFullText(titleRow),
        ...{ msns, severity, emergencyButton, style: 'emphasized' },
        ...getReviewValues(titleRow),
      },
      ...document.rows.map((row) => ({
        ...row,
        ...{ tab: '', category: '', type: TYPE_TITLES[row.type] },
        ...getReviewValues(row),
      })),
    ];
  });
}

/**
 * Resolves to the bytes of a workbook that converts to the same package as `draft`. With
 * `describeFlags(row)`, two more columns hold its result and the source of each row.
 */
export function writeWorkbook(draft, describeFlags) {
  const columns = [...PROCEDURE_COLUMNS, ...(describeFlags ? REVIEW_COLUMNS : [])];
  return writeXlsx([
    createSheet({ ...PROCEDURES_SHEET, columns }, listProcedureRecords(draft.rows, describeFlags)),
    ...Object.entries(RECORD_SHEETS).map(([field, definition]) =>
      createSheet(definition, [draft[field] ?? []].flat()),
    ),
    createSheet(GUIDE_SHEET, GUIDE_RECORDS),
  ]);
}

export const writeTemplate = () => writeWorkbook({ rows: TEMPLATE_ROWS.map(createRow) });
