import { act, screen } from '@testing-library/react-native';
import { listEntities } from '../../../store/ftl/monthPartitions.js';
import {
  buildRestState,
  createNightDuty,
  createPeriods,
  parseUtc,
} from '../../domain/crewRest/fixtures.js';
import { buildDuty, buildDutyState } from '../../fixtures/ftlDuties.js';
import { pairApps } from '../../support/pairApps.js';
import {
  advanceTime,
  openTab,
  pressButton,
  pressRole,
  pressText,
} from '../../support/renderApp.js';
import { createForeignDevice } from '../../support/shareDevices.js';
import { readStoredState } from '../../support/storedState.js';
import { expectText, openDutyTab, tapInOrder } from '../ftl/openDutyTab.js';
import { renderAppsOnTab, sendToFirstOfficer } from './shareApps.js';

const createNightState = (periodOverrides) =>
  buildRestState(createNightDuty(), { periods: createPeriods(periodOverrides) });

const readStoredDuties = async ({ services }) =>
  listEntities((await readStoredState(services)).duties);

const listAlarmTimes = ({ services }) =>
  [...services.notificationGateway.entries.values()].map(({ firesAt }) => firesAt);

async function renderOffer(captainState, firstOfficerState) {
  const apps = await renderAppsOnTab('FTL', captainState, firstOfficerState);
  apps.firstOfficer.services.notificationGateway.permission = 'granted';
  await sendToFirstOfficer(apps);
  return apps;
}

async function confirmDetails(app) {
  for (const title of ['Report time', 'Acclimatisation', 'Standby', 'Rest']) {
    await pressText(title, app);
  }
  await pressButton('Show my limit', app);
}

test('a user with no duty receives one and sees its limit only after confirming', async () => {
  const { captain, firstOfficer } = await renderOffer(
    buildDutyState(buildDuty()),
    buildDutyState(null),
  );
  expect(captain.getByText('Delivered')).toBeOnTheScreen();

  await pressButton('Accept', firstOfficer);
  expect(firstOfficer.queryByText('21:00')).toBeNull();
  await confirmDetails(firstOfficer);

  expect(firstOfficer.getByText('21:00')).toBeOnTheScreen();
});

test('an unanswered duty can be accepted after a restart', async () => {
  const { firstOfficer } = await renderOffer(createNightState(), buildDutyState(null));

  await firstOfficer.restart();
  await openTab('FTL', firstOfficer);
  await pressText(/from Captain/, firstOfficer);
  await pressButton('Accept', firstOfficer);

  expect(await readStoredDuties(firstOfficer)).toHaveLength(1);
});

test('a new cabin crew device is asked for the role and gets the cabin limit', async () => {
  const { firstOfficer: purser } = await renderOffer(createNightState());
  expect(purser.getByRole('button', { name: 'Accept' })).toBeDisabled();

  await pressRole('radio', 'Cabin crew', purser);
  await pressButton('Accept', purser);
  await pressButton(/^On .* time$/, purser);
  await confirmDetails(purser);

  expect(purser.getByText('Max FDP 11:00')).toBeOnTheScreen();
});

test('"Pilots report later by" moves the report of a received duty and keeps its limit', async () => {
  const duty = buildDuty({ crewType: 'CC', needsConfirmation: true });
  const { reportAt } = duty;
  await openDutyTab({
    ...duty,
    senderReport: { crewType: 'FC', reportAt, actualReportAt: reportAt },
  });

  await tapInOrder(['Change my details', 'Crew', 'Pilots report later by', '4', '5']);
  await tapInOrder(['Done', 'Done', 'Done']);
  await confirmDetails();

  expectText(/07:15 /);
  expectText('21:00');
});

test('an offer shows the report that stays, and declining changes nothing', async () => {
  const ownDuty = buildDuty({ report: '22:15' });
  const { firstOfficer } = await renderOffer(createNightState(), buildDutyState(ownDuty));
  expect(firstOfficer.getByText('Sender: 22:30')).toBeOnTheScreen();

  await pressButton('Decline', firstOfficer);

  expect(await readStoredDuties(firstOfficer)).toEqual([ownDuty]);
});

