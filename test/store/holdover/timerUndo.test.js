import { MINUTE_MS } from '../../../domain/time/units.js';
import { holdoverRestored } from '../../../store/holdover/holdoverSlice.js';
import {
  changeConditions,
  changeInputs,
  markHold,
  moveTimerStart,
  recalculateTimer,
  removeHold,
  startTimer,
  stopTimer,
} from '../../../store/holdover/holdoverThunks.js';
import { createMetarChange, SNOW_METAR } from '../../domain/holdover/fixtures.js';
import { createStoreWithTimer, START_AT } from './holdoverStore.js';

beforeEach(() => jest.useFakeTimers({ now: START_AT }));

test.each([
  ['Stop', stopTimer('takeoff')],
  ['Recalculate', recalculateTimer()],
  ['a removed hold', removeHold(0)],
  ['a METAR with a longer time', changeConditions(createMetarChange(SNOW_METAR))],
])('the undo of %s restores the inputs and the shortened timer', (_name, action) => {
  const store = createStoreWithTimer({ inputs: { flapsDeployed: true } });
  store.dispatch(changeInputs({ flapsDeployed: false }));
  store.dispatch(markHold());
  const expectedHoldover = store.getHoldover();
  store.dispatch(action);

  store.dispatch(store.getNotice().undoAction);

  expect(store.getHoldover()).toEqual(expectedHoldover);
});

test.each([
  ['another fluid', changeInputs({ fluidType: 1 })],
  ['weather with no time', changeInputs({ weatherCondition: 'hail' })],
  ['an earlier start', moveTimerStart(START_AT - MINUTE_MS)],
])('the undo of %s adds time, so it waits for a confirmation', (_name, action) => {
  const store = createStoreWithTimer();
  const expectedHoldover = store.getHoldover();
  store.dispatch(action);

  store.dispatch(store.getNotice().undoAction);
  expect(store.getHoldover()).not.toEqual(expectedHoldover);

  store.dispatch(holdoverRestored(store.getStatus().pendingUndo));
  expect(store.getHoldover()).toEqual(expectedHoldover);
});

test('the undo of Stop schedules both alerts again', async () => {
  const store = createStoreWithTimer();
  store.dispatch(stopTimer('takeoff'));
  await jest.advanceTimersByTimeAsync(0);

  store.dispatch(store.getNotice().undoAction);
  await jest.advanceTimersByTimeAsync(0);

  expect(await store.notificationGateway.listScheduled()).toHaveLength(2);
});

test.each([
  ['new weather', changeInputs({ weatherCondition: 'hail' })],
  ['a new timer', startTimer(START_AT)],
])('%s withdraws the undo of Stop', (_name, action) => {
  const store = createStoreWithTimer();
  store.dispatch(stopTimer('takeoff'));

  store.dispatch(action);

  expect(store.getNotice()).toBeNull();
});

test('a repeated selection keeps the undo of the first', () => {
  const store = createStoreWithTimer();
  store.dispatch(changeInputs({ fluidType: 2 }));
  const expectedNotice = store.getNotice();

  store.dispatch(changeInputs({ fluidType: 2 }));

  expect(store.getNotice()).toBe(expectedNotice);
});
