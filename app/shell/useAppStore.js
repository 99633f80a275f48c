import { useEffect, useState } from 'react';
import { createAppStore } from '../../store/createAppStore.js';
import { appClosed } from '../../store/lifecycleActions.js';

/** `store` is null until the stored state has loaded. `reloadStore` takes the options of loadState. */
export function useAppStore(services) {
  const [store, setStore] = useState(null);
  const [loadOptions, setLoadOptions] = useState({ isRecovery: false });

  useEffect(() => {
    const storePromise = createAppStore(services, loadOptions);
    storePromise.then(setStore);
    return () => {
      storePromise.then((createdStore) => createdStore.dispatch(appClosed()));
    };
  }, [services, loadOptions]);

  return { store, reloadStore: setLoadOptions };
}
