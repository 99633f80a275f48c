// The PNG signature, then the length and type of the IHDR chunk, which is always first.
const PNG_PREFIX = [0x89, 0x50, 0x4e, 0x47, 13, 10, 26, 10, 0, 0, 0, 13, 0x49, 0x48, 0x44, 0x52];
const JPEG_PREFIX = [0xff, 0xd8];
const JPEG_MARKER_PREFIX = 0xff;
// Baseline, extended and progressive frames: the kinds that both iOS and Android decode.
const JPEG_FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
// Marker (2 bytes), segment length (2), precision (1), height (2) and width (2).
const JPEG_FRAME_HEADER_LENGTH = 9;

const hasPrefix = (bytes, prefix) => prefix.every((byte, index) => bytes[index] === byte);

function parsePngHeader(view) {
  const offset = PNG_PREFIX.length;
  if (view.byteLength < offset + 8) return null;
  return { extension: 'png', width: view.getUint32(offset), height: view.getUint32(offset + 4) };
}

function parseJpegHeader(view) {
  let offset = JPEG_PREFIX.length;
  while (
    offset + JPEG_FRAME_HEADER_LENGTH <= view.byteLength &&
    view.getUint8(offset) === JPEG_MARKER_PREFIX
  ) {
    const marker = view.getUint8(offset + 1);
    if (JPEG_FRAME_MARKERS.includes(marker)) {
      return {
        extension: 'jpg',
        width: view.getUint16(offset + 7),
        height: view.getUint16(offset + 5),
      };
    }
    const isFillByte = marker === JPEG_MARKER_PREFIX;
    offset += isFillByte ? 1 : 2 + view.getUint16(offset + 2);
  }
  return null;
}

/** Returns `{ extension, width, height }` in pixels, or null when `bytes` is not a PNG or JPEG. */
export function parseImageHeader(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  if (hasPrefix(bytes, PNG_PREFIX)) return parsePngHeader(view);
  if (hasPrefix(bytes, JPEG_PREFIX)) return parseJpegHeader(view);
  return null;
}
