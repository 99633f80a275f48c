import { MINUTE_MS } from '../../../domain/time/units.js';
import { changeInputs, moveTimerStart, stopTimer } from '../../../store/holdover/holdoverThunks.js';
import { appForegrounded } from '../../../store/lifecycleActions.js';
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
  ['a stop', stopTimer(), []],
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

  expect(notificationGateway.entries.get('holdover:expiry').body).toBe(expectedBody);
});

test.each([
  [null, {}],
  ['denied', { promptResult: 'denied' }],
  ['failed', { scheduleError: new Error('schedule was rejected') }],
  ['inexact', { capabilities: { hasExactTiming: false } }],
])('notificationProblem is %s for a gateway with %j', async (expectedProblem, gatewayFields) => {
  const { getHoldover } = createStoreWithTimer({ gatewayFields });
  await waitForListeners();

  expect(getHoldover().notificationProblem).toBe(expectedProblem);
});

test('a permission granted in the system settings takes effect on return', async () => {
  const store = createStoreWithTimer({ gatewayFields: { permission: 'denied' } });
  await waitForListeners();

  store.notificationGateway.permission = 'granted';
  store.dispatch(appForegrounded());

  expect(await getNotificationMinutes(store)).toEqual([15, 30]);
});

test('the live activity states both limits in UTC', () => {
  expect(createStoreWithTimer().liveActivity.activities.get('holdover')).toMatchObject({
    lines: ['Lower limit 06:15 UTC', 'Expires 06:30 UTC'],
    endAt: START_AT + 30 * MINUTE_MS,
  });
});

test.each([
  ['a stop', stopTimer()],
  ['weather with no time', changeInputs({ weatherCondition: 'hail' })],
])('the live activity ends after %s', (_title, action) => {
  const { dispatch, liveActivity } = createStoreWithTimer();

  dispatch(action);

  expect(liveActivity.activities.size).toBe(0);
});
