import { calculateCumulativeTotals } from '../../../domain/ftl/cumulativeLimits.js';
import { createDutyRecords, findRecordError } from '../../../domain/ftl/history.js';
import {
  buildDuty,
  buildRecord,
  DUTY_DATE,
  evaluateWithDefaults,
  parseTime,
} from '../../fixtures/ftlDuties.js';

const calculateTotals = (history) => calculateCumulativeTotals({ date: DUTY_DATE, history });
const evaluateAfter = (history, fields) => evaluateWithDefaults(buildDuty(fields), { history });

function recordDuty(fields, context) {
  const duty = buildDuty(fields);
  return createDutyRecords(duty, evaluateWithDefaults(duty, context));
}

// The report is at 22:00 on the previous day at home base.
const FAR_EAST_REPORT = {
  report: '07:00',
  localOffsetMinutes: 540,
  acclimatisation: { type: 'local' },
};

describe('cumulative limits', () => {
  test('twenty duties of 9:32 in 28 days total 190:40 and breach', () => {
    const history = Array.from({ length: 20 }, (_, index) =>
      buildRecord(index + 2 * Math.floor(index / 5), { dutyMinutes: 572 }),
    );
    expect(calculateTotals(history)).toMatchObject({
      totalMinutes: { duty28Days: 190 * 60 + 40 },
      exceededLimits: ['duty28Days'],
    });
  });

  test('a total equal to the limit is legal', () => {
    const history = [0, 1, 2, 3, 4].map((dayCount) => buildRecord(dayCount, { dutyMinutes: 720 }));
    expect(calculateTotals(history).exceededLimits).toEqual([]);
  });

  test('a period that continues after the duty is checked', () => {
    const history = [0, -1, -2, -3, -6].map((dayCount) =>
      buildRecord(dayCount, { dutyMinutes: 721 }),
    );
    expect(calculateTotals(history).exceededLimits).toEqual(['duty7Days']);
  });

  test('12 months are this calendar month and the 11 before it', () => {
    const history = [
      buildRecord(0, { date: '2026-01-31', flightMinutes: 100 }),
      buildRecord(0, { date: '2026-02-01', flightMinutes: 60 }),
    ];
    expect(calculateTotals(history).totalMinutes.flight12CalendarMonths).toBe(60);
  });

  describe('after 55 hours in 5 days', () => {
    const history = [1, 2, 3, 4, 5].map((dayCount) => buildRecord(dayCount, { dutyMinutes: 660 }));

    test('a duty of 5:01 is red despite its margin', () => {
      expect(evaluateAfter(history, { sectorTimes: [['09:00', '12:31']] })).toMatchObject({
        status: 'red',
        violations: ['duty7Days'],
      });
    });

    test('a duty without sector times has the 7-day limit at risk', () => {
      expect(evaluateAfter(history)).toMatchObject({ violations: [], limitsAtRisk: ['duty7Days'] });
    });
  });

  test('a report east of home base does not shorten the 7 days', () => {
    const history = [3, 4, 5, 6, 7].map((dayCount) => buildRecord(dayCount, { dutyMinutes: 710 }));
    const fields = { ...FAR_EAST_REPORT, sectorTimes: [['08:00', '11:00']] };
    expect(evaluateAfter(history, fields).violations).toEqual(['duty7Days']);
  });

  test('the records of the current duty do not count twice', () => {
    const fields = { sectorTimes: [['09:00', '11:30']] };
    expect(evaluateAfter(recordDuty(fields), fields).cumulative.totalMinutes.duty7Days).toBe(240);
  });
});

describe('an extension', () => {
  const buildExtension = (dayCount, fields) =>
    buildRecord(dayCount, { hasExtension: true, ...fields });

  test('is rejected after two others in 7 days', () => {
    expect(evaluateAfter([buildExtension(2), buildExtension(6)]).extension.code).toBe(
      'extension_count_exceeded',
    );
  });

  test('is allowed when the first of two others is 7 days back', () => {
    expect(evaluateAfter([buildExtension(2), buildExtension(7)]).extension.code).toBeNull();
  });

  test('east of home base is rejected while two others are within 7 days at home base', () => {
    expect(
      evaluateAfter([buildExtension(4), buildExtension(7)], FAR_EAST_REPORT).extension.code,
    ).toBe('extension_count_exceeded');
  });

  test('across midnight counts once', () => {
    const history = [2, 3].map((dayCount) => buildExtension(dayCount, { dutyId: 'overnight' }));
    expect(evaluateAfter(history).input.otherExtensionCountIn7Days).toBe(1);
  });
});

