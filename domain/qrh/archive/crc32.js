const REVERSED_POLYNOMIAL = 0xedb88320;

const REMAINDERS = Int32Array.from({ length: 256 }, (_, byte) => {
  let remainder = byte;
  for (let bit = 0; bit < 8; bit += 1) {
    remainder = remainder & 1 ? REVERSED_POLYNOMIAL ^ (remainder >>> 1) : remainder >>> 1;
  }
  return remainder;
});

/** Extends `previousCrc` (0 at the start) over `bytes`. The result is signed, as JSZip's is. */
export function updateCrc32(previousCrc, bytes) {
  const byteCount = bytes.length;
  let crc = ~previousCrc;
  for (let index = 0; index < byteCount; index += 1) {
    crc = REMAINDERS[(crc ^ bytes[index]) & 0xff] ^ (crc >>> 8);
  }
  return ~crc;
}
