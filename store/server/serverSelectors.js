import { assessRevision } from '../../domain/revisions/assessRevision.js';
import {
  getListingStatus,
  getMostUrgentStatus,
  listMissingUpdates,
  listReadyUpdates,
} from '../../domain/revisions/packageUpdates.js';
import { isEffective, listAvailableListings } from '../../domain/revisions/revisionSchedule.js';
import {
  selectActivePackage,
  selectDownloadedPackage,
  selectDownloadedPackages,
  selectInstalledPackageOfType,
  selectInstalledPackages,
} from '../packages/packagesSlice.js';
import { selectCheckFailure, selectDownload, selectIsChecking } from './serverRequests.js';
import {
  selectInvalidListings,
  selectLastKnownListings,
  selectListings,
  selectListingsPublisherId,
} from './serverSlice.js';

const selectRevisions = (state) => ({
  listings: selectLastKnownListings(state),
  publisherId: selectListingsPublisherId(state),
  installed: selectInstalledPackages(state),
  downloaded: selectDownloadedPackages(state),
});

const findOfActiveType = (state, revisions) =>
  revisions.find(({ aircraftType }) => aircraftType === selectActivePackage(state)?.aircraftType);

export const selectAvailableListings = (state, now) =>
  listAvailableListings(selectListings(state), now);

export const selectMissingUpdates = (state, now) => listMissingUpdates(selectRevisions(state), now);

/** Returns a downloaded package to install, that of the handbook in use first. */
export function selectReadyUpdate(state, now) {
  const readyPackages = listReadyUpdates(selectRevisions(state), now);
  return findOfActiveType(state, readyPackages) ?? readyPackages[0];
}

/** Returns the current listing of the handbook in use while nothing is bringing it to the device. */
export function selectOverdueUpdate(state, now) {
  const listings = selectMissingUpdates(state, now);
  const isInProgress =
    (selectIsChecking(state) && !selectCheckFailure(state)) ||
    listings.some(({ checksum }) => selectDownload(state, checksum).status === 'pending');
  const overdueListings = listings.filter((listing) => !isInProgress && isEffective(listing, now));
  return findOfActiveType(state, overdueListings);
}

/** Whether the last check read every listing that can be of `aircraftType`, or of any without it. */
export const selectIsCheckComplete = (state, aircraftType) =>
  selectListings(state).length > 0 &&
  !selectCheckFailure(state) &&
  selectInvalidListings(state).every(
    (listing) => aircraftType && listing.aircraftType && listing.aircraftType !== aircraftType,
  );

export const selectRevisionAssessment = (state, qrhPackage, now) =>
  assessRevision(qrhPackage, selectRevisions(state), now);

export const selectListingStatus = (state, listing, now) =>
  getListingStatus(listing, {
    installedPackage: selectInstalledPackageOfType(state, listing.aircraftType),
    isDownloaded: Boolean(selectDownloadedPackage(state, listing.checksum)),
    download: selectDownload(state, listing.checksum),
    now,
  });

/** Returns the installed packages that are withdrawn and that no revision replaces. */
export const selectWithdrawnPackages = (state, now) =>
  selectInstalledPackages(state).filter((qrhPackage) => {
    const { status, currentListing } = selectRevisionAssessment(state, qrhPackage, now);
    return status === 'withdrawn' && !currentListing;
  });

export function selectOverallStatus(state, now) {
  if (selectWithdrawnPackages(state, now).length > 0) return 'withdrawn';
  return getMostUrgentStatus(
    selectAvailableListings(state, now).map((listing) => selectListingStatus(state, listing, now)),
  );
}
