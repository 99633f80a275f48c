import { PackageError } from '../PackageError.js';

const ABSOLUTE_PATH_PATTERN = /^([\\/]|[a-z]+:[\\/])/i;

const createOutsideError = (path) => new PackageError(`the path "${path}" is outside the package`);

/** Returns a lookup key that ignores separator style, letter case and Unicode normalisation. */
export function normalizePath(path) {
  if (ABSOLUTE_PATH_PATTERN.test(path)) throw createOutsideError(path);
  const segments = [];
  for (const segment of path.normalize('NFC').toLowerCase().split(/[\\/]/)) {
    if (segment === '..') {
      if (segments.length === 0) throw createOutsideError(path);
      segments.pop();
    } else if (segment !== '' && segment !== '.') {
      segments.push(segment);
    }
  }
  return segments.join('/');
}
