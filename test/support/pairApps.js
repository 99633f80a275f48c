import { act } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import { createFakeBluetooth } from '../fakes/bluetooth.js';
import { createFakeBluetoothNetwork } from '../fakes/bluetoothNetwork.js';
import { createFakeServices } from '../fakes/createFakeServices.js';
import { advanceTime, openTab, pressText, renderAppWithHandbook } from './renderApp.js';

const CONNECT_DURATION_MS = 5000;

/** Launches two apps on one simulated link. Each argument holds options of renderAppWithHandbook. */
export async function renderTwoApps(captainOptions, firstOfficerOptions) {
  const network = createFakeBluetoothNetwork({ chunkSize: 20 });
  const renderDevice = (deviceName, options) =>
    renderAppWithHandbook({
      ...options,
      services: createFakeServices({
        bluetooth: createFakeBluetooth({ network, address: deviceName }),
      }),
      state: { ...options?.state, peers: { deviceName } },
    });

  const captain = await renderDevice('Captain', captainOptions);
  const firstOfficer = await renderDevice('First officer', firstOfficerOptions);
  return { network, captain, firstOfficer };
}

/** Pairs the apps through their screens and leaves both on the CKL tab. */
export async function pairApps({ captain, firstOfficer }) {
  const apps = [captain, firstOfficer];
  for (const app of apps) {
    await openTab('SET', app);
    await pressText('Paired device', app);
  }
  await pressText('Show my code', captain);
  await pressText('Scan a code', firstOfficer);
  const code = captain.UNSAFE_getByType(QRCode).props.value;
  act(() => firstOfficer.services.QrScannerView.scanText(code));
  await advanceTime(CONNECT_DURATION_MS);

  for (const app of apps) await pressText('Confirm pairing', app);
  await advanceTime(CONNECT_DURATION_MS);
  for (const app of apps) await openTab('CKL', app);
}
