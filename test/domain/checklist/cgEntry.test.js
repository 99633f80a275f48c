import { applyCgKey } from '../../../domain/checklist/cgEntry.js';

const KEYS = { '.': 'decimal', '<': 'backspace', C: 'clear' };
const CG_TEXTS = ['31', '27.5', '27.53'];

const typeKeys = (characters) =>
  [...characters].reduce((entry, character) => applyCgKey(entry, KEYS[character] ?? character), {
    text: '',
    isTyping: false,
  }).text;

describe.each(['', '275', ...CG_TEXTS])('straight after %j', (previousText) => {
  test.each(CG_TEXTS)('typing %s gives that CG', (expectedText) => {
    expect(typeKeys(previousText + expectedText)).toBe(expectedText);
  });
});

test.each([
  ['225', '225'],
  ['27..5', '27.5'],
  ['27.5<8', '27.8'],
  ['27.531<2', '32'],
  ['27.5C8.5', '8.5'],
])('the keys %s give %s', (characters, expectedText) => {
  expect(typeKeys(characters)).toBe(expectedText);
});
