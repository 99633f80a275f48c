import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { ClockTimeEntry } from '../../../components/ClockTimeEntry.js';
import { SegmentedControl } from '../../../components/SegmentedControl.js';
import { Sheet } from '../../../components/Sheet.js';
import { SPACING } from '../../../constants/layout.js';
import {
  enterSectorTime,
  findPreviousTime,
  getOffBlocksIndex,
  getOnBlocksIndex,
  getSectorIndex,
  listSectorTimes,
} from '../../../domain/ftl/sectorTimes.js';
import { CLOCK_DIGIT_COUNT, parseClockDigits } from '../../../domain/time/clockTime.js';
import { formatClockTime } from '../../../domain/time/formatTime.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { createConflictPrompt } from '../entry/createConflictPrompt.js';
import { useEditDuty } from '../useEditDuty.js';
import { useEntryZone } from '../useEntryZone.js';

/** Enters block times one after another. A fourth digit stores the time and selects the next. */
export function SectorTimesSheet({ duty, initialTimeIndex, onClose }) {
  const editDuty = useEditDuty(duty);
  const zone = useEntryZone(duty);
  const [timeIndex, setTimeIndex] = useState(initialTimeIndex);
  const [digits, setDigits] = useState(null);
  const [isOutOfOrder, setIsOutOfOrder] = useState(false);
  const conflictPrompt = useSheet();

  const times = listSectorTimes(duty.sectors);
  const sectorIndex = getSectorIndex(timeIndex);
  const isLastTime = timeIndex === times.length - 1;
  const previousText = zone.formatWeekdayTime(findPreviousTime(duty, timeIndex));
  const formatTimeAt = (index) =>
    times[index] === null ? '––:––' : formatClockTime(times[index], zone.offsetMinutes);

  function resolveDigits(typedDigits) {
    const minuteOfDay = parseClockDigits(typedDigits);
    if (minuteOfDay === null) return null;
    return enterSectorTime(duty, { timeIndex, minuteOfDay, offsetMinutes: zone.offsetMinutes });
  }

  /** A `nextTimeIndex` of null closes the sheet. */
  function finishEntry(sectors, nextTimeIndex) {
    if (sectors !== duty.sectors) editDuty({ sectors });
    setDigits(null);
    if (nextTimeIndex === null) onClose();
    else setTimeIndex(nextTimeIndex);
  }

  function submitDigits(nextTimeIndex, typedDigits = digits) {
    const entry = resolveDigits(typedDigits);
    if (typedDigits === null) finishEntry(duty.sectors, nextTimeIndex);
    else if (entry === null) setIsOutOfOrder(parseClockDigits(typedDigits) !== null);
    else if (entry.conflict) conflictPrompt.open({ ...entry, nextTimeIndex });
    else finishEntry(entry.sectors, nextTimeIndex);
  }

  function handleChangeDigits(nextDigits) {
    setDigits(nextDigits);
    setIsOutOfOrder(false);
    if (nextDigits?.length === CLOCK_DIGIT_COUNT && !isLastTime) {
      submitDigits(timeIndex + 1, nextDigits);
    }
  }

  const prompt =
    conflictPrompt.isOpen &&
    createConflictPrompt({
      ...conflictPrompt.value,
      zone,
      onResolve: (sectors) => finishEntry(sectors, conflictPrompt.value.nextTimeIndex),
      onClose: conflictPrompt.close,
    });
  const shownAt = digits === null ? times[timeIndex] : resolveDigits(digits)?.enteredAt;
  const timeOptions = [
    { name: 'Off', value: getOffBlocksIndex(sectorIndex) },
    { name: 'On', value: getOnBlocksIndex(sectorIndex) },
  ].map(({ name, value }) => ({ value, label: `${name} ${formatTimeAt(value)}` }));

  const footer = (
    <View style={styles.buttons}>
      <Button
        label="Previous"
        variant="secondary"
        disabled={timeIndex === 0}
        onPress={() => submitDigits(timeIndex - 1)}
        style={styles.button}
      />
      {/* An empty time disables Next, so that a tap after a fourth digit does not skip it. */}
      <Button
        label="Next"
        variant="secondary"
        disabled={isLastTime || (digits === null && times[timeIndex] === null)}
        onPress={() => submitDigits(timeIndex + 1)}
        style={styles.button}
      />
      <Button
        label="Done"
        disabled={digits !== null && parseClockDigits(digits) === null}
        onPress={() => submitDigits(null)}
        style={styles.button}
      />
    </View>
  );

  return (
    <Sheet
      title={`Sector ${sectorIndex + 1} of ${duty.sectors.length}`}
      hasChanges={digits !== null}
      prompt={prompt}
      onClose={onClose}
      footer={footer}
    >
      {isOutOfOrder && (
        <Banner tone="warning" message={`Enter a time after the previous one, ${previousText}.`} />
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
        hint={shownAt ? zone.formatEntryHint(shownAt) : `After ${previousText}`}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '30%', paddingHorizontal: SPACING.sm },
});
