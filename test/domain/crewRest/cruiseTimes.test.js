import {
  buildPlan,
  findPlanShiftMs,
  getCruiseDefaults,
  suggestRestSector,
  widenCruise,
} from '../../../domain/crewRest/cruiseTimes.js';
import { resolveTimeRange } from '../../../domain/crewRest/timeRange.js';
import { createSector } from '../../../domain/ftl/dutySchema.js';
import { MINUTE_MS } from '../../../domain/time/units.js';
import { createNightDuty, createPeriods, createRange, parseUtc } from './fixtures.js';

const NO_PRESET = { startAt: null, endAt: null };

const resolveDigits = (startAt, endAt, preset = NO_PRESET) =>
  resolveTimeRange({ digits: { startAt, endAt }, preset, referenceAt: parseUtc('23:45', 12) });

describe('resolveTimeRange', () => {
  test('dates a start after midnight on the next day', () => {
    expect(resolveDigits('30', '800').range).toEqual(createRange('00:30', '08:00'));
  });

  test('does not roll a start shortly before the reference a day on', () => {
    expect(resolveDigits('2330', '600').range).toEqual({
      startAt: parseUtc('23:30', 12),
      endAt: parseUtc('06:00'),
    });
  });

  test('keeps the preset of a time that is not typed', () => {
    expect(resolveDigits('100', null, createRange('00:30', '08:00')).range).toEqual(
      createRange('01:00', '08:00'),
    );
  });

  test.each([
    [null, '800', 'startMissing'],
    ['100', '2460', 'endMissing'],
    ['100', '100', 'endOutOfRange'],
    ['300', '200', 'endOutOfRange'],
  ])('refuses "%s" to "%s"', (startDigits, endDigits, code) => {
    expect(resolveDigits(startDigits, endDigits).failure).toEqual({ code });
  });
});

test('suggests the longest operated sector when none carries the rest', () => {
  const createTimedSector = (id, offBlocks, onBlocks, overrides) =>
    createSector({
      id,
      offBlocksAt: parseUtc(offBlocks),
      onBlocksAt: parseUtc(onBlocks),
      ...overrides,
    });
  const sectors = [
    createTimedSector('short', '00:00', '01:00'),
    createTimedSector('long', '02:00', '06:00'),
    createTimedSector('positioning', '07:00', '15:00', { isPositioning: true }),
  ];
  expect(suggestRestSector(createNightDuty({ sectors })).id).toBe('long');
});

test('suggests no cruise times to two pilots', () => {
  const plan = buildPlan({ periods: [] }, createNightDuty());

  expect(getCruiseDefaults(plan, { crewId: 'twoPilots', now: 0 }).preset).toEqual(NO_PRESET);
});

test.each([
  ['25 minutes after', 25, parseUtc('00:10')],
  ['2 hours after', 45, parseUtc('01:45')],
  ['before', 45, parseUtc('23:40', 12)],
])(
  'a typed start %s off-blocks leaves %i minutes for the climb',
  (_name, expectedMinutes, startAt) => {
    const plan = buildPlan({}, createNightDuty());

    expect(widenCruise(plan, { startAt }).climbMinutes).toBe(expectedMinutes);
  },
);

describe('findPlanShiftMs', () => {
  function findShiftMs(sectorTimes, time) {
    const sectors = [{ ...createNightDuty().sectors[0], ...sectorTimes }];
    const plan = buildPlan({ periods: createPeriods() }, createNightDuty({ sectors }));
    return findPlanShiftMs(plan, parseUtc(time));
  }
  const delayedTimes = { offBlocksAt: parseUtc('00:15'), onBlocksAt: parseUtc('09:30') };

  test('returns the delay', () => {
    expect(findShiftMs(delayedTimes, '00:20')).toBe(30 * MINUTE_MS);
  });

  test('returns null once the moved first period would be over', () => {
    expect(findShiftMs(delayedTimes, '03:30')).toBeNull();
  });

  test('returns null for a shorter flight', () => {
    expect(findShiftMs({ onBlocksAt: parseUtc('08:15') }, '00:20')).toBeNull();
  });
});
