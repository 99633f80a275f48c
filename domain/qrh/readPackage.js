import { MANIFEST_PATH, openArchive } from './archive/openArchive.js';
import { getDeclaredSize } from './archive/zipEntry.js';
import { assertConsistentDocuments } from './assertConsistentDocuments.js';
import { listLinks } from './documentContent.js';
import { assertXmlSize } from './limits.js';
import { PackageError } from './PackageError.js';
import { parseDocument } from './parsers/parseDocument.js';
import { parseImageHeader } from './parsers/parseImageHeader.js';
import { parseManifest } from './parsers/parseManifest.js';
import { parseTrim } from './parsers/parseTrim.js';
import { isCustomTab } from './parsers/tabIds.js';
import { createTimeSlicer } from './timeSlicer.js';
import { parseXml } from './xml/parseXml.js';

const TRIM_PATH = 'trim.xml';

/** Returns `parseRoot(rootElement)`, and prefixes the reason of any PackageError with `path`. */
async function readXmlFile(archive, path, rootName, parseRoot) {
  const entry = archive.findEntry(path);
  assertXmlSize(path, getDeclaredSize(entry));
  const bytes = await archive.readEntry(entry);
  try {
    return parseRoot(parseXml(bytes, rootName));
  } catch (error) {
    if (!(error instanceof PackageError)) throw error;
    throw new PackageError(`${path}: ${error.reason}`, { cause: error });
  }
}

function assertFilesMatchManifest(archive, documentPaths) {
  const missingPath = documentPaths.find((path) => !archive.findEntry(path));
  if (missingPath) {
    throw new PackageError(`${missingPath} is listed in ${MANIFEST_PATH} but is missing`);
  }
  const expectedEntries = new Set(
    [MANIFEST_PATH, TRIM_PATH, ...documentPaths].map(archive.findEntry),
  );
  const unlistedEntry = archive.xmlEntries.find((entry) => !expectedEntries.has(entry));
  if (unlistedEntry) {
    throw new PackageError(`${unlistedEntry.name} is not listed in ${MANIFEST_PATH}`);
  }
}

async function readTrimTables(archive, { aircraft }) {
  if (!archive.findEntry(TRIM_PATH)) return [];
  return readXmlFile(archive, TRIM_PATH, 'trim', (root) => parseTrim(root, aircraft));
}

async function readDocumentFiles(archive, { formatVersion, aircraft, documentPaths }) {
  const parseRoot = (root) => parseDocument(root, { formatVersion, aircraft, archive });
  const documentFiles = [];
  for (const path of documentPaths) {
    const { document, imageReferences } = await readXmlFile(archive, path, 'document', parseRoot);
    documentFiles.push({ path, document, imageReferences, links: listLinks(document) });
  }
  assertConsistentDocuments(documentFiles, aircraft);
  return documentFiles;
}

async function readImage(archive, entry, imageIndex) {
  const bytes = await archive.readEntry(entry);
  const { extension, width, height } = parseImageHeader(bytes) ?? {};
  if (!width || !height) throw new PackageError(`${entry.name} is not a PNG or JPEG image`);
  return { fileName: `${imageIndex}.${extension}`, width, height, bytes };
}

/** Reads each referenced image once, and completes its blocks with the file name and size. */
async function resolveImages(archive, imageReferences) {
  const imagesByEntry = new Map();
  for (const { block, entry } of imageReferences) {
    if (!imagesByEntry.has(entry)) {
      imagesByEntry.set(entry, await readImage(archive, entry, imagesByEntry.size));
    }
    const { fileName, width, height } = imagesByEntry.get(entry);
    Object.assign(block, { fileName, width, height });
  }
  return [...imagesByEntry.values()].map(({ fileName, bytes }) => ({ fileName, bytes }));
}

function listCustomTabs(documents, titledTabs) {
  const tabIds = [...new Set(documents.map(({ tab }) => tab))].filter(isCustomTab);
  return tabIds.map((id) => ({ id, title: titledTabs.find((tab) => tab.id === id)?.title ?? id }));
}

/**
 * Parses and validates a package (docs/package-format.md). Rejects with a PackageError for invalid
 * content, and with an error named AbortError once `signal` is aborted.
 */
export async function readPackage(zipBytes, { onProgress, signal } = {}) {
  const timeSlicer = createTimeSlicer({ onProgress, signal });
  const archive = await openArchive(zipBytes, timeSlicer);
  const manifest = await readXmlFile(archive, MANIFEST_PATH, 'manifest', parseManifest);
  assertFilesMatchManifest(archive, manifest.documentPaths);

  const trimTables = await readTrimTables(archive, manifest);
  const documentFiles = await readDocumentFiles(archive, manifest);
  const images = await resolveImages(
    archive,
    documentFiles.flatMap(({ imageReferences }) => imageReferences),
  );
  const documents = documentFiles.map(({ document }) => document);
  timeSlicer.finish();

  return {
    aircraftType: manifest.aircraftType,
    qrhVersion: manifest.qrhVersion,
    effectiveDate: manifest.effectiveDate,
    ...(manifest.operator && { operator: manifest.operator }),
    aircraft: manifest.aircraft,
    customTabs: listCustomTabs(documents, manifest.tabs),
    trimTables,
    documents,
    images,
  };
}
