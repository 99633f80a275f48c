import { getTimerStatus } from '../../../domain/holdover/timer.js';
import { SECOND_MS } from '../../../domain/time/units.js';
import { useCurrentTime } from '../../../hooks/useCurrentTime.js';

/** Renders the calling component every second. */
export const useTimerStatus = (timer) => getTimerStatus(timer, useCurrentTime(SECOND_MS));
