import { assertFails } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  where,
} from 'firebase/firestore';
import { getFirestoreAs, seedDocument } from './rulesEnvironment.js';

const PACKAGE_PATH = 'packages/north_CX-200';
const CLOSED_PATHS = [
  'airlines/north',
  'entitlements/owner',
  'supersededPackages/north_CX-200',
  'users/owner',
  'unknownCollection/owner',
];
const FIELDS = { airlineId: 'north', ownerId: 'owner' };

const getReference = (userId, path) => doc(getFirestoreAs(userId), path);

describe('packages', () => {
  beforeEach(async () => {
    await seedDocument(PACKAGE_PATH, FIELDS);
    await seedDocument('packages/south_CX-200', { airlineId: 'south' });
  });

  test('a member lists the packages of the own airline', async () => {
    const packages = collection(getFirestoreAs('owner'), 'packages');
    const { docs } = await getDocs(query(packages, where('airlineId', '==', 'north')));
    expect(docs.map(({ id }) => id)).toEqual(['north_CX-200']);
  });

  test('a member cannot list the packages of all airlines', () =>
    assertFails(getDocs(collection(getFirestoreAs('owner'), 'packages'))));

  test.each(['otherAirlineMember', 'userWithoutAirline', 'signedOutUser'])(
    '%s cannot read a package',
    (userId) => assertFails(getDoc(getReference(userId, PACKAGE_PATH))),
  );

  test('a missing claim does not match a null airlineId', async () => {
    await seedDocument(PACKAGE_PATH, { airlineId: null });
    await assertFails(getDoc(getReference('userWithoutAirline', PACKAGE_PATH)));
  });
});

test.each(CLOSED_PATHS)('a member cannot read %s', async (path) => {
  await seedDocument(path, FIELDS);
  await assertFails(getDoc(getReference('owner', path)));
});

describe.each([PACKAGE_PATH, ...CLOSED_PATHS])('%s', (path) => {
  test('a member cannot create it', () => assertFails(setDoc(getReference('owner', path), FIELDS)));

  test('a member cannot update it', async () => {
    await seedDocument(path, FIELDS);
    await assertFails(setDoc(getReference('owner', path), { ...FIELDS, isChanged: true }));
  });

  test('a member cannot delete it', async () => {
    await seedDocument(path, FIELDS);
    await assertFails(deleteDoc(getReference('owner', path)));
  });
});
