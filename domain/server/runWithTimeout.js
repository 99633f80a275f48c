import { FailureError } from '../failure.js';
import { SECOND_MS } from '../time/units.js';

export const SERVER_TIMEOUT_MS = 15 * SECOND_MS;

/**
 * Resolves to the result of `operation(signal)`. After `timeoutMs` it rejects with the FailureError
 * "unreachable" and aborts `signal`. An operation that ignores `signal` can still take effect.
 */
export async function runWithTimeout(operation, timeoutMs = SERVER_TIMEOUT_MS) {
  const abortController = new AbortController();
  let timeoutId;
  const timeout = new Promise((_resolve, reject) => {
    timeoutId = setTimeout(() => {
      reject(new FailureError('unreachable'));
      abortController.abort();
    }, timeoutMs);
  });

  try {
    return await Promise.race([operation(abortController.signal), timeout]);
  } finally {
    clearTimeout(timeoutId);
  }
}
