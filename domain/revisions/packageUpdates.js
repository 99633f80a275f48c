// `installed` and `downloaded` are the packages on the device.
import { findByChecksum, isEffective, listAvailableListings } from './revisionSchedule.js';

function listUpdates({ listings, installed }, now) {
  return listAvailableListings(listings, now).filter(({ aircraftType, checksum }) => {
    const installedPackage = installed.find((entry) => entry.aircraftType === aircraftType);
    if (!installedPackage || installedPackage.checksum === checksum) return false;
    // The current revision is no update for a user who chose to install the next one early.
    const installedListing = findByChecksum(listings, installedPackage.checksum);
    return !installedListing || isEffective(installedListing, now);
  });
}

/** Returns the listings that update an installed aircraft type and are not downloaded. */
export const listMissingUpdates = ({ listings, installed, downloaded }, now) =>
  listUpdates({ listings, installed }, now).filter(
    ({ checksum }) => !findByChecksum(downloaded, checksum),
  );

/** Returns the downloaded packages that are the current revision of an installed aircraft type. */
export const listReadyUpdates = ({ listings, installed, downloaded }, now) =>
  listUpdates({ listings, installed }, now)
    .filter((listing) => isEffective(listing, now))
    .flatMap(({ checksum }) => findByChecksum(downloaded, checksum) ?? []);

// In the order in which they need the user's attention.
const LISTING_STATUSES = [
  'ready',
  'failed',
  'downloading',
  'available',
  'installedEarly',
  'upcoming',
  'current',
];

/**
 * Returns one of LISTING_STATUSES, "inEffect" for the revision that one installed early has
 * displaced, or "notInstalled". `installedPackage` is that of the listing's type, if any.
 */
export function getListingStatus(listing, { installedPackage, isDownloaded, download, now }) {
  const isListingEffective = isEffective(listing, now);
  if (installedPackage?.checksum === listing.checksum) {
    return isListingEffective ? 'current' : 'installedEarly';
  }
  if (download.status === 'pending') return 'downloading';
  if (download.status === 'failed') return 'failed';
  if (!installedPackage) return 'notInstalled';
  if (!isListingEffective) return 'upcoming';
  if (!isEffective(installedPackage, now)) return 'inEffect';
  return isDownloaded ? 'ready' : 'available';
}

export const getMostUrgentStatus = (statuses) =>
  LISTING_STATUSES.find((status) => statuses.includes(status)) ?? 'notInstalled';
