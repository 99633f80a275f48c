import { createFrameAssembler, encodeJson } from '../../../peer/radio/framing.js';
import { COMPANION_SERVICE, CROSSCHECK_SERVICE } from '../../../peer/radio/gatt.js';
import { noticeDismissed } from '../../../store/notices/noticeSlice.js';
import { forgetPeer } from '../../../store/pairing/pairingThunks.js';
import {
  createPairedDevices,
  createPeerDevice,
  moveIntoRange,
  moveOutOfRange,
} from '../../support/peerDevices.js';
import { runWithTimers } from '../../support/runWithTimers.js';

let network;
let captain;
let firstOfficer;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ network, captain, firstOfficer } = await createPairedDevices());
});
afterEach(() => jest.clearAllTimers());

const getStatuses = () => [captain.getSyncStatus(), firstOfficer.getSyncStatus()];

// Heartbeats are shorter than this.
const isFirstFrameOfChange = ({ value }) => value?.[0] === 0x01 && value.readUInt32BE(1) > 80;

function transformNextChange(transformFrame) {
  network.transformPacket = (packet) => {
    if (!isFirstFrameOfChange(packet)) return packet;
    network.transformPacket = (laterPacket) => laterPacket;
    return { ...packet, value: transformFrame(Buffer.from(packet.value)) };
  };
}

test('a device is not synced until the peer has acknowledged its check', async () => {
  captain.toggleItem('taxi:0');
  expect(captain.getSyncStatus()).toBe('syncing');

  await jest.advanceTimersByTimeAsync(1000);
  expect(captain.getSyncStatus()).toBe('synced');
});

test('an idle link changes no state', async () => {
  const state = captain.getState();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(captain.getState()).toBe(state);
});

test.each([
  ['both directions', () => null],
  ['notifications', (packet) => (packet.type === 'notify' ? null : packet)],
  ['writes', (packet) => (packet.type === 'write' ? null : packet)],
])(
  'neither device is synced 5 s after a silent loss of %s',
  async (_description, transformPacket) => {
    network.transformPacket = transformPacket;
    await jest.advanceTimersByTimeAsync(5000);

    expect(getStatuses()).toEqual(['disconnected', 'disconnected']);
  },
);

describe.each(['peripheral', 'central'])('on the %s', (role) => {
  const getDevices = () =>
    role === 'peripheral' ? [captain, firstOfficer] : [firstOfficer, captain];

  test.each([
    ['an altered', (frame) => frame.fill(frame[10] ^ 1, 10, 11)],
    ['a truncated', (frame) => frame.subarray(0, 12)],
    ['an oversized', (frame) => frame.fill(0xff, 1, 5)],
  ])(
    '%s message changes nothing, and its check arrives after a reconnection',
    async (_description, transformFrame) => {
      const [receiver, sender] = getDevices();
      const { checklist } = receiver.getState();
      transformNextChange(transformFrame);

      sender.toggleItem('taxi:0');
      await jest.advanceTimersByTimeAsync(1000);
      expect(receiver.getState().checklist).toBe(checklist);
      expect(sender.getSyncStatus()).not.toBe('synced');

      await jest.advanceTimersByTimeAsync(10_000);
      expect(receiver.getCheckedIds()).toEqual(['taxi:0']);
    },
  );

  test('a replayed message changes nothing and ends the session', async () => {
    const [receiver, sender] = getDevices();
    network.dataPackets.length = 0;
    sender.toggleItem('taxi:0');
    await jest.advanceTimersByTimeAsync(500);
    const recordedPackets = network.dataPackets.filter(
      ({ from }) => from === sender.bluetooth.address,
    );
    sender.toggleItem('taxi:0');
    await jest.advanceTimersByTimeAsync(500);

    recordedPackets.forEach(network.sendPacket);
    await jest.advanceTimersByTimeAsync(100);

    expect(receiver.getCheckedIds()).toEqual([]);
    expect(receiver.getSyncStatus()).toBe('disconnected');
  });

  test('a forgotten peer changes nothing', async () => {
    const [device, forgottenDevice] = getDevices();

    device.dispatch(forgetPeer(forgottenDevice.getState().settings.deviceId));
    device.dispatch(noticeDismissed());
    forgottenDevice.toggleItem('taxi:0');
    await jest.advanceTimersByTimeAsync(30_000);

    expect(device.getCheckedIds()).toEqual([]);
    expect(device.secureStorage.items.size).toBe(0);
    expect(forgottenDevice.getSyncStatus()).toBe('disconnected');
  });

  test('sync resumes after Bluetooth is turned off and on', async () => {
    const [device] = getDevices();

    device.bluetooth.setState('off');
    expect(device.getSyncStatus()).toBe('bluetoothOff');
    await jest.advanceTimersByTimeAsync(10_000);
    device.bluetooth.setState('on');
    await jest.advanceTimersByTimeAsync(5000);

    expect(getStatuses()).toEqual(['synced', 'synced']);
  });
});

