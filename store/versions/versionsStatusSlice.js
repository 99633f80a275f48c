import { createSlice } from '@reduxjs/toolkit';
import { checkStore, refreshVersions, syncRecords } from './refreshThunks.js';

export const versionsStatusSlice = createSlice({
  name: 'versionsStatus',
  initialState: { isRefreshing: false, isSyncing: false, syncError: null, storeError: null },
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(refreshVersions.pending, (state) => {
        state.isRefreshing = true;
      })
      .addCase(syncRecords.pending, (state) => {
        state.isSyncing = true;
      })
      .addMatcher(refreshVersions.settled, (state) => {
        state.isRefreshing = false;
      })
      .addMatcher(syncRecords.settled, (state, { error = null }) => {
        state.isSyncing = false;
        state.syncError = error;
      })
      .addMatcher(checkStore.settled, (state, { error = null }) => {
        state.storeError = error;
      });
  },
  selectors: {
    selectVersionsStatus: (state) => state,
  },
});

export const { selectVersionsStatus } = versionsStatusSlice.selectors;
