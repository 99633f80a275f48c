import { PackageError } from '../PackageError.js';

const ABSOLUTE_PATH_PATTERN = /^([\\/]|[a-z]+:[\\/])/i;

/** Returns a lookup key that ignores separator style, letter case and Unicode normalisation form. */
export function normalizePath(path) {
  const segments = path.normalize('NFC').toLowerCase().split(/[\\/]/);
  if (ABSOLUTE_PATH_PATTERN.test(path) || segments.includes('..')) {
    throw new PackageError(`the path "${path}" is outside the package`);
  }
  return segments.filter((segment) => segment !== '' && segment !== '.').join('/');
}