test.each([6, 80])('%i checks resync in one session at 120 ms per chunk', async (checkCount) => {
  await moveOutOfRange(network);
  for (let index = 0; index < checkCount; index += 1) captain.toggleItem(`taxi:${index}`);
  network.chunkDelayMs = 120;
  const connectSpy = jest.spyOn(firstOfficer.bluetooth, 'connect');

  await moveIntoRange(network);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(firstOfficer.getCheckedIds()).toHaveLength(checkCount);
  expect(connectSpy).toHaveBeenCalledTimes(1);
});

test('failed connection attempts back off', async () => {
  await moveOutOfRange(network);
  const attemptTimes = [];
  network.transformPacket = (packet) => {
    if (packet.type === 'connect') attemptTimes.push(Date.now());
    return packet.type === 'response' ? { ...packet, error: 'GATT error' } : packet;
  };

  await moveIntoRange(network);

  const delays = attemptTimes.slice(1).map((time, index) => time - attemptTimes[index]);
  expect(delays.map((delayMs) => Math.floor(delayMs / 1000))).toEqual([1, 2, 4]);
});

test('nearby devices that do not answer do not delay the reconnection', async () => {
  await moveOutOfRange(network);
  for (const from of ['Truck 1', 'Truck 2', 'Truck 3']) {
    const advertisement = { type: 'advertisement', from, serviceUuid: COMPANION_SERVICE.uuid };
    setInterval(() => network.sendPacket(advertisement), 20);
  }

  await moveIntoRange(network);

  expect(getStatuses()).toEqual(['synced', 'synced']);
});

test.each(['shareHello', 'shareUplink', 'hello', 'uplink'])(
  'a write from an unpaired device to %s changes no state',
  async (characteristicName) => {
    const state = captain.getState();
    const { radio } = createPeerDevice(network, 'Other crew');
    const characteristic = CROSSCHECK_SERVICE.characteristics[characteristicName];

    const connection = await runWithTimers(radio.connect('Captain'));
    await runWithTimers(
      connection.writePayload(characteristic, encodeJson({ type: 'crosscheck.duty' })),
    );
    connection.release();
    await jest.advanceTimersByTimeAsync(5000);

    expect(captain.getState()).toBe(state);
  },
);

test('no checklist data, name or device id crosses the link in clear text', async () => {
  captain.toggleItem('taxi:0');
  firstOfficer.toggleItem('taxi:1');
  await jest.advanceTimersByTimeAsync(1000);

  for (const { bluetooth, getState } of [captain, firstOfficer]) {
    const assembler = createFrameAssembler();
    const sentText = network.dataPackets
      .filter(({ from }) => from === bluetooth.address)
      .map(({ value }) => assembler.addFrame(value).payload?.toString('latin1'))
      .join('');
    expect(sentText).toContain('publicKey');
    expect(sentText).not.toMatch(/taxi:|checked|CX-200|Captain|officer/);
    expect(sentText).not.toContain(getState().settings.deviceId);
  }
});
