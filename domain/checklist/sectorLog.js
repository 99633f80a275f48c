import { isCg } from './checklistEntries.js';
import { getConditionStatus, listItems } from './documentItems.js';
import { parseKey } from './entryKeys.js';

/**
 * Lists what `entries` record in order of time: `{ enteredAt, isReset }` with either `cgText`, or
 * `document`, `block` and `value`. `block` is undefined when its document cannot be read.
 */
export function listLoggedActions(entries, documents) {
  const items = documents.flatMap(({ blocks }) => listItems(blocks));
  const blocksById = new Map(items.map((block) => [block.itemId, block]));

  return entries
    .flatMap((entry) => {
      const { enteredAt, isReset = false } = entry;
      if (isCg(entry)) return { enteredAt, isReset, cgText: entry.value.text };
      const { id, documentId } = parseKey(entry.key);
      const document = documents.find((candidate) => candidate.id === documentId);
      const block = blocksById.get(id);
      const value =
        block?.type === 'condition' ? getConditionStatus(block, { [id]: entry }) : entry.value;
      return document && value !== 'marked' ? { enteredAt, isReset, document, block, value } : [];
    })
    .sort((first, second) => first.enteredAt - second.enteredAt);
}
