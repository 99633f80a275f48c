import { setAnswer, setSectionExpanded } from '../../../store/checklist/checklistThunks.js';
import {
  selectChecklistPosition,
  selectExpandedIds,
} from '../../../store/checklist/progressSelectors.js';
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

describe('a closed checklist that gets deferred items after the next one was started', () => {
  let checklists;

  beforeEach(async () => {
    checklists = [await app.loadDocument('approach'), await app.loadDocument('landing')];
    app.dispatch(resetDocument(PROCEDURE_ID));
    app.dispatch(setSectionExpanded('approach', false));
    await app.toggleActions('landing');
    await app.toggleActions(PROCEDURE_ID, 'Rudder trim');
  });

  test('is expanded', () => {
    expect(selectExpandedIds(app.getState(), checklists)).toEqual(['approach']);
  });

  test('is where CKL opens', () => {
    expect(selectChecklistPosition(app.getState(), checklists).itemId).toBe(LANDING_FLAPS_ID);
  });

  test('can be closed again', () => {
    app.dispatch(setSectionExpanded('approach', false));

    expect(selectExpandedIds(app.getState(), checklists)).toEqual([]);
  });
});
