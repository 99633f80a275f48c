import { openOtherDevice, openPairing } from '../../../dev/automation/pairingActions.js';
import {
  getText,
  loadSampleHandbook,
  openTab,
  pressButton,
  pressText,
} from '../../../dev/automation/previewActions.js';
import { HOUR_MS } from '../../../domain/time/units.js';
import { formatPairingCode, TOKEN_BYTES } from '../../../peer/link/pairingCode.js';

const UNANSWERED_CODE = formatPairingCode({
  publicKey: Buffer.alloc(32),
  token: Buffer.alloc(TOKEN_BYTES),
});

const setBluetoothState = (page, state) =>
  page.evaluate((value) => window.previewServices.bluetooth.setState(value), state);

async function scanText(page, text) {
  await getText(page, 'Point the camera at the code').waitFor();
  await page.evaluate((message) => new BroadcastChannel('qr-code').postMessage(message), { text });
}

async function prepareOtherDevice(page) {
  const otherPage = await openOtherDevice(page);
  await loadSampleHandbook(otherPage);
  await openTab(otherPage, 'CKL');
  for (const index of [0, 1]) await otherPage.getByRole('checkbox').nth(index).click();
  await openPairing(otherPage);
  await pressText(otherPage, 'Name');
  await otherPage.getByLabel('Device name').fill('Captain');
  await pressButton(otherPage, 'Save');
  await pressText(otherPage, 'Show my code');
  return otherPage;
}

export const unpaired = {
  state: { settings: { hasCompletedOnboarding: true } },
  async run({ page, capture }) {
    await openTab(page, 'SET');
    await pressText(page, 'Paired device');
    await capture('pairing-empty');
    await pressText(page, 'Name');
    await capture('pairing-name');
    await pressButton(page, 'Close');

    await pressText(page, 'Scan a code');
    await capture('pairing-scan');
    await scanText(page, UNANSWERED_CODE);
    await capture('pairing-connecting');
    await page.evaluate(() => {
      const { bluetooth } = window.previewServices;
      bluetooth.scanFailureCode = 'locationOff';
      ['off', 'on'].forEach(bluetooth.setState);
    });
    await capture('pairing-location-off');
    await pressButton(page, 'Cancel');
    await pressText(page, 'Scan a code');
    await scanText(page, 'Gate B12');
    await capture('pairing-foreign-code');
    await page.evaluate(() => {
      window.previewServices.QrScannerView.isPermissionGranted = false;
    });
    await pressButton(page, 'Try again');
    await capture('pairing-camera-refused');
    await pressButton(page, 'Cancel');

    await pressText(page, 'Show my code');
    await capture('pairing-code');
    for (const state of ['off', 'unauthorized', 'unsupported']) {
      await setBluetoothState(page, state);
      await capture(`pairing-bluetooth-${state}`);
    }
  },
};

export const paired = {
  state: { pairing: { deviceName: 'First officer' } },
  async run({ page, capture }) {
    async function captureAfterText(text, screenName) {
      await getText(page, text).waitFor();
      await capture(screenName);
    }

    await loadSampleHandbook(page);
    const otherPage = await prepareOtherDevice(page);
    await openPairing(page);
    await pressText(page, 'Scan a code');
    await captureAfterText('Confirm pairing', 'pairing-confirm');
    await pressButton(page, 'Confirm pairing');
    await capture('pairing-waiting');
    await pressButton(otherPage, 'Confirm pairing');
    await captureAfterText('Synced', 'pairing-connected');
    await pressText(page, 'Connected now');
    await capture('pairing-saved-device');
    await pressButton(page, 'Forget');
    await capture('pairing-forget');
    await pressButton(page, 'Cancel');
    await pressButton(page, 'Close');

    await pressButton(page, 'Back');
    await capture('pairing-checks-received');
    await pressText(page, 'Keep');
    await openTab(otherPage, 'SET');
    await pressText(otherPage, 'Aircraft');
    await pressText(otherPage, 'X-SAMA');
    await pressButton(otherPage, /^Change aircraft/);
    await captureAfterText('Paused', 'pairing-paused');

    await otherPage.evaluate((offsetMs) => {
      const getTime = Date.now;
      Date.now = () => getTime() + offsetMs;
    }, 2 * HOUR_MS);
    await captureAfterText('Sync paused: different clocks', 'pairing-paused-clocks');

    await otherPage.close();
    await captureAfterText('No link', 'pairing-no-link');
    await openPairing(page);
    await capture('pairing-disconnected');
  },
};
