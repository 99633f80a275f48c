// Expected values are read from the FAA Holdover Time Guidelines, Winter 2026-2027.
import { lookUpHoldover } from '../../../domain/holdover/lookUpHoldover.js';
import { formatDuration } from '../../../domain/time/formatTime.js';
import { AEROCLEAR, FAA, FREEZING_RAIN_INPUTS, LAUNCH, TC } from './fixtures.js';

const lookUpResult = (overrides, guidelines = FAA) =>
  lookUpHoldover(guidelines, { ...FREEZING_RAIN_INPUTS, ...overrides });

/** Returns the cell as the publication prints it, or the reason. */
function lookUpCell(overrides, guidelines) {
  const { reason, minMinutes, maxMinutes } = lookUpResult(overrides, guidelines);
  return reason ?? `${formatDuration(minMinutes)} - ${formatDuration(maxMinutes)}`;
}

describe('temperature bands', () => {
  test.each([
    [30, -3, '1:50 - 2:15'],
    [-3.1, -8, '1:35 - 2:00'],
    [-8.1, -14, '1:25 - 1:50'],
    [-14.1, -18, '0:30 - 0:45'],
    [-18.1, -25, '0:10 - 0:20'],
    [-25.1, -50, '0:07 - 0:10'],
  ])('Table 20, very light snow, at %d and %d °C is %s', (warmC, coldC, expectedCell) => {
    expect(lookUpCell({ weatherCondition: 'veryLightSnow', oatC: warmC })).toBe(expectedCell);
    expect(lookUpCell({ weatherCondition: 'veryLightSnow', oatC: coldC })).toBe(expectedCell);
  });

  test.each([
    [30, -3, '0:11 - 0:17'],
    [-4, -6, '0:08 - 0:13'],
    [-7, -10, '0:06 - 0:10'],
    [-11, -50, '0:05 - 0:09'],
  ])('Table 2, freezing fog, at %d and %d °C is %s', (warmC, coldC, expectedCell) => {
    const query = { fluidType: 1, surface: 'aluminum', weatherCondition: 'freezingFog' };
    expect(lookUpCell({ ...query, oatC: warmC })).toBe(expectedCell);
    expect(lookUpCell({ ...query, oatC: coldC })).toBe(expectedCell);
  });

  test.each([
    [30, -3, '12:00 - 12:00'],
    [-4, -10, '10:00 - 10:00'],
    [-11, -21, '6:00 - 6:00'],
    [-22, -25, '4:00 - 4:00'],
    [-26, -50, 'emptyCell'],
  ])('Table 1, Type IV frost, at %d and %d °C is %s', (warmC, coldC, expectedCell) => {
    expect(lookUpCell({ weatherCondition: 'activeFrost', oatC: warmC })).toBe(expectedCell);
    expect(lookUpCell({ weatherCondition: 'activeFrost', oatC: coldC })).toBe(expectedCell);
  });

  test.each([
    [75, -3, '0:30 - 0:50'],
    [50, -3, '0:09 - 0:20'],
    [50, -4, 'emptyCell'],
  ])(
    'Table 20, light freezing rain, dilution %d at %d °C is %s',
    (dilution, oatC, expectedCell) => {
      expect(lookUpCell({ dilution, oatC })).toBe(expectedCell);
    },
  );
});

describe('cell limits', () => {
  test.each([
    ['lightFreezingRain', -10, '0:15 - 0:25'],
    ['lightFreezingRain', -11, 'outsideCellLimit'],
    ['freezingDrizzle', -10, '0:25 - 1:00'],
    ['freezingDrizzle', -11, 'outsideCellLimit'],
    ['lightSnowWithRain', -10, '0:15 - 0:25'],
    ['lightSnowWithRain', -11, 'outsideCellLimit'],
    ['rainOnColdSoakedWing', 1, '0:08 - 1:05'],
    ['rainOnColdSoakedWing', 0, 'outsideCellLimit'],
    ['moderateSnowWithRain', 1, '0:06 - 0:06'],
    ['moderateSnowWithRain', 0, 'outsideCellLimit'],
  ])('Table 20, %s at %d °C is %s', (weatherCondition, oatC, expectedCell) => {
    expect(lookUpCell({ weatherCondition, oatC })).toBe(expectedCell);
  });

  test('treats the 0:00 - 0:00 cell of Table 4 as no time', () => {
    const query = { fluidType: 2, weatherCondition: 'snowWithFreezingFog', oatC: -26 };
    expect(lookUpCell(query)).toBe('emptyCell');
  });
});

describe('Appendix A', () => {
  test.each([
    ['lightFreezingRain', -3, '0:11 - 0:23'],
    ['lightFreezingRain', -4, '0:15 - 0:19'],
    ['lightFreezingRain', -10, '0:11 - 0:19'],
    ['lightFreezingRain', -11, 'outsideCellLimit'],
    ['freezingFog', -3, '0:57 - 1:43'],
    ['rainOnColdSoakedWing', 0, 'outsideCellLimit'],
  ])('Table ADJ-20, %s at %d °C is %s', (weatherCondition, oatC, expectedCell) => {
    expect(lookUpCell({ flapsDeployed: true, weatherCondition, oatC })).toBe(expectedCell);
  });
});

