/** Returns the form in which MSNs are compared: upper case, without leading zeros. */
export const normalizeMsn = (msn) =>
  msn
    .trim()
    .toUpperCase()
    .replace(/^0+(?=\d)/, '');

export const isSameMsn = (firstMsn, secondMsn) =>
  normalizeMsn(firstMsn) === normalizeMsn(secondMsn);

/** Returns the inclusive bounds of text such as '5000-5999', or null when it is not a range. */
export function parseMsnRange(text) {
  const match = /^(\d+)-(\d+)$/.exec(text);
  return match && { first: Number(match[1]), last: Number(match[2]) };
}

export const isNumericMsn = (msn) => /^\d+$/.test(msn);

function isInRange(rangeText, msn) {
  const range = parseMsnRange(rangeText);
  return (
    range !== null && isNumericMsn(msn) && Number(msn) >= range.first && Number(msn) <= range.last
  );
}

/** An empty `applicableMsns` means all aircraft. */
export function isApplicable(applicableMsns, msn) {
  return (
    applicableMsns.length === 0 ||
    applicableMsns.some((entry) => isSameMsn(entry, msn) || isInRange(entry, msn))
  );
}

/** Returns the summary of the first of `documentIds` that is in `applicableDocuments`. */
export function findLinkTarget(documentIds, applicableDocuments) {
  return documentIds
    .map((documentId) => applicableDocuments.find(({ id }) => id === documentId))
    .find((target) => target !== undefined);
}
