import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { isWithdrawn } from '../../domain/server/packageUpdates.js';
import { listingsReceived, signedIn, signedOut } from './serverSlice.js';

const initialState = {
  isChecking: false,
  // The failure of the last check; see describeFailure.
  checkFailure: null,
  // By listing checksum: { status: "downloading" | "verifying", fraction } or
  // { status: "failed", failure }
  downloads: {},
  installingPackageId: null,
};

export const serverStatusSlice = createSlice({
  name: 'serverStatus',
  initialState,
  reducers: {
    checkStarted(state) {
      state.isChecking = true;
    },
    checkFailed(state, { payload: failure }) {
      state.isChecking = false;
      state.checkFailure = failure;
    },
    downloadProgressed(state, { payload: { checksum, status, fraction } }) {
      state.downloads[checksum] = { status, fraction };
    },
    downloadFailed(state, { payload: { checksum, failure } }) {
      state.downloads[checksum] = { status: 'failed', failure };
    },
    downloadFinished(state, { payload: checksum }) {
      delete state.downloads[checksum];
    },
    downloadCancelled(state, { payload: checksum }) {
      delete state.downloads[checksum];
    },
    installStarted(state, { payload: packageId }) {
      state.installingPackageId = packageId;
    },
    installFinished(state) {
      state.installingPackageId = null;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(listingsReceived, (state, { payload: { listings } }) => {
        state.isChecking = false;
        state.checkFailure = null;
        for (const checksum of Object.keys(state.downloads)) {
          if (isWithdrawn({ checksum }, listings)) delete state.downloads[checksum];
        }
      })
      .addMatcher(isAnyOf(signedIn, signedOut), ({ installingPackageId }) => ({
        ...initialState,
        installingPackageId,
      }));
  },
  selectors: {
    selectIsChecking: (state) => state.isChecking,
    selectCheckFailure: (state) => state.checkFailure,
    selectIsLoginExpired: (state) =>
      ['signInRequired', 'accountDisabled'].includes(state.checkFailure?.code),
    selectDownload: (state, checksum) => state.downloads[checksum],
    selectInstallingPackageId: (state) => state.installingPackageId,
  },
});

export const {
  checkStarted,
  checkFailed,
  downloadProgressed,
  downloadFailed,
  downloadFinished,
  downloadCancelled,
  installStarted,
  installFinished,
} = serverStatusSlice.actions;
export const {
  selectIsChecking,
  selectCheckFailure,
  selectIsLoginExpired,
  selectDownload,
  selectInstallingPackageId,
} = serverStatusSlice.selectors;
