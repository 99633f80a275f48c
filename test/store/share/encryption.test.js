import { SHARE_CHANNEL } from '../../../peer/radio/gatt.js';
import { selectPendingOffer } from '../../../store/share/shareSelectors.js';
import { createPeriods } from '../../domain/crewRest/fixtures.js';
import { NOW } from '../../domain/share/fixtures.js';
import { createFakeBluetoothNetwork } from '../../fakes/bluetoothNetwork.js';
import { buildDuty, buildDutyState } from '../../fixtures/ftlDuties.js';
import {
  createForeignDevice,
  createSharingDevice,
  deliverShare,
} from '../../support/shareDevices.js';

const DUTY = buildDuty({
  report: '22:30',
  route: 'EDDF WSSS',
  sectorTimes: [['23:45', '09:00+1', { flightNumber: 'XC7781' }]],
  restPlan: { periods: createPeriods({ captain: { crewLabel: 'Left seat' } }) },
});

let network;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  // One frame holds a whole payload, so no frame header splits a text.
  network = createFakeBluetoothNetwork({ chunkSize: 4096 });
});
afterEach(() => jest.useRealTimers());

const createSender = () => createSharingDevice(network, 'Sender', 'duty', buildDutyState(DUTY));
const createReceiver = () => createSharingDevice(network, 'Receiver', 'duty');

test('no text of a delivered duty is in any packet', async () => {
  const packetTexts = [];
  network.transformPacket = (packet) => {
    packetTexts.push(Buffer.from(packet.value ?? []).toString('latin1'));
    return packet;
  };
  const receiver = await createReceiver();

  await deliverShare(await createSender());

  const offerJson = JSON.stringify(selectPendingOffer(receiver.getState(), 'duty'));
  for (const text of ['EDDF', 'WSSS', 'XC7781', 'Left seat', 'reportAt', String(DUTY.reportAt)]) {
    expect(offerJson).toContain(text);
    expect(packetTexts.join('')).not.toContain(text);
  }
  // The public device name shows that the packets were recorded.
  expect(packetTexts.join('')).toContain('Receiver');
});

test('an altered byte gives no offer', async () => {
  network.transformPacket = (packet) => {
    const isDuty = packet.uuid === SHARE_CHANNEL.uplink.uuid && packet.value.length > 500;
    return isDuty ? { ...packet, value: [...packet.value].with(99, packet.value[99] ^ 1) } : packet;
  };
  const receiver = await createReceiver();

  expect(await deliverShare(await createSender())).toBe('connectionLost');
  expect(selectPendingOffer(receiver.getState(), 'duty')).toBeNull();
});

test('nothing is sent to version 1.0.0, which would need clear text', async () => {
  createForeignDevice(network, 'duty', { v: 1, id: 'launch', name: 'Purser' });

  expect(await deliverShare(await createSender())).toBe('remoteOutdated');
  expect(network.dataPackets).toEqual([]);
});
