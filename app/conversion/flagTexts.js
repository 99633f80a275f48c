// The words and answers for the flags of a converted line. The scripts import this file in plain Node.
const MAKE_STEP = { resolution: 'step', label: 'Make a step', bulkLabel: 'Make all steps' };
const MAKE_TITLE = { resolution: 'title', label: 'Make a title', bulkLabel: 'Make all titles' };
const MAKE_HEADING = { resolution: 'heading', label: 'Not a title', bulkLabel: 'None is a title' };
const LEAVE_OUT = { resolution: 'omit', label: 'Leave out', bulkLabel: 'Leave all out' };
const KEEP = { resolution: 'keep', label: 'Keep', bulkLabel: 'Keep all' };
const KEEP_TEXT = { resolution: 'keep', label: 'Keep as text', bulkLabel: 'Keep all as text' };
const ACCEPT = { resolution: 'keep', label: 'Accept', bulkLabel: 'Accept all' };
const EDIT = { resolution: 'edit', label: 'Edit' };
const MAP_COLUMNS = { resolution: 'columns', label: 'Map columns' };

const defineFlag = (message, ...answers) => ({ message, answers });

/** An answer without `bulkLabel` needs more from the user, so it applies to one line only. */
export const FLAGS = {
  severalDashes: defineFlag(
    'Several dashes: kept as text',
    { ...MAKE_STEP, bulkLabel: null },
    KEEP_TEXT,
  ),
  severalLeaders: defineFlag(
    'Several rows of dots: kept as text',
    { ...MAKE_STEP, bulkLabel: null },
    KEEP_TEXT,
  ),
  possibleStep: defineFlag('May be a step: kept as text', MAKE_STEP, KEEP_TEXT),
  missingResponse: defineFlag('No response: kept as text', MAKE_STEP, MAKE_TITLE, KEEP_TEXT),
  missingChallenge: defineFlag('A response alone: kept as text', MAKE_STEP, KEEP_TEXT),
  severalLines: defineFlag('Several lines in both cells: kept as text', MAKE_STEP, KEEP_TEXT),
  unknownType: defineFlag('Unknown type of line: kept as text', MAKE_STEP, KEEP_TEXT),
  columnNames: defineFlag('May only name the columns: kept as text', LEAVE_OUT, EDIT, KEEP_TEXT),
  colorLegend: defineFlag(
    'May explain the file’s colors: kept as text',
    LEAVE_OUT,
    MAKE_STEP,
    KEEP_TEXT,
  ),
  titleOrStep: defineFlag('Read as a heading, but may be a step', MAKE_STEP, KEEP),
  uncertainTitle: defineFlag('Read as the start of a checklist', MAKE_HEADING, KEEP),
  emptyTitle: defineFlag('A title without lines: kept as a heading', LEAVE_OUT, KEEP),
  missingTitle: defineFlag('These lines have no title', EDIT, KEEP),
  duplicateTitle: defineFlag('An earlier checklist has the same title', EDIT, KEEP),
  severalProcedures: defineFlag('May be a procedure of its own', MAKE_TITLE, KEEP),
  condition: defineFlag(
    'May be a condition: the lines below do not depend on it',
    { ...EDIT, label: 'Make a condition', type: 'condition' },
    KEEP_TEXT,
  ),
  memoryItems: defineFlag(
    'The lines below are not marked as memory items',
    { ...EDIT, label: 'Mark them', type: 'memory' },
    KEEP_TEXT,
  ),
  continuedColumn: defineFlag('Top of a column: added to the checklist before it', EDIT, KEEP),
  contents: defineFlag('A contents page starts here: kept as text', KEEP_TEXT),
  keptAsTable: defineFlag('Kept as a table, with nothing to check', MAP_COLUMNS, KEEP),
  stepsOrTable: defineFlag('Read as steps from here, but may be a table', MAP_COLUMNS, KEEP),
  extraColumn: defineFlag('This column is kept as text under each line', MAP_COLUMNS, KEEP),
  trackedChange: defineFlag('Tracked change: read as accepted', EDIT, ACCEPT),
  hiddenText: defineFlag('Hidden in the file', EDIT, LEAVE_OUT, KEEP),
  struckText: defineFlag('The part in brackets is struck out in the file', EDIT, LEAVE_OUT, KEEP),
  comment: defineFlag('A comment is not converted', EDIT, ACCEPT),
  headerOrFooter: defineFlag('From a page header or footer', LEAVE_OUT, KEEP),
  textBox: defineFlag('From a text box, which may belong elsewhere', LEAVE_OUT, KEEP),
  symbol: defineFlag('Has a character from a symbol font', EDIT, KEEP),
  equation: defineFlag('An equation has lost its layout', EDIT, KEEP),
  cellError: defineFlag('A formula without a result', EDIT, LEAVE_OUT, KEEP),
  unreadablePicture: defineFlag('Not a PNG or JPEG picture, or too large', LEAVE_OUT, KEEP),
  editedPicture: defineFlag('Shown without its cropping or rotation', LEAVE_OUT, KEEP),
  floatingPicture: defineFlag('A floating picture, which may belong elsewhere', LEAVE_OUT, KEEP),
  shape: defineFlag('A drawn line or shape is not converted', ACCEPT),
  embeddedFile: defineFlag('An embedded file is not converted', LEAVE_OUT, KEEP),
  unknownMsn: defineFlag('Names an MSN that is not on the Fleet sheet', ACCEPT),
  toCheck: defineFlag('The To check cell is not cleared', EDIT, ACCEPT),
};

const DETAIL_LABELS = {
  trackedChange: 'Deleted',
  comment: 'It says',
  toCheck: 'It says',
  unknownType: 'Its type is',
};

export const listFlagCodes = (row) => [...new Set(row.flags.map(({ code }) => code))];

/** Returns one message for all flags of `row` that have `code`. */
export function describeFlag(row, code) {
  const details = row.flags
    .filter((flag) => flag.code === code && flag.detail?.trim())
    .map(({ detail }) => `“${detail.trim()}”`);
  const { message } = FLAGS[code];
  const hasDetails = DETAIL_LABELS[code] && details.length > 0;
  return hasDetails ? `${message}. ${DETAIL_LABELS[code]} ${details.join(', ')}` : message;
}

export const describeFlags = (row) =>
  listFlagCodes(row)
    .map((code) => describeFlag(row, code))
    .join('. ');
