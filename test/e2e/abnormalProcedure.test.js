import { launchPreview } from '../../dev/automation/launchPreview.js';
import { openOtherDevice, pairPages, waitForSync } from '../../dev/automation/pairingActions.js';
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
  restartApp,
  waitForCheck,
  waitForTapGuard,
} from '../../dev/automation/previewActions.js';

const TAB_BAR_Y = 780;

let preview;
let captain;
let firstOfficer;

const setBluetoothState = (page, state) =>
  page.evaluate((value) => window.previewServices.bluetooth.setState(value), state);

/** Waits until the list has stopped moving. */
async function getTextY(page, text) {
  const locator = getText(page, text);
  await page.bringToFront();
  await (await locator.elementHandle()).waitForElementState('stable');
  await waitForTapGuard(locator);
  return (await locator.boundingBox()).y;
}

async function expectInView(page, text) {
  const isInView = ([element, maxY]) => {
    const { y } = element.getBoundingClientRect();
    return y > 0 && y < maxY;
  };
  await page.bringToFront();
  await page.waitForFunction(isInView, [await getText(page, text).elementHandle(), TAB_BAR_Y]);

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
  await waitForCheck(captain, 'ATC');

  await openTab(captain, 'FTL');
  await restartApp(firstOfficer);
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
    await waitForCheck(page, 'Landing flaps');
    await expectInView(page, 'Deferred from ONE ENGINE INOPERATIVE');
    expect(await getRole(page, 'checkbox', /Galley power/).count()).toBe(0);
  }
});

test('the EVAC of a restarted device is not shown to the other pilot', async () => {
  const earlierBar = getText(firstOfficer, /has EMERGENCY LANDING open/);
  await openTab(captain, 'EMR');
  await pressText(captain, 'EMER LANDING');
  await earlierBar.waitFor();

  await restartApp(captain);
  for (const page of [captain, firstOfficer]) await waitForSync(page);
  await earlierBar.waitFor({ state: 'hidden' });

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
  await waitForCheck(firstOfficer, 'Arrival briefing');

  await restartApp(captain);
  await openTab(captain, 'CKL');

  await expectInView(captain, 'Minimums and QNH');
});

test('a section that the other pilot opens above moves no row', async () => {
  await pressButton(captain, /^Cockpit preparation/);
  await pressButton(captain, /^Before start/);
  await checkItems(captain, 'Parking brake');
  const expectedY = await getTextY(captain, 'Parking brake');

  await pressButton(firstOfficer, /^Cockpit preparation/);
  await getRole(captain, 'button', /^Cockpit preparation/)
    .and(captain.locator('[aria-expanded=true]'))
    .waitFor();

  expect(await getTextY(captain, 'Parking brake')).toBeCloseTo(expectedY, 0);
});

test('the last card scrolls into view when it is opened', async () => {
  await pressButton(captain, /^Parking/);

  await expectInView(captain, 'End of checklist');
});
