import { useCallback, useSyncExternalStore } from 'react';
import { SECOND_MS } from '../domain/time/units.js';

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

/**
 * Returns the latest of `instants` that is not in the future, or 0. It compares with each of them
 * as the current time does, but renders the component only when one of them passes.
 */
export function useLastPassedInstant(instants) {
  return useClockValue(
    (now) => Math.max(0, ...instants.filter((instant) => instant <= now)),
    SECOND_MS,
  );
}
