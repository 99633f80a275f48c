import * as fc from 'fast-check';
import {
  applyChange,
  EMPTY_CHANGES,
  listChanges,
} from '../../../domain/checklist/checklistChanges.js';
import { MINUTE_MS } from '../../../domain/time/units.js';
import { selectChecklistChanges } from '../../../store/checklist/checklistSelectors.js';
import {
  resetSection,
  setSectionExpanded,
  startNextSector,
  toggleItem,
} from '../../../store/checklist/checklistThunks.js';
import { pairDevicesWithClocks } from '../../support/deviceClocks.js';
import { moveIntoRange } from '../../support/peerDevices.js';

const CLOCK_SKEW_MS = 10 * MINUTE_MS;

afterEach(() => jest.clearAllTimers());

const getChanges = (device) => selectChecklistChanges(device.getState());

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
      const { network, captain, firstOfficer } = await pairDevicesWithClocks(clockOffsetMs);
      const devices = [captain, firstOfficer];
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
