import { SECOND_MS } from '../domain/time/units.js';
import { useClockValue } from './useClockValue.js';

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
