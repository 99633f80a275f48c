import { Buffer } from 'buffer';
import { ATT_RESULT } from './gatt.js';

export const MAX_PAYLOAD_BYTES = 16_384;

const FIRST_FRAME = 0x01;
const CONTINUATION_FRAME = 0x02;
const FIRST_HEADER_BYTES = 5;

export const encodeJson = (value) => Buffer.from(JSON.stringify(value));

/** Returns the JSON value in `payload`, or null when it is empty, not JSON or fails `schema`. */
export function decodeJson(payload, schema, logger) {
  if (payload.length === 0) return null;
  try {
    return schema.validateSync(JSON.parse(payload.toString()), { strict: true });
  } catch (error) {
    logger.logError('bluetooth/decode', error);
    return null;
  }
}

/** Splits `payload` into frames of at most `chunkSize` bytes. */
export function splitIntoFrames(payload, chunkSize) {
  if (payload.length > MAX_PAYLOAD_BYTES) {
    throw new RangeError(`payload has ${payload.length} bytes; the limit is ${MAX_PAYLOAD_BYTES}`);
  }
  const header = Buffer.alloc(FIRST_HEADER_BYTES);
  header.writeUInt8(FIRST_FRAME, 0);
  header.writeUInt32BE(payload.length, 1);

  const firstLength = chunkSize - FIRST_HEADER_BYTES;
  const frames = [Buffer.concat([header, payload.subarray(0, firstLength)])];
  for (let offset = firstLength; offset < payload.length; offset += chunkSize - 1) {
    const part = payload.subarray(offset, offset + chunkSize - 1);
    frames.push(Buffer.concat([Buffer.from([CONTINUATION_FRAME]), part]));
  }
  return frames;
}

/** Reassembles the frames of one sender. A refused frame discards the incomplete payload. */
export function createFrameAssembler() {
  let parts = null;
  let missingByteCount = 0;
  let firstFrameAt;

  function refuseFrame(result) {
    parts = null;
    return { result };
  }

  function appendPart(part) {
    if (part.length > missingByteCount) return refuseFrame(ATT_RESULT.invalidLength);
    parts.push(part);
    missingByteCount -= part.length;
    if (missingByteCount > 0) return { result: ATT_RESULT.accepted };

    const payload = Buffer.concat(parts);
    parts = null;
    return { result: ATT_RESULT.accepted, payload, firstFrameAt };
  }

  function startPayload(frame) {
    const length = frame.length < FIRST_HEADER_BYTES ? 0 : frame.readUInt32BE(1);
    if (length === 0 || length > MAX_PAYLOAD_BYTES) return refuseFrame(ATT_RESULT.invalidLength);
    parts = [];
    missingByteCount = length;
    firstFrameAt = Date.now();
    return appendPart(frame.subarray(FIRST_HEADER_BYTES));
  }

  return {
    /** Returns `{ result }`, an ATT result, and also `payload` and `firstFrameAt` for the last frame. */
    addFrame(frame) {
      if (frame[0] === FIRST_FRAME) return startPayload(frame);
      const isContinuation = parts !== null && frame[0] === CONTINUATION_FRAME && frame.length > 1;
      return isContinuation
        ? appendPart(frame.subarray(1))
        : refuseFrame(ATT_RESULT.unexpectedFrame);
    },
  };
}
