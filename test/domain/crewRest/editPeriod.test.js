import { editPeriod } from '../../../domain/crewRest/editPeriod.js';
import { formatTimeRange } from '../../../domain/crewRest/rotations.js';
import { createPeriods, createRange } from './fixtures.js';

function editMiddlePeriod(start, end) {
  const periods = createPeriods();
  return editPeriod(periods, { ...periods[1], ...createRange(start, end) });
}

test.each(['05:00', '06:00'])('starts the adjoining period at the new end %s', (end) => {
  expect(formatTimeRange(editMiddlePeriod('03:00', end).periods[2])).toBe(`${end} – 08:00`);
});

test('shortens the previous period for an earlier start', () => {
  expect(formatTimeRange(editMiddlePeriod('02:45', '05:30').periods[0])).toBe('00:30 – 02:45');
});

test('leaves a handover gap for a later start', () => {
  expect(formatTimeRange(editMiddlePeriod('03:10', '05:30').periods[0])).toBe('00:30 – 03:00');
});

test('names the period that would have no time left', () => {
  expect(editMiddlePeriod('03:00', '08:00')).toEqual({
    errorMessage: 'That leaves no rest for Captain',
  });
});
