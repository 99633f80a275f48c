import { useSyncExternalStore } from 'react';
import { SECOND_MS } from '../domain/time/units.js';

function subscribeToClock(onTick) {
  const intervalId = setInterval(onTick, SECOND_MS);
  return () => clearInterval(intervalId);
}

/**
 * Returns the latest of `instants` that is not in the future, or 0. It compares with each of them
 * as the current time does, but renders the component only when one of them passes.
 */
export function useLastPassedInstant(instants) {
  return useSyncExternalStore(subscribeToClock, () =>
    Math.max(0, ...instants.filter((instant) => instant <= Date.now())),
  );
}
