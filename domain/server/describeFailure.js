import { PackageError } from '../qrh/PackageError.js';
import { ServerError } from './ServerError.js';

/** Returns `error` as `{ code, message? }`: a ServerError code, "invalidPackage" or "storageFailed". */
export function describeFailure(error) {
  if (error instanceof ServerError) return { code: error.code };
  if (error instanceof PackageError) return { code: 'invalidPackage', message: error.message };
  return { code: 'storageFailed' };
}

/** Whether the published file is at fault, so that downloading it again would fail again. */
export const isContentFailure = ({ code }) => ['invalidPackage', 'checksumMismatch'].includes(code);

/** Whether the received bytes differ from their listing in checksum or size. */
export const isListingMismatch = ({ code }) =>
  ['checksumMismatch', 'downloadInterrupted'].includes(code);
