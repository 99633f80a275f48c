const hasChecksum = (entries, checksum) => entries.some((entry) => entry.checksum === checksum);

/** A package without `effectiveDate` is effective at once; otherwise from 00:00 UTC on that date. */
export const isEffective = ({ effectiveDate }, now) =>
  !effectiveDate || Date.parse(effectiveDate) <= now;

/** Returns an effective package of `downloadedPackages`, that of `activeAircraftType` first. */
export function findReadyUpdate(downloadedPackages, activeAircraftType, now) {
  const readyPackages = downloadedPackages.filter((qrhPackage) => isEffective(qrhPackage, now));
  return (
    readyPackages.find(({ aircraftType }) => aircraftType === activeAircraftType) ??
    readyPackages[0]
  );
}

/** Returns the listings of installed aircraft types whose content is not on the device. */
export function listMissingUpdates({ listings, installed, downloaded }) {
  return listings.filter(
    ({ aircraftType, checksum }) =>
      installed.some((qrhPackage) => qrhPackage.aircraftType === aircraftType) &&
      !hasChecksum([...installed, ...downloaded], checksum),
  );
}

/** A downloaded package is withdrawn once the server no longer lists its content. */
export const isWithdrawn = (qrhPackage, listings) => !hasChecksum(listings, qrhPackage.checksum);

// In the order in which they need the user's attention.
const LISTING_STATUSES = [
  'ready',
  'failed',
  'downloading',
  'available',
  'notYetEffective',
  'current',
  'notInstalled',
];

/** Returns one of LISTING_STATUSES. The packages are undefined when absent. */
export function getListingStatus(listing, { installedPackage, downloadedPackage, download, now }) {
  if (installedPackage?.checksum === listing.checksum) return 'current';
  if (downloadedPackage?.checksum === listing.checksum) {
    return isEffective(downloadedPackage, now) ? 'ready' : 'notYetEffective';
  }
  if (download.status === 'pending') return 'downloading';
  if (download.status === 'failed') return 'failed';
  return installedPackage ? 'available' : 'notInstalled';
}

export const getMostUrgentStatus = (statuses) =>
  LISTING_STATUSES.find((status) => statuses.includes(status)) ?? 'notInstalled';

/** Whether the published file is at fault, so that downloading it again would fail again. */
export const isContentFailure = ({ code }) => ['invalidPackage', 'checksumMismatch'].includes(code);

/** Whether the received bytes differ from their listing in checksum or size. */
export const isListingMismatch = ({ code }) =>
  ['checksumMismatch', 'downloadInterrupted'].includes(code);
