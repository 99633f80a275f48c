// The name of a marker file in each package directory is its status. The directories therefore
// show what is installed even when the stored state is lost, and each change is one atomic rename.
import { qrhPackageSchema, STORED_PACKAGE_VERSION } from './packageSchemas.js';

const PACKAGES_DIRECTORY = 'packages';
const STATUSES = ['removed', 'installed', 'staged'];

export const getPackagePath = (packageId, ...segments) =>
  [PACKAGES_DIRECTORY, packageId, ...segments].join('/');

const getMarkerPath = (packageId, status) => getPackagePath(packageId, `${status}.json`);

/** Resolves to `{ id, fileNames, status }`. A directory of format 1 has no `status`. */
async function describeDirectory(fileStorage, id) {
  const fileNames = await fileStorage.listDirectory(getPackagePath(id));
  return { id, fileNames, status: STATUSES.find((status) => fileNames.includes(`${status}.json`)) };
}

export async function listPackageDirectories(fileStorage) {
  const packageIds = await fileStorage.listDirectory(PACKAGES_DIRECTORY);
  return Promise.all(packageIds.map((id) => describeDirectory(fileStorage, id)));
}

/** Precedes every other write to a new directory. */
export const markStaged = (fileStorage, packageId, content = '') =>
  fileStorage.writeFile(getMarkerPath(packageId, 'staged'), content);

export async function markInstalled(fileStorage, qrhPackage) {
  const { id } = qrhPackage;
  await markStaged(fileStorage, id, JSON.stringify(qrhPackage));
  await fileStorage.moveFile(getMarkerPath(id, 'staged'), getMarkerPath(id, 'installed'));
}

/** Resolves to the argument of markInstalled, or to null for a package of a newer format. */
export async function readInstalledMarker(fileStorage, packageId) {
  const marker = JSON.parse(await fileStorage.readText(getMarkerPath(packageId, 'installed')));
  return marker.storedVersion > STORED_PACKAGE_VERSION
    ? null
    : qrhPackageSchema.validateSync(marker);
}

/** Needs no free storage. A directory whose deletion is interrupted never counts as installed. */
export async function deletePackageDirectory(fileStorage, packageId) {
  // Without an id the path would be the directory of all packages.
  if (!packageId) throw new TypeError(`packageId must be a non-empty string, got "${packageId}"`);
  const { status } = await describeDirectory(fileStorage, packageId);
  if (status === 'installed') {
    await fileStorage.moveFile(
      getMarkerPath(packageId, status),
      getMarkerPath(packageId, 'removed'),
    );
  }
  await fileStorage.deleteDirectory(getPackagePath(packageId));
}
