import { createSelector } from '@reduxjs/toolkit';
import { assessRevision } from '../../domain/revisions/assessRevision.js';
import {
  EMPTY_REGISTER,
  getAccountKey,
  listSyncedRecords,
} from '../../domain/versions/accountRegister.js';
import { assessRecord } from '../../domain/versions/assessRecord.js';
import { needsUpdate } from '../../domain/versions/recordList.js';
import { selectInstalledPackages } from '../packages/packagesSlice.js';
import { selectIsCheckComplete } from '../server/serverSelectors.js';
import {
  selectAccount,
  selectLastKnownListings,
  selectListingsPublisherId,
} from '../server/serverSlice.js';

const RECORD_STATUSES_BY_REVISION_STATUS = {
  current: 'current',
  superseded: 'outdated',
  withdrawn: 'withdrawn',
  notPublished: 'notComparable',
  notYetEffective: 'notYetEffective',
  unknown: 'latestUnknown',
};

export const selectAccountKey = (state) => getAccountKey(selectAccount(state));

export const selectRegister = (state) =>
  state.versions.registers[selectAccountKey(state)] ?? EMPTY_REGISTER;

/** The standalone records and those of the signed-in account, as returned by assessRecord. */
export const selectRecords = createSelector(
  [
    (state) => state.versions.localRecords,
    selectRegister,
    (state) => state.versions.deviceFields,
    (state) => state.versions.storeVersions,
  ],
  (localRecords, register, deviceFields, storeVersions) =>
    [
      ...Object.values(localRecords).map((record) => ({ ...record, syncMode: 'local' })),
      ...listSyncedRecords(register, deviceFields).map((record) => ({
        ...record,
        syncMode: 'server',
      })),
    ].map((record) => assessRecord(record, storeVersions)),
);

export const selectRecord = (state, id) => selectRecords(state).find((record) => record.id === id);

/** The installed handbooks, with the fields that assessRecord gives a record. */
export const selectHandbookRecords = createSelector(
  [
    selectInstalledPackages,
    selectLastKnownListings,
    selectListingsPublisherId,
    (state) => selectIsCheckComplete(state),
    (_state, now) => now,
  ],
  (installedPackages, listings, publisherId, isCheckComplete, now) =>
    installedPackages.map((qrhPackage) => {
      const { status, currentListing } = assessRevision(qrhPackage, { listings, publisherId }, now);
      const isUnconfirmed = status === 'current' && !isCheckComplete;
      return {
        id: qrhPackage.id,
        aircraftType: qrhPackage.aircraftType,
        installed: qrhPackage.qrhVersion,
        latestVersion: currentListing?.qrhVersion,
        status: isUnconfirmed ? 'unchecked' : RECORD_STATUSES_BY_REVISION_STATUS[status],
      };
    }),
);

const selectOutdatedRecordCount = createSelector(
  [selectRecords],
  (records) => records.filter((record) => !record.archived && needsUpdate(record)).length,
);

export const selectOutdatedCount = (state, now) =>
  selectOutdatedRecordCount(state) + selectHandbookRecords(state, now).filter(needsUpdate).length;

export const selectAppStoreIds = createSelector([selectRecords], (records) => [
  ...new Set(records.map((record) => record.appStoreId).filter(Boolean)),
]);

export const selectHasUncheckedApps = (state) =>
  selectAppStoreIds(state).some((id) => !Object.hasOwn(state.versions.storeVersions, id));

/** The time of the last App Store check, or of the last sync when no record is in the App Store. */
export const selectVersionsCheckedAt = (state) =>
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