test('with the shared rest, the alarm of the receiver follows its period', async () => {
  const { firstOfficer } = await renderOffer(
    createNightState({ captain: { alarmOn: true }, firstOfficer: { endAt: parseUtc('05:15') } }),
    createNightState({ firstOfficer: { alarmOn: true } }),
  );
  await pressText('Use shared rest', firstOfficer);
  expect(
    firstOfficer.getByText('Your 05:25 UTC alarm for First officer moves to 05:10 UTC.'),
  ).toBeOnTheScreen();

  await pressButton('Accept', firstOfficer);

  expect(listAlarmTimes(firstOfficer)).toEqual([parseUtc('05:10')]);
  expect(firstOfficer.queryByText(/no longer set/)).toBeNull();
});

test('an alarm with no period in the offer is announced before and after its removal', async () => {
  const { firstOfficer } = await renderOffer(
    buildRestState(null, { periods: createPeriods().toSpliced(1, 1) }),
    createNightState({ firstOfficer: { alarmOn: true } }),
  );
  expect(firstOfficer.getByText(/alarm for First officer will be removed/)).toBeOnTheScreen();

  await pressButton('Accept', firstOfficer);

  expect(firstOfficer.getByText('The alarm for First officer is no longer set')).toBeOnTheScreen();
});

describe('an unanswered offer', () => {
  let firstOfficer;

  beforeEach(async () => {
    ({ firstOfficer } = await renderOffer(createNightState()));
    await pressButton('Close', firstOfficer);
  });

  test.each(['EMR', 'CKL'])('does not appear on %s', async (tabId) => {
    await openTab(tabId, firstOfficer);

    expect(firstOfficer.queryByText('Duty from Captain')).toBeNull();
  });

  test('waits in a strip on FTL', async () => {
    await pressText('Review', firstOfficer);

    expect(firstOfficer.getByText('23:45 – 09:00')).toBeOnTheScreen();
  });
});

test('paired devices share a duty and stay synced', async () => {
  const apps = await renderAppsOnTab('FTL', createNightState());
  await pairApps(apps);
  for (const app of [apps.captain, apps.firstOfficer]) await openTab('FTL', app);

  await sendToFirstOfficer(apps);
  await pressButton('Accept', apps.firstOfficer);
  await openTab('CKL', apps.firstOfficer);

  expect(apps.firstOfficer.getByText('Synced')).toBeOnTheScreen();
});

test('version 1.0.0 on the other device needs an update', async () => {
  const { network, captain } = await renderAppsOnTab('FTL', createNightState());
  createForeignDevice(network, 'duty', { v: 1, id: 'launch', name: 'Purser' });
  await pressButton('Share duty', captain);

  await pressText('Purser', captain);
  await advanceTime(1000);

  expect(captain.getByText('Update required on the other device')).toBeOnTheScreen();
});

test('Bluetooth permission is requested when the share sheet opens', async () => {
  const { services } = await openDutyTab(null);
  expect(services.bluetooth.permissionRequestCount).toBe(0);

  await pressButton('Share duty');

  expect(services.bluetooth.permissionRequestCount).toBe(1);
});

test('the share sheet asks to turn on Bluetooth', async () => {
  const { services } = await openDutyTab(buildDuty());
  act(() => services.bluetooth.setState('off'));

  await pressButton('Share duty');

  expect(screen.getByText('Turn on Bluetooth to share')).toBeOnTheScreen();
});

test('the crew rest screen opens the share sheet to receive', async () => {
  await openDutyTab(null);
  await pressButton('Crew rest');

  await pressButton('Share duty');

  expect(
    screen.getByText('To send, first open a flight duty or plan crew rest.'),
  ).toBeOnTheScreen();
});
