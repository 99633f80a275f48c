import { calculateSectionProgress } from '../../../domain/checklist/calculateSectionProgress.js';

const ACTION = { type: 'action', itemId: 'action' };
const CALCULATOR = { type: 'trimCalculator' };
const CHECKED_AT = 1000;

const createCondition = (...blocks) => ({ type: 'condition', itemId: 'condition', blocks });

function calculateProgress(blocks, checkedItemIds, cgStatus = 'valid') {
  const change = { sectionId: 'section', checked: true, updatedAt: CHECKED_AT };
  const items = Object.fromEntries(checkedItemIds.map((itemId) => [itemId, change]));
  return calculateSectionProgress({ id: 'section', blocks }, items, cgStatus);
}

describe('a condition that holds only text', () => {
  const blocks = [ACTION, createCondition({ type: 'warning' })];

  test('keeps the section open as its next item', () => {
    expect(calculateProgress(blocks, ['action'])).toMatchObject({
      completedAt: null,
      nextItemId: 'condition',
    });
  });

  test('completes the section once it is checked', () => {
    expect(calculateProgress(blocks, ['action', 'condition']).completedAt).toBe(CHECKED_AT);
  });
});

describe('a trim check from the paired device', () => {
  test('completes the section on a device without its own CG', () => {
    const { completedAt } = calculateProgress([CALCULATOR, ACTION], ['action'], 'missing');
    expect(completedAt).toBe(CHECKED_AT);
  });

  test('does not complete the section beside a CG out of range', () => {
    const { completedAt } = calculateProgress([CALCULATOR, ACTION], ['action'], 'outOfRange');
    expect(completedAt).toBeNull();
  });
});

test('a calculator below "Does not apply" needs no CG', () => {
  const blocks = [createCondition(CALCULATOR, ACTION)];
  expect(calculateProgress(blocks, ['condition'], 'missing').needsCg).toBe(false);
});
