import { Platform } from 'react-native';
import { createAndroidActivities } from './createAndroidActivities.js';

/** A lock-screen countdown. `show` resolves to false when the device does not allow one. */
export function createLiveActivity() {
  // Importing the SwiftUI layout needs native views that only iOS has.
  const activities =
    Platform.OS === 'ios'
      ? require('./createIosActivities.js').createIosActivities()
      : createAndroidActivities();
  let lastCall = Promise.resolve();

  // Calls run in order: a `show` must not update the instance that an earlier `end` is removing.
  function enqueueCall(call) {
    lastCall = lastCall.then(call).catch(() => false);
    return lastCall;
  }

  return {
    show: (kind, content) => enqueueCall(() => activities.show(kind, content)),
    end: (kind) => enqueueCall(() => activities.end(kind)),
  };
}
