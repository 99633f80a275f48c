// The adapter with the JavaScript of expo-document-picker and expo-file-system, over mocks of
// their native modules.
import { randomUUID } from 'node:crypto';
import { Directory, File, Paths } from 'expo-file-system';

const nativePicker = { getDocumentAsync: jest.fn() };
globalThis.expo.modules.ExpoDocumentPicker = nativePicker;
const { createFilePicker } = require('../../services/filePicker.js');

const COPY_DIRECTORY = new Directory(Paths.cache, 'DocumentPicker');

/** The native result. An Android provider need not report a size. */
function copyToCache(name, bytes) {
  const copy = new File(COPY_DIRECTORY, randomUUID());
  copy.write(Uint8Array.from(bytes));
  return { canceled: false, assets: [{ name, uri: copy.uri, size: null }] };
}

async function pickFile(nativeResult) {
  nativePicker.getDocumentAsync.mockResolvedValue(nativeResult);
  const filePromise = createFilePicker().pickFile();
  await jest.runAllTimersAsync();
  return filePromise;
}

beforeEach(() => {
  nativePicker.getDocumentAsync.mockReset();
  COPY_DIRECTORY.create();
});

afterEach(() => {
  jest.clearAllTimers();
  COPY_DIRECTORY.delete();
});

test('resolves to the original name, with the size and bytes of the copy', async () => {
  const file = await pickFile(copyToCache('QRH März.zip', [80, 75]));

  expect(file).toMatchObject({ name: 'QRH März.zip', sizeBytes: 2 });
  expect([...(await file.readBytes())]).toEqual([80, 75]);
});

test('resolves to null when the user cancels', async () => {
  expect(await pickFile({ canceled: true, assets: null })).toBeNull();
});

test('allows a file of any MIME type', async () => {
  await pickFile({ canceled: true, assets: null });

  expect(nativePicker.getDocumentAsync.mock.calls).toMatchObject([[{ type: ['*/*'] }]]);
});

test('keeps only the latest copy in the cache', async () => {
  await pickFile(copyToCache('first.zip', [1]));
  await pickFile(copyToCache('second.zip', [1, 2]));

  expect(COPY_DIRECTORY.list().map(({ size }) => size)).toEqual([2]);
});

test('opens no picker while a modal that the same tap closed is still on screen', async () => {
  createFilePicker().pickFile();
  await jest.advanceTimersByTimeAsync(100);

  expect(nativePicker.getDocumentAsync).not.toHaveBeenCalled();
});
