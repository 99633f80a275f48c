import { getAccountKey } from '../../domain/versions/accountRegister.js';
import { listEdits } from '../../domain/versions/recordChanges.js';

const mapValues = (map, getValue) =>
  Object.fromEntries(Object.entries(map ?? {}).map(([key, value]) => [key, getValue(value)]));

function migrateChange(change, serverRecord) {
  if (!change.record || !serverRecord) return { ...change, isNew: !serverRecord };
  const edits = listEdits(serverRecord, change.record);
  // A record that was edited later on the server is not the base of the change.
  const isBase = serverRecord.updatedAt < change.updatedAt;
  return { ...change, edits: isBase ? edits : mapValues(edits, ({ editedAt }) => ({ editedAt })) };
}

/** Format 1 queued whole records, and kept `deviceFields` in the register of each account. */
export function migrateVersions({ versions, server }) {
  const signedInRegister = versions.registers[getAccountKey(server?.account)];
  const registers = [...Object.values(versions.registers), signedInRegister];

  return {
    ...versions,
    deviceFields: Object.assign({}, ...registers.map((register) => register?.deviceFields)),
    registers: mapValues(versions.registers, ({ serverRecords, pendingChanges, syncedAt }) => ({
      serverRecords,
      pendingChanges: mapValues(pendingChanges, (change) =>
        migrateChange(change, serverRecords[change.id]),
      ),
      syncedAt,
    })),
  };
}
