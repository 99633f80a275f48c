import { act, screen } from '@testing-library/react-native';
import { DAY_MS } from '../../../domain/time/units.js';
import { pairApps, renderTwoApps } from '../../support/pairApps.js';
import {
  advanceTime,
  fireAndSettle,
  openTab,
  pressButton,
  pressText,
  renderAppWithoutData,
  setAppState,
  typeText,
} from '../../support/renderApp.js';

async function openPairing() {
  const app = await renderAppWithoutData();
  await openTab('SET');
  await pressText('Paired device');
  return app.services;
}

test('a refused camera gets a message', async () => {
  const { QrScannerView } = await openPairing();
  QrScannerView.isPermissionGranted = false;

  await pressText('Scan a code');

  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
});

test('a foreign QR code gets a message', async () => {
  const { QrScannerView } = await openPairing();
  await pressText('Scan a code');

  act(() => QrScannerView.scanText('https://example.com'));

  expect(screen.getByText('Not a Crosscheck pairing code')).toBeOnTheScreen();
});

test('the code appears only once Bluetooth is on', async () => {
  const { bluetooth } = await openPairing();
  bluetooth.setState('off');

  await pressText('Show my code');
  expect(screen.getByText('Turn on Bluetooth to pair')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Pairing code')).toBeNull();

  act(() => bluetooth.setState('on'));
  expect(screen.getByLabelText('Pairing code')).toBeOnTheScreen();
});

test.each([
  ['  Left seat ', 'Left seat'],
  ['   ', 'Enter a name'],
])('saving the device name "%s" shows "%s"', async (typedName, expectedText) => {
  await openPairing();
  await pressText('Name');

  await typeText('Device name', typedName);
  await pressButton('Save');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('with a paired device', () => {
  let network;
  let captain;
  let firstOfficer;

  beforeEach(async () => {
    ({ network, captain, firstOfficer } = await renderTwoApps());
    await pairApps({ captain, firstOfficer });
  });

  test('a restarted app reconnects and catches up without a question', async () => {
    network.isInRange = false;
    await fireAndSettle(captain.getAllByRole('checkbox')[0], 'press');

    await firstOfficer.restart();
    network.isInRange = true;
    await advanceTime(10_000);
    await openTab('CKL', firstOfficer);

    expect(firstOfficer.getAllByRole('checkbox')[0]).toBeChecked();
    expect(firstOfficer.queryByText(/came from the other device/)).toBeNull();
  });

  async function resetWithoutLink() {
    await fireAndSettle(captain.getAllByRole('checkbox')[0], 'press');
    network.isInRange = false;
    await advanceTime(5000);
    await pressButton('Next sector', firstOfficer);
    await pressButton('Reset for next sector', firstOfficer);
  }

  test('yesterday’s checks get one question when the other device has reset them', async () => {
    await resetWithoutLink();
    jest.setSystemTime(Date.now() + DAY_MS);
    network.isInRange = true;
    await setAppState('active');
    await advanceTime(10_000);

    expect(captain.getByText('Keep mine')).toBeOnTheScreen();
    expect(captain.queryByText('Checks from an earlier flight?')).toBeNull();
  });

  test('"Keep mine" restores a check on the device that reset it without a link', async () => {
    await resetWithoutLink();
    network.isInRange = true;
    await advanceTime(10_000);

    await pressText('Keep mine', captain);
    await advanceTime(2000);

    expect(firstOfficer.getAllByRole('checkbox')[0]).toBeChecked();
  });

  test('sync resumes on return from granting the permission in the system settings', async () => {
    const { bluetooth } = captain.services;
    act(() => bluetooth.setState('unauthorized'));
    await setAppState('background');
    expect(captain.getByText('Allow Bluetooth to sync')).toBeOnTheScreen();

    bluetooth.grantPermission();
    await setAppState('active');
    await advanceTime(10_000);

    expect(captain.getByText('Synced')).toBeOnTheScreen();
  });

  test('sync resumes after the undo of forgetting it', async () => {
    await pressText('Synced', captain);
    await pressText('Connected now', captain);
    await pressText('Forget', captain);
    await pressText('Forget device', captain);

    await pressText('Undo', captain);
    await advanceTime(10_000);

    expect(captain.getByText('Connected now')).toBeOnTheScreen();
    expect(captain.services.secureStorage.items.size).toBe(1);
  });

  test('forgetting it removes it from the saved devices', async () => {
    await pressText('Synced', captain);
    await pressText('Connected now', captain);

    await pressText('Forget', captain);
    await pressText('Forget device', captain);

    expect(captain.queryByText('Saved devices')).toBeNull();
    expect(captain.getByText('One checklist on two devices')).toBeOnTheScreen();
  });
});

test('a scan that needs Location says so', async () => {
  const { captain, firstOfficer } = await renderTwoApps();
  await pairApps({ captain, firstOfficer });
  firstOfficer.services.bluetooth.scanFailureCode = 'locationOff';

  await firstOfficer.restart();
  await openTab('CKL', firstOfficer);

  expect(firstOfficer.getByText('Turn on Location to find devices')).toBeOnTheScreen();
});
