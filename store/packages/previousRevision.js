import { getPackagePath } from './packageDirectories.js';
import { readCatalog } from './packageFiles.js';

export const PREVIOUS_REVISION_FILE_NAME = 'previous-revision.json';

const getPreviousRevisionPath = (packageId) =>
  getPackagePath(packageId, PREVIOUS_REVISION_FILE_NAME);

/** Resolves to `{ qrhVersion, catalog }` of the revision that `packageId` replaced. */
export const readPreviousRevision = async (fileStorage, packageId) =>
  JSON.parse(await fileStorage.readText(getPreviousRevisionPath(packageId)));

/**
 * Stores the catalog of `replacedPackage` with `qrhPackage`, for comparison. Resolves to the stored
 * `qrhVersion`, or to null when there is nothing to compare with.
 */
export async function savePreviousRevision({ fileStorage, logger }, replacedPackage, qrhPackage) {
  if (!replacedPackage) return null;
  const { id, qrhVersion, checksum } = replacedPackage;
  try {
    const revision =
      checksum === qrhPackage.checksum
        ? await readPreviousRevision(fileStorage, id)
        : { qrhVersion, catalog: await readCatalog(fileStorage, id) };
    await fileStorage.writeFile(getPreviousRevisionPath(qrhPackage.id), JSON.stringify(revision));
    return revision.qrhVersion;
  } catch (error) {
    logger.logError('packages/previousRevision', error);
    // An unreadable package must not prevent the installation that repairs it.
    return null;
  }
}
