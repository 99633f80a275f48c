import { compareRevisions } from '../../../domain/revisions/compareRevisions.js';

const AIRCRAFT = { msn: '5678', variant: 'A' };
const NO_CHANGES = { added: [], changed: [], removed: [], hasTrimChanged: false };

const createSummary = (id, contentHash, applicableMsns = []) => ({
  id,
  contentHash,
  applicableMsns,
});
const createTrimTable = (variant, thsDeg) => ({ variant, rows: [{ cgPercent: 25, thsDeg }] });
const createCatalog = (fields) => ({
  aircraft: [AIRCRAFT],
  trimTables: [],
  documents: [],
  ...fields,
});
const compareFields = (previous, current, aircraft = AIRCRAFT) =>
  compareRevisions(createCatalog(previous), createCatalog(current), aircraft);

test('lists added, changed and removed documents', () => {
  const previous = [
    createSummary('same', 'a'),
    createSummary('edited', 'b'),
    createSummary('old', 'c'),
  ];
  const current = [
    createSummary('new', 'd'),
    createSummary('edited', 'e'),
    createSummary('same', 'a'),
  ];
  expect(compareFields({ documents: previous }, { documents: current })).toEqual({
    added: [current[0]],
    changed: [current[1]],
    removed: [previous[2]],
    hasTrimChanged: false,
  });
});

test('omits the changes of another MSN', () => {
  expect(compareFields({}, { documents: [createSummary('new', 'a', ['1234'])] })).toEqual(
    NO_CHANGES,
  );
});

test('includes the changes of every MSN when aircraft is null', () => {
  const documents = [createSummary('new', 'a', ['1234'])];
  expect(compareFields({}, { documents }, null).added).toEqual(documents);
});

test('lists a document that no longer applies to the MSN as removed', () => {
  const previous = { documents: [createSummary('fire', 'a')] };
  const current = { documents: [createSummary('fire', 'b', ['1234'])] };
  expect(compareFields(previous, current)).toEqual({ ...NO_CHANGES, removed: previous.documents });
});

describe('a document that gains an MSN', () => {
  const previous = { documents: [createSummary('fire', 'a', ['5678'])] };
  const current = { documents: [createSummary('fire', 'a', ['1234', '5678'])] };

  test('is unchanged for the MSN that had it', () => {
    expect(compareFields(previous, current)).toEqual(NO_CHANGES);
  });

  test('is changed when aircraft is null', () => {
    expect(compareFields(previous, current, null).changed).toEqual(current.documents);
  });
});

describe('hasTrimChanged', () => {
  const trimTables = [createTrimTable('A', 1), createTrimTable('B', 2)];

  test.each([
    [
      true,
      'the table of the variant changes',
      { trimTables: trimTables.with(0, createTrimTable('A', 3)) },
    ],
    [
      false,
      'the table of another variant changes',
      { trimTables: trimTables.with(1, createTrimTable('B', 3)) },
    ],
    [
      true,
      'the MSN gets another variant',
      { trimTables, aircraft: [{ ...AIRCRAFT, variant: 'B' }] },
    ],
  ])('is %s when %s', (expected, _description, current) => {
    expect(compareFields({ trimTables }, current).hasTrimChanged).toBe(expected);
  });
});
