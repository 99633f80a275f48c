import * as fc from 'fast-check';
import {
  getNextZonedInstant,
  getPreviousZonedInstant,
  getZonedDate,
  getZonedInstant,
  getZoneOffsetMinutes,
  getZoneShiftMinutes,
  isTimeZone,
} from '../../../domain/time/timeZones.js';

const PARIS = 'Europe/Paris';

test.each([
  ['Europe/Paris', '2027-03-28T00:59:59Z', 60],
  ['Europe/Paris', '2027-03-28T01:00:00Z', 120],
  ['Europe/Paris', '2027-01-11T23:30:00Z', 60],
  ['America/St_Johns', '2027-01-01T01:00:00Z', -210],
  ['UTC', '2027-01-12T06:00:00Z', 0],
])('the offset of %s at %s is %i minutes', (timeZone, instantText, expectedMinutes) => {
  expect(getZoneOffsetMinutes(timeZone, Date.parse(instantText))).toBe(expectedMinutes);
});

test('the cached date equals that of Intl in any zone', () => {
  const zones = fc.constantFrom(PARIS, 'Africa/Casablanca', 'America/Santiago', 'Pacific/Chatham');
  const instants = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2030, 0) });

  fc.assert(
    fc.property(zones, instants, (timeZone, instant) => {
      const expectedDate = new Date(instant).toLocaleDateString('sv', { timeZone });
      expect(getZonedDate(instant, timeZone)).toBe(expectedDate);
    }),
    { seed: 1 },
  );
});

test.each([
  ['an ordinary time', '2027-07-01', '2027-07-01T00:30:00Z'],
  ['a repeated time as its first occurrence', '2027-10-31', '2027-10-31T00:30:00Z'],
  ['a skipped time at the earlier offset', '2027-03-28', '2027-03-28T01:30:00Z'],
])('dates %s', (_description, date, expectedText) => {
  expect(getZonedInstant(date, 150, PARIS)).toBe(Date.parse(expectedText));
});

test('the next clock time follows the end of summer time', () => {
  const anchorAt = Date.parse('2027-10-30T20:00:00Z');

  expect(getNextZonedInstant(anchorAt, 510, PARIS)).toBe(Date.parse('2027-10-31T07:30:00Z'));
});

test('the next clock time can be the second occurrence of a repeated time', () => {
  const anchorAt = Date.parse('2027-10-31T00:45:00Z');

  expect(getNextZonedInstant(anchorAt, 150, PARIS)).toBe(Date.parse('2027-10-31T01:30:00Z'));
});

test('the previous clock time precedes the start of summer time', () => {
  const anchorAt = Date.parse('2027-03-28T04:00:00Z');

  expect(getPreviousZonedInstant(anchorAt, 1380, PARIS)).toBe(Date.parse('2027-03-27T22:00:00Z'));
});

test('measures a shift across the date line the shorter way round', () => {
  expect(getZoneShiftMinutes('Pacific/Auckland', 'Pacific/Rarotonga', Date.UTC(2027, 0))).toBe(60);
});

test.each(['Europe/Atlantis', '', null, undefined])('%j is no time zone', (value) => {
  expect(isTimeZone(value)).toBe(false);
});
