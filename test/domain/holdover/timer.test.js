import {
  createTimer,
  getTimerStatus,
  resolvePastStart,
  setTimerStart,
  shortenTimer,
} from '../../../domain/holdover/timer.js';
import { parseClockDigits } from '../../../domain/time/clockTime.js';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time/units.js';

const START_AT = Date.parse('2027-01-12T06:00:00Z');
const TIMER = createTimer({ startAt: START_AT }, { minMinutes: 15, maxMinutes: 30 });

test.each([
  [15 * MINUTE_MS - 1, 'within'],
  [15 * MINUTE_MS, 'pastLowerLimit'],
  [30 * MINUTE_MS - 1, 'pastLowerLimit'],
  [30 * MINUTE_MS, 'expired'],
])('after %d ms a timer of 15–30 min is %s', (elapsedMs, expectedPhase) => {
  expect(getTimerStatus(TIMER, START_AT + elapsedMs).phase).toBe(expectedPhase);
});

test('equal limits have no pastLowerLimit phase', () => {
  const timer = createTimer({ startAt: START_AT }, { minMinutes: 45, maxMinutes: 45 });
  expect(getTimerStatus(timer, START_AT + 45 * MINUTE_MS - 1).phase).toBe('within');
  expect(getTimerStatus(timer, START_AT + 45 * MINUTE_MS).phase).toBe('expired');
});

test('remainingMs stays at the maximum when now precedes startAt', () => {
  expect(getTimerStatus(TIMER, START_AT - HOUR_MS).remainingMs).toBe(30 * MINUTE_MS);
});

test('shortenTimer takes the shorter value of each limit', () => {
  const { limits } = shortenTimer(TIMER, { minMinutes: 20, maxMinutes: 25 });
  expect(limits).toEqual({ minMinutes: 15, maxMinutes: 25 });
});

test('a change with no time expires the timer', () => {
  const timer = shortenTimer(TIMER, { reason: 'weatherNotCovered' });
  expect(getTimerStatus(timer, START_AT).phase).toBe('expired');
});

test('an incomplete entry leaves the timer alone', () => {
  expect(shortenTimer(TIMER, { reason: 'missingInput' })).toEqual(TIMER);
});

test.each([
  [10, 5],
  [15, 15],
])('after %d min the countdown to the next limit is %d min', (elapsedMinutes, expectedMinutes) => {
  const { countdownMs } = getTimerStatus(TIMER, START_AT + elapsedMinutes * MINUTE_MS);
  expect(countdownMs).toBe(expectedMinutes * MINUTE_MS);
});

test('setTimerStart rounds startAt down to a whole second', () => {
  expect(setTimerStart(TIMER, START_AT + 999).startAt).toBe(START_AT);
});

test('setTimerStart keeps the holds before startAt', () => {
  const holds = [START_AT + MINUTE_MS, START_AT + 3 * MINUTE_MS];
  expect(setTimerStart({ ...TIMER, holds }, START_AT + 2 * MINUTE_MS).holds).toEqual(holds);
});

describe('resolvePastStart at 00:05:30 UTC', () => {
  const now = Date.parse('2027-01-12T00:05:30Z');

  test.each([
    ['0005', '2027-01-12T00:05:00Z'],
    ['2355', '2027-01-11T23:55:00Z'],
    ['1206', '2027-01-11T12:06:00Z'],
  ])('resolves %s to %s', (digits, expectedTime) => {
    expect(resolvePastStart(parseClockDigits(digits), now)).toBe(Date.parse(expectedTime));
  });

  test.each(['0006', '1205'])('refuses %s', (digits) => {
    expect(resolvePastStart(parseClockDigits(digits), now)).toBeNull();
  });
});
