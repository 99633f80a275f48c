// The adapter and expo-file-system's JavaScript, over the library's mock of its native module.
import { randomBytes } from 'node:crypto';
import { File } from 'expo-file-system';
import { createFileStorage } from '../../services/fileStorage.js';

const BYTES = Uint8Array.of(0, 1, 254, 255);
const fileStorage = createFileStorage();

afterEach(() => fileStorage.deleteDirectory('state'));

test('writes text into directories that do not exist yet', async () => {
  await fileStorage.writeFile('state/a/b.json', '−5 °C');

  expect(await fileStorage.readText('state/a/b.json')).toBe('−5 °C');
});

test('replaces a longer file with the bytes of a view', async () => {
  await fileStorage.writeFile('state/image', BYTES);
  await fileStorage.writeFile('state/image', BYTES.subarray(2));

  expect([...(await fileStorage.readBytes('state/image'))]).toEqual([254, 255]);
});

test('reads a file of several chunks whole', async () => {
  const bytes = randomBytes(2_500_000);
  await fileStorage.writeFile('state/package.zip', new Uint8Array(bytes));

  expect(bytes.equals(await fileStorage.readBytes('state/package.zip'))).toBe(true);
});

test('rejects when the native module writes only some of the bytes', async () => {
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function writeFirstByte(bytes) {
    write.call(this, bytes.subarray(0, 1));
  });

  await expect(fileStorage.writeFile('state/image', BYTES)).rejects.toThrow('1 of 4 bytes');
});

test('rejects the read of a missing file', async () => {
  await expect(fileStorage.readText('state/missing')).rejects.toThrow('does not exist');
});

test('moves a file to a new name', async () => {
  await fileStorage.writeFile('state/1.tmp', 'new');

  await fileStorage.moveFile('state/1.tmp', 'state/1.json');

  expect(await fileStorage.listDirectory('state')).toEqual(['1.json']);
});

test('a move does not overwrite its destination', async () => {
  await fileStorage.writeFile('state/1.json', 'old');
  await fileStorage.writeFile('state/1.tmp', 'new');

  await expect(fileStorage.moveFile('state/1.tmp', 'state/1.json')).rejects.toThrow('exists');
});

test.each(['a b.png', '50%.png', '%41.png', 'a#1?.png', 'Träger.png'])(
  'lists %s under the name with which it was written',
  async (name) => {
    await fileStorage.writeFile(`state/${name}`, BYTES);

    expect(await fileStorage.listDirectory('state')).toEqual([name]);
  },
);

test('lists a missing directory as empty', async () => {
  expect(await fileStorage.listDirectory('state')).toEqual([]);
});

test.each(['deleteFile', 'deleteDirectory'])('%s accepts a missing path', async (methodName) => {
  await expect(fileStorage[methodName]('state/missing')).resolves.toBeUndefined();
});
