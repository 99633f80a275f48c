import {
  EMULATOR_PORTS,
  EMULATOR_PROJECT_ID,
  LOOPBACK_HOST,
} from '../../dev/emulators/emulatorConfig.js';
import { runAdminScript } from '../../dev/emulators/runAdminScript.js';
import { addMember, startAirline } from '../../dev/emulators/startAirline.js';
import { createTestLogin, TEST_PASSWORD } from '../../dev/emulators/testLogins.js';
import { createEmulatorAirlineServer, createEmulatorClient } from '../support/emulatorClients.js';

const AIRLINE_ID = 'sign-in-air';
const MEMBER = 'member@sign-in-air.example';
const AUTH_ORIGIN = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`;
let airline;
let serverUrl;
let client;
let airlineServer;

// Adapters that share a client share its stored tokens, as two launches on one device do.
const launchAdapter = () => createEmulatorAirlineServer({ createFirebaseClient: () => client });
const signIn = (email, password = TEST_PASSWORD) =>
  airlineServer.signIn({ serverUrl, email, password });
const expectErrorCode = (promise, code) =>
  expect(promise).rejects.toMatchObject({ name: 'FailureError', code });

async function signInAndDisableUser(email) {
  await createTestLogin(email);
  const { account } = await signIn(email);
  await fetch(
    `${AUTH_ORIGIN}/identitytoolkit.googleapis.com/v1/projects/${EMULATOR_PROJECT_ID}/accounts:update`,
    {
      method: 'POST',
      // "owner" is the Auth emulator's fixed administrator token.
      headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
      body: JSON.stringify({ localId: account.userId, disableUser: true }),
    },
  );
}

beforeAll(async () => {
  airline = await startAirline(AIRLINE_ID);
  serverUrl = `https://${airline.address}`;
  await addMember(AIRLINE_ID, MEMBER);
});
beforeEach(() => {
  client = createEmulatorClient();
  airlineServer = launchAdapter();
});
afterAll(() => airline.fileHost.close());

test('signing in returns the account with its airline', async () => {
  expect((await signIn(MEMBER)).account).toEqual({
    userId: expect.any(String),
    email: MEMBER,
    airlineId: AIRLINE_ID,
    airlineName: 'Sample Air',
    projectId: EMULATOR_PROJECT_ID,
  });
});

test('refuses a wrong password', () =>
  expectErrorCode(signIn(MEMBER, 'wrong'), 'invalidCredentials'));

test('refuses an unknown e-mail like a wrong password', () =>
  expectErrorCode(signIn('unknown@sign-in-air.example'), 'invalidCredentials'));

test('refuses an address that serves no crosscheck.json', () =>
  expectErrorCode(
    airlineServer.signIn({
      serverUrl: `${serverUrl}/missing`,
      email: MEMBER,
      password: TEST_PASSWORD,
    }),
    'invalidServerConfig',
  ));

test('refuses to sign in a disabled account', async () => {
  await signInAndDisableUser('disabled@sign-in-air.example');
  await expectErrorCode(signIn('disabled@sign-in-air.example'), 'accountDisabled');
});

test('ends the login of an account that is disabled later', async () => {
  await signInAndDisableUser('disabled-later@sign-in-air.example');
  await expectErrorCode(airlineServer.refreshAirlineId(), 'accountDisabled');
  await expectErrorCode(airlineServer.listPackages(), 'signInRequired');
});

test('lists no packages for an account without an airline', async () => {
  await createTestLogin('visitor@sign-in-air.example');
  await signIn('visitor@sign-in-air.example');
  await expectErrorCode(airlineServer.listPackages(), 'noAirline');
});

test('sees an airline that is assigned after the sign-in', async () => {
  const email = 'new@sign-in-air.example';
  await createTestLogin(email);
  await signIn(email);
  await runAdminScript('assignAirline', { airline: AIRLINE_ID, email });
  expect(await airlineServer.refreshAirlineId()).toBe(AIRLINE_ID);
});

test('sees the removal from an airline', async () => {
  const email = 'former@sign-in-air.example';
  await addMember(AIRLINE_ID, email);
  await signIn(email);
  await runAdminScript('assignAirline', { airline: AIRLINE_ID, email, remove: true });
  expect(await airlineServer.refreshAirlineId()).toBeNull();
});

test('a call made before restoreSession waits for the stored login', async () => {
  const { account, firebaseConfig } = await signIn(MEMBER);
  const relaunchedServer = launchAdapter();
  const tokenRequest = relaunchedServer.getIdToken();
  relaunchedServer.restoreSession({ firebaseConfig, userId: account.userId });
  expect(await tokenRequest).toBe(await client.auth.currentUser.getIdToken());
});

test('ignores stored tokens of a user other than the stored account', async () => {
  const { firebaseConfig } = await signIn(MEMBER);
  const relaunchedServer = launchAdapter();
  relaunchedServer.restoreSession({ firebaseConfig, userId: 'another-user' });
  await expectErrorCode(relaunchedServer.listPackages(), 'signInRequired');
});

test('signing out deletes the tokens', async () => {
  await signIn(MEMBER);
  await airlineServer.signOut();
  expect(await airlineServer.getIdToken()).toBeNull();
  expect(client.auth.currentUser).toBeNull();
});

test('sends a password reset e-mail', async () => {
  await airlineServer.sendPasswordReset({ serverUrl, email: MEMBER });
  const response = await fetch(
    `${AUTH_ORIGIN}/emulator/v1/projects/${EMULATOR_PROJECT_ID}/oobCodes`,
  );
  expect((await response.json()).oobCodes).toContainEqual(
    expect.objectContaining({ email: MEMBER, requestType: 'PASSWORD_RESET' }),
  );
});

test('a password reset does not reveal an unknown e-mail', () =>
  expect(
    airlineServer.sendPasswordReset({ serverUrl, email: 'unknown@sign-in-air.example' }),
  ).resolves.toBeUndefined());
