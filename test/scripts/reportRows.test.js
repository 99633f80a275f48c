import Papa from 'papaparse';
import { buildReportRows, formatCsv, formatTable } from '../../scripts/admin/reportRows.js';

const NOW = Date.parse('2027-01-12T06:00Z');
const MEMBER = { uid: 'pilot', email: 'pilot@airline.example' };

const createRevision = (qrhVersion, fields) => ({
  aircraftType: 'CX-200',
  qrhVersion,
  checksum: qrhVersion,
  publishedAt: 0,
  ...fields,
});
const REVISIONS = [createRevision('3'), createRevision('4', { effectiveDate: '2027-02-01' })];

const getDeviceId = (index) => `4f2a000${index}-0000-4000-8000-000000000000`;

const buildRows = (...reportFields) => buildRowsOfMembers([MEMBER], reportFields);

function buildRowsOfMembers(members, reportFields) {
  const reports = reportFields.map((fields, index) => ({
    deviceId: getDeviceId(index),
    ownerId: 'pilot',
    deviceName: 'Left tablet',
    appVersion: '1.0.0',
    packages: [REVISIONS[0]],
    reportedAt: NOW,
    ...fields,
  }));
  return buildReportRows({ members, reports, revisions: REVISIONS }, NOW);
}

const getDeviceCell = (deviceName) => Papa.parse(formatCsv(buildRows({ deviceName }))).data[1][2];

test('a device with the effective revision is current', () => {
  expect(buildRows({})).toEqual([
    {
      status: 'current',
      member: 'pilot@airline.example',
      device: 'Left tablet',
      installed: 'CX-200 QRH 3',
      required: '',
      app: 'v1.0.0',
      lastReport: '2027-01-12 06:00 UTC',
      deviceId: '4f2a0000',
    },
  ]);
});

test.each([
  ['an earlier revision', [createRevision('2')], 'CX-200 QRH 3'],
  ['a revision that is not effective yet', [REVISIONS[1]], 'CX-200 QRH 3'],
  [
    'another file of that version',
    [createRevision('3', { checksum: 'x' })],
    'CX-200 QRH 3 as published',
  ],
  [
    'a withdrawn type too',
    [REVISIONS[0], createRevision('1', { aircraftType: 'CX-90' })],
    'no CX-90 revision is in effect',
  ],
  ['no handbook', [], ''],
  ['a malformed list', [null], ''],
])('a device with %s is outdated', (_description, packages, required) => {
  expect(buildRows({ packages })).toMatchObject([{ status: 'outdated', required }]);
});

test('a member without a report is never seen, whatever former members reported', () => {
  expect(buildRows({ ownerId: 'former' })).toEqual([
    { status: 'never seen', member: MEMBER.email },
  ]);
});

test('a shared device has the state of its latest report', () => {
  const purser = { uid: 'purser', email: 'purser@airline.example' };
  const laterReport = {
    ownerId: 'purser',
    deviceId: getDeviceId(0),
    packages: [],
    reportedAt: NOW + 1,
  };
  expect(buildRowsOfMembers([MEMBER, purser], [{}, laterReport])[0]).toMatchObject({
    member: MEMBER.email,
    status: 'outdated',
    lastReport: '2027-01-12 06:00 UTC by purser@airline.example',
  });
});

test('lists the outdated devices first', () => {
  expect(buildRows({}, { packages: [] }).map(({ status }) => status)).toEqual([
    'outdated',
    'current',
  ]);
});

test.each([
  '=1+1',
  ' +SUM(A1)',
  '-2',
  '@x',
  '007',
  '1.10',
  '1E5',
  '3-4',
  '5%',
  'TRUE',
  'Mar 4',
  '4 PM',
])('the CSV keeps the device name %j as text', (deviceName) =>
  expect(getDeviceCell(deviceName)).toBe(`'${deviceName}`),
);

test.each(['Crosscheck 4F2A', 'Zoë’s "EFB", left; 2'])(
  'the CSV leaves %j unchanged',
  (deviceName) => expect(getDeviceCell(deviceName)).toBe(deviceName),
);

test('a device name cannot add a line to the table', () => {
  expect(formatTable(buildRows({ deviceName: 'a\ncurrent' })).split('\n')).toHaveLength(2);
});
