import {
  activePeerChanged,
  deviceRenamed,
  selectSavedPeers,
} from '../../../store/pairing/pairingSlice.js';
import { cancelPairing, confirmPairing } from '../../../store/pairing/pairingThunks.js';
import { selectPairingProgress } from '../../../store/pairing/radioSlice.js';
import { createFakeBluetoothNetwork } from '../../fakes/bluetoothNetwork.js';
import {
  createPeerDevice,
  moveIntoRange,
  moveOutOfRange,
  pairDevices,
  scanCode,
  showCode,
} from '../../support/peerDevices.js';

let network;
let captain;
let firstOfficer;
let reliefPilot;

const getPairing = (device) => selectPairingProgress(device.getState());
const getPeerNames = (device) => selectSavedPeers(device.getState()).map(({ name }) => name);

beforeEach(() => {
  jest.useFakeTimers();
  network = createFakeBluetoothNetwork();
  captain = createPeerDevice(network, 'Captain');
  firstOfficer = createPeerDevice(network, 'First officer');
  reliefPilot = createPeerDevice(network, 'Relief pilot');
});
afterEach(() => jest.clearAllTimers());

test('does not use Bluetooth before the user pairs', async () => {
  await jest.advanceTimersByTimeAsync(10_000);

  expect(captain.bluetooth.permissionRequestCount).toBe(0);
  expect(captain.bluetooth.isStarted()).toBe(false);
});

test("both devices show the other's name and the same verification code", async () => {
  await scanCode(firstOfficer, await showCode(captain));

  const { peerName, verificationCode } = getPairing(captain);
  expect(peerName).toBe('First officer');
  expect(verificationCode).toMatch(/^\d{6}$/);
  expect(getPairing(firstOfficer)).toMatchObject({ peerName: 'Captain', verificationCode });
});

test('saves nothing when one user confirms and the other cancels', async () => {
  await scanCode(firstOfficer, await showCode(captain));

  firstOfficer.dispatch(confirmPairing());
  await jest.advanceTimersByTimeAsync(1000);
  captain.dispatch(cancelPairing());
  await jest.advanceTimersByTimeAsync(5000);

  expect(getPairing(firstOfficer)).toEqual({ step: 'failed', failure: { code: 'declined' } });
  expect(getPairing(captain)).toBeNull();
  expect([...captain.secureStorage.items, ...firstOfficer.secureStorage.items]).toEqual([]);
});

test('the stored secret is in neither the QR code nor the store', async () => {
  const code = await showCode(captain);
  await scanCode(firstOfficer, code);
  captain.dispatch(confirmPairing());
  firstOfficer.dispatch(confirmPairing());
  await jest.advanceTimersByTimeAsync(5000);

  const [secret] = captain.secureStorage.items.values();
  expect([...firstOfficer.secureStorage.items.values()]).toEqual([secret]);
  expect(code + JSON.stringify(captain.getState())).not.toContain(secret);
});

test('a second device cannot use a scanned code', async () => {
  const code = await showCode(captain);
  await scanCode(firstOfficer, code);

  await scanCode(reliefPilot, code);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(getPairing(reliefPilot)).toEqual({ step: 'failed', failure: { code: 'notFound' } });
  expect(getPairing(captain).peerName).toBe('First officer');
});

test('finds the device of the scanned code among others that advertise', async () => {
  await showCode(reliefPilot);

  await scanCode(firstOfficer, await showCode(captain));

  expect(getPairing(firstOfficer).peerName).toBe('Captain');
  expect(getPairing(reliefPilot)).toEqual({ step: 'showingCode' });
});

test('a code expires after 5 minutes', async () => {
  await showCode(captain);
  await jest.advanceTimersByTimeAsync(300_000);

  expect(getPairing(captain)).toEqual({ step: 'failed', failure: { code: 'expired' } });
});

test.each([
  ['https://example.com/boarding-pass', 'foreignCode'],
  ['crosscheck-pair:2:AAAA', 'foreignCode'],
  ['crosscheck-pair:1:AAAA', 'olderPeer'],
  ['crosscheck-pair:3:AAAA', 'newerPeer'],
])('scanning %s fails with %s', async (text, code) => {
  await scanCode(firstOfficer, text);

  expect(getPairing(firstOfficer)).toEqual({ step: 'failed', failure: { code } });
});

