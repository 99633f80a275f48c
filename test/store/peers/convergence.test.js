import * as fc from 'fast-check';
import {
  applyChange,
  EMPTY_CHANGES,
  listChanges,
} from '../../../domain/checklist/checklistChanges.js';
import { MINUTE_MS } from '../../../domain/time/units.js';
import {
  selectCgText,
  selectChecklistChanges,
} from '../../../store/checklist/checklistSelectors.js';
import {
  enterCg,
  resetSection,
  setSectionExpanded,
  startNextSector,
  toggleItem,
} from '../../../store/checklist/checklistThunks.js';
import { createFakeBluetoothNetwork } from '../../fakes/bluetoothNetwork.js';
import {
  createPeerDevice,
  moveIntoRange,
  moveOutOfRange,
  pairDevices,
} from '../../support/peerDevices.js';

const CLOCK_SKEW_MS = 10 * MINUTE_MS;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const getChanges = (device) => selectChecklistChanges(device.getState());

/** The device reads a shifted clock in user actions and while it handles a packet. */
async function createSkewedDevice(network, name, clockOffsetMs) {
  const applyClockOffset = (callback) => (argument) => {
    const getTime = Date.now;
    Date.now = () => jest.now() + clockOffsetMs;
    try {
      return callback(argument);
    } finally {
      Date.now = getTime;
    }
  };
  const addPacketListener = (address, listener) =>
    network.addPacketListener(address, applyClockOffset(listener));
  const device = createPeerDevice({ ...network, addPacketListener }, name);
  await device.installHandbook();
  return { ...device, dispatch: applyClockOffset(device.dispatch) };
}

async function pairSkewedDevices(clockOffsetMs) {
  const network = createFakeBluetoothNetwork();
  const devices = [
    await createSkewedDevice(network, 'Captain', 0),
    await createSkewedDevice(network, 'First officer', clockOffsetMs),
  ];
  await pairDevices(...devices);
  return { network, devices };
}

const sectionIdArbitrary = fc.constantFrom('taxi', 'landing');
const stepArbitrary = fc.record({
  deviceIndex: fc.nat(1),
  isInRange: fc.constantFrom(true, true, true, false),
  delayMs: fc.constantFrom(0, 100, 600, 5000),
  action: fc.oneof(
    {
      weight: 6,
      arbitrary: fc
        .tuple(sectionIdArbitrary, fc.nat(2))
        .map(([id, index]) => toggleItem(id, `${id}:${index}`)),
    },
    fc.tuple(sectionIdArbitrary, fc.boolean()).map((values) => setSectionExpanded(...values)),
    sectionIdArbitrary.map(resetSection),
    fc.constant(startNextSector()),
  ),
});

test('both devices converge on all changes under disconnections and clocks 10 minutes apart', async () => {
  const property = fc.asyncProperty(
    fc.constantFrom(CLOCK_SKEW_MS, -CLOCK_SKEW_MS),
    fc.array(stepArbitrary, { minLength: 10, maxLength: 25 }),
    async (clockOffsetMs, steps) => {
      const { network, devices } = await pairSkewedDevices(clockOffsetMs);
      const areBothSynced = () => devices.every((device) => device.getSyncStatus() === 'synced');
      let expectedChanges = EMPTY_CHANGES;

      for (const { deviceIndex, isInRange, delayMs, action } of steps) {
        network.isInRange = isInRange;
        devices[deviceIndex].dispatch(action);
        expectedChanges = listChanges(getChanges(devices[deviceIndex])).reduce(
          applyChange,
          expectedChanges,
        );
        await jest.advanceTimersByTimeAsync(delayMs);
        if (areBothSynced()) expect(getChanges(devices[0])).toEqual(getChanges(devices[1]));
      }
      await moveIntoRange(network);
      await jest.advanceTimersByTimeAsync(20_000);

      expect(areBothSynced()).toBe(true);
      expect(devices.map(getChanges)).toEqual([expectedChanges, expectedChanges]);
    },
  );
  await fc.assert(
    property.afterEach(() => jest.clearAllTimers()),
    { seed: 20270108, numRuns: 30 },
  );
});

describe.each([
  ['ahead', CLOCK_SKEW_MS],
  ['behind', -CLOCK_SKEW_MS],
])('a device whose clock is 10 minutes %s', (_description, clockOffsetMs) => {
  test('can uncheck an item that the peer has checked', async () => {
    const [captain, firstOfficer] = (await pairSkewedDevices(clockOffsetMs)).devices;

    for (const device of [captain, firstOfficer]) {
      device.dispatch(toggleItem('taxi', 'taxi:0'));
      await jest.advanceTimersByTimeAsync(1000);
    }

    expect(captain.getCheckedIds()).toEqual([]);
  });

  test('resets only what the peer entered before the reset, also out of range', async () => {
    const { network, devices } = await pairSkewedDevices(clockOffsetMs);
    const [captain, firstOfficer] = devices;
    await moveOutOfRange(network);

    captain.dispatch(toggleItem('taxi', 'taxi:0'));
    await jest.advanceTimersByTimeAsync(2000);
    firstOfficer.dispatch(startNextSector());
    await jest.advanceTimersByTimeAsync(2000);
    captain.dispatch(toggleItem('taxi', 'taxi:1'));
    captain.dispatch(enterCg('27.5', []));
    await moveIntoRange(network);

    expect(captain.getCheckedIds()).toEqual(['taxi:1']);
    expect(selectCgText(captain.getState())).toBe('27.5');
  });
});
