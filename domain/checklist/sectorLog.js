import { object } from 'yup';
import { joinSpans } from '../qrh/documentContent.js';
import {
  flagSchema,
  instantSchema,
  optionalTextSchema,
  requiredTextSchema,
} from '../schemaFields.js';
import { isCg } from './checklistEntries.js';
import { getConditionStatus, listItems } from './documentItems.js';
import { parseKey } from './entryKeys.js';

/** A CG or the answer to an item. It holds the handbook's text, so that it outlasts a revision. */
export const loggedActionSchema = object({
  key: requiredTextSchema,
  enteredAt: instantSchema,
  isReset: flagSchema,
  cgText: optionalTextSchema,
  documentTitle: optionalTextSchema,
  severity: optionalTextSchema,
  // Null when the document could not be read.
  itemText: optionalTextSchema,
  conditionStatus: optionalTextSchema,
});

function describeItem(block, entry) {
  if (block.type === 'condition') {
    const conditionStatus = getConditionStatus(block, { [block.itemId]: entry });
    return { itemText: block.text, conditionStatus };
  }
  return { itemText: [block.challenge, block.response].filter(Boolean).map(joinSpans).join(' … ') };
}

/** Returns what `entries` record in `documents`, in the form of loggedActionSchema. */
export function listLoggedActions(entries, documents) {
  const items = documents.flatMap(({ blocks }) => listItems(blocks));
  const blocksById = new Map(items.map((block) => [block.itemId, block]));

  return entries.flatMap((entry) => {
    const action = {
      ...loggedActionSchema.getDefault(),
      key: entry.key,
      enteredAt: entry.enteredAt,
    };
    if (isCg(entry)) return { ...action, cgText: entry.value.text };
    const { id, documentId } = parseKey(entry.key);
    const document = documents.find((candidate) => candidate.id === documentId);
    if (!document || entry.value === 'marked') return [];
    const { title: documentTitle, severity = null } = document;
    const block = blocksById.get(id);
    return { ...action, documentTitle, severity, ...(block && describeItem(block, entry)) };
  });
}
