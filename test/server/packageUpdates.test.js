import { createHash } from 'node:crypto';
import { setLogLevel } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import {
  EMULATOR_PORTS,
  EMULATOR_PROJECT_ID,
  LOOPBACK_HOST,
} from '../../dev/emulators/emulatorConfig.js';
import { addMember, publishPackage, startAirline } from '../../dev/emulators/startAirline.js';
import { TEST_PASSWORD } from '../../dev/emulators/testLogins.js';
import { SERVER_TIMEOUT_MS } from '../../domain/server/runWithTimeout.js';
import { createAppStore } from '../../store/createAppStore.js';
import { appClosed } from '../../store/lifecycleActions.js';
import { readDocument, readEmergencyIndex } from '../../store/packages/packageFiles.js';
import {
  selectDownloadedPackages,
  selectInstalledPackages,
} from '../../store/packages/packagesSlice.js';
import { downloadPackage, installDownloadedPackage } from '../../store/server/downloadThunks.js';
import {
  selectCheckFailure,
  selectDownload,
  selectIsChecking,
} from '../../store/server/serverRequests.js';
import { selectListings } from '../../store/server/serverSlice.js';
import { checkForUpdates, signIn } from '../../store/server/serverThunks.js';
import { createFakeServices } from '../fakes/createFakeServices.js';
import { buildRevisionZip } from '../support/buildRevisionZip.js';
import { createEmulatorAirlineServer, createEmulatorClient } from '../support/emulatorClients.js';
import { waitForState } from '../support/waitForState.js';
import { writeServerDocument } from '../support/writeServerDocument.js';
import { startStubServer, stubFirestore } from './startStubServer.js';

const AIRLINE_ID = 'updates-air';
const CREDENTIALS = { email: 'member@updates-air.example', password: TEST_PASSWORD };
let airline;
let client;
let services;
let store;

const runSelector = (selector, ...selectorArguments) =>
  selector(store.getState(), ...selectorArguments);
const getDownloadFailure = () =>
  runSelector(selectDownload, runSelector(selectListings)[0].checksum).failure;
const stubFileHost = (sendFile) =>
  jest
    .spyOn(airline.fileHost, 'sendFile')
    .mockImplementation((_request, response) => sendFile(response));
const ignoreRequest = () => {};

async function publishRevision(qrhVersion) {
  const zipBytes = await buildRevisionZip(qrhVersion);
  await publishPackage(AIRLINE_ID, zipBytes);
  return zipBytes;
}

/** Lists `bytes` without the validation of the administrator's command. */
const listUnvalidatedBytes = (bytes) =>
  writeServerDocument(`packages/${runSelector(selectListings)[0].id}`, {
    checksum: createHash('sha256').update(bytes).digest('hex'),
    sizeBytes: bytes.length,
  });

async function expectOnlyRevision(qrhVersion) {
  const { fileStorage } = services;
  const [{ id }] = runSelector(selectInstalledPackages);
  const [{ fileName }] = await readEmergencyIndex({ fileStorage }, id);
  expect(JSON.stringify(await readDocument(fileStorage, id, fileName))).toContain(
    `Revision ${qrhVersion}`,
  );
  expect(await fileStorage.listDirectory('packages')).toEqual([id]);
}

beforeAll(async () => {
  // The SDK logs every failed request.
  setLogLevel('silent');
  airline = await startAirline(AIRLINE_ID);
  await addMember(AIRLINE_ID, CREDENTIALS.email);
  // Starts the function's runtime, which can take longer than SERVER_TIMEOUT_MS.
  await fetch(
    `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.functions}/${EMULATOR_PROJECT_ID}/us-central1/getPackageDownloadUrl`,
    { method: 'OPTIONS' },
  );
});

