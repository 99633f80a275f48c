import { FailureError, rethrowAs } from '../../domain/failure.js';
import { runWithTimeout } from '../../domain/server/runWithTimeout.js';

function getFailureCode(status) {
  if (status === 404) return 'packageFileMissing';
  return [401, 403, 410].includes(status) ? 'downloadLinkRefused' : 'unreachable';
}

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
    const { ok, status } = response;
    if (!ok) throw new FailureError(getFailureCode(status), { status });
    return await readBody(response.body.getReader(), { sizeBytes, timeoutMs, onProgress });
  } catch (error) {
    request.abort();
    throw error;
  }
}
