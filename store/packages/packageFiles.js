import { createSearchEntry } from '../../domain/qrh/search.js';
import { createTimeSlicer } from '../../domain/qrh/timeSlicer.js';

const PACKAGES_DIRECTORY = 'packages';
const CATALOG_FILE_NAME = 'catalog.json';
const EMERGENCY_INDEX_FILE_NAME = 'emergency.json';
const SEARCH_ENTRIES_FILE_NAME = 'search.json';

// Matches only the property of an image block: inside a JSON string the quotes would be escaped.
const IMAGE_FILE_NAME_PATTERN = /"fileName":"([^"]+)"/g;

export const getPackagePath = (packageId, ...segments) =>
  [PACKAGES_DIRECTORY, packageId, ...segments].join('/');
const getDocumentPath = (packageId, fileName) => getPackagePath(packageId, 'documents', fileName);
export const getImagePath = (packageId, fileName) => getPackagePath(packageId, 'images', fileName);

const readJson = async (fileStorage, path) => JSON.parse(await fileStorage.readText(path));

/**
 * Hashes what the reader of a document sees, so `applicableMsns` is left out. Image file names
 * depend on the rest of the package, so each is hashed as its image's digest.
 */
function computeContentHash(crypto, { applicableMsns, ...content }, imageHashes) {
  const json = JSON.stringify(content);
  return crypto.computeSha256(
    json.replace(IMAGE_FILE_NAME_PATTERN, (_, fileName) => imageHashes.get(fileName)),
  );
}

/** Writes the result of `readPackage`. After a rejection, the caller deletes the partial files. */
export async function writePackageFiles(
  { fileStorage, crypto },
  packageId,
  qrhPackage,
  { onProgress, signal } = {},
) {
  const { aircraft, trimTables, documents, images } = qrhPackage;
  const timeSlicer = createTimeSlicer({ onProgress, signal });
  const fileCount = images.length + documents.length;

  const imageHashes = new Map();
  for (const { fileName, bytes } of images) {
    await fileStorage.writeFile(getImagePath(packageId, fileName), bytes);
    imageHashes.set(fileName, crypto.computeSha256(bytes));
    await timeSlicer.yieldIfDue(imageHashes.size / fileCount);
  }

  const summaries = [];
  const searchEntries = [];
  for (const [index, document] of documents.entries()) {
    const { blocks, ...metadata } = document;
    const fileName = `${index}.json`;
    await fileStorage.writeFile(getDocumentPath(packageId, fileName), JSON.stringify(document));
    summaries.push({
      ...metadata,
      fileName,
      contentHash: computeContentHash(crypto, document, imageHashes),
    });
    searchEntries.push(createSearchEntry(document));
    await timeSlicer.yieldIfDue((images.length + summaries.length) / fileCount);
  }

  const indexFiles = {
    [SEARCH_ENTRIES_FILE_NAME]: searchEntries,
    [CATALOG_FILE_NAME]: { aircraft, trimTables, documents: summaries },
    [EMERGENCY_INDEX_FILE_NAME]: summaries.filter(({ tab }) => tab === 'EMR'),
  };
  for (const [fileName, content] of Object.entries(indexFiles)) {
    await fileStorage.writeFile(getPackagePath(packageId, fileName), JSON.stringify(content));
    await timeSlicer.yieldIfDue();
  }
  timeSlicer.finish();
}

/** Resolves to the summaries of the EMR documents, without reading the catalog. */
export const readEmergencyIndex = (fileStorage, packageId) =>
  readJson(fileStorage, getPackagePath(packageId, EMERGENCY_INDEX_FILE_NAME));

/** Resolves to `{ aircraft, trimTables, documents }`, where `documents` holds summaries. */
export const readCatalog = (fileStorage, packageId) =>
  readJson(fileStorage, getPackagePath(packageId, CATALOG_FILE_NAME));

export const readDocument = (fileStorage, packageId, fileName) =>
  readJson(fileStorage, getDocumentPath(packageId, fileName));

export const readSearchEntries = (fileStorage, packageId) =>
  readJson(fileStorage, getPackagePath(packageId, SEARCH_ENTRIES_FILE_NAME));

export async function deletePackageFiles(fileStorage, packageId) {
  // Without an id the path would be the directory of all packages.
  if (!packageId) throw new TypeError(`packageId must be a non-empty string, got "${packageId}"`);
  await fileStorage.deleteDirectory(getPackagePath(packageId));
}

/** Deletes replaced packages and the partial files of interrupted imports. */
export async function deleteUnusedPackageFiles(fileStorage, usedPackageIds) {
  for (const packageId of await fileStorage.listDirectory(PACKAGES_DIRECTORY)) {
    if (!usedPackageIds.includes(packageId)) await deletePackageFiles(fileStorage, packageId);
  }
}
