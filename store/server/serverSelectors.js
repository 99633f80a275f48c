import {
  getListingStatus,
  getMostUrgentStatus,
  listMissingUpdates,
} from '../../domain/server/packageUpdates.js';
import {
  selectDownloadedPackageOfType,
  selectDownloadedPackages,
  selectInstalledPackageOfType,
  selectInstalledPackages,
} from '../packages/packagesSlice.js';
import { selectListings } from './serverSlice.js';
import { selectDownload } from './serverStatusSlice.js';

export const selectMissingUpdates = (state) =>
  listMissingUpdates({
    listings: selectListings(state),
    installed: selectInstalledPackages(state),
    downloaded: selectDownloadedPackages(state),
  });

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
