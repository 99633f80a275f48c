import { useSelector } from 'react-redux';
import { getActualReportAt } from '../../../domain/ftl/delayedReporting.js';
import { findCurrentSectorIndex, listRemainingDurationsMs } from '../../../domain/ftl/delays.js';
import { getLatestEndAt } from '../../../domain/ftl/dutyPhase.js';
import { hasSectorTimes } from '../../../domain/ftl/sectors.js';
import { getOffBlocksIndex, getOnBlocksIndex } from '../../../domain/ftl/sectorTimes.js';
import { useLastPassedInstant } from '../../../hooks/useClockValue.js';
import { selectDutySettings } from '../../../store/ftl/dutySettingsSlice.js';
import { useSectorTimeActions } from './useSectorTimeActions.js';

/**
 * The sector that is next or under way: its `currentIndex`, or -1, and the props of its `buttons`.
 * `remainingDurationsMs` is from listRemainingDurationsMs, with null for a sector that has left.
 */
export function useSectorProgress(evaluation, onDelay) {
  const { duty, startAt, input, limitAt } = evaluation;
  const { sectors } = duty;
  const { recordNow } = useSectorTimeActions(evaluation);
  const { minTurnaroundMinutes } = useSelector(selectDutySettings);

  const reportAt = getActualReportAt(duty) ?? startAt;
  const latestEndAt = getLatestEndAt(duty);
  const now = useLastPassedInstant([
    reportAt,
    latestEndAt,
    ...sectors.map(({ onBlocksAt }) => onBlocksAt),
  ]);
  const isOver = now >= latestEndAt;
  const isRunning = now >= reportAt && !isOver;
  const currentIndex = isOver ? -1 : findCurrentSectorIndex(sectors, now);

  const hasLeft = ({ isOffBlocksActual, onBlocksAt }) =>
    isOffBlocksActual || (onBlocksAt !== null && now >= onBlocksAt);
  const isRemaining = (index) =>
    limitAt !== null && currentIndex !== -1 && index >= currentIndex && !hasLeft(sectors[index]);

  function listButtons(sector) {
    const getTimeIndex = hasLeft(sector) ? getOnBlocksIndex : getOffBlocksIndex;
    return [
      hasSectorTimes(sector) && {
        label: 'Delay',
        icon: 'time-outline',
        variant: 'secondary',
        onPress: () => onDelay(getTimeIndex(currentIndex)),
      },
      isRunning && {
        label: hasLeft(sector) ? 'On-blocks now' : 'Off-blocks now',
        onPress: () => recordNow(getTimeIndex(currentIndex)),
      },
    ].filter(Boolean);
  }

  return {
    isRunning,
    currentIndex,
    buttons: currentIndex === -1 ? [] : listButtons(sectors[currentIndex]),
    remainingDurationsMs: listRemainingDurationsMs(sectors, {
      minTurnaroundMinutes,
      splitDuty: input?.splitDuty,
    }).map((durationMs, index) => (isRemaining(index) ? durationMs : null)),
  };
}
