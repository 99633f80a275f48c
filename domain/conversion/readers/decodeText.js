import { FailureError } from '../../failure.js';
import { assertTextSize } from '../limits.js';

export function decodeText(bytes) {
  assertTextSize(bytes.length);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new FailureError('sourceNotUtf8', { cause });
  }
}
