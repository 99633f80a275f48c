import * as fc from 'fast-check';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time/units.js';
import { setAltitudeInput } from '../../../store/altitude/altitudeSlice.js';
import {
  replaceAltitude,
  setAerodromeTemperature,
} from '../../../store/altitude/approachThunks.js';
import { enterCg, setSectionExpanded } from '../../../store/checklist/checklistThunks.js';
import {
  acceptResets,
  declineResets,
  resetDocument,
  resetReceivedChecks,
  startNextSector,
} from '../../../store/checklist/resetThunks.js';
import { selectNotice } from '../../../store/notices/noticeSlice.js';
import { setOpenProcedure } from '../../../store/procedures/openProcedureSlice.js';
import { selectHeldEntries } from '../../../store/sync/syncSlice.js';
import { SYNC_TOPICS } from '../../../store/sync/syncTopics.js';
import { pairDevicesWithClocks } from '../../support/deviceClocks.js';
import { moveIntoRange, toggleItem } from '../../support/peerDevices.js';

const CLOCK_SKEW_MS = 10 * MINUTE_MS;

const answerHeldResets = (answer) => (dispatch, getState) =>
  dispatch(answer(selectHeldEntries(getState())));

function pressUndo(dispatch, getState) {
  const undoAction = selectNotice(getState())?.undoAction;
  if (undoAction) dispatch(undoAction);
}

const documentIdArbitrary = fc.constantFrom('taxi', 'landing');

/** What a user can do to each topic. */
const ACTION_ARBITRARIES = {
  checklist: fc.oneof(
    {
      weight: 6,
      arbitrary: fc
        .tuple(documentIdArbitrary, fc.nat(2))
        .map(([id, index]) => toggleItem(`${id}:${index}`)),
    },
    fc.tuple(documentIdArbitrary, fc.boolean()).map((values) => setSectionExpanded(...values)),
    fc.constantFrom('27.5', '31').map((text) => enterCg(text)),
    documentIdArbitrary.map(resetDocument),
    fc.constantFrom(startNextSector(), resetReceivedChecks()),
    fc.constant(pressUndo),
    fc.constantFrom(acceptResets, declineResets).map(answerHeldResets),
  ),
  openProcedure: fc.constantFrom('fire', 'smoke', null).map(setOpenProcedure),
  altitude: fc.integer({ min: 980, max: 1030 }).map((value) => setAltitudeInput('qnhHpa', value)),
  coldCorrection: fc.oneof(
    fc.integer({ min: -30, max: 0 }).map(setAerodromeTemperature),
    fc.nat(9000).map((feet) => replaceAltitude(null, { name: 'Fix', feet })),
  ),
};

const createStepsArbitrary = (topicName) =>
  fc.array(
    fc.record({
      deviceIndex: fc.nat(1),
      isInRange: fc.constantFrom(true, true, false),
      clockChangeMs: fc.oneof(
        { weight: 12, arbitrary: fc.constant(0) },
        fc.constantFrom(-2 * HOUR_MS, -55 * MINUTE_MS, 2 * HOUR_MS),
      ),
      delayMs: fc.constantFrom(0, 100, 600, 5000, 10_000),
      action: ACTION_ARBITRARIES[topicName],
    }),
    { minLength: 10, maxLength: 25 },
  );

afterEach(() => jest.clearAllTimers());

test.each(Object.keys(SYNC_TOPICS))(
  '"synced" on both devices means equal %s entries, under link losses and clock changes',
  async (topicName) => {
    const property = fc.asyncProperty(
      fc.constantFrom(CLOCK_SKEW_MS, -CLOCK_SKEW_MS),
      createStepsArbitrary(topicName),
      fc.constantFrom(acceptResets, declineResets),
      async (clockOffsetMs, steps, finalAnswer) => {
        const { network, captain, firstOfficer } = await pairDevicesWithClocks(clockOffsetMs);
        const devices = [captain, firstOfficer];
        const getEntries = (device) => SYNC_TOPICS[topicName].selectEntries(device.getState());
        const areBothSynced = () =>
          devices.every((device) => device.getSyncStatus(topicName) === 'synced');

        for (const { deviceIndex, isInRange, clockChangeMs, delayMs, action } of steps) {
          network.isInRange = isInRange;
          for (const { clock } of devices) clock.offsetMs += clockChangeMs;
          devices[deviceIndex].dispatch(action);
          await jest.advanceTimersByTimeAsync(delayMs);
          if (areBothSynced()) expect(getEntries(captain)).toEqual(getEntries(firstOfficer));
        }
        await moveIntoRange(network);
        await jest.advanceTimersByTimeAsync(20_000);
        for (const device of devices) device.dispatch(answerHeldResets(finalAnswer));
        await jest.advanceTimersByTimeAsync(5000);

        expect(areBothSynced()).toBe(true);
        expect(getEntries(captain)).toEqual(getEntries(firstOfficer));
      },
    );
    await fc.assert(
      property.afterEach(() => jest.clearAllTimers()),
      { seed: 20270108, numRuns: 10 },
    );
  },
);
