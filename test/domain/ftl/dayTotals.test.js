import { findDayTotalFailure, listEditedTotals } from '../../../domain/ftl/dayTotals.js';
import { buildDayTotal, buildDuty, listViolations, parseTime } from '../../fixtures/ftlDuties.js';

test.each([495, 465])(
  'too little rest stays a finding when the day before becomes %i minutes',
  (dutyMinutes) => {
    const rest = { startAt: parseTime('20:30-1'), earliestReportAt: parseTime('08:30') };
    const savedTotal = buildDayTotal(-1, { rest });

    const dayTotals = listEditedTotals({ ...savedTotal, dutyMinutes }, [savedTotal]);

    expect(listViolations([buildDuty()], { dayTotals })).toEqual([['minimumRest']]);
  },
);

test.each([
  [{ dutyMinutes: 0 }, 'dutyTimeMissing'],
  [{ flightMinutes: 481 }, 'flightExceedsDuty'],
  [{ dutyMinutes: 961 }, 'dayOverfilled'],
])('refuses a second total of a day with %o', (fields, expectedCode) => {
  const total = buildDayTotal(-1, { id: 'new', ...fields });

  expect(findDayTotalFailure(total, [buildDayTotal(-1)])).toEqual({ code: expectedCode });
});
