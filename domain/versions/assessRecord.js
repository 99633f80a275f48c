import { canBeEarlierDate, compareVersions } from './compareVersions.js';
import { isVersionOutdated } from './isVersionOutdated.js';
import { getAppStoreId } from './storeId.js';

// The App Store's reply can lag behind a version that the airline or the user entered.
const getLatestVersion = (storeVersion, enteredVersion) =>
  !storeVersion || isVersionOutdated(storeVersion, enteredVersion) ? enteredVersion : storeVersion;

function getRecordStatus({ installed, latestVersion, appStoreId, isMissingFromStore }) {
  if (!latestVersion) {
    if (isMissingFromStore) return 'notFound';
    return appStoreId ? 'unchecked' : 'latestUnknown';
  }
  if (!installed) return 'installedUnknown';
  if (isVersionOutdated(installed, latestVersion)) return 'outdated';
  const isCertain =
    compareVersions(installed, latestVersion) !== null &&
    !canBeEarlierDate(installed, latestVersion);
  return isCertain ? 'current' : 'notComparable';
}

/**
 * Adds `appStoreId`, `isMissingFromStore`, `latestVersion` and `status` to `record`.
 * `storeVersions` maps each checked App Store id to its version, or to null when not found.
 */
export function assessRecord(record, storeVersions) {
  const appStoreId = getAppStoreId(record.storeId);
  const storeVersion = appStoreId ? storeVersions[appStoreId] : undefined;
  const assessedRecord = {
    ...record,
    appStoreId,
    isMissingFromStore: storeVersion === null,
    latestVersion: getLatestVersion(storeVersion, record.latest),
  };
  return { ...assessedRecord, status: getRecordStatus(assessedRecord) };
}
