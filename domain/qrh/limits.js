import { createPackageError } from './defects.js';

export const BYTES_PER_MB = 1024 * 1024;
const MAX_ZIP_SIZE_MB = 100;
const MAX_UNPACKED_SIZE_MB = 200;
const MAX_ENTRY_COUNT = 5000;

export const MAX_XML_SIZE_MB = 5;
export const MAX_NESTING_DEPTH = 32;
export const MAX_COLUMN_COUNT = 50;
export const MAX_TIMER_SECONDS = 12 * 60 * 60;
// Android refuses to draw a bitmap of more than 100 MB, at 4 bytes per pixel.
export const MAX_IMAGE_MEGAPIXELS = 25;
export const MAX_IMAGE_SIDE_PIXELS = 10_000;

export const isImageSizeAllowed = (width, height) =>
  Math.max(width, height) <= MAX_IMAGE_SIDE_PIXELS && width * height <= MAX_IMAGE_MEGAPIXELS * 1e6;

export function assertZipSize(sizeBytes) {
  if (sizeBytes > MAX_ZIP_SIZE_MB * BYTES_PER_MB) {
    throw createPackageError('zipTooLarge', { limitMb: MAX_ZIP_SIZE_MB });
  }
}

export function assertUnpackedSize(sizeBytes) {
  if (sizeBytes > MAX_UNPACKED_SIZE_MB * BYTES_PER_MB) {
    throw createPackageError('unpackedTooLarge', { limitMb: MAX_UNPACKED_SIZE_MB });
  }
}

export function assertEntryCount(entryCount) {
  if (entryCount > MAX_ENTRY_COUNT) {
    throw createPackageError('tooManyEntries', { entryCount, limit: MAX_ENTRY_COUNT });
  }
}
