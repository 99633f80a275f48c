import { MINUTE_MS } from '../../../domain/time/units.js';
import {
  changeInputs,
  dismissExpiry,
  markHold,
  moveTimerStart,
  stopTimer,
} from '../../../store/holdover/holdoverThunks.js';
import { appForegrounded } from '../../../store/lifecycleActions.js';
import { LAUNCH } from '../../domain/holdover/fixtures.js';
import { createStoreWithTimer, START_AT } from './holdoverStore.js';

const waitForListeners = () => jest.advanceTimersByTimeAsync(0);

/** Resolves to the minutes after START_AT of each scheduled notification. */
async function getNotificationMinutes({ notificationGateway }) {
  await waitForListeners();
  const entries = await notificationGateway.listScheduled();
  return entries.map(({ firesAt }) => (firesAt - START_AT) / MINUTE_MS);
}

beforeEach(() => jest.useFakeTimers({ now: START_AT }));

test('a timer schedules a notification at both limits', async () => {
  expect(await getNotificationMinutes(createStoreWithTimer())).toEqual([15, 30]);
});

test('equal limits schedule only the expiry notification', async () => {
  const store = createStoreWithTimer({ inputs: { weatherCondition: 'activeFrost' } });

  expect(await getNotificationMinutes(store)).toEqual([720]);
});

test.each([
  ['shorter limits', changeInputs({ flapsDeployed: true }), [11, 23]],
  ['an earlier start', moveTimerStart(START_AT - 20 * MINUTE_MS), [10]],
  ['weather with no time', changeInputs({ weatherCondition: 'hail' }), []],
  ['a stop', stopTimer('takeoff'), []],
])('the notifications follow %s', async (_title, action, expectedMinutes) => {
  const store = createStoreWithTimer();
  await waitForListeners();

  store.dispatch(action);

  expect(await getNotificationMinutes(store)).toEqual(expectedMinutes);
});

test.each([
  ['FAA', 'A pre-takeoff contamination check or a new treatment is required.'],
  ['TC', 'A new treatment is required before takeoff.'],
])('the %s Type I expiry notification says "%s"', async (authority, expectedBody) => {
  const { notificationGateway } = createStoreWithTimer({ inputs: { authority, fluidType: 1 } });
  await waitForListeners();

  expect(notificationGateway.entries.get('holdover:expiry:alarm').body).toBe(expectedBody);
});

test.each([
  [null, {}],
  ['denied', { promptResult: 'denied' }],
  ['failed', { scheduleError: new Error('schedule was rejected') }],
  ['inexact', { capabilities: { hasExactTiming: false } }],
  ['muted', { capabilities: { hasExactTiming: true, isAlarmMuted: true } }],
  ['silentMode', { capabilities: { hasExactTiming: true, ringsInSilentMode: false } }],
  ['noAlarm', { getPermission: async (kind) => (kind === 'alarm' ? 'denied' : 'granted') }],
])('alertWarning is %s for a gateway with %j', async (expectedWarning, gatewayFields) => {
  const { getStatus } = createStoreWithTimer({ gatewayFields });
  await waitForListeners();

  expect(getStatus().alertWarning).toBe(expectedWarning);
});

test('a permission granted in the system settings takes effect on return', async () => {
  const store = createStoreWithTimer({ gatewayFields: { permission: 'denied' } });
  await waitForListeners();

  store.notificationGateway.permission = 'granted';
  store.dispatch(appForegrounded());

  expect(await getNotificationMinutes(store)).toEqual([15, 30]);
});

describe('the kinds of the two notifications', () => {
  const createInexactStore = () =>
    createStoreWithTimer({ gatewayFields: { capabilities: { hasExactTiming: false } } });

  async function getKinds({ notificationGateway }) {
    await waitForListeners();
    return [...notificationGateway.entries.values()].map(({ kind }) => kind);
  }

  test('expiry rings as an alarm', async () => {
    expect(await getKinds(createStoreWithTimer())).toEqual(['alert', 'alarm']);
  });

  test('expiry is an alert where no alarm can be set', async () => {
    expect(await getKinds(createInexactStore())).toEqual(['alert', 'alert']);
  });

  test('expiry becomes an alarm when exact timing is granted during the run', async () => {
    const store = createInexactStore();
    await waitForListeners();

    store.notificationGateway.capabilities.hasExactTiming = true;
    store.dispatch(appForegrounded());

    expect(await getKinds(store)).toEqual(['alert', 'alarm']);
  });
});

test('each activation schedules the lower limit alert again', async () => {
  const { dispatch, notificationGateway } = createStoreWithTimer();
  await waitForListeners();
  notificationGateway.calls.length = 0;

  dispatch(appForegrounded());
  await waitForListeners();

  expect(notificationGateway.calls).toMatchObject([
    { method: 'schedule', id: 'holdover:lowerLimit' },
  ]);
});

test('the expiry of an allowance is named so and asks for a new treatment', async () => {
  const { notificationGateway } = createStoreWithTimer({
    inputs: { ...LAUNCH, weatherCondition: '-PL' },
  });
  await waitForListeners();

  expect(await notificationGateway.listScheduled()).toMatchObject([
    { title: 'Allowance time expired', body: 'A new treatment is required before takeoff.' },
  ]);
});

test('the live activity states both limits in UTC', () => {
  expect(createStoreWithTimer().liveActivity.activities.get('holdover')).toMatchObject({
    lines: ['Lower limit 06:15 UTC', 'Expires 06:30 UTC'],
    endAt: START_AT + 30 * MINUTE_MS,
  });
});

test.each([
  ['a stop', stopTimer('takeoff')],
  ['weather with no time', changeInputs({ weatherCondition: 'hail' })],
])('the live activity ends after %s', (_title, action) => {
  const { dispatch, liveActivity } = createStoreWithTimer();

  dispatch(action);

  expect(liveActivity.activities.size).toBe(0);
});

test('a later start sets a dismissed expiry alarm again', async () => {
  const store = createStoreWithTimer();
  jest.setSystemTime(START_AT + 31 * MINUTE_MS);
  store.dispatch(dismissExpiry());

  store.dispatch(moveTimerStart(START_AT + 10 * MINUTE_MS));

  expect(await getNotificationMinutes(store)).toEqual([40]);
});

test('a hold does not ask for a refused permission again', async () => {
  const { dispatch, notificationGateway } = createStoreWithTimer({
    gatewayFields: { promptResult: 'denied' },
  });
  await waitForListeners();
  notificationGateway.calls.length = 0;

  dispatch(markHold());
  await waitForListeners();

  expect(notificationGateway.calls).toEqual([]);
});
