// One crew's day, in order: each test continues from the state that the previous one left.
// Every step ends with a restart, and every step between sign-in and the revision runs offline.
import { acceptFirstDuty } from '../../dev/automation/acceptFirstDuty.js';
import { launchPreview } from '../../dev/automation/launchPreview.js';
import { openOtherDevice, pairPages, waitForSync } from '../../dev/automation/pairingActions.js';
import {
  answerDutySetup,
  checkItems,
  getRole,
  getText,
  openTab,
  pressButton,
  pressKeys,
  pressLocator,
  pressText,
  restartApp,
  waitForCheck,
} from '../../dev/automation/previewActions.js';
import { buildSampleRevision } from '../../dev/emulators/buildSampleRevision.js';
import {
  addMember,
  publishPackage,
  startAirline,
  startFunctions,
} from '../../dev/emulators/startAirline.js';
import { TEST_PASSWORD } from '../../dev/emulators/testLogins.js';
import { buildSampleZip } from '../../dev/samplePackage/buildSampleZip.js';
import { DAY_MS, getStartOfDay, HOUR_MS } from '../../domain/time/units.js';

const AIRLINE_ID = 'night-air';
const MEMBER = 'crew@night-air.example';
// The emulators check tokens against the real clock, so the day lies in the recent past.
const DAY_START_AT = getStartOfDay(Date.now()) - 2 * DAY_MS;

const pageErrors = [];
let airline;
let preview;
let captain;
let colleague;

const readText = (page, text) => getText(page, text).textContent();
const setUtcHour = (hour) => captain.clock.setSystemTime(DAY_START_AT + hour * HOUR_MS);
const isServerUrl = (url) => url.port !== new URL(captain.url()).port;

async function restartOnTab(page, tabId) {
  await restartApp(page);
  await openTab(page, tabId);
}

async function signIn(page) {
  await pressText(page, 'Connect airline server');
  await page.getByLabel('Server address').fill(` ${airline.address}/ `);
  await page.getByLabel('E-mail').fill(MEMBER);
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await pressButton(page, 'Sign in');
}

beforeAll(async () => {
  [airline, preview] = await Promise.all([startAirline(AIRLINE_ID), launchPreview()]);
  await startFunctions();
  await addMember(AIRLINE_ID, MEMBER);
  await publishPackage(AIRLINE_ID, await buildSampleZip());
  captain = await preview.openPage({ timezoneId: 'UTC' });
  colleague = await openOtherDevice(captain);
  captain.context().on('weberror', (webError) => pageErrors.push(webError.error()));
});

afterAll(async () => {
  await preview.close();
  airline.fileHost.close();
});

test('a first launch signs in and reaches the evacuation procedure', async () => {
  for (const page of [captain, colleague]) {
    await signIn(page);
    await pressButton(page, 'Download CX-200');
    await pressText(page, 'X-SAMB');
    await restartOnTab(page, 'EMR');

    expect(await readText(page, /^NOTIFY/)).toBe('NOTIFY');
  }
});

test('a purchase keeps HOT unlocked offline', async () => {
  await openTab(captain, 'HOT');
  await pressButton(captain, /^Buy for/);
  await getText(captain, 'Paste METAR').waitFor();

  await captain.context().route(isServerUrl, (route) => route.abort());
  await setUtcHour(19);
  await restartOnTab(captain, 'HOT');

  expect(await readText(captain, 'Paste METAR')).toBe('Paste METAR');
});

test('an augmented night duty shows the basic limit until rest is planned', async () => {
  await openTab(captain, 'FTL');
  await answerDutySetup(captain);
  await pressKeys(captain, '1900');
  await pressButton(captain, 'Fewer sectors');
  await pressText(captain, 'Crew');
  await pressText(captain, '3 pilots');
  await pressButton(captain, 'Done');
  await pressButton(captain, 'Done');
  await pressText(captain, 'Enter sector times');
  await pressKeys(captain, '20000730');
  await pressButton(captain, 'Done');
  await restartOnTab(captain, 'FTL');

  expect(await readText(captain, /^Max FDP/)).toBe('Max FDP 11:00');
});

