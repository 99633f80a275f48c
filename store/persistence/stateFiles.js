// A save is one generation. It writes "<generation>-<part>.json" for each part that has changed,
// then commits them by renaming a file to "<generation>.json", since only a rename is atomic.
// A part is a slice, or "<slice>.<key>" for one partition of a slice.
import { weakMapMemoize } from '@reduxjs/toolkit';
import CRC32 from 'crc-32';

export const STORED_STATE_VERSION = 2;
export const STATE_DIRECTORY = 'state';

const FILE_NAME_PATTERN = /^(\d+)(?:-(.+))?\.json$/;

/** `partName` is undefined for a commit file. */
export function describeStateFile(generation, partName) {
  const fileName = partName ? `${generation}-${partName}.json` : `${generation}.json`;
  return { generation, partName, fileName, path: `${STATE_DIRECTORY}/${fileName}` };
}

/** Resolves to the `committed` files, newest first, and the `uncommitted` ones of a failed save. */
export async function listStateFiles(fileStorage) {
  const files = (await fileStorage.listDirectory(STATE_DIRECTORY))
    .map((fileName) => FILE_NAME_PATTERN.exec(fileName))
    .filter(Boolean)
    .map(([, generation, partName]) => describeStateFile(Number(generation), partName))
    .sort((first, second) => second.generation - first.generation);
  const lastGeneration = files.find(({ partName }) => !partName)?.generation ?? Infinity;
  return {
    committed: files.filter(({ generation }) => generation <= lastGeneration),
    uncommitted: files.filter(({ generation }) => generation > lastGeneration),
  };
}

/** Returns `[partName, value]` for each part of `slices`. */
export const listParts = (storedSlices, slices) =>
  Object.entries(slices).flatMap(([sliceName, value]) =>
    storedSlices[sliceName]?.entitySchema
      ? Object.entries(value).map(([key, entities]) => [`${sliceName}.${key}`, entities])
      : [[sliceName, value]],
  );

const computeSchemaChecksum = weakMapMemoize((schema) =>
  CRC32.str(JSON.stringify(schema.describe())),
);

/** Identifies `entities` as written under `entitySchema`; a change of either changes the result. */
export const computePartitionChecksum = (entitySchema, entities) =>
  CRC32.str(JSON.stringify(entities), computeSchemaChecksum(entitySchema));

export function serializePart(storedSlices, partName, value) {
  const { entitySchema } = storedSlices[partName.split('.')[0]];
  const checksum = entitySchema && computePartitionChecksum(entitySchema, value);
  return JSON.stringify({ version: STORED_STATE_VERSION, checksum, value });
}

// Format 1 holds the whole state in the commit file, with its version in the same field.
export const COMMIT_CONTENT = JSON.stringify({ _persist: { version: STORED_STATE_VERSION } });
