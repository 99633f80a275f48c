import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, serverTimestamp, setDoc, Timestamp } from 'firebase/firestore';
import { getFirestoreAs, seedDocument } from './rulesEnvironment.js';

const DEVICE_ID = '3f2b8c1e-7d54-4a96-b0e3-5c9d1a7f4e28';
const REPORT_PATH = `deviceReports/owner_${DEVICE_ID}`;
const REPORT = {
  airlineId: 'north',
  ownerId: 'owner',
  deviceId: DEVICE_ID,
  deviceName: 'Left tablet',
  appVersion: '1.0.0',
  packages: [{ aircraftType: 'CX-200', qrhVersion: '3', checksum: '0'.repeat(64) }],
  reportedAt: serverTimestamp(),
};
const OTHER_USERS = ['colleague', 'otherAirlineMember', 'userWithoutAirline', 'signedOutUser'];

const getReportAs = (userId, claims) => doc(getFirestoreAs(userId, claims), REPORT_PATH);
const writeAsOwner = (fields, claims) =>
  setDoc(getReportAs('owner', claims), { ...REPORT, ...fields });

describe('a new report', () => {
  test('is created by its owner', () => assertSucceeds(writeAsOwner()));

  test.each(OTHER_USERS)('cannot be created by %s', (userId) =>
    assertFails(setDoc(getReportAs(userId), REPORT)),
  );

  test('cannot be created without an airline', () =>
    assertFails(writeAsOwner({ airlineId: null }, {})));

  test.each([
    ['another airline', { airlineId: 'south' }],
    ['another owner', { ownerId: 'colleague' }],
    ['a deviceId that is not in its id', { deviceId: DEVICE_ID.replace('3', '4') }],
    ['a long deviceName', { deviceName: 'x'.repeat(61) }],
    ['a numeric appVersion', { appVersion: 1 }],
    ['packages that are no list', { packages: 'CX-200' }],
    ['51 packages', { packages: Array(51).fill(REPORT.packages[0]) }],
    ['a time of its own', { reportedAt: Timestamp.fromMillis(4_000_000_000_000) }],
    ['an unknown field', { role: 'administrator' }],
  ])('is refused with %s', (_description, fields) => assertFails(writeAsOwner(fields)));

  test('is refused with a deviceId that is no UUID', () =>
    assertFails(
      setDoc(doc(getFirestoreAs('owner'), 'deviceReports/owner_a_b'), {
        ...REPORT,
        deviceId: 'a_b',
      }),
    ));

  test.each(Object.keys(REPORT))('is refused without %s', (fieldName) => {
    const entries = Object.entries(REPORT).filter(([name]) => name !== fieldName);
    return assertFails(setDoc(getReportAs('owner'), Object.fromEntries(entries)));
  });
});

describe('a stored report', () => {
  beforeEach(() => seedDocument(REPORT_PATH, REPORT));

  test('is replaced by its owner', () => assertSucceeds(writeAsOwner({ packages: [] })));

  test('follows its owner to another airline', () =>
    assertSucceeds(writeAsOwner({ airlineId: 'south' }, { airlineId: 'south' })));

  test('cannot be taken over by a colleague', () =>
    assertFails(setDoc(getReportAs('colleague'), { ...REPORT, ownerId: 'colleague' })));

  describe.each(['owner', ...OTHER_USERS])('%s', (userId) => {
    test('cannot read it', () => assertFails(getDoc(getReportAs(userId))));

    test('cannot delete it', () => assertFails(deleteDoc(getReportAs(userId))));
  });
});
