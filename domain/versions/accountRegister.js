import { object } from 'yup';
import {
  createMapSchema,
  instantSchema,
  optionalInstantSchema,
  requiredTextSchema,
} from '../schemaFields.js';
import { recordSchema, serverRecordSchema } from './recordSchema.js';

const deviceFieldsSchema = recordSchema.pick(['installed', 'archived']);

/** The synced records of one account, last read at `syncedAt`. Each map is keyed by record id. */
export const registerSchema = object({
  // The server's records as last seen.
  serverRecords: createMapSchema(serverRecordSchema),
  // The changes to upload, where a null `record` is a deletion.
  pendingChanges: createMapSchema(
    object({
      id: requiredTextSchema,
      updatedAt: instantSchema,
      record: serverRecordSchema.nullable(),
    }),
  ),
  // This device's own fields of a published record.
  deviceFields: createMapSchema(deviceFieldsSchema),
  syncedAt: optionalInstantSchema,
});

export const EMPTY_REGISTER = registerSchema.cast({});

const DEFAULT_DEVICE_FIELDS = deviceFieldsSchema.cast({});

/** Identifies the register of `account`. Null for an account that cannot sync. */
export const getAccountKey = (account) =>
  account?.airlineId ? `${account.projectId}/${account.airlineId}/${account.userId}` : null;

/** Returns the server's records with this device's changes applied. */
export function listSyncedRecords({ serverRecords, pendingChanges, deviceFields }) {
  const unchangedRecords = Object.values(serverRecords)
    .filter((record) => !Object.hasOwn(pendingChanges, record.id))
    .map((record) =>
      record.isPublished
        ? { ...record, ...DEFAULT_DEVICE_FIELDS, ...deviceFields[record.id] }
        : record,
    );
  const changedRecords = Object.values(pendingChanges)
    .filter((change) => change.record)
    .map((change) => ({ ...change.record, isPending: true }));
  return [...unchangedRecords, ...changedRecords];
}

/**
 * False when the server already has `change` or a later edit, or has published the record.
 * A write can commit although its reply is lost. `serverRecord` may be absent.
 */
export function isUploadRequired(change, serverRecord) {
  if (!serverRecord) return true;
  return !serverRecord.isPublished && change.updatedAt > serverRecord.updatedAt;
}
