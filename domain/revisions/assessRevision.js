import { compareVersions } from '../versions/compareVersions.js';
import { getSchedule, isEffective } from './revisionSchedule.js';

/** Returns "later" or "earlier" as `revision` relates to `other`, and otherwise "uncertain". */
export function getRevisionOrder(revision, other) {
  // NaN when a date is missing.
  const dateDifference = Date.parse(revision.effectiveDate) - Date.parse(other.effectiveDate);
  const versionOrder = compareVersions(revision.qrhVersion, other.qrhVersion);
  if (dateDifference < 0) return 'earlier';
  if (dateDifference > 0) return versionOrder === -1 ? 'uncertain' : 'later';
  if (!versionOrder) return 'uncertain';
  return versionOrder === 1 ? 'later' : 'earlier';
}

function getRevisionStatus(qrhPackage, currentListing, publisherId) {
  const isFromServer = qrhPackage.publisher?.id === publisherId;
  if (!currentListing) return isFromServer ? 'withdrawn' : 'unknown';
  if (currentListing.checksum === qrhPackage.checksum) return 'current';
  if (currentListing.qrhVersion === qrhPackage.qrhVersion) return 'notPublished';

  const listingOrder = getRevisionOrder(currentListing, qrhPackage);
  if (isFromServer) return listingOrder === 'earlier' ? 'withdrawn' : 'superseded';
  return listingOrder === 'later' ? 'superseded' : 'notPublished';
}

/**
 * Compares an installed package with the last known `listings`, which are those of `publisherId`.
 * Returns `{ status, currentListing }`, where `status` is "current", "superseded", "withdrawn",
 * "notPublished", "notYetEffective" or "unknown".
 */
export function assessRevision(qrhPackage, { listings, publisherId }, now) {
  const currentListing = getSchedule(listings, qrhPackage.aircraftType, now).current;
  if (!isEffective(qrhPackage, now)) return { status: 'notYetEffective', currentListing };
  return { status: getRevisionStatus(qrhPackage, currentListing, publisherId), currentListing };
}
