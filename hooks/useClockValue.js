import { useSyncExternalStore } from 'react';

const POLL_INTERVAL_MS = 200;

function subscribeToClock(onTick) {
  const intervalId = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Returns `getValue(now)`, a primitive, and renders the component only when it changes. */
export const useClockValue = (getValue) =>
  useSyncExternalStore(subscribeToClock, () => getValue(Date.now()));
