import {
  getStartOfDay,
  isOutOfClockRange,
  parseClockDigits,
} from '../../../domain/time/clockTime.js';

test.each([
  ['815', 495],
  ['0815', 495],
  ['5', 5],
  ['2359', 1439],
  ['2400', null],
  ['2460', null],
  ['860', null],
  ['', null],
])('parses the digits %p as %p', (digits, expectedMinutes) => {
  expect(parseClockDigits(digits)).toBe(expectedMinutes);
});

test('starts the day at midnight of the given offset', () => {
  expect(getStartOfDay(Date.parse('2027-01-12T02:00Z'), -210)).toBe(
    Date.parse('2027-01-11T00:00-03:30'),
  );
});

test.each([
  ['87', false],
  ['171', false],
  ['875', true],
  ['2460', true],
])('isOutOfClockRange("%s") is %s', (digits, expectedResult) => {
  expect(isOutOfClockRange(digits)).toBe(expectedResult);
});