describe('a night duty of 5 sectors', () => {
  const nightDuty = { report: '22:00', sectorTimes: [[], [], [], [], []] };

  test('is a violation directly after another night duty', () => {
    expect(evaluateAfter([buildRecord(0, { isNightDuty: true })], nightDuty).violations).toEqual([
      'consecutiveNightSectors',
    ]);
  });

  test('is legal when a day duty lies between', () => {
    expect(
      evaluateAfter([buildRecord(1, { isNightDuty: true }), buildRecord(0)], nightDuty).violations,
    ).toEqual([]);
  });

  test('is legal after two free nights', () => {
    expect(evaluateAfter([buildRecord(2, { isNightDuty: true })], nightDuty).violations).toEqual(
      [],
    );
  });

  test('makes the following night duty a violation', () => {
    const history = [buildRecord(0, { isNightDuty: true, sectorCount: 5 })];
    expect(evaluateAfter(history, { report: '22:00' }).violations).toEqual([
      'consecutiveNightSectors',
    ]);
  });
});

describe('a closed duty', () => {
  test('is divided at midnight at home base and includes post-flight duty', () => {
    expect(
      recordDuty(
        { report: '22:00', localOffsetMinutes: 60, sectorTimes: [['23:30', '01:10+1']] },
        { homeBaseTimeZone: 'Europe/Paris' },
      ),
    ).toMatchObject([
      { date: '2027-01-12', dutyMinutes: 120, flightMinutes: 30 },
      { date: '2027-01-13', dutyMinutes: 100, flightMinutes: 70 },
    ]);
  });

  test('counts a quarter of home standby', () => {
    const standby = { type: 'other', startAt: parseTime('04:00'), contactAt: null };
    expect(recordDuty({ standby, sectorTimes: [['09:00', '11:30']] })).toMatchObject([
      { dutyMinutes: 300 },
    ]);
  });

  test('records the time past the limit as discretion', () => {
    expect(recordDuty({ sectorTimes: [['09:00', '21:40']] })).toMatchObject([
      { discretionMinutes: 40 },
    ]);
  });
});

describe('a minimum rest from 17:30 to 05:30', () => {
  const history = recordDuty({ id: 'closed', sectorTimes: [['09:00', '17:00']] });

  test('makes a report at 05:29 red despite its margin', () => {
    const fields = { report: '05:29+1', sectorTimes: [['06:30+1', '08:00+1']] };
    expect(evaluateAfter(history, fields)).toMatchObject({
      status: 'red',
      violations: ['minimumRest'],
    });
  });

  test('allows a report at 05:30', () => {
    expect(evaluateAfter(history, { report: '05:30+1' }).violations).toEqual([]);
  });

  test('is ended by home standby', () => {
    const standby = { type: 'other', startAt: parseTime('04:00+1'), contactAt: null };
    expect(evaluateAfter(history, { report: '08:00+1', standby }).violations).toEqual([
      'minimumRest',
    ]);
  });

  test('lasts until 07:30 when 2:00 of the rest for an extension is taken before it', () => {
    const fields = { report: '07:00+1', plannedExtension: true, preFlightRestIncreased: true };
    expect(evaluateAfter(history, fields).earliestStartAt).toBe(parseTime('07:30+1'));
  });

  test.each([
    [60, '04:30+1'],
    [240, '03:30+1'],
  ])('reduced by %i minutes lasts until %s', (restReductionMinutes, expectedTime) => {
    const fields = { report: '02:00+1', restReductionMinutes };
    expect(evaluateAfter(history, fields).earliestStartAt).toBe(parseTime(expectedTime));
  });
});

test.each([
  [{ dutyMinutes: 0 }, 'Enter the duty time.'],
  [{ flightMinutes: null }, 'Enter each duration from 0:00 to 23:59.'],
  [{ flightMinutes: 481 }, 'Flight time cannot exceed duty time.'],
  [{ dutyMinutes: 961 }, 'This day would hold over 24 hours of duty.'],
])('refuses a second record of a day with %o', (fields, expectedMessage) => {
  expect(findRecordError(buildRecord(1, { id: 'new', ...fields }), [buildRecord(1)])).toBe(
    expectedMessage,
  );
});
