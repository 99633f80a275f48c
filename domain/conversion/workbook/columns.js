// The workbook format. The reader, the writer, the template and its guide all follow these tables.
import { MAX_LEVEL } from '../limits.js';

/** Ignores letter case, spacing and punctuation, so that "expectedState" is "Expected state". */
export const normalizeKeyword = (text) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\d]/gu, '');

/** Returns `findKey(text)` for `definitions`, which have `key`, `title` and optional `aliases`. */
export function createKeywordLookup(definitions) {
  const keysByName = new Map(
    definitions.flatMap(({ key, title, aliases = [] }) =>
      [title, ...aliases].map((name) => [normalizeKeyword(name), key]),
    ),
  );
  for (const { key, title } of definitions) keysByName.set(title, key);
  return (text) => keysByName.get(text) ?? keysByName.get(normalizeKeyword(text));
}

const defineKeyword = (key, title, help, options) => ({ key, title, help, ...options });

export const ROW_TYPES = [
  defineKeyword('step', 'Step', 'A line to check: Text, and optionally Response, Role and Timer.', {
    aliases: ['Action', 'Challenge', 'Challenge response', 'Item'],
  }),
  defineKeyword('text', 'Text', 'A paragraph.', {
    aliases: ['Information', 'Plain text', 'Space'],
  }),
  defineKeyword('heading', 'Heading', 'A bold line.', { aliases: ['Title', 'Title bar'] }),
  defineKeyword('note', 'Note', 'A note in a box.', { aliases: ['Info'] }),
  defineKeyword('caution', 'Caution', 'A caution in an amber box.'),
  defineKeyword('warning', 'Warning', 'A warning in a red box.'),
  defineKeyword('condition', 'Condition', 'The lines under it apply only when its Text is true.'),
  defineKeyword('memory', 'Memory items', 'The lines under it are done from memory.', {
    aliases: ['Memory'],
  }),
  defineKeyword('deferred', 'Deferred', 'The lines under it are done in the checklist in Link.', {
    aliases: ['Deferred items'],
  }),
  defineKeyword('section', 'Section', 'The lines under it can be collapsed.'),
  defineKeyword('listItem', 'List item', 'A bulleted line. Level nests it.'),
  defineKeyword('ecam', 'ECAM', 'An alert message, which search finds.'),
  defineKeyword('tableHeader', 'Table header', 'Starts a table. Separate the cells with |.'),
  defineKeyword('tableRow', 'Table row', 'The cell < merges leftward and the cell ^ upward.'),
  defineKeyword('image', 'Picture', 'Shows the picture whose top left corner is in this row.', {
    aliases: ['Image'],
  }),
  defineKeyword('trimCalculator', 'Trim calculator', 'Shows the CG keypad and the trim gauge.'),
];

export const EMERGENCY_BUTTONS = [
  { key: 'evacuation', title: 'EVAC', aliases: ['Evacuation'] },
  { key: 'emergencyLanding', title: 'EMER LANDING', aliases: ['Emergency landing'] },
];

export const DOCUMENT_TABS = [
  { key: 'EMR', title: 'EMR', aliases: ['Emergency'] },
  { key: 'ABN', title: 'ABN', aliases: ['Abnormal', 'Non-normal'] },
  { key: 'OPS', title: 'OPS' },
  { key: 'CKL', title: 'CKL', aliases: ['Normal', 'Checklist', 'Checklists'] },
  { key: 'SOP', title: 'SOP' },
  { key: 'OEB', title: 'OEB' },
];

export const findRowType = createKeywordLookup(ROW_TYPES);
export const findTab = createKeywordLookup(DOCUMENT_TABS);

export const listTitles = (definitions) => definitions.map(({ title }) => title);

