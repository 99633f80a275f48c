import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { createPeerServices } from '../peer/createPeerServices.js';
import { addListeners } from './addListeners.js';
import { handbookApi } from './handbook/handbookApi.js';
import { appLaunched } from './lifecycleActions.js';
import { createPersistence } from './persistence/createPersistence.js';
import { selectHasReadError } from './persistence/persistenceSlice.js';
import { rootReducer } from './rootReducer.js';
import { selectDeviceId, settingsChanged } from './settings/settingsSlice.js';

/**
 * Creates the store and loads the stored state into it.
 * Thunks and listeners receive the services, the peer layer and `persistence` as `extra`.
 */
export async function createAppStore(services) {
  const persistence = createPersistence(services.fileStorage);
  const extra = { ...services, ...createPeerServices(services), persistence };
  const listenerMiddleware = createListenerMiddleware({ extra });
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

  await persistence.start(store);
  // Launch listeners would act on default values, for example by cancelling scheduled alarms.
  if (selectHasReadError(store.getState())) return store;

  if (!selectDeviceId(store.getState())) {
    store.dispatch(settingsChanged({ deviceId: services.crypto.createUuid() }));
  }
  store.dispatch(appLaunched());
  return store;
}
