import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import { createAndroidActivities } from './createAndroidActivities.js';

function createPlatformActivities() {
  if (Platform.OS !== 'ios') return createAndroidActivities();
  // Metro treats an error during `require` as fatal, so a missing native module must throw first.
  requireNativeModule('ExpoWidgets');
  requireNativeModule('ExpoUI');
  return require('./createIosActivities.js').createIosActivities();
}

/** A lock-screen countdown. `show` resolves to false when the device does not allow one. */
export function createLiveActivity() {
  let activities;
  let lastCall = Promise.resolve();

  function getActivities() {
    activities ??= createPlatformActivities();
    return activities;
  }

  // Calls run in order: a `show` must not update the instance that an earlier `end` is removing.
  function enqueueCall(call) {
    lastCall = lastCall.then(call).catch(() => false);
    return lastCall;
  }

  return {
    show: (kind, content) => enqueueCall(() => getActivities().show(kind, content)),
    end: (kind) => enqueueCall(() => getActivities().end(kind)),
  };
}
