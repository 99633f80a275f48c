// The key of a checklist entry is "TYPE/ID". An item's id is "DOCUMENT_ID:NAME".
import { boolean, mixed, object, string } from 'yup';
import { instantSchema, matchesSchema, optionalInstantSchema } from '../schemaFields.js';

const eventSchema = mixed().oneOf([true]);

/** `idType` says what the ID names, and `valueSchema` gives the entry's value. */
const ENTRY_TYPES = {
  // An action is "checked" and a condition is "yes" or "no". "marked" is a format 1 reading mark.
  answer: {
    idType: 'item',
    valueSchema: mixed().nullable().oneOf(['checked', 'yes', 'no', 'marked']),
  },
  // Null for a stopped timer.
  timer: {
    idType: 'item',
    valueSchema: object({ startedAt: instantSchema, acknowledgedAt: instantSchema }).nullable(),
  },
  expansion: { idType: 'document', valueSchema: boolean() },
  // Removes the document's older item entries.
  reset: { idType: 'document', valueSchema: eventSchema },
  cg: {
    idType: 'device',
    valueSchema: object({
      text: string().defined().max(8),
      // Null until the first text is edited.
      firstEnteredAt: optionalInstantSchema,
    }).nullable(),
  },
  sameFlight: { idType: 'none', valueSchema: eventSchema },
  // Removes every older entry.
  nextSector: { idType: 'none', valueSchema: eventSchema },
};

export const createKey = (type, id = '') => `${type}/${id}`;

const getItemDocumentId = (itemId) => itemId.slice(0, itemId.lastIndexOf(':'));

/** Returns `{ type, id, idType, documentId }`. `idType` is undefined for an unknown type. */
export function parseKey(key) {
  const separatorIndex = key.indexOf('/');
  const type = key.substring(0, separatorIndex);
  const id = key.slice(separatorIndex + 1);
  const idType = ENTRY_TYPES[type]?.idType;
  if (idType === 'item') return { type, id, idType, documentId: getItemDocumentId(id) };
  return { type, id, idType, documentId: idType === 'document' ? id : null };
}

export function isValidChecklistValue(key, value) {
  const { type, idType } = parseKey(key);
  if (!idType || value === undefined) return false;
  return matchesSchema(value, ENTRY_TYPES[type].valueSchema);
}

function replaceDocumentId(key, getReplacement) {
  const { type, id, documentId } = parseKey(key);
  if (documentId === null) return key;
  const replacement = getReplacement(documentId);
  return replacement && createKey(type, replacement + id.slice(documentId.length));
}

// A document id has any length. Two devices sync only when their `documentIds` are equal, so a key
// travels with the document's index. Both functions return undefined for an unknown document.

export const encodeKey = (key, documentIds) =>
  replaceDocumentId(key, (id) =>
    documentIds.includes(id) ? String(documentIds.indexOf(id)) : undefined,
  );

export const decodeKey = (key, documentIds) =>
  replaceDocumentId(key, (indexText) => documentIds[Number(indexText)]);
