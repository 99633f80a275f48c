import { array } from 'yup';
import { loadState } from '../../store/persistence/loadState.js';
import {
  COMMIT_CONTENT,
  describeStateFile,
  listParts,
  listStateFiles,
  STORED_STATE_VERSION,
} from '../../store/persistence/stateFiles.js';
import { STORED_SLICES } from '../../store/storedSlices.js';

export const readStoredState = async (services) => (await loadState(services, STORED_SLICES)).state;

/** Returns `[path, content]` for each file of a save of `slices`, which need not be complete. */
export const buildStateFiles = (slices, generation) => [
  ...listParts(STORED_SLICES, slices).map(([partName, value]) => [
    describeStateFile(generation, partName).path,
    JSON.stringify({ version: STORED_STATE_VERSION, value, isSeeded: true }),
  ]),
  [describeStateFile(generation).path, COMMIT_CONTENT],
];

/** Merges the fields of `slices` into the stored state, for the next launch to load. */
export async function seedStoredState(services, slices) {
  const { fileStorage } = services;
  const state = await readStoredState(services);
  const mergedSlices = Object.fromEntries(
    Object.entries(slices).map(([name, fields]) => [name, { ...state[name], ...fields }]),
  );
  const { committed } = await listStateFiles(fileStorage);
  const generation = (committed[0]?.generation ?? 0) + 1;
  for (const file of buildStateFiles(mergedSlices, generation)) {
    await fileStorage.writeFile(...file);
  }
}

/** Fails when the app has stored a value that its schema refuses, or a field that it lacks. */
export async function expectStoredStateToMatchSchemas({ fileStorage }) {
  const { committed } = await listStateFiles(fileStorage);
  const newestFiles = new Map(committed.toReversed().map((file) => [file.partName, file]));
  newestFiles.delete(undefined);
  for (const { partName, path } of newestFiles.values()) {
    const { value, isSeeded } = JSON.parse(fileStorage.files.get(path));
    if (isSeeded) continue;
    const { schema, entitySchema } = STORED_SLICES[partName.split('.')[0]];
    const parsedValue = (schema ?? array(entitySchema)).validateSync(value, { stripUnknown: true });
    expect(parsedValue).toMatchObject(value);
  }
}