describe('LOUT', () => {
  test.each([
    [LAUNCH, -28.5, '0:30 - 0:50'],
    [{ ...LAUNCH, dilution: 75 }, -14, '0:40 - 1:20'],
    [{ ...AEROCLEAR, rampTestSpeed: 'low' }, -16, '0:40 - 1:45'],
    [{ ...AEROCLEAR, rampTestSpeed: 'middle' }, -20.5, '0:40 - 1:45'],
    [{ ...AEROCLEAR, rampTestSpeed: 'high' }, -35, '0:25 - 1:00'],
  ])('%j has a freezing fog time down to %d °C only', (fluid, loutC, expectedCell) => {
    const query = { ...fluid, weatherCondition: 'freezingFog' };
    expect(lookUpCell({ ...query, oatC: loutC })).toBe(expectedCell);
    expect(lookUpResult({ ...query, oatC: loutC - 0.5 })).toMatchObject({
      reason: 'belowLout',
      loutC,
    });
  });

  test('applies the LOUT of a brand to the shared frost table', () => {
    expect(lookUpCell({ ...AEROCLEAR, weatherCondition: 'activeFrost', oatC: -17 })).toBe(
      'belowLout',
    );
  });

  test.each([
    [4, -23, undefined],
    [4, -24, -23],
    [1, -12, undefined],
    [1, -13, -12.5],
  ])('generic type %d at %d °C has warmestLoutC %s', (fluidType, oatC, expectedLoutC) => {
    const result = lookUpResult({ fluidType, weatherCondition: 'freezingFog', oatC });
    expect(result.warmestLoutC).toBe(expectedLoutC);
  });
});

describe('table selection', () => {
  test.each([
    [{}, '20'],
    [{ flapsDeployed: true }, 'ADJ-20'],
    [LAUNCH, '33'],
    [{ ...LAUNCH, weatherCondition: 'activeFrost' }, '1'],
    [{ fluidType: 1, surface: 'aluminum' }, '2'],
    [{ fluidType: 1, surface: undefined }, '3'],
    [{ ...AEROCLEAR, rampTestSpeed: undefined }, '17'],
    [{ ...AEROCLEAR, rampTestSpeed: 'high' }, '19'],
  ])('%j selects Table %s', (query, expectedTableNumber) => {
    expect(lookUpResult(query).tableNumber).toBe(expectedTableNumber);
  });

  test('each of the 45 brands has a time from a table of its own', () => {
    const results = FAA.fluids.map(({ id, fluidType }) => lookUpResult({ fluidId: id, fluidType }));
    const tableNumbers = results
      .filter(({ reason }) => !reason)
      .map(({ tableNumber }) => tableNumber);
    expect(new Set(tableNumbers).size).toBe(45);
  });

  test.each(['veryLightSnow', 'lightSnow', 'moderateSnow'])(
    'reads %s from the single snow column of Table 4',
    (weatherCondition) => {
      expect(lookUpCell({ fluidType: 2, weatherCondition })).toBe('0:30 - 0:55');
    },
  );

  test.each([
    [{ weatherCondition: 'heavySnow' }, 'weatherNotCovered'],
    [{ weatherCondition: 'heavySnow', fluidType: 2 }, 'weatherNotCovered'],
    [{ weatherCondition: 'moderateFreezingRain' }, 'weatherNotCovered'],
    [{ weatherCondition: 'hail' }, 'weatherNotCovered'],
    [{ ...LAUNCH, weatherCondition: '-PL' }, 'weatherNotCovered'],
    [{ fluidType: 3 }, 'brandRequired'],
    [{ fluidType: 3, weatherCondition: 'activeFrost' }, 'brandRequired'],
    [{ fluidId: 'abax-ecowing-ad-49', dilution: 75 }, 'dilutionNotListed'],
    [{ ...AEROCLEAR, dilution: 75, weatherCondition: 'activeFrost' }, 'dilutionNotListed'],
    [{ fluidId: 'unlisted', weatherCondition: 'activeFrost' }, 'unknownFluid'],
    [{ ...LAUNCH, fluidType: 2 }, 'unknownFluid'],
    [{ oatC: null }, 'missingInput'],
    [{ weatherCondition: null }, 'missingInput'],
  ])('%j has no time: %s', (query, expectedReason) => {
    expect(lookUpCell(query)).toBe(expectedReason);
  });
});

describe('Transport Canada', () => {
  test('caps snow at 120 minutes', () => {
    expect(lookUpCell({ ...LAUNCH, weatherCondition: 'lightSnow' }, TC)).toBe('1:45 - 2:00');
  });

  test('flags a cell that is limited to the FAA value', () => {
    expect(lookUpResult({ fluidType: 1 }, TC)).toMatchObject({
      minMinutes: 2,
      maxMinutes: 5,
      isLimitedToFaa: true,
    });
  });
});
