import { formatAltitude, formatFlightLevel } from '../../../domain/altitude/altitudeUnits.js';

test.each([
  [35_530, '35,530'],
  [999.6, '1,000'],
  [-1240, '−1,240'],
  [-0.2, '0'],
])('formats the altitude %d as %s', (altitude, expectedText) => {
  expect(formatAltitude(altitude)).toBe(expectedText);
});

test('pads a flight level to three digits', () => {
  expect(formatFlightLevel(90)).toBe('FL090');
});
