import { createTimeSlicer } from '../timeSlicer.js';
import { normalizeMsn } from './applicability.js';
import { MANIFEST_PATH, openArchive } from './archive/openArchive.js';
import { findDocumentId, readImageFile, readXmlFile } from './archive/readFiles.js';
import { checkReferences } from './checkReferences.js';
import { createDefectList } from './defects.js';
import { parseDocument } from './parsers/parseDocument.js';
import { parseManifest } from './parsers/parseManifest.js';
import { parseTrim } from './parsers/parseTrim.js';
import { isCustomTab } from './parsers/tabIds.js';

const TRIM_PATH = 'trim.xml';

async function readManifest(archive) {
  const manifestEntry = archive.findEntry(MANIFEST_PATH);
  const { root } = await readXmlFile(archive, manifestEntry, 'manifest');
  const manifest = root && parseManifest(root, archive);
  if (!manifest) archive.defects.assertEmpty();

  const expectedEntries = new Set([
    manifestEntry,
    archive.findEntry(TRIM_PATH),
    ...manifest.documentEntries,
  ]);
  for (const entry of archive.xmlEntries) {
    if (!expectedEntries.has(entry)) archive.defects.add('fileUnlisted', { path: entry.name });
  }
  return manifest;
}

async function readTrimTables(archive, aircraft) {
  const entry = archive.findEntry(TRIM_PATH);
  if (!entry) return [];
  const { root } = await readXmlFile(archive, entry, 'trim');
  return root ? parseTrim(root, aircraft) : [];
}

/** Resolves to the outlines (see checkReferences.js). Keeps no document or image in memory. */
async function readDocuments(archive, manifest, { onDocument, onImage }) {
  const fleetMsns = new Set(manifest.aircraft.map(({ msn }) => normalizeMsn(msn)));
  const context = { ...manifest, fleetMsns, archive };
  const isValid = () => archive.defects.getCount() === 0;
  const imageFieldsByEntry = new Map();
  const outlines = [];
  const unreadableIds = new Set();

  async function readImageFields(entry) {
    const { bytes, extension, width, height } = (await readImageFile(archive, entry)) ?? {};
    const fileName = `${imageFieldsByEntry.size}.${extension}`;
    if (isValid()) await onImage({ fileName, bytes });
    return { fileName, width, height };
  }

  // A function of its own, so that one document is released before the next is parsed.
  async function readDocument(documentEntry) {
    const { bytes, root } = await readXmlFile(archive, documentEntry, 'document');
    if (!root) {
      if (bytes) unreadableIds.add(findDocumentId(bytes));
      return;
    }
    const { document, links, deferrals, imageReferences } = parseDocument(root, context);
    for (const { block, entry } of imageReferences) {
      if (!imageFieldsByEntry.has(entry)) {
        imageFieldsByEntry.set(entry, await readImageFields(entry));
      }
      Object.assign(block, imageFieldsByEntry.get(entry));
    }
    if (isValid()) await onDocument(document);

    const { id, tab, emergencyType, applicableMsns } = document;
    const outline = { id, tab, emergencyType, applicableMsns, links, deferrals };
    // Copied, because a substring can keep the text of its whole file in memory.
    outlines.push({
      path: documentEntry.name,
      line: root.line,
      ...JSON.parse(JSON.stringify(outline)),
    });
  }

  for (const entry of manifest.documentEntries) await readDocument(entry);
  checkReferences({ outlines, unreadableIds, aircraft: manifest.aircraft }, archive.defects);
  return outlines;
}

function listCustomTabs(outlines, titledTabs) {
  const tabIds = [...new Set(outlines.map(({ tab }) => tab))].filter(isCustomTab);
  return tabIds.map((id) => ({ id, title: titledTabs.find((tab) => tab.id === id)?.title ?? id }));
}

/**
 * Parses and validates a package (docs/package-format.md) one file at a time, and resolves to all
 * but its documents and images. It awaits `onImage({ fileName, bytes })` once for each image, and
 * `onDocument(document)` for each document after its images. A later defect voids those calls.
 *
 * Rejects with the failure `{ code: 'invalidPackage', defects, isTruncated }` (see defects.js), and
 * with an error named AbortError once `signal` is aborted.
 */
export async function streamPackage(zipBytes, { onDocument, onImage, onProgress, signal }) {
  const timeSlicer = createTimeSlicer({ onProgress, signal });
  const defects = createDefectList();
  const archive = await openArchive(zipBytes, timeSlicer, defects);
  const manifest = await readManifest(archive);
  const { aircraftType, qrhVersion, effectiveDate, operator, aircraft } = manifest;
  const trimTables = await readTrimTables(archive, aircraft);
  const outlines = await readDocuments(archive, manifest, { onDocument, onImage });
  defects.assertEmpty();
  timeSlicer.finish();

  return {
    aircraftType,
    qrhVersion,
    effectiveDate,
    ...(operator && { operator }),
    aircraft,
    customTabs: listCustomTabs(outlines, manifest.tabs),
    trimTables,
  };
}

/** Resolves to the result of `streamPackage` with all `documents` and `images`. */
export async function readPackage(zipBytes, options) {
  const documents = [];
  const images = [];
  const metadata = await streamPackage(zipBytes, {
    ...options,
    onDocument: (document) => documents.push(document),
    onImage: (image) => images.push(image),
  });
  return { ...metadata, documents, images };
}
