// Synced state is a map of entries by key. Merging the same entries in any order, any number of
// times, gives the same map, so two devices converge by exchanging entries.
import { mixed, object } from 'yup';
import { createMapSchema, instantSchema, requiredTextSchema } from '../schemaFields.js';

/** `isValidValue(key, value)` must accept any JSON value. */
export const createEntrySchema = (isValidValue) =>
  object({
    key: requiredTextSchema,
    value: mixed().nullable(),
    // When the user gave the value. An undo writes it again and keeps this instant.
    enteredAt: instantSchema,
    updatedAt: instantSchema,
    updatedBy: requiredTextSchema,
  }).test('value', 'value is invalid for key', ({ key, value }) =>
    isValidValue(String(key), value),
  );

export const createEntriesSchema = (isValidValue) =>
  createMapSchema(createEntrySchema(isValidValue));

const getLatestUpdatedAt = (entries) =>
  Object.values(entries).reduce((latestAt, { updatedAt }) => Math.max(latestAt, updatedAt), 0);

/**
 * Completes each of `writes`, `{ key, value, enteredAt? }`, to an entry that is newer than all of
 * `entries`, so that a clock which runs behind cannot lose it.
 */
export function createEntries(writes, { entries, deviceId, now }) {
  const updatedAt = Math.max(now, getLatestUpdatedAt(entries) + 1);
  return writes.map((write) => ({
    enteredAt: updatedAt,
    ...write,
    updatedAt,
    updatedBy: deviceId,
  }));
}

// Two devices restored from one backup have the same id, so the content decides last.
const formatTieBreaker = ({ updatedBy, enteredAt, value }) =>
  JSON.stringify([updatedBy, enteredAt, value]);

/** A total order of entries. `otherEntry` may be absent. */
export function isNewer(entry, otherEntry) {
  if (!otherEntry) return true;
  if (entry.updatedAt !== otherEntry.updatedAt) return entry.updatedAt > otherEntry.updatedAt;
  return entry !== otherEntry && formatTieBreaker(entry) > formatTieBreaker(otherEntry);
}

/** Returns `entries` itself when none of `incomingEntries` is newer. */
export function mergeEntries(entries, incomingEntries) {
  if (!incomingEntries.some((entry) => isNewer(entry, entries[entry.key]))) return entries;
  const mergedEntries = { ...entries };
  for (const entry of incomingEntries) {
    if (isNewer(entry, mergedEntries[entry.key])) mergedEntries[entry.key] = entry;
  }
  return mergedEntries;
}
