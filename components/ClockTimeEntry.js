import {
  CLOCK_DIGIT_COUNT,
  formatClockDigits,
  isOutOfClockRange,
} from '../domain/time/clockTime.js';
import { KeypadEntry } from './KeypadEntry.js';

/**
 * A readout and keypad for a clock time or a duration. The caller owns `digits` and reads them with
 * parseClockDigits. They are null while the optional `currentText`, such as "08:15", is unedited,
 * and empty once it has been cleared.
 */
export function ClockTimeEntry({ digits, onChangeDigits, currentText, hint }) {
  const currentDigits = currentText ? currentText.replace(/\D/g, '') : '';
  const entry = { text: digits ?? currentDigits, isTyping: digits !== null };

  function handleChange({ text }) {
    const isUnedited = text === '' && currentDigits === '';
    onChangeDigits(isUnedited ? null : text);
  }

  return (
    <KeypadEntry
      text={formatClockDigits(entry.text)}
      hint={hint}
      errorMessage={isOutOfClockRange(entry.text) ? 'Enter a time from 00:00 to 23:59' : undefined}
      entry={entry}
      onChange={handleChange}
      maxDigitCount={CLOCK_DIGIT_COUNT}
    />
  );
}
