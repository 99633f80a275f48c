import { object } from 'yup';
import { createMapSchema, optionalInstantSchema } from '../schemaFields.js';
import { applyRecordChange, changeSchema } from './recordChanges.js';
import { recordSchema, serverRecordSchema } from './recordSchema.js';

/** The fields of a published record that belong to the device, whoever is signed in. */
export const deviceFieldsSchema = recordSchema.pick(['installed', 'archived']);

/** The synced records of one account, last read at `syncedAt`. Each map is keyed by record id. */
export const registerSchema = object({
  serverRecords: createMapSchema(serverRecordSchema),
  pendingChanges: createMapSchema(changeSchema),
  syncedAt: optionalInstantSchema,
});

export const EMPTY_REGISTER = registerSchema.cast({});

const DEFAULT_DEVICE_FIELDS = deviceFieldsSchema.cast({});

/** Identifies the register of `account`. Null for an account that cannot sync. */
export const getAccountKey = (account) =>
  account?.airlineId ? `${account.projectId}/${account.airlineId}/${account.userId}` : null;

/** Returns the server's records with this device's changes applied. */
export function listSyncedRecords({ serverRecords, pendingChanges }, deviceFields) {
  const unchangedRecords = Object.values(serverRecords)
    .filter((record) => !Object.hasOwn(pendingChanges, record.id))
    .map((record) =>
      record.isPublished
        ? { ...record, ...DEFAULT_DEVICE_FIELDS, ...deviceFields[record.id] }
        : record,
    );
  const changedRecords = Object.values(pendingChanges)
    .filter((change) => change.record)
    .map((change) => ({ ...applyRecordChange(change, serverRecords[change.id]), isPending: true }));
  return [...unchangedRecords, ...changedRecords];
}
