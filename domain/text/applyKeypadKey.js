/** Returns `text` after one key: a digit, "decimal", "sign", "clear" or "backspace". */
export function applyKeypadKey(text, key, maxDigitCount) {
  switch (key) {
    case 'clear':
      return '';
    case 'backspace':
      return text.slice(0, -1);
    case 'sign':
      return text.startsWith('-') ? text.slice(1) : `-${text}`;
    case 'decimal':
      return text.includes('.') ? text : `${text || '0'}.`;
    default:
      return text.replace(/\D/g, '').length < maxDigitCount ? text + key : text;
  }
}
