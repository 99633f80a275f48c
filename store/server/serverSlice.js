import { createSlice } from '@reduxjs/toolkit';
import { object } from 'yup';
import {
  createListSchema,
  createOptionalSchema,
  optionalInstantSchema,
  optionalTextSchema,
  requiredTextSchema,
} from '../../domain/schemaFields.js';
import { firebaseConfigSchema, listingSchema } from '../../domain/server/serverReplies.js';

const accountSchema = object({
  userId: requiredTextSchema,
  email: requiredTextSchema,
  // Null for an account without an airline.
  airlineId: optionalTextSchema,
  airlineName: requiredTextSchema,
  projectId: requiredTextSchema,
});

export const serverSchema = object({
  account: createOptionalSchema(accountSchema),
  // Kept after a sign-out, to fill in the next sign-in.
  serverUrl: optionalTextSchema,
  firebaseConfig: createOptionalSchema(firebaseConfigSchema),
  listings: createListSchema(listingSchema),
  // The last check that the server answered.
  lastCheckAt: optionalInstantSchema,
});

const initialState = serverSchema.cast({});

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
