import { openOtherDevice, pairPages } from '../../../dev/automation/pairingActions.js';
import {
  answerCondition,
  checkItems,
  getRole,
  getText,
  loadSampleHandbook,
  openTab,
  pressButton,
  pressKeys,
  pressLocator,
  pressText,
} from '../../../dev/automation/previewActions.js';
import { HOUR_MS } from '../../../domain/time/units.js';
import { captureScreen } from '../captureScreen.js';

const MAX_SCROLL_STEP_COUNT = 20;
const SCROLL_STEP_MS = 300;
const PHONE_LANDSCAPE = { viewports: [{ width: 844, height: 390 }], themes: ['dark'] };

// The list renders only the rows near the viewport.
async function scrollToButton(page, name) {
  await page.mouse.move(page.viewportSize().width - 50, 300);
  for (let stepIndex = 0; stepIndex < MAX_SCROLL_STEP_COUNT; stepIndex += 1) {
    await page.waitForTimeout(SCROLL_STEP_MS);
    if (await getRole(page, 'button', name).isVisible()) return;
    await page.mouse.wheel(0, 400);
  }
}

async function openEngineFire(page) {
  await openTab(page, 'ABN');
  await pressText(page, 'Fire and smoke');
  await pressText(page, 'ENGINE FIRE');
}

export const engineFire = {
  async run({ page, capture }) {
    await loadSampleHandbook(page);
    await openEngineFire(page);
    await capture('procedure-unstarted');
    await checkItems(page, 'Thrust lever', 'Engine master', 'Fire switch', 'Agent 1', 'ATC');
    await getText(page, 'If in flight:').scrollIntoViewIfNeeded();
    await capture('procedure-pinned-title');
    await openTab(page, 'EMR');
    await capture('procedure-strips');
    await pressText(page, 'Resume');
    await answerCondition(page, 'No: If on the ground');
    await answerCondition(page, 'Yes: If in flight');
    await capture('procedure-running');
    await getText(page, /elapsed: Agent 1/).waitFor();
    await capture('procedure-timer-ended');
    await pressText(page, 'OK');
    await answerCondition(page, 'No: If the warning');
    await capture('procedure-continues');
    await answerCondition(page, 'Yes: If the warning');

    await pressLocator(getRole(page, 'link', 'ONE ENGINE INOPERATIVE'));
    await checkItems(page, 'Thrust', 'Rudder trim', 'APU', 'Wing tanks');
    await getText(page, 'Galley power').scrollIntoViewIfNeeded();
    await capture('procedure-deferred');
    await openTab(page, 'CKL');
    await scrollToButton(page, /^Approach/);
    await pressButton(page, /^Approach/);
    await checkItems(page, 'Landing flaps');
    await capture('checklists-deferred');
    await pressText(page, 'Resume');
    await capture('procedure-unfinished-list');
    await pressButton(page, 'Close');
    await pressButton(page, 'Next sector');
    await capture('procedure-next-sector');
    await pressButton(page, 'Reset for next sector');
    await scrollToButton(page, 'Sector log');
    await pressButton(page, 'Sector log');
    await capture('sector-log');
    await pressText(page, 'This sector');
    await capture('sector-log-empty');
  },
};

export const emergency = {
  async run({ page, capture, isTablet }) {
    await loadSampleHandbook(page);
    await checkItems(page, 'Aircraft');
    await capture('emergency-running');
    await page.clock.setSystemTime(Date.now() + 13 * HOUR_MS);
    await page.reload();
    await getText(page, 'Same flight').waitFor();
    await capture('emergency-stale');
    await pressText(page, 'Same flight');
    if (!isTablet) await captureScreen(page, 'emergency-running', PHONE_LANDSCAPE);
  },
};

export const alertPermission = {
  async run({ page, capture }) {
    await loadSampleHandbook(page);
    await page.evaluate(() => {
      window.previewServices.notificationGateway.permission = 'undetermined';
      // The app reads the permission on its return to the foreground.
      document.dispatchEvent(new Event('visibilitychange'));
    });
    await openTab(page, 'CKL');
    await getText(page, 'Allow').waitFor();
    await capture('checklists-alert-permission');
  },
};

export const twoPilots = {
  async run({ page, capture }) {
    const setBluetoothState = (state) =>
      otherPage.evaluate((value) => window.previewServices.bluetooth.setState(value), state);
    await loadSampleHandbook(page);
    const otherPage = await openOtherDevice(page);
    await loadSampleHandbook(otherPage);
    await pairPages(page, otherPage);

    await pressButton(page, /^Takeoff CG/);
    await pressKeys(page, '27.5');
    await checkItems(page, 'Pitch trim');
    await pressKeys(otherPage, '37.5');
    await getText(page, 'The two CGs differ').waitFor();
    await capture('trim-differs');
    await pressKeys(otherPage, '27.5');
    await getText(page, 'Both CGs agree').waitFor();
    await openEngineFire(otherPage);
    await getText(page, /has ENGINE FIRE open/).waitFor();
    await capture('trim-agrees');

    await setBluetoothState('off');
    await openTab(otherPage, 'CKL');
    await pressButton(otherPage, 'Next sector');
    await pressButton(otherPage, 'Reset for next sector');
    await setBluetoothState('on');
    await getText(page, 'Keep mine').waitFor();
    await capture('sync-reset-question');
    await pressText(page, 'Keep mine');

    await openTab(page, 'ABN');
    await capture('abnormal-paired');
    await openEngineFire(page);
    await pressLocator(getRole(page, 'link', 'OEB 17 changes this procedure'));
    await capture('procedure-bulletin');
    await openTab(otherPage, 'EMR');
    await pressText(page, /has EMERGENCY EVACUATION open/);
    await capture('procedure-paired');
  },
};
