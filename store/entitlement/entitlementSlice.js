import { createSlice } from '@reduxjs/toolkit';

/** Not persisted: the server's replies are cached in secure storage only. */
export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: { isCacheLoaded: false, entitlements: { purchase: null, airline: null } },
  reducers: {
    entitlementCacheLoaded(state, { payload: entitlements }) {
      state.isCacheLoaded = true;
      Object.assign(state.entitlements, entitlements);
    },
  },
  selectors: {
    selectIsEntitlementCacheLoaded: (state) => state.isCacheLoaded,
    selectIsHoldoverUnlocked: (state) => Object.values(state.entitlements).some(Boolean),
  },
});

export const { entitlementCacheLoaded } = entitlementSlice.actions;
export const { selectIsEntitlementCacheLoaded, selectIsHoldoverUnlocked } =
  entitlementSlice.selectors;
