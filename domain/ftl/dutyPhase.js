import { DAY_MS, MINUTE_MS } from '../time/units.js';

/**
 * Returns "planned", "active", "awaitingOnBlocks" (past the planned on-blocks but not the limit)
 * or "ended". Without a planned on-blocks, a duty is active until its limit.
 */
export function getDutyPhase({ input, fdp }, now) {
  if (now < fdp.fdpStartAt) return 'planned';
  if (now < (input.plannedOnBlocksAt ?? fdp.limitAt)) return 'active';
  return now < fdp.limitAt ? 'awaitingOnBlocks' : 'ended';
}

/** The limit minus the current clock minute; negative after the limit. */
export const getMinutesLeft = (limitAt, now) => Math.ceil((limitAt - now) / MINUTE_MS);

export const isDutyStale = (duty, now) => now - duty.savedAt > DAY_MS;
