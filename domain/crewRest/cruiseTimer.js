import { MINUTE_MS } from '../time/units.js';

/** Returns the instant that the timer counts from, or null when it is off. */
export function getTimerStartAt({ periods, cruiseTimer }) {
  if (!cruiseTimer) return null;
  return cruiseTimer.isArmed ? periods[0].startAt : cruiseTimer.startedAt;
}

/** Returns the instant 1 minute before an armed timer starts, or null when it is not armed. */
export const getNudgeAt = (restPlan) =>
  restPlan.cruiseTimer?.isArmed ? getTimerStartAt(restPlan) - MINUTE_MS : null;
