import JSZip from 'jszip';
import { assertEntryCount, assertUnpackedSize, assertZipSize } from '../limits.js';
import { PackageError } from '../PackageError.js';
import { listDeclaredNames } from './listDeclaredNames.js';
import { normalizePath } from './normalizePath.js';
import { getDeclaredSize, inflateEntry } from './zipEntry.js';

export const MANIFEST_PATH = 'manifest.xml';

const MANIFEST_KEY_PATTERN = /^([^/]+\/)?manifest\.xml$/;
const MACOS_METADATA_PATTERN = /(^|\/)(__macosx\/|\._)/;

const isXmlName = (name) => /\.xml$/i.test(name);

// JSZip passes over every byte before it refuses a file, which takes seconds for a large PDF.
function assertZipSignature(zipBytes) {
  if (String.fromCharCode(zipBytes[0], zipBytes[1]) !== 'PK') {
    throw new PackageError('the file is not a ZIP archive');
  }
}

// JSZip omits or renames an entry with a damaged header, which would lose the optional trim.xml.
function assertAllXmlEntriesLoaded(zipBytes, entries) {
  const declaredCount = listDeclaredNames(zipBytes).filter(isXmlName).length;
  const loadedCount = entries.filter(({ name }) => isXmlName(name)).length;
  if (loadedCount < declaredCount) {
    throw new Error(`JSZip loaded ${loadedCount} of ${declaredCount} declared XML entries`);
  }
}

async function loadEntries(zipBytes) {
  try {
    const entries = Object.values((await JSZip.loadAsync(zipBytes)).files);
    assertAllXmlEntriesLoaded(zipBytes, entries);
    return entries;
  } catch (error) {
    const reason = /encrypted/i.test(error.message)
      ? 'the ZIP file is password-protected'
      : 'the ZIP file is incomplete or damaged';
    throw new PackageError(reason, { cause: error });
  }
}

function indexEntries(entries) {
  const entriesByKey = new Map();
  for (const entry of entries) {
    // `name` has had its ".." segments removed, which would hide a path outside the package.
    const key = normalizePath(entry.unsafeOriginalName);
    if (MACOS_METADATA_PATTERN.test(key)) continue;
    if (entriesByKey.has(key)) {
      throw new PackageError(
        `"${entriesByKey.get(key).name}" and "${entry.name}" are the same path`,
      );
    }
    entriesByKey.set(key, entry);
  }
  return entriesByKey;
}

function findRootPrefix(entriesByKey) {
  if (entriesByKey.has(MANIFEST_PATH)) return '';
  const manifestKeys = [...entriesByKey.keys()].filter((key) => MANIFEST_KEY_PATTERN.test(key));
  if (manifestKeys.length === 0) throw new PackageError(`${MANIFEST_PATH} is missing`);
  if (manifestKeys.length > 1) {
    throw new PackageError(
      `there is more than one manifest: ${manifestKeys[0]}, ${manifestKeys[1]}`,
    );
  }
  return manifestKeys[0].slice(0, -MANIFEST_PATH.length);
}

/** Reads the ZIP directory and checks the limits, without inflating any entry. */
export async function openArchive(zipBytes, timeSlicer) {
  assertZipSize(zipBytes.byteLength);
  assertZipSignature(zipBytes);
  const entries = await loadEntries(zipBytes);
  assertEntryCount(entries.length);
  const fileEntries = entries.filter((entry) => !entry.dir);
  const totalByteCount = fileEntries.reduce((total, entry) => total + getDeclaredSize(entry), 0);
  assertUnpackedSize(totalByteCount);

  const entriesByKey = indexEntries(fileEntries);
  const rootPrefix = findRootPrefix(entriesByKey);
  let readByteCount = 0;

  return {
    xmlEntries: [...entriesByKey.values()].filter(({ name }) => isXmlName(name)),

    /** Returns the JSZip entry at `path` from the package root, or undefined. */
    findEntry: (path) => entriesByKey.get(rootPrefix + normalizePath(path)),

    /** Returns the verified bytes of `entry`, and reports the share of the archive read so far. */
    async readEntry(entry) {
      const bytes = await inflateEntry(entry, timeSlicer);
      readByteCount += bytes.length;
      await timeSlicer.yieldIfDue(readByteCount / Math.max(totalByteCount, 1));
      return bytes;
    },
  };
}
