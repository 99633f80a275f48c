import { setAnswer, stopStepTimer } from '../../../store/checklist/checklistThunks.js';
import { selectActiveProcedures } from '../../../store/checklist/progressSelectors.js';
import { launchSampleStore } from './sampleStore.js';

const PROCEDURE_ID = 'one-engine-inoperative';
const getItemId = (suffix) => `${PROCEDURE_ID}:${suffix}`;
const TIMER_ITEM_ID = getItemId(5);
const DEFERRED_ITEM_IDS = [6, 7].map(getItemId);
const CONDITION_ID = getItemId('condition0');

let app;

const listActiveIds = () => selectActiveProcedures(app.getState()).map(({ id }) => id);
const stopTimer = () => app.dispatch(stopStepTimer(TIMER_ITEM_ID));
const checkDeferredItems = () =>
  DEFERRED_ITEM_IDS.forEach((itemId) => app.dispatch(setAnswer(itemId, 'checked')));

beforeEach(async () => {
  jest.useFakeTimers();
  app = await launchSampleStore();
  for (const challenge of ['Thrust', 'Rudder trim', 'ATC', 'APU', 'Wing tanks']) {
    await app.toggleActions(PROCEDURE_ID, challenge);
  }
  app.dispatch(setAnswer(CONDITION_ID, 'no'));
});
afterEach(() => jest.clearAllTimers());

test('a complete procedure is active while a deferred item is open', () => {
  stopTimer();

  expect(listActiveIds()).toEqual([PROCEDURE_ID]);
});

test('a complete procedure is active while its timer repeats', () => {
  checkDeferredItems();

  expect(listActiveIds()).toEqual([PROCEDURE_ID]);
});

test('a complete procedure without open deferred items or timers is not active', () => {
  stopTimer();
  checkDeferredItems();

  expect(listActiveIds()).toEqual([]);
});
