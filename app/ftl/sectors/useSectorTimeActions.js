import { useSelector } from 'react-redux';
import { keepSchedule, recordActualTime, retimeSectors } from '../../../domain/ftl/delays.js';
import {
  getSectorIndex,
  isOnBlocksIndex,
  listSectorTimes,
} from '../../../domain/ftl/sectorTimes.js';
import { selectDutySettings } from '../../../store/ftl/dutySettingsSlice.js';
import { useDutyClocks } from '../useDutyClocks.js';
import { useEditDuty } from '../useEditDuty.js';

/** The actions that move one block time and the rest of the day. Each can be undone. */
export function useSectorTimeActions(evaluation) {
  const { duty } = evaluation;
  const editDuty = useEditDuty(duty);
  const { getSectorClock } = useDutyClocks(evaluation);
  const { minTurnaroundMinutes } = useSelector(selectDutySettings);

  function saveSectors(sectors, timeIndex) {
    const notice = {
      code: 'sectorRetimed',
      sectorNumber: getSectorIndex(timeIndex) + 1,
      isOnBlocks: isOnBlocksIndex(timeIndex),
      timeText: getSectorClock(timeIndex).formatTime(listSectorTimes(sectors)[timeIndex]),
    };
    editDuty({ sectors }, notice);
  }

  return {
    delayTo: (timeIndex, instant) =>
      saveSectors(
        retimeSectors(keepSchedule(duty.sectors), { timeIndex, instant, minTurnaroundMinutes }),
        timeIndex,
      ),
    recordNow: (timeIndex) =>
      saveSectors(
        recordActualTime(duty.sectors, { timeIndex, now: Date.now(), minTurnaroundMinutes }),
        timeIndex,
      ),
  };
}
