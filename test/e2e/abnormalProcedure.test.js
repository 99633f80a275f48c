import { launchPreview } from '../../dev/automation/launchPreview.js';
import { openOtherDevice, pairPages } from '../../dev/automation/pairingActions.js';
import {
  answerCondition,
  checkItems,
  getRole,
  getText,
  loadSampleHandbook,
  openTab,
  pressButton,
  pressLocator,
  pressText,
} from '../../dev/automation/previewActions.js';

const TAB_BAR_Y = 780;
const SETTLE_DELAY_MS = 1000;

let preview;
let captain;
let firstOfficer;

const setBluetoothState = (page, state) =>
  page.evaluate((value) => window.previewServices.bluetooth.setState(value), state);

const waitForCheck = (page, name) => page.getByRole('checkbox', { name, checked: true }).waitFor();

async function getTextY(page, text) {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  return (await getText(page, text).boundingBox()).y;
}

async function expectInView(page, text) {
  const y = await getTextY(page, text);
  expect(y).toBeGreaterThan(0);
  expect(y).toBeLessThan(TAB_BAR_Y);
}

beforeAll(async () => {
  preview = await launchPreview();
});

beforeEach(async () => {
  captain = await preview.openPage();
  await loadSampleHandbook(captain);
  firstOfficer = await openOtherDevice(captain);
  await loadSampleHandbook(firstOfficer);
  await pairPages(captain, firstOfficer);
});

afterEach(() => captain.context().close());
afterAll(() => preview.close());

test('an engine fire leads to deferred items on both devices, across a restart and a link loss', async () => {
  await openTab(captain, 'ABN');
  await pressText(captain, 'Fire and smoke');
  await pressText(captain, 'ENGINE FIRE');
  await pressText(firstOfficer, /has ENGINE FIRE open/);
  await checkItems(captain, 'Thrust lever');
  await checkItems(firstOfficer, 'Engine master', 'Fire switch', 'Agent 1', 'ATC');
  await waitForCheck(captain, /^ATC/);

  await openTab(captain, 'FTL');
  await firstOfficer.reload();
  await pressText(firstOfficer, 'Resume');
  await getText(firstOfficer, /^0:30 elapsed: Agent 1/).waitFor();
  await pressText(captain, /^0:30 elapsed: Agent 1/);
  await answerCondition(captain, 'Yes: If the warning is still on');
  await checkItems(firstOfficer, 'Agent 2');

  await setBluetoothState(captain, 'off');
  await answerCondition(firstOfficer, 'No: If on the ground');
  await answerCondition(firstOfficer, 'Yes: If in flight');
  await pressLocator(getRole(firstOfficer, 'link', 'ONE ENGINE INOPERATIVE'));
  await checkItems(firstOfficer, 'Thrust', 'Rudder trim', 'ATC', 'APU', 'Wing tanks');
  await answerCondition(firstOfficer, 'No: If the APU');
  await setBluetoothState(captain, 'on');
  await getText(captain, /^Complete \d\d:\d\d UTC/).waitFor();

  for (const page of [captain, firstOfficer]) await openTab(page, 'CKL');
  await pressButton(captain, /^Approach/);
  await checkItems(captain, 'Landing flaps');
  for (const page of [captain, firstOfficer]) {
    await waitForCheck(page, /^Landing flaps/);
    await expectInView(page, 'Deferred from ONE ENGINE INOPERATIVE');
    expect(await getRole(page, 'checkbox', /Galley power/).count()).toBe(0);
  }
});

test('the EVAC of a restarted device is not shown to the other pilot', async () => {
  await captain.reload();
  await getRole(captain, 'button', 'Sync status: Synced').waitFor();
  await firstOfficer.waitForTimeout(SETTLE_DELAY_MS);

  expect(await getText(firstOfficer, /has EMERGENCY EVACUATION open/).count()).toBe(0);
});

test('a device that only follows keeps the active checklist in view', async () => {
  await pressButton(captain, /^Approach/);
  await checkItems(captain, 'Arrival briefing');

  await expectInView(firstOfficer, 'Minimums and QNH');
});

test('a restart opens the checklist in progress', async () => {
  await pressButton(captain, /^Approach/);
  await checkItems(captain, 'Arrival briefing');
  await waitForCheck(firstOfficer, /^Arrival briefing/);

  await captain.reload();
  await openTab(captain, 'CKL');

  await expectInView(captain, 'Minimums and QNH');
});

test('a section that the other pilot opens above moves no row', async () => {
  await pressButton(captain, /^Cockpit preparation/);
  await pressButton(captain, /^Before start/);
  await checkItems(captain, 'Parking brake');
  const expectedY = await getTextY(captain, 'Parking brake');

  await pressButton(firstOfficer, /^Cockpit preparation/);
  await getRole(firstOfficer, 'button', /^Cockpit preparation/)
    .and(firstOfficer.locator('[aria-expanded=true]'))
    .waitFor();

  expect(await getTextY(captain, 'Parking brake')).toBeCloseTo(expectedY, 0);
});

test('the last card scrolls into view when it is opened', async () => {
  await pressButton(captain, /^Parking/);

  await expectInView(captain, 'End of checklist');
});
