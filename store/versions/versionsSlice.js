import { createSlice } from '@reduxjs/toolkit';
import { object } from 'yup';
import {
  createMapSchema,
  optionalInstantSchema,
  optionalTextSchema,
} from '../../domain/schemaFields.js';
import {
  deviceFieldsSchema,
  EMPTY_REGISTER,
  registerSchema,
} from '../../domain/versions/accountRegister.js';
import { recordSchema } from '../../domain/versions/recordSchema.js';

function getRegister(state, accountKey) {
  state.registers[accountKey] ??= structuredClone(EMPTY_REGISTER);
  return state.registers[accountKey];
}

export const versionsSchema = object({
  localRecords: createMapSchema(recordSchema),
  // Keyed by account, so that a queued change can only upload with the login that made it.
  registers: createMapSchema(registerSchema),
  // Keyed by the id of a published record.
  deviceFields: createMapSchema(deviceFieldsSchema),
  // Keyed by App Store id. Results depend on the device's country, so they are never synced.
  storeVersions: createMapSchema(optionalTextSchema),
  storeCheckedAt: optionalInstantSchema,
});

export const versionsSlice = createSlice({
  name: 'versions',
  initialState: versionsSchema.cast({}),
  reducers: {
    localRecordSaved(state, { payload: record }) {
      state.localRecords[record.id] = record;
    },
    localRecordDeleted(state, { payload: id }) {
      delete state.localRecords[id];
    },
    deviceFieldsSaved(state, { payload: { id, installed, archived } }) {
      state.deviceFields[id] = { installed, archived };
    },
    changeQueued(state, { payload: { accountKey, change } }) {
      getRegister(state, accountKey).pendingChanges[change.id] = change;
    },
    /** `record` is what the server has after the change of `updatedAt`, or null. */
    changeSettled(state, { payload: { accountKey, id, updatedAt, record } }) {
      const { serverRecords, pendingChanges } = getRegister(state, accountKey);
      if (record) serverRecords[id] = record;
      else delete serverRecords[id];

      // Only what was done during the upload stays queued.
      const change = pendingChanges[id];
      if (change.updatedAt === updatedAt) delete pendingChanges[id];
      for (const [fieldName, { editedAt }] of Object.entries(change.edits)) {
        if (editedAt <= updatedAt) delete change.edits[fieldName];
      }
    },
    serverRecordsReceived(state, { payload: { accountKey, records, invalidIds, receivedAt } }) {
      const register = getRegister(state, accountKey);
      const lastValidRecords = invalidIds.flatMap((id) => register.serverRecords[id] ?? []);
      register.serverRecords = Object.fromEntries(
        [...records, ...lastValidRecords].map((record) => [record.id, record]),
      );
      register.syncedAt = receivedAt;
    },
    storeVersionsReceived(state, { payload: { storeVersions, receivedAt } }) {
      state.storeVersions = storeVersions;
      state.storeCheckedAt = receivedAt;
    },
  },
});

export const {
  localRecordSaved,
  localRecordDeleted,
  deviceFieldsSaved,
  changeQueued,
  changeSettled,
  serverRecordsReceived,
  storeVersionsReceived,
} = versionsSlice.actions;
