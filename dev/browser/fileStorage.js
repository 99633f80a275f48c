import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

/** Adds `getPendingCount`, from which automation can tell that a save has finished. */
function countPendingCalls(operations) {
  let pendingCount = 0;
  const countedEntries = Object.entries(operations).map(([name, runOperation]) => [
    name,
    (...operationArguments) => {
      pendingCount += 1;
      return runOperation(...operationArguments).finally(() => {
        pendingCount -= 1;
      });
    },
  ]);
  return { ...Object.fromEntries(countedEntries), getPendingCount: () => pendingCount };
}

/** File storage in IndexedDB, keyed by path. */
export function createBrowserFileStorage(deviceName) {
  const store = createStore(`crosscheck-${deviceName}`, 'files');

  async function readContent(path) {
    const content = await get(path, store);
    if (content === undefined) throw new Error(`File does not exist: ${path}`);
    return content;
  }

  async function listDescendants(path) {
    return (await keys(store)).filter((key) => key.startsWith(`${path}/`));
  }

  return countPendingCalls({
    readText: readContent,
    readBytes: readContent,
    getUri: async (path) => URL.createObjectURL(new Blob([await readContent(path)])),
    writeFile: (path, content) => set(path, content, store),
    async moveFile(sourcePath, destinationPath) {
      await set(destinationPath, await readContent(sourcePath), store);
      await del(sourcePath, store);
    },
    deleteFile: (path) => del(path, store),
    async listDirectory(path) {
      const descendants = await listDescendants(path);
      return [...new Set(descendants.map((key) => key.slice(path.length + 1).split('/')[0]))];
    },
    deleteDirectory: async (path) => delMany(await listDescendants(path), store),
  });
}
