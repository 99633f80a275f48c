import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/units.js';
import { getDutyEndAt, getDutyStartAt, isDutyEndKnown } from './dutyTimes.js';
import { findLastOperatedIndex } from './sectors.js';

// How long after its entered end, or without one, a duty can still be running.
const LATE_END_MS = 6 * HOUR_MS;
const UNKNOWN_END_MS = 20 * HOUR_MS;

/**
 * Returns "planned", "active", "awaitingOnBlocks" (past the planned on-blocks but not the limit)
 * or "ended". Without a planned on-blocks, a duty is active until its limit.
 */
export function getDutyPhase({ duty, input, fdp }, now) {
  if (now < fdp.fdpStartAt) return 'planned';
  if (duty.sectors[findLastOperatedIndex(duty.sectors)].isOnBlocksActual) return 'ended';
  if (now < (input.plannedOnBlocksAt ?? fdp.limitAt)) return 'active';
  return now < fdp.limitAt ? 'awaitingOnBlocks' : 'ended';
}

/** The limit minus the current clock minute; negative after the limit. */
export const getMinutesLeft = (limitAt, now) => Math.ceil((limitAt - now) / MINUTE_MS);

/** The instant from which `duty` is certainly over. */
export function getLatestEndAt(duty) {
  const isEndCertain = duty.sectors.at(-1)?.isOnBlocksActual ?? duty.endAt !== null;
  const graceMs = isDutyEndKnown(duty) ? LATE_END_MS : UNKNOWN_END_MS;
  return getDutyEndAt(duty) + (isEndCertain ? 0 : graceMs);
}

export const mayBeRunning = (duty, now) =>
  now >= getDutyStartAt(duty) && now < getLatestEndAt(duty);

/** A duty that is still to come or running is never stale, however early it was entered. */
export const isDutyStale = (duty, now) =>
  now - (duty.savedAt ?? 0) > DAY_MS && now > getDutyStartAt(duty) && !mayBeRunning(duty, now);

/** Of the ordered `duties`: the running one, otherwise the next, otherwise the last; or null. */
export function findCurrentDuty(duties, now) {
  const index = duties.findLastIndex((duty) => getDutyStartAt(duty) <= now);
  const [startedDuty, nextDuty] = [duties[index], duties[index + 1]];
  if (!startedDuty || !nextDuty) return startedDuty ?? nextDuty ?? null;
  const isCalledOut =
    startedDuty.sectors.length === 0 && getDutyStartAt(nextDuty) <= getDutyEndAt(startedDuty);
  return mayBeRunning(startedDuty, now) && !isCalledOut ? startedDuty : nextDuty;
}
