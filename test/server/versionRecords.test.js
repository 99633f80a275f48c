import { randomUUID } from 'node:crypto';
import { setLogLevel } from 'firebase/firestore/lite';
import { runAdminScript } from '../../dev/emulators/runAdminScript.js';
import { addMember, startAirline } from '../../dev/emulators/startAirline.js';
import { TEST_PASSWORD } from '../../dev/emulators/testLogins.js';
import { createEmulatorAirlineServer, createEmulatorClient } from '../support/emulatorClients.js';
import { stubFirestore } from './startStubServer.js';

const AIRLINE_ID = 'records-air';
const EMAILS = ['owner@records-air.example', 'colleague@records-air.example'];
let airline;
let owner;
let colleague;
let record;

async function signInDevice(email) {
  const client = createEmulatorClient();
  const server = createEmulatorAirlineServer({ createFirebaseClient: () => client });
  const { account } = await server.signIn({
    serverUrl: `https://${airline.address}`,
    email,
    password: TEST_PASSWORD,
  });
  return { client, server, userId: account.userId };
}

const listRecordsNamed = async ({ server }, expectedName) =>
  (await server.listVersionRecords()).filter(({ name }) => name === expectedName);
const saveRecord = ({ server }, fields) =>
  server.changeVersionRecord(record.id, record.ownerId, () => ({ fields }));
const deleteRecord = ({ server }) =>
  server.changeVersionRecord(record.id, record.ownerId, () => ({ deletedAt: Date.now() }));
const publishRecord = (options) =>
  runAdminScript('publishVersionRecord', { airline: AIRLINE_ID, ...options });

beforeAll(async () => {
  // The SDK logs every failed request.
  setLogLevel('silent');
  airline = await startAirline(AIRLINE_ID);
  await Promise.all(EMAILS.map((email) => addMember(AIRLINE_ID, email)));
});
beforeEach(async () => {
  [owner, colleague] = await Promise.all(EMAILS.map(signInDevice));
  const id = randomUUID();
  record = {
    id,
    airlineId: AIRLINE_ID,
    ownerId: owner.userId,
    isPublished: false,
    name: `Charts ${id}`,
    installed: '2.0',
    latest: null,
    storeId: null,
    notes: '',
    archived: false,
    updatedAt: Date.now(),
  };
});
afterAll(() => airline.fileHost.close());

test('lists a saved record for its owner only', async () => {
  await saveRecord(owner, record);
  expect(await listRecordsNamed(owner, record.name)).toEqual([record]);
  expect(await listRecordsNamed(colleague, record.name)).toEqual([]);
});

test('a repeated deletion succeeds', async () => {
  await saveRecord(owner, record);
  await deleteRecord(owner);
  await deleteRecord(owner);
  expect(await listRecordsNamed(owner, record.name)).toEqual([]);
});

test('sends no request for the queued edits of another user', async () => {
  const handleRequest = jest.fn();
  await stubFirestore(colleague.client, handleRequest);
  const refusal = { code: 'refused' };
  await expect(saveRecord(colleague, record)).rejects.toMatchObject(refusal);
  await expect(deleteRecord(colleague)).rejects.toMatchObject(refusal);
  expect(handleRequest).not.toHaveBeenCalled();
});

test('reports a write that the rules deny as refused', () =>
  expect(saveRecord(owner, { ...record, name: '' })).rejects.toMatchObject({
    code: 'refused',
  }));

test('rejects instead of listing no records when the connection drops', async () => {
  await stubFirestore(owner.client, (request) => request.destroy());
  await expect(owner.server.listVersionRecords()).rejects.toMatchObject({ code: 'unreachable' });
});

test('publishing a name again replaces the record for every member', async () => {
  await publishRecord({ name: 'FMS / navigation', latest: '2701' });
  await publishRecord({ name: 'FMS / navigation', latest: '2702' });
  expect(await listRecordsNamed(colleague, 'FMS / navigation')).toMatchObject([
    { latest: '2702', isPublished: true },
  ]);
});

test('publishing a name again keeps the value of an omitted option', async () => {
  await publishRecord({ name: 'Weather', latest: '5.4', 'store-id': 'id11' });
  await publishRecord({ name: 'Weather', notes: 'Europe' });
  expect(await listRecordsNamed(colleague, 'Weather')).toMatchObject([
    { latest: '5.4', storeId: '11', notes: 'Europe' },
  ]);
});

test('removing a published record ends its listing', async () => {
  await publishRecord({ name: 'Performance' });
  await publishRecord({ name: 'Performance', remove: true });
  expect(await listRecordsNamed(colleague, 'Performance')).toEqual([]);
});
