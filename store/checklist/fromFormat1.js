import { createKey } from '../../domain/checklist/entryKeys.js';
import { mergeEntries } from '../../domain/sync/lastWriteWins.js';

const createEntry = (key, value, { updatedAt, updatedBy }) => ({
  key,
  value,
  enteredAt: updatedAt,
  updatedAt,
  updatedBy,
});

/** Returns the checklist slice for the whole state of format 1. */
export function migrateChecklist({ checklist, currentSteps, peers, settings }) {
  const { changes, cgText, cgEnteredAt } = checklist;
  const deviceId = settings?.deviceId ?? 'unknown';
  const entries = [
    ...Object.values(changes.items).map((item) =>
      createEntry(createKey('answer', item.itemId), item.checked ? 'checked' : null, item),
    ),
    // A mark says where the pilot was, and not that the steps above it are done.
    ...Object.values(currentSteps ?? {}).map(({ itemId, markedAt }) =>
      createEntry(createKey('answer', itemId), 'marked', {
        updatedAt: markedAt,
        updatedBy: deviceId,
      }),
    ),
    ...Object.values(changes.expansions).map((expansion) =>
      createEntry(createKey('expansion', expansion.sectionId), expansion.expanded, expansion),
    ),
    ...Object.values(changes.sectionResets).map((reset) =>
      createEntry(createKey('reset', reset.sectionId), true, reset),
    ),
  ];
  if (changes.fullReset) {
    entries.push(createEntry(createKey('nextSector'), true, changes.fullReset));
  }
  if (cgText) {
    const cg = { text: cgText, firstEnteredAt: cgEnteredAt };
    entries.push(
      createEntry(createKey('cg', deviceId), cg, { updatedAt: cgEnteredAt, updatedBy: deviceId }),
    );
  }

  return {
    entries: mergeEntries({}, entries),
    receivedKeys: peers?.receivedItemIds?.map((itemId) => createKey('answer', itemId)),
  };
}
