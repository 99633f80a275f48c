import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, setDoc, updateDoc } from 'firebase/firestore';
import { EDITABLE_FIELD_NAMES } from '../../domain/versions/recordSchema.js';
import { getFirestoreAs, seedDocument } from './rulesEnvironment.js';

const RECORD_PATH = 'versionRecords/charts';
// As version 1.0.0 writes it.
const RECORD = {
  airlineId: 'north',
  ownerId: 'owner',
  isPublished: false,
  name: 'Charts',
  installed: '2.0',
  latest: null,
  storeId: null,
  notes: '',
  archived: false,
  updatedAt: 1_800_000_000_000,
};
const MAX_LENGTHS = { name: 80, installed: 40, latest: 40, storeId: 160, notes: 1000 };
const NON_MEMBERS = ['otherAirlineMember', 'userWithoutAirline', 'signedOutUser'];
const PROTECTED_FIELD_CHANGES = [
  { ownerId: 'colleague' },
  { airlineId: 'south' },
  { isPublished: true },
];

const getRecordAs = (userId, claims) => doc(getFirestoreAs(userId, claims), RECORD_PATH);
const createAsOwner = (fields) => setDoc(getRecordAs('owner'), { ...RECORD, ...fields });

describe('a new record', () => {
  test('is created by its owner', () => assertSucceeds(createAsOwner()));

  test.each(['colleague', ...NON_MEMBERS])('cannot be created for the owner by %s', (userId) =>
    assertFails(setDoc(getRecordAs(userId), RECORD)),
  );

  test('cannot be created without an airline', () =>
    assertFails(setDoc(getRecordAs('owner', {}), { ...RECORD, airlineId: null })));

  test.each([
    ...PROTECTED_FIELD_CHANGES,
    { name: '' },
    { installed: 2 },
    { notes: null },
    { archived: 'no' },
    { updatedAt: '2027-01-12' },
    { role: 'administrator' },
    { fieldUpdatedAt: 1 },
    { fieldUpdatedAt: { role: 1 } },
    ...EDITABLE_FIELD_NAMES.map((name) => ({ fieldUpdatedAt: { [name]: 'today' } })),
  ])('is refused with %j', (fields) => assertFails(createAsOwner(fields)));

  test.each(Object.keys(RECORD))('is refused without %s', (fieldName) => {
    const entries = Object.entries(RECORD).filter(([name]) => name !== fieldName);
    return assertFails(setDoc(getRecordAs('owner'), Object.fromEntries(entries)));
  });

  test.each(Object.entries(MAX_LENGTHS))('accepts %s with %i characters', (fieldName, length) =>
    assertSucceeds(createAsOwner({ [fieldName]: 'é'.repeat(length) })),
  );

  test.each(Object.entries(MAX_LENGTHS))('refuses %s above %i characters', (fieldName, length) =>
    assertFails(createAsOwner({ [fieldName]: 'x'.repeat(length + 1) })),
  );
});

describe('a missing record', () => {
  test('is read by a member', () => assertSucceeds(getDoc(getRecordAs('owner'))));

  test.each(['userWithoutAirline', 'signedOutUser'])('cannot be read by %s', (userId) =>
    assertFails(getDoc(getRecordAs(userId))),
  );

  test('is deleted again by a member', () => assertSucceeds(deleteDoc(getRecordAs('owner'))));

  test('cannot be deleted without a login', () =>
    assertFails(deleteDoc(getRecordAs('signedOutUser'))));
});

describe('a private record', () => {
  beforeEach(() => seedDocument(RECORD_PATH, RECORD));

  test('is read by its owner', () => assertSucceeds(getDoc(getRecordAs('owner'))));

  test('is updated by its owner', () =>
    assertSucceeds(updateDoc(getRecordAs('owner'), { installed: '2.1' })));

  test('is updated with the time of each field', () => {
    const fieldUpdatedAt = Object.fromEntries(EDITABLE_FIELD_NAMES.map((name) => [name, 1]));
    return assertSucceeds(updateDoc(getRecordAs('owner'), { fieldUpdatedAt }));
  });

  test('is replaced by version 1.0.0 after a later version has edited it', async () => {
    await seedDocument(RECORD_PATH, { ...RECORD, fieldUpdatedAt: { notes: 1 } });
    await assertSucceeds(createAsOwner());
  });

  test('is deleted by its owner', () => assertSucceeds(deleteDoc(getRecordAs('owner'))));

  test.each([...PROTECTED_FIELD_CHANGES, { name: '' }])('cannot be updated to %j', (fields) =>
    assertFails(updateDoc(getRecordAs('owner'), fields)),
  );

  test('cannot be moved to the new airline of its owner', () =>
    assertFails(updateDoc(getRecordAs('owner', { airlineId: 'south' }), { airlineId: 'south' })));

  test('cannot be taken over by a colleague', () =>
    assertFails(updateDoc(getRecordAs('colleague'), { ownerId: 'colleague' })));

  describe.each(['colleague', ...NON_MEMBERS])('%s', (userId) => {
    test('cannot read it', () => assertFails(getDoc(getRecordAs(userId))));

    test('cannot update it', () => assertFails(updateDoc(getRecordAs(userId), { notes: 'x' })));

    test('cannot delete it', () => assertFails(deleteDoc(getRecordAs(userId))));
  });
});

describe('a published record', () => {
  beforeEach(() => seedDocument(RECORD_PATH, { ...RECORD, isPublished: true }));

  test('is read by every member', () => assertSucceeds(getDoc(getRecordAs('colleague'))));

  test.each(NON_MEMBERS)('cannot be read by %s', (userId) =>
    assertFails(getDoc(getRecordAs(userId))),
  );

  test('cannot be unpublished, even by the user in ownerId', () =>
    assertFails(updateDoc(getRecordAs('owner'), { isPublished: false })));

  test('cannot be deleted, even by the user in ownerId', () =>
    assertFails(deleteDoc(getRecordAs('owner'))));
});
