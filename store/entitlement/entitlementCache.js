/** An entitlement comes from an App Store purchase or from an airline's licence. */
export const ENTITLEMENT_SOURCES = ['purchase', 'airline'];

export const getCacheKey = (source) => `entitlement.${source}`;

/** Resolves to the cached entitlement, or null, of each source. */
export async function readCachedEntitlements(secureStorage) {
  const entries = await Promise.all(
    ENTITLEMENT_SOURCES.map(async (source) => [
      source,
      JSON.parse(await secureStorage.getItem(getCacheKey(source))),
    ]),
  );
  return Object.fromEntries(entries);
}

/** A null `entitlement` deletes the cached one. */
export function writeCachedEntitlement(secureStorage, source, entitlement) {
  return entitlement
    ? secureStorage.setItem(getCacheKey(source), JSON.stringify(entitlement))
    : secureStorage.removeItem(getCacheKey(source));
}
