import { BUTTON_TITLE_PATTERNS, getDocumentTab, groupDocuments, isStated } from '../rows.js';

/** Puts a procedure on the EMR button that its title names, unless the file has a column for that. */
export function assignEmergencyButtons(rows) {
  const titleRows = groupDocuments(rows)
    .filter((document) => getDocumentTab(document) === 'EMR')
    .map(({ titleRow }) => titleRow);
  if (titleRows.some((row) => isStated(row, 'emergencyButton'))) return rows;

  const buttonsByRow = new Map();
  for (const [button, pattern] of Object.entries(BUTTON_TITLE_PATTERNS)) {
    const namedRows = titleRows.filter(({ text }) => pattern.test(text));
    if (namedRows.length === 1) buttonsByRow.set(namedRows[0], button);
  }
  return rows.map((row) =>
    buttonsByRow.has(row) ? { ...row, emergencyButton: buttonsByRow.get(row) } : row,
  );
}
