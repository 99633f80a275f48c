import { readCachedEntitlement, writeCachedEntitlement } from './entitlementCache.js';
import { entitlementCacheLoaded, entitlementChanged } from './entitlementSlice.js';

export const loadEntitlements =
  () =>
  async (dispatch, _getState, { secureStorage }) => {
    const [purchase, airline] = await Promise.all([
      readCachedEntitlement(secureStorage, 'purchase'),
      readCachedEntitlement(secureStorage, 'airline'),
    ]);
    dispatch(entitlementCacheLoaded({ purchase, airline }));
  };

/** Applies `entitlement` at once, and rejects when it cannot be cached. */
export const saveEntitlement =
  (source, entitlement) =>
  async (dispatch, _getState, { secureStorage }) => {
    dispatch(entitlementChanged({ source, entitlement }));
    await writeCachedEntitlement(secureStorage, source, entitlement);
  };
