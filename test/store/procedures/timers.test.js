import { isTimerDue } from '../../../domain/checklist/stepTimers.js';
import { DAY_MS, MINUTE_MS } from '../../../domain/time/units.js';
import { acknowledgeTimer, stopStepTimer } from '../../../store/checklist/checklistThunks.js';
import { selectTimers } from '../../../store/checklist/progressSelectors.js';
import { resetDocument, startNextSector } from '../../../store/checklist/resetThunks.js';
import { selectAreAlertsMissing } from '../../../store/procedures/timerAlertsSlice.js';
import { launchSampleStore, waitForLoads } from './sampleStore.js';

let app;

const getTimer = () => selectTimers(app.getState())[0];
const listAlertDelays = (startedAt) =>
  [...app.services.notificationGateway.entries.values()].map(({ firesAt }) => firesAt - startedAt);

beforeEach(async () => {
  jest.useFakeTimers();
  app = await launchSampleStore();
});
afterEach(() => jest.clearAllTimers());

describe('a single timer', () => {
  beforeEach(() => app.toggleActions('engine-fire', 'Agent 1'));

  test('schedules one notification at its end', () => {
    expect(listAlertDelays(getTimer().startedAt)).toEqual([30_000]);
  });

  test('gives one haptic alert', async () => {
    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);

    expect(app.services.haptics.playedEffects).toEqual(['tick', 'alert']);
  });

  test('gives no haptic alert while it still shows time left after the clock is set back', async () => {
    await waitForLoads();
    jest.setSystemTime(Date.now() - 10_000);

    await jest.advanceTimersByTimeAsync(35_000);

    expect(app.services.haptics.playedEffects).toEqual(['tick']);
  });

  test('is unchanged by a restart', async () => {
    const expectedTimer = getTimer();

    await app.restartStore();
    await waitForLoads();

    expect(getTimer()).toEqual(expectedTimer);
  });

  test('keeps its notification through a restart', async () => {
    await app.restartStore();
    await waitForLoads();

    expect(app.services.notificationGateway.calls.map(({ method }) => method)).not.toContain(
      'cancel',
    );
  });

  test.each([
    [10, true],
    [40, false],
  ])('with the next check after %i s is still signalled: %s', async (delaySeconds, isDue) => {
    await jest.advanceTimersByTimeAsync(delaySeconds * 1000);
    await app.toggleActions('engine-fire', 'ATC');

    expect(isTimerDue(getTimer(), Date.now() + MINUTE_MS)).toBe(isDue);
  });

  test.each([
    ['an uncheck', () => app.toggleActions('engine-fire', 'Agent 1')],
    ['a cancellation', () => app.dispatch(resetDocument('engine-fire'))],
    ['"Next sector"', () => app.dispatch(startNextSector())],
  ])('loses its notification with %s', async (_description, runAction) => {
    await runAction();
    await waitForLoads();

    expect(listAlertDelays(0)).toEqual([]);
  });
});

describe('a repeating timer', () => {
  beforeEach(() => app.toggleActions('one-engine-inoperative', 'Wing tanks'));

  test('keeps its next notifications scheduled', async () => {
    await jest.advanceTimersByTimeAsync(31 * MINUTE_MS);

    expect(listAlertDelays(getTimer().startedAt)).toEqual(
      expect.arrayContaining([45 * MINUTE_MS, 165 * MINUTE_MS]),
    );
  });

  test('is due again one period after an acknowledged end', async () => {
    await jest.advanceTimersByTimeAsync(16 * MINUTE_MS);

    app.dispatch(acknowledgeTimer(getTimer().itemId));

    const isDueAfter = (minutes) => isTimerDue(getTimer(), Date.now() + minutes * MINUTE_MS);
    expect([0, 13, 14].map(isDueAfter)).toEqual([false, false, true]);
  });

  test('schedules nothing at a launch on the next day', async () => {
    jest.setSystemTime(Date.now() + DAY_MS);

    await app.restartStore();
    await waitForLoads();

    expect(listAlertDelays(0)).toEqual([]);
  });

  test('can be stopped', async () => {
    app.dispatch(stopStepTimer(getTimer().itemId));
    await waitForLoads();

    expect(listAlertDelays(0)).toEqual([]);
  });
});

test('without permission, a check reports the missing alerts and shows no system prompt', async () => {
  app.services.notificationGateway.permission = 'undetermined';

  await app.toggleActions('engine-fire', 'Agent 1');

  expect(selectAreAlertsMissing(app.getState())).toBe(true);
  expect(app.services.notificationGateway.calls).toEqual([]);
});