test('a checklist that two paired pilots share is complete on both devices', async () => {
  await pairPages(captain, colleague);
  await restartOnTab(colleague, 'CKL');
  await waitForSync(colleague);

  await checkItems(captain, 'Gear pins', 'Oxygen masks');
  await waitForCheck(colleague, 'Oxygen masks');
  await checkItems(colleague, 'Fuel quantity', 'Altimeters');
  await getText(captain, 'Complete').waitFor();
  await restartOnTab(captain, 'CKL');

  for (const page of [captain, colleague]) {
    expect(await readText(page, 'Complete')).toBe('Complete');
  }
});

test('the trim is calculated from the CG', async () => {
  await pressButton(captain, /^Takeoff CG/);
  await pressKeys(captain, '27.5');
  await restartOnTab(captain, 'CKL');

  expect(await readText(captain, /^\d\.\d°/)).toBe('0.5° UP');
});

test('a holdover timer is visible from the checklists', async () => {
  await openTab(captain, 'HOT');
  await pressText(captain, 'Type IV');
  await pressText(captain, 'Temperature');
  await pressKeys(captain, '-3');
  await pressButton(captain, 'Done');
  await pressText(captain, 'Weather');
  await pressText(captain, 'Light freezing rain');
  await pressButton(captain, 'Start timer');
  await restartOnTab(captain, 'CKL');

  expect(await readText(captain, / left$/)).toMatch(/^1\d:\d\d left$/);
});

test('planned crew rest has an alarm and lengthens the limit', async () => {
  await openTab(captain, 'FTL');
  await pressButton(captain, 'Crew rest');
  await pressButton(captain, 'Plan crew rest');
  await pressButton(captain, 'Split the cruise');
  await pressLocator(getRole(captain, 'switch', 'Alarm for Captain'));
  await captain.getByRole('switch', { checked: true }).waitFor();
  await restartOnTab(captain, 'FTL');

  expect(await readText(captain, /^Max FDP/)).toBe('Max FDP 15:00');
  await pressButton(captain, 'Crew rest');
  const alarmSwitch = captain.getByRole('switch', { checked: true });
  expect(await alarmSwitch.getAttribute('aria-label')).toBe('Alarm for Captain');
});

test('ENGINE FIRE opens in three taps plus typing', async () => {
  await openTab(captain, 'EMR');
  await pressButton(captain, 'Search');
  await getRole(captain, 'textbox', /^Search/).fill('eng fire');
  await pressLocator(getRole(captain, 'link', /ENGINE FIRE/));

  expect(await readText(captain, /^ECAM/)).toBe('ECAM · ENG 1(2) FIRE');
});

test('a shared duty gives the receiver the same limit', async () => {
  for (const page of [captain, colleague]) await restartOnTab(page, 'FTL');
  for (const page of [captain, colleague]) await pressButton(page, 'Share duty');
  await pressText(captain, 'Send');
  await acceptFirstDuty(colleague);
  await restartOnTab(colleague, 'FTL');

  expect(await readText(colleague, /^Max FDP/)).toBe('Max FDP 15:00');
});

test('a flown duty counts toward the cumulative limits', async () => {
  await setUtcHour(24 + 8);
  await restartOnTab(captain, 'FTL');
  await pressText(captain, 'Yes, as entered');
  await restartOnTab(captain, 'FTL');
  await pressText(captain, 'Roster');

  expect(await getRole(captain, 'button', /duty left, 7 days/).textContent()).toMatch(/^47:00/);
});

test('a published revision arrives once the device is online again', async () => {
  await publishPackage(AIRLINE_ID, await buildSampleRevision());
  await captain.context().unrouteAll();
  await captain.clock.setSystemTime(Date.now());
  await restartOnTab(captain, 'ABN');

  await pressText(captain, 'Update ready: CX-200 QRH 2027.2');
  await pressButton(captain, 'Install now');
  expect(await readText(captain, /^Changed/)).toBe('Changed · 4');
  await restartOnTab(captain, 'EMR');

  expect(await readText(captain, /^NOTIFY/)).toBe('NOTIFY POSITION');
});

test('no step raised an uncaught error', () => {
  expect(pageErrors).toEqual([]);
});
