import { getRemainingSeconds, listTimers } from '../../../domain/checklist/stepTimers.js';
import { createAction, createAnswers, createCondition, createDeferred } from './fixtures.js';

const ACTION = { ...createAction('agent'), challenge: [], timerSeconds: 30, timerRepeats: false };
const ENTRIES = { 'timer/agent': { value: { startedAt: 100_000, acknowledgedAt: 0 } } };

const listBlockTimers = (block, clockLeadMs = 0) =>
  listTimers(
    { blocks: [block] },
    { answers: createAnswers({ agent: 'checked', if: 'no' }), entries: ENTRIES, clockLeadMs },
  );

test('a deferred action runs its timer', () => {
  expect(listBlockTimers(createDeferred(ACTION))).toHaveLength(1);
});

test('an action below a No runs no timer', () => {
  expect(listBlockTimers(createCondition('if', ACTION))).toEqual([]);
});

test('the device with the slower clock counts from the same moment', () => {
  expect(listBlockTimers(ACTION, 60_000)[0].startedAt).toBe(40_000);
});

test.each([
  [false, 99_000, 30],
  [false, 129_001, 1],
  [false, 200_000, 0],
  [true, 140_000, 20],
])('with timerRepeats %s, the readout at %i is %i s', (timerRepeats, now, expectedSeconds) => {
  const [timer] = listBlockTimers({ ...ACTION, timerRepeats });

  expect(getRemainingSeconds(timer, now)).toBe(expectedSeconds);
});