/** `aliases` are the names that other files use, the most specific first. */
export const PROCEDURE_COLUMNS = [
  defineKeyword('tab', 'Tab', 'The tab of the procedure, or one from the Tabs sheet.', {
    choices: listTitles(DOCUMENT_TABS),
  }),
  defineKeyword('category', 'Category', "The procedure's group in the list of its tab.", {
    aliases: ['Checklist category', 'Group', 'List', 'Chapter', 'Phase', 'Section'],
    width: 18,
  }),
  defineKeyword('title', 'Title', 'Starts a procedure. The rows below it may leave it empty.', {
    aliases: ['Checklist', 'Checklist name', 'Procedure', 'Phase', 'Flight phase', 'Section'],
    width: 28,
  }),
  defineKeyword('type', 'Type', 'The kind of line. Empty means Step when there is a Response.', {
    aliases: ['Line type', 'Item type'],
    choices: listTitles(ROW_TYPES),
    width: 15,
  }),
  defineKeyword('level', 'Level', `0 to ${MAX_LEVEL}. One more puts a line under the line above.`, {
    aliases: ['Indent'],
  }),
  defineKeyword('text', 'Text', "The line's words, or a step's challenge.", {
    aliases: ['Challenge', 'Checklist item', 'Item', 'Prompt', 'Task', 'Check', 'Step'],
    width: 48,
  }),
  defineKeyword('response', 'Response', "A step's response.", {
    aliases: ['Expected state', 'Expectation', 'Action', 'Target', 'Setting', 'State', 'Value'],
    width: 26,
  }),
  defineKeyword('role', 'Role', 'Who does the step, such as PF.', {
    aliases: ['Crew role', 'Crew', 'Pilot', 'Who', 'By', 'Responsible'],
  }),
  defineKeyword('timer', 'Timer', 'A countdown that starts with the step: 30 s or 15 min.', {
    aliases: ['Timer seconds', 'Timer (s)'],
  }),
  defineKeyword('repeats', 'Repeats', 'Yes starts the timer again each time that it ends.', {
    aliases: ['Timer repeats'],
    choices: ['Yes', 'No'],
  }),
  defineKeyword('link', 'Link', 'The Title of the procedure that the line opens.', { width: 20 }),
  defineKeyword('msns', 'MSNs', 'Such as 1234, 5000-5999. Empty means every aircraft.', {
    aliases: ['MSN'],
    width: 14,
  }),
  defineKeyword('severity', 'Severity', 'The color of the title, or of an ECAM line.', {
    choices: ['Warning', 'Caution'],
  }),
  defineKeyword('emergencyButton', 'EMR button', 'The button on EMR that opens the procedure.', {
    aliases: ['Emergency type'],
    choices: listTitles(EMERGENCY_BUTTONS),
    width: 16,
  }),
];

/** Written for whoever corrects a converted workbook. A row stays flagged until `toCheck` is cleared. */
export const REVIEW_COLUMNS = [
  { key: 'toCheck', title: 'To check', width: 40 },
  { key: 'source', title: 'Converted from', width: 48 },
];

export const PROCEDURES_SHEET = { name: 'Procedures', columns: PROCEDURE_COLUMNS };

/** The sheets beside the procedures, by the field of a draft that holds their records. */
export const RECORD_SHEETS = {
  handbook: {
    name: 'Handbook',
    maxRecordCount: 1,
    columns: [
      defineKeyword('aircraftType', 'Aircraft type', 'A device holds one handbook of each type.'),
      defineKeyword('qrhVersion', 'QRH version', 'The revision, as you write it.'),
      defineKeyword('effectiveDate', 'Effective date', 'Optional, as YYYY-MM-DD.'),
      defineKeyword('operator', 'Operator', "Optional: the airline's name."),
    ],
  },
  fleet: {
    name: 'Fleet',
    requiredKeys: ['msn'],
    columns: [
      defineKeyword('msn', 'MSN', 'One row for each aircraft.'),
      defineKeyword('registration', 'Registration', 'Optional.'),
      defineKeyword('variant', 'Variant', 'Optional. Selects the trim table.'),
    ],
  },
  trim: {
    name: 'Trim',
    requiredKeys: ['cgPercent', 'thsDeg'],
    columns: [
      defineKeyword('variant', 'Variant', 'Empty serves every aircraft without its own table.'),
      defineKeyword('cgPercent', 'CG %', 'Optional sheet. Two or more rows for each variant.'),
      defineKeyword('thsDeg', 'THS', 'Degrees: positive for UP and negative for DN.'),
    ],
  },
  tabs: {
    name: 'Tabs',
    requiredKeys: ['id', 'title'],
    columns: [
      defineKeyword(
        'id',
        'Tab',
        'Optional sheet. The short name of a tab of your own, such as CAB.',
      ),
      defineKeyword('title', 'Tab title', 'Its heading, such as Cabin.'),
    ],
  },
};

export const GUIDE_SHEET = {
  name: 'Guide',
  requiredKeys: ['subject', 'title', 'help'],
  columns: [
    { key: 'subject', title: 'Where', width: 18 },
    { key: 'title', title: 'Name', width: 18 },
    { key: 'help', title: 'Meaning', width: 80 },
  ],
};
