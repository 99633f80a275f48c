import { FailureError } from '../../domain/failure.js';
import { computePartitionChecksum, listStateFiles, STORED_STATE_VERSION } from './stateFiles.js';

function assertVersion(version) {
  if (!Number.isInteger(version)) throw new FailureError('stateDamaged');
  if (version > STORED_STATE_VERSION) throw new FailureError('stateNewer');
}

/**
 * Reads the slices of `storedSlices`. A damaged part falls back alone and is reported in
 * `damagedFeatures` and `damagedFiles`. `savedParts` maps the parts that need no rewriting.
 *
 * Rejects when the storage refuses a read, or when the last commit is damaged or of a newer format,
 * since a retry or an app update can still read everything. `isRecovery` skips such files instead.
 */
export async function loadState({ fileStorage, logger }, storedSlices, { isRecovery } = {}) {
  const { committed: files } = await listStateFiles(fileStorage);
  const savedParts = new Map();
  const damagedFiles = new Set();
  const damagedFeatures = new Set();

  function reportDamage(file, feature, error) {
    logger.logError(`persistence/load/${feature ?? 'commit'}`, error);
    damagedFiles.add(file);
    if (feature) damagedFeatures.add(feature);
  }

  /** Resolves to a map of the readable commit files to their content. */
  async function readCommits() {
    const commits = new Map();
    for (const file of files.filter(({ partName }) => !partName)) {
      try {
        const commit = JSON.parse(await fileStorage.readText(file.path));
        assertVersion(commit?._persist?.version);
        commits.set(file, commit);
        if (commit._persist.version === STORED_STATE_VERSION) break;
      } catch (error) {
        if (commits.size === 0 && !isRecovery) throw error;
        reportDamage(file, null, error);
      }
    }
    return commits;
  }

  /** Resolves to `parseFile` of the newest valid copy that the slice may use, or to undefined. */
  async function parseNewestCopy({ feature, usesPreviousSave }, copies, parseFile) {
    for (const file of usesPreviousSave ? copies : copies.slice(0, 1)) {
      try {
        return await parseFile(file);
      } catch (error) {
        if (error.code === 'storageFailed' && !isRecovery) throw error;
        reportDamage(file, feature, error);
      }
    }
    return undefined;
  }

  const parseEntities = ({ feature, entitySchema }, file, entities) =>
    entities.flatMap((entity) => {
      try {
        return entitySchema.validateSync(entity);
      } catch (error) {
        reportDamage(file, feature, error);
        return [];
      }
    });

  async function parsePartFile(slice, file) {
    const { version, checksum, value } = JSON.parse(await fileStorage.readText(file.path));
    assertVersion(version);
    if (slice.schema) {
      savedParts.set(file.partName, slice.schema.validateSync(value ?? null));
    } else if (checksum === computePartitionChecksum(slice.entitySchema, value)) {
      // Validating years of entities at each launch would delay the emergency procedures.
      savedParts.set(file.partName, value);
    }
    return savedParts.get(file.partName) ?? parseEntities(slice, file, value);
  }

  function loadPart(slice, partName) {
    const copies = files.filter((file) => file.partName === partName);
    return parseNewestCopy(slice, copies, (file) => parsePartFile(slice, file));
  }

  async function loadSlice(sliceName, slice) {
    if (slice.schema) return loadPart(slice, sliceName);
    const partitions = {};
    for (const partName of new Set(files.map((file) => file.partName))) {
      if (!partName?.startsWith(`${sliceName}.`)) continue;
      partitions[partName.slice(sliceName.length + 1)] = (await loadPart(slice, partName)) ?? [];
    }
    return partitions;
  }

  function migrateSlice(slice, commits) {
    if (!slice.fromFormat1) return undefined;
    if (commits.size === 0) damagedFeatures.add(slice.feature);
    return parseNewestCopy(slice, [...commits.keys()], (file) => {
      const value = slice.fromFormat1(commits.get(file)) ?? null;
      if (slice.schema) return slice.schema.validateSync(value);
      return Object.fromEntries(
        Object.entries(value).map(([key, entities]) => [key, parseEntities(slice, file, entities)]),
      );
    });
  }

  const readableCommits = await readCommits();
  const isFormat1 = files.length > 0 && files.every(({ partName }) => !partName);
  const state = {};
  for (const [sliceName, slice] of Object.entries(storedSlices)) {
    const value = await (isFormat1
      ? migrateSlice(slice, readableCommits)
      : loadSlice(sliceName, slice));
    if (value !== undefined) state[sliceName] = value;
  }
  return {
    state,
    savedParts,
    damagedFiles: [...damagedFiles],
    damagedFeatures: [...damagedFeatures],
  };
}
