import { randomUUID } from 'node:crypto';
import { setLogLevel } from 'firebase/firestore/lite';
import { runAdminScript } from '../../dev/emulators/runAdminScript.js';
import { addMember, startAirline } from '../../dev/emulators/startAirline.js';
import { TEST_PASSWORD } from '../../dev/emulators/testLogins.js';
import { createAppStore } from '../../store/createAppStore.js';
import { appClosed } from '../../store/lifecycleActions.js';
import { flushState } from '../../store/persistence/persistenceThunks.js';
import { selectIsPending, selectRequest } from '../../store/requests/requestsSlice.js';
import { selectIsChecking } from '../../store/server/serverRequests.js';
import { signIn, signOut } from '../../store/server/serverThunks.js';
import { createRecord, deleteRecord, updateRecord } from '../../store/versions/recordThunks.js';
import { refreshVersions, SYNC_KEY } from '../../store/versions/refreshThunks.js';
import { selectRecords } from '../../store/versions/versionSelectors.js';
import { createFakeServices } from '../fakes/createFakeServices.js';
import { createEmulatorAirlineServer, createEmulatorClient } from '../support/emulatorClients.js';
import { buildRecord } from '../support/versionRecords.js';
import { waitForState } from '../support/waitForState.js';
import { stubFirestore } from './startStubServer.js';

const AIRLINE_ID = 'sync-air';
const OWNER_EMAIL = 'owner@sync-air.example';
const COLLEAGUE_EMAIL = 'colleague@sync-air.example';
const devices = [];
let airline;
let device;
let recordName;

const isIdle = (state) => !selectIsChecking(state) && !selectIsPending(state, SYNC_KEY);
const findRecord = ({ store }) =>
  selectRecords(store.getState()).find(({ name }) => name === recordName);
const createSyncedRecord = () =>
  createRecord(buildRecord({ name: recordName, syncMode: 'server' }));
const signInAs = (email) => signIn({ address: airline.address, email, password: TEST_PASSWORD });

async function dispatchAndSync({ store }, action) {
  await store.dispatch(action);
  await waitForState(store, isIdle);
}

async function dispatchOffline(action) {
  const { firestore } = device.client;
  await stubFirestore(device.client, (request) => request.destroy());
  await dispatchAndSync(device, action);
  device.client.firestore = firestore;
}

async function createSignedInDevice(email) {
  const client = createEmulatorClient();
  const airlineServer = createEmulatorAirlineServer({ createFirebaseClient: () => client });
  const services = createFakeServices({ airlineServer });
  const newDevice = { client, services, store: await createAppStore(services) };
  devices.push(newDevice);
  await dispatchAndSync(newDevice, signInAs(email));
  return newDevice;
}

async function restartDevice() {
  await device.store.dispatch(flushState());
  device.store.dispatch(appClosed());
  device.store = await createAppStore(device.services);
  await waitForState(device.store, isIdle);
}

beforeAll(async () => {
  // The SDK logs every failed request.
  setLogLevel('silent');
  airline = await startAirline(AIRLINE_ID);
  await Promise.all([OWNER_EMAIL, COLLEAGUE_EMAIL].map((email) => addMember(AIRLINE_ID, email)));
});
beforeEach(async () => {
  recordName = `Charts ${randomUUID()}`;
  device = await createSignedInDevice(OWNER_EMAIL);
});
afterEach(() => {
  for (const { store } of devices.splice(0)) store.dispatch(appClosed());
});
afterAll(() => airline.fileHost.close());

test('a synced record reaches another device of its owner', async () => {
  await dispatchAndSync(device, createSyncedRecord());

  expect(findRecord(device)).toMatchObject({ installed: '2.0', syncMode: 'server' });
  expect(findRecord(await createSignedInDevice(OWNER_EMAIL))).toEqual(findRecord(device));
});

test('a deletion reaches another device of its owner', async () => {
  await dispatchAndSync(device, createSyncedRecord());
  const otherDevice = await createSignedInDevice(OWNER_EMAIL);

  await dispatchAndSync(otherDevice, deleteRecord(findRecord(otherDevice).id));
  await dispatchAndSync(device, refreshVersions());

  expect(findRecord(device)).toBeUndefined();
});

test('edits of different fields on two devices are both kept', async () => {
  await dispatchAndSync(device, createSyncedRecord());
  const otherDevice = await createSignedInDevice(OWNER_EMAIL);
  const { id } = findRecord(device);

  await dispatchAndSync(otherDevice, updateRecord(id, { notes: 'Europe' }));
  await dispatchAndSync(device, updateRecord(id, { archived: true }));
  await dispatchAndSync(otherDevice, refreshVersions());

  expect(findRecord(otherDevice)).toMatchObject({ notes: 'Europe', archived: true });
});

test('an older offline edit does not bring back a deleted record', async () => {
  await dispatchAndSync(device, createSyncedRecord());
  const otherDevice = await createSignedInDevice(OWNER_EMAIL);
  const { id } = findRecord(device);

  await dispatchOffline(updateRecord(id, { notes: 'Europe' }));
  await dispatchAndSync(otherDevice, deleteRecord(id));
  await dispatchAndSync(device, refreshVersions());

  expect(findRecord(device)).toBeUndefined();
});

test('an offline refresh deletes no record', async () => {
  await dispatchAndSync(device, createSyncedRecord());

  await dispatchOffline(refreshVersions());

  expect(selectRequest(device.store.getState(), SYNC_KEY).failure.code).toBe('unreachable');
  expect(findRecord(device)).toMatchObject({ installed: '2.0' });
});

test('offline edits survive a restart and upload once', async () => {
  await dispatchOffline(createSyncedRecord());
  await dispatchOffline(updateRecord(findRecord(device).id, { installed: '2.1' }));
  const saveSpy = jest.spyOn(device.services.airlineServer, 'changeVersionRecord');

  await restartDevice();
  await restartDevice();

  expect(saveSpy).toHaveBeenCalledTimes(1);
  expect(findRecord(await createSignedInDevice(OWNER_EMAIL))).toMatchObject({ installed: '2.1' });
});

test('a queued edit does not upload with the login of a colleague', async () => {
  await dispatchOffline(createSyncedRecord());

  await dispatchAndSync(device, signOut());
  await dispatchAndSync(device, signInAs(COLLEAGUE_EMAIL));

  expect(selectRequest(device.store.getState(), SYNC_KEY).failure).toBeNull();
  expect(findRecord(await createSignedInDevice(COLLEAGUE_EMAIL))).toBeUndefined();
});

describe('a published record with an installed version', () => {
  const publishRecord = (latest) =>
    runAdminScript('publishVersionRecord', { airline: AIRLINE_ID, name: recordName, latest });

  beforeEach(async () => {
    await publishRecord('2701');
    await dispatchAndSync(device, refreshVersions());
    await dispatchAndSync(device, updateRecord(findRecord(device).id, { installed: '2701' }));
  });

  test('becomes outdated with the next publication', async () => {
    await publishRecord('2702');
    await dispatchAndSync(device, refreshVersions());

    expect(findRecord(device)).toMatchObject({ installed: '2701', status: 'outdated' });
  });

  test('has no installed version on another device of the same user', async () => {
    expect(findRecord(await createSignedInDevice(OWNER_EMAIL))).toMatchObject({
      latest: '2701',
      status: 'installedUnknown',
    });
  });
});
