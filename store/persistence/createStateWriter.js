import { Mutex } from 'async-mutex';
import {
  COMMIT_CONTENT,
  describeStateFile,
  listParts,
  listStateFiles,
  serializePart,
  STATE_DIRECTORY,
} from './stateFiles.js';

const TEMPORARY_PATH = `${STATE_DIRECTORY}/pending.tmp`;
const DAMAGED_PATH_PREFIX = `${STATE_DIRECTORY}/unreadable`;
const RETAINED_COPY_COUNT = 2;
const EMPTY_PARTITION = [];

/** `files` is ordered newest first. */
function listSupersededFiles(files) {
  const copyCounts = new Map();
  return files.filter(({ partName }) => {
    copyCounts.set(partName, (copyCounts.get(partName) ?? 0) + 1);
    return copyCounts.get(partName) > RETAINED_COPY_COUNT;
  });
}

/** Returns `saveState(state)`, which writes the parts that differ from the last load or save. */
export function createStateWriter(fileStorage, storedSlices, { savedParts, damagedFiles }) {
  const mutex = new Mutex();
  const damagedPaths = damagedFiles.map(({ path }) => path);
  // Null until the directory has been listed, and again after a failed save.
  let knownFiles = null;

  async function deleteUncommittedFiles() {
    const { committed, uncommitted } = await listStateFiles(fileStorage);
    for (const { path } of uncommitted) await fileStorage.deleteFile(path);
    return committed;
  }

  async function writeGeneration(generation, parts) {
    const files = [describeStateFile(generation)];
    for (const [partName, value] of parts) {
      const file = describeStateFile(generation, partName);
      await fileStorage.writeFile(file.path, serializePart(storedSlices, partName, value));
      files.push(file);
    }
    await fileStorage.writeFile(TEMPORARY_PATH, COMMIT_CONTENT);
    await fileStorage.moveFile(TEMPORARY_PATH, files[0].path);
    return files;
  }

  /** Moves the damaged files aside and deletes the superseded ones. Resolves to the others. */
  async function pruneFiles(files) {
    const isDamaged = ({ path }) => damagedPaths.includes(path);
    for (const { path, fileName } of files.filter(isDamaged)) {
      await fileStorage.moveFile(path, `${DAMAGED_PATH_PREFIX}-${Date.now()}-${fileName}`);
    }
    const validFiles = files.filter((file) => !isDamaged(file));
    const supersededFiles = listSupersededFiles(validFiles);
    for (const { path } of supersededFiles) await fileStorage.deleteFile(path);
    return validFiles.filter((file) => !supersededFiles.includes(file));
  }

  async function saveChangedParts(state) {
    const parts = new Map(listParts(storedSlices, state));
    for (const partName of savedParts.keys()) {
      if (!parts.has(partName)) parts.set(partName, EMPTY_PARTITION);
    }
    const changedParts = [...parts].filter(([name, value]) => savedParts.get(name) !== value);
    if (changedParts.length === 0) return;

    const previousFiles = knownFiles ?? (await deleteUncommittedFiles());
    knownFiles = null;
    const newFiles = await writeGeneration((previousFiles[0]?.generation ?? 0) + 1, changedParts);
    for (const [partName, value] of changedParts) savedParts.set(partName, value);
    knownFiles = await pruneFiles([...newFiles, ...previousFiles]);
  }

  return (state) => mutex.runExclusive(() => saveChangedParts(state));
}
