import { formatClockDigits, parseClockDigits } from '../domain/time/clockTime.js';
import { EntryReadout } from './EntryReadout.js';
import { Keypad } from './Keypad.js';

const DIGIT_COUNT = 4;
const VALID_RANGE_TEXT = 'Enter a time from 00:00 to 23:59';

/**
 * A readout and keypad for a clock time. The caller owns `digits` and reads them with
 * parseClockDigits. `currentText` shows until the first key is pressed.
 */
export function ClockTimeEntry({ digits, onChangeDigits, currentText, hint }) {
  const isInvalid = digits !== '' && parseClockDigits(digits) === null;
  // "171" is not a time, but it is the start of "1715".
  const isRefused = isInvalid && digits.length === DIGIT_COUNT;

  return (
    <>
      <EntryReadout
        text={digits === '' && currentText ? currentText : formatClockDigits(digits)}
        hint={isInvalid ? VALID_RANGE_TEXT : hint}
        errorMessage={isRefused ? VALID_RANGE_TEXT : undefined}
      />
      <Keypad text={digits} onChangeText={onChangeDigits} maxDigitCount={DIGIT_COUNT} />
    </>
  );
}
