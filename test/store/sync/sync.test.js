import { selectAltitudeInputs, setAltitudeInput } from '../../../store/altitude/altitudeSlice.js';
import {
  selectCgText,
  selectReceivedCheckCount,
  selectTrim,
} from '../../../store/checklist/checklistSelectors.js';
import {
  discardCg,
  enterCg,
  setSectionExpanded,
} from '../../../store/checklist/checklistThunks.js';
import { selectExpandedIds } from '../../../store/checklist/progressSelectors.js';
import { resetDocument, startNextSector } from '../../../store/checklist/resetThunks.js';
import { appClosed } from '../../../store/lifecycleActions.js';
import { packageRemoved } from '../../../store/packages/packagesSlice.js';
import { settingsChanged } from '../../../store/settings/settingsSlice.js';
import { TRIM_XML } from '../../support/documentXml.js';
import {
  createPairedDevices,
  createPeerDevice,
  moveIntoRange,
  moveOutOfRange,
  pairDevices,
  waitForDelivery,
} from '../../support/peerDevices.js';

let network;
let captain;
let firstOfficer;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ network, captain, firstOfficer } = await createPairedDevices());
});
afterEach(() => jest.clearAllTimers());

test('syncs the expansion of a section', async () => {
  firstOfficer.dispatch(setSectionExpanded('taxi', true));
  await waitForDelivery();

  const checklists = ['trim', 'taxi'].map((id) => ({ id, blocks: [] }));
  expect(selectExpandedIds(captain.getState(), checklists)).toContain('taxi');
});

test('two devices restored from one backup do not send a change back and forth', async () => {
  const { deviceId } = captain.getState().settings;
  firstOfficer.dispatch(settingsChanged({ deviceId }));
  await pairDevices(captain, firstOfficer);

  captain.dispatch(setAltitudeInput('qnhHpa', 990));
  await waitForDelivery();

  expect([captain, firstOfficer].map((device) => device.getSyncStatus('altitude'))).toEqual([
    'synced',
    'synced',
  ]);
});

test('a section reset clears that section on the peer, with a notice', async () => {
  ['taxi:0', 'taxi:1', 'landing:0'].forEach(captain.toggleItem);
  await waitForDelivery();

  firstOfficer.dispatch(resetDocument('taxi'));
  await waitForDelivery();

  expect(captain.getCheckedIds()).toEqual(['landing:0']);
  expect(captain.getState().notice).toMatchObject({
    code: 'checksResetByPeer',
    peerName: 'First officer',
    checkCount: 2,
  });
});

test("a full reset clears the peer's CG", async () => {
  captain.dispatch(enterCg('27.5'));
  await waitForDelivery();

  firstOfficer.dispatch(startNextSector());
  await waitForDelivery();

  expect(selectCgText(captain.getState())).toBe('');
});

test('a different CG from a device without a link can be discarded', async () => {
  for (const device of [captain, firstOfficer]) {
    await device.installHandbook({ files: { 'trim.xml': TRIM_XML } });
  }
  firstOfficer.dispatch(enterCg('37.5'));
  await waitForDelivery();
  await moveOutOfRange(network);
  captain.dispatch(enterCg('27.5'));
  expect(selectTrim(captain.getState()).cgStatus).toBe('differs');

  captain.dispatch(discardCg(firstOfficer.getState().settings.deviceId));

  expect(selectTrim(captain.getState()).cgStatus).toBe('valid');
});

