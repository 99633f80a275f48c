import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runAdminScript } from '../../dev/emulators/runAdminScript.js';
import { addMember, publishPackage, startAirline } from '../../dev/emulators/startAirline.js';
import { TEST_PASSWORD } from '../../dev/emulators/testLogins.js';
import { buildRevisionZip } from '../support/buildRevisionZip.js';
import { createEmulatorAirlineServer } from '../support/emulatorClients.js';
import { writeServerDocument } from '../support/writeServerDocument.js';

const FUTURE = { effectiveDate: '2099-01-01' };
let airlineId;
let airline;
let airlineServer;

const publishRevision = async (qrhVersion, manifestOptions, commandOptions) =>
  publishPackage(airlineId, await buildRevisionZip(qrhVersion, manifestOptions), commandOptions);
const withdrawRevision = (options) =>
  runAdminScript('withdrawPackage', { airline: airlineId, 'aircraft-type': 'CX-200', ...options });
const listVersions = async () =>
  (await airlineServer.listPackages()).map(({ qrhVersion }) => qrhVersion).sort();

beforeEach(async () => {
  airlineId = randomUUID();
  airline = await startAirline(airlineId);
  airlineServer = createEmulatorAirlineServer();
  const email = `captain@${airlineId}.example`;
  await addMember(airlineId, email);
  await airlineServer.signIn({
    serverUrl: `https://${airline.address}`,
    email,
    password: TEST_PASSWORD,
  });
});
afterEach(() => airline.fileHost.close());

describe('admin:publish-package', () => {
  test('keeps the effective revision beside a future one', async () => {
    await publishRevision('3');
    await publishRevision('4', FUTURE);
    expect(await listVersions()).toEqual(['3', '4']);
  });

  test('ends the listing of a superseded revision', async () => {
    await publishRevision('2');
    await publishRevision('3');
    expect(await listVersions()).toEqual(['3']);
  });

  test('prints the changed lines and publishes nothing with --dry-run', async () => {
    await publishRevision('2');
    expect(await publishRevision('3', {}, { 'dry-run': true })).toMatch(
      /- Revision 2\s+\+ Revision 3/,
    );
    expect(await listVersions()).toEqual(['2']);
  });

  test('supersedes a listing that version 1.0.0 wrote', async () => {
    await writeServerDocument(`packages/${airlineId}_CX-200`, {
      airlineId,
      aircraftType: 'CX-200',
      qrhVersion: '2',
      effectiveDate: null,
      checksum: '0'.repeat(64),
      sizeBytes: 1,
      url: `http://${airline.address}/0.zip`,
      publishedAt: 1,
    });
    await publishRevision('3');
    expect(await listVersions()).toEqual(['3']);
  });
});

describe('admin:withdraw-package', () => {
  beforeEach(async () => {
    await publishRevision('2');
    await publishRevision('3');
  });

  test('lists the previous revision again', async () => {
    expect(await withdrawRevision({ 'qrh-version': '3' })).toMatch(/Now: +QRH 2/);
    expect(await listVersions()).toEqual(['2']);
  });

  test('removes the type with --all', async () => {
    await withdrawRevision({ all: true });
    expect(await listVersions()).toEqual([]);
  });

  test('names the published revisions for an unknown one', () =>
    expect(withdrawRevision({ 'qrh-version': '9' })).rejects.toMatchObject({
      stderr: expect.stringContaining('Published: CX-200 QRH 2, CX-200 QRH 3'),
    }));

  test('ends the download of the revision', async () => {
    const [listing] = await airlineServer.listPackages();
    await withdrawRevision({ 'qrh-version': '3' });
    await expect(airlineServer.downloadPackage(listing, {})).rejects.toMatchObject({
      code: 'listingRemoved',
    });
  });
});

describe('admin:report', () => {
  const runReport = (options) => runAdminScript('report', { airline: airlineId, ...options });

  beforeEach(async () => {
    await publishRevision('2');
    const [{ aircraftType, qrhVersion, checksum }] = await airlineServer.listPackages();
    await airlineServer.saveDeviceReport({
      deviceId: randomUUID(),
      deviceName: 'Left tablet',
      appVersion: '1.0.0',
      packages: [{ aircraftType, qrhVersion, checksum }],
    });
  });

  test('lists a reporting device and a member without one', async () => {
    await addMember(airlineId, `purser@${airlineId}.example`);
    expect(await runReport()).toMatch(/never seen +purser@.*\ncurrent +captain@\S+ +Left tablet/);
  });

  test('omits a device after admin:retire-device', async () => {
    const [, device] = /UTC +(\w+)/.exec(await runReport());
    await runAdminScript('retireDevice', { airline: airlineId, device });
    expect(await runReport()).toMatch(/never seen +captain@/);
  });

  test('admin:retire-device refuses an ID that the report lacks', () =>
    expect(
      runAdminScript('retireDevice', { airline: airlineId, device: 'x' }),
    ).rejects.toMatchObject({
      stderr: expect.stringContaining('has the ID x'),
    }));

  test('writes the device as outdated to the CSV after the next publication', async () => {
    await publishRevision('3');
    const directory = await mkdtemp(path.join(tmpdir(), 'crosscheck-'));
    await runReport({ csv: path.join(directory, 'report.csv') });
    const csv = await readFile(path.join(directory, 'report.csv'), 'utf8');
    await rm(directory, { recursive: true });
    expect(csv).toMatch(/"outdated",.*"Left tablet","CX-200 QRH 2","CX-200 QRH 3"/);
  });
});
