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
import { advanceTime, openTab, pressButton, pressText } from '../../support/renderApp.js';
import { createForeignDevice } from '../../support/shareDevices.js';
import { readStoredState } from '../../support/storedState.js';
import { openDutyTab } from '../ftl/openDutyTab.js';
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

test('a user with no duty receives one and sees its limit only after confirming', async () => {
  const { captain, firstOfficer } = await renderOffer(
    buildDutyState(buildDuty()),
    buildDutyState(null),
  );
  expect(captain.getByText('Delivered')).toBeOnTheScreen();

  await pressButton('Accept', firstOfficer);
  expect(firstOfficer.queryByText('21:00')).toBeNull();
  for (const title of ['Report time', 'Acclimatisation', 'Standby', 'Rest']) {
    await pressText(title, firstOfficer);
  }
  await pressButton('Show my limit', firstOfficer);

  expect(firstOfficer.getByText('21:00')).toBeOnTheScreen();
});

test('an offer names the duty that it would replace, and declining keeps that duty', async () => {
  const ownDuty = buildDuty({ report: '22:15' });
  const { firstOfficer } = await renderOffer(createNightState(), buildDutyState(ownDuty));
  expect(firstOfficer.getByText(/^Report Tue 12 Jan, 22:15 local/)).toBeOnTheScreen();

  await pressButton('Decline', firstOfficer);

  expect(await readStoredDuties(firstOfficer)).toEqual([ownDuty]);
});

test('the receiver keeps their crew type and other duties', async () => {
  const ownDuty = buildDuty({ day: -2 });
  const { firstOfficer } = await renderOffer(
    createNightState(),
    buildDutyState(ownDuty, { crewType: 'CC' }),
  );

  await pressButton('Accept', firstOfficer);

  expect(await readStoredDuties(firstOfficer)).toMatchObject([
    ownDuty,
    { crewType: 'CC', needsConfirmation: true },
  ]);
});

test('the alarm of the receiver follows its period, and that of the sender is not set', async () => {
  const { firstOfficer } = await renderOffer(
    createNightState({ captain: { alarmOn: true }, firstOfficer: { endAt: parseUtc('05:15') } }),
    createNightState({ firstOfficer: { alarmOn: true } }),
  );
  expect(
    firstOfficer.getByText('Your 05:25 UTC alarm for First officer moves to 05:10 UTC.'),
  ).toBeOnTheScreen();

  await pressButton('Accept', firstOfficer);

  expect(listAlarmTimes(firstOfficer)).toEqual([parseUtc('05:10')]);
  expect(firstOfficer.queryByText(/no longer set/)).toBeNull();
});

test('an alarm with no period in the offer is announced before and after its removal', async () => {
  const { firstOfficer } = await renderOffer(
    buildDutyState(createNightDuty()),
    createNightState({ firstOfficer: { alarmOn: true } }),
  );
  expect(firstOfficer.getByText(/alarm for First officer will be removed/)).toBeOnTheScreen();

  await pressButton('Accept', firstOfficer);

  expect(firstOfficer.getByText('The alarm for First officer is no longer set')).toBeOnTheScreen();
});

test('crew rest without a duty keeps the duty of the receiver and asks for confirmation', async () => {
  const { firstOfficer } = await renderOffer(
    { crewRest: { periods: createPeriods() } },
    buildDutyState(createNightDuty()),
  );

  await pressButton('Accept', firstOfficer);

  expect(await readStoredDuties(firstOfficer)).toMatchObject([
    { id: 'duty', needsConfirmation: true, restPlan: { periods: createPeriods() } },
  ]);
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

test('an older app on the other device needs an update', async () => {
  const { network, captain } = await renderAppsOnTab('FTL', createNightState());
  createForeignDevice(network, 'duty', { v: 0, id: 'launch', name: 'Purser' });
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

  expect(screen.getByText('You have no duty to send, but you can receive one.')).toBeOnTheScreen();
});
