// Gives each device of a test its own Date.now, on top of Jest's fake timers.
import { AsyncLocalStorage } from 'node:async_hooks';
import { createFakeBluetoothNetwork } from '../fakes/bluetoothNetwork.js';
import { createPeerDevice, pairDevices } from './peerDevices.js';

const clockStorage = new AsyncLocalStorage();
// While it is enabled, it slows every promise of the worker process, in later test files too.
afterAll(() => clockStorage.disable());

const bindToClock =
  (clock, callback) =>
  (...args) =>
    clockStorage.run(clock, callback, ...args);

function installDeviceClocks() {
  jest.useFakeTimers();
  Date.now = () => jest.now() + (clockStorage.getStore()?.offsetMs ?? 0);
  // Unlike real timers, fake timers do not pass the asynchronous context to their callback.
  for (const name of ['setTimeout', 'setInterval']) {
    const setTimer = global[name];
    const setBoundTimer = (callback, ...args) =>
      setTimer(bindToClock(clockStorage.getStore(), callback), ...args);
    global[name] = Object.assign(setBoundTimer, setTimer);
  }
}

async function createDeviceWithClock(network, name, offsetMs) {
  const clock = { offsetMs };
  const addPacketListener = (address, listener) =>
    network.addPacketListener(address, bindToClock(clock, listener));
  const device = createPeerDevice({ ...network, addPacketListener }, name);
  await device.installHandbook();
  return {
    ...device,
    clock,
    dispatch: bindToClock(clock, device.dispatch),
    toggleItem: bindToClock(clock, device.toggleItem),
  };
}

/**
 * Resolves to two paired devices. The clock of `firstOfficer` is `clockOffsetMs` ahead; assign
 * `device.clock.offsetMs` to set a clock later.
 */
export async function pairDevicesWithClocks(clockOffsetMs) {
  installDeviceClocks();
  const network = createFakeBluetoothNetwork();
  const captain = await createDeviceWithClock(network, 'Captain', 0);
  const firstOfficer = await createDeviceWithClock(network, 'First officer', clockOffsetMs);
  await pairDevices(captain, firstOfficer);
  return { network, captain, firstOfficer };
}
