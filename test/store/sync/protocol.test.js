// One device of a pair is replaced by a script that has its secret and sends the given messages.
import { MINUTE_MS } from '../../../domain/time/units.js';
import { PROTOCOL_VERSION } from '../../../peer/link/messages.js';
import { selectActivePeer } from '../../../store/pairing/pairingSlice.js';
import { selectSyncPause } from '../../../store/sync/syncSlice.js';
import { SYNC_TOPICS } from '../../../store/sync/syncTopics.js';
import { createPairedDevices, waitForDelivery } from '../../support/peerDevices.js';

const PROFILE = { type: 'profile', deviceId: 'other', name: 'Other' };

// What version 1.0.0 sends.
const createProtocol1Messages = () => [
  { type: 'clock', now: Date.now() },
  PROFILE,
  { type: 'altitude', changes: [{ name: 'qnhHpa', value: 990, updatedAt: Date.now() }] },
];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function connectScriptedPeer(role, messages) {
  const { network, captain, firstOfficer } = await createPairedDevices();
  const [peer, device] = role === 'peripheral' ? [captain, firstOfficer] : [firstOfficer, captain];
  const onOpened = jest.fn((session) => {
    messages.forEach(session.sendMessage);
    return { onMessage() {}, onClosed() {} };
  });
  await peer.peerLink.connect(selectActivePeer(peer.getState()), onOpened);
  await jest.advanceTimersByTimeAsync(10_000);
  return { network, device, onOpened };
}

describe.each(['peripheral', 'central'])('with a protocol 1 device as the %s', (role) => {
  test('sync pauses and names the other device as outdated', async () => {
    const { device } = await connectScriptedPeer(role, createProtocol1Messages());

    expect(selectSyncPause(device.getState())).toEqual({ code: 'olderPeer' });
  });

  test('the devices connect only once', async () => {
    const { onOpened } = await connectScriptedPeer(role, createProtocol1Messages());

    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);

    expect(onOpened).toHaveBeenCalledTimes(1);
  });
});

test('a later protocol names this device as outdated', async () => {
  const messages = [{ ...PROFILE, protocolVersion: PROTOCOL_VERSION + 1 }, { type: 'unknown' }];

  const { device } = await connectScriptedPeer('central', messages);

  expect(selectSyncPause(device.getState())).toEqual({ code: 'newerPeer' });
});

test.each([
  ['a valid entry', ['qnhHpa', 990, 1], 1],
  ['a QNH out of range', ['qnhHpa', 5, 1], 0],
  ['an unknown key', ['constructor', 990, 1], 0],
  ['no time', ['qnhHpa', 990], 0],
  ['a time far in the future', ['qnhHpa', 990, Date.UTC(2200, 0)], 0],
  ['an unknown author', ['qnhHpa', 990, 1, 7], 0],
])('a snapshot with %s, %j, stores %i entries', async (_description, entry, expectedCount) => {
  const { device } = await connectScriptedPeer('central', [
    { ...PROFILE, protocolVersion: PROTOCOL_VERSION },
    { type: 'clock', now: Date.now() },
    { type: 'handbook', revision: 1, handbook: null },
    { type: 'entries', topic: 'altitude', entries: [entry] },
    { type: 'snapshotEnd', revision: 1 },
  ]);
  await waitForDelivery();

  expect(Object.keys(SYNC_TOPICS.altitude.selectEntries(device.getState()))).toHaveLength(
    expectedCount,
  );
});
