import { MINUTE_MS } from '../time/units.js';

// Entries follow the faster of two paired clocks, so this bounds the error of a displayed time.
const MAX_CLOCK_SKEW_MS = 30 * MINUTE_MS;
// A peer's entries can in turn follow the clock of its previous peer.
const MAX_ENTRY_LEAD_MS = 2 * MAX_CLOCK_SKEW_MS;
const MAX_DATE_MS = 8.64e15;

/** Whether two devices whose clocks differ by `clockOffsetMs` may sync. */
export const isClockOffsetAllowed = (clockOffsetMs) => Math.abs(clockOffsetMs) <= MAX_CLOCK_SKEW_MS;

/** Whether `entry` is further ahead of `now` than the allowed clock skew explains. */
export const isFutureEntry = ({ updatedAt }, now) => updatedAt > now + MAX_ENTRY_LEAD_MS;

export const hasFutureEntry = (entries, now) =>
  Object.values(entries).some((entry) => isFutureEntry(entry, now));

/** Ranks `entry` below every entry of a correct clock. Backdated entries keep their own order. */
export const backdateEntry = (entry) => ({ ...entry, updatedAt: entry.updatedAt - MAX_DATE_MS });
