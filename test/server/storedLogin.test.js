/**
 * Loads the build of Firebase Auth that a phone runs.
 * @jest-environment-options {"customExportConditions": ["react-native", "browser"]}
 */
import { deleteApp, getApps } from 'firebase/app';
import { connectToEmulators } from '../../dev/emulators/emulatorClient.js';
import { LOOPBACK_HOST } from '../../dev/emulators/emulatorConfig.js';
import { addMember, startAirline } from '../../dev/emulators/startAirline.js';
import { TEST_PASSWORD } from '../../dev/emulators/testLogins.js';
import { createFirebaseClient } from '../../services/airlineServer/createFirebaseClient.js';
import { createFakeSecureStorage } from '../fakes/secureStorage.js';
import { createEmulatorAirlineServer } from '../support/emulatorClients.js';

// Firestore's React Native build is an ES module, which Jest cannot load. No test here calls it.
jest.mock('firebase/firestore/lite', () => ({ getFirestore() {}, connectFirestoreEmulator() {} }));

const AIRLINE_ID = 'keychain-air';
const CREDENTIALS = { email: 'member@keychain-air.example', password: TEST_PASSWORD };
let airline;
let secureStorage;
let airlineServer;
let storedSession;

async function launchAdapter(session) {
  await Promise.all(getApps().map(deleteApp));
  airlineServer = createEmulatorAirlineServer({
    createFirebaseClient: (firebaseConfig, appName) =>
      connectToEmulators(
        createFirebaseClient(firebaseConfig, { appName, secureStorage }),
        LOOPBACK_HOST,
      ),
  });
  airlineServer.restoreSession(session);
}

beforeAll(async () => {
  airline = await startAirline(AIRLINE_ID);
  await addMember(AIRLINE_ID, CREDENTIALS.email);
});
beforeEach(async () => {
  secureStorage = createFakeSecureStorage();
  await launchAdapter(null);
  const { account, firebaseConfig } = await airlineServer.signIn({
    serverUrl: `https://${airline.address}`,
    ...CREDENTIALS,
  });
  storedSession = { firebaseConfig, userId: account.userId };
});
afterAll(() => airline.fileHost.close());

test('stores the ID token in secure storage', async () => {
  const idToken = await airlineServer.getIdToken();
  expect([...secureStorage.items.values()]).toEqual([expect.stringContaining(idToken)]);
});

test('restores the login at the next launch', async () => {
  await launchAdapter(storedSession);
  expect(await airlineServer.refreshAirlineId()).toBe(AIRLINE_ID);
});

test('keeps the login through a launch without a network', async () => {
  // Firebase leaves its 30 s timer running after a failed request.
  jest.useFakeTimers();
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('fetch failed'));
  await launchAdapter(storedSession);
  const offlineError = await airlineServer.refreshAirlineId().catch((error) => error);
  fetchSpy.mockRestore();
  jest.useRealTimers();

  expect(offlineError.code).toBe('unreachable');
  expect(await airlineServer.refreshAirlineId()).toBe(AIRLINE_ID);
});

describe('a launch at which Firebase Auth answers with an error', () => {
  async function launchWithReply(status, message) {
    const fetchSpy = jest
      .spyOn(globalThis, 'fetch')
      .mockImplementation(async () => Response.json({ error: { message } }, { status }));
    await launchAdapter(storedSession);
    const [{ reason }] = await Promise.allSettled([
      airlineServer.refreshAirlineId(),
      airlineServer.getIdToken(),
    ]);
    fetchSpy.mockRestore();
    return reason;
  }

  test.each([
    [503, 'The service is currently unavailable.'],
    [429, 'QUOTA_EXCEEDED'],
    [403, 'Requests from this client are blocked.'],
  ])('keeps the login after HTTP %i', async (status, message) => {
    expect(await launchWithReply(status, message)).toMatchObject({ code: 'unreachable' });
    expect(await airlineServer.refreshAirlineId()).toBe(AIRLINE_ID);
  });

  test.each(['TOKEN_EXPIRED', 'USER_DISABLED'])('deletes the login after %s', async (message) => {
    expect(await launchWithReply(400, message)).toMatchObject({ code: 'signInRequired' });
    expect(secureStorage.items.size).toBe(0);
  });
});

test('signing out during the launch empties secure storage', async () => {
  await launchAdapter(storedSession);
  await airlineServer.signOut();
  expect(secureStorage.items.size).toBe(0);
});

test('signing out empties secure storage', async () => {
  await airlineServer.signOut();
  expect(secureStorage.items.size).toBe(0);
});
