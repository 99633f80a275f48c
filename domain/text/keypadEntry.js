// An entry is `{ text, isTyping }`. `text` is an optional "+" or "-", then digits with at most one
// point. `isTyping` is false while the digits are those of a value that is only shown.

function splitSign(text) {
  const sign = /^[+-]/.test(text) ? text[0] : '';
  return { sign, magnitude: text.slice(sign.length) };
}

const countDigits = (text) => text.replace(/\D/g, '').length;

const createTypedEntry = (text) => ({ text, isTyping: true });

// Shown digits stay replaceable: on −3, the keys for "minus four" must not give +34.
function toggleSign({ text, isTyping }) {
  const { sign, magnitude } = splitSign(text);
  const hasTypedMinus = sign !== '-';
  return {
    text: `${hasTypedMinus ? '-' : '+'}${magnitude}`,
    isTyping: isTyping || magnitude === '',
    hasTypedMinus,
  };
}

/**
 * Returns `entry` after `key`: a digit, "decimal", "sign", "clear" or "backspace". A digit replaces
 * a shown value and its sign, except a minus that was just typed. Every other key edits the value.
 */
export function applyKeypadKey(entry, key, maxDigitCount) {
  const { text, isTyping, hasTypedMinus } = entry;
  const { sign, magnitude } = splitSign(text);
  switch (key) {
    case 'clear':
      return createTypedEntry('');
    case 'backspace':
      return createTypedEntry(text.slice(0, -1));
    case 'sign':
      return toggleSign(entry);
    case 'decimal':
      return createTypedEntry(text.includes('.') ? text : `${sign}${magnitude || '0'}.`);
    default:
      if (!isTyping) return createTypedEntry(hasTypedMinus ? `-${key}` : key);
      return createTypedEntry(countDigits(text) < maxDigitCount ? text + key : text);
  }
}

/** The entry that shows `value`, which may be null. A range with a negative `min` shows "+" too. */
export function createNumberEntry(value, { min }) {
  const sign = min < 0 && value > 0 ? '+' : '';
  return { text: `${sign}${value ?? ''}`, isTyping: false };
}

export const getIntegerDigitCount = ({ min, max }) =>
  String(Math.trunc(Math.max(-min, max))).length;

function isUnfinished({ text, isTyping }, range) {
  const lacksDigits = !text.includes('.') && countDigits(text) < getIntegerDigitCount(range);
  // With a `min` of 16.5, "16" is the start of "16.8".
  return isTyping && (lacksDigits || String(range.min).startsWith(text));
}

/**
 * Returns `{ value }`, or `{ code }` with "unfinished", "signMissing" or "outOfRange".
 * With `requiresSign`, only zero is a value without a sign.
 */
export function parseNumberEntry(entry, { min, max, requiresSign = false }) {
  const { sign, magnitude } = splitSign(entry.text);
  if (magnitude === '') return { code: 'unfinished' };

  const isInRange = (number) => number >= min && number <= max;
  // Adding 0 converts −0 to 0.
  const value = Number(entry.text) + 0;
  const lacksSign = requiresSign && sign === '' && value !== 0;
  if (lacksSign && [value, -value].some(isInRange)) return { code: 'signMissing' };
  if (isInRange(value)) return { value };
  return { code: isUnfinished(entry, { min, max }) ? 'unfinished' : 'outOfRange' };
}
