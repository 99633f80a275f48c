import { filterDocumentByMsn } from '../../domain/qrh/applicability.js';
import { markRevisedLines } from '../../domain/revisions/markRevisedLines.js';
import { openPreviousDocuments } from './previousRevision.js';

/** Resolves to `documents` as `msn` sees them, with `isRevised` on the lines that get a revision bar. */
export async function prepareDocuments({ fileStorage, logger }, { packageId, msn }, documents) {
  async function markDocument(document, readChange) {
    const change = !document.isUnreadable && (await readChange(document.id));
    if (!change) return filterDocumentByMsn(document, msn);
    const { imageHashes, previousDocument } = change;
    return markRevisedLines({ ...document, imageHashes }, previousDocument, msn);
  }

  try {
    const readChange = await openPreviousDocuments(fileStorage, packageId);
    return await Promise.all(documents.map((document) => markDocument(document, readChange)));
  } catch (error) {
    // A procedure must open even when its previous version is damaged.
    logger.logError('packages/revisionBars', error);
    return documents.map((document) => filterDocumentByMsn(document, msn));
  }
}
