import { createFormValues, recordFormSchema } from '../../../app/versions/recordForm.js';
import { assessRecord } from '../../../domain/versions/assessRecord.js';
import { groupRecords, sortRecords } from '../../../domain/versions/recordList.js';
import { buildRecord } from '../../support/versionRecords.js';

const STORE_VERSIONS = { 11: '2.1', 22: null };

test.each([
  ['outdated', { storeId: '11' }],
  ['outdated', { storeId: '11', latest: '2.0' }],
  ['outdated', { storeId: '11', installed: '2.1', latest: '2.2' }],
  ['outdated', { storeId: '22', latest: '2.1' }],
  ['current', { latest: '2.0.0' }],
  ['notFound', { storeId: '22' }],
  ['unchecked', { storeId: '33' }],
  ['latestUnknown', {}],
  ['installedUnknown', { installed: '', latest: '2.1' }],
  ['notComparable', { latest: 'R12' }],
])('the status is %s for a record with %j', (expectedStatus, fields) => {
  const record = buildRecord({ installed: '2.0', ...fields });

  expect(assessRecord(record, STORE_VERSIONS).status).toBe(expectedStatus);
});

test.each([
  ['name', 80],
  ['installed', 40],
  ['latest', 40],
  ['storeId', 160],
  ['notes', 1000],
])("limits %s to the server's %d characters", (fieldName, maxLength) => {
  const isValidLength = (length) =>
    recordFormSchema.isValidSync({
      ...createFormValues(buildRecord()),
      [fieldName]: 'com.'.padEnd(length, 'a'),
    });

  expect([maxLength, maxLength + 1].map(isValidLength)).toEqual([true, false]);
});

test('sorts by name, ignoring case and reading digits as numbers', () => {
  const records = [{ name: 'charts 2' }, { name: 'Charts 10' }, { name: 'Weather' }];

  expect(sortRecords(records.toReversed())).toEqual(records);
});

test('groups an outdated synced record before the standalone records', () => {
  const currentRecord = { status: 'current', syncMode: 'local' };
  const outdatedRecord = { status: 'outdated', syncMode: 'server' };

  expect(groupRecords([currentRecord, outdatedRecord])).toEqual([
    { key: 'outdated', data: [outdatedRecord] },
    { key: 'local', data: [currentRecord] },
  ]);
});
