import { calculateColdCorrection } from '../../../domain/altitude/calculateColdCorrection.js';
import table from '../../fixtures/coldTemperatureTable.json' with { type: 'json' };

test.each(table.rows)(
  'matches the 14 published cells at $temperatureC °C',
  ({ temperatureC, correctionsFeet }) => {
    const corrections = table.heightsFeet.map((altitudeFeet) =>
      calculateColdCorrection({ elevationFeet: 0, temperatureC, altitudeFeet }),
    );

    expect(corrections.map(({ correctionFeet }) => correctionFeet)).toEqual(correctionsFeet);
  },
);

test('corrects only the height above an elevated aerodrome', () => {
  expect(
    calculateColdCorrection({ elevationFeet: 3206, temperatureC: -12, altitudeFeet: 6200 }),
  ).toEqual({
    correctionFeet: 240,
    correctedFeet: 6440,
    limitation: null,
  });
});

test.each([15, 16, 35])('adds nothing at sea level and %d °C', (temperatureC) => {
  const { correctionFeet } = calculateColdCorrection({
    elevationFeet: 0,
    temperatureC,
    altitudeFeet: 1000,
  });

  expect(correctionFeet).toBe(0);
});

test.each([
  [2000, 7000, null],
  [2000, 7010, 'heightAboveLimit'],
  [10_000, 11_000, null],
  [10_010, 11_000, 'elevationAboveLimit'],
  [2000, 200, 'belowAerodrome'],
])(
  'at an elevation of %d ft, %d ft has the limitation %s',
  (elevationFeet, altitudeFeet, expectedLimitation) => {
    const { limitation } = calculateColdCorrection({
      elevationFeet,
      temperatureC: -20,
      altitudeFeet,
    });

    expect(limitation).toBe(expectedLimitation);
  },
);

const VALID_INPUTS = { elevationFeet: 1907, temperatureC: -12, altitudeFeet: 5000 };

describe.each(Object.keys(VALID_INPUTS))('%s', (inputName) => {
  test.each([null, undefined, NaN, Infinity, '', '12'])('of %p is refused by name', (value) => {
    expect(() => calculateColdCorrection({ ...VALID_INPUTS, [inputName]: value })).toThrow(
      inputName,
    );
  });
});

test('a temperature below absolute zero is refused', () => {
  expect(() => calculateColdCorrection({ ...VALID_INPUTS, temperatureC: -300 })).toThrow(
    '"invalidNumber"',
  );
});
