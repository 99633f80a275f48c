import { Directory, File, FileMode, Paths } from 'expo-file-system';

const READ_CHUNK_BYTE_COUNT = 1024 * 1024;

// Paths are relative to the document directory, whose absolute path changes with iOS app updates.
const getFile = (path) => new File(Paths.document, path);
const getDirectory = (path) => new Directory(Paths.document, path);

/** `file.bytes()` holds the content twice in Android's Java heap, which a large package exceeds. */
export async function readContent(file) {
  const handle = file.open(FileMode.ReadOnly);
  try {
    const bytes = new Uint8Array(file.size);
    for (let offset = 0; offset < bytes.length; offset += READ_CHUNK_BYTE_COUNT) {
      bytes.set(handle.readBytes(READ_CHUNK_BYTE_COUNT), offset);
    }
    return bytes;
  } finally {
    handle.close();
  }
}

/** Writes a string or Uint8Array and creates missing directories. The write is not atomic. */
export async function writeContent(file, content) {
  file.create({ intermediates: true, overwrite: true });
  await file.write(content);
  // On Android, bytes take one FileChannel.write, which stops without an error as the disk fills.
  if (typeof content !== 'string' && file.size !== content.byteLength) {
    throw new Error(`Wrote ${file.size} of ${content.byteLength} bytes to ${file.name}`);
  }
}

export function createFileStorage() {
  return {
    readText: (path) => getFile(path).text(),
    readBytes: (path) => readContent(getFile(path)),
    getUri: async (path) => getFile(path).uri,
    writeFile: (path, content) => writeContent(getFile(path), content),

    /** Renames a file atomically. Rejects when `destinationPath` exists. */
    moveFile: (sourcePath, destinationPath) => getFile(sourcePath).move(getFile(destinationPath)),

    async deleteFile(path) {
      const file = getFile(path);
      if (file.exists) file.delete();
    },

    /** Returns the names of the direct children, or an empty array for a missing directory. */
    async listDirectory(path) {
      const directory = getDirectory(path);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },

    async deleteDirectory(path) {
      const directory = getDirectory(path);
      if (directory.exists) directory.delete();
    },
  };
}
