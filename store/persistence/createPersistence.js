import { persistReducer, persistStore } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';
import {
  selectHasReadError,
  selectHasWriteError,
  stateSaved,
  stateSaveFailed,
} from './persistenceSlice.js';
import { createStateStorage } from './stateStorage.js';
import { migrateStoredState, PERSISTED_SLICE_NAMES, STORED_STATE_VERSION } from './storedSchema.js';

const PERSIST_KEY = 'root';

/** Connects redux-persist to the state files and reports read and write failures to the store. */
export function createPersistence(fileStorage) {
  const stateStorage = createStateStorage(fileStorage);
  let store;
  let persistor;
  let latestState;

  async function saveState(key, state) {
    latestState = { ...state };
    // redux-persist flushes from inside its reducer, where the store cannot be read.
    await Promise.resolve();
    // After a failed read redux-persist would save the defaults over the user's data.
    if (selectHasReadError(store.getState())) return;
    try {
      await stateStorage.setItem(key, latestState);
      if (selectHasWriteError(store.getState())) store.dispatch(stateSaved());
    } catch {
      store.dispatch(stateSaveFailed());
    }
  }

  const config = {
    key: PERSIST_KEY,
    version: STORED_STATE_VERSION,
    whitelist: PERSISTED_SLICE_NAMES,
    migrate: migrateStoredState,
    stateReconciler: autoMergeLevel2,
    storage: { getItem: stateStorage.getItem, setItem: saveState },
    serialize: false,
    deserialize: false,
    // A read timeout would count as an empty state.
    timeout: 0,
  };

  return {
    wrapReducer: (reducer) => persistReducer(config, reducer),

    /** Loads the stored state into `reduxStore` and saves every later change. */
    start(reduxStore) {
      store = reduxStore;
      return new Promise((resolve) => {
        persistor = persistStore(store, null, resolve);
      });
    },

    /** Saves pending changes, retrying a failed save. Resolves to whether the state is on disk. */
    async flush() {
      await persistor.flush();
      if (selectHasWriteError(store.getState())) await saveState(PERSIST_KEY, latestState);
      return !selectHasWriteError(store.getState()) && !selectHasReadError(store.getState());
    },

    quarantineUnreadableState: stateStorage.quarantineCurrentGeneration,
  };
}