describe('after a reconnection', () => {
  beforeEach(async () => {
    captain.toggleItem('taxi:0');
    await waitForDelivery();
    await moveOutOfRange(network);
  });

  test('both devices have the checks of both', async () => {
    captain.toggleItem('taxi:1');
    firstOfficer.toggleItem('taxi:2');
    await moveIntoRange(network);

    expect(captain.getCheckedIds()).toEqual(['taxi:0', 'taxi:1', 'taxi:2']);
    expect(firstOfficer.getCheckedIds()).toEqual(captain.getCheckedIds());
  });

  test('older checks do not undo a reset after a change of aircraft and back', async () => {
    firstOfficer.dispatch(startNextSector());
    ['1234', '5678'].forEach(firstOfficer.selectAircraft);
    await moveIntoRange(network);

    expect(firstOfficer.getCheckedIds()).toEqual([]);
  });

  test('a reinstalled app pairs again and counts every check as received', async () => {
    firstOfficer.dispatch(appClosed());
    const reinstalledDevice = createPeerDevice(network, 'First officer');
    await reinstalledDevice.installHandbook();
    await moveIntoRange(network);

    await pairDevices(captain, reinstalledDevice);

    expect(captain.getSyncStatus()).toBe('synced');
    expect(selectReceivedCheckCount(reinstalledDevice.getState())).toBe(1);
  });

  test('a reset keeps the CG and checks that were entered after it', async () => {
    captain.dispatch(startNextSector());
    await jest.advanceTimersByTimeAsync(2000);
    firstOfficer.dispatch(enterCg('27.5'));
    firstOfficer.toggleItem('taxi:1');
    await moveIntoRange(network);

    expect(selectCgText(firstOfficer.getState())).toBe('27.5');
    expect(firstOfficer.getCheckedIds()).toEqual(['taxi:1']);
  });

  test('both devices have the altitude inputs of both', async () => {
    captain.dispatch(setAltitudeInput('qnhHpa', 990));
    firstOfficer.dispatch(setAltitudeInput('isaDeviationC', -20));
    await moveIntoRange(network);

    for (const { getState } of [captain, firstOfficer]) {
      expect(selectAltitudeInputs(getState())).toMatchObject({ qnhHpa: 990, isaDeviationC: -20 });
    }
  });

  test('a state above the payload limit is synced only once all of it has arrived', async () => {
    for (let index = 1; index < 600; index += 1) captain.toggleItem(`taxi:${index}`);

    await moveIntoRange(network);
    expect([captain.getSyncStatus(), firstOfficer.getSyncStatus()]).toEqual(['syncing', 'syncing']);
    await jest.advanceTimersByTimeAsync(70_000);

    expect(firstOfficer.getSyncStatus()).toBe('synced');
    expect(firstOfficer.getCheckedIds()).toHaveLength(600);
  });
});

describe('with different handbooks', () => {
  test.each([
    ['aircraft type', { aircraftType: 'CX-300' }],
    ['QRH version', { qrhVersion: '2027.2' }],
    ['MSN', { msn: '1234' }],
    ['checklist content', { response: 'UP' }],
    [
      'procedure',
      { otherXml: `<document id="fire" tab="ABN" title="Fire"><text>Land</text></document>` },
    ],
    ['trim table', { files: { 'trim.xml': TRIM_XML } }],
  ])('another %s pauses checklist sync', async (_description, handbookOptions) => {
    await firstOfficer.installHandbook(handbookOptions);
    captain.toggleItem('taxi:0');
    await waitForDelivery();

    expect([captain.getSyncStatus(), firstOfficer.getSyncStatus()]).toEqual(['paused', 'paused']);
    expect(firstOfficer.getCheckedIds()).toEqual([]);
  });

  test('removing the package pauses checklist sync', async () => {
    firstOfficer.dispatch(packageRemoved(firstOfficer.getState().packages.activePackageId));
    await waitForDelivery();

    expect(captain.getSyncStatus()).toBe('paused');
  });

  test('a check in transit is not applied to a newly selected aircraft', async () => {
    captain.toggleItem('taxi:0');
    firstOfficer.selectAircraft('1234');
    await waitForDelivery();

    expect(firstOfficer.getCheckedIds()).toEqual([]);
  });

  test('a check is not reported as synced while the peer reads another handbook', async () => {
    firstOfficer.fileStorage.readText = () => new Promise(() => {});
    firstOfficer.selectAircraft('1234');

    captain.toggleItem('taxi:0');
    await waitForDelivery();

    expect(captain.getSyncStatus()).toBe('syncing');
  });

  test('the altitude table stays in sync', async () => {
    firstOfficer.selectAircraft('1234');
    firstOfficer.dispatch(setAltitudeInput('qnhHpa', 990));
    await waitForDelivery();

    expect(selectAltitudeInputs(captain.getState()).qnhHpa).toBe(990);
    expect(captain.getSyncStatus('altitude')).toBe('synced');
  });

  test('sync resumes with the missed checks once the handbooks match', async () => {
    firstOfficer.selectAircraft('1234');
    await waitForDelivery();
    captain.toggleItem('taxi:0');

    firstOfficer.selectAircraft('5678');
    await waitForDelivery();

    expect(firstOfficer.getSyncStatus()).toBe('synced');
    expect(firstOfficer.getCheckedIds()).toEqual(['taxi:0']);
  });
});
