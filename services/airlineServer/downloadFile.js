import { FailureError, rethrowAs } from '../../domain/failure.js';
import { runWithTimeout } from '../../domain/server/runWithTimeout.js';

async function readBody(reader, { sizeBytes, timeoutMs, onProgress }) {
  const readChunk = () =>
    runWithTimeout(() => reader.read(), timeoutMs).catch(rethrowAs('downloadInterrupted'));
  const bytes = new Uint8Array(sizeBytes);
  let offset = 0;

  for (let chunk = await readChunk(); !chunk.done; chunk = await readChunk()) {
    if (offset + chunk.value.length > sizeBytes) throw new FailureError('checksumMismatch');
    bytes.set(chunk.value, offset);
    offset += chunk.value.length;
    onProgress(offset / sizeBytes);
  }
  if (offset < sizeBytes) throw new FailureError('downloadInterrupted');
  return bytes;
}

/**
 * Resolves to the `sizeBytes` bytes at `url`. `timeoutMs` applies to each chunk, so a slow
 * connection completes and a stalled one fails.
 */
export async function downloadFile(url, { sizeBytes, timeoutMs, onProgress, signal }) {
  const request = new AbortController();
  signal.addEventListener('abort', () => request.abort());
  if (signal.aborted) request.abort();

  try {
    const response = await runWithTimeout(
      () => fetch(url, { signal: request.signal }).catch(rethrowAs('unreachable')),
      timeoutMs,
    );
    if (!response.ok) throw new FailureError(response.status >= 500 ? 'unreachable' : 'refused');
    return await readBody(response.body.getReader(), { sizeBytes, timeoutMs, onProgress });
  } catch (error) {
    request.abort();
    throw error;
  }
}
