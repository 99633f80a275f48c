import { getZoneOffsetMinutes } from '../../../domain/time/timeZones.js';

test.each([
  ['Europe/Paris', '2027-03-28T00:59:59Z', 60],
  ['Europe/Paris', '2027-03-28T01:00:00Z', 120],
  ['Europe/Paris', '2027-01-11T23:30:00Z', 60],
  ['America/St_Johns', '2027-01-01T01:00:00Z', -210],
  ['UTC', '2027-01-12T06:00:00Z', 0],
])('the offset of %s at %s is %i minutes', (timeZone, instantText, expectedMinutes) => {
  expect(getZoneOffsetMinutes(timeZone, Date.parse(instantText))).toBe(expectedMinutes);
});
