import { useState } from 'react';
import { Button } from '../../../components/Button.js';
import { ButtonRow } from '../../../components/ButtonRow.js';
import { ClockTimeEntry } from '../../../components/ClockTimeEntry.js';
import { Sheet } from '../../../components/Sheet.js';
import {
  findPreviousTime,
  getSectorIndex,
  isOnBlocksIndex,
  listSectorTimes,
  resolveSectorTime,
} from '../../../domain/ftl/sectorTimes.js';
import { parseClockDigits } from '../../../domain/time/clockTime.js';
import { formatDuration } from '../../../domain/time/formatTime.js';
import { addMinutes, getMinutesBetween } from '../../../domain/time/intervals.js';
import { useDutyClocks } from '../useDutyClocks.js';
import { useSectorTimeActions } from './useSectorTimeActions.js';

const PRESET_MINUTES = [15, 30, 45, 60];
// "55" is a delay in minutes, and "055" or "0055" a clock time.
const MAX_MINUTE_DIGIT_COUNT = 2;

/** Moves the expected time at `timeIndex` to a typed time, or by typed or preset minutes. */
export function DelaySheet({ evaluation, timeIndex, onClose }) {
  return <Sheet {...useDelaySheetProps({ evaluation, timeIndex, onClose })} onClose={onClose} />;
}

/** The sector menu shows these props in its own Sheet, because iOS presents one modal at a time. */
export function useDelaySheetProps({ evaluation, timeIndex, onClose }) {
  const { duty } = evaluation;
  const { delayTo } = useSectorTimeActions(evaluation);
  const clock = useDutyClocks(evaluation).getSectorClock(timeIndex);
  const [digits, setDigits] = useState(null);

  const currentAt = listSectorTimes(duty.sectors)[timeIndex];
  const minuteOfDay = parseClockDigits(digits);
  const isDuration = digits?.length > 0 && digits.length <= MAX_MINUTE_DIGIT_COUNT;
  const clockAt =
    minuteOfDay === null
      ? null
      : resolveSectorTime(duty, { timeIndex, minuteOfDay, zone: clock.zone });
  const typedAt = isDuration ? addMinutes(currentAt, Number(digits)) : clockAt;
  const timeName = isOnBlocksIndex(timeIndex) ? 'on-blocks' : 'off-blocks';

  function submitTime(instant) {
    delayTo(timeIndex, instant);
    onClose();
  }

  function getHint() {
    if (isDuration) return `${Number(digits)} min later: ${timeName} ${clock.formatTime(typedAt)}`;
    if (typedAt !== null) {
      return `${clock.formatEntryHint(typedAt)} · ${typedAt < currentAt ? '' : '+'}${formatDuration(getMinutesBetween(currentAt, typedAt))}`;
    }
    if (minuteOfDay === null) return `New ${timeName} in ${clock.fullLabel}, or minutes of delay`;
    return `After ${clock.formatWeekdayTime(findPreviousTime(duty, timeIndex))}`;
  }

  const presetButtons = PRESET_MINUTES.map((minutes) => ({
    label: `+${formatDuration(minutes)}`,
    variant: 'secondary',
    onPress: () => submitTime(addMinutes(currentAt, minutes)),
  }));

  return {
    title: `Delay sector ${getSectorIndex(timeIndex) + 1}`,
    hasChanges: digits !== null,
    footer: <Button label="Done" disabled={typedAt === null} onPress={() => submitTime(typedAt)} />,
    children: (
      <>
        <ButtonRow buttons={presetButtons} />
        <ClockTimeEntry
          digits={digits}
          onChangeDigits={setDigits}
          currentText={currentAt && clock.formatClock(currentAt)}
          hint={getHint()}
        />
      </>
    ),
  };
}
