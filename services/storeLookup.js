import { getLocales } from 'expo-localization';
import { FailureError, rethrowAs } from '../domain/failure.js';
import { runWithTimeout } from '../domain/server/runWithTimeout.js';
import { isBundleId } from '../domain/versions/storeId.js';

const LOOKUP_URL = 'https://itunes.apple.com/lookup';
const DEFAULT_COUNTRY = 'US';
const MAX_BATCH_SIZE = 50;

function getCountry() {
  const [{ regionCode }] = getLocales();
  // A region can be absent, or an area without a storefront such as "150" for Europe.
  return /^[A-Z]{2}$/.test(regionCode) ? regionCode : DEFAULT_COUNTRY;
}

function createBatches(parameterName, ids) {
  return Array.from({ length: Math.ceil(ids.length / MAX_BATCH_SIZE) }, (_, index) => ({
    [parameterName]: ids.slice(index * MAX_BATCH_SIZE, (index + 1) * MAX_BATCH_SIZE).join(','),
  }));
}

async function fetchApps(batch, country, signal) {
  const query = new URLSearchParams({
    ...batch,
    country,
    entity: 'software',
    // Apple's cache can be a day old, and a unique URL bypasses it.
    timestamp: String(Date.now()),
  });
  const response = await fetch(`${LOOKUP_URL}?${query}`, { signal }).catch(
    rethrowAs('unreachable'),
  );
  // The reply for a country without a storefront.
  if (response.status === 400 && country !== DEFAULT_COUNTRY) {
    return fetchApps(batch, DEFAULT_COUNTRY, signal);
  }
  if (!response.ok) throw new FailureError('refused');
  const { results } = await response.json().catch(rethrowAs('invalidResponse'));
  if (!Array.isArray(results)) throw new FailureError('invalidResponse');
  return results.filter((result) => result.wrapperType === 'software');
}

export function createStoreLookup() {
  return {
    /** Maps each App Store number or bundle id to its version, or to null when it is not found. */
    async lookUpVersions(appStoreIds) {
      const numericIds = appStoreIds.filter((id) => !isBundleId(id));
      const batches = [
        ...createBatches('id', numericIds),
        ...createBatches('bundleId', appStoreIds.filter(isBundleId)),
      ];
      const replies = await runWithTimeout((signal) =>
        Promise.all(batches.map((batch) => fetchApps(batch, getCountry(), signal))),
      );

      const versions = new Map();
      for (const { trackId, bundleId, version } of replies.flat()) {
        versions.set(String(trackId), version).set(bundleId.toLowerCase(), version);
      }
      return Object.fromEntries(
        appStoreIds.map((id) => [id, versions.get(id.toLowerCase()) ?? null]),
      );
    },
  };
}
