import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { object } from 'yup';
import {
  createListSchema,
  createOptionalSchema,
  optionalInstantSchema,
  optionalTextSchema,
  requiredTextSchema,
} from '../../domain/schemaFields.js';
import {
  firebaseConfigSchema,
  invalidListingSchema,
  listingSchema,
} from '../../domain/server/serverReplies.js';
import { packageInstalled, packageRemoved } from '../packages/packagesSlice.js';

const NO_LISTINGS = [];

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
  // These outlast the login, so that a superseded handbook stays marked.
  listings: createListSchema(listingSchema),
  listingsPublisherId: optionalTextSchema,
  invalidListings: createListSchema(invalidListingSchema),
  // The last check that the server answered for this login.
  lastCheckAt: optionalInstantSchema,
  // Null until the server has a report of the packages that are installed now.
  reportedAt: optionalInstantSchema,
});

const initialState = serverSchema.cast({});

const hasListings = ({ account, lastCheckAt }) => Boolean(account?.airlineId && lastCheckAt);

const getPublisher = ({ account }) => ({
  id: `${account.projectId}/${account.airlineId}`,
  name: account.airlineName,
});

export const serverSlice = createSlice({
  name: 'server',
  initialState,
  reducers: {
    signedIn: (
      { listings, listingsPublisherId },
      { payload: { account, serverUrl, firebaseConfig } },
    ) => ({
      ...initialState,
      listings,
      listingsPublisherId,
      account,
      serverUrl,
      firebaseConfig,
    }),
    signedOut: ({ listings, listingsPublisherId, serverUrl }) => ({
      ...initialState,
      listings,
      listingsPublisherId,
      serverUrl,
    }),
    /** The `airlineId` of the payload is null for an account without an airline. */
    checkAnswered(state, { payload: { airlineId, listings, invalidListings, checkedAt } }) {
      state.account.airlineId = airlineId;
      state.invalidListings = invalidListings;
      state.lastCheckAt = checkedAt;
      if (!airlineId) return;
      // A listing that has become malformed is not withdrawn.
      const isInvalid = ({ id }) => invalidListings.some((listing) => listing.id === id);
      state.listings = [...listings, ...state.listings.filter(isInvalid)];
      state.listingsPublisherId = getPublisher(state).id;
    },
    deviceReported(state, { payload: reportedAt }) {
      state.reportedAt = reportedAt;
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(isAnyOf(packageInstalled, packageRemoved), (state) => {
      state.reportedAt = null;
    });
  },
  selectors: {
    selectAccount: (state) => state.account,
    selectServerUrl: (state) => state.serverUrl,
    selectFirebaseConfig: (state) => state.firebaseConfig,
    /** Whether the server has sent listings to the present login. */
    selectHasListings: hasListings,
    selectListings: (state) => (hasListings(state) ? state.listings : NO_LISTINGS),
    selectLastKnownListings: (state) => state.listings,
    selectListingsPublisherId: (state) => state.listingsPublisherId,
    selectInvalidListings: (state) => state.invalidListings,
    selectLastCheckAt: (state) => state.lastCheckAt,
    selectReportedAt: (state) => state.reportedAt,
    /** The `publisher` of the packages that the signed-in account downloads. */
    selectPublisher: getPublisher,
  },
});

export const { signedIn, signedOut, checkAnswered, deviceReported } = serverSlice.actions;
export const {
  selectAccount,
  selectServerUrl,
  selectFirebaseConfig,
  selectHasListings,
  selectListings,
  selectLastKnownListings,
  selectListingsPublisherId,
  selectInvalidListings,
  selectLastCheckAt,
  selectReportedAt,
  selectPublisher,
} = serverSlice.selectors;
