import * as fc from 'fast-check';
import { swapPeriods } from '../../../domain/crewRest/editPeriods.js';
import { REST_CREWS } from '../../../domain/crewRest/restCrews.js';
import { getPlannedCruise, listServices } from '../../../domain/crewRest/restPattern.js';
import { BREAK_SEQUENCES } from '../../../domain/crewRest/restPlanSchema.js';
import { formatTimeRange, getDurationMinutes } from '../../../domain/crewRest/rotations.js';
import {
  getMinCruiseMinutes,
  hasMinimumRest,
  redividePeriods,
  splitCruise,
} from '../../../domain/crewRest/splitCruise.js';
import { addMinutes } from '../../../domain/time/intervals.js';
import { createPeriods, createRange, describePeriods, parseUtc } from './fixtures.js';

const SERVICES = { firstServiceMinutes: 120, middleServiceMinutes: 30, lastServiceMinutes: 90 };

const splitPilots = (startTime, endTime, pattern, previousPeriods) =>
  splitCruise('threePilots', createRange(startTime, endTime), { pattern, previousPeriods });

test('a handover separates each two periods', () => {
  expect(splitPilots('00:00', '10:20', { handoverMinutes: 10 }).map(formatTimeRange)).toEqual([
    '00:00 – 03:20',
    '03:30 – 06:50',
    '07:00 – 10:20',
  ]);
});

describe('rounding', () => {
  const pattern = { isRounded: true };

  test('puts every rotation on 5 minutes, inside the cruise', () => {
    expect(splitPilots('00:32', '08:04', pattern).map(formatTimeRange)).toEqual([
      '00:35 – 03:00',
      '03:00 – 05:30',
      '05:30 – 08:00',
    ]);
  });

  test('is skipped when it would cost a pilot the minimum rest', () => {
    expect(splitPilots('00:02', '05:32', pattern).map(getDurationMinutes)).toEqual([90, 120, 120]);
  });

  test('applies to the rotations after a start at any minute', () => {
    const periods = redividePeriods({ periods: createPeriods(), pattern }, parseUtc('00:57'));

    expect(periods.map(formatTimeRange)).toEqual([
      '00:57 – 03:20',
      '03:20 – 05:40',
      '05:40 – 08:00',
    ]);
  });
});

test.each([
  ['shortLong', [45, 45, 45, 135, 135, 135]],
  ['longShort', [135, 135, 135, 45, 45, 45]],
  ['double', [70, 70, 70, 90, 120, 120]],
])('the breaks "%s" divide 9:00 into %j', (breaks, expectedMinutes) => {
  const periods = splitPilots('00:00', '09:00', { breaks, shortBreakMinutes: 45 });

  expect(periods.map(getDurationMinutes)).toEqual(expectedMinutes);
});

test('short breaks that fill the cruise give no split', () => {
  expect(splitPilots('00:00', '03:00', { breaks: 'shortLong' })).toBeNull();
});

test('a second break gets the alarm of the same crew member', () => {
  const previousPeriods = createPeriods({ captain: { alarmOn: true } });
  const periods = splitPilots('00:00', '09:00', { breaks: 'shortLong' }, previousPeriods);

  expect(periods.filter(({ alarmOn }) => alarmOn).map(({ id }) => id)).toEqual([
    'captain',
    'captain-2',
  ]);
});

test('a new split keeps the order of the crew', () => {
  expect(
    describePeriods(splitPilots('01:00', '07:00', null, swapPeriods(createPeriods(), 1))),
  ).toEqual(['Relief pilot 01:00 – 03:00', 'Captain 03:00 – 05:00', 'First officer 05:00 – 07:00']);
});

describe('services', () => {
  const cruise = createRange('00:00', '09:00');
  const plan = {
    periods: splitCruise('twoCabinGroups', cruise, { pattern: SERVICES }),
    pattern: SERVICES,
  };

  test('keep every cabin group awake', () => {
    expect(plan.periods.map(formatTimeRange)).toEqual(['02:00 – 04:30', '05:00 – 07:30']);
  });

  test('are listed with their times', () => {
    expect(listServices(plan).map(formatTimeRange)).toEqual([
      '00:00 – 02:00',
      '04:30 – 05:00',
      '07:30 – 09:00',
    ]);
  });

  test('belong to the cruise of the next split', () => {
    expect(getPlannedCruise(plan)).toEqual(cruise);
  });

  test('do not apply to pilots', () => {
    expect(splitPilots('00:30', '08:00', SERVICES)).toEqual(createPeriods());
  });
});

test('any pattern gives the minimum rest, in order and inside a cruise that is long enough', () => {
  const patterns = fc.record({
    breaks: fc.constantFrom(...Object.keys(BREAK_SEQUENCES)),
    shortBreakMinutes: fc.integer({ min: 10, max: 90 }),
    handoverMinutes: fc.nat(20),
    isRounded: fc.boolean(),
    firstServiceMinutes: fc.nat(120),
    middleServiceMinutes: fc.nat(60),
    lastServiceMinutes: fc.nat(120),
  });
  const crewIds = fc.constantFrom(...Object.keys(REST_CREWS));

  fc.assert(
    fc.property(
      crewIds,
      patterns,
      fc.nat(9),
      fc.nat(300),
      (crewId, pattern, startMinute, spareMinutes) => {
        const startAt = addMinutes(parseUtc('00:00'), startMinute);
        const endAt = addMinutes(startAt, getMinCruiseMinutes(crewId, pattern) + spareMinutes);
        const periods = splitCruise(crewId, { startAt, endAt }, { pattern });
        const instants = [
          startAt,
          ...periods.flatMap((period) => [period.startAt, period.endAt]),
          endAt,
        ];

        expect(hasMinimumRest(periods)).toBe(true);
        expect(instants).toEqual([...instants].sort((first, second) => first - second));
      },
    ),
    { seed: 2, numRuns: 300 },
  );
});
