import { calculateProgress } from '../../../domain/checklist/calculateProgress.js';
import { createAction, createAnswers, createCondition, createDeferred } from './fixtures.js';

const BLOCKS = [
  createAction('first'),
  createCondition('if', createAction('inner')),
  createAction('last'),
];

const getProgress = (values, blocks = BLOCKS, trim = undefined) =>
  calculateProgress({ tab: 'ABN', blocks }, createAnswers(values), [], trim);

test.each([
  [{}, null],
  [{ first: 'checked' }, 'if'],
  [{ first: 'checked', if: 'yes' }, 'inner'],
  [{ first: 'checked', if: 'no' }, 'last'],
  [{ first: 'checked', last: 'checked' }, 'if'],
])('the next item after %j is %s', (values, expectedItemId) => {
  expect(getProgress(values).nextItemId).toBe(expectedItemId);
});

test.each([
  [{}, null],
  [{ if: 'yes' }, null],
  [{ if: 'no' }, 3000],
  [{ inner: 'checked' }, 3000],
])('with the branch at %j, completedAt is %s', (values, expectedAt) => {
  expect(getProgress({ first: 'checked', last: 'checked', ...values }).completedAt).toBe(
    expectedAt,
  );
});

test('a skipped condition does not count its branch as skipped', () => {
  expect([...getProgress({ first: 'checked', last: 'checked' }).skippedItemIds]).toEqual(['if']);
});

test('a No also excludes a nested branch that was answered Yes', () => {
  const blocks = [createCondition('outer', ...BLOCKS)];
  expect(getProgress({ if: 'yes', outer: 'no' }, blocks).statusByItemId.get('inner')).toBe(
    'notApplicable',
  );
});

test.each([
  [{ inner: 'checked', if: 'no' }, 'no'],
  [{ if: 'no', inner: 'checked' }, 'yes'],
])('the later of a No and a check in its branch decides: %j is %s', (values, expectedStatus) => {
  expect(getProgress(values).statusByItemId.get('if')).toBe(expectedStatus);
});

test.each([{ type: 'unreadable' }, { type: 'warning' }, { type: 'action' }])(
  'a document with the block %j is never complete',
  (block) => {
    expect(
      getProgress({ first: 'checked' }, [createAction('first'), block]).completedAt,
    ).toBeNull();
  },
);

test('a procedure completes without its deferred items', () => {
  const blocks = [createAction('first'), createDeferred(createAction('later'))];
  expect(getProgress({ first: 'checked' }, blocks).completedAt).toBe(1000);
});

describe('format 1 data', () => {
  test('a marked step is the next item, with nothing done or skipped', () => {
    expect(getProgress({ last: 'marked' })).toMatchObject({
      nextItemId: 'last',
      doneCount: 0,
      skippedItemIds: new Set(),
    });
  });

  test('"Does not apply" is a No', () => {
    expect(getProgress({ if: 'checked' }).statusByItemId.get('if')).toBe('no');
  });

  test('a noted condition is done without a Yes or No', () => {
    const progress = getProgress({ if: 'checked' }, [
      createCondition('if', { type: 'warning', content: [] }),
    ]);
    expect(progress).toMatchObject({
      completedAt: 1000,
      statusByItemId: new Map([['if', 'checked']]),
    });
  });
});

describe('a trim check at 1000', () => {
  const blocks = [{ type: 'trimCalculator' }, createAction('trim')];
  const createCg = ([firstEnteredAt, enteredAt]) => ({ enteredAt, value: { firstEnteredAt } });

  test.each([
    ['a CG from before it', 'valid', [[500, 600]], true],
    ["only the other pilot's CG", 'missing', [[500, 600]], true],
    [
      'an equal second CG from after it',
      'valid',
      [
        [500, 600],
        [1500, 1600],
      ],
      true,
    ],
    [
      'a different second CG',
      'differs',
      [
        [500, 600],
        [1500, 1600],
      ],
      false,
    ],
    [
      'one of two CGs edited after it',
      'valid',
      [
        [500, 600],
        [700, 1600],
      ],
      false,
    ],
    ['no CG from before it', 'valid', [[1500, 1600]], false],
  ])('with %s (%s, %j) is complete: %s', (_description, cgStatus, cgInstants, isComplete) => {
    const trim = { cgStatus, cgEntries: cgInstants.map(createCg) };
    expect(getProgress({ trim: 'checked' }, blocks, trim).completedAt !== null).toBe(isComplete);
  });

  test('is not needed below a No', () => {
    const trim = { cgStatus: 'missing', cgEntries: [] };
    expect(
      getProgress({ if: 'no' }, [createCondition('if', ...blocks)], trim).cgProblem,
    ).toBeNull();
  });
});
