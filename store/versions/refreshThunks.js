import { createAsyncThunk } from '@reduxjs/toolkit';
import { parseVersionRecords } from '../../domain/server/serverReplies.js';
import { isUploadRequired } from '../../domain/versions/accountRegister.js';
import { noticeShown } from '../notices/noticeSlice.js';
import { selectAccount } from '../server/serverSlice.js';
import {
  selectAccountKey,
  selectAppStoreIds,
  selectHasUncheckedApps,
  selectRegister,
} from './versionSelectors.js';
import { changeSettled, serverRecordsReceived, storeVersionsReceived } from './versionsSlice.js';

const uploadChange =
  (recordId) =>
  async (dispatch, getState, { airlineServer }) => {
    const accountKey = selectAccountKey(getState());
    const { pendingChanges, serverRecords } = selectRegister(getState());
    const change = pendingChanges[recordId];
    const serverRecord = serverRecords[recordId];
    const isRequired = isUploadRequired(change, serverRecord);

    if (isRequired && change.record) {
      await airlineServer.saveVersionRecord(change.record);
    } else if (isRequired) {
      await airlineServer.deleteVersionRecord(recordId, selectAccount(getState()).userId);
    } else if (serverRecord.updatedAt !== change.updatedAt) {
      dispatch(noticeShown({ code: 'recordEditSuperseded', name: serverRecord.name }));
    }
    dispatch(changeSettled({ accountKey, change, isUploaded: isRequired }));
  };

/** Reads the account's records, then uploads its queue. It stops when the account changes. */
export const syncRecords = createAsyncThunk(
  'versions/syncRecords',
  async (_argument, { dispatch, getState, extra: { airlineServer } }) => {
    const accountKey = selectAccountKey(getState());
    const hasAccountChanged = () => selectAccountKey(getState()) !== accountKey;

    const records = parseVersionRecords(await airlineServer.listVersionRecords());
    if (hasAccountChanged()) return;
    dispatch(serverRecordsReceived({ accountKey, records, receivedAt: Date.now() }));

    let refusalError;
    for (const recordId of Object.keys(selectRegister(getState()).pendingChanges)) {
      if (hasAccountChanged()) return;
      try {
        await dispatch(uploadChange(recordId));
      } catch (error) {
        // A refused change stays queued without blocking the changes after it.
        if (error.code !== 'refused') throw error;
        refusalError = error;
      }
    }
    if (refusalError) throw refusalError;
  },
  {
    condition: (_argument, { getState }) =>
      selectAccountKey(getState()) !== null && !getState().versionsStatus.isSyncing,
  },
);

export const checkStore = createAsyncThunk(
  'versions/checkStore',
  async (_argument, { dispatch, getState, extra: { storeLookup } }) => {
    const appStoreIds = selectAppStoreIds(getState());
    if (appStoreIds.length === 0) return;
    const storeVersions = await storeLookup.lookUpVersions(appStoreIds);
    dispatch(storeVersionsReceived({ storeVersions, receivedAt: Date.now() }));
  },
);

export const refreshVersions = createAsyncThunk(
  'versions/refreshVersions',
  async (_argument, { dispatch, getState }) => {
    const [storeResult] = await Promise.all([dispatch(checkStore()), dispatch(syncRecords())]);
    // The sync can add apps that the concurrent check did not include.
    if (!storeResult.error && selectHasUncheckedApps(getState())) await dispatch(checkStore());
  },
  { condition: (_argument, { getState }) => !getState().versionsStatus.isRefreshing },
);
