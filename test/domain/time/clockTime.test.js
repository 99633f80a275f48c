import { isOutOfClockRange, parseClockDigits } from '../../../domain/time/clockTime.js';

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

test.each([
  ['87', false],
  ['171', false],
  ['875', true],
  ['2460', true],
])('isOutOfClockRange("%s") is %s', (digits, expectedResult) => {
  expect(isOutOfClockRange(digits)).toBe(expectedResult);
});
