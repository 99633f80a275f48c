import * as fc from 'fast-check';
import {
  clearSectorTime,
  findCurrentSectorIndex,
  findOverdueTime,
  keepSchedule,
  listRemainingDurationsMs,
  recordActualTime,
  retimeSectors,
} from '../../../domain/ftl/delays.js';
import { listSectorTimes } from '../../../domain/ftl/sectorTimes.js';
import { formatClockTime } from '../../../domain/time/formatTime.js';
import { MINUTE_MS } from '../../../domain/time/units.js';
import { buildDuty, parseTime } from '../../fixtures/ftlDuties.js';

const minTurnaroundMinutes = 45;
// Stops of 0:30 and 1:30.
const SECTORS = keepSchedule(
  buildDuty({
    sectorTimes: [
      ['09:00', '11:00'],
      ['11:30', '13:30'],
      ['15:00', '16:00'],
    ],
  }).sectors,
);

const setBlockTime = (sectors, timeIndex, time) =>
  retimeSectors(sectors, { timeIndex, instant: parseTime(time), minTurnaroundMinutes });
const recordBlockTime = (sectors, timeIndex, time) =>
  recordActualTime(sectors, { timeIndex, now: parseTime(time), minTurnaroundMinutes });
const formatTimes = (sectors) =>
  listSectorTimes(sectors)
    .map((instant) => (instant === null ? 'none' : formatClockTime(instant)))
    .join(' ');

test('a delay keeps block times, and a long stop absorbs it down to the minimum turnaround', () => {
  expect(formatTimes(setBlockTime(SECTORS, 0, '09:55'))).toBe(
    '09:55 11:55 12:25 14:25 15:10 16:10',
  );
});

test('a shorter delay brings later sectors back', () => {
  expect(formatTimes(setBlockTime(setBlockTime(SECTORS, 0, '11:00'), 0, '09:10'))).toBe(
    '09:10 11:10 11:40 13:40 15:00 16:00',
  );
});

test('an early arrival moves no sector before its schedule', () => {
  expect(formatTimes(setBlockTime(SECTORS, 1, '10:30'))).toBe(
    '09:00 10:30 11:30 13:30 15:00 16:00',
  );
});

test('a later sector keeps a delay of its own', () => {
  expect(formatTimes(setBlockTime(setBlockTime(SECTORS, 4, '17:00'), 0, '09:10'))).toContain(
    '17:00 18:00',
  );
});

test('an actual off-blocks before the expected arrival of the last sector ends that sector', () => {
  expect(formatTimes(recordBlockTime(SECTORS, 2, '10:50'))).toBe(
    '09:00 10:50 10:50 12:50 15:00 16:00',
  );
});

test('one time can be cleared alone', () => {
  expect(formatTimes(clearSectorTime(SECTORS, 3))).toBe('09:00 11:00 11:30 none 15:00 16:00');
});

test('times stay in order after any actual times and clearings', () => {
  const edits = fc.array(fc.tuple(fc.nat(5), fc.option(fc.nat(900))), { maxLength: 8 });
  const applyEdit = (sectors, [timeIndex, minutes]) =>
    minutes === null
      ? clearSectorTime(sectors, timeIndex)
      : recordActualTime(sectors, {
          timeIndex,
          now: parseTime('08:00') + minutes * MINUTE_MS,
          minTurnaroundMinutes,
        });

  fc.assert(
    fc.property(edits, (editList) => {
      const times = listSectorTimes(editList.reduce(applyEdit, SECTORS)).filter(Boolean);
      expect(times).toEqual([...times].sort());
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ['by the clock', SECTORS, '11:10', 1],
  [
    'after its actual off-blocks, past its expected arrival',
    recordBlockTime(SECTORS, 0, '09:00'),
    '11:10',
    0,
  ],
  ['after an actual arrival', recordBlockTime(SECTORS, 1, '10:40'), '10:45', 1],
  ['as none after the last arrival', recordBlockTime(SECTORS, 5, '16:00'), '16:05', -1],
])('finds the current sector %s', (_description, sectors, time, expectedIndex) => {
  expect(findCurrentSectorIndex(sectors, parseTime(time))).toBe(expectedIndex);
});

describe('the time from each off-blocks to the last on-blocks', () => {
  const listMinutes = (splitDuty) =>
    listRemainingDurationsMs(SECTORS, { minTurnaroundMinutes, splitDuty }).map(
      (durationMs) => durationMs / MINUTE_MS,
    );

  test('counts minimum turnarounds', () => {
    expect(listMinutes(null)).toEqual([375, 225, 60]);
  });

  test('keeps the whole break of a split duty', () => {
    expect(
      listMinutes({ onBlocksAt: parseTime('13:30'), offBlocksAt: parseTime('15:00') }),
    ).toEqual([420, 270, 60]);
  });
});

describe('findOverdueTime', () => {
  function findOverdueTimeAt(time, recordedCount) {
    const sectors = SECTORS.with(0, {
      ...SECTORS[0],
      isOffBlocksActual: recordedCount >= 1,
      isOnBlocksActual: recordedCount >= 2,
    });
    return findOverdueTime(sectors, { now: parseTime(time), minTurnaroundMinutes });
  }

  test.each([
    ['an on-blocks', 1, '17:15'],
    ['an off-blocks', 2, '16:45'],
  ])('%s after a recorded time delays the last on-blocks', (_name, timeIndex, expectedTime) => {
    expect(findOverdueTimeAt('13:00', timeIndex)).toEqual({
      timeIndex,
      lastOnBlocksAt: parseTime(expectedTime),
    });
  });

  test.each([
    ['in the minute in which it is due', '11:00', 1],
    ['for a crew that records no times', '13:00', 0],
    ['once the next sector should have arrived', '13:30', 1],
  ])('no time is overdue %s', (_description, time, recordedCount) => {
    expect(findOverdueTimeAt(time, recordedCount)).toBeNull();
  });
});
