import {
  applyConditionChange,
  findMetarFailure,
} from '../../../domain/holdover/conditionChanges.js';
import { listStaleInputs } from '../../../domain/holdover/conditions.js';
import { evaluateInputs } from '../../../domain/holdover/evaluateInputs.js';
import { parseMetar } from '../../../domain/holdover/metar/findMetars.js';
import { getObservedAt } from '../../../domain/holdover/metar/getObservedAt.js';
import { MINUTE_MS } from '../../../domain/time/units.js';
import {
  createConditions,
  createMetarChange,
  FREEZING_RAIN_INPUTS,
  LAUNCH,
  SNOW_METAR,
} from './fixtures.js';

const NOW = Date.parse('2027-01-12T06:00Z');

const applyChanges = (...changes) =>
  changes.reduce(
    (conditions, change) => applyConditionChange(conditions, change, NOW),
    createConditions(),
  );

const createReport = (time, dateLine = '') =>
  parseMetar(`${dateLine} ${SNOW_METAR.replace('120550', time)}`);

test('a METAR sets the temperature and the weather', () => {
  expect(applyChanges(createMetarChange(SNOW_METAR)).inputs).toMatchObject({
    oatC: -4,
    weatherCondition: 'moderateSnow',
  });
});

test('a METAR without guidance removes the earlier weather', () => {
  const change = createMetarChange(SNOW_METAR.replace('-SN', 'UP'));

  expect(applyChanges(change).inputs.weatherCondition).toBeNull();
});

test('a METAR without a temperature uses the entered one', () => {
  const change = createMetarChange(SNOW_METAR.replace('M04/M05', '/////'));

  expect(applyChanges({ inputs: { oatC: 0 } }, change).inputs.weatherCondition).toBe('heavySnow');
});

test.each([{ inputs: { oatC: 0 } }, { inputs: { authority: 'TC' } }])(
  'snow in a reported mixture becomes heavy after %j',
  (change) => {
    const metarChange = createMetarChange(SNOW_METAR.replace('BR', 'FZFG'));

    expect(applyChanges(metarChange, change).inputs.weatherCondition).toBe('heavySnow');
  },
);

test('nightfall changes the intensity of reported snow', () => {
  const metarChange = createMetarChange(SNOW_METAR.replace('1200', '1600'), 'day');

  expect(applyChanges(metarChange, { period: 'night' }).inputs.weatherCondition).toBe(
    'moderateSnow',
  );
});

test('a METAR is dropped once the pilot has replaced both its inputs', () => {
  const change = { inputs: { oatC: -6, weatherCondition: 'activeFrost' } };

  expect(applyChanges(createMetarChange(SNOW_METAR), change).metar).toBeNull();
});

test('the inputs of a METAR age from its observation, not from the paste', () => {
  const conditions = applyChanges(createMetarChange(SNOW_METAR.replace('0550', '0450')));

  expect(listStaleInputs(conditions, NOW + 5 * MINUTE_MS)).toEqual([]);
  expect(listStaleInputs(conditions, NOW + 6 * MINUTE_MS)).toEqual(['oatC', 'weatherCondition']);
});

test.each([
  ['312350', '2027-01-01T00:10Z', '2026-12-31T23:50Z'],
  ['310000', '2027-03-03T00:10Z', '2027-01-31T00:00Z'],
  ['120605', '2027-01-12T06:00Z', '2027-01-12T06:00Z'],
  ['120650', '2027-01-12T06:00Z', '2026-12-12T06:50Z'],
])('a report of %s read at %s was observed at %s', (time, nowText, expectedText) => {
  expect(getObservedAt(createReport(time), Date.parse(nowText))).toBe(Date.parse(expectedText));
});

test.each([
  ['120550', '2027/01/12 05:50', undefined],
  ['120550', '2026/12/12 05:50', 'metarTooOld'],
  ['120445', '', 'metarTooOld'],
  ['120446', '', undefined],
])('a report of %s under the date line "%s" gives %s', (time, dateLine, expectedCode) => {
  const report = createReport(time, dateLine);

  expect(findMetarFailure(createConditions(), { report }, NOW)?.code).toBe(expectedCode);
});

test.each([
  ['freezingFog', 14, 'implausibleTemperature'],
  ['lightSnow', 25, 'implausibleTemperature'],
  ['activeFrost', 4, 'implausibleTemperature'],
  ['lightSnow', 3, undefined],
  ['rainOnColdSoakedWing', 14, undefined],
])('%s at %d °C has the reason %s', (weatherCondition, oatC, expectedReason) => {
  expect(evaluateInputs(createConditions({ weatherCondition, oatC }).inputs).reason).toBe(
    expectedReason,
  );
});

test('the report of another airport can replace a newer one', () => {
  const conditions = applyChanges(createMetarChange(SNOW_METAR.replace('LOWW', 'LOWI')));

  expect(findMetarFailure(conditions, { report: createReport('120520') }, NOW)).toBeNull();
});

test('a new temperature needs its own confirmation', () => {
  const { inputs } = applyChanges(
    { inputs: { oatC: 5 } },
    { inputs: { confirmedOatC: 5 } },
    { inputs: { oatC: 14 } },
  );

  expect(evaluateInputs(inputs).reason).toBe('implausibleTemperature');
});

describe('an old report that the pilot confirms as current', () => {
  const metar = { report: createReport('120350'), period: 'night', isConfirmedCurrent: true };

  test('ages like an entry from the confirmation', () => {
    const conditions = applyChanges({ metar });

    expect(listStaleInputs(conditions, NOW + 60 * MINUTE_MS)).toEqual([]);
    expect(listStaleInputs(conditions, NOW + 61 * MINUTE_MS)).toEqual(['oatC', 'weatherCondition']);
  });

  test('cannot replace a current report of its airport', () => {
    const conditions = applyChanges(createMetarChange(SNOW_METAR));

    expect(findMetarFailure(conditions, metar, NOW)).toEqual({ code: 'metarSuperseded' });
  });
});

describe.each([null, undefined, NaN, Infinity, '-3'])('with oatC %p', (oatC) => {
  test.each(['freezingFog', '-PL'])('%s is a missing input', (weatherCondition) => {
    const inputs = { ...FREEZING_RAIN_INPUTS, ...LAUNCH, weatherCondition, oatC };

    expect(evaluateInputs(inputs)).toEqual({ reason: 'missingInput' });
  });

  test('a visibility gives no snow intensity', () => {
    const change = { inputs: { oatC }, snowVisibility: { period: 'night', maxVisibilityM: 1400 } };

    expect(applyChanges(change).inputs.weatherCondition).toBeNull();
  });
});
