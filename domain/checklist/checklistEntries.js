// What the crew has done in this sector, as last-write-wins entries. entryKeys.js lists their types.
import { isNewer, mergeEntries } from '../sync/lastWriteWins.js';
import { createKey, parseKey } from './entryKeys.js';

const SIMULTANEOUS_TAP_WINDOW_MS = 1500;

const hasType = (entry, type) => entry.key.startsWith(createKey(type));

export const isReset = (entry) => hasType(entry, 'reset') || hasType(entry, 'nextSector');
export const isAnswer = (entry) => hasType(entry, 'answer') && entry.value !== null;
export const isCg = (entry) => hasType(entry, 'cg') && Boolean(entry.value?.text);

/** Whether losing `entry` would lose something that a pilot did. */
export const isCrewWork = (entry) => isAnswer(entry) || isCg(entry);

export const countCrewWork = (entries) => ({
  checkCount: entries.filter(isAnswer).length,
  hasCg: entries.some(isCg),
});

function isCleared(entry, entries) {
  const { idType, documentId } = parseKey(entry.key);
  const resets = [
    entries[createKey('nextSector')],
    idType === 'item' && entries[createKey('reset', documentId)],
  ];
  return resets.some((reset) => reset && isNewer(reset, entry));
}

/** Like mergeEntries, and also applies the resets. */
export function mergeChecklistEntries(entries, incomingEntries) {
  const currentEntries = incomingEntries.filter((entry) => !isCleared(entry, entries));
  const mergedEntries = mergeEntries(entries, currentEntries);
  if (mergedEntries === entries || !currentEntries.some(isReset)) return mergedEntries;
  return Object.fromEntries(
    Object.entries(mergedEntries).filter(([, entry]) => !isCleared(entry, mergedEntries)),
  );
}

/** Lists the entries, other than resets, that `incomingEntries` would remove or uncheck. */
export function listClearedEntries(entries, incomingEntries) {
  const mergedEntries = mergeChecklistEntries(entries, incomingEntries);
  return Object.values(entries).filter(
    (entry) =>
      !isReset(entry) && entry.value !== null && (mergedEntries[entry.key]?.value ?? null) === null,
  );
}

/**
 * Lists the answers of `deviceId` that are newer than `resets` but within their scope. They were
 * given before `resets` arrived, so they continue what those clear.
 */
export function listAnswersAfterResets(entries, resets, deviceId) {
  const latestResets = resets.map((reset) => ({ ...reset, updatedAt: Infinity }));
  return listClearedEntries(mergeChecklistEntries(entries, resets), latestResets).filter(
    (entry) => isAnswer(entry) && entry.updatedBy === deviceId,
  );
}

/** Whether `entry` is a reset that would remove work done on another device than its own. */
export const clearsOtherPilotsWork = (entries, entry) =>
  isReset(entry) &&
  listClearedEntries(entries, [entry]).some(
    (clearedEntry) => isCrewWork(clearedEntry) && clearedEntry.updatedBy !== entry.updatedBy,
  );

/** Whether another device wrote `entry`, which may be absent, moments before `now`. */
export const isSimultaneousEntry = (entry, deviceId, now) =>
  Boolean(entry) &&
  entry.updatedBy !== deviceId &&
  Math.abs(now - entry.updatedAt) < SIMULTANEOUS_TAP_WINDOW_MS;
