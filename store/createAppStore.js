import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { createPeerServices } from '../peer/createPeerServices.js';
import { addListeners } from './addListeners.js';
import { handbookApi } from './handbook/handbookApi.js';
import { appLaunched } from './lifecycleActions.js';
import { reconcilePackages } from './packages/reconcilePackages.js';
import { createPersistence } from './persistence/createPersistence.js';
import { selectLoadFailure } from './persistence/persistenceSlice.js';
import { withStorageFailures } from './persistence/withStorageFailures.js';
import { rootReducer } from './rootReducer.js';
import { selectDeviceId, settingsChanged } from './settings/settingsSlice.js';
import { STORED_SLICES } from './storedSlices.js';

/**
 * Creates the store and loads the stored state into it; `loadOptions` are those of loadState.
 * Thunks and listeners receive the services, the peer layer and `persistence` as `extra`.
 */
export async function createAppStore(services, loadOptions) {
  const { logger } = services;
  const fileStorage = withStorageFailures(services.fileStorage);
  const persistence = createPersistence({ fileStorage, logger }, STORED_SLICES);
  const extra = { ...services, ...createPeerServices(services), fileStorage, persistence };
  const listenerMiddleware = createListenerMiddleware({
    extra,
    onError: (error) => logger.logError('store/listener', error),
  });
  addListeners(listenerMiddleware.startListening);

  const store = configureStore({
    reducer: persistence.wrapReducer(rootReducer),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Both checks would traverse every cached document on each action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listenerMiddleware.middleware)
        .concat(handbookApi.middleware),
    // The default batching delays each loaded document until the next animation frame.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });

  await persistence.loadInto(store, loadOptions);
  // Launch listeners would act on default values, for example by cancelling scheduled alarms.
  if (selectLoadFailure(store.getState())) return store;

  if (!selectDeviceId(store.getState())) {
    store.dispatch(settingsChanged({ deviceId: services.crypto.createUuid() }));
  }
  await store.dispatch(reconcilePackages());
  store.dispatch(appLaunched());
  return store;
}
