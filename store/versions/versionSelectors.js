import { createSelector } from '@reduxjs/toolkit';
import {
  EMPTY_REGISTER,
  getAccountKey,
  listSyncedRecords,
} from '../../domain/versions/accountRegister.js';
import { assessRecord } from '../../domain/versions/assessRecord.js';
import { selectAccount } from '../server/serverSlice.js';

export const selectAccountKey = (state) => getAccountKey(selectAccount(state));

export const selectRegister = (state) =>
  state.versions.registers[selectAccountKey(state)] ?? EMPTY_REGISTER;

/** The standalone records and those of the signed-in account, as returned by assessRecord. */
export const selectRecords = createSelector(
  [(state) => state.versions.localRecords, selectRegister, (state) => state.versions.storeVersions],
  (localRecords, register, storeVersions) =>
    [
      ...Object.values(localRecords).map((record) => ({ ...record, syncMode: 'local' })),
      ...listSyncedRecords(register).map((record) => ({ ...record, syncMode: 'server' })),
    ].map((record) => assessRecord(record, storeVersions)),
);

export const selectRecord = (state, id) => selectRecords(state).find((record) => record.id === id);

export const selectOutdatedCount = createSelector(
  [selectRecords],
  (records) => records.filter(({ archived, status }) => !archived && status === 'outdated').length,
);

export const selectAppStoreIds = createSelector([selectRecords], (records) => [
  ...new Set(records.map((record) => record.appStoreId).filter(Boolean)),
]);

export const selectHasUncheckedApps = (state) =>
  selectAppStoreIds(state).some((id) => !Object.hasOwn(state.versions.storeVersions, id));

/** The time of the last App Store check, or of the last sync when no record is in the App Store. */
export const selectLastCheckAt = (state) =>
  selectAppStoreIds(state).length > 0
    ? state.versions.storeCheckedAt
    : selectRegister(state).syncedAt;

/** Whether synced records are hidden, because of a sign-out or an account without an airline. */
export const selectHasHiddenRecords = (state) =>
  selectAccountKey(state) === null &&
  Object.values(state.versions.registers).some(
    ({ serverRecords, pendingChanges }) =>
      Object.keys(serverRecords).length + Object.keys(pendingChanges).length > 0,
  );
