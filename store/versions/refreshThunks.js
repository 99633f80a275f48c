import { parseVersionRecords } from '../../domain/server/serverReplies.js';
import { isUploadRequired } from '../../domain/versions/accountRegister.js';
import { noticeShown } from '../notices/noticeSlice.js';
import { selectIsPending } from '../requests/requestsSlice.js';
import { runRequest } from '../requests/runRequest.js';
import { selectAccount } from '../server/serverSlice.js';
import {
  selectAccountKey,
  selectAppStoreIds,
  selectHasUncheckedApps,
  selectRegister,
} from './versionSelectors.js';
import { changeSettled, serverRecordsReceived, storeVersionsReceived } from './versionsSlice.js';

export const SYNC_KEY = 'versions/sync';
export const STORE_CHECK_KEY = 'versions/storeCheck';
export const REFRESH_KEY = 'versions/refresh';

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
const exchangeRecords =
  () =>
  async (dispatch, getState, { airlineServer }) => {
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
  };

export const syncRecords = () => async (dispatch, getState) => {
  if (selectAccountKey(getState()) === null || selectIsPending(getState(), SYNC_KEY)) return;
  await dispatch(runRequest(SYNC_KEY, () => dispatch(exchangeRecords())));
};

const fetchStoreVersions =
  () =>
  async (dispatch, getState, { storeLookup }) => {
    const appStoreIds = selectAppStoreIds(getState());
    if (appStoreIds.length === 0) return;
    const storeVersions = await storeLookup.lookUpVersions(appStoreIds);
    dispatch(storeVersionsReceived({ storeVersions, receivedAt: Date.now() }));
  };

export const refreshVersions = () => async (dispatch, getState) => {
  const checkStore = () =>
    dispatch(runRequest(STORE_CHECK_KEY, () => dispatch(fetchStoreVersions())));

  async function checkStoreAndServer() {
    const [storeCheck] = await Promise.all([checkStore(), dispatch(syncRecords())]);
    // The sync can add apps that the concurrent check did not include.
    if (!storeCheck.failure && selectHasUncheckedApps(getState())) await checkStore();
  }

  if (selectIsPending(getState(), REFRESH_KEY)) return;
  await dispatch(runRequest(REFRESH_KEY, checkStoreAndServer));
};
