import { normalizePath } from '../archive/normalizePath.js';
import { readRequiredText } from '../xml/attributes.js';
import { reportDefect } from '../xml/elements.js';

/** Returns the entry of `archive` that the `path` attribute names, or null after a defect. */
export function readFileEntry(element, archive, missingCode) {
  const filePath = readRequiredText(element, 'path');
  if (filePath === null) return null;
  const entry = archive.findEntry(filePath);
  if (entry) return entry;
  const code = normalizePath(filePath) === null ? 'pathOutsidePackage' : missingCode;
  reportDefect(element, code, { filePath });
  return null;
}
