import { selectAccount } from '../server/serverSlice.js';
import { selectAccountKey, selectRecord } from './versionSelectors.js';
import {
  changeQueued,
  deviceFieldsSaved,
  localRecordDeleted,
  localRecordSaved,
} from './versionsSlice.js';

/** Later than the edit that it replaces, even when this device's clock runs behind. */
const getNextUpdatedAt = (previousRecord) =>
  Math.max(Date.now(), (previousRecord?.updatedAt ?? 0) + 1);

/** The action that stores `fields` in the register of their `syncMode`. */
function createSaveAction(state, fields, updatedAt) {
  const { id, name, installed, latest, storeId, notes, archived } = fields;
  const record = { id, name, installed, latest, storeId, notes, archived, updatedAt };
  if (fields.syncMode === 'local') return localRecordSaved(record);

  const accountKey = selectAccountKey(state);
  if (fields.isPublished) return deviceFieldsSaved({ accountKey, id, installed, archived });

  const { userId, airlineId } = selectAccount(state);
  const serverRecord = { ...record, airlineId, ownerId: userId, isPublished: false };
  return changeQueued({ accountKey, change: { id, updatedAt, record: serverRecord } });
}

const writeRecord = (fields) => (dispatch, getState) => {
  const updatedAt = getNextUpdatedAt(selectRecord(getState(), fields.id));
  dispatch(createSaveAction(getState(), fields, updatedAt));
};

/** `fields` is a result of parseFormValues. The `syncMode` "server" requires an airline account. */
export const createRecord =
  (fields) =>
  (dispatch, _getState, { crypto }) =>
    dispatch(writeRecord({ archived: false, ...fields, id: crypto.createUuid() }));

/** Returns the action that restores the record, even after the deletion has been uploaded. */
export const deleteRecord = (id) => (dispatch, getState) => {
  const record = selectRecord(getState(), id);
  const change = { id, updatedAt: getNextUpdatedAt(record), record: null };
  if (record.syncMode === 'local') dispatch(localRecordDeleted(id));
  else dispatch(changeQueued({ accountKey: selectAccountKey(getState()), change }));
  return createSaveAction(getState(), record, getNextUpdatedAt(change));
};

/** On a published record only `installed` and `archived` change, and only on this device. */
export const updateRecord = (id, changedFields) => (dispatch, getState) => {
  const record = selectRecord(getState(), id);
  const fields = { ...record, ...changedFields };
  if (fields.syncMode === record.syncMode) {
    dispatch(writeRecord(fields));
    return;
  }
  // The moved record gets a new id, because a later edit elsewhere can keep the server's copy.
  dispatch(createRecord(fields));
  dispatch(deleteRecord(id));
};
