// Runs the adapter on Expo's fetch, which replaces the global one on a phone, over a mock of its
// native module.
import { ReadableStream } from 'node:stream/web';
import { fetch as expoFetch } from 'expo/fetch';
import { downloadFile } from '../../services/airlineServer/downloadFile.js';

jest.mock('expo/src/winter/fetch/ExpoFetchModule', () => ({
  ExpoFetchModule: {
    NativeResponse: class extends globalThis.expo.SharedObject {},
    NativeRequest: jest.fn((response) => mockCreateRequest(response)),
  },
}));

const TIMEOUT_MS = 15_000;
const mockCreateRequest = jest.fn();
let nativeResponse;
let cancelSpy;

/** `completedBytes` is the body when it arrived in full before the first read. */
async function startDownload({ status = 200, completedBytes = null } = {}) {
  mockCreateRequest.mockImplementation((response) => {
    nativeResponse = Object.defineProperty(response, 'status', { value: status });
    nativeResponse.startStreaming = async () => completedBytes;
    return { start: async () => {}, cancel: cancelSpy };
  });
  const abortController = new AbortController();
  const onProgress = jest.fn();
  const options = {
    sizeBytes: 4,
    timeoutMs: TIMEOUT_MS,
    onProgress,
    signal: abortController.signal,
  };
  const outcome = downloadFile('https://files.example/a.zip', options).catch(
    (error) => error.failure,
  );
  await jest.advanceTimersByTimeAsync(0);
  return { outcome, onProgress, abortController };
}

async function emitChunk(bytes, delayMs = 0) {
  await jest.advanceTimersByTimeAsync(delayMs);
  nativeResponse.emit('didReceiveResponseData', Uint8Array.from(bytes));
}

beforeEach(() => {
  Object.assign(globalThis, { fetch: expoFetch, ReadableStream });
  cancelSpy = jest.fn();
});

test('joins the chunks of a connection that is slower than the timeout in total', async () => {
  const { outcome } = await startDownload();
  // The native module begins with whatever it has buffered, which can be nothing.
  for (const bytes of [[], [1, 2, 3], [4]]) await emitChunk(bytes, TIMEOUT_MS - 1);
  nativeResponse.emit('didComplete');

  expect([...(await outcome)]).toEqual([1, 2, 3, 4]);
});

test('reports the progress of each chunk', async () => {
  const { onProgress } = await startDownload();
  await emitChunk([1]);
  await jest.advanceTimersByTimeAsync(0);

  expect(onProgress.mock.calls).toEqual([[0.25]]);
});

test('reads a body that completed before streaming began', async () => {
  const { outcome } = await startDownload({ completedBytes: Uint8Array.of(1, 2, 3, 4) });

  expect([...(await outcome)]).toEqual([1, 2, 3, 4]);
});

test.each([
  ['fails', () => nativeResponse.emit('didFailWithError', 'The connection was lost')],
  ['ends early', () => nativeResponse.emit('didComplete')],
  ['stalls', () => jest.advanceTimersByTimeAsync(TIMEOUT_MS)],
])('a stream that %s is an interrupted download', async (_description, endStream) => {
  const { outcome } = await startDownload();
  await emitChunk([1]);
  await endStream();

  expect(await outcome).toEqual({ code: 'downloadInterrupted' });
});

test('stops a body that is longer than listed', async () => {
  const { outcome } = await startDownload();
  await emitChunk([1, 2, 3, 4, 5]);

  expect(await outcome).toEqual({ code: 'checksumMismatch' });
  expect(cancelSpy).toHaveBeenCalledTimes(1);
});

test('a cancellation reaches the native request', async () => {
  const { outcome, abortController } = await startDownload();
  abortController.abort();
  await outcome;

  expect(cancelSpy).toHaveBeenCalledTimes(1);
});

test.each([
  [404, 'packageFileMissing'],
  [403, 'downloadLinkRefused'],
  [410, 'downloadLinkRefused'],
  [503, 'unreachable'],
])('HTTP %i fails as %s', async (status, expectedCode) => {
  const { outcome } = await startDownload({ status });

  expect(await outcome).toEqual({ code: expectedCode, status });
});
