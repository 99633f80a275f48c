import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time/units.js';
import { selectAltitudeInputs, setAltitudeInput } from '../../../store/altitude/altitudeSlice.js';
import { selectCgText, selectAnswers } from '../../../store/checklist/checklistSelectors.js';
import { enterCg } from '../../../store/checklist/checklistThunks.js';
import { acceptResets, startNextSector } from '../../../store/checklist/resetThunks.js';
import { appForegrounded } from '../../../store/lifecycleActions.js';
import { selectHeldEntries } from '../../../store/sync/syncSlice.js';
import { pairDevicesWithClocks } from '../../support/deviceClocks.js';
import { moveIntoRange, moveOutOfRange, waitForDelivery } from '../../support/peerDevices.js';

const YEAR_MS = 365 * DAY_MS;

let network;
let captain;
let firstOfficer;

async function pairDevices(clockOffsetMs) {
  ({ network, captain, firstOfficer } = await pairDevicesWithClocks(clockOffsetMs));
}

const waitForReconnection = () => jest.advanceTimersByTimeAsync(10_000);
const getStatuses = (scope) => [captain.getSyncStatus(scope), firstOfficer.getSyncStatus(scope)];

afterEach(() => jest.clearAllTimers());

describe.each([10, -10])('with a clock that is %i minutes ahead', (offsetMinutes) => {
  beforeEach(() => pairDevices(offsetMinutes * MINUTE_MS));

  test('a device can uncheck an item that the peer has checked', async () => {
    for (const device of [captain, firstOfficer]) {
      device.toggleItem('taxi:0');
      await waitForDelivery();
    }

    expect(captain.getCheckedIds()).toEqual([]);
  });

  test('a reset out of range keeps a CG that the peer entered after it', async () => {
    await moveOutOfRange(network);

    captain.toggleItem('taxi:0');
    await jest.advanceTimersByTimeAsync(2000);
    firstOfficer.dispatch(startNextSector());
    await jest.advanceTimersByTimeAsync(2000);
    captain.dispatch(enterCg('27.5'));
    await moveIntoRange(network);
    captain.dispatch(acceptResets(selectHeldEntries(captain.getState())));

    expect(captain.getCheckedIds()).toEqual([]);
    expect(selectCgText(captain.getState())).toBe('27.5');
  });
});

describe.each([1, -1])('with a clock that is %i year ahead', (offsetYears) => {
  beforeEach(() => pairDevices(offsetYears * YEAR_MS));

  test.each(['checklist', 'altitude'])('%s sync is paused', (scope) => {
    expect(getStatuses(scope)).toEqual(['paused', 'paused']);
  });

  test('no change reaches the peer', async () => {
    const { checklist, altitude } = captain.getState();

    firstOfficer.toggleItem('taxi:0');
    firstOfficer.dispatch(setAltitudeInput('qnhHpa', 990));
    await waitForDelivery();

    expect(captain.getState()).toEqual(expect.objectContaining({ checklist, altitude }));
  });

  test('both devices record the true time once it is corrected out of range', async () => {
    await moveOutOfRange(network);
    firstOfficer.clock.offsetMs = 0;

    for (const device of [captain, firstOfficer]) {
      device.toggleItem('taxi:0');
      expect(selectAnswers(device.getState())[0].enteredAt).toBe(jest.now());
    }
  });

  test('sync resumes once it is corrected', async () => {
    captain.toggleItem('taxi:0');

    firstOfficer.clock.offsetMs = 0;
    await waitForReconnection();

    expect(getStatuses()).toEqual(['synced', 'synced']);
    expect(firstOfficer.getCheckedIds()).toEqual(['taxi:0']);
  });
});

test('a clock that jumps a year ahead during a session pauses sync', async () => {
  await pairDevices(0);

  firstOfficer.clock.offsetMs = YEAR_MS;
  firstOfficer.toggleItem('taxi:0');
  await waitForReconnection();

  expect(getStatuses()).toEqual(['paused', 'paused']);
  expect(captain.getCheckedIds()).toEqual([]);
});

test('both devices show the later QNH after both clocks are set back without a link', async () => {
  await pairDevices(0);
  captain.dispatch(setAltitudeInput('qnhHpa', 1000));
  await waitForDelivery();
  await moveOutOfRange(network);
  captain.dispatch(setAltitudeInput('qnhHpa', 980));

  for (const { clock } of [captain, firstOfficer]) clock.offsetMs = -2 * HOUR_MS;
  await moveIntoRange(network);

  for (const { getState } of [captain, firstOfficer]) {
    expect(selectAltitudeInputs(getState()).qnhHpa).toBe(980);
  }
});

describe('after a clock that was a year ahead is corrected', () => {
  beforeEach(async () => {
    await pairDevices(YEAR_MS);
    await moveOutOfRange(network);
    firstOfficer.dispatch(startNextSector());
    firstOfficer.toggleItem('taxi:0');
    firstOfficer.dispatch(enterCg('27.5'));
    firstOfficer.dispatch(setAltitudeInput('qnhHpa', 990));
    firstOfficer.clock.offsetMs = 0;
    firstOfficer.dispatch(appForegrounded());
  });

  test('the entries of unknown age are cleared, with a notice', () => {
    const state = firstOfficer.getState();

    expect(firstOfficer.getCheckedIds()).toEqual([]);
    expect(selectCgText(state)).toBe('');
    expect(state.notice).toEqual({ code: 'clockSetBack' });
  });

  test('a new check has the true time', () => {
    firstOfficer.toggleItem('taxi:1');

    expect(selectAnswers(firstOfficer.getState())[0].enteredAt).toBe(jest.now());
  });

  test("its earlier reset does not clear the peer's checks", async () => {
    captain.toggleItem('taxi:1');
    await moveIntoRange(network);

    expect(firstOfficer.getCheckedIds()).toEqual(['taxi:1']);
  });

  test('its QNH is kept', () => {
    expect(selectAltitudeInputs(firstOfficer.getState()).qnhHpa).toBe(990);
  });

  test("the peer's later QNH wins", async () => {
    captain.dispatch(setAltitudeInput('qnhHpa', 1020));
    await moveIntoRange(network);

    expect(selectAltitudeInputs(firstOfficer.getState()).qnhHpa).toBe(1020);
  });
});
