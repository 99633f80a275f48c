// These apply beside the limits of a package's ZIP file.
import { FailureError } from '../failure.js';
import { BYTES_PER_MB } from '../qrh/limits.js';

const MAX_TEXT_SIZE_MB = 50;
export const MAX_LINE_COUNT = 100_000;
export const MAX_LEVEL = 9;

/** `sizeBytes` is the size of a text file, or of one XML part of a Word or Excel file. */
export function assertTextSize(sizeBytes) {
  if (sizeBytes > MAX_TEXT_SIZE_MB * BYTES_PER_MB) {
    throw new FailureError('sourceTooLarge', { limitMb: MAX_TEXT_SIZE_MB });
  }
}

export function assertLineCount(lineCount) {
  if (lineCount > MAX_LINE_COUNT) throw new FailureError('tooManyLines', { limit: MAX_LINE_COUNT });
}

/** Rethrows a defect of a package's ZIP file as the failure of an operator's file. */
export function rethrowAsSourceFailure(cause) {
  if (cause.code !== 'invalidPackage') throw cause;
  const [{ code, limitMb, limit }] = cause.failure.defects;
  if (limitMb) throw new FailureError('sourceTooLarge', { limitMb, cause });
  if (code === 'tooManyEntries') throw new FailureError('tooManyParts', { limit, cause });
  throw new FailureError('sourceDamaged', { cause });
}
