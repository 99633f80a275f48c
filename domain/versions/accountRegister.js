/**
 * The synced records of one account, last read at `syncedAt`. Each map is keyed by record id:
 * - `serverRecords`: the server's records as last seen.
 * - `pendingChanges`: `{ id, updatedAt, record }` to upload, where a null `record` is a deletion.
 * - `deviceFields`: this device's `{ installed, archived }` for a published record.
 */
export const EMPTY_REGISTER = {
  serverRecords: {},
  pendingChanges: {},
  deviceFields: {},
  syncedAt: null,
};

const DEFAULT_DEVICE_FIELDS = { installed: '', archived: false };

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
