import { randomUUID } from 'node:crypto';
import { confirmPasswordReset } from 'firebase/auth';
import {
  EMULATOR_PORTS,
  EMULATOR_PROJECT_ID,
  LOOPBACK_HOST,
} from '../../dev/emulators/emulatorConfig.js';
import { runAdminScript } from '../../dev/emulators/runAdminScript.js';
import { addMember, startAirline } from '../../dev/emulators/startAirline.js';
import { createTestLogin, TEST_PASSWORD } from '../../dev/emulators/testLogins.js';
import { createEmulatorAirlineServer, createEmulatorClient } from '../support/emulatorClients.js';

const AIRLINE_IDS = ['members-north', 'members-south'];
const SENT_LINKS_URL = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}/emulator/v1/projects/${EMULATOR_PROJECT_ID}/oobCodes`;
let airlines;
let airlineServer;
let serverUrl;
let email;

const assignAirline = (options) =>
  runAdminScript('assignAirline', { airline: AIRLINE_IDS[0], email, ...options });
const signIn = (password = TEST_PASSWORD) => airlineServer.signIn({ serverUrl, email, password });

async function setPasswordByEmail(password) {
  await airlineServer.sendPasswordReset({ serverUrl, email });
  const { oobCodes } = await (await fetch(SENT_LINKS_URL)).json();
  const { oobCode } = oobCodes.findLast((entry) => entry.email === email);
  await confirmPasswordReset(createEmulatorClient().auth, oobCode, password);
}

beforeAll(async () => {
  airlines = await Promise.all(AIRLINE_IDS.map((airlineId) => startAirline(airlineId)));
  serverUrl = `https://${airlines[0].address}`;
});
beforeEach(() => {
  airlineServer = createEmulatorAirlineServer();
  email = `${randomUUID()}@members.example`;
});
afterAll(() => airlines.forEach(({ fileHost }) => fileHost.close()));

test('the holder of a new address signs in as a member after setting a password', async () => {
  await assignAirline();
  await setPasswordByEmail('own-password');
  expect((await signIn('own-password')).account.airlineId).toBe(AIRLINE_IDS[0]);
});

describe('an account that has not verified its address', () => {
  beforeEach(async () => {
    await createTestLogin(email, { emailVerified: false });
    await signIn();
  });

  test('gets no claim', async () => {
    await expect(assignAirline()).rejects.toMatchObject({
      stderr: expect.stringContaining('has not verified'),
    });
    expect(await airlineServer.refreshAirlineId()).toBeNull();
  });

  test('loses its login with --replace-account', async () => {
    await assignAirline({ 'replace-account': true });
    await expect(airlineServer.refreshAirlineId()).rejects.toMatchObject({
      code: 'signInRequired',
    });
  });

  test('loses its password with --replace-account', async () => {
    await assignAirline({ 'replace-account': true });
    await expect(signIn()).rejects.toMatchObject({ code: 'invalidCredentials' });
  });

  test('gets the claim after the holder has set a password by e-mail', async () => {
    await setPasswordByEmail('own-password');
    await assignAirline();
    expect((await signIn('own-password')).account.airlineId).toBe(AIRLINE_IDS[0]);
  });
});

test('states a move between airlines', async () => {
  await addMember(AIRLINE_IDS[1], email);
  expect(await assignAirline()).toContain('moved from members-south to members-north');
});
