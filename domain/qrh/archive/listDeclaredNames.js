// Offsets are those of the ZIP specification (APPNOTE.TXT), sections 4.3.12 and 4.3.16.
const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_LENGTH = 22;
const MAX_COMMENT_LENGTH = 0xffff;
const FILE_HEADER_LENGTH = 46;
const ZIP64_ENTRY_COUNT = 0xffff;
const ZIP64_OFFSET = 0xffffffff;

/**
 * Returns the entry names in the central directory, or none for a ZIP64 directory.
 * Throws a RangeError when the directory is missing or points outside `zipBytes`.
 */
export function listDeclaredNames(zipBytes) {
  const view = new DataView(zipBytes.buffer, zipBytes.byteOffset, zipBytes.byteLength);
  const readUint16 = (position) => view.getUint16(position, true);
  const readUint32 = (position) => view.getUint32(position, true);

  let endOffset = view.byteLength - END_RECORD_LENGTH;
  const minEndOffset = endOffset - MAX_COMMENT_LENGTH;
  while (readUint32(endOffset) !== END_RECORD_SIGNATURE) {
    if (endOffset === minEndOffset) throw new RangeError('zipBytes has no end of directory record');
    endOffset -= 1;
  }
  const entryCount = readUint16(endOffset + 10);
  let offset = readUint32(endOffset + 16);
  if (entryCount === ZIP64_ENTRY_COUNT || offset === ZIP64_OFFSET) return [];

  const decoder = new TextDecoder();
  const names = [];
  while (names.length < entryCount) {
    const nameStart = offset + FILE_HEADER_LENGTH;
    const nameEnd = nameStart + readUint16(offset + 28);
    const extraFieldLength = readUint16(offset + 30);
    const commentLength = readUint16(offset + 32);
    names.push(decoder.decode(zipBytes.subarray(nameStart, nameEnd)));
    offset = nameEnd + extraFieldLength + commentLength;
  }
  return names;
}
