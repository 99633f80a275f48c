import { mapInSteps, runStepsInSlices } from '../../../domain/roster/steps.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const createSlowSteps = (log) =>
  mapInSteps(['first step', 'second step'], (name) => {
    jest.setSystemTime(Date.now() + 100);
    log.push(name);
  });

test('a timer runs between slow steps', async () => {
  const log = [];
  setTimeout(() => log.push('timer'), 0);

  await Promise.all([runStepsInSlices(createSlowSteps(log)), jest.runAllTimersAsync()]);

  expect(log).toEqual(['first step', 'timer', 'second step']);
});

test('no step runs after an abort', async () => {
  const log = [];
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 0);

  await Promise.allSettled([
    runStepsInSlices(createSlowSteps(log), controller.signal),
    jest.runAllTimersAsync(),
  ]);

  expect(log).toEqual(['first step']);
});
