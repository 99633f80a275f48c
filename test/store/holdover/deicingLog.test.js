import { listOutcomes } from '../../../domain/holdover/deicingLog.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time/units.js';
import { changeInputs, markHold, stopTimer } from '../../../store/holdover/holdoverThunks.js';
import { appForegrounded } from '../../../store/lifecycleActions.js';
import { LAUNCH } from '../../domain/holdover/fixtures.js';
import { createStoreWithTimer, START_AT } from './holdoverStore.js';

beforeEach(() => jest.useFakeTimers({ now: START_AT }));

test('Stop logs the fluid, start, weather changes, holds, table and outcome', () => {
  const { dispatch, getLog } = createStoreWithTimer({ inputs: { ...LAUNCH, dilution: 75 } });
  const changedAt = START_AT + 5 * MINUTE_MS;
  jest.setSystemTime(changedAt);
  dispatch(changeInputs({ weatherCondition: 'moderateSnow' }));
  dispatch(markHold());

  dispatch(stopTimer('takeoff'));

  expect(getLog()).toMatchObject([
    {
      startAt: START_AT,
      holds: [changedAt],
      outcome: 'takeoff',
      records: [
        {
          recordedAt: START_AT,
          fluidName: 'Safewing MP IV LAUNCH',
          season: '2026-27',
          tableNumber: '33',
          inputs: { dilution: 75, weatherCondition: 'lightFreezingRain' },
        },
        { recordedAt: changedAt, inputs: { weatherCondition: 'moderateSnow' } },
      ],
    },
  ]);
});

test('the undo of Stop removes the entry', () => {
  const { dispatch, getLog, getNotice } = createStoreWithTimer();
  dispatch(stopTimer('takeoff'));

  dispatch(getNotice().undoAction);

  expect(getLog()).toEqual([]);
});

test('a timer that nobody stops is logged when it clears', () => {
  const { dispatch, getLog } = createStoreWithTimer();
  jest.setSystemTime(START_AT + DAY_MS);

  dispatch(appForegrounded());

  expect(getLog()).toMatchObject([{ outcome: 'notStopped' }]);
});

test.each([
  [{}, ['takeoffBeforeExpiry', 'takeoffAfterCheck']],
  [{ authority: 'TC', fluidType: 1 }, ['takeoffBeforeExpiry']],
  [{ ...LAUNCH, weatherCondition: '-PL' }, ['takeoffBeforeExpiry', 'takeoffAfterPrecipitation']],
])('after expiry, %j has the takeoff outcomes %j', (inputs, expectedOutcomes) => {
  const holdover = createStoreWithTimer({ inputs }).getHoldover();

  expect(listOutcomes(holdover, START_AT + 2 * HOUR_MS)).toEqual([
    ...expectedOutcomes,
    'newTreatment',
    'noTakeoff',
  ]);
});

test('the weather of the next departure does not alter a treatment that nobody stopped', () => {
  const { dispatch, getLog } = createStoreWithTimer();
  jest.setSystemTime(START_AT + 2 * HOUR_MS);

  dispatch(changeInputs({ weatherCondition: 'heavySnow' }));

  expect(getLog()).toMatchObject([
    { limits: { minMinutes: 15, maxMinutes: 30 }, records: [{ recordedAt: START_AT }] },
  ]);
});

test('a mistaken entry that expires a long timer can still be changed back', () => {
  const { dispatch, getLog } = createStoreWithTimer({
    inputs: { weatherCondition: 'activeFrost' },
  });
  jest.setSystemTime(START_AT + 2 * HOUR_MS);
  dispatch(changeInputs({ weatherCondition: 'hail' }));

  dispatch(changeInputs({ weatherCondition: 'activeFrost' }));

  expect(getLog()).toEqual([]);
});
