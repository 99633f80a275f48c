import { useEffect, useState } from 'react';
import { createAppStore } from '../../store/createAppStore.js';
import { appClosed } from '../../store/lifecycleActions.js';

/** Returns the store, which is null until the stored state has loaded. */
export function useAppStore(services) {
  const [store, setStore] = useState(null);
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    const storePromise = createAppStore(services);
    storePromise.then(setStore);
    return () => {
      storePromise.then((createdStore) => createdStore.dispatch(appClosed()));
    };
  }, [services, reloadCount]);

  return { store, reloadStore: () => setReloadCount(reloadCount + 1) };
}
