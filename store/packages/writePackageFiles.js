import { flattenBlocks } from '../../domain/qrh/documentContent.js';
import { streamPackage } from '../../domain/qrh/readPackage.js';
import { createSearchEntry } from '../../domain/qrh/search.js';
import { createDerivedFileWriter, EMERGENCY_INDEX, SEARCH_ENTRIES } from './derivedFiles.js';
import { getCatalogPath, getDocumentPath, getImagePath, isEmergency } from './packageFiles.js';

// Matches only the property of an image block: inside a JSON string the quotes would be escaped.
const IMAGE_FILE_NAME_PATTERN = /"fileName":"([^"]+)"/g;

// Image file names depend on the rest of the package, so each is hashed as its image's digest.
const computeContentHash = (crypto, contentJson, imageHashes) =>
  crypto.computeSha256(
    contentJson.replace(IMAGE_FILE_NAME_PATTERN, (_, fileName) => imageHashes.get(fileName)),
  );

/** `contentJson` is what the reader of `document` sees, so it leaves out `applicableMsns`. */
function serializeDocument({ applicableMsns, ...content }) {
  const contentJson = JSON.stringify(content);
  const documentJson = `{"applicableMsns":${JSON.stringify(applicableMsns)},${contentJson.slice(1)}`;
  return { contentJson, documentJson };
}

/**
 * Writes each document of `zipBytes` as it is parsed, and resolves to the result of `streamPackage`
 * with a `documentCount`. After a rejection, the caller deletes the partial files.
 */
export async function writePackageFiles({ fileStorage, crypto }, packageId, zipBytes, options) {
  const emergencyWriter = createDerivedFileWriter(fileStorage, packageId, EMERGENCY_INDEX);
  const searchWriter = createDerivedFileWriter(fileStorage, packageId, SEARCH_ENTRIES);
  const imageHashes = new Map();
  const summaries = [];

  async function onImage({ fileName, bytes }) {
    await fileStorage.writeFile(getImagePath(packageId, fileName), bytes);
    imageHashes.set(fileName, crypto.computeSha256(bytes));
  }

  async function onDocument(document) {
    const { blocks, ...metadata } = document;
    const fileName = `${summaries.length}.json`;
    const { contentJson, documentJson } = serializeDocument(document);
    const contentHash = computeContentHash(crypto, contentJson, imageHashes);
    const hasTimers = flattenBlocks(blocks).some(({ timerSeconds }) => timerSeconds);
    const summary = { ...metadata, fileName, contentHash, ...(hasTimers && { hasTimers }) };
    // Copied, because a substring can keep the text of its whole file in memory.
    summaries.push(JSON.parse(JSON.stringify(summary)));
    await fileStorage.writeFile(getDocumentPath(packageId, fileName), documentJson);
    await searchWriter.addEntry(createSearchEntry(document));
    if (isEmergency(summary)) await emergencyWriter.addEntry(summary);
  }

  const content = await streamPackage(zipBytes, { ...options, onImage, onDocument });
  await searchWriter.finish();
  await emergencyWriter.finish();
  const catalog = {
    aircraft: content.aircraft,
    trimTables: content.trimTables,
    documents: summaries,
    imageHashes: Object.fromEntries(imageHashes),
  };
  await fileStorage.writeFile(getCatalogPath(packageId), JSON.stringify(catalog));
  return { ...content, documentCount: summaries.length };
}
