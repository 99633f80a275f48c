/** `source` is "purchase" or "airline". */
export const getCacheKey = (source) => `entitlement.${source}`;

/** Resolves to null for a missing or unreadable entry, which the server's next reply replaces. */
export async function readCachedEntitlement(secureStorage, source) {
  try {
    return JSON.parse(await secureStorage.getItem(getCacheKey(source)));
  } catch {
    return null;
  }
}

/** A null `entitlement` deletes the cached one. */
export function writeCachedEntitlement(secureStorage, source, entitlement) {
  return entitlement
    ? secureStorage.setItem(getCacheKey(source), JSON.stringify(entitlement))
    : secureStorage.removeItem(getCacheKey(source));
}
