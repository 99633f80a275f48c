import * as fc from 'fast-check';
import { mergeChecklistEntries } from '../../../domain/checklist/checklistEntries.js';
import {
  decodeKey,
  encodeKey,
  isValidChecklistValue,
} from '../../../domain/checklist/entryKeys.js';

const mergeOneByOne = (entries) =>
  entries.reduce((merged, entry) => mergeChecklistEntries(merged, [entry]), {});

const createEntry = (key, value, updatedAt, updatedBy = 'a') => ({
  key,
  value,
  enteredAt: updatedAt,
  updatedAt,
  updatedBy,
});

const entriesArbitrary = fc.array(
  fc
    .tuple(
      fc.constantFrom(
        ['answer/taxi:0', 'checked'],
        ['answer/taxi:0', null],
        ['answer/landing:0', 'checked'],
        ['expansion/taxi', true],
        ['reset/taxi', true],
        ['nextSector/', true],
      ),
      fc.nat(20),
      fc.constantFrom('a', 'b'),
    )
    .map(([write, ...version]) => createEntry(...write, ...version)),
);

test('keeps the later of two answers to an item', () => {
  const uncheck = createEntry('answer/taxi:0', null, 2);
  const entries = mergeOneByOne([uncheck, createEntry('answer/taxi:0', 'checked', 1)]);
  expect(Object.values(entries)).toEqual([uncheck]);
});

test('resolves equal times by device id', () => {
  const uncheck = createEntry('answer/taxi:0', null, 1, 'b');
  const entries = mergeOneByOne([uncheck, createEntry('answer/taxi:0', 'checked', 1)]);
  expect(Object.values(entries)).toEqual([uncheck]);
});

test('the reset of a document leaves the others checked', () => {
  const entries = mergeOneByOne([
    createEntry('answer/taxi:0', 'checked', 1),
    createEntry('answer/landing:0', 'checked', 2),
    createEntry('reset/taxi', true, 3),
  ]);
  expect(Object.keys(entries)).toEqual(['answer/landing:0', 'reset/taxi']);
});

test('a "Next sector" that arrives late removes only the older checks', () => {
  const entries = mergeOneByOne([
    createEntry('answer/taxi:0', 'checked', 1),
    createEntry('answer/landing:0', 'checked', 3),
    createEntry('nextSector/', true, 2),
  ]);
  expect(Object.keys(entries)).toEqual(['answer/landing:0', 'nextSector/']);
});

test('order, grouping and repetition of entries do not affect the result', () => {
  const property = fc.property(entriesArbitrary, (entries) => {
    expect(mergeOneByOne([...entries.toReversed(), ...entries])).toEqual(
      mergeChecklistEntries({}, entries),
    );
  });
  fc.assert(property, { seed: 1 });
});

test.each(['taxi', 'a/b:c.d', '0'])('a key of the document "%s" survives its encoding', (id) => {
  const documentIds = ['other', id];
  expect(decodeKey(encodeKey(`answer/${id}:3`, documentIds), documentIds)).toBe(`answer/${id}:3`);
});

test.each([
  ['answer/taxi:0', true],
  ['answer/taxi:0', undefined],
  ['expansion/taxi', 'true'],
  ['cg/a', { text: 27.5, firstEnteredAt: 1 }],
  ['constructor/taxi', true],
])('refuses the key %s with the value %j', (key, value) => {
  expect(isValidChecklistValue(key, value)).toBe(false);
});
