// The words for the results of compareRevisions, on screen and in the administrator's commands.
import { joinTexts } from '../../domain/text/joinTexts.js';
import { formatTimer } from '../../domain/time/formatTime.js';
import { SECOND_MS } from '../../domain/time/units.js';

export const CHANGE_LABELS = {
  changed: 'Changed',
  added: 'Added',
  removed: 'Removed',
  moved: 'Moved',
};

export const PART_TITLES = {
  trim: 'Takeoff trim table',
  fleet: 'Fleet',
  manifest: 'Operator and tabs',
};

const KIND_LABELS = {
  action: 'Step',
  actionBlock: 'Heading',
  aircraft: 'Aircraft',
  caution: 'Caution',
  condition: 'Condition',
  deferred: 'Deferred items',
  ecamRef: 'ECAM reference',
  image: 'Illustration',
  list: 'List',
  note: 'Note',
  operator: 'Operator',
  section: 'Section',
  tab: 'Tab',
  table: 'Table',
  tableRow: 'Table row',
  text: 'Text',
  title: 'Document',
  trimCalculator: 'Trim calculator',
  trimRow: 'Row',
  warning: 'Warning',
};

const CELL_SEPARATORS = { action: ' … ', trimRow: ' … ' };
const QUOTED_TEXT_LENGTH = 60;

const defineFlag = (label) => ({ label, absentText: 'no', formatValue: () => 'yes' });
const defineLevel = (label) => ({ label, absentText: '0', isLayout: true });

// An attribute with `isLayout` is mentioned only when it changes.
const ATTRIBUTES = {
  bold: { label: 'Bold', isLayout: true },
  category: { label: 'Category', isLayout: true },
  conditionLevel: defineLevel('Conditions that it depends on'),
  crewRole: { label: 'Role' },
  emergencyType: { label: 'Emergency type' },
  headingLevel: defineLevel('Headings above it'),
  isDeferred: defineFlag('Deferred'),
  isHeader: defineFlag('Header row'),
  isMemory: defineFlag('Memory item'),
  isNumbered: { ...defineFlag('Numbered'), isLayout: true },
  links: { label: 'Link' },
  listLevel: defineLevel('List level'),
  msns: { label: 'MSNs', absentText: 'all' },
  registration: { label: 'Registration' },
  severity: { label: 'Severity' },
  tab: { label: 'Tab', isLayout: true },
  timerRepeats: defineFlag('Timer repeats'),
  timerSeconds: { label: 'Timer', formatValue: (seconds) => formatTimer(seconds * SECOND_MS) },
  variant: { label: 'Variant' },
};

const formatLine = ({ kind, cells }) =>
  kind === 'tableRow'
    ? cells.join(' | ')
    : cells.filter(Boolean).join(CELL_SEPARATORS[kind] ?? ' · ');

function quoteLine(line) {
  const text = formatLine(line);
  if (!text) return `the ${KIND_LABELS[line.kind].toLowerCase()}`;
  return `“${text.length > QUOTED_TEXT_LENGTH ? `${text.slice(0, QUOTED_TEXT_LENGTH)}…` : text}”`;
}

const formatDifference = (label, previousText, text) => `${label}: ${text} (was ${previousText})`;

function listAttributeDetails(previous, current) {
  return Object.entries(ATTRIBUTES).flatMap(([name, attribute]) => {
    const { label, absentText = 'none', formatValue = String, isLayout } = attribute;
    const [previousText, text] = [previous ?? current, current ?? previous].map(({ attributes }) =>
      attributes[name] === undefined ? absentText : formatValue(attributes[name]),
    );
    if (previousText !== text) return formatDifference(label, previousText, text);
    const isWorthStating = !(previous && current) && !isLayout && text !== absentText;
    return isWorthStating ? `${label}: ${text}` : [];
  });
}

function listCellDetails(previous, current) {
  // After a column is added or removed, the cells of one index do not correspond.
  if (!current.headers || previous.cells.length !== current.cells.length) return [];
  return current.cells.flatMap((text, index) => {
    if (text === previous.cells[index]) return [];
    const label = (!current.attributes.isHeader && current.headers[index]) || `Column ${index + 1}`;
    return formatDifference(label, previous.cells[index] || 'empty', text || 'empty');
  });
}

const listEditDetails = (previous, current) => [
  previous.kind !== current.kind &&
    formatDifference('Type', KIND_LABELS[previous.kind], KIND_LABELS[current.kind]),
  previous.attributes.image !== current.attributes.image && 'The picture is different',
  ...listCellDetails(previous, current),
];

/**
 * Returns `{ heading, previousText, text, isTextNew, details }` for a result of compareLines. `previousText`
 * is null unless it was removed or reworded, and `text` is null for a removal.
 */
export function describeChange({ type, previous, current, movedAfter }) {
  const { kind, context } = current ?? previous;
  const [previousText, text] = [previous, current].map((line) => (line ? formatLine(line) : null));
  const details = [
    ...(previous && current ? listEditDetails(previous, current) : []),
    ...listAttributeDetails(previous, current),
    movedAfter &&
      (movedAfter.kind === 'title' ? 'Now first' : `Now after ${quoteLine(movedAfter)}`),
  ];
  return {
    heading: joinTexts([`${KIND_LABELS[kind]} ${type}`, context]),
    previousText: previousText === text ? null : previousText,
    text,
    isTextNew: previousText !== text,
    details: details.filter(Boolean).map((detail) => detail.replaceAll('\n', ' ')),
  };
}

/** Returns what there is to say about a document besides its `changes`, or null. */
export function describeDocumentChange({ type, changes, isMoved }) {
  const notes = [
    isMoved && 'It has another position in its tab.',
    type === 'changed' && !changes && 'Its previous text is not on this device.',
  ];
  return notes.filter(Boolean).join(' ') || null;
}
