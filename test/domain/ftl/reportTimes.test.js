import {
  findReportFailure,
  findSectorShiftMs,
  moveReport,
} from '../../../domain/ftl/reportTimes.js';
import { HOUR_MS } from '../../../domain/time/units.js';
import { buildDuty, parseTime } from '../../fixtures/ftlDuties.js';

const sectorTimes = [['09:00', '11:00']];
const moveTo = (duty, time) => moveReport(duty, parseTime(time), 0);

test('sectors dated on the next day follow a report corrected from 18:00 to 08:00', () => {
  const duty = buildDuty({ report: '18:00', sectorTimes: [['09:00+1', '11:00+1']] });

  expect(moveTo(duty, '08:00').sectors[0].onBlocksAt).toBe(parseTime('11:00'));
});

test('crew rest with its alarm follows a duty to tomorrow', () => {
  const period = {
    id: 'captain',
    startAt: parseTime('09:30'),
    endAt: parseTime('10:30'),
    alarmOn: true,
  };
  const duty = buildDuty({ sectorTimes, restPlan: { periods: [period], cruiseTimer: null } });

  expect(moveTo(duty, '08:00+1').restPlan.periods).toMatchObject([
    { endAt: parseTime('10:30+1'), alarmOn: true },
  ]);
});

test('standby and a delayed report follow a duty to tomorrow', () => {
  const duty = buildDuty({
    standby: { type: 'other', startAt: parseTime('23:00-1') },
    delay: { delayedReportAt: parseTime('08:30') },
  });

  expect(moveTo(duty, '08:00+1')).toMatchObject({
    standby: { startAt: parseTime('23:00') },
    delay: { delayedReportAt: parseTime('08:30+1') },
  });
});

test('sectors keep their clock times when the duty moves into summer time', () => {
  const timeZone = 'Europe/Paris';
  const duty = buildDuty({ date: '2027-03-27', timeZone, sectorTimes });

  const { sectors } = moveReport(duty, parseTime('08:00', timeZone, '2027-03-28'), timeZone);

  expect(sectors[0].offBlocksAt).toBe(parseTime('09:00', timeZone, '2027-03-28'));
});

test.each([
  ['07:30', null],
  ['08:00+1', null],
  ['10:00', -22 * HOUR_MS],
  ['01:00', -7 * HOUR_MS],
])(
  'a report moved from 08:00 to %s asks to shift sectors from 09:00 by %s ms',
  (time, expectedMs) => {
    const duty = buildDuty({ sectorTimes });

    expect(findSectorShiftMs(duty, moveTo(duty, time))).toBe(expectedMs);
  },
);

test.each([
  ['delayOutOfRange', { delay: { delayedReportAt: parseTime('07:00+1') } }],
  [
    'secondDelayOutOfOrder',
    { delay: { delayedReportAt: parseTime('10:00'), finalReportAt: parseTime('09:00') } },
  ],
  [
    'secondNotificationMissing',
    { delay: { delayedReportAt: parseTime('09:00'), finalReportAt: parseTime('10:00') } },
  ],
  ['standbyStartMissing', { standby: { type: 'other', startAt: null } }],
  [
    'callOutsideStandby',
    { standby: { type: 'other', startAt: parseTime('06:00') }, contactAt: parseTime('05:00') },
  ],
  [
    'delayOnAirportStandby',
    {
      standby: { type: 'airport', startAt: parseTime('06:00') },
      delay: { delayedReportAt: parseTime('09:00') },
    },
  ],
])('finds the failure %s', (expectedCode, fields) => {
  expect(findReportFailure(buildDuty(fields))).toEqual({ code: expectedCode });
});
