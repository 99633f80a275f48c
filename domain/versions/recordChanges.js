// A change is what one device has done to one synced record since its last upload. Each field
// keeps its later edit, and between an edit and a deletion the later one wins.
import { mixed, object } from 'yup';
import { createMapSchema, flagSchema, instantSchema, requiredTextSchema } from '../schemaFields.js';
import { EDITABLE_FIELD_NAMES, serverRecordSchema } from './recordSchema.js';

export const changeSchema = object({
  id: requiredTextSchema,
  updatedAt: instantSchema,
  // The whole record as this device shows it, or null for a deletion.
  record: serverRecordSchema.nullable(),
  // By field name. `baseValue` is the server's value that the edit replaced.
  edits: createMapSchema(object({ editedAt: instantSchema, baseValue: mixed().nullable() })),
  isNew: flagSchema,
});

const pickFields = (source, fieldNames, getValue = (value) => value) =>
  Object.fromEntries(fieldNames.map((name) => [name, getValue(source[name])]));

/** Returns `queuedEdits` and the edits that turn `baseRecord` into `record`. */
export function listEdits(baseRecord, record, queuedEdits = {}) {
  const edits = { ...queuedEdits };
  for (const name of EDITABLE_FIELD_NAMES) {
    if (record[name] === baseRecord[name]) continue;
    edits[name] = { baseValue: baseRecord[name], ...queuedEdits[name], editedAt: record.updatedAt };
  }
  return edits;
}

/** Returns `serverRecord`, which may be absent, with the edits of a change that is no deletion. */
export const applyRecordChange = ({ record, edits, updatedAt }, serverRecord) =>
  serverRecord ? { ...serverRecord, ...pickFields(record, Object.keys(edits)), updatedAt } : record;

function isLaterEdit({ editedAt, baseValue }, serverRecord, fieldName) {
  const serverEditedAt = serverRecord.fieldUpdatedAt[fieldName];
  if (serverEditedAt) return editedAt > serverEditedAt;
  // A field has no time when it is unchanged since its creation, or when version 1.0.0 wrote it.
  return serverRecord[fieldName] === baseValue || editedAt > serverRecord.updatedAt;
}

function mergeEdits({ record, edits, updatedAt }, serverRecord) {
  const differingNames = Object.keys(edits).filter((name) => record[name] !== serverRecord[name]);
  const laterNames = differingNames.filter((name) => isLaterEdit(edits[name], serverRecord, name));
  const conflict = laterNames.length < differingNames.length ? 'recordEditSuperseded' : null;
  if (laterNames.length === 0) return { record: serverRecord, conflict };

  const fields = {
    ...pickFields(record, laterNames),
    fieldUpdatedAt: {
      ...serverRecord.fieldUpdatedAt,
      ...pickFields(edits, laterNames, ({ editedAt }) => editedAt),
    },
    updatedAt: Math.max(updatedAt, serverRecord.updatedAt),
  };
  return { record: { ...serverRecord, ...fields }, fields, conflict };
}

/**
 * Decides the upload of `change`. `serverRecord` and `deletedAt` are the server's, or null.
 * Returns `{ record, fields, deletedAt, conflict }`: the server's record afterwards, the fields or
 * the deletion to write, if any, and the notice code when a part of `change` is dropped.
 */
export function resolveChange(change, { serverRecord, deletedAt }) {
  const { record, updatedAt, isNew } = change;
  if (serverRecord?.isPublished) return { record: serverRecord, conflict: 'recordEditSuperseded' };
  if (!record) {
    return serverRecord?.updatedAt > updatedAt
      ? { record: serverRecord, conflict: 'recordDeletionSuperseded' }
      : { record: null, deletedAt: Math.max(updatedAt, deletedAt ?? 0) };
  }
  if (serverRecord) return mergeEdits(change, serverRecord);

  // Version 1.0.0 deletes a record without leaving the time.
  const isDeletionLater = deletedAt === null ? !isNew : deletedAt >= updatedAt;
  return isDeletionLater
    ? { record: null, conflict: 'recordDeletedElsewhere' }
    : { record, fields: record };
}
