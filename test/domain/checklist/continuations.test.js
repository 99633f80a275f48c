import { listContinuationIds } from '../../../domain/checklist/continuations.js';
import { createAnswers, createCondition } from './fixtures.js';

const SUMMARIES = [
  { id: 'descent', tab: 'EMR' },
  { id: 'distance', tab: 'OPS' },
];
const LINK = { text: 'DESCENT', documentIds: ['descent'] };

const createText = (...content) => ({ type: 'text', content });
const SENTENCE = createText({ text: 'Apply ' }, LINK, { text: '.' });

const listIds = (block, values = { if: 'yes' }) =>
  listContinuationIds({ blocks: [block] }, createAnswers(values), SUMMARIES);

test.each([
  ['a link by itself', createText(LINK)],
  ['a link that ends a sentence below a Yes', createCondition('if', SENTENCE)],
])('a procedure continues with %s', (_description, block) => {
  expect(listIds(block)).toEqual(['descent']);
});

test.each([
  ['a sentence outside a branch', SENTENCE],
  [
    'a link with a proviso after it',
    createCondition('if', createText(LINK, { text: ' if needed' })),
  ],
  ['a choice of links', createCondition('if', createText(LINK, { text: ' or ' }, LINK))],
  ['a link to data', createText({ text: 'Distance', documentIds: ['distance'] })],
])('a procedure does not continue with %s', (_description, block) => {
  expect(listIds(block)).toEqual([]);
});

test('a procedure does not continue with a link below a No', () => {
  expect(listIds(createCondition('if', createText(LINK)), { if: 'no' })).toEqual([]);
});
