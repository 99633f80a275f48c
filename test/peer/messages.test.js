import { isValidMessage } from '../../peer/link/messages.js';

const ENTRIES_MESSAGE = { type: 'entries', topic: 'altitude', entries: [['qnhHpa', 990, 1]] };

test('accepts a message of entries', () => {
  expect(isValidMessage(ENTRIES_MESSAGE)).toBe(true);
});

test.each([
  ['an unknown type', { type: 'constructor' }],
  ['a null entry', { ...ENTRIES_MESSAGE, entries: [null] }],
  ['text in place of a number', { type: 'clock', now: '1' }],
  ['an oversized name', { type: 'profile', deviceId: 'a', name: 'x'.repeat(500) }],
])('refuses %s', (_description, message) => {
  expect(isValidMessage(message)).toBe(false);
});
