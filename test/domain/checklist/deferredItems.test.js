import { calculateProgress } from '../../../domain/checklist/calculateProgress.js';
import { addDeferralItems, listDeferredGroups } from '../../../domain/checklist/deferredItems.js';
import { createAction, createAnswers, createCondition, createDeferred } from './fixtures.js';

const APPROACH = { id: 'approach', tab: 'CKL', blocks: [createAction('briefing')] };
const PROCEDURE = {
  id: 'failure',
  tab: 'ABN',
  blocks: [
    createDeferred(createAction('flaps')),
    createCondition('if', createDeferred(createAction('galley'))),
  ],
};

function getApproachProgress(values, procedure = PROCEDURE) {
  const answers = createAnswers(values);
  const groups = listDeferredGroups('approach', [addDeferralItems(procedure)], answers, [APPROACH]);
  return calculateProgress(APPROACH, answers, groups);
}

test.each([
  [{}, ['flaps', 'if', 'galley', 'briefing']],
  [{ if: 'no' }, ['flaps', 'briefing']],
])('with the answers %j, the checklist has the items %j', (values, expectedIds) => {
  expect([...getApproachProgress(values).statusByItemId.keys()]).toEqual(expectedIds);
});

test('a Yes in the procedure skips nothing in the checklist', () => {
  expect(getApproachProgress({ if: 'yes' })).toMatchObject({ nextItemId: 'flaps', doneCount: 0 });
});

test('a checklist is not complete without its deferred items', () => {
  expect(getApproachProgress({ briefing: 'checked', if: 'no' }).completedAt).toBeNull();
});

test('a checklist completes with its deferred items', () => {
  expect(getApproachProgress({ briefing: 'checked', if: 'no', flaps: 'checked' }).completedAt).toBe(
    3000,
  );
});

describe('a deferred item above a checked one', () => {
  const procedure = { ...PROCEDURE, blocks: [createAction('thrust'), PROCEDURE.blocks[0]] };

  test('is skipped when it was deferred before that check', () => {
    const values = { thrust: 'checked', briefing: 'checked' };
    expect(getApproachProgress(values, procedure).skippedCount).toBe(1);
  });

  test('is next, and not skipped, when it was deferred after that check', () => {
    const values = { briefing: 'checked', thrust: 'checked' };
    expect(getApproachProgress(values, procedure)).toMatchObject({
      nextItemId: 'flaps',
      skippedCount: 0,
    });
  });
});

test('a deferred caution must be acknowledged', () => {
  const procedure = { ...PROCEDURE, blocks: [createDeferred({ type: 'caution', content: [] })] };
  expect(getApproachProgress({ briefing: 'checked' }, procedure).completedAt).toBeNull();
});

test('a procedure that holds only deferred items has an item that starts it', () => {
  const procedure = addDeferralItems({ ...PROCEDURE, blocks: [PROCEDURE.blocks[0]] });
  expect(calculateProgress(procedure, {}).requiredCount).toBe(1);
});

test('an unreadable procedure keeps the checklist incomplete', () => {
  const procedure = { ...PROCEDURE, isUnreadable: true, blocks: [{ type: 'unreadable' }] };
  expect(getApproachProgress({ briefing: 'checked' }, procedure).completedAt).toBeNull();
});

test('another checklist gets no items', () => {
  expect(listDeferredGroups('landing', [PROCEDURE], {}, [APPROACH])).toEqual([]);
});
