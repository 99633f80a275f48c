import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const LOCK_TAG = 'crosscheck';

export function createKeepAwake() {
  return {
    activate: () => activateKeepAwakeAsync(LOCK_TAG),
    deactivate: () => deactivateKeepAwake(LOCK_TAG),
  };
}
