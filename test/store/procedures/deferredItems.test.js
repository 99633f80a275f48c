import { setAnswer } from '../../../store/checklist/checklistThunks.js';
import { resetDocument } from '../../../store/checklist/resetThunks.js';
import { launchSampleStore, waitForLoads } from './sampleStore.js';

const PROCEDURE_ID = 'one-engine-inoperative';
const LANDING_FLAPS_ID = `${PROCEDURE_ID}:6`;

let app;

const isApproachComplete = async () => (await app.getProgress('approach')).completedAt !== null;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await launchSampleStore();
  await app.toggleActions('approach');
  await app.toggleActions(PROCEDURE_ID, 'Rudder trim');
});
afterEach(() => jest.clearAllTimers());

test('a procedure reopens the complete checklist that it defers to', async () => {
  expect(await isApproachComplete()).toBe(false);
});

test.each([
  ['cancelled', () => app.dispatch(resetDocument(PROCEDURE_ID))],
  ['unchecked', () => app.toggleActions(PROCEDURE_ID, 'Rudder trim')],
])('the checklist is complete again once the procedure is %s', async (_description, runAction) => {
  await runAction();

  expect(await isApproachComplete()).toBe(true);
});

test('the checklist is not complete after a restart, before the procedure has been read', async () => {
  await app.restartStore();

  expect(await app.getProgress('approach')).toMatchObject({ completedAt: null, deferredCount: 0 });
});

test('resetting the checklist unchecks its deferred items and keeps them', async () => {
  app.dispatch(setAnswer(LANDING_FLAPS_ID, 'checked'));

  app.dispatch(resetDocument('approach'));
  await waitForLoads();

  expect((await app.getProgress('approach')).statusByItemId.get(LANDING_FLAPS_ID)).toBe('open');
});
