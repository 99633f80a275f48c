import { createStateStorage } from '../../store/persistence/stateStorage.js';
import { STORED_STATE_VERSION } from '../../store/persistence/storedSchema.js';

export const readStoredState = ({ fileStorage }) => createStateStorage(fileStorage).getItem();

/** Merges the fields of `slices` into the stored state, for the next launch to load. */
export async function seedStoredState(services, slices) {
  const state = {
    ...(await readStoredState(services)),
    _persist: { version: STORED_STATE_VERSION },
  };
  for (const [name, fields] of Object.entries(slices)) state[name] = { ...state[name], ...fields };
  await createStateStorage(services.fileStorage).setItem('root', state);
}
