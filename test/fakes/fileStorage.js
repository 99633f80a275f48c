/** In-memory file storage. `files` maps each relative path to its string or Uint8Array content. */
export function createFakeFileStorage(files = new Map()) {
  const listDescendants = (path) => [...files.keys()].filter((key) => key.startsWith(`${path}/`));

  function getContent(path) {
    if (!files.has(path)) throw new Error(`File does not exist: ${path}`);
    return files.get(path);
  }

  return {
    files,
    readText: async (path) => getContent(path),
    readBytes: async (path) => getContent(path),
    getUri: async (path) => `memory:///${path}`,
    async writeFile(path, content) {
      files.set(path, content);
    },
    async moveFile(sourcePath, destinationPath) {
      if (files.has(destinationPath)) throw new Error(`File already exists: ${destinationPath}`);
      files.set(destinationPath, getContent(sourcePath));
      files.delete(sourcePath);
    },
    async deleteFile(path) {
      files.delete(path);
    },
    async listDirectory(path) {
      const names = listDescendants(path).map((key) => key.slice(path.length + 1).split('/')[0]);
      return [...new Set(names)];
    },
    async deleteDirectory(path) {
      listDescendants(path).forEach((key) => files.delete(key));
    },
  };
}
