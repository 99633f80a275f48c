import { createSearchEntry } from '../../domain/qrh/search.js';
import { createTimeSlicer } from '../../domain/qrh/timeSlicer.js';
import { getPackagePath } from './packageDirectories.js';
import { catalogSchema, documentSchema } from './packageSchemas.js';

const CATALOG_FILE_NAME = 'catalog.json';

// Derived files. Increase a `version` when its entries change, and devices rebuild the file.
const EMERGENCY_INDEX = { fileName: 'emergency.json', version: 2 };
const SEARCH_ENTRIES = { fileName: 'search.json', version: 2 };

// Matches only the property of an image block: inside a JSON string the quotes would be escaped.
const IMAGE_FILE_NAME_PATTERN = /"fileName":"([^"]+)"/g;

const getDocumentPath = (packageId, fileName) => getPackagePath(packageId, 'documents', fileName);
export const getImagePath = (packageId, fileName) => getPackagePath(packageId, 'images', fileName);

const readJson = async (fileStorage, path) => JSON.parse(await fileStorage.readText(path));

const writeDerivedFile = (fileStorage, packageId, { fileName, version }, entries) =>
  fileStorage.writeFile(getPackagePath(packageId, fileName), JSON.stringify({ version, entries }));

const isEmergency = ({ tab }) => tab === 'EMR';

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

  await writeDerivedFile(fileStorage, packageId, SEARCH_ENTRIES, searchEntries);
  await writeDerivedFile(fileStorage, packageId, EMERGENCY_INDEX, summaries.filter(isEmergency));
  await timeSlicer.yieldIfDue();
  const catalog = { aircraft, trimTables, documents: summaries };
  await fileStorage.writeFile(
    getPackagePath(packageId, CATALOG_FILE_NAME),
    JSON.stringify(catalog),
  );
  timeSlicer.finish();
}

export const readCatalog = async (fileStorage, packageId) =>
  catalogSchema.validateSync(
    await readJson(fileStorage, getPackagePath(packageId, CATALOG_FILE_NAME)),
  );

export const readDocument = async (fileStorage, packageId, fileName) =>
  documentSchema.validateSync(await readJson(fileStorage, getDocumentPath(packageId, fileName)));

/** For a list of documents, in which a damaged one must not hide the others. */
export const readDocumentOrPlaceholder = ({ fileStorage, logger }, packageId, summary) =>
  readDocument(fileStorage, packageId, summary.fileName).catch((error) => {
    logger.logError('packages/readDocument', error);
    return { ...summary, isUnreadable: true, blocks: [{ type: 'unreadable' }] };
  });

/** `buildEntries` resolves to `{ entries, isComplete }` for a file that is damaged or outdated. */
async function readDerivedFile({ fileStorage, logger }, packageId, derivedFile, buildEntries) {
  const logError = (error) => logger.logError('packages/derivedFile', error);
  const path = getPackagePath(packageId, derivedFile.fileName);
  const content = await readJson(fileStorage, path).catch(logError);
  if (content?.version === derivedFile.version && content.entries) return content.entries;

  const { entries, isComplete } = await buildEntries(await readCatalog(fileStorage, packageId));
  if (isComplete) {
    await writeDerivedFile(fileStorage, packageId, derivedFile, entries).catch(logError);
  }
  return entries;
}

/** Resolves to the summaries of the EMR documents, usually without reading the catalog. */
export const readEmergencyIndex = (services, packageId) =>
  readDerivedFile(services, packageId, EMERGENCY_INDEX, ({ documents }) => ({
    entries: documents.filter(isEmergency),
    isComplete: true,
  }));

export const readSearchEntries = (services, packageId) =>
  readDerivedFile(services, packageId, SEARCH_ENTRIES, async ({ documents }) => {
    const timeSlicer = createTimeSlicer();
    const entries = [];
    let isComplete = true;
    for (const summary of documents) {
      const document = await readDocumentOrPlaceholder(services, packageId, summary);
      entries.push(createSearchEntry(document));
      if (document.isUnreadable) isComplete = false;
      await timeSlicer.yieldIfDue();
    }
    return { entries, isComplete };
  });
