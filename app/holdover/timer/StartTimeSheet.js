import { useState } from 'react';
import { Banner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { ClockTimeEntry } from '../../../components/ClockTimeEntry.js';
import { Sheet } from '../../../components/Sheet.js';
import { MAX_START_AGE_HOURS, resolvePastStart } from '../../../domain/holdover/timer.js';
import { parseClockDigits } from '../../../domain/time/clockTime.js';
import { formatClockTime, formatUtcTime } from '../../../domain/time/formatTime.js';
import { MINUTE_MS } from '../../../domain/time/units.js';
import { useCurrentTime } from '../../../hooks/useCurrentTime.js';

/** Enters a past start. One later than the optional `currentStartAt` needs a confirmation. */
export function StartTimeSheet({ currentStartAt, onSubmit, onClose }) {
  const now = useCurrentTime(MINUTE_MS);
  const [digits, setDigits] = useState('');
  const [isRefused, setIsRefused] = useState(false);
  const [laterStartAt, setLaterStartAt] = useState(null);
  const clockMinutes = parseClockDigits(digits);

  function submitStart(startAt) {
    onSubmit(startAt);
    onClose();
  }

  function handleChangeDigits(nextDigits) {
    setDigits(nextDigits);
    setIsRefused(false);
  }

  function handleSetStart() {
    const startAt = resolvePastStart(clockMinutes, Date.now());
    if (startAt === null) setIsRefused(true);
    else if (currentStartAt && startAt > currentStartAt) setLaterStartAt(startAt);
    else submitStart(startAt);
  }

  if (laterStartAt !== null) {
    const buttons = (
      <>
        <Button
          label="Correct entry"
          variant="destructive"
          onPress={() => submitStart(laterStartAt)}
        />
        <Button label="Cancel" variant="secondary" onPress={onClose} />
      </>
    );
    return (
      <Sheet title="Move the start later?" onClose={onClose} footer={buttons}>
        <Banner
          message={`This adds time. Continue only if the final application began at ${formatUtcTime(laterStartAt)}, not at ${formatUtcTime(currentStartAt)}.`}
        />
      </Sheet>
    );
  }

  const footer = (
    <Button label="Set start" disabled={clockMinutes === null} onPress={handleSetStart} />
  );
  return (
    <Sheet title="Final application began" onClose={onClose} footer={footer}>
      {isRefused && (
        <Banner
          tone="warning"
          message={`Enter a UTC time in the past ${MAX_START_AGE_HOURS} hours.`}
        />
      )}
      <ClockTimeEntry
        digits={digits}
        onChangeDigits={handleChangeDigits}
        currentText={currentStartAt && formatClockTime(currentStartAt)}
        hint={`Enter UTC. It is now ${formatUtcTime(now)}.`}
      />
    </Sheet>
  );
}
