import { createSearchEntry } from '../../domain/qrh/search.js';
import { createTimeSlicer } from '../../domain/timeSlicer.js';
import { EMERGENCY_INDEX, readDerivedFile, SEARCH_ENTRIES } from './derivedFiles.js';
import { getPackagePath } from './packageDirectories.js';
import { catalogSchema, documentSchema } from './packageSchemas.js';

export const getCatalogPath = (packageId) => getPackagePath(packageId, 'catalog.json');
export const getDocumentPath = (packageId, fileName) =>
  getPackagePath(packageId, 'documents', fileName);
export const getImagePath = (packageId, fileName) => getPackagePath(packageId, 'images', fileName);

export const isEmergency = ({ tab }) => tab === 'EMR';

export const readJson = async (fileStorage, path) => JSON.parse(await fileStorage.readText(path));

export const readCatalog = async (fileStorage, packageId) =>
  catalogSchema.validateSync(await readJson(fileStorage, getCatalogPath(packageId)));

export const readDocument = async (fileStorage, packageId, fileName) =>
  documentSchema.validateSync(await readJson(fileStorage, getDocumentPath(packageId, fileName)));

/** The document that is shown for a `summary` whose file is damaged. */
export const createPlaceholder = (summary) => ({
  ...summary,
  isUnreadable: true,
  blocks: [{ type: 'unreadable' }],
});

/** For a list of documents, in which a damaged one must not hide the others. */
export const readDocumentOrPlaceholder = ({ fileStorage, logger }, packageId, summary) =>
  readDocument(fileStorage, packageId, summary.fileName).catch((error) => {
    logger.logError('packages/readDocument', error);
    return createPlaceholder(summary);
  });

/** Resolves to the summaries of the EMR documents, usually without reading the catalog. */
export const readEmergencyIndex = (services, packageId) =>
  readDerivedFile(services, packageId, EMERGENCY_INDEX, async () => {
    const { documents } = await readCatalog(services.fileStorage, packageId);
    return { entries: documents.filter(isEmergency), isComplete: true };
  });

export const readSearchEntries = (services, packageId) =>
  readDerivedFile(services, packageId, SEARCH_ENTRIES, async () => {
    const { documents } = await readCatalog(services.fileStorage, packageId);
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
