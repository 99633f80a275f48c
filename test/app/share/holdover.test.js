import { encodeJson } from '../../../peer/radio/framing.js';
import { FREEZING_RAIN_INPUTS } from '../../domain/holdover/fixtures.js';
import { createCompanionPayload, NOW } from '../../domain/share/fixtures.js';
import { renderTwoApps } from '../../support/pairApps.js';
import {
  advanceTime,
  openTab,
  pressButton,
  pressRole,
  pressText,
} from '../../support/renderApp.js';
import { seedEntitlement } from '../../support/seedEntitlement.js';
import { createForeignDevice } from '../../support/shareDevices.js';
import { readStoredState } from '../../support/storedState.js';
import { resumeAppAt } from '../holdover/renderHoldover.js';
import { renderAppsOnTab, sendToFirstOfficer } from './shareApps.js';

const SHORTENED_HOLDOVER = {
  inputs: FREEZING_RAIN_INPUTS,
  timer: {
    startAt: NOW - 300_000,
    holds: [NOW - 60_000],
    limits: { minMinutes: 9, maxMinutes: 20 },
  },
};

async function renderOffer(firstOfficerState) {
  const apps = await renderAppsOnTab('HOT', { holdover: SHORTENED_HOLDOVER }, firstOfficerState);
  await sendToFirstOfficer(apps);
  return apps.firstOfficer;
}

async function receiveCompanionPayload(overrides) {
  const { network, captain } = await renderAppsOnTab('HOT');
  await pressButton('Share holdover', captain);
  const companion = createForeignDevice(network, 'holdover');
  const delivery = companion.sendBytes('Captain', encodeJson(createCompanionPayload(overrides)));
  await advanceTime(1000);
  await delivery;
  await advanceTime(1000);
  return captain;
}

test('the receiver sees the shortened limits and gets the same timer, holds and conditions', async () => {
  const receiver = await renderOffer();
  expect(receiver.getByText('9–20 min')).toBeOnTheScreen();

  await pressButton('Accept', receiver);

  expect((await readStoredState(receiver.services)).holdover).toMatchObject(SHORTENED_HOLDOVER);
});

test('an unanswered timer can be accepted after a restart', async () => {
  const receiver = await renderOffer();

  await receiver.restart();
  await openTab('HOT', receiver);
  await pressText(/from Captain/, receiver);
  await pressButton('Accept', receiver);

  expect((await readStoredState(receiver.services)).holdover).toMatchObject(SHORTENED_HOLDOVER);
});

test('an offer says that it would lengthen the running timer of the receiver', async () => {
  const timer = { ...SHORTENED_HOLDOVER.timer, limits: { minMinutes: 5, maxMinutes: 10 } };
  const receiver = await renderOffer({ holdover: { ...SHORTENED_HOLDOVER, timer } });

  expect(receiver.getByText('Replaces your timer with a longer one')).toBeOnTheScreen();
  expect(
    receiver.getByText('Yours began at 05:55 UTC and expires at 06:05 UTC.'),
  ).toBeOnTheScreen();
});

test('an offer cannot be accepted after 10 minutes', async () => {
  const receiver = await renderOffer();

  await resumeAppAt('06:11');

  expect(receiver.getByText('Too old to use')).toBeOnTheScreen();
  expect(receiver.queryByText('Accept')).toBeNull();
});

test('an unmatched companion condition gives no time until the user selects the weather', async () => {
  const receiver = await receiveCompanionPayload({ weather: { condition: 'Light snow' } });
  const readTimer = async () => (await readStoredState(receiver.services)).holdover.timer;
  expect(receiver.getByText('Select after accepting')).toBeOnTheScreen();
  await pressButton('Accept', receiver);
  const { startAt, limits } = await readTimer();
  expect(limits).toBeNull();

  await pressText('Weather', receiver);
  await pressRole('radio', 'Light snow', receiver);

  expect(await readTimer()).toMatchObject({ startAt, limits: { maxMinutes: expect.any(Number) } });
});

test('the receiver sees why a payload was refused', async () => {
  const receiver = await receiveCompanionPayload({ db: { FAA: '2025-26', TCA: '2025-26' } });

  expect(receiver.getByText(/tables are from different winters/)).toBeOnTheScreen();
});

describe('a share to a device without the add-on', () => {
  async function sendToLockedDevice() {
    const apps = await renderTwoApps({ state: { holdover: SHORTENED_HOLDOVER } });
    await seedEntitlement(apps.captain.services);
    await apps.captain.restart();
    for (const app of [apps.captain, apps.firstOfficer]) await openTab('HOT', app);
    await sendToFirstOfficer(apps);
    return apps;
  }

  test('tells the sender why it was not delivered', async () => {
    const { captain } = await sendToLockedDevice();

    expect(captain.getByText('The other device needs the holdover add-on.')).toBeOnTheScreen();
  });

  test('shows the receiver the reason and no offer', async () => {
    const { firstOfficer } = await sendToLockedDevice();

    expect(firstOfficer.getByText('This device needs the holdover add-on')).toBeOnTheScreen();
    expect(firstOfficer.queryByText('Accept')).toBeNull();
  });
});
