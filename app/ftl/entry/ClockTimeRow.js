import { useState } from 'react';
import { Button } from '../../../components/Button.js';
import { ClockTimeEntry } from '../../../components/ClockTimeEntry.js';
import { Sheet } from '../../../components/Sheet.js';
import { parseClockDigits } from '../../../domain/time/clockTime.js';
import { formatClockTime } from '../../../domain/time/formatTime.js';
import { SheetRow } from './SheetRow.js';

function ClockTimeSheet({ title, instant, zone, resolveInstant, onChange, onClose }) {
  const [digits, setDigits] = useState(null);
  const minuteOfDay = parseClockDigits(digits);
  const enteredAt = minuteOfDay === null ? null : resolveInstant(minuteOfDay);
  const shownAt = digits === null ? instant : enteredAt;

  function submitInstant(nextAt) {
    onChange(nextAt);
    onClose();
  }

  const buttons = (
    <>
      <Button label="Done" disabled={shownAt === null} onPress={() => submitInstant(shownAt)} />
      {instant !== null && (
        <Button label="Remove time" variant="plain" onPress={() => submitInstant(null)} />
      )}
    </>
  );

  return (
    <Sheet title={title} hasChanges={digits !== null} onClose={onClose} footer={buttons}>
      <ClockTimeEntry
        digits={digits}
        onChangeDigits={setDigits}
        currentText={instant && formatClockTime(instant, zone.offsetMinutes)}
        hint={shownAt ? zone.formatEntryHint(shownAt) : `Time, ${zone.fullLabel}`}
      />
    </Sheet>
  );
}

/** Edits an optional instant. `resolveInstant(minuteOfDay)` gives a typed clock time its date. */
export function ClockTimeRow({ title, subtitle, instant = null, zone, ...sheetProps }) {
  return (
    <SheetRow
      title={title}
      subtitle={subtitle}
      value={instant === null ? 'None' : zone.formatWeekdayTime(instant)}
      valueColor={instant === null ? 'textSecondary' : 'primary'}
      renderSheet={(onClose) => (
        <ClockTimeSheet
          title={title}
          instant={instant}
          zone={zone}
          onClose={onClose}
          {...sheetProps}
        />
      )}
    />
  );
}
