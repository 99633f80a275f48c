import { MINUTE_MS } from '../../../domain/time/units.js';
import {
  selectAnswers,
  selectCgText,
  selectReceivedCheckCount,
} from '../../../store/checklist/checklistSelectors.js';
import { enterCg, setAnswer } from '../../../store/checklist/checklistThunks.js';
import {
  acceptResets,
  declineResets,
  resetDocument,
  resetReceivedChecks,
  startNextSector,
} from '../../../store/checklist/resetThunks.js';
import { selectNotice } from '../../../store/notices/noticeSlice.js';
import { selectHeldEntries } from '../../../store/sync/syncSlice.js';
import { createFakeBluetoothNetwork } from '../../fakes/bluetoothNetwork.js';
import { createActionXml, createEvacuationXml } from '../../support/documentXml.js';
import {
  createDevices,
  moveIntoRange,
  moveOutOfRange,
  pairDevices,
  waitForDelivery,
} from '../../support/peerDevices.js';

let network;
let captain;
let firstOfficer;

const getCheckedIds = () => [captain.getCheckedIds(), firstOfficer.getCheckedIds()];
const getStatuses = () => [captain.getSyncStatus(), firstOfficer.getSyncStatus()];
const countReceivedChecks = (device) => selectReceivedCheckCount(device.getState());
const pressUndo = (device) => device.dispatch(selectNotice(device.getState()).undoAction);

async function answerOnCaptain(answer) {
  captain.dispatch(answer(selectHeldEntries(captain.getState())));
  await waitForDelivery();
}

beforeEach(async () => {
  jest.useFakeTimers();
  network = createFakeBluetoothNetwork();
  ({ captain, firstOfficer } = await createDevices(network));
});
afterEach(() => jest.clearAllTimers());

describe.each([
  ['"Next sector"', startNextSector()],
  ['a section reset', resetDocument('taxi')],
])('%s', (_name, resetAction) => {
  describe('made before pairing', () => {
    beforeEach(async () => {
      firstOfficer.toggleItem('taxi:5');
      ['taxi:0', 'taxi:1'].forEach(captain.toggleItem);
      captain.dispatch(enterCg('27.5'));
      await waitForDelivery();
      firstOfficer.dispatch(resetAction);
      await pairDevices(captain, firstOfficer);
    });

    test('changes neither device before the answer', () => {
      expect(getCheckedIds()).toEqual([['taxi:0', 'taxi:1'], []]);
    });

    test('shows the question as the status of both devices', () => {
      expect(getStatuses()).toEqual(['review', 'review']);
    });

    test('is asked about again after a link loss', async () => {
      await moveOutOfRange(network);
      await moveIntoRange(network);

      expect(getStatuses()).toEqual(['review', 'review']);
    });

    test('clears both devices once it is accepted', async () => {
      await answerOnCaptain(acceptResets);

      expect(getCheckedIds()).toEqual([[], []]);
    });

    test('once declined, leaves both with the kept checks and without the reset ones', async () => {
      await answerOnCaptain(declineResets);

      expect(getCheckedIds()).toEqual([
        ['taxi:0', 'taxi:1'],
        ['taxi:0', 'taxi:1'],
      ]);
    });

    test('keeps the CG once it is declined', async () => {
      await answerOnCaptain(declineResets);

      expect(selectCgText(captain.getState())).toBe('27.5');
    });

    test('needs no answer once the other pilot resets too', async () => {
      captain.dispatch(startNextSector());
      await waitForDelivery();

      expect(getStatuses()).toEqual(['synced', 'synced']);
    });
  });

  describe('of a synced check', () => {
    beforeEach(async () => {
      await pairDevices(captain, firstOfficer);
      captain.toggleItem('taxi:0');
      await waitForDelivery();
    });

    test('clears the peer unasked over a live link', async () => {
      firstOfficer.dispatch(resetAction);
      await waitForDelivery();

      expect(getCheckedIds()).toEqual([[], []]);
    });

    test("asks nothing when, without a link, it clears only its own device's work", async () => {
      await moveOutOfRange(network);
      captain.dispatch(resetAction);
      await moveIntoRange(network);

      expect(getCheckedIds()).toEqual([[], []]);
    });

    test('also clears, once it is accepted, what was checked before it arrived', async () => {
      await moveOutOfRange(network);
      firstOfficer.dispatch(resetAction);
      await waitForDelivery();
      captain.toggleItem('taxi:1');
      await moveIntoRange(network);

      await answerOnCaptain(acceptResets);

      expect(getCheckedIds()).toEqual([[], []]);
    });

    test('loses no check that crosses it when it is undone', async () => {
      captain.toggleItem('taxi:1');
      firstOfficer.dispatch(resetAction);
      await waitForDelivery();

      pressUndo(captain);
      await waitForDelivery();

      expect(firstOfficer.getCheckedIds()).toEqual(['taxi:0', 'taxi:1']);
    });

    test.each([0, 1])('is undone on both, with the first time, from device %i', async (index) => {
      const [{ key, enteredAt }] = selectAnswers(captain.getState());
      firstOfficer.dispatch(resetAction);
      await waitForDelivery();

      pressUndo([captain, firstOfficer][index]);
      await waitForDelivery();

      for (const { getState } of [captain, firstOfficer]) {
        expect(selectAnswers(getState())).toMatchObject([{ key, enteredAt }]);
      }
    });

    test('is not undone onto another aircraft', () => {
      captain.dispatch(resetAction);
      captain.selectAircraft('1234');

      pressUndo(captain);

      expect(captain.getCheckedIds()).toEqual([]);
    });
  });
});

