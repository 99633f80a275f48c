import * as fc from 'fast-check';
import { evaluateInputs } from '../../../domain/holdover/evaluateInputs.js';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time/units.js';
import {
  changeInputs,
  clearStaleHoldover,
  markHold,
  startTimer,
  stopTimer,
} from '../../../store/holdover/holdoverThunks.js';
import { appForegrounded } from '../../../store/lifecycleActions.js';
import {
  FREEZING_RAIN_INPUTS,
  inputChangeArbitrary,
  inputsArbitrary,
  LAUNCH,
} from '../../domain/holdover/fixtures.js';
import { createHoldoverStore, createStoreWithTimer, START_AT } from './holdoverStore.js';

beforeEach(() => jest.useFakeTimers({ now: START_AT }));

test('no sequence of changes lengthens a running timer or exceeds the current published time', () => {
  const startableInputsArbitrary = inputsArbitrary.filter(
    (inputs) => !evaluateInputs(inputs).reason,
  );
  const property = fc.property(
    startableInputsArbitrary,
    fc.array(inputChangeArbitrary, { minLength: 1 }),
    (inputs, changeList) => {
      const { dispatch, getHoldover } = createStoreWithTimer({ inputs });
      for (const changes of changeList) {
        const previousLimits = getHoldover().timer.limits;
        dispatch(changeInputs(changes));

        const { startAt, limits } = getHoldover().timer;
        const result = evaluateInputs({
          ...getHoldover().inputs,
          confirmedOatC: getHoldover().inputs.oatC,
        });
        const bounds = result.reason === 'missingInput' ? previousLimits : result;
        expect(startAt).toBe(START_AT);
        for (const field of ['minMinutes', 'maxMinutes']) {
          expect(limits[field]).toBeLessThanOrEqual(previousLimits[field]);
          expect(limits[field]).toBeLessThanOrEqual(bounds[field] ?? 0);
        }
      }
    },
  );
  fc.assert(property, { seed: 2027, numRuns: 300 });
});

test('startTimer does nothing for inputs with no holdover time', () => {
  expect(createStoreWithTimer({ inputs: { oatC: -11 } }).getHoldover().timer).toBeNull();
});

test('a change that expires the timer plays one alert', () => {
  const { dispatch, haptics } = createStoreWithTimer();

  dispatch(changeInputs({ weatherCondition: 'heavySnow' }));
  dispatch(changeInputs({ weatherCondition: 'hail' }));

  expect(haptics.playAlert).toHaveBeenCalledTimes(1);
});

test.each([
  [HOUR_MS, { weatherCondition: 'lightFreezingRain', oatC: -3 }],
  [HOUR_MS + 1, { weatherCondition: null, oatC: null }],
])('stopTimer %d ms after the entry leaves %j', (ageMs, expectedConditions) => {
  const { dispatch, getHoldover } = createStoreWithTimer();
  jest.setSystemTime(START_AT + ageMs);

  dispatch(stopTimer('takeoff'));

  expect(getHoldover().inputs).toMatchObject(expectedConditions);
});

test('clearStaleHoldover keeps the conditions of a timer', () => {
  const { dispatch, getHoldover } = createStoreWithTimer();
  jest.setSystemTime(START_AT + 2 * HOUR_MS);

  dispatch(clearStaleHoldover());

  expect(getHoldover().inputs).toEqual(FREEZING_RAIN_INPUTS);
});

test('a new temperature does not renew the weather of an earlier departure', () => {
  const { dispatch, getHoldover } = createStoreWithTimer();
  jest.setSystemTime(START_AT + 3 * HOUR_MS);

  dispatch(changeInputs({ oatC: -6 }));

  expect(getHoldover().inputs).toMatchObject({ weatherCondition: null, oatC: -6 });
});

test.each([
  ['keeps', 12 * HOUR_MS, expect.any(Object)],
  ['clears', 12 * HOUR_MS + 1, undefined],
])('a return to the app %s a timer that expired %d ms ago', (_verb, ageMs, expectedLimits) => {
  const { dispatch, getHoldover } = createStoreWithTimer();
  jest.setSystemTime(START_AT + 30 * MINUTE_MS + ageMs);

  dispatch(appForegrounded());

  expect(getHoldover().timer?.limits).toEqual(expectedLimits);
});

test.each([
  [999, 1],
  [1000, 2],
])('two taps %d ms apart give a hold count of %d', (intervalMs, expectedCount) => {
  const { dispatch, getHoldover } = createStoreWithTimer();

  dispatch(markHold());
  jest.setSystemTime(START_AT + intervalMs);
  dispatch(markHold());

  expect(getHoldover().timer.holds).toHaveLength(expectedCount);
});

test('a start that is set after the weather has aged out is kept, and waits for new weather', () => {
  const { dispatch, getHoldover } = createHoldoverStore();
  dispatch(changeInputs(FREEZING_RAIN_INPUTS));
  jest.setSystemTime(START_AT + 61 * MINUTE_MS);

  dispatch(startTimer(START_AT + HOUR_MS));

  expect(getHoldover().timer).toMatchObject({ startAt: START_AT + HOUR_MS, limits: null });
});

test('a timer stays an allowance after the ice pellets have turned to snow', () => {
  const { dispatch, getHoldover } = createStoreWithTimer({
    inputs: { ...LAUNCH, weatherCondition: '-PL' },
  });

  dispatch(changeInputs({ weatherCondition: 'lightSnow' }));

  expect(getHoldover().timer.isAllowance).toBe(true);
});
