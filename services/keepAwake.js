import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const LOCK_TAG = 'crosscheck';

export function createKeepAwake(logger) {
  // On Android this rejects, and keeps the tag, when the activity has been destroyed.
  const releaseLock = () =>
    deactivateKeepAwake(LOCK_TAG).catch((error) => logger.logError('keepAwake/release', error));

  return {
    activate() {
      // While it holds the tag of an earlier activity, the library ignores an activation.
      releaseLock();
      return activateKeepAwakeAsync(LOCK_TAG);
    },
    deactivate: releaseLock,
  };
}
