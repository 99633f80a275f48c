import CRC32 from 'crc-32';
import JSZip from 'jszip';
import { FailureError } from '../../failure.js';
import { sumValues } from '../../lists.js';
import { createPackageError } from '../defects.js';
import { assertEntryCount, assertUnpackedSize, assertZipSize } from '../limits.js';
import { listDeclaredNames } from './listDeclaredNames.js';

export const isXmlName = (name) => /\.xml$/i.test(name);

// `_data` is JSZip's only source for the declared values. It omits both for an empty file.
export const getDeclaredSize = (entry) => (entry._data.uncompressedSize ?? 0) >>> 0;
const getDeclaredCrc = (entry) => entry._data.crc32 ?? 0;

export const sumDeclaredSizes = (entries) => sumValues(entries, getDeclaredSize);

/**
 * Works around https://github.com/Stuk/jszip/issues/659: `loadAsync` overwrites every byte with its
 * own value, which blocks Hermes for 3 s per 10 MB. JSZip reads `length` once to store it, and
 * again only as the bound of that loop, so the returned view reports 0 after the first read.
 */
function createLoadableView({ buffer, byteOffset, byteLength }) {
  const unreadLengths = [byteLength];
  return Object.defineProperty(new Uint8Array(buffer, byteOffset, byteLength), 'length', {
    get: () => unreadLengths.pop() ?? 0,
  });
}

async function loadDirectory(zipBytes) {
  const declaredNames = listDeclaredNames(zipBytes);
  assertEntryCount(declaredNames.length);
  const entries = Object.values((await JSZip.loadAsync(createLoadableView(zipBytes))).files);
  // A ZIP64 directory has no `declaredNames`.
  assertEntryCount(entries.length);

  // JSZip omits or renames an entry with a damaged header, which would lose the optional trim.xml.
  const declaredCount = declaredNames.filter(isXmlName).length;
  const loadedCount = entries.filter(({ name }) => isXmlName(name)).length;
  if (loadedCount < declaredCount) {
    throw new Error(`JSZip loaded ${loadedCount} of ${declaredCount} declared XML entries`);
  }
  return entries;
}

function rethrowAsPackageError(cause) {
  if (cause instanceof FailureError) throw cause;
  const code = /encrypted/i.test(cause.message) ? 'zipEncrypted' : 'zipDamaged';
  throw createPackageError(code, { cause });
}

/** Resolves to the JSZip entries of the files, within the size limits. Inflates nothing. */
export async function loadZipEntries(zipBytes) {
  assertZipSize(zipBytes.byteLength);
  if (String.fromCharCode(zipBytes[0], zipBytes[1]) !== 'PK') throw createPackageError('notZip');
  const entries = await loadDirectory(zipBytes).catch(rethrowAsPackageError);
  const fileEntries = entries.filter((entry) => !entry.dir);
  assertUnpackedSize(sumDeclaredSizes(fileEntries));
  return fileEntries;
}

/**
 * Resolves to the bytes of `entry`, or to null when they are corrupt or differ from the declared
 * size or CRC. JSZip's own `checkCRC32` inflates the whole archive without yielding, runs past a
 * false size, and does not name the damaged file.
 */
export function inflateEntry(entry, timeSlicer) {
  return new Promise((resolve, reject) => {
    const bytes = new Uint8Array(getDeclaredSize(entry));
    const stream = entry.internalStream('uint8array');
    let byteCount = 0;
    let crc = 0;

    function resumeIfWithinSize() {
      if (byteCount <= bytes.length) stream.resume();
    }

    function appendChunk(chunk) {
      byteCount += chunk.length;
      if (byteCount > bytes.length) {
        stream.pause();
        resolve(null);
        return;
      }
      bytes.set(chunk, byteCount - chunk.length);
      crc = CRC32.buf(chunk, crc);
      if (byteCount < bytes.length) {
        stream.pause();
        timeSlicer.yieldIfDue().then(resumeIfWithinSize, reject);
      }
    }

    stream
      .on('data', appendChunk)
      .on('error', () => resolve(null))
      .on('end', () => resolve(crc === getDeclaredCrc(entry) ? bytes : null))
      .resume();
  });
}
