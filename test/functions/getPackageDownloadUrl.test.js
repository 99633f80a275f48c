import { createHash } from 'node:crypto';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import { addMember, publishPackage, startAirline } from '../../dev/emulators/startAirline.js';
import { createTestLogin, TEST_PASSWORD } from '../../dev/emulators/testLogins.js';
import { MINUTE_MS, SECOND_MS } from '../../domain/time/units.js';
import { signUrl } from '../../functions/packages/signUrl.js';
import { buildRevisionZip } from '../support/buildRevisionZip.js';
import { createEmulatorClient } from '../support/emulatorClients.js';

const MEMBER = 'member@url-north.example';
const OTHER_AIRLINE_MEMBER = 'member@url-south.example';
const USER_WITHOUT_AIRLINE = 'visitor@url-north.example';
let airlines;
let zipBytes;
let listingId;

beforeAll(async () => {
  zipBytes = await buildRevisionZip('1');
  listingId = `url-north_${createHash('sha256').update(zipBytes).digest('hex')}`;
  airlines = await Promise.all([startAirline('url-north'), startAirline('url-south')]);
  await Promise.all([
    publishPackage('url-north', zipBytes),
    addMember('url-north', MEMBER),
    addMember('url-south', OTHER_AIRLINE_MEMBER),
    createTestLogin(USER_WITHOUT_AIRLINE),
  ]);
});
afterAll(() => airlines.forEach(({ fileHost }) => fileHost.close()));

async function requestUrl(email, packageId = listingId) {
  const { auth, functions } = createEmulatorClient();
  if (email) await signInWithEmailAndPassword(auth, email, TEST_PASSWORD);
  const { data } = await httpsCallable(functions, 'getPackageDownloadUrl')({ packageId });
  return new URL(data.url);
}

const fetchStatus = async (url) => (await fetch(url, { method: 'HEAD' })).status;

test('gives a member a URL that serves the published bytes', async () => {
  const response = await fetch(await requestUrl(MEMBER));
  expect(Buffer.from(await response.arrayBuffer())).toEqual(Buffer.from(zipBytes));
});

test('signs the URL for 10 minutes', async () => {
  const requestedAt = Date.now();
  const expiresAt = (await requestUrl(MEMBER)).searchParams.get('expires') * SECOND_MS;
  expect(expiresAt).toBeGreaterThan(requestedAt + 10 * MINUTE_MS - SECOND_MS);
  expect(expiresAt).toBeLessThanOrEqual(Date.now() + 10 * MINUTE_MS);
});

test.each([
  ['no login', null, 'functions/unauthenticated'],
  ['no airlineId claim', USER_WITHOUT_AIRLINE, 'functions/permission-denied'],
  ['the claim of another airline', OTHER_AIRLINE_MEMBER, 'functions/permission-denied'],
])('refuses a caller with %s', (_description, email, code) =>
  expect(requestUrl(email)).rejects.toMatchObject({ code }),
);

test('refuses a missing package like that of another airline', () =>
  expect(requestUrl(MEMBER, 'url-north_CX-900')).rejects.toMatchObject({
    code: 'functions/permission-denied',
  }));

test.each([null, 7, '', 'url-north_CX-200/child/document'])(
  'refuses the packageId %j',
  (packageId) =>
    expect(requestUrl(MEMBER, packageId)).rejects.toMatchObject({
      code: 'functions/invalid-argument',
    }),
);

describe('the file host', () => {
  test('refuses an unsigned URL', async () => {
    const url = await requestUrl(MEMBER);
    url.search = '';
    expect(await fetchStatus(url)).toBe(403);
  });

  test('refuses a URL with a changed expiry', async () => {
    const url = await requestUrl(MEMBER);
    url.searchParams.set('expires', Number(url.searchParams.get('expires')) + 1);
    expect(await fetchStatus(url)).toBe(403);
  });

  test('refuses an expired URL', async () => {
    const { signingKey } = airlines[0].fileHost;
    const url = signUrl(await requestUrl(MEMBER), signingKey, Date.now() - 11 * MINUTE_MS);
    expect(await fetchStatus(url)).toBe(410);
  });
});
