// Expected values are read from the FAA Holdover Time Guidelines, Winter 2026-2027.
import { lookUpAllowance } from '../../../domain/holdover/lookUpAllowance.js';
import { ICE_PELLET_CONDITIONS } from '../../../domain/holdover/weatherConditions.js';
import { AEROCLEAR, FAA, FREEZING_RAIN_INPUTS, LAUNCH } from './fixtures.js';

const lookUpResult = (overrides) =>
  lookUpAllowance(FAA, {
    ...FREEZING_RAIN_INPUTS,
    ...LAUNCH,
    weatherCondition: '-PL',
    ...overrides,
  });

test.each([
  ['-PL', -5, 50],
  ['-PL', -6, 30],
  ['-PL', -16, 30],
  ['-PL', -17, 20],
  ['-PL', -22, 20],
  ['-PL', -23, undefined],
  ['-PLRA', 1, 25],
  ['-PLRA', 0, undefined],
  ['-PLFZRA', 1, undefined],
  ['-PLFZRA', 0, 25],
  ['-PLFZRA', -10, 10],
  ['-PLFZRA', -11, undefined],
])('Table 56, %s at %d °C has minutes %s', (weatherCondition, oatC, expectedMinutes) => {
  expect(lookUpResult({ weatherCondition, oatC }).minutes).toBe(expectedMinutes);
});

test.each([
  [AEROCLEAR, '54', 10],
  [{ fluidId: 'allclear-clearwing-eg' }, '55', 70],
  [{ flapsDeployed: true }, 'ADJ-55', 38],
])('%j reads Table %s', (query, tableNumber, minutes) => {
  expect(lookUpResult(query)).toMatchObject({ tableNumber, minutes });
});

test.each([
  [-10, 100],
  [-11, 115],
])('a PG fluid at %d °C needs a rotation speed of %d kt', (oatC, expectedSpeedKt) => {
  expect(lookUpResult({ oatC }).minRotationSpeedKt).toBe(expectedSpeedKt);
});

test.each([
  ['-PLSN', false],
  ['-PLFZDZ', true],
  ['-PLFZRASN', true],
])('%s has forbidsOatDecrease %s', (weatherCondition, expectedValue) => {
  expect(lookUpResult({ weatherCondition }).forbidsOatDecrease).toBe(expectedValue);
});

test.each([
  [{ dilution: 75 }, 'fluidNotEligible'],
  [{ fluidType: 2, fluidId: 'kilfrost-abc-k-plus' }, 'fluidNotEligible'],
  [{ fluidId: null }, 'brandRequired'],
  [{ fluidId: 'lnt-solutions-p450' }, 'fluidNotValidated'],
  [{ ...AEROCLEAR, weatherCondition: 'PLSN' }, 'emptyCell'],
  [{ oatC: null }, 'emptyCell'],
])('%j has no allowance time: %s', (query, expectedReason) => {
  expect(lookUpResult(query).reason).toBe(expectedReason);
});

test('ICE_PELLET_CONDITIONS lists the rows of Table 55', () => {
  const { rows } = FAA.allowanceTables.find(({ tableNumber }) => tableNumber === '55');
  expect(ICE_PELLET_CONDITIONS.map(({ id }) => id)).toEqual(rows.map((row) => row.metarCodes[0]));
});
