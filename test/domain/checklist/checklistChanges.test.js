import * as fc from 'fast-check';
import {
  applyChange,
  EMPTY_CHANGES,
  listChanges,
} from '../../../domain/checklist/checklistChanges.js';

const applyChanges = (changes) => changes.reduce(applyChange, EMPTY_CHANGES);

const createCheck = (sectionId, updatedAt, fields) => ({
  type: 'item',
  sectionId,
  itemId: `${sectionId}:0`,
  checked: true,
  updatedAt,
  updatedBy: 'a',
  ...fields,
});

const changesArbitrary = fc.uniqueArray(
  fc
    .record({
      type: fc.constantFrom('item', 'item', 'expansion', 'sectionReset', 'fullReset'),
      sectionId: fc.constantFrom('taxi', 'landing'),
      checked: fc.boolean(),
      updatedAt: fc.nat(20),
      updatedBy: fc.constantFrom('a', 'b'),
    })
    .map((change) => ({ ...change, itemId: `${change.sectionId}:0` })),
  { selector: ({ updatedAt, updatedBy }) => `${updatedAt} ${updatedBy}` },
);

test('keeps the later of two changes to an item', () => {
  const uncheck = createCheck('taxi', 2, { checked: false });
  expect(listChanges(applyChanges([uncheck, createCheck('taxi', 1)]))).toEqual([uncheck]);
});

test('resolves equal times by device id', () => {
  const uncheck = createCheck('taxi', 1, { checked: false, updatedBy: 'b' });
  expect(listChanges(applyChanges([uncheck, createCheck('taxi', 1)]))).toEqual([uncheck]);
});

test('a section reset leaves other sections checked', () => {
  const reset = { type: 'sectionReset', sectionId: 'taxi', updatedAt: 3, updatedBy: 'a' };
  const { items } = applyChanges([createCheck('taxi', 1), createCheck('landing', 2), reset]);
  expect(Object.keys(items)).toEqual(['landing:0']);
});

test('a full reset that arrives late removes only the older checks', () => {
  const reset = { type: 'fullReset', updatedAt: 2, updatedBy: 'b' };
  const { items } = applyChanges([createCheck('taxi', 1), createCheck('landing', 3), reset]);
  expect(Object.keys(items)).toEqual(['landing:0']);
});

test('order and repetition of changes do not affect the result', () => {
  const property = fc.property(changesArbitrary, (changes) => {
    expect(applyChanges([...changes.toReversed(), ...changes])).toEqual(applyChanges(changes));
  });
  fc.assert(property, { seed: 1 });
});

test('the listed changes rebuild the same state', () => {
  const property = fc.property(changesArbitrary, (changes) => {
    const state = applyChanges(changes);
    expect(applyChanges(listChanges(state))).toEqual(state);
  });
  fc.assert(property, { seed: 2 });
});
