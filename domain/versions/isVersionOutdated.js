import { compareVersions } from './compareVersions.js';

/** False does not mean current: it is also the result for versions that cannot be compared. */
export const isVersionOutdated = (installedVersion, latestVersion) =>
  compareVersions(installedVersion, latestVersion) === -1;
