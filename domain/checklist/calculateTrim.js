/** Returns the table of `variant`, else the table without a variant, else undefined. */
export function findTrimTable(trimTables, variant) {
  return (
    trimTables.find((table) => table.variant === variant) ??
    trimTables.find((table) => table.variant === null)
  );
}

// Halves round away from zero, so UP and DN behave alike. toFixed removes floating-point error.
function roundToTenth(value) {
  const tenthCount = Math.round(Number((Math.abs(value) * 10).toFixed(6)));
  return tenthCount === 0 ? 0 : (Math.sign(value) * tenthCount) / 10;
}

/** Interpolates the THS position to 0.1°. Returns null when `cgPercent` is outside the table. */
export function calculateTrim({ rows }, cgPercent) {
  const isInRange = cgPercent >= rows[0].cgPercent && cgPercent <= rows.at(-1).cgPercent;
  if (!isInRange) return null;

  const upperIndex = rows.findIndex((row, index) => index > 0 && row.cgPercent >= cgPercent);
  const lowerRow = rows[upperIndex - 1];
  const upperRow = rows[upperIndex];
  const fraction = (cgPercent - lowerRow.cgPercent) / (upperRow.cgPercent - lowerRow.cgPercent);
  return roundToTenth(lowerRow.thsDeg + fraction * (upperRow.thsDeg - lowerRow.thsDeg));
}

/**
 * Returns "noTable", "outOfRange", "differs", "missing" or "valid". `trimTable` may be undefined,
 * and `otherCgTexts` are the CGs that other pilots have entered.
 */
export function getCgStatus(trimTable, cgText, otherCgTexts = []) {
  if (!trimTable) return 'noTable';
  if (cgText !== '' && calculateTrim(trimTable, Number(cgText)) === null) return 'outOfRange';
  if (new Set([cgText, ...otherCgTexts].filter(Boolean).map(Number)).size > 1) return 'differs';
  return cgText === '' ? 'missing' : 'valid';
}

/**
 * A check confirms the CGs that had been entered by `checkedAt`, and lapses when one of them is
 * edited. A pilot's first CG after the check only agrees or differs.
 */
export function isTrimCheckCurrent(checkedAt, cgEntries) {
  const confirmedEntries = cgEntries.filter(
    ({ value, enteredAt }) => (value.firstEnteredAt ?? enteredAt) < checkedAt,
  );
  return (
    confirmedEntries.length > 0 && confirmedEntries.every(({ enteredAt }) => enteredAt < checkedAt)
  );
}

/** Returns "UP", "DN", or an empty string for neutral trim. */
export function getTrimDirection(thsDeg) {
  if (thsDeg === 0) return '';
  return thsDeg > 0 ? 'UP' : 'DN';
}
