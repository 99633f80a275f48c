import { DEFAULT_ALTITUDE_INPUTS } from '../../../domain/altitude/altitudeInputs.js';
import { calculateTrueAltitude } from '../../../domain/altitude/calculateTrueAltitude.js';
import { buildLevelTable, findNearestLevel } from '../../../domain/altitude/levelTable.js';

const buildTable = (inputs) => buildLevelTable({ ...DEFAULT_ALTITUDE_INPUTS, ...inputs });

test.each([
  { indicatedFeet: 35_000, isaDeviationC: 5, qnhHpa: 1003, expectedFeet: 35_530 },
  { indicatedFeet: 35_000, isaDeviationC: 0, qnhHpa: 1013, expectedFeet: 35_000 },
  { indicatedFeet: 10_000, isaDeviationC: 0, qnhHpa: 1023, expectedFeet: 10_270 },
  { indicatedFeet: 10_000, isaDeviationC: -20, qnhHpa: 1013, expectedFeet: 9254 },
])(
  'corrects $indicatedFeet ft at ISA $isaDeviationC and QNH $qnhHpa to $expectedFeet ft',
  ({ indicatedFeet, expectedFeet, ...conditions }) => {
    expect(calculateTrueAltitude(indicatedFeet, conditions)).toBe(expectedFeet);
  },
);

test('uses a constant 216.5 K above the tropopause', () => {
  expect(calculateTrueAltitude(43_300, { isaDeviationC: 10, qnhHpa: 1013 })).toBe(45_300);
});

test('lists 12,500 m as FL411 with RVSM under the default maximum', () => {
  expect(buildTable({ scale: 'metric' })).toContainEqual(
    expect.objectContaining({ metres: 12_500, flightLevel: 411, rvsm: true }),
  );
});

test('ends the metric table with 15,500 m westbound', () => {
  expect(buildTable({ scale: 'metric', maxAltitudeFeet: 51_000 })[0]).toMatchObject({
    metres: 15_500,
    feet: 50_900,
    direction: 'west',
  });
});

test('marks exactly FL290 to FL410 as RVSM', () => {
  const rvsmLevels = buildTable({ maxAltitudeFeet: 51_000 }).filter((level) => level.rvsm);

  expect(rvsmLevels.map((level) => level.flightLevel)).toEqual([
    410, 400, 390, 380, 370, 360, 350, 340, 330, 320, 310, 300, 290,
  ]);
});

test.each([
  ['icao', 390],
  ['metric', 381],
])('starts the %s table at FL%d when the maximum is 39,000 ft', (scale, expectedFlightLevel) => {
  expect(buildTable({ scale, maxAltitudeFeet: 39_000 })[0].flightLevel).toBe(expectedFlightLevel);
});

test('finds the nearest level by its true altitude', () => {
  const levels = buildTable({ isaDeviationC: 5, qnhHpa: 1003 });

  expect(findNearestLevel(levels, 36_800).flightLevel).toBe(360);
});

test('finds no nearest level above the table', () => {
  expect(findNearestLevel(buildTable({ maxAltitudeFeet: 25_000 }), 36_000)).toBeUndefined();
});

test('a missing ISA deviation gives no true altitude', () => {
  expect(() => calculateTrueAltitude(5000, { isaDeviationC: null, qnhHpa: 1013 })).toThrow(
    'isaDeviationC',
  );
});
