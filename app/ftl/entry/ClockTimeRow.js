import { useState } from 'react';
import { Button } from '../../../components/Button.js';
import { ClockTimeEntry } from '../../../components/ClockTimeEntry.js';
import { Sheet } from '../../../components/Sheet.js';
import { SheetRow } from '../../../components/SheetRow.js';
import { parseClockDigits } from '../../../domain/time/clockTime.js';

function ClockTimeSheet({ title, instant, clock, resolveInstant, onChange, onClose }) {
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
        currentText={instant && clock.formatClock(instant)}
        hint={shownAt ? clock.formatEntryHint(shownAt) : `Time, ${clock.fullLabel}`}
      />
    </Sheet>
  );
}

/** Edits an optional instant. `resolveInstant(minuteOfDay)` gives a typed clock time its date. */
export function ClockTimeRow({ title, disabled, instant = null, clock, ...sheetProps }) {
  return (
    <SheetRow
      title={title}
      disabled={disabled}
      value={instant === null ? 'None' : clock.formatWeekdayTime(instant)}
      valueColor={instant === null ? 'textSecondary' : 'primary'}
      renderSheet={(onClose) => (
        <ClockTimeSheet
          title={title}
          instant={instant}
          clock={clock}
          onClose={onClose}
          {...sheetProps}
        />
      )}
    />
  );
}
