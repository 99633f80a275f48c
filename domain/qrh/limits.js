import { PackageError } from './PackageError.js';

export const BYTES_PER_MB = 1024 * 1024;
const MAX_ZIP_SIZE_MB = 100;
const MAX_UNPACKED_SIZE_MB = 200;
const MAX_XML_SIZE_MB = 5;
const MAX_ENTRY_COUNT = 5000;

export const MAX_NESTING_DEPTH = 32;
export const MAX_COLUMN_COUNT = 50;
export const MAX_TIMER_SECONDS = 12 * 60 * 60;

function assertSize(subject, sizeBytes, limitMb) {
  if (sizeBytes > limitMb * BYTES_PER_MB) {
    throw new PackageError(`${subject} is larger than the limit of ${limitMb} MB`);
  }
}

export const assertZipSize = (sizeBytes) => assertSize('the ZIP file', sizeBytes, MAX_ZIP_SIZE_MB);

export const assertUnpackedSize = (sizeBytes) =>
  assertSize('the unpacked content', sizeBytes, MAX_UNPACKED_SIZE_MB);

export const assertXmlSize = (path, sizeBytes) => assertSize(path, sizeBytes, MAX_XML_SIZE_MB);

export function assertEntryCount(entryCount) {
  if (entryCount > MAX_ENTRY_COUNT) {
    throw new PackageError(
      `the ZIP file has ${entryCount} entries, more than the limit of ${MAX_ENTRY_COUNT}`,
    );
  }
}
