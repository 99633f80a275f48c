import { runAdminScript } from '../../dev/emulators/runAdminScript.js';
import { addMember, publishPackage, startAirline } from '../../dev/emulators/startAirline.js';
import { TEST_PASSWORD } from '../../dev/emulators/testLogins.js';
import { buildRevisionZip } from '../support/buildRevisionZip.js';
import { createEmulatorAirlineServer } from '../support/emulatorClients.js';

const AIRLINE_ID = 'admin-air';
const MEMBER = 'member@admin-air.example';
const airlineServer = createEmulatorAirlineServer();
let airline;

const expectFailure = (promise, expectedMessage) =>
  expect(promise).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
const findListing = async (expectedType) =>
  (await airlineServer.listPackages()).find(({ aircraftType }) => aircraftType === expectedType);

beforeAll(async () => {
  airline = await startAirline(AIRLINE_ID);
  await addMember(AIRLINE_ID, MEMBER);
  await publishPackage(AIRLINE_ID, await buildRevisionZip('1'));
  await airlineServer.signIn({
    serverUrl: `https://${airline.address}`,
    email: MEMBER,
    password: TEST_PASSWORD,
  });
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => airline.fileHost.close());

test('an invalid package is not published', async () => {
  const zipBytes = await buildRevisionZip('2', { files: { 'documents/0.xml': null } });
  await expectFailure(publishPackage(AIRLINE_ID, zipBytes), 'Package invalid: ');
  expect(await findListing('CX-200')).toMatchObject({ qrhVersion: '1' });
});

test('a package that the file host does not serve is not published', async () => {
  jest
    .spyOn(airline.fileHost, 'sendFile')
    .mockImplementation((_request, response) => response.writeHead(404).end());
  await expectFailure(publishPackage(AIRLINE_ID, await buildRevisionZip('2')), 'returned HTTP 404');
  expect(await findListing('CX-200')).toMatchObject({ qrhVersion: '1' });
});

test('an aircraft type with a slash is published and downloaded', async () => {
  const zipBytes = await buildRevisionZip('1', { aircraftType: 'CX-300 / 400' });
  await publishPackage(AIRLINE_ID, zipBytes);
  const options = { onProgress() {}, signal: new AbortController().signal };
  expect(await airlineServer.downloadPackage(await findListing('CX-300 / 400'), options)).toEqual(
    zipBytes,
  );
});

test('a publication says whether it adds an aircraft type or replaces a revision', async () => {
  const publishRevision = async (qrhVersion) =>
    publishPackage(AIRLINE_ID, await buildRevisionZip(qrhVersion, { aircraftType: 'CX-500' }));
  expect(await publishRevision('1')).toContain('as a new aircraft type');
  expect(await publishRevision('2')).toContain('in place of QRH 1');
});

test('--help prints the usage', async () => {
  expect(await runAdminScript('assignAirline', { help: true })).toMatch(/^Usage: npm run admin:/);
});

test('configuring an airline again keeps its signing key', async () => {
  const options = { airline: AIRLINE_ID, 'base-url': `http://${airline.address}` };
  expect(await runAdminScript('configureAirline', options)).toContain(airline.fileHost.signingKey);
});

test.each([
  ['configureAirline', { 'base-url': 'http://files.example' }, '--base-url must be an HTTPS URL'],
  ['configureAirline', { 'base-url': 'https://files.example/qrh?a=1' }, 'without a query'],
  ['assignAirline', { email: MEMBER, airline: 'unknown-air' }, '"unknown-air" does not exist'],
  ['assignAirline', { email: 'unknown@admin-air.example', remove: true }, 'is not a member'],
  ['publishPackage', { file: 'missing.zip', 'output-directory': '.' }, 'the file does not exist'],
  ['publishPackage', { file: 'docs', 'output-directory': '.' }, 'docs: it is a directory'],
  ['publishVersionRecord', {}, '--name is a required field'],
  ['publishVersionRecord', { name: 'Charts', 'store-id': 'Charts' }, '--store-id must be a store'],
])('%s refuses %j', (scriptName, options, expectedMessage) =>
  expectFailure(runAdminScript(scriptName, { airline: AIRLINE_ID, ...options }), expectedMessage),
);
