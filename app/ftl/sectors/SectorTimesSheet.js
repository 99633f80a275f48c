import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { ClockTimeEntry } from '../../../components/ClockTimeEntry.js';
import { DraftSheet } from '../../../components/DraftSheet.js';
import { SegmentedControl } from '../../../components/SegmentedControl.js';
import { SPACING } from '../../../constants/layout.js';
import {
  enterSectorTime,
  findPreviousTime,
  getOffBlocksIndex,
  getOnBlocksIndex,
  getSectorIndex,
  listSectorTimes,
} from '../../../domain/ftl/sectorTimes.js';
import { parseClockDigits } from '../../../domain/time/clockTime.js';
import { formatClockTime } from '../../../domain/time/formatTime.js';
import { createConflictPrompt } from '../entry/createConflictPrompt.js';
import { useEditDuty } from '../useEditDuty.js';
import { useEntryZone } from '../useEntryZone.js';

const COMPLETE_DIGIT_COUNT = 4;

/** Enters block times one after another. A fourth digit stores the time and selects the next. */
export function SectorTimesSheet({ duty, initialTimeIndex, onClose }) {
  const editDuty = useEditDuty(duty);
  const zone = useEntryZone(duty);
  const [timeIndex, setTimeIndex] = useState(initialTimeIndex);
  const [digits, setDigits] = useState('');
  const [isOutOfOrder, setIsOutOfOrder] = useState(false);
  const [pendingEntry, setPendingEntry] = useState(null);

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
    setDigits('');
    setPendingEntry(null);
    if (nextTimeIndex === null) onClose();
    else setTimeIndex(nextTimeIndex);
  }

  function submitDigits(nextTimeIndex, typedDigits = digits) {
    const entry = resolveDigits(typedDigits);
    if (typedDigits === '') finishEntry(duty.sectors, nextTimeIndex);
    else if (entry === null) setIsOutOfOrder(parseClockDigits(typedDigits) !== null);
    else if (entry.conflict) setPendingEntry({ ...entry, nextTimeIndex });
    else finishEntry(entry.sectors, nextTimeIndex);
  }

  function handleChangeDigits(nextDigits) {
    setDigits(nextDigits);
    setIsOutOfOrder(false);
    if (nextDigits.length === COMPLETE_DIGIT_COUNT && !isLastTime) {
      submitDigits(timeIndex + 1, nextDigits);
    }
  }

  const prompt =
    pendingEntry &&
    createConflictPrompt({
      ...pendingEntry,
      zone,
      onResolve: (sectors) => finishEntry(sectors, pendingEntry.nextTimeIndex),
      onCancel: () => setPendingEntry(null),
    });
  const shownAt = digits === '' ? times[timeIndex] : resolveDigits(digits)?.enteredAt;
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
        disabled={isLastTime || (digits === '' && times[timeIndex] === null)}
        onPress={() => submitDigits(timeIndex + 1)}
        style={styles.button}
      />
      <Button label="Done" onPress={() => submitDigits(null)} style={styles.button} />
    </View>
  );

  return (
    <DraftSheet
      title={`Sector ${sectorIndex + 1} of ${duty.sectors.length}`}
      hasChanges={digits !== ''}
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
    </DraftSheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '30%', paddingHorizontal: SPACING.sm },
});
