import { createSlice } from '@reduxjs/toolkit';

const BUSY_PURCHASE_STATUSES = ['purchasing', 'restoring', 'verifying'];
const DISMISSIBLE_PURCHASE_STATUSES = ['cancelled', 'failed', 'notFound', 'restoreFailed'];

/** Not persisted: the server's replies are cached in secure storage only. */
export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: {
    isCacheLoaded: false,
    // purchase: { id }; airline: { id, projectId, airlineId }
    entitlements: { purchase: null, airline: null },
    // "loading", "available" (with `displayPrice`), "unreachable" or "unavailable"
    offer: { status: 'loading' },
    // "idle", a busy status, or a result: "active", "pending", "cancelled", "failed", "unverified",
    // "rejected", "revoked", "notFound" or "restoreFailed"
    purchaseStatus: 'idle',
    // "idle", "checking", "active", "revoked", "none", "signInRequired" or "failed"
    licenceStatus: 'idle',
  },
  reducers: {
    entitlementCacheLoaded(state, { payload: entitlements }) {
      state.isCacheLoaded = true;
      state.entitlements = entitlements;
    },
    entitlementChanged(state, { payload: { source, entitlement } }) {
      state.entitlements[source] = entitlement;
    },
    offerChanged(state, { payload: offer }) {
      state.offer = offer;
    },
    purchaseStatusChanged(state, { payload: status }) {
      state.purchaseStatus = status;
    },
    purchaseResultDismissed(state) {
      if (DISMISSIBLE_PURCHASE_STATUSES.includes(state.purchaseStatus)) {
        state.purchaseStatus = 'idle';
      }
    },
    licenceStatusChanged(state, { payload: status }) {
      state.licenceStatus = status;
    },
  },
  selectors: {
    selectIsEntitlementCacheLoaded: (state) => state.isCacheLoaded,
    selectEntitlements: (state) => state.entitlements,
    selectIsHoldoverUnlocked: (state) => Object.values(state.entitlements).some(Boolean),
    selectOffer: (state) => state.offer,
    selectPurchaseStatus: (state) => state.purchaseStatus,
    selectIsPurchaseBusy: (state) => BUSY_PURCHASE_STATUSES.includes(state.purchaseStatus),
    selectLicenceStatus: (state) => state.licenceStatus,
  },
});

export const {
  entitlementCacheLoaded,
  entitlementChanged,
  offerChanged,
  purchaseStatusChanged,
  purchaseResultDismissed,
  licenceStatusChanged,
} = entitlementSlice.actions;

export const {
  selectIsEntitlementCacheLoaded,
  selectEntitlements,
  selectIsHoldoverUnlocked,
  selectOffer,
  selectPurchaseStatus,
  selectIsPurchaseBusy,
  selectLicenceStatus,
} = entitlementSlice.selectors;
