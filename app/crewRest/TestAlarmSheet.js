import { Button } from '../../components/Button.js';
import { EntryReadout } from '../../components/EntryReadout.js';
import { Sheet } from '../../components/Sheet.js';
import { SECOND_MS } from '../../domain/time/units.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { AlarmWarning } from './AlarmWarning.js';

function TestCountdown({ firesAt }) {
  const remainingSeconds = Math.ceil((firesAt - useCurrentTime(SECOND_MS)) / SECOND_MS);
  if (remainingSeconds > 0) {
    return (
      <EntryReadout
        text={`${remainingSeconds} s`}
        hint="Lock the device and leave it as you would in the bunk."
      />
    );
  }
  return (
    <EntryReadout
      text="Heard it?"
      hint="If not, check the volume and Do Not Disturb before you rely on an alarm."
    />
  );
}

export function TestAlarmSheet({ alarm, onClose }) {
  return (
    <Sheet
      title="Test alarm"
      onClose={onClose}
      footer={<Button label="End test" onPress={onClose} />}
    >
      {alarm.isScheduled && <TestCountdown firesAt={alarm.firesAt} />}
      {alarm.warning && <AlarmWarning warning={alarm.warning} />}
    </Sheet>
  );
}
