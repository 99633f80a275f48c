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

test('refuses a listing without a checksum', () => {
  const listing = { id: 'id', aircraftType: 'CX-200', qrhVersion: '1', sizeBytes: 1 };
  expect(() => parseListings([listing])).toThrow('invalidResponse');
});
