// The JSON export of efis-editor, which omits every field that has its default value.
import { array, number, object, string } from 'yup';
import { FailureError } from '../../failure.js';
import { assertLineCount, MAX_LEVEL } from '../limits.js';
import { createRow, joinCellTexts } from '../rows.js';
import { cleanText } from '../sourceParts.js';
import { decodeText } from './decodeText.js';

const TABS = new Map(Object.entries({ abnormal: 'ABN', emergency: 'EMR' }));
const ROW_TYPES = new Map(
  Object.entries({
    ITEM_CHALLENGE_RESPONSE: 'step',
    ITEM_CHALLENGE: 'step',
    ITEM_TITLE: 'heading',
    ITEM_PLAINTEXT: 'text',
    ITEM_SPACE: 'text',
    ITEM_NOTE: 'note',
    ITEM_CAUTION: 'caution',
    ITEM_WARNING: 'warning',
  }),
);
const DESCRIPTION_FIELDS = [
  'name',
  'makeAndModel',
  'aircraftInfo',
  'manufacturerInfo',
  'copyrightInfo',
];

const textSchema = string().default('').transform(cleanText);
const createListSchema = (fields) => array(object(fields)).default([]);

const fileSchema = object({
  metadata: object(Object.fromEntries(DESCRIPTION_FIELDS.map((name) => [name, textSchema]))),
  groups: createListSchema({
    title: textSchema,
    category: textSchema,
    checklists: createListSchema({
      title: textSchema,
      items: createListSchema({
        type: textSchema,
        prompt: textSchema,
        expectation: textSchema,
        indent: number().integer().min(0).max(MAX_LEVEL).default(0),
      }),
    }),
  }).min(1),
});

function parseFile(text) {
  try {
    return fileSchema.validateSync(JSON.parse(text));
  } catch (cause) {
    throw new FailureError('unknownJson', { cause });
  }
}

const getItemFields = ({ type, prompt, expectation, indent }) => ({
  type: ROW_TYPES.get(type) ?? 'text',
  level: indent,
  text: prompt,
  response: expectation,
  source: joinCellTexts([prompt, expectation]),
  flags: ROW_TYPES.has(type) ? [] : [{ code: 'unknownType', detail: type }],
});

const listGroupFields = ({ title: category, category: kind, checklists }) =>
  checklists.flatMap(({ title, items }) => [
    { type: 'title', text: title, category, tab: TABS.get(kind) ?? '' },
    ...items.map(getItemFields),
  ]);

export function readEfisJson(bytes) {
  const { metadata, groups } = parseFile(decodeText(bytes));
  const rows = [
    ...DESCRIPTION_FIELDS.map((name) => ({ text: metadata[name] })).filter(({ text }) => text),
    ...groups.flatMap(listGroupFields),
  ].map((fields, index) => createRow({ ...fields, location: { itemNumber: index + 1 } }));
  assertLineCount(rows.length);
  return { rows, suggestedAircraftType: metadata.makeAndModel };
}
