import { HOUR_MS } from '../time/units.js';

const MAX_ENTRY_AGE_MS = 12 * HOUR_MS;
// Shorter than any rest, so that the answer cannot cover the next flight.
const SAME_FLIGHT_VALIDITY_MS = 8 * HOUR_MS;

/** Whether a check or CG may be of an earlier flight. `sameFlightAt` is when the crew denied that. */
export const isEntryStale = (enteredAt, { sameFlightAt = -Infinity, now }) =>
  now - enteredAt > MAX_ENTRY_AGE_MS && now - sameFlightAt > SAME_FLIGHT_VALIDITY_MS;
