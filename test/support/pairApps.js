import { act, within } from '@testing-library/react-native';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { App } from '../../app/App.js';
import { createFakeBluetooth } from '../fakes/bluetooth.js';
import { createFakeBluetoothNetwork } from '../fakes/bluetoothNetwork.js';
import { createFakeServices } from '../fakes/createFakeServices.js';
import { advanceTime, openTab, pressText } from './renderApp.js';
import { renderElement } from './renderElement.js';
import { seedEntitlement } from './seedEntitlement.js';
import { seedHandbook } from './seedHandbook.js';
import { seedStoredState } from './storedState.js';

const LAUNCH_DURATION_MS = 100;
const CONNECT_DURATION_MS = 5000;

async function seedDevice(
  network,
  deviceName,
  { state, isHoldoverUnlocked, ...handbookOptions } = {},
) {
  const bluetooth = createFakeBluetooth({ network, address: deviceName });
  const services = createFakeServices({ bluetooth });
  await seedHandbook(services, handbookOptions);
  if (isHoldoverUnlocked) await seedEntitlement(services);
  await seedStoredState(services, { ...state, pairing: { deviceName } });
  return { deviceName, services, launchCount: 0 };
}

// Testing Library fires events only in the latest root, so both apps share one.
const renderDevices = (devices) => (
  <View>
    {devices.map(({ deviceName, services, launchCount }) => (
      <View key={deviceName} testID={deviceName}>
        <App key={launchCount} services={services} />
      </View>
    ))}
  </View>
);

/**
 * Launches two apps on one simulated link. Each argument is `{ zip, msn, state, isHoldoverUnlocked }`.
 * An app has its own queries, `services` and `restart()`.
 */
export async function renderTwoApps(captainOptions, firstOfficerOptions) {
  const network = createFakeBluetoothNetwork({ chunkSize: 20 });
  const devices = [
    await seedDevice(network, 'Captain', captainOptions),
    await seedDevice(network, 'First officer', firstOfficerOptions),
  ];
  const view = renderElement(renderDevices(devices));
  await advanceTime(LAUNCH_DURATION_MS);

  const [captain, firstOfficer] = devices.map((device) => ({
    ...within(view.getByTestId(device.deviceName)),
    services: device.services,
    async restart() {
      device.launchCount += 1;
      view.rerender(renderDevices(devices));
      await advanceTime(LAUNCH_DURATION_MS);
    },
  }));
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
