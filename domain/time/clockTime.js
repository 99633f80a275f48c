export const CLOCK_DIGIT_COUNT = 4;

/** Returns minutes after midnight for keypad digits ("815" is 08:15), or null when invalid. */
export function parseClockDigits(digits) {
  if (!/^\d{1,4}$/.test(digits)) return null;
  const [hours, minutes] = formatClockDigits(digits).split(':').map(Number);
  return hours < 24 && minutes < 60 ? hours * 60 + minutes : null;
}

/** Whether `digits` are neither a time nor the start of one, as "171" is of "1715". */
export const isOutOfClockRange = (digits) =>
  digits.length > 2 &&
  parseClockDigits(digits) === null &&
  parseClockDigits(digits.padEnd(CLOCK_DIGIT_COUNT, '0')) === null;

/** Shows keypad digits as a clock time, filled from the right: "815" is "08:15". */
export function formatClockDigits(digits) {
  const paddedDigits = digits.padStart(4, digits === '' ? '–' : '0');
  return `${paddedDigits.slice(0, 2)}:${paddedDigits.slice(2)}`;
}
