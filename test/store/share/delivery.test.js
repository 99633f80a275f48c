import { encodeJson } from '../../../peer/radio/framing.js';
import { ATT_RESULT } from '../../../peer/radio/gatt.js';
import { entitlementChanged } from '../../../store/entitlement/entitlementSlice.js';
import { acceptHoldoverOffer } from '../../../store/share/offerThunks.js';
import { selectPendingOffer, selectRecipients } from '../../../store/share/shareSelectors.js';
import { FREEZING_RAIN_INPUTS } from '../../domain/holdover/fixtures.js';
import { COMPANION_SEASONS, createCompanionPayload, NOW } from '../../domain/share/fixtures.js';
import { createFakeBluetoothNetwork } from '../../fakes/bluetoothNetwork.js';
import { buildDuty, buildDutyState } from '../../fixtures/ftlDuties.js';
import { runWithTimers } from '../../support/runWithTimers.js';
import {
  createForeignDevice,
  createSharingDevice,
  deliverShare,
  startSending,
} from '../../support/shareDevices.js';

const COMPANION_INFO = { v: 1, id: 'launch', name: 'Deicing truck', db: COMPANION_SEASONS };
const INPUTS = { ...FREEZING_RAIN_INPUTS, oatC: -5 };
const TABLE_LIMITS = { minMinutes: 20, maxMinutes: 25 };
const SHORTENED_LIMITS = { minMinutes: 9, maxMinutes: 20 };

let network;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  network = createFakeBluetoothNetwork();
});
afterEach(() => jest.useRealTimers());

const createSender = (kind, limits = TABLE_LIMITS) =>
  createSharingDevice(network, 'Sender', kind, {
    ...buildDutyState(buildDuty()),
    holdover: { inputs: INPUTS, timer: { startAt: NOW, holds: [], limits } },
  });

const createReceiver = (kind) => createSharingDevice(network, 'Receiver', kind);

const listRecipients = (sender) => selectRecipients(sender.getState());

test('a device that receives the other kind of share is not listed', async () => {
  await createReceiver('holdover');

  expect(listRecipients(await createSender('duty'))).toEqual([]);
});

test('a device that advertises continuously is listed only once it is receiving', async () => {
  const pairedDevice = createForeignDevice(network, 'duty');
  const sender = await createSender('duty');
  expect(listRecipients(sender)).toEqual([]);

  pairedDevice.setInfo({ v: 1, id: 'launch', name: 'Purser' });
  await jest.advanceTimersByTimeAsync(4000);

  expect(listRecipients(sender)).toMatchObject([{ device: { name: 'Purser' } }]);
});

test('a device leaves the list 10 s after its last advertisement', async () => {
  await createReceiver('duty');
  const sender = await createSender('duty');

  network.isInRange = false;
  await jest.advanceTimersByTimeAsync(10_000);

  expect(listRecipients(sender)).toEqual([]);
});

test('a device that has closed its share sheet receives nothing', async () => {
  const receiver = await createReceiver('duty');
  const sender = await createSender('duty');

  receiver.stopSharing();

  expect(await deliverShare(sender)).toBe('notReceiving');
});

test('a second share is refused while the first is unanswered', async () => {
  await createReceiver('duty');
  const sender = await createSender('duty');

  expect([await deliverShare(sender), await deliverShare(sender)]).toEqual(['delivered', 'busy']);
});

test('a link loss during the transfer is reported and gives no offer', async () => {
  const receiver = await createReceiver('duty');
  const sender = await createSender('duty');

  const delivery = startSending(sender);
  await jest.advanceTimersByTimeAsync(1000);
  network.isInRange = false;
  await runWithTimers(delivery);

  expect(listRecipients(sender)[0].status).toBe('connectionLost');
  expect(selectPendingOffer(receiver.getState(), 'duty')).toBeNull();
});