test('reports a link loss before the confirmation', async () => {
  await scanCode(firstOfficer, await showCode(captain));
  await moveOutOfRange(network);

  expect(getPairing(captain)).toEqual({ step: 'failed', failure: { code: 'linkLost' } });
});

describe.each(['central', 'peripheral'])('when the %s confirms last', (role) => {
  async function loseLinkAfterConfirm(delayMs) {
    const devices = role === 'central' ? [captain, firstOfficer] : [firstOfficer, captain];
    await scanCode(firstOfficer, await showCode(captain));
    devices[0].dispatch(confirmPairing());
    await jest.advanceTimersByTimeAsync(1000);
    devices[1].dispatch(confirmPairing());
    await jest.advanceTimersByTimeAsync(delayMs);
    await moveOutOfRange(network);
    await jest.advanceTimersByTimeAsync(30_000);
  }

  test('a link loss at once fails on both devices', async () => {
    await loseLinkAfterConfirm(0);

    expect([captain, firstOfficer].map((device) => getPairing(device).failure.code)).toEqual([
      'linkLost',
      'linkLost',
    ]);
  });

  test.each(Array.from({ length: 50 }, (_, index) => index * 30))(
    'a link loss %i ms later pairs both devices or neither',
    async (delayMs) => {
      await loseLinkAfterConfirm(delayMs);

      await moveIntoRange(network);

      expect(getPeerNames(captain).length).toBe(getPeerNames(firstOfficer).length);
    },
  );
});

test('reports a secret that cannot be saved', async () => {
  captain.secureStorage.setItem = () => Promise.reject(new Error('Keychain is unavailable'));

  await pairDevices(captain, firstOfficer);

  expect(getPairing(captain)).toEqual({ step: 'failed', failure: { code: 'secretNotSaved' } });
  expect([captain, firstOfficer].flatMap(getPeerNames)).toEqual([]);
});

test('pairing again with swapped roles replaces the saved peer', async () => {
  await pairDevices(captain, firstOfficer);
  await pairDevices(firstOfficer, captain);

  expect(getPeerNames(captain)).toEqual(['First officer']);
  expect(captain.getSyncStatus('altitude')).toBe('synced');
});

test('a cancelled pairing resumes the previous link', async () => {
  await pairDevices(captain, firstOfficer);
  await scanCode(reliefPilot, await showCode(captain));

  captain.dispatch(cancelPairing());
  await jest.advanceTimersByTimeAsync(20_000);

  expect(firstOfficer.getSyncStatus('altitude')).toBe('synced');
});

test('syncs only with the saved peer that is active', async () => {
  await pairDevices(captain, firstOfficer);
  await pairDevices(captain, reliefPilot);
  expect(firstOfficer.getSyncStatus('altitude')).toBe('disconnected');

  captain.dispatch(activePeerChanged(firstOfficer.getState().settings.deviceId));
  await jest.advanceTimersByTimeAsync(20_000);

  expect(firstOfficer.getSyncStatus('altitude')).toBe('synced');
  expect(reliefPilot.getSyncStatus('altitude')).toBe('disconnected');
});

test('asks to pair again when the secret of a saved peer is missing', async () => {
  await pairDevices(captain, firstOfficer);
  captain.dispatch(activePeerChanged(null));
  captain.secureStorage.items.clear();

  captain.dispatch(activePeerChanged(firstOfficer.getState().settings.deviceId));
  await jest.advanceTimersByTimeAsync(0);

  expect(captain.getState().notice).toEqual({
    code: 'peerSecretMissing',
    peerName: 'First officer',
  });
});

test('a new device name reaches the peer', async () => {
  await pairDevices(captain, firstOfficer);

  captain.dispatch(deviceRenamed('Siège gauche'));
  await jest.advanceTimersByTimeAsync(1000);

  expect(getPeerNames(firstOfficer)).toEqual(['Siège gauche']);
});
