// The CG keypad has no Done, so a pilot can type one CG straight after another. An entry is that of
// keypadEntry.js, plus the `typedText` of all keys since it was last replaced or edited.
import { applyKeypadKey } from '../text/keypadEntry.js';

// Three digits are a CG whose point was missed. They stay as typed, and so are out of range.
const SINGLE_CG_PATTERN = /^\d{0,3}(\.\d{0,2})?$/;
const LAST_CG_PATTERN = /\d{2}(\.\d{0,2})?$/;

/** Returns `entry` after `key`. Once the keys cannot be one CG, as in 27.531, the last one counts. */
export function applyCgKey(entry, key) {
  if (!entry.isTyping || entry.text === '' || key === 'backspace' || key === 'clear') {
    const { text } = applyKeypadKey(entry, key, Infinity);
    return { text, typedText: text, isTyping: true };
  }
  const typedText = entry.typedText + (key === 'decimal' ? '.' : key);
  const match = SINGLE_CG_PATTERN.exec(typedText) ?? LAST_CG_PATTERN.exec(typedText);
  return match ? { text: match[0], typedText, isTyping: true } : entry;
}
