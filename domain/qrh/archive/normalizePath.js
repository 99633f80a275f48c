const ABSOLUTE_PATH_PATTERN = /^([\\/]|[a-z]+:[\\/])/i;

/**
 * Returns a lookup key that ignores separator style, letter case and Unicode normalisation, or
 * null when `path` leads outside the package.
 */
export function normalizePath(path) {
  if (ABSOLUTE_PATH_PATTERN.test(path)) return null;
  const segments = [];
  for (const segment of path.normalize('NFC').toLowerCase().split(/[\\/]/)) {
    if (segment === '..') {
      if (segments.length === 0) return null;
      segments.pop();
    } else if (segment !== '' && segment !== '.') {
      segments.push(segment);
    }
  }
  return segments.join('/');
}