test('a delivery that outlasts the share sheet is reported in a notice', async () => {
  await createReceiver('duty');
  const sender = await createSender('duty');

  const delivery = startSending(sender);
  sender.stopSharing();
  await runWithTimers(delivery);

  expect(sender.getState().notice).toEqual({
    code: 'shareSent',
    status: 'delivered',
    deviceName: 'Receiver',
  });
});

test('a shortened timer has the same start and limits on the receiver', async () => {
  const receiver = await createReceiver('holdover');
  await deliverShare(await createSender('holdover', SHORTENED_LIMITS));

  receiver.dispatch(acceptHoldoverOffer());

  expect(receiver.getState().holdover.timer).toMatchObject({
    startAt: NOW,
    holds: [],
    limits: SHORTENED_LIMITS,
  });
});

test('a holdover offer cannot be seen or accepted once HOT is locked', async () => {
  const receiver = await createReceiver('holdover');
  await deliverShare(await createSender('holdover'));

  receiver.dispatch(entitlementChanged({ source: 'purchase', entitlement: null }));
  receiver.dispatch(acceptHoldoverOffer());

  expect(selectPendingOffer(receiver.getState(), 'holdover')).toBeNull();
  expect(receiver.getState().holdover.timer).toBeNull();
});

describe('with the companion app', () => {
  test('a running timer is delivered', async () => {
    const companion = createForeignDevice(network, 'holdover', COMPANION_INFO);

    expect(await deliverShare(await createSender('holdover'))).toBe('delivered');
    expect(companion.receivedPayloads).toMatchObject([
      { fluid: { table: '4-20' }, timer: { state: 'running' } },
    ]);
  });

  test('a condition with no published title is reported as partly delivered', async () => {
    createForeignDevice(network, 'holdover', COMPANION_INFO);
    const holdover = { inputs: { ...INPUTS, weatherCondition: 'lightSnow' } };
    const sender = await createSharingDevice(network, 'Sender', 'holdover', { holdover });

    expect(await deliverShare(sender)).toBe('deliveredPartly');
  });

  test('a shortened timer is not sent', async () => {
    const companion = createForeignDevice(network, 'holdover', COMPANION_INFO);

    expect(await deliverShare(await createSender('holdover', SHORTENED_LIMITS))).toBe(
      'shortenedTimer',
    );
    expect(companion.receivedPayloads).toEqual([]);
  });

  test('nothing is sent to an app with the tables of another season', async () => {
    createForeignDevice(network, 'holdover', { ...COMPANION_INFO, db: { FAA: '2025-26' } });

    expect(await deliverShare(await createSender('holdover'))).toBe('differentSeasons');
  });

  test.each([
    [{}, ATT_RESULT.accepted],
    [{ v: 2 }, 0x80],
    [{ db: { FAA: '2025-26', TCA: '2025-26' } }, 0x81],
  ])('a payload with %j gets the ATT result %i', async (overrides, expectedResult) => {
    const companion = createForeignDevice(network, 'holdover');
    await createReceiver('holdover');

    const delivery = companion.sendBytes('Receiver', encodeJson(createCompanionPayload(overrides)));

    expect(await runWithTimers(delivery)).toBe(expectedResult);
  });

  test('a deeply nested value is refused', async () => {
    const companion = createForeignDevice(network, 'holdover');
    await createReceiver('holdover');
    const bytes = Buffer.from(`{"v":${'['.repeat(8000)}${']'.repeat(8000)}}`);
    network.chunkDelayMs = 0;

    expect(await runWithTimers(companion.sendBytes('Receiver', bytes))).toBe(ATT_RESULT.refused);
  });

  test('the transfer time is not added to the holdover time', async () => {
    const companion = createForeignDevice(network, 'holdover');
    const receiver = await createReceiver('holdover');
    const startAt = Date.now() - 300_000;

    await runWithTimers(companion.sendBytes('Receiver', encodeJson(createCompanionPayload())));

    expect(
      selectPendingOffer(receiver.getState(), 'holdover').timer.startAt - startAt,
    ).toBeLessThan(100);
  });
});
