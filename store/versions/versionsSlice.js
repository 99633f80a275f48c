import { createSlice } from '@reduxjs/toolkit';
import { object } from 'yup';
import {
  createMapSchema,
  optionalInstantSchema,
  optionalTextSchema,
} from '../../domain/schemaFields.js';
import { EMPTY_REGISTER, registerSchema } from '../../domain/versions/accountRegister.js';
import { recordSchema } from '../../domain/versions/recordSchema.js';

function getRegister(state, accountKey) {
  state.registers[accountKey] ??= structuredClone(EMPTY_REGISTER);
  return state.registers[accountKey];
}

export const versionsSchema = object({
  localRecords: createMapSchema(recordSchema),
  // Keyed by account, so that a queued change can only upload with the login that made it.
  registers: createMapSchema(registerSchema),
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
    deviceFieldsSaved(state, { payload: { accountKey, id, installed, archived } }) {
      getRegister(state, accountKey).deviceFields[id] = { installed, archived };
    },
    changeQueued(state, { payload: { accountKey, change } }) {
      getRegister(state, accountKey).pendingChanges[change.id] = change;
    },
    changeSettled(state, { payload: { accountKey, change, isUploaded } }) {
      const { serverRecords, pendingChanges } = getRegister(state, accountKey);
      // An edit made during the upload stays queued.
      if (pendingChanges[change.id].updatedAt === change.updatedAt) {
        delete pendingChanges[change.id];
      }
      if (!isUploaded) return;
      if (change.record) serverRecords[change.id] = change.record;
      else delete serverRecords[change.id];
    },
    serverRecordsReceived(state, { payload: { accountKey, records, receivedAt } }) {
      const register = getRegister(state, accountKey);
      register.serverRecords = Object.fromEntries(records.map((record) => [record.id, record]));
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
