import { PackageError } from '../PackageError.js';
import { updateCrc32 } from './crc32.js';

// `_data` is JSZip's only source for the declared values. It omits both for an empty file.
export const getDeclaredSize = (entry) => (entry._data.uncompressedSize ?? 0) >>> 0;
const getDeclaredCrc = (entry) => entry._data.crc32 ?? 0;

/**
 * Inflates a JSZip entry and verifies its declared size and CRC. JSZip's own `checkCRC32` inflates
 * the whole archive without yielding, runs past a false size, and does not name the damaged file.
 */
export function inflateEntry(entry, timeSlicer) {
  return new Promise((resolve, reject) => {
    const bytes = new Uint8Array(getDeclaredSize(entry));
    const stream = entry.internalStream('uint8array');
    let byteCount = 0;
    let crc = 0;

    function rejectAsDamaged(detail, cause) {
      reject(new PackageError(`${entry.name} is damaged (${detail})`, { cause }));
    }

    function resumeIfWithinSize() {
      if (byteCount <= bytes.length) stream.resume();
    }

    function appendChunk(chunk) {
      byteCount += chunk.length;
      if (byteCount > bytes.length) {
        stream.pause();
        rejectAsDamaged('it is larger than the size that the ZIP file declares');
        return;
      }
      bytes.set(chunk, byteCount - chunk.length);
      crc = updateCrc32(crc, chunk);
      if (byteCount < bytes.length) {
        stream.pause();
        timeSlicer.yieldIfDue().then(resumeIfWithinSize, reject);
      }
    }

    function verifyCrc() {
      if (crc === getDeclaredCrc(entry)) resolve(bytes);
      else rejectAsDamaged('its CRC check failed');
    }

    stream
      .on('data', appendChunk)
      .on('error', (error) => rejectAsDamaged('its compressed data is corrupt', error))
      .on('end', verifyCrc)
      .resume();
  });
}
