import { useCallback, useSyncExternalStore } from 'react';

// A countdown can start at any fraction of a second.
const DEFAULT_POLL_INTERVAL_MS = 200;

/** Returns `getValue(now)`, a primitive, and renders the component only when it changes. */
export function useClockValue(getValue, pollIntervalMs = DEFAULT_POLL_INTERVAL_MS) {
  const subscribeToClock = useCallback(
    (onTick) => {
      const intervalId = setInterval(onTick, pollIntervalMs);
      return () => clearInterval(intervalId);
    },
    [pollIntervalMs],
  );
  return useSyncExternalStore(subscribeToClock, () => getValue(Date.now()));
}