beforeEach(async () => {
  await publishRevision('1');
  client = createEmulatorClient();
  const airlineServer = createEmulatorAirlineServer({
    createFirebaseClient: () => client,
    timeoutMs: SERVER_TIMEOUT_MS,
  });
  services = createFakeServices({ airlineServer });
  store = await createAppStore(services);
  await store.dispatch(signIn({ address: airline.address, ...CREDENTIALS }));
  await waitForState(store, (state) => !selectIsChecking(state));
  const { id } = await store.dispatch(downloadPackage(runSelector(selectListings)[0]));
  await store.dispatch(installDownloadedPackage(id));
});

afterEach(() => {
  store.dispatch(appClosed());
  jest.restoreAllMocks();
});
afterAll(() => airline.fileHost.close());

test('downloads and installs a published revision', async () => {
  await publishRevision('2');
  await store.dispatch(checkForUpdates());
  await store.dispatch(installDownloadedPackage(runSelector(selectDownloadedPackages)[0].id));

  expect(runSelector(selectInstalledPackages)).toMatchObject([
    { qrhVersion: '2', source: 'server' },
  ]);
  await expectOnlyRevision('2');
});

describe('the installed package keeps working after', () => {
  test('a wrong checksum', async () => {
    const zipBytes = await publishRevision('2');
    // Byte 10 is part of a modification time, so the ZIP itself stays valid.
    stubFileHost((response) => response.end(zipBytes.with(10, zipBytes[10] ^ 1)));
    await store.dispatch(checkForUpdates());

    expect(getDownloadFailure()).toEqual({ code: 'checksumMismatch' });
    await expectOnlyRevision('1');
  });

  test('a connection that closes during the download', async () => {
    const zipBytes = await publishRevision('2');
    stubFileHost((response) =>
      response.write(zipBytes.subarray(0, 100), () => response.socket.end()),
    );
    await store.dispatch(checkForUpdates());

    expect(getDownloadFailure()).toEqual({ code: 'downloadInterrupted' });
    await expectOnlyRevision('1');
  });

  test('a download that stalls', async () => {
    const zipBytes = await publishRevision('2');
    stubFileHost((response) => response.write(zipBytes.subarray(0, 100)));
    await store.dispatch(checkForUpdates());

    expect(getDownloadFailure()).toEqual({ code: 'downloadInterrupted' });
    await expectOnlyRevision('1');
  });

  test('an invalid package with the published checksum', async () => {
    const zipBytes = await buildRevisionZip('2', { files: { 'documents/0.xml': null } });
    await listUnvalidatedBytes(zipBytes);
    stubFileHost((response) => response.end(zipBytes));
    await store.dispatch(checkForUpdates());

    expect(getDownloadFailure()).toMatchObject({
      code: 'invalidPackage',
      defects: [{ code: 'fileMissing', filePath: 'documents/0.xml' }],
    });
    await expectOnlyRevision('1');
  });

  test('a package file that is missing from the host', async () => {
    await publishRevision('2');
    stubFileHost((response) => response.writeHead(404).end());
    await store.dispatch(checkForUpdates());

    expect(getDownloadFailure().code).toBe('packageFileMissing');
    await expectOnlyRevision('1');
  });

  test.each([401, 403, 404])(
    'HTTP %i for a function that is not public or not deployed',
    async (status) => {
      await publishRevision('2');
      const port = await startStubServer((_request, response) =>
        response.writeHead(status).end('<html></html>'),
      );
      connectFunctionsEmulator(client.functions, LOOPBACK_HOST, port);
      await store.dispatch(checkForUpdates());

      expect(getDownloadFailure()).toEqual({ code: 'downloadServiceBlocked' });
      await expectOnlyRevision('1');
    },
  );

  test('a check that the server never answers', async () => {
    await stubFirestore(client, ignoreRequest);
    await store.dispatch(checkForUpdates());

    expect(runSelector(selectCheckFailure)).toEqual({ code: 'unreachable' });
    await expectOnlyRevision('1');
  });

  test('a sign-in that the server never answers', async () => {
    const address = `${LOOPBACK_HOST}:${await startStubServer(ignoreRequest)}`;

    await expect(store.dispatch(signIn({ address, ...CREDENTIALS }))).rejects.toMatchObject({
      code: 'unreachable',
    });
    await expectOnlyRevision('1');
  });
});
