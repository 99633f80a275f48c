import {
  BYTES_PER_MB,
  isImageSizeAllowed,
  MAX_IMAGE_MEGAPIXELS,
  MAX_IMAGE_SIDE_PIXELS,
  MAX_XML_SIZE_MB,
} from '../limits.js';
import { inspectImage } from '../parsers/inspectImage.js';
import { parseXml } from '../xml/parseXml.js';
import { getDeclaredSize } from './zipEntries.js';

const DOCUMENT_ID_PATTERN = /<document\b[^>]*\sid\s*=\s*["']\s*([^"'\s]+)/;
const MAX_PROLOG_BYTE_COUNT = 4096;

/** Resolves to `{ bytes, root }`. `root` is null when a defect makes the file unreadable. */
export async function readXmlFile(archive, entry, rootName) {
  const reportFileDefect = (code, values) =>
    archive.defects.add(code, { ...values, path: entry.name });
  if (getDeclaredSize(entry) > MAX_XML_SIZE_MB * BYTES_PER_MB) {
    reportFileDefect('fileTooLarge', { limitMb: MAX_XML_SIZE_MB });
    return { bytes: null, root: null };
  }
  const bytes = await archive.readEntry(entry);
  return { bytes, root: bytes && parseXml(bytes, rootName, reportFileDefect) };
}

/** Returns the id in the start tag of a document that cannot be parsed, or undefined. */
export const findDocumentId = (bytes) =>
  DOCUMENT_ID_PATTERN.exec(new TextDecoder().decode(bytes.subarray(0, MAX_PROLOG_BYTE_COUNT)))?.[1];

/** Resolves to `{ bytes, extension, width, height }`, or to null when `entry` is not an image. */
export async function readImageFile(archive, entry) {
  const { defects } = archive;
  const path = entry.name;
  const bytes = await archive.readEntry(entry);
  if (!bytes) return null;
  const { extension, width, height, isComplete } = inspectImage(bytes) ?? {};
  if (!width || !height) {
    defects.add('notImage', { path });
    return null;
  }

  if (!isComplete) defects.add('imageTruncated', { path });
  if (!isImageSizeAllowed(width, height)) {
    const limits = { limitMegapixels: MAX_IMAGE_MEGAPIXELS, limitPixels: MAX_IMAGE_SIDE_PIXELS };
    defects.add('imageTooLarge', { width, height, ...limits, path });
  }
  return { bytes, extension, width, height };
}
