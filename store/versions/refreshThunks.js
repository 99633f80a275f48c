import { FailureError } from '../../domain/failure.js';
import { parseVersionRecords } from '../../domain/server/serverReplies.js';
import { resolveChange } from '../../domain/versions/recordChanges.js';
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
  (id) =>
  async (dispatch, getState, { airlineServer }) => {
    const accountKey = selectAccountKey(getState());
    const { userId } = selectAccount(getState());
    const change = selectRegister(getState()).pendingChanges[id];

    function resolveWrite({ document, deletedAt }) {
      const [serverRecord = null] = parseVersionRecords(document ? [document] : []).records;
      if (document && !serverRecord) throw new FailureError('invalidResponse');
      return resolveChange(change, { serverRecord, deletedAt });
    }

    const { record, conflict } = await airlineServer.changeVersionRecord(id, userId, resolveWrite);
    if (conflict) dispatch(noticeShown({ code: conflict, name: (record ?? change.record).name }));
    dispatch(changeSettled({ accountKey, id, updatedAt: change.updatedAt, record }));
  };

/** Reads the account's records, then uploads its queue. It stops when the account changes. */
const exchangeRecords =
  () =>
  async (dispatch, getState, { airlineServer }) => {
    const accountKey = selectAccountKey(getState());
    const hasAccountChanged = () => selectAccountKey(getState()) !== accountKey;

    const { records, invalidIds } = parseVersionRecords(await airlineServer.listVersionRecords());
    if (hasAccountChanged()) return;
    dispatch(serverRecordsReceived({ accountKey, records, invalidIds, receivedAt: Date.now() }));

    let recordError = invalidIds.length > 0 ? new FailureError('invalidResponse') : null;
    for (const recordId of Object.keys(selectRegister(getState()).pendingChanges)) {
      if (hasAccountChanged()) return;
      try {
        await dispatch(uploadChange(recordId));
      } catch (error) {
        // A refused change stays queued without blocking the changes after it.
        if (!['refused', 'invalidResponse'].includes(error.code)) throw error;
        recordError = error;
      }
    }
    if (recordError) throw recordError;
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
