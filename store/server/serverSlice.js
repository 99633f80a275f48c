import { createSlice } from '@reduxjs/toolkit';

const initialState = {
  // { userId, email, airlineId, airlineName, projectId }; `airlineId` is null without an airline.
  account: null,
  // Kept after a sign-out, to fill in the next sign-in.
  serverUrl: null,
  firebaseConfig: null,
  // The published packages: { id, aircraftType, qrhVersion, effectiveDate, checksum, sizeBytes }
  listings: [],
  // The last check that the server answered.
  lastCheckAt: null,
};

export const serverSlice = createSlice({
  name: 'server',
  initialState,
  reducers: {
    signedIn: (_state, { payload: { account, serverUrl, firebaseConfig } }) => ({
      ...initialState,
      account,
      serverUrl,
      firebaseConfig,
    }),
    signedOut: ({ serverUrl }) => ({ ...initialState, serverUrl }),
    airlineIdRefreshed(state, { payload: airlineId }) {
      state.account.airlineId = airlineId;
    },
    listingsReceived(state, { payload: { listings, checkedAt } }) {
      state.listings = listings;
      state.lastCheckAt = checkedAt;
    },
  },
  selectors: {
    selectAccount: (state) => state.account,
    selectServerUrl: (state) => state.serverUrl,
    selectFirebaseConfig: (state) => state.firebaseConfig,
    selectListings: (state) => state.listings,
    selectLastCheckAt: (state) => state.lastCheckAt,
  },
});

export const { signedIn, signedOut, airlineIdRefreshed, listingsReceived } = serverSlice.actions;
export const {
  selectAccount,
  selectServerUrl,
  selectFirebaseConfig,
  selectListings,
  selectLastCheckAt,
} = serverSlice.selectors;
