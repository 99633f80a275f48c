import { getTimeName } from '../../../domain/holdover/formatHoldover.js';
import { getTimerStatus } from '../../../domain/holdover/timer.js';
import { SECOND_MS } from '../../../domain/time/units.js';
import { useCurrentTime } from '../../../hooks/useCurrentTime.js';

/** Renders the calling component every second. */
export const useTimerStatus = (timer) => getTimerStatus(timer, useCurrentTime(SECOND_MS));

/** Returns the status `{ tone, label }` of a `phase` of getTimerStatus. */
export function describePhase(phase, timer) {
  const timeName = getTimeName(timer);
  if (phase === 'within') return { tone: 'success', label: `Within ${timeName.toLowerCase()}` };
  if (phase === 'pastLowerLimit') return { tone: 'caution', label: 'Past lower limit' };
  return { tone: 'warning', label: `${timeName} expired` };
}
