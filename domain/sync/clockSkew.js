import { MINUTE_MS } from '../time/units.js';

// Stamps follow the faster of two paired clocks, so this bounds the error of a displayed time.
const MAX_CLOCK_SKEW_MS = 30 * MINUTE_MS;
// A peer's stamps can in turn follow the clock of its previous peer.
const MAX_STAMP_LEAD_MS = 2 * MAX_CLOCK_SKEW_MS;

/** Whether two devices whose clocks differ by `clockOffsetMs` may sync. */
export const isClockOffsetAllowed = (clockOffsetMs) => Math.abs(clockOffsetMs) <= MAX_CLOCK_SKEW_MS;

/** Whether `instant` is further ahead of `now` than the allowed clock skew explains. */
export const isFarFuture = (instant, now) => instant > now + MAX_STAMP_LEAD_MS;
