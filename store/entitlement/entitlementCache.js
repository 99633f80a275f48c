import { entitlementCacheLoaded, entitlementChanged } from './entitlementSlice.js';

/** `source` is "purchase" or "airline". */
export const getCacheKey = (source) => `entitlement.${source}`;

/** Resolves to null for a missing or unreadable entry, which the server's next reply replaces. */
async function readCachedEntitlement({ secureStorage, logger }, source) {
  try {
    return JSON.parse(await secureStorage.getItem(getCacheKey(source)));
  } catch (error) {
    logger.logError('entitlement/readCache', error);
    return null;
  }
}

/** A null `entitlement` deletes the cached one. */
export function writeCachedEntitlement(secureStorage, source, entitlement) {
  return entitlement
    ? secureStorage.setItem(getCacheKey(source), JSON.stringify(entitlement))
    : secureStorage.removeItem(getCacheKey(source));
}

export const loadEntitlements = () => async (dispatch, _getState, services) => {
  const [purchase, airline] = await Promise.all([
    readCachedEntitlement(services, 'purchase'),
    readCachedEntitlement(services, 'airline'),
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
