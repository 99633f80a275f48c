import {
  addPeriod,
  editPeriod,
  suggestPeriod,
  swapPeriods,
} from '../../../domain/crewRest/editPeriods.js';
import { formatTimeRange } from '../../../domain/crewRest/rotations.js';
import { splitCruise } from '../../../domain/crewRest/splitCruise.js';
import { createPeriods, createRange, describePeriods } from './fixtures.js';

const splitWithPattern = (pattern) =>
  splitCruise('threePilots', createRange('00:10', '08:00'), { pattern });

describe('editPeriod', () => {
  function editMiddlePeriod(startTime, endTime) {
    const periods = createPeriods();
    return editPeriod(periods, { ...periods[1], ...createRange(startTime, endTime) }, 0);
  }

  test.each(['05:00', '06:00'])('starts the adjoining period at the new end %s', (endTime) => {
    expect(formatTimeRange(editMiddlePeriod('03:00', endTime).periods[2])).toBe(
      `${endTime} – 08:00`,
    );
  });

  test('shortens the previous period for an earlier start', () => {
    expect(formatTimeRange(editMiddlePeriod('02:45', '05:30').periods[0])).toBe('00:30 – 02:45');
  });

  test('leaves a gap for a later start', () => {
    expect(formatTimeRange(editMiddlePeriod('03:10', '05:30').periods[0])).toBe('00:30 – 03:00');
  });

  test('keeps the handover on both sides', () => {
    const periods = splitWithPattern({ handoverMinutes: 10 });
    const result = editPeriod(periods, { ...periods[1], ...createRange('02:00', '05:00') }, 10);

    expect(result.periods.map(formatTimeRange)).toEqual([
      '00:10 – 01:50',
      '02:00 – 05:00',
      '05:10 – 08:00',
    ]);
  });

  test('renames every period of the same crew member', () => {
    const periods = splitWithPattern({ breaks: 'double' });

    expect(editPeriod(periods, { ...periods[0], crewLabel: 'SO' }, 0).periods[3].crewLabel).toBe(
      'SO',
    );
  });

  test('names the period that would have no time left', () => {
    expect(editMiddlePeriod('03:00', '08:00')).toEqual({
      failure: { code: 'noRestLeft', crewLabel: 'Captain' },
    });
  });
});

describe('addPeriod', () => {
  const addCaptainPeriod = (periods) =>
    addPeriod(
      periods,
      { role: 'captain', crewLabel: 'Captain', ...createRange('00:30', '01:00') },
      5,
    ).periods;

  test('takes its time and the handover from the period that it overlaps', () => {
    expect(describePeriods(addCaptainPeriod(createPeriods())).slice(0, 2)).toEqual([
      'Captain 00:30 – 01:00',
      'Relief pilot 01:05 – 03:00',
    ]);
  });

  test('gives the period an unused id', () => {
    expect(addCaptainPeriod(createPeriods())[0].id).toBe('captain-2');
  });

  test('sets an alarm for a crew member who has one', () => {
    expect(addCaptainPeriod(createPeriods({ captain: { alarmOn: true } }))[0].alarmOn).toBe(true);
  });
});

test('suggestPeriod picks the crew member without rest', () => {
  expect(suggestPeriod(createPeriods().slice(0, 2)).role).toBe('captain');
});

test('swapPeriods keeps both lengths and the gap', () => {
  const periods = createPeriods({ reliefPilot: createRange('00:30', '02:00') });

  expect(describePeriods(swapPeriods(periods, 0))).toEqual([
    'First officer 00:30 – 03:00',
    'Relief pilot 04:00 – 05:30',
    'Captain 05:30 – 08:00',
  ]);
});
