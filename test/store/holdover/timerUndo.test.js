import {
  changeInputs,
  recalculateTimer,
  startTimer,
  stopTimer,
} from '../../../store/holdover/holdoverThunks.js';
import { createStoreWithTimer, START_AT } from './holdoverStore.js';

beforeEach(() => jest.useFakeTimers({ now: START_AT }));

test.each([
  ['Stop', stopTimer()],
  ['Recalculate', recalculateTimer()],
])('the undo of %s restores the timer with its shortened limits', (_name, action) => {
  const store = createStoreWithTimer({ inputs: { flapsDeployed: true } });
  store.dispatch(changeInputs({ flapsDeployed: false }));
  const expectedTimer = store.getHoldover().timer;
  store.dispatch(action);

  store.dispatch(store.getNotice().undoAction);

  expect(store.getHoldover().timer).toEqual(expectedTimer);
});

test('the undo of Stop schedules both alerts again', async () => {
  const store = createStoreWithTimer();
  store.dispatch(stopTimer());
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
  store.dispatch(stopTimer());

  store.dispatch(action);

  expect(store.getNotice()).toBeNull();
});