test('accepting "Next sector" keeps a procedure that was started after it', async () => {
  const otherXml = createEvacuationXml(createActionXml('Parking brake'));
  ({ captain, firstOfficer } = await createDevices(createFakeBluetoothNetwork(), { otherXml }));
  captain.toggleItem('taxi:0');
  await waitForDelivery();
  firstOfficer.dispatch(startNextSector());
  await waitForDelivery();
  captain.toggleItem('evacuation:0');
  await pairDevices(captain, firstOfficer);

  await answerOnCaptain(acceptResets);

  expect(getCheckedIds()).toEqual([['evacuation:0'], ['evacuation:0']]);
});

describe('after a synced Yes', () => {
  beforeEach(async () => {
    await pairDevices(captain, firstOfficer);
    captain.dispatch(setAnswer('taxi:condition0', 'yes'));
    await waitForDelivery();
  });

  test.each([
    ['checksResetByPeer', resetDocument('taxi')],
    ['answerChangedByPeer', setAnswer('taxi:condition0', 'no')],
  ])('the notice %s names the document', async (code, action) => {
    firstOfficer.dispatch(action);
    await waitForDelivery();

    expect(selectNotice(captain.getState())).toMatchObject({ code, title: 'taxi' });
  });
});

describe('checks that arrive with a connection', () => {
  test('are the only ones that their reset clears, on both devices', async () => {
    ['taxi:0', 'taxi:1'].forEach(captain.toggleItem);
    ['taxi:1', 'landing:0'].forEach(firstOfficer.toggleItem);
    await pairDevices(captain, firstOfficer);

    firstOfficer.dispatch(resetReceivedChecks());
    await waitForDelivery();

    expect(getCheckedIds()).toEqual([
      ['landing:0', 'taxi:1'],
      ['landing:0', 'taxi:1'],
    ]);
  });

  test.each([
    [2, 0],
    [30, 1],
  ])('after a link loss of %i minutes raise %i questions', async (minutes, expectedCount) => {
    await pairDevices(captain, firstOfficer);
    await moveOutOfRange(network);
    captain.toggleItem('taxi:0');
    await jest.advanceTimersByTimeAsync(minutes * MINUTE_MS);

    await moveIntoRange(network);

    expect(countReceivedChecks(firstOfficer)).toBe(expectedCount);
  });

  test('include own checks that return after a change of aircraft and back', async () => {
    await pairDevices(captain, firstOfficer);
    captain.toggleItem('taxi:0');
    await waitForDelivery();

    ['1234', '5678'].forEach(captain.selectAircraft);
    await waitForDelivery();

    expect(countReceivedChecks(captain)).toBe(1);
  });

  test('stop counting as received once the crew checks them again', async () => {
    captain.toggleItem('taxi:0');
    await pairDevices(captain, firstOfficer);

    ['taxi:0', 'taxi:0'].forEach(firstOfficer.toggleItem);

    expect(countReceivedChecks(firstOfficer)).toBe(0);
  });
});
