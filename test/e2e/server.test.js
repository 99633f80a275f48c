import { launchPreview } from '../../dev/automation/launchPreview.js';
import { getText, openTab, pressButton, pressText } from '../../dev/automation/previewActions.js';
import { buildSampleRevision } from '../../dev/emulators/buildSampleRevision.js';
import { addMember, publishPackage, startAirline } from '../../dev/emulators/startAirline.js';
import { TEST_PASSWORD } from '../../dev/emulators/testLogins.js';
import { buildSampleZip } from '../../dev/samplePackage/buildSampleZip.js';

const AIRLINE_ID = 'browser-air';
const MEMBER = 'captain@browser-air.example';
let airline;
let preview;

const readText = (page, pattern) => getText(page, pattern).textContent();

beforeAll(async () => {
  [airline, preview] = await Promise.all([startAirline(AIRLINE_ID), launchPreview()]);
  await addMember(AIRLINE_ID, MEMBER);
  await publishPackage(AIRLINE_ID, await buildSampleZip());
});

afterAll(async () => {
  await preview.close();
  airline.fileHost.close();
});

test('a first launch signs in, reaches the evacuation procedure and receives a revision', async () => {
  const page = await preview.openPage();
  const pageErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error));

  await pressText(page, 'Connect airline server');
  await page.getByLabel('Server address').fill(` ${airline.address}/ `);
  await page.getByLabel('E-mail').fill(MEMBER);
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await pressButton(page, 'Sign in');
  await pressButton(page, 'Download CX-200');
  await pressText(page, 'X-SAMB');
  await getText(page, 'EMERGENCY EVACUATION').waitFor();
  expect(await readText(page, /^NOTIFY/)).toBe('NOTIFY');

  // The reload restores the stored login, and the check at launch finds the revision.
  await publishPackage(AIRLINE_ID, await buildSampleRevision());
  await page.reload();
  await openTab(page, 'ABN');
  await pressText(page, 'Update ready: CX-200 QRH 2027.2');
  await getText(page, 'MSN 5678 · QRH 2027.1 to 2027.2').waitFor();
  expect(await readText(page, /^Changed/)).toBe('Changed · 2');

  await openTab(page, 'EMR');
  expect(await readText(page, /^NOTIFY/)).toBe('NOTIFY POSITION');
  expect(pageErrors).toEqual([]);
});
