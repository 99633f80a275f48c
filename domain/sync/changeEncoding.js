// A document id has any length. Two devices sync only when their `sectionIds` are equal, so a
// message names a section by its index, and an item by the part of its id after "SECTION_ID:".

export function encodeChange({ sectionId, itemId, ...fields }, sectionIds) {
  if (fields.type === 'fullReset') return fields;
  const change = { ...fields, sectionIndex: sectionIds.indexOf(sectionId) };
  return fields.type === 'item'
    ? { ...change, itemKey: itemId.slice(sectionId.length + 1) }
    : change;
}

export function decodeChange({ sectionIndex, itemKey, ...fields }, sectionIds) {
  if (fields.type === 'fullReset') return fields;
  const change = { ...fields, sectionId: sectionIds[sectionIndex] };
  return fields.type === 'item' ? { ...change, itemId: `${change.sectionId}:${itemKey}` } : change;
}
