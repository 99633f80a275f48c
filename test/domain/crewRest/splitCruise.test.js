import * as fc from 'fast-check';
import { REST_CREWS, REST_ROLES } from '../../../domain/crewRest/restCrews.js';
import { formatTimeRange, getDurationMinutes } from '../../../domain/crewRest/rotations.js';
import {
  getMinCruiseMinutes,
  redividePeriods,
  splitCruise,
} from '../../../domain/crewRest/splitCruise.js';
import { MINUTE_MS } from '../../../domain/time/units.js';
import { createPeriods, createRange, parseUtc } from './fixtures.js';

describe('splitCruise', () => {
  test.each([
    ['threePilots', '07:30', [150, 150, 150]],
    ['threePilots', '05:30', [90, 120, 120]],
    ['threePilots', '05:45', [105, 120, 120]],
    ['threePilots', '06:02', [120, 121, 121]],
    ['threePilots', '03:00', [60, 60, 60]],
    ['fourPilots', '03:30', [90, 120]],
    ['twoPilots', '01:20', [40, 40]],
    ['twoCabinGroups', '05:00', [150, 150]],
    ['threeCabinGroups', '05:00', [100, 100, 100]],
  ])('gives %s in a cruise of %s the minutes %j', (crewId, end, expectedMinutes) => {
    expect(splitCruise(crewId, createRange('00:00', end)).map(getDurationMinutes)).toEqual(
      expectedMinutes,
    );
  });

  test('returns null when the cruise has less than a minute for each role', () => {
    expect(splitCruise('threePilots', createRange('00:00', '00:02'))).toBeNull();
  });

  test('keeps the label and alarm of each role from previousPeriods', () => {
    const captain = { crewLabel: 'Left seat', alarmOn: true };
    const periods = splitCruise('threePilots', createRange('01:00', '07:00'), {
      previousPeriods: createPeriods({ captain }),
    });
    expect(periods[2]).toMatchObject({ ...captain, ...createRange('05:00', '07:00') });
  });
});

describe('redividePeriods', () => {
  test('divides a late start up to the same end', () => {
    expect(
      redividePeriods({ periods: createPeriods() }, parseUtc('01:00')).map(formatTimeRange),
    ).toEqual(['01:00 – 03:20', '03:20 – 05:40', '05:40 – 08:00']);
  });

  test('keeps edited proportions and handover gaps', () => {
    const periods = createPeriods({
      reliefPilot: createRange('04:00', '05:00'),
      firstOfficer: createRange('05:10', '07:10'),
      captain: createRange('07:10', '08:10'),
    });
    expect(redividePeriods({ periods }, parseUtc('00:00')).map(formatTimeRange)).toEqual([
      '00:00 – 02:00',
      '02:10 – 06:10',
      '06:10 – 08:10',
    ]);
  });

  test('returns null when the start is after the latest end', () => {
    expect(redividePeriods({ periods: createPeriods() }, parseUtc('08:10'))).toBeNull();
  });

  test('fills any sufficient cruise without gaps and gives every role its minimum', () => {
    const spareMinutes = fc.integer({ min: 0, max: 700 });
    const crewIds = fc.constantFrom(...Object.keys(REST_CREWS));
    const endAt = parseUtc('08:00');

    fc.assert(
      fc.property(crewIds, spareMinutes, spareMinutes, (crewId, plannedSpare, actualSpare) => {
        const getStartAt = (spare) => endAt - (getMinCruiseMinutes(crewId) + spare + 2) * MINUTE_MS;
        const plannedPeriods = splitCruise(crewId, { startAt: getStartAt(plannedSpare), endAt });
        const periods = redividePeriods({ periods: plannedPeriods }, getStartAt(actualSpare));

        expect([...periods.map((period) => period.startAt), endAt]).toEqual([
          getStartAt(actualSpare),
          ...periods.map((period) => period.endAt),
        ]);
        for (const period of periods) {
          expect(getDurationMinutes(period)).toBeGreaterThanOrEqual(
            Math.max(1, REST_ROLES[period.role].minMinutes),
          );
        }
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});
