import {
  buildHoldoverPayload,
  readHoldoverPayload,
} from '../../../domain/share/holdoverPayload.js';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time/units.js';
import {
  acceptSharedHoldover,
  changeConditions,
  changeInputs,
  markHold,
  moveTimerStart,
  stopTimer,
} from '../../../store/holdover/holdoverThunks.js';
import { createConditions, createMetarChange, SNOW_METAR } from '../../domain/holdover/fixtures.js';
import { copyAsJson } from '../../domain/share/fixtures.js';
import { createHoldoverStore, createStoreWithTimer, START_AT } from './holdoverStore.js';

beforeEach(() => jest.useFakeTimers({ now: START_AT }));

function shareHoldover(sender, receiver = createHoldoverStore()) {
  const payload = copyAsJson(buildHoldoverPayload(sender.getHoldover(), Date.now()));
  receiver.dispatch(acceptSharedHoldover(readHoldoverPayload(payload, Date.now()).share));
  return receiver;
}

/** Accepts a timer without limits, as the companion app sends it, unless `timerFields` has some. */
function acceptTimer(inputs, timerFields) {
  const store = createHoldoverStore();
  const timer = { startAt: START_AT, holds: [], limits: null, isAllowance: false, ...timerFields };
  store.dispatch(acceptSharedHoldover({ ...createConditions(inputs), timer }));
  return store;
}

test.each([
  ['the visibility table', { snowVisibility: { period: 'night', maxVisibilityM: 1400 } }],
  ['a METAR', createMetarChange(SNOW_METAR.replace('M04/M05', 'M01/M02'))],
])('snow from %s expires both timers at 0 °C', (_source, change) => {
  const sender = createStoreWithTimer({ inputs: { oatC: -1, weatherCondition: 'lightSnow' } });
  sender.dispatch(changeConditions(change));

  for (const { dispatch, getHoldover } of [sender, shareHoldover(sender)]) {
    dispatch(changeInputs({ oatC: 0 }));
    expect(getHoldover().timer.limits).toEqual({ minMinutes: 0, maxMinutes: 0 });
  }
});

test('received weather keeps its age', () => {
  const sender = createStoreWithTimer();
  jest.setSystemTime(START_AT + 50 * MINUTE_MS);

  expect(shareHoldover(sender).getHoldover().enteredAtByInput).toEqual({
    oatC: START_AT,
    weatherCondition: START_AT,
  });
});

test('a share of another treatment logs the own one as replaced', () => {
  const sender = createStoreWithTimer();
  sender.dispatch(moveTimerStart(START_AT - 10 * MINUTE_MS));

  expect(shareHoldover(sender, createStoreWithTimer()).getLog()).toMatchObject([
    { outcome: 'replaced' },
  ]);
});

test('a share of the same treatment continues its records', () => {
  const receiver = shareHoldover(createStoreWithTimer(), createStoreWithTimer());

  expect(receiver.getHoldover().timer.records).toMatchObject([
    { kind: 'entry' },
    { kind: 'share' },
  ]);
  expect(receiver.getLog()).toEqual([]);
});

test('repeated shares of the same treatment keep the holds of both pilots once', () => {
  const sender = createStoreWithTimer();
  const receiver = createStoreWithTimer();
  receiver.dispatch(markHold());
  jest.setSystemTime(START_AT + MINUTE_MS);
  sender.dispatch(markHold());

  shareHoldover(sender, receiver);
  shareHoldover(sender, receiver);

  expect(receiver.getHoldover().timer.holds).toEqual([START_AT, START_AT + MINUTE_MS]);
});

test('a share without a timer stops the own one', () => {
  const sender = createStoreWithTimer();
  sender.dispatch(stopTimer('noTakeoff'));

  expect(shareHoldover(sender, createStoreWithTimer()).getHoldover().timer).toBeNull();
});

test('a future start is limited to the current time', () => {
  expect(acceptTimer({}, { startAt: START_AT + HOUR_MS }).getHoldover().timer.startAt).toBe(
    START_AT,
  );
});

test.each([
  { weatherCondition: null },
  { fluidType: null },
  { dilution: null },
  { fluidType: 1, surface: null },
  { oatC: 14 },
])('the timer keeps the start without limits for %j', (inputs) => {
  expect(acceptTimer(inputs).getHoldover().timer).toMatchObject({
    startAt: START_AT,
    limits: null,
  });
});

test('the limits are set when the missing input is selected', () => {
  const { dispatch, getHoldover } = acceptTimer({ weatherCondition: null });

  dispatch(changeInputs({ weatherCondition: 'moderateSnow' }));

  expect(getHoldover().timer.limits).toEqual({ minMinutes: 25, maxMinutes: 55 });
});

test('each limit is the shorter of the shared and the published value', () => {
  const { getHoldover } = acceptTimer({}, { limits: { minMinutes: 11, maxMinutes: 90 } });

  expect(getHoldover().timer.limits).toEqual({ minMinutes: 11, maxMinutes: 30 });
});
