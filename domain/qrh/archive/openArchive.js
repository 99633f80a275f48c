import { createPackageError } from '../defects.js';
import { normalizePath } from './normalizePath.js';
import {
  getDeclaredSize,
  inflateEntry,
  isXmlName,
  loadZipEntries,
  sumDeclaredSizes,
} from './zipEntries.js';

export const MANIFEST_PATH = 'manifest.xml';

const MANIFEST_KEY_PATTERN = /^([^/]+\/)?manifest\.xml$/;
const MACOS_METADATA_PATTERN = /(^|\/)(__macosx\/|\._)/;

function indexEntries(entries, defects) {
  const entriesByKey = new Map();
  for (const entry of entries) {
    // `name` has had its ".." segments removed, which would hide a path outside the package.
    const filePath = entry.unsafeOriginalName;
    const key = normalizePath(filePath);
    if (key === null) {
      defects.add('pathOutsidePackage', { filePath });
    } else if (entriesByKey.has(key)) {
      defects.add('samePath', { filePath, otherPath: entriesByKey.get(key).name });
    } else if (!MACOS_METADATA_PATTERN.test(key)) {
      entriesByKey.set(key, entry);
    }
  }
  return entriesByKey;
}

function findRootPrefix(entriesByKey) {
  if (entriesByKey.has(MANIFEST_PATH)) return '';
  const [filePath, otherPath] = [...entriesByKey.keys()].filter((key) =>
    MANIFEST_KEY_PATTERN.test(key),
  );
  if (!filePath) throw createPackageError('manifestMissing');
  if (otherPath) throw createPackageError('severalManifests', { filePath, otherPath });
  return filePath.slice(0, -MANIFEST_PATH.length);
}

/** Reads the ZIP directory of a package. The archive adds its defects to the list `defects`. */
export async function openArchive(zipBytes, timeSlicer, defects) {
  const entries = await loadZipEntries(zipBytes);
  await timeSlicer.yieldIfDue();
  const entriesByKey = indexEntries(entries, defects);
  const rootPrefix = findRootPrefix(entriesByKey);
  const totalByteCount = Math.max(sumDeclaredSizes(entries), 1);
  let readByteCount = 0;

  return {
    defects,
    xmlEntries: [...entriesByKey.values()].filter(({ name }) => isXmlName(name)),

    /** Returns the JSZip entry at `path` from the package root, or undefined. */
    findEntry(path) {
      const key = normalizePath(path);
      return key === null ? undefined : entriesByKey.get(rootPrefix + key);
    },

    /** Resolves to the verified bytes of `entry`, or to null when it is damaged. */
    async readEntry(entry) {
      const bytes = await inflateEntry(entry, timeSlicer);
      if (!bytes) defects.add('fileDamaged', { path: entry.name });
      readByteCount += getDeclaredSize(entry);
      await timeSlicer.yieldIfDue(readByteCount / totalByteCount);
      return bytes;
    },
  };
}
