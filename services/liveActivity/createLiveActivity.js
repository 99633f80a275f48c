import { Mutex } from 'async-mutex';
import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import { createAndroidActivities } from './createAndroidActivities.js';
import { createIosActivities } from './createIosActivities.js';

function createPlatformActivities(logger) {
  if (Platform.OS !== 'ios') return createAndroidActivities();
  // Metro treats an error during `require` as fatal, so a missing native module must throw first.
  requireNativeModule('ExpoWidgets');
  requireNativeModule('ExpoUI');
  return createIosActivities(logger);
}

/** A lock-screen countdown. `show` resolves to false when the device does not allow one. */
export function createLiveActivity(logger) {
  const mutex = new Mutex();
  let activities;

  function getActivities() {
    activities ??= createPlatformActivities(logger);
    return activities;
  }

  // Calls run in order: a `show` must not update the instance that an earlier `end` is removing.
  const enqueueCall = (call) =>
    mutex.runExclusive(call).catch((error) => {
      logger.logError('liveActivity/update', error);
      return false;
    });

  return {
    show: (kind, content) => enqueueCall(() => getActivities().show(kind, content)),
    end: (kind) => enqueueCall(() => getActivities().end(kind)),
  };
}
