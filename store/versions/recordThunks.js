import { listEdits } from '../../domain/versions/recordChanges.js';
import { selectAccount } from '../server/serverSlice.js';
import { selectAccountKey, selectRecord, selectRegister } from './versionSelectors.js';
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
  if (fields.isPublished) return deviceFieldsSaved({ id, installed, archived });

  const { userId, airlineId } = selectAccount(state);
  const baseRecord = selectRecord(state, id);
  const queuedChange = selectRegister(state).pendingChanges[id];
  const change = {
    id,
    updatedAt,
    record: { ...record, airlineId, ownerId: userId, isPublished: false, fieldUpdatedAt: {} },
    edits: baseRecord ? listEdits(baseRecord, record, queuedChange?.edits) : {},
    isNew: queuedChange?.isNew ?? !baseRecord,
  };
  return changeQueued({ accountKey: selectAccountKey(state), change });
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
  const change = { id, updatedAt: getNextUpdatedAt(record), record: null, edits: {} };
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
