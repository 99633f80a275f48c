import { useState } from 'react';
import { formatSignedNumber } from '../domain/text/formatNumber.js';
import { Button } from './Button.js';
import { EntryReadout } from './EntryReadout.js';
import { Keypad } from './Keypad.js';
import { Sheet } from './Sheet.js';

/** Edits an integer from `min` to `max`. Typing replaces `value`; a negative `min` adds a sign key. */
export function NumberEntrySheet({ title, unit, value, min, max, onSubmit, onClose }) {
  const [text, setText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const isSigned = min < 0;
  const formatValue = isSigned ? formatSignedNumber : String;
  const maxDigitCount = String(Math.max(-min, max)).length;
  const enteredValue = text === '' ? value : Number(text);
  const isValid = Number.isInteger(enteredValue) && enteredValue >= min && enteredValue <= max;
  const isComplete = hasSubmitted || text.replace('-', '').length === maxDigitCount;
  const rangeText = `${formatValue(min)} to ${formatValue(max)} ${unit}`;
  const placeholder = text === '-' ? '−' : '…';

  function handleChangeText(nextText) {
    setText(nextText);
    setHasSubmitted(false);
  }

  function handleSubmit() {
    setHasSubmitted(true);
    if (!isValid) return;
    // Adding 0 converts −0 to 0.
    onSubmit(enteredValue + 0);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose} footer={<Button label="Done" onPress={handleSubmit} />}>
      <EntryReadout
        text={`${Number.isInteger(enteredValue) ? formatValue(enteredValue) : placeholder} ${unit}`}
        hint={rangeText}
        errorMessage={isComplete && !isValid ? `Enter ${rangeText}` : undefined}
      />
      <Keypad
        text={text}
        onChangeText={handleChangeText}
        maxDigitCount={maxDigitCount}
        extraKey={isSigned ? 'sign' : 'clear'}
      />
    </Sheet>
  );
}
