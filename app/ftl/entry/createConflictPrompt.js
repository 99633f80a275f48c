import {
  clearSectorTimes,
  findFirstTime,
  shiftSectorTimes,
} from '../../../domain/ftl/sectorTimes.js';
import { formatDuration } from '../../../domain/time/formatTime.js';
import { MINUTE_MS } from '../../../domain/time/units.js';

/** The Prompt props for a time that no longer fits the sector times after it. */
export function createConflictPrompt({ sectors, conflict, zone, onResolve, onClose }) {
  const { firstTimeIndex, shiftMs } = conflict;
  const nextAt = findFirstTime(sectors, firstTimeIndex);
  const shiftText = `${formatDuration(Math.abs(shiftMs) / MINUTE_MS)} ${shiftMs > 0 ? 'later' : 'earlier'}`;

  return {
    title: 'Move the later sectors?',
    message: `The next time you entered, ${zone.formatWeekdayTime(nextAt)}, no longer fits. Moving makes it ${zone.formatWeekdayTime(nextAt + shiftMs)} and keeps the block times and turnarounds after it.`,
    actions: [
      { label: `Move ${shiftText}`, onPress: () => onResolve(shiftSectorTimes(sectors, conflict)) },
      {
        label: 'Clear the later times',
        variant: 'destructive',
        onPress: () => onResolve(clearSectorTimes(sectors, conflict)),
      },
    ],
    cancelLabel: 'Keep editing',
    onClose,
  };
}
