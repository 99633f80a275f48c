// Garmin's Aviation Checklist Editor: a binary header, Latin-1 lines, and a checksum.
import CRC32 from 'crc-32';
import { FailureError } from '../../failure.js';
import { assertLineCount, assertTextSize } from '../limits.js';
import { createRow } from '../rows.js';
import { cleanText } from '../sourceParts.js';

const SIGNATURE = [0xf0, 0xf0, 0xf0, 0xf0];
const HEADER_BYTE_COUNT = 10;
const CHECKSUM_BYTE_COUNT = 4;
// The name, model, aircraft, manufacturer and copyright.
const DESCRIPTION_LINE_COUNT = 5;
const MODEL_LINE_INDEX = 1;
const CLOSING_LINES = ['', ')', '>', 'END'];
const ROW_TYPES = {
  '(': 'title',
  r: 'step',
  c: 'step',
  t: 'heading',
  p: 'text',
  n: 'note',
  a: 'caution',
  w: 'warning',
};

function readLines(bytes) {
  assertTextSize(bytes.length);
  const content = bytes.subarray(0, -CHECKSUM_BYTE_COUNT);
  const isIntact =
    SIGNATURE.every((byte, index) => content[index] === byte) &&
    new DataView(bytes.buffer, bytes.byteOffset).getInt32(content.length, true) ===
      ~CRC32.buf(content);
  if (!isIntact) throw new FailureError('sourceDamaged');

  // Latin-1 is the first 256 code points, and the app's TextDecoder has UTF-8 only.
  const characters = Array.from(content.subarray(HEADER_BYTE_COUNT), (byte) =>
    String.fromCharCode(byte),
  );
  return characters.join('').split('\r\n');
}

function readItem(line, category, location) {
  const [code, indent] = line;
  if (!ROW_TYPES[code]) {
    return createRow({ text: line, location, flags: [{ code: 'unknownType', detail: code }] });
  }
  const source = cleanText(line.slice(2));
  const [text, ...responseParts] = code === 'r' ? source.split('~') : [source];
  return createRow({
    type: ROW_TYPES[code],
    // The indent "c" centres the item.
    level: Number(indent) || 0,
    text: text.trim(),
    response: responseParts.join('~').trim(),
    category: code === '(' ? category : '',
    source,
    location,
  });
}

export function readAce(bytes) {
  const lines = readLines(bytes).map(cleanText);
  assertLineCount(lines.length);
  const rows = [];
  let category = '';

  lines.forEach((line, index) => {
    // The header is line 1.
    const location = { lineNumber: index + 2 };
    if (CLOSING_LINES.includes(line)) return;
    if (index < DESCRIPTION_LINE_COUNT) rows.push(createRow({ text: line, location }));
    else if (line.startsWith('<')) category = cleanText(line.slice(2));
    else rows.push(readItem(line, category, location));
  });
  return { rows, suggestedAircraftType: lines[MODEL_LINE_INDEX] };
}
