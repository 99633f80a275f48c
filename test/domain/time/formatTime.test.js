import {
  formatClockTime,
  formatDate,
  formatDuration,
  formatTimer,
  formatUtcOffset,
} from '../../../domain/time/formatTime.js';

const INSTANT = Date.parse('2026-12-31T23:30Z');

test('formats a clock time at an offset', () => {
  expect(formatClockTime(INSTANT, 345)).toBe('05:15');
});

test('formats a date at an offset', () => {
  expect(formatDate(INSTANT, 60)).toBe('1 Jan 2027');
});

test.each([
  [0, '0:00'],
  [-10, '−0:10'],
  [11440, '190:40'],
])('formats %i minutes as %s', (minutes, expectedText) => {
  expect(formatDuration(minutes)).toBe(expectedText);
});

test.each([
  [-1, '0:00'],
  [59_999, '0:59'],
  [3_600_000, '1:00:00'],
])('formats a timer of %i ms as %s', (durationMs, expectedText) => {
  expect(formatTimer(durationMs)).toBe(expectedText);
});

test.each([
  [0, 'UTC'],
  [600, 'UTC+10'],
  [-210, 'UTC−3:30'],
])('formats an offset of %i minutes as %s', (offsetMinutes, expectedText) => {
  expect(formatUtcOffset(offsetMinutes)).toBe(expectedText);
});
