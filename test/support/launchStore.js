import { createAppStore } from '../../store/createAppStore.js';
import { appClosed } from '../../store/lifecycleActions.js';
import { flushState } from '../../store/persistence/persistenceThunks.js';

const stores = [];

afterEach(() => {
  for (const store of stores.splice(0)) store.dispatch(appClosed());
});

/** Resolves to the app's store, without screens, once its first save has ended. */
export async function launchStore(services, loadOptions) {
  const store = await createAppStore(services, loadOptions);
  stores.push(store);
  await store.dispatch(flushState());
  return store;
}
