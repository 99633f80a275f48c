import { selectHomeBaseOffsetMinutes } from '../../../store/ftl/dutySlice.js';

test.each([
  ['2027-01-12T08:00Z', 60],
  ['2027-07-12T08:00Z', 120],
])(
  'a Paris home base for a report at %s has an offset of %i minutes',
  (reportText, expectedMinutes) => {
    const duty = {
      current: { reportAt: Date.parse(reportText) },
      homeBaseTimeZone: 'Europe/Paris',
    };

    expect(selectHomeBaseOffsetMinutes({ duty })).toBe(expectedMinutes);
  },
);
