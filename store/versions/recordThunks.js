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

const queueChange = (change) => (dispatch, getState) =>
  dispatch(changeQueued({ accountKey: selectAccountKey(getState()), change }));

const writeRecord = (fields) => (dispatch, getState) => {
  const { id, name, installed, latest, storeId, notes, archived } = fields;
  const updatedAt = getNextUpdatedAt(selectRecord(getState(), id));
  const record = { id, name, installed, latest, storeId, notes, archived, updatedAt };

  if (fields.syncMode === 'local') {
    dispatch(localRecordSaved(record));
  } else if (fields.isPublished) {
    const accountKey = selectAccountKey(getState());
    dispatch(deviceFieldsSaved({ accountKey, id, installed, archived }));
  } else {
    const { userId, airlineId } = selectAccount(getState());
    const serverRecord = { ...record, airlineId, ownerId: userId, isPublished: false };
    dispatch(queueChange({ id, updatedAt, record: serverRecord }));
  }
};

/** `fields` is a result of parseFormValues. The `syncMode` "server" requires an airline account. */
export const createRecord =
  (fields) =>
  (dispatch, _getState, { crypto }) =>
    dispatch(writeRecord({ archived: false, ...fields, id: crypto.createUuid() }));

export const deleteRecord = (id) => (dispatch, getState) => {
  const record = selectRecord(getState(), id);
  if (record.syncMode === 'local') dispatch(localRecordDeleted(id));
  else dispatch(queueChange({ id, updatedAt: getNextUpdatedAt(record), record: null }));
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
