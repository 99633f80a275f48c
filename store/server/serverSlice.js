import { createSlice } from '@reduxjs/toolkit';

export const serverSlice = createSlice({
  name: 'server',
  initialState: {
    // { userId, email, airlineId, airlineName, projectId }; `airlineId` is null without an airline.
    account: null,
  },
  reducers: {
    signedIn(state, { payload: { account } }) {
      state.account = account;
    },
    signedOut(state) {
      state.account = null;
    },
  },
  selectors: {
    selectAccount: (state) => state.account,
  },
});

export const { signedIn, signedOut } = serverSlice.actions;
export const { selectAccount } = serverSlice.selectors;
