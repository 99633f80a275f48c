import { createRadio } from '../../peer/radio/createRadio.js';
import { ATT_RESULT, COMPANION_SERVICE, CROSSCHECK_SERVICE } from '../../peer/radio/gatt.js';
import { createFakeBluetooth } from '../fakes/bluetooth.js';
import { createFakeBluetoothNetwork } from '../fakes/bluetoothNetwork.js';
import { createFakeLogger } from '../fakes/logger.js';
import { createPairedDevices } from '../support/peerDevices.js';
import { runWithTimers } from '../support/runWithTimers.js';

const { info, inbox } = COMPANION_SERVICE.characteristics;
const PAYLOAD = Buffer.alloc(300, 'x');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function startRadios() {
  const network = createFakeBluetoothNetwork();
  const [sender, receiver] = ['sender', 'receiver'].map((address) => {
    const bluetooth = createFakeBluetooth({ network, address });
    return { bluetooth, radio: createRadio({ bluetooth, logger: createFakeLogger() }) };
  });
  await sender.radio.requestAccess();
  await receiver.radio.requestAccess();
  receiver.radio.advertise(CROSSCHECK_SERVICE);
  await jest.advanceTimersByTimeAsync(0);
  return { sender, receiver };
}

async function scanForUuid({ radio }) {
  const listener = jest.fn();
  const stopScan = radio.scan(listener);
  await jest.advanceTimersByTimeAsync(1000);
  stopScan();
  return listener.mock.lastCall?.[0].serviceUuids[0];
}

async function sendToInbox(sender, receiver) {
  const connection = await sender.radio.connect(receiver.bluetooth.address);
  return connection.writePayload(inbox, PAYLOAD).finally(connection.release);
}

test("answers the last write with the receiver's result", async () => {
  const { sender, receiver } = await startRadios();
  const onPayload = jest.fn(() => ATT_RESULT.incompatible);
  receiver.radio.receive(inbox, { onPayload });

  expect(await runWithTimers(sendToInbox(sender, receiver))).toBe(0x81);
  expect(onPayload).toHaveBeenCalledWith(PAYLOAD, 'sender', expect.any(Number));
});

test('serves a read value that is longer than a chunk', async () => {
  const { sender, receiver } = await startRadios();
  receiver.radio.setReadValue(info, PAYLOAD);

  const connection = await runWithTimers(sender.radio.connect('receiver'));

  expect(await runWithTimers(connection.read(info))).toEqual(PAYLOAD);
});

test('discards an incomplete payload after 15 s of silence', async () => {
  const { sender, receiver } = await startRadios();
  receiver.radio.receive(inbox, { onPayload: () => ATT_RESULT.accepted });
  const connection = await runWithTimers(sender.bluetooth.connect('receiver'));
  const writeFrame = (hex) => runWithTimers(connection.write(inbox, Buffer.from(hex, 'hex')));

  await writeFrame('010000000241');
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await writeFrame('0242')).toBe(ATT_RESULT.unexpectedFrame);
});

test('advertises the companion service only while it is requested', async () => {
  const { sender, receiver } = await startRadios();

  const stopAdvertising = receiver.radio.advertise(COMPANION_SERVICE);
  expect(await scanForUuid(sender)).toBe(COMPANION_SERVICE.uuid);
  stopAdvertising();
  expect(await scanForUuid(sender)).toBe(CROSSCHECK_SERVICE.uuid);
});

test('starts at most 5 scans in 30 s', async () => {
  const { sender } = await startRadios();

  for (let index = 0; index < 30; index += 1) {
    const stopScan = sender.radio.scan(() => {});
    stopScan();
    await jest.advanceTimersByTimeAsync(1000);
  }

  expect(sender.bluetooth.scanStartCount).toBe(5);
});

test('reports a failed scan once, and its recovery', async () => {
  const { sender } = await startRadios();
  const listener = jest.fn();
  sender.radio.addStatusListener(listener);
  sender.bluetooth.scanFailureCode = 'locationOff';

  sender.radio.scan(() => {});
  await jest.advanceTimersByTimeAsync(20_000);
  sender.bluetooth.scanFailureCode = null;
  await jest.advanceTimersByTimeAsync(10_000);

  expect(listener.mock.calls.flat()).toEqual([
    { scanFailure: { code: 'locationOff' } },
    { scanFailure: null },
  ]);
});

test.each([
  ['firstOfficer', 'captain'],
  ['captain', 'firstOfficer'],
])('%s sends to the inbox of the paired %s without interrupting sync', async (from, to) => {
  const { [from]: sender, [to]: receiver } = await createPairedDevices();
  const statuses = new Set();
  sender.subscribe(() => statuses.add(sender.getSyncStatus()));
  receiver.radio.advertise(COMPANION_SERVICE);
  receiver.radio.receive(inbox, { onPayload: () => ATT_RESULT.accepted });

  expect(await scanForUuid(sender)).toBe(COMPANION_SERVICE.uuid);
  expect(await runWithTimers(sendToInbox(sender, receiver))).toBe(ATT_RESULT.accepted);
  sender.toggleItem('taxi:0');
  await jest.advanceTimersByTimeAsync(1000);

  expect(receiver.getCheckedIds()).toEqual(['taxi:0']);
  expect(statuses).not.toContain('disconnected');
});
