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
import { useSheet } from '../../../hooks/useSheet.js';

/** Enters a past start. One later than the optional `currentStartAt` needs a confirmation. */
export function StartTimeSheet({ currentStartAt, onSubmit, onClose }) {
  const now = useCurrentTime(MINUTE_MS);
  const [digits, setDigits] = useState(null);
  const [isRefused, setIsRefused] = useState(false);
  const laterStartPrompt = useSheet();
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
    else if (currentStartAt && startAt > currentStartAt) laterStartPrompt.open(startAt);
    else submitStart(startAt);
  }

  const laterStartAt = laterStartPrompt.value;
  const prompt = laterStartPrompt.isOpen && {
    title: 'Move the start later?',
    message: `This adds time. Continue only if the final application began at ${formatUtcTime(laterStartAt)}, not at ${formatUtcTime(currentStartAt)}.`,
    actions: [
      { label: 'Correct entry', variant: 'destructive', onPress: () => submitStart(laterStartAt) },
    ],
    onClose: laterStartPrompt.close,
  };
  const footer = (
    <Button label="Set start" disabled={clockMinutes === null} onPress={handleSetStart} />
  );
  return (
    <Sheet
      title="Final application began"
      hasChanges={digits !== null}
      prompt={prompt}
      onClose={onClose}
      footer={footer}
    >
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
