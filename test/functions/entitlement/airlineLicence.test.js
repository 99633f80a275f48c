import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { runAdminScript } from '../../../dev/emulators/runAdminScript.js';
import { encodeJwsPart } from '../../support/createAppStoreSigner.js';
import { setUpEntitlementFunctions } from '../../support/entitlementFunctions.js';

const PUBLISHER_PROJECT_ID = 'demo-publisher';
const AIRLINE = { projectId: 'demo-airline', airlineId: 'sample-air' };

const { functions, readEntitlements } = setUpEntitlementFunctions({
  projectId: PUBLISHER_PROJECT_ID,
});

const setLicence = (options) =>
  runAdminScript('setHoldoverLicence', {
    project: PUBLISHER_PROJECT_ID,
    'airline-project': AIRLINE.projectId,
    airline: AIRLINE.airlineId,
    ...options,
  });

// The Auth emulator signs clients in to one project only, so this builds its unsigned tokens.
async function createIdToken({ projectId, airlineId, lifetimeSeconds = 3600 }) {
  const { uid } = await getAuth(initializeApp({ projectId }, randomUUID())).createUser({});
  const nowSeconds = Math.ceil(Date.now() / 1000);
  const claims = {
    iss: `https://securetoken.google.com/${projectId}`,
    aud: projectId,
    sub: uid,
    auth_time: nowSeconds,
    exp: nowSeconds + lifetimeSeconds,
    airlineId,
  };
  return `${encodeJwsPart({ alg: 'none', typ: 'JWT' })}.${encodeJwsPart(claims)}.`;
}

async function getLicenceStatus(tokenOptions, requestedAirline = AIRLINE) {
  const data = { ...requestedAirline, idToken: await createIdToken(tokenOptions) };
  return (await functions.getAirlineEntitlement.run({ data })).status;
}

test('crew of an airline without a licence get no entitlement', async () => {
  expect(await getLicenceStatus(AIRLINE)).toBe('none');
});

test('revoking a licence that was never granted fails and writes nothing', async () => {
  await expect(setLicence({ revoke: true })).rejects.toMatchObject({
    stderr: expect.stringContaining('does not exist'),
  });
  expect(await readEntitlements()).toEqual([]);
});

describe('with a granted licence', () => {
  beforeEach(() => setLicence());

  test('crew signed in to the airline’s own project get the entitlement', async () => {
    expect(await getLicenceStatus(AIRLINE)).toBe('active');
  });

  test('crew get the status "revoked" after the licence is revoked', async () => {
    await setLicence({ revoke: true });

    expect(await getLicenceStatus(AIRLINE)).toBe('revoked');
  });

  test('crew of another airline in the same project get no entitlement', async () => {
    expect(await getLicenceStatus({ ...AIRLINE, airlineId: 'other-air' })).toBe('none');
  });

  test('a user without an airlineId claim gets no entitlement', async () => {
    expect(await getLicenceStatus({ projectId: AIRLINE.projectId })).toBe('none');
  });

  test('the same airlineId in another project has no licence', async () => {
    const otherAirline = { ...AIRLINE, projectId: 'demo-other' };

    expect(await getLicenceStatus(otherAirline, otherAirline)).toBe('none');
  });

  test.each(['demo-other', PUBLISHER_PROJECT_ID])(
    'a token of project %s is rejected, although its airlineId claim matches',
    async (projectId) => {
      await expect(getLicenceStatus({ ...AIRLINE, projectId })).rejects.toMatchObject({
        code: 'unauthenticated',
      });
    },
  );

  test('an expired token is rejected', async () => {
    await expect(getLicenceStatus({ ...AIRLINE, lifetimeSeconds: -60 })).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  test('a request without a token is rejected', async () => {
    await expect(functions.getAirlineEntitlement.run({ data: AIRLINE })).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  });
});
