import { useState } from 'react';
import { Button } from '../../../components/Button.js';
import { ClockTimeEntry } from '../../../components/ClockTimeEntry.js';
import { Sheet } from '../../../components/Sheet.js';
import { parseClockDigits } from '../../../domain/time/clockTime.js';
import { formatLocation } from '../../ftl/dutyText.js';

/** Asks for the start, then the end, of the all-day events with `activityCode`. */
export function HoursSheet({ failure: { activityCode, type }, review, onClose }) {
  const [startMinute, setStartMinute] = useState(null);
  const [digits, setDigits] = useState(null);
  const minuteOfDay = parseClockDigits(digits);
  const hasStart = startMinute !== null;

  function submitStart() {
    setStartMinute(minuteOfDay);
    setDigits(null);
  }

  function submitEnd() {
    onClose();
    review.defineCode(activityCode, type, { startMinute, endMinute: minuteOfDay });
  }

  return (
    <Sheet
      title={`${activityCode} ${hasStart ? 'ends' : 'starts'} at`}
      hasChanges={hasStart || digits !== null}
      footer={
        <Button
          label={hasStart ? 'Done' : 'Next'}
          disabled={minuteOfDay === null}
          onPress={hasStart ? submitEnd : submitStart}
        />
      }
      onClose={onClose}
    >
      <ClockTimeEntry
        digits={digits}
        onChangeDigits={setDigits}
        hint={`${formatLocation({ timeZone: review.homeBase.timeZone })}, for every all-day ${activityCode}`}
      />
    </Sheet>
  );
}
