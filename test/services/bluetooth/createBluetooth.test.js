import { requireOptionalNativeModule } from 'expo';
import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import { CROSSCHECK_SERVICE, GATT_SERVICES } from '../../../peer/radio/gatt.js';
import { createBluetooth } from '../../../services/bluetooth/createBluetooth.js';
import { createFakeLogger } from '../../fakes/logger.js';
import { createPeerDevice, pairDevices } from '../../support/peerDevices.js';
import { runWithTimers } from '../../support/runWithTimers.js';
import { createFakeNativeBluetooth } from './fakeNativeBluetooth.js';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));
// The library's own JavaScript runs. It reads its native module once, on import.
jest.mock('react-native-ble-plx', () => {
  require('react-native').NativeModules.BlePlx = {};
  return jest.requireActual('react-native-ble-plx');
});

const { info, uplink } = CROSSCHECK_SERVICE.characteristics;

function installNativeModules(options) {
  const native = createFakeNativeBluetooth(options);
  Object.assign(NativeModules.BlePlx, native.centralModule);
  requireOptionalNativeModule.mockReturnValue(native.peripheralModule);
  return native;
}

async function connectAdapters({ onWrite, mtu } = {}) {
  const native = installNativeModules({ mtu });
  const peripheral = createBluetooth(createFakeLogger());
  const onDisconnected = jest.fn();
  await peripheral.startServer(GATT_SERVICES, { onWrite, onCentralDisconnected: onDisconnected });
  const connection = await createBluetooth(createFakeLogger()).connect(
    native.address,
    onDisconnected,
  );
  return { native, peripheral, connection, onDisconnected };
}

async function watchStates() {
  const states = [];
  createBluetooth(createFakeLogger()).watchState((state) => states.push(state));
  await jest.advanceTimersByTimeAsync(0);
  return states;
}

afterEach(async () => {
  await BleManager.sharedInstance?.destroy();
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

test('two devices pair and sync in both directions through the adapter', async () => {
  installNativeModules();
  const devices = ['Captain', 'First officer'].map((name) =>
    createPeerDevice(null, name, createBluetooth(createFakeLogger())),
  );
  for (const device of devices) await device.installHandbook();
  await pairDevices(...devices);

  devices.forEach((device, index) => device.toggleItem(`taxi:${index}`));
  await jest.advanceTimersByTimeAsync(1000);

  for (const device of devices) expect(device.getCheckedIds()).toEqual(['taxi:0', 'taxi:1']);
});

test('creates no manager, and so no permission prompt, until it is used', () => {
  installNativeModules();
  createBluetooth(createFakeLogger());

  expect(BleManager.sharedInstance).toBeNull();
});

test('reports the current state and each change', async () => {
  installNativeModules();
  const states = await watchStates();

  DeviceEventEmitter.emit('StateChangeEvent', 'PoweredOff');

  expect(states).toEqual(['on', 'off']);
});

test('reports "unsupported" without the peripheral module', async () => {
  requireOptionalNativeModule.mockReturnValue(null);

  expect(await watchStates()).toEqual(['unsupported']);
});

test.each([0x00, 0x0d, 0x81])(
  'a write resolves to the ATT result %d of onWrite',
  async (result) => {
    const { connection } = await connectAdapters({ onWrite: () => result });

    expect(await runWithTimers(connection.write(uplink, Buffer.from([1])))).toBe(result);
  },
);

test.each([
  ['a disconnection', { errorCode: 201, attErrorCode: 0x08 }],
  ["Android's generic GATT error", { errorCode: 401, androidErrorCode: 0x85 }],
])('a write rejects after %s', async (_cause, nativeError) => {
  const { connection } = await connectAdapters();
  jest
    .spyOn(NativeModules.BlePlx, 'writeCharacteristicForDevice')
    .mockRejectedValue(new Error(JSON.stringify(nativeError)));

  await expect(connection.write(uplink, Buffer.from([1]))).rejects.toMatchObject(nativeError);
});

test.each([
  [601, 'locationOff'],
  [600, 'scanFailed'],
])('the native scan error %i is reported as %s', (errorCode, expectedCode) => {
  installNativeModules();
  const onError = jest.fn();
  createBluetooth(createFakeLogger()).startScan([CROSSCHECK_SERVICE.uuid], { onError });

  DeviceEventEmitter.emit('ScanEvent', [JSON.stringify({ errorCode }), null]);

  expect(onError.mock.lastCall[0].failure).toEqual({ code: expectedCode });
});

test('answers the parts of a long write once, with the first error', async () => {
  const { native } = await connectAdapters({ onWrite: ({ offset }) => (offset ? 0x07 : 0) });
  const writes = [0, 18].map((offset) => ({ offset, value: 'AQ==' }));

  expect(await native.sendWriteRequest(writes)).toBe(0x07);
});

test("reads the peripheral's value", async () => {
  const { peripheral, connection } = await connectAdapters();
  peripheral.setReadValue(info, Buffer.from('{"v":1}'));

  expect((await connection.read(info)).toString()).toBe('{"v":1}');
});

test('reports a disconnection to both roles', async () => {
  const { native, onDisconnected } = await connectAdapters();

  await native.centralModule.cancelDeviceConnection();

  expect(onDisconnected.mock.calls).toEqual([['central-1'], []]);
});

test.each([
  [23, 20],
  [185, 182],
  [517, 512],
])('an MTU of %d gives a chunkSize of %d', async (mtu, expectedChunkSize) => {
  const { connection } = await connectAdapters({ mtu });

  expect(connection.chunkSize).toBe(expectedChunkSize);
});

describe('on Android', () => {
  beforeEach(() => {
    installNativeModules();
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test.each([
    [30, ['ACCESS_FINE_LOCATION']],
    [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT', 'BLUETOOTH_ADVERTISE']],
  ])('API level %d requests %s', async (apiLevel, expectedNames) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    const requestMultiple = jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});

    await createBluetooth(createFakeLogger()).requestPermission();

    expect(requestMultiple).toHaveBeenCalledWith(
      expectedNames.map((name) => `android.permission.${name}`),
    );
  });

  test('reports "unauthorized" without the permissions', async () => {
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);

    expect(await watchStates()).toEqual(['unauthorized']);
  });
});
