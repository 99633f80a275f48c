import {
  getListingStatus,
  getMostUrgentStatus,
  listMissingUpdates,
} from '../../domain/server/packageUpdates.js';
import {
  selectActivePackage,
  selectDownloadedPackageOfType,
  selectDownloadedPackages,
  selectInstalledPackageOfType,
  selectInstalledPackages,
} from '../packages/packagesSlice.js';
import { selectCheckFailure, selectDownload } from './serverRequests.js';
import { selectListings } from './serverSlice.js';

export const selectMissingUpdates = (state) =>
  listMissingUpdates({
    listings: selectListings(state),
    installed: selectInstalledPackages(state),
    downloaded: selectDownloadedPackages(state),
  });

/** Returns the listing of an update of the handbook in use that a failure keeps off the device. */
export function selectFailedUpdate(state) {
  const activeType = selectActivePackage(state)?.aircraftType;
  return selectMissingUpdates(state).find(({ aircraftType, checksum }) => {
    const { status } = selectDownload(state, checksum);
    const hasFailed =
      status === 'failed' || (status !== 'pending' && selectCheckFailure(state) !== null);
    return aircraftType === activeType && hasFailed;
  });
}

export const selectListingStatus = (state, listing, now) =>
  getListingStatus(listing, {
    installedPackage: selectInstalledPackageOfType(state, listing.aircraftType),
    downloadedPackage: selectDownloadedPackageOfType(state, listing.aircraftType),
    download: selectDownload(state, listing.checksum),
    now,
  });

export const selectOverallStatus = (state, now) =>
  getMostUrgentStatus(
    selectListings(state).map((listing) => selectListingStatus(state, listing, now)),
  );
