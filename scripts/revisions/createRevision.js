import { createHash } from 'node:crypto';

export const computeChecksum = (content) => createHash('sha256').update(content).digest('hex');

/** Returns a result of readPackage as a revision of compareRevisions. */
export function createRevision({ aircraft, trimTables, documents, images, ...manifest }) {
  const imageHashes = Object.fromEntries(
    images.map(({ fileName, bytes }) => [fileName, computeChecksum(bytes)]),
  );
  const replaceFileName = (key, value) => (key === 'fileName' ? imageHashes[value] : value);
  const summaries = documents.map((document) => ({
    ...document,
    imageHashes,
    contentHash: computeChecksum(JSON.stringify(document, replaceFileName)),
  }));

  return {
    ...manifest,
    catalog: { aircraft, trimTables, documents: summaries },
    // These summaries hold their whole document.
    readDocument: async (summary) => summary,
  };
}
