import { isFutureEntry } from '../../domain/sync/clockSkew.js';
import { formatAge } from '../../domain/time/formatTime.js';
import { HOUR_MS, MINUTE_MS } from '../../domain/time/units.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';

/** Returns `{ ageMs, isOld, text }` for a synced `entry`, or null without one. */
export function useInputAge(entry) {
  const now = useCurrentTime(MINUTE_MS);
  if (!entry) return null;
  if (isFutureEntry({ updatedAt: entry.enteredAt }, now)) {
    return { ageMs: Infinity, isOld: true, text: 'Age unknown' };
  }
  const ageMs = now - entry.enteredAt;
  const text = ageMs < MINUTE_MS ? 'Entered just now' : `Entered ${formatAge(ageMs)} ago`;
  return { ageMs, isOld: ageMs >= HOUR_MS, text };
}
