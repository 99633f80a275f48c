// A listing describes one published revision. The app and the administrator's commands select
// among the listings with these functions, so that both mean the same revision.

/** A revision without `effectiveDate` is effective at once; otherwise from 00:00 UTC on that date. */
const getEffectiveAt = ({ effectiveDate }) => (effectiveDate ? Date.parse(effectiveDate) : 0);

export const isEffective = (revision, now) => getEffectiveAt(revision) <= now;

export const findByChecksum = (revisions, checksum) =>
  revisions.find((revision) => revision.checksum === checksum);

// A revision applies once it is both published and effective, so publishing an earlier revision
// again goes back to it.
const getAppliesAt = (listing) => Math.max(getEffectiveAt(listing), listing.publishedAt);

const compareListings = (listing, other) =>
  getAppliesAt(listing) - getAppliesAt(other) || listing.publishedAt - other.publishedAt;

/**
 * Returns `{ current, upcoming }`: the listing of `aircraftType` that applies at `now`, or null,
 * and those that will follow it, in order. Every other listing of the type is superseded.
 */
export function getSchedule(listings, aircraftType, now) {
  const typeListings = listings
    .filter((listing) => listing.aircraftType === aircraftType)
    .sort(compareListings);
  const findListingAt = (instant) =>
    typeListings.findLast((listing) => isEffective(listing, instant)) ?? null;

  return {
    current: findListingAt(now),
    upcoming: typeListings.filter(
      (listing) => !isEffective(listing, now) && findListingAt(getEffectiveAt(listing)) === listing,
    ),
  };
}

/** Returns the listings that a device can download: the current and the next one of each type. */
export function listAvailableListings(listings, now) {
  const aircraftTypes = [...new Set(listings.map(({ aircraftType }) => aircraftType))].sort();
  return aircraftTypes.flatMap((aircraftType) => {
    const { current, upcoming } = getSchedule(listings, aircraftType, now);
    return [current, upcoming[0]].filter(Boolean);
  });
}
