import { decodeMessage } from '../../peer/link/messages.js';
import { encodeJson } from '../../peer/radio/framing.js';

const CHECK = { type: 'item', sectionIndex: 2, itemKey: '0', checked: true, updatedAt: 1 };
const createChecklistMessage = (fields) => ({
  type: 'checklist',
  changes: [{ ...CHECK, ...fields }],
});

test('decodes a valid message unchanged', () => {
  expect(decodeMessage(encodeJson(createChecklistMessage()))).toEqual(createChecklistMessage());
});

test('refuses text that is not JSON', () => {
  expect(decodeMessage(Buffer.from('{"type":'))).toBeNull();
});

test.each([
  ['null', null],
  ['an unknown message type', { type: 'constructor' }],
  ['an unknown change type', createChecklistMessage({ type: 'note' })],
  ['a check without a time', createChecklistMessage({ updatedAt: undefined })],
  ['a time outside the range of Date', createChecklistMessage({ updatedAt: 1e17 })],
  ['a time far in the future', createChecklistMessage({ updatedAt: Date.UTC(2100, 0) })],
  ['text in place of a boolean', createChecklistMessage({ checked: 'true' })],
  ['a null checklist change', { type: 'checklist', changes: [null] }],
  ['a null altitude change', { type: 'altitude', changes: [null] }],
  [
    'a QNH out of range',
    { type: 'altitude', changes: [{ name: 'qnhHpa', value: 5, updatedAt: 1 }] },
  ],
  ['an oversized name', { type: 'profile', deviceId: 'a', name: 'x'.repeat(500) }],
])('refuses %s', (_description, message) => {
  expect(decodeMessage(encodeJson(message))).toBeNull();
});
