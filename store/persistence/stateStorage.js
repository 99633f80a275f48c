import { STORED_STATE_VERSION } from './stateFiles.js';

const STATE_DIRECTORY = 'state';
const TEMPORARY_PATH = `${STATE_DIRECTORY}/pending.tmp`;
const RETAINED_GENERATION_COUNT = 2;

const getGenerationPath = (generation) => `${STATE_DIRECTORY}/${generation}.json`;

/**
 * The redux-persist storage engine. File writes are not atomic, so each save writes a temporary
 * file and renames it to the next generation number; the highest generation is the current state.
 */
export function createStateStorage(fileStorage) {
  let writeQueue = Promise.resolve();

  async function listGenerationsDescending() {
    const fileNames = await fileStorage.listDirectory(STATE_DIRECTORY);
    return fileNames
      .filter((fileName) => /^\d+\.json$/.test(fileName))
      .map((fileName) => Number.parseInt(fileName, 10))
      .sort((first, second) => second - first);
  }

  async function writeGeneration(json) {
    const generations = await listGenerationsDescending();
    for (const generation of generations.slice(RETAINED_GENERATION_COUNT - 1)) {
      await fileStorage.deleteFile(getGenerationPath(generation));
    }
    await fileStorage.writeFile(TEMPORARY_PATH, json);
    await fileStorage.moveFile(TEMPORARY_PATH, getGenerationPath((generations[0] ?? 0) + 1));
  }

  return {
    async getItem() {
      const [generation] = await listGenerationsDescending();
      if (generation === undefined) return undefined;
      const state = JSON.parse(await fileStorage.readText(getGenerationPath(generation)));
      const version = state?._persist?.version;
      if (!Number.isInteger(version) || version > STORED_STATE_VERSION) {
        throw new Error(
          `${getGenerationPath(generation)} has unsupported format version ${version}`,
        );
      }
      return state;
    },

    setItem(_key, state) {
      const json = JSON.stringify(state);
      const write = writeQueue.then(() => writeGeneration(json));
      // The caller receives the rejection; the queue only orders the writes.
      writeQueue = write.catch(() => {});
      return write;
    },

    /** Renames the current generation so that it is kept but never read or replaced. */
    async quarantineCurrentGeneration() {
      const [generation] = await listGenerationsDescending();
      if (generation === undefined) return;
      const quarantinePath = `${STATE_DIRECTORY}/unreadable-${generation}-${Date.now()}.json`;
      await fileStorage.moveFile(getGenerationPath(generation), quarantinePath);
    },
  };
}
