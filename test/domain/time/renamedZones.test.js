import { getZoneOffsetMinutes } from '../../../domain/time/timeZones.js';

// iOS lists only the old name of the first zone, and Android before 2022 that of the second.
const UNLISTED_ZONES = ['Asia/Kolkata', 'Europe/Kyiv', 'America/Godthab'];

beforeAll(() => {
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (UNLISTED_ZONES.includes(options.timeZone)) throw new RangeError('Invalid timeZone');
    return new DateTimeFormat(locale, options);
  });
});

test.each([
  ['Asia/Kolkata', 330],
  ['Europe/Kyiv', 120],
  ['America/Godthab', -120],
])('%s has its offset on a device that lists it under another name', (timeZone, offsetMinutes) => {
  expect(getZoneOffsetMinutes(timeZone, Date.parse('2027-01-12'))).toBe(offsetMinutes);
});
