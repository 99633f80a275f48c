import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import JSZip from 'jszip';

// Relative to the repository root, because import.meta is unavailable under babel-jest.
const SOURCE_DIRECTORY = path.resolve('dev/samplePackage/source');

// JSZip defaults to the current time, which would change the bytes on every build.
const ENTRY_DATE = new Date('2027-01-04T00:00:00Z');

function listEntryPaths() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((relativePath) => statSync(path.join(SOURCE_DIRECTORY, relativePath)).isFile())
    .map((relativePath) => relativePath.replaceAll(path.sep, '/'))
    .sort();
}

/**
 * Zips the sample package. The same source always produces the same bytes.
 *
 * @param {object} [options]
 * @param {(path: string, text: string) => string | undefined} [options.editFile] Receives each XML
 *   file's entry path, such as "documents/taxi.xml", and its text. Returns the replacement text,
 *   or undefined to leave the file unchanged.
 * @returns {Promise<Uint8Array>}
 */
export async function buildSampleZip({ editFile } = {}) {
  const zip = new JSZip();
  const entryOptions = { date: ENTRY_DATE, createFolders: false };

  for (const entryPath of listEntryPaths()) {
    const filePath = path.join(SOURCE_DIRECTORY, entryPath);
    if (entryPath.endsWith('.xml')) {
      const text = readFileSync(filePath, 'utf8');
      zip.file(entryPath, editFile?.(entryPath, text) ?? text, entryOptions);
    } else {
      zip.file(entryPath, readFileSync(filePath), entryOptions);
    }
  }

  return zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
}
