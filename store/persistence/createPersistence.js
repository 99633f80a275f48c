import { persistReducer, persistStore } from 'redux-persist';
import { getFailure } from '../../domain/failure.js';
import { storedDataDamaged } from '../lifecycleActions.js';
import { createStateWriter } from './createStateWriter.js';
import { loadState } from './loadState.js';
import {
  selectSaveFailure,
  stateLoadFailed,
  stateSaved,
  stateSaveFailed,
} from './persistenceSlice.js';

/** Connects redux-persist to the state files and reports read and write failures to the store. */
export function createPersistence({ fileStorage, logger }, storedSlices) {
  let store;
  let persistor;
  let writeState;
  let latestState;

  async function saveState(_key, { _persist, ...slices }) {
    latestState = slices;
    // redux-persist flushes from inside its reducer, where the store cannot be read.
    await Promise.resolve();
    try {
      await writeState(latestState);
      if (selectSaveFailure(store.getState())) store.dispatch(stateSaved());
    } catch (error) {
      logger.logError('persistence/save', error);
      store.dispatch(stateSaveFailed(getFailure(error)));
    }
  }

  const config = {
    key: 'root',
    whitelist: Object.keys(storedSlices),
    storage: { getItem: async () => latestState, setItem: saveState },
    serialize: false,
    deserialize: false,
    // A read timeout would count as an empty state.
    timeout: 0,
  };

  return {
    wrapReducer: (reducer) => persistReducer(config, reducer),

    /**
     * Loads the stored state into `reduxStore` and saves every later change. After a failed load
     * redux-persist is not started, because it would save the defaults over the user's data.
     */
    async loadInto(reduxStore, loadOptions) {
      store = reduxStore;
      try {
        const loaded = await loadState({ fileStorage, logger }, storedSlices, loadOptions);
        latestState = loaded.state;
        writeState = createStateWriter(fileStorage, storedSlices, loaded);
        await new Promise((resolve) => {
          persistor = persistStore(store, null, resolve);
        });
        if (loaded.damagedFeatures.length > 0) {
          store.dispatch(storedDataDamaged(loaded.damagedFeatures));
        }
      } catch (error) {
        logger.logError('persistence/load', error);
        store.dispatch(stateLoadFailed(getFailure(error)));
      }
    },

    /** Saves pending changes, retrying a failed save. Resolves to whether the state is on disk. */
    async flush() {
      if (!persistor) return false;
      await persistor.flush();
      if (selectSaveFailure(store.getState())) await saveState(config.key, latestState);
      return !selectSaveFailure(store.getState());
    },
  };
}
