import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, setDoc } from 'firebase/firestore';
import { getFirestoreAs, seedDocument } from './rulesEnvironment.js';

const DELETION_PATH = 'users/owner/deletedVersionRecords/charts';
const DELETION = { deletedAt: 1_800_000_000_000 };

const getDeletionAs = (userId, claims) => doc(getFirestoreAs(userId, claims), DELETION_PATH);

test('the owner records a deletion', () =>
  assertSucceeds(setDoc(getDeletionAs('owner'), DELETION)));

test.each([{}, { deletedAt: 'today' }, { ...DELETION, notes: 'x' }])('%j is refused', (fields) =>
  assertFails(setDoc(getDeletionAs('owner'), fields)),
);

describe('a stored deletion', () => {
  beforeEach(() => seedDocument(DELETION_PATH, DELETION));

  test('is read by its owner', () => assertSucceeds(getDoc(getDeletionAs('owner'))));

  test('is replaced by its owner', () => assertSucceeds(setDoc(getDeletionAs('owner'), DELETION)));

  test('cannot be deleted', () => assertFails(deleteDoc(getDeletionAs('owner'))));

  describe.each([
    ['colleague', { airlineId: 'north' }],
    ['signedOutUser', {}],
    ['owner', {}],
  ])('%s with the claims %j', (userId, claims) => {
    test('cannot read it', () => assertFails(getDoc(getDeletionAs(userId, claims))));

    test('cannot write it', () => assertFails(setDoc(getDeletionAs(userId, claims), DELETION)));
  });
});
