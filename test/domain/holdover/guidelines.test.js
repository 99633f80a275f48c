import { isSeasonOutOfDate } from '../../../domain/holdover/guidelines.js';

test.each([
  ['2027-07-31T23:59:59Z', false],
  ['2027-08-01T00:00:00Z', true],
])('at %s isSeasonOutOfDate is %s for 2026-27', (isoTime, expectedValue) => {
  expect(isSeasonOutOfDate('2026-27', Date.parse(isoTime))).toBe(expectedValue);
});
