import { useState } from 'react';
import { Banner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { ClockTimeEntry } from '../../../components/ClockTimeEntry.js';
import { Sheet } from '../../../components/Sheet.js';
import { parseClockDigits } from '../../../domain/time/clockTime.js';
import { formatClockTime, formatUtcTime } from '../../../domain/time/formatTime.js';
import { MINUTE_MS } from '../../../domain/time/units.js';
import { useCurrentTime } from '../../../hooks/useCurrentTime.js';
import { useSheet } from '../../../hooks/useSheet.js';

/**
 * Enters an instant as a UTC time. `resolveInstant(clockMinutes, now)` returns null to refuse it.
 * The optional `getConfirmation(instant)` returns `{ title, message, label }` to ask first.
 */
export function UtcTimeSheet({
  title,
  submitLabel,
  currentAt,
  resolveInstant,
  refusalMessage,
  getConfirmation,
  onSubmit,
  onRemove,
  onClose,
}) {
  const now = useCurrentTime(MINUTE_MS);
  const [digits, setDigits] = useState(null);
  const [isRefused, setIsRefused] = useState(false);
  const prompt = useSheet();
  const clockMinutes = parseClockDigits(digits);

  function submitInstant(instant) {
    onSubmit(instant);
    onClose();
  }

  function handleChangeDigits(nextDigits) {
    setDigits(nextDigits);
    setIsRefused(false);
  }

  function handleSubmit() {
    const instant = resolveInstant(clockMinutes, Date.now());
    if (instant === null) return setIsRefused(true);
    const confirmation = getConfirmation?.(instant);
    if (!confirmation) return submitInstant(instant);
    const { label, ...question } = confirmation;
    const action = { label, variant: 'destructive', onPress: () => submitInstant(instant) };
    return prompt.open({ ...question, actions: [action], onClose: prompt.close });
  }

  function handleRemove() {
    onRemove();
    onClose();
  }

  const footer = (
    <>
      <Button label={submitLabel} disabled={clockMinutes === null} onPress={handleSubmit} />
      {onRemove && <Button label="Remove time" variant="secondary" onPress={handleRemove} />}
    </>
  );
  return (
    <Sheet
      title={title}
      hasChanges={digits !== null}
      prompt={prompt.value}
      onClose={onClose}
      footer={footer}
    >
      {isRefused && <Banner tone="warning" message={refusalMessage} />}
      <ClockTimeEntry
        digits={digits}
        onChangeDigits={handleChangeDigits}
        currentText={currentAt && formatClockTime(currentAt)}
        hint={`Enter UTC. It is now ${formatUtcTime(now)}.`}
      />
    </Sheet>
  );
}
