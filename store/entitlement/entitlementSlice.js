import { createSlice } from '@reduxjs/toolkit';

/** Not persisted: the server's replies are cached in secure storage only. */
export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: {
    isCacheLoaded: false,
    // purchase: { id }; airline: { id, projectId, airlineId }
    entitlements: { purchase: null, airline: null },
  },
  reducers: {
    entitlementCacheLoaded(state, { payload: entitlements }) {
      state.isCacheLoaded = true;
      state.entitlements = entitlements;
    },
    entitlementChanged(state, { payload: { source, entitlement } }) {
      state.entitlements[source] = entitlement;
    },
  },
  selectors: {
    selectIsEntitlementCacheLoaded: (state) => state.isCacheLoaded,
    selectEntitlements: (state) => state.entitlements,
    selectIsHoldoverUnlocked: (state) => Object.values(state.entitlements).some(Boolean),
  },
});

export const { entitlementCacheLoaded, entitlementChanged } = entitlementSlice.actions;

export const { selectIsEntitlementCacheLoaded, selectEntitlements, selectIsHoldoverUnlocked } =
  entitlementSlice.selectors;
