import { parseListings, parseServerConfig } from '../../../domain/server/serverReplies.js';

const FIREBASE_CONFIG = { apiKey: 'key', projectId: 'sample-air', appId: 'app' };
const SERVER_CONFIG = { airlineName: 'Sample Air', firebase: FIREBASE_CONFIG };

const serializeWithFirebaseFields = (fields) =>
  JSON.stringify({ ...SERVER_CONFIG, firebase: { ...FIREBASE_CONFIG, ...fields } });

test('reads a crosscheck.json that starts with a byte order mark', () => {
  expect(parseServerConfig(`\uFEFF${JSON.stringify(SERVER_CONFIG)}\r\n`)).toEqual(SERVER_CONFIG);
});

test('drops the other fields of a Firebase web configuration', () => {
  expect(parseServerConfig(serializeWithFirebaseFields({ storageBucket: 'bucket' }))).toEqual(
    SERVER_CONFIG,
  );
});

test.each([
  '',
  'null',
  '{}',
  '<html></html>',
  serializeWithFirebaseFields({ projectId: 'host.example/' }),
])('refuses the crosscheck.json %j', (text) => {
  expect(() => parseServerConfig(text)).toThrow('invalidServerConfig');
});

test.each([
  ['checksum', undefined],
  ['effectiveDate', '2027-13-01'],
  ['sizeBytes', 'large'],
])('a listing whose %s is %j is reported and hides no other', (fieldName, value) => {
  const listing = {
    id: 'valid',
    aircraftType: 'CX-200',
    qrhVersion: '1',
    checksum: '0'.repeat(64),
    sizeBytes: 1,
  };
  expect(parseListings([{ ...listing, id: 'invalid', [fieldName]: value }, listing])).toMatchObject(
    {
      listings: [listing],
      invalidListings: [{ id: 'invalid', aircraftType: 'CX-200', fieldName }],
    },
  );
});
