// A package keeps what is needed to compare it with the one that it replaced: that catalog, and the
// previous version of each changed document. Storage format 1 kept only the catalog.
import { indexById } from '../../domain/lists.js';
import { flattenBlocks } from '../../domain/qrh/documentContent.js';
import { isSameDocument } from '../../domain/revisions/compareRevisions.js';
import { createTimeSlicer } from '../../domain/timeSlicer.js';
import { getPackagePath } from './packageDirectories.js';
import { getImagePath, readCatalog, readDocument, readJson } from './packageFiles.js';

export const PREVIOUS_REVISION_FILE_NAME = 'previous-revision.json';
const INDEX_FILE_NAME = 'previous-documents.json';
const DOCUMENTS_DIRECTORY = 'previous-documents';

/** Resolves to a staged or installed package as a revision of compareRevisions. */
export async function openRevision({ fileStorage, crypto, logger }, qrhPackage) {
  const { id, qrhVersion, operator, customTabs } = qrhPackage;
  const { imageHashes: storedHashes, ...catalog } = await readCatalog(fileStorage, id);

  async function readWithImageHashes(summary) {
    const document = await readDocument(fileStorage, id, summary.fileName);
    const imageHashes = {};
    for (const { type, fileName } of flattenBlocks(document.blocks)) {
      if (type !== 'image') continue;
      imageHashes[fileName] =
        storedHashes[fileName] ??
        crypto.computeSha256(await fileStorage.readBytes(getImagePath(id, fileName)));
    }
    return { ...document, imageHashes };
  }

  return {
    qrhVersion,
    operator,
    customTabs,
    catalog,
    readDocument: (summary) =>
      readWithImageHashes(summary).catch((error) => {
        logger.logError('packages/readRevision', error);
        return null;
      }),
  };
}

/**
 * Resolves to a function of a document id. That resolves to `{ previousDocument, imageHashes }`,
 * the latter those of the current version, or to null for a document that has no stored change.
 */
export async function openPreviousDocuments(fileStorage, packageId) {
  const packageFileNames = await fileStorage.listDirectory(getPackagePath(packageId));
  const hasIndex = packageFileNames.includes(INDEX_FILE_NAME);
  const fileNamesById = new Map(
    hasIndex ? await readJson(fileStorage, getPackagePath(packageId, INDEX_FILE_NAME)) : [],
  );

  return async (documentId) => {
    const fileName = fileNamesById.get(documentId);
    return fileName
      ? readJson(fileStorage, getPackagePath(packageId, DOCUMENTS_DIRECTORY, fileName))
      : null;
  };
}

/** Resolves to the revision that `packageId` replaced. */
export async function openPreviousRevision({ fileStorage }, packageId) {
  const readChange = await openPreviousDocuments(fileStorage, packageId);
  return {
    ...(await readJson(fileStorage, getPackagePath(packageId, PREVIOUS_REVISION_FILE_NAME))),
    readDocument: async ({ id }) => (await readChange(id))?.previousDocument ?? null,
  };
}

async function writePreviousRevision(fileStorage, packageId, previous, current) {
  const writeJson = (value, ...segments) =>
    fileStorage.writeFile(getPackagePath(packageId, ...segments), JSON.stringify(value));
  const previousById = indexById(previous.catalog.documents);
  const timeSlicer = createTimeSlicer();
  const indexEntries = [];

  for (const summary of current.catalog.documents) {
    const previousSummary = previousById.get(summary.id);
    if (isSameDocument(previousSummary, summary)) continue;
    const previousDocument = previousSummary ? await previous.readDocument(previousSummary) : null;
    const document = await current.readDocument(summary);
    if (!document || (previousSummary && !previousDocument)) continue;

    const { imageHashes } = document;
    await writeJson({ previousDocument, imageHashes }, DOCUMENTS_DIRECTORY, summary.fileName);
    indexEntries.push([summary.id, summary.fileName]);
    await timeSlicer.yieldIfDue();
  }
  await writeJson(indexEntries, INDEX_FILE_NAME);
  await writeJson(previous, PREVIOUS_REVISION_FILE_NAME);
}

/**
 * Stores with `qrhPackage` how it differs from `replacedPackage`. Resolves to the `qrhVersion` that
 * it can be compared with, or to null when there is none.
 */
export async function savePreviousRevision(services, replacedPackage, qrhPackage) {
  const isReinstalled = replacedPackage?.checksum === qrhPackage.checksum;
  if (!replacedPackage || (isReinstalled && !replacedPackage.previousQrhVersion)) return null;
  try {
    const previous = isReinstalled
      ? await openPreviousRevision(services, replacedPackage.id)
      : await openRevision(services, replacedPackage);
    const current = await openRevision(services, qrhPackage);
    await writePreviousRevision(services.fileStorage, qrhPackage.id, previous, current);
    return previous.qrhVersion;
  } catch (error) {
    services.logger.logError('packages/previousRevision', error);
    // An unreadable package must not prevent the installation that repairs it.
    return null;
  }
}
