import { createEntries, isNewer, mergeEntries } from '../../../domain/sync/lastWriteWins.js';

const createQnh = (value, updatedAt) => ({
  key: 'qnhHpa',
  value,
  enteredAt: updatedAt,
  updatedAt,
  updatedBy: 'a',
});

test('an older entry leaves the map unchanged', () => {
  const entries = { qnhHpa: createQnh(1003, 20) };

  expect(mergeEntries(entries, [createQnh(990, 10)])).toBe(entries);
});

test('a local write wins over an entry from a clock that is ahead', () => {
  const entries = { qnhHpa: createQnh(990, 60_000) };

  const [entry] = createEntries([{ key: 'qnhHpa', value: 1003 }], {
    entries,
    deviceId: 'b',
    now: 0,
  });

  expect(isNewer(entry, entries.qnhHpa)).toBe(true);
});

test('one of two values with the same time and author wins', () => {
  const [first, second] = [createQnh(980, 1), createQnh(1000, 1)];

  expect(isNewer(first, second)).toBe(!isNewer(second, first));
});
