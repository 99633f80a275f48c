/** An App Store with `versions`, keyed by App Store id. `lookups` records the ids of each call. */
export function createFakeStoreLookup(versions = {}) {
  return {
    versions,
    isReachable: true,
    lookups: [],
    async lookUpVersions(appStoreIds) {
      this.lookups.push(appStoreIds);
      if (!this.isReachable) throw new TypeError('Network request failed');
      return Object.fromEntries(appStoreIds.map((id) => [id, this.versions[id] ?? null]));
    },
  };
}
