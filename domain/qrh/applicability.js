/** Returns the form in which MSNs are compared: upper case, without leading zeros. */
export const normalizeMsn = (msn) =>
  msn
    .trim()
    .toUpperCase()
    .replace(/^0+(?=\d)/, '');

export const isSameMsn = (firstMsn, secondMsn) =>
  normalizeMsn(firstMsn) === normalizeMsn(secondMsn);

export const findAircraft = (fleet, msn) => fleet.find((aircraft) => isSameMsn(aircraft.msn, msn));

/** Returns the inclusive bounds of text such as '5000-5999', or null when it is not a range. */
export function parseMsnRange(text) {
  const match = /^(\d+)-(\d+)$/.exec(text);
  return match && { first: Number(match[1]), last: Number(match[2]) };
}

export const isNumericMsn = (msn) => /^\d+$/.test(msn);

function isInRange(entry, msnNumber) {
  const range = entry.includes('-') && parseMsnRange(entry);
  return Boolean(range) && msnNumber >= range.first && msnNumber <= range.last;
}

/** `applicableMsns` holds normalised MSNs and ranges. An empty one means all aircraft. */
export function isApplicable(applicableMsns, msn) {
  return (
    applicableMsns.length === 0 ||
    applicableMsns.includes(normalizeMsn(msn)) ||
    (isNumericMsn(msn) && applicableMsns.some((entry) => isInRange(entry, Number(msn))))
  );
}

// A heading with nothing under it would read as a lost step, so an emptied container goes too.
function filterBlock(block, msn) {
  if (block.applicableMsns && !isApplicable(block.applicableMsns, msn)) return [];
  const childrenKey = block.items ? 'items' : 'blocks';
  if (!block[childrenKey]?.length) return block;
  const children = block[childrenKey].flatMap((child) => filterBlock(child, msn));
  return children.length > 0 ? { ...block, [childrenKey]: children } : [];
}

/** Returns `document` with only the blocks that apply to `msn`. Item ids do not change. */
export const filterDocumentByMsn = (document, msn) => ({
  ...document,
  blocks: document.blocks.flatMap((block) => filterBlock(block, msn)),
});

/** Returns the summary of the first of `documentIds` that is in `applicableDocuments`. */
export function findLinkTarget(documentIds, applicableDocuments) {
  return documentIds
    .map((documentId) => applicableDocuments.find(({ id }) => id === documentId))
    .find((target) => target !== undefined);
}
