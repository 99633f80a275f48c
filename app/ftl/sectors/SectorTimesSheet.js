import { Fragment, useState } from 'react';
import { useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner.js';
import { ButtonRow } from '../../../components/ButtonRow.js';
import { ClockTimeEntry } from '../../../components/ClockTimeEntry.js';
import { SegmentedControl } from '../../../components/SegmentedControl.js';
import { Sheet } from '../../../components/Sheet.js';
import {
  clearSectorTime,
  hasSchedule,
  keepSchedule,
  replaceSchedule,
  retimeSectors,
} from '../../../domain/ftl/delays.js';
import { getWorkStartAt } from '../../../domain/ftl/dutyTimes.js';
import {
  findPreviousTime,
  getOffBlocksIndex,
  getOnBlocksIndex,
  getSectorIndex,
  listSectorTimes,
  resolveSectorTime,
} from '../../../domain/ftl/sectorTimes.js';
import { joinTexts } from '../../../domain/text/joinTexts.js';
import { CLOCK_DIGIT_COUNT, parseClockDigits } from '../../../domain/time/clockTime.js';
import { useLastPassedInstant } from '../../../hooks/useClockValue.js';
import { selectDutySettings } from '../../../store/ftl/dutySettingsSlice.js';
import { formatRoute } from '../dutyText.js';
import { useDutyClocks } from '../useDutyClocks.js';
import { useEditDuty } from '../useEditDuty.js';

/**
 * The props of the Sheet that enters block times one after another. A fourth digit stores the time
 * and selects the next, and an emptied time is removed.
 */
export function useSectorTimesSheetProps({ evaluation, initialTimeIndex, onClose }) {
  const { duty } = evaluation;
  const editDuty = useEditDuty(duty);
  const { getSectorClock } = useDutyClocks(evaluation);
  const { minTurnaroundMinutes } = useSelector(selectDutySettings);
  const [timeIndex, setTimeIndex] = useState(initialTimeIndex);
  const [digits, setDigits] = useState(null);
  const [isOutOfOrder, setIsOutOfOrder] = useState(false);
  // These keep the first entered times, so that correcting a typing error brings later sectors back.
  const [editedSectors, setEditedSectors] = useState(null);

  const hasStarted = useLastPassedInstant([getWorkStartAt(duty)]) > 0;
  const clock = getSectorClock(timeIndex);
  const times = listSectorTimes(duty.sectors);
  const sectorIndex = getSectorIndex(timeIndex);
  const isLastTime = timeIndex === times.length - 1;
  const previousAt = findPreviousTime(duty, timeIndex);
  const previousText = previousAt && clock.formatWeekdayTime(previousAt);
  // A duty without a report is dated by its sector times, so it keeps one.
  const isClearing = digits === '' && (duty.reportAt !== null || times.filter(Boolean).length > 1);
  const formatTimeAt = (index) =>
    times[index] === null ? '––:––' : getSectorClock(index).formatClock(times[index]);

  function resolveDigits(typedDigits) {
    const minuteOfDay = parseClockDigits(typedDigits);
    return minuteOfDay === null
      ? null
      : resolveSectorTime(duty, { timeIndex, minuteOfDay, zone: clock.zone });
  }

  /** Before the report, a typed time changes the plan. Afterwards it shows as a delay. */
  function saveTime(instant) {
    const scheduledSectors = keepSchedule(editedSectors ?? duty.sectors);
    const sectors = instant
      ? retimeSectors(scheduledSectors, { timeIndex, instant, minTurnaroundMinutes })
      : clearSectorTime(scheduledSectors, timeIndex);
    const isPlanning = !hasStarted && !hasSchedule(duty.sectors);
    setEditedSectors(sectors);
    editDuty({ sectors: isPlanning ? replaceSchedule(sectors) : sectors });
  }

  /** A `nextTimeIndex` of null closes the sheet. */
  function submitDigits(nextTimeIndex, typedDigits = digits) {
    const instant = resolveDigits(typedDigits);
    if (instant === null && typedDigits !== null && !isClearing) {
      setIsOutOfOrder(parseClockDigits(typedDigits) !== null);
      return;
    }
    if (typedDigits !== null) saveTime(instant);
    setDigits(null);
    if (nextTimeIndex === null) onClose();
    else setTimeIndex(nextTimeIndex);
  }

  function handleChangeDigits(nextDigits) {
    setDigits(nextDigits);
    setIsOutOfOrder(false);
    if (nextDigits?.length === CLOCK_DIGIT_COUNT && !isLastTime) {
      submitDigits(timeIndex + 1, nextDigits);
    }
  }

  const shownAt = digits === null ? times[timeIndex] : resolveDigits(digits);
  const emptyHint = previousText ? `After ${previousText}` : clock.fullLabel;
  const timeOptions = [
    { name: 'Off', value: getOffBlocksIndex(sectorIndex) },
    { name: 'On', value: getOnBlocksIndex(sectorIndex) },
  ].map(({ name, value }) => ({ value, label: `${name} ${formatTimeAt(value)}` }));
  const buttons = [
    {
      label: 'Previous',
      variant: 'secondary',
      disabled: timeIndex === 0,
      onPress: () => submitDigits(timeIndex - 1),
    },
    {
      label: 'Next',
      variant: 'secondary',
      // An empty time disables Next, so that a tap after a fourth digit does not skip it.
      disabled: isLastTime || (digits === null && times[timeIndex] === null),
      onPress: () => submitDigits(timeIndex + 1),
    },
    {
      label: 'Done',
      disabled: digits !== null && !isClearing && parseClockDigits(digits) === null,
      onPress: () => submitDigits(null),
    },
  ];

  return {
    title: joinTexts([
      `Sector ${sectorIndex + 1} of ${duty.sectors.length}`,
      formatRoute([duty.sectors[sectorIndex]]),
    ]),
    hasChanges: digits !== null,
    footer: <ButtonRow buttons={buttons} />,
    children: (
      <Fragment key="sectorTimes">
        {isOutOfOrder && (
          <Banner
            tone="warning"
            message={`Enter a time after the previous one, ${previousText}.`}
          />
        )}
        <SegmentedControl
          label="Off-blocks or on-blocks"
          options={timeOptions}
          value={timeIndex}
          onChange={(index) => submitDigits(index)}
        />
        <ClockTimeEntry
          digits={digits}
          onChangeDigits={handleChangeDigits}
          currentText={formatTimeAt(timeIndex)}
          hint={shownAt ? clock.formatEntryHint(shownAt) : emptyHint}
        />
      </Fragment>
    ),
  };
}

export function SectorTimesSheet(props) {
  return <Sheet {...useSectorTimesSheetProps(props)} onClose={props.onClose} />;
}
