// The PNG signature, then the length and type of the IHDR chunk, which is always first.
const PNG_PREFIX = [0x89, 0x50, 0x4e, 0x47, 13, 10, 26, 10, 0, 0, 0, 13, 0x49, 0x48, 0x44, 0x52];
const PNG_SIGNATURE_LENGTH = 8;
// Data length (4 bytes), type (4) and CRC (4).
const PNG_CHUNK_OVERHEAD = 12;
const PNG_DATA_CHUNK_TYPE = 0x49444154;
const PNG_END_CHUNK_TYPE = 0x49454e44;

const JPEG_PREFIX = [0xff, 0xd8];
const JPEG_MARKER_PREFIX = 0xff;
const JPEG_END_MARKER = 0xd9;
// Baseline, extended and progressive frames: the kinds that both iOS and Android decode.
const JPEG_FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
// Marker (2 bytes), segment length (2), precision (1), height (2) and width (2).
const JPEG_FRAME_HEADER_LENGTH = 9;

const hasPrefix = (bytes, prefix) => prefix.every((byte, index) => bytes[index] === byte);

function isPngComplete(view) {
  let hasData = false;
  let offset = PNG_SIGNATURE_LENGTH;
  while (offset + PNG_CHUNK_OVERHEAD <= view.byteLength) {
    const chunkType = view.getUint32(offset + 4);
    if (chunkType === PNG_END_CHUNK_TYPE) return hasData;
    hasData ||= chunkType === PNG_DATA_CHUNK_TYPE;
    offset += PNG_CHUNK_OVERHEAD + view.getUint32(offset);
  }
  return false;
}

function inspectPng(view) {
  const offset = PNG_PREFIX.length;
  if (view.byteLength < offset + 8) return null;
  return {
    extension: 'png',
    width: view.getUint32(offset),
    height: view.getUint32(offset + 4),
    isComplete: isPngComplete(view),
  };
}

// A thumbnail before the frame has an end marker of its own, and cameras append data after the last.
function isJpegComplete(bytes, frameOffset) {
  let index = bytes.lastIndexOf(JPEG_END_MARKER);
  while (index > frameOffset && bytes[index - 1] !== JPEG_MARKER_PREFIX) {
    index = bytes.lastIndexOf(JPEG_END_MARKER, index - 1);
  }
  return index >= frameOffset + JPEG_FRAME_HEADER_LENGTH;
}

function inspectJpeg(view, bytes) {
  let offset = JPEG_PREFIX.length;
  while (
    offset + JPEG_FRAME_HEADER_LENGTH <= bytes.length &&
    bytes[offset] === JPEG_MARKER_PREFIX
  ) {
    const marker = bytes[offset + 1];
    if (JPEG_FRAME_MARKERS.includes(marker)) {
      return {
        extension: 'jpg',
        width: view.getUint16(offset + 7),
        height: view.getUint16(offset + 5),
        isComplete: isJpegComplete(bytes, offset),
      };
    }
    const isFillByte = marker === JPEG_MARKER_PREFIX;
    offset += isFillByte ? 1 : 2 + view.getUint16(offset + 2);
  }
  return null;
}

/**
 * Returns `{ extension, width, height, isComplete }`, with sizes in pixels, or null when `bytes`
 * is not a PNG or JPEG.
 */
export function inspectImage(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  if (hasPrefix(bytes, PNG_PREFIX)) return inspectPng(view);
  if (hasPrefix(bytes, JPEG_PREFIX)) return inspectJpeg(view, bytes);
  return null;
}
