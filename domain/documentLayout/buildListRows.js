import { flattenDocument } from './flattenDocument.js';

// The rows above an item often hold its condition or caution.
const LEAD_IN_ROW_COUNT = 2;
const MAX_ROW_COUNT_FROM_HEADER = 4;

/** Lists the category, header, bulletin, block and footer rows of `documents`. */
export function buildListRows(
  documents,
  { expandedIds, collapsedSectionKeys, bulletinsById, deferredGroupsById },
) {
  const hasSeveralCategories = documents.some(({ category }) => category !== documents[0].category);

  return documents.flatMap((document, index) => {
    const { id, category } = document;
    const createRow = (type, fields) => ({ type, key: `${id}:${type}`, document, ...fields });
    const isExpanded = expandedIds.includes(id);
    const startsCategory = hasSeveralCategories && category !== documents[index - 1]?.category;
    const headerRows = [
      ...(startsCategory ? [createRow('category')] : []),
      createRow('header', { isExpanded }),
    ];
    if (!isExpanded) return headerRows;

    return [
      ...headerRows,
      ...(bulletinsById?.[id] ?? []).map((bulletin) =>
        createRow('bulletin', { key: `${id}:bulletin/${bulletin.id}`, bulletin }),
      ),
      ...flattenDocument(document, collapsedSectionKeys, deferredGroupsById?.[id]).map((row) =>
        createRow('block', row),
      ),
      createRow('footer', { nextDocument: documents[index + 1] }),
    ];
  });
}

export const findHeaderIndex = (rows, documentId) =>
  rows.findIndex(({ type, document }) => type === 'header' && document.id === documentId);

/** Returns the index of the item's row, or of its document's header when it has no row. */
export function findItemIndex(rows, { documentId, itemId }) {
  const index = itemId ? rows.findIndex(({ block }) => block?.itemId === itemId) : -1;
  return index === -1 ? findHeaderIndex(rows, documentId) : index;
}

/** Returns the index of the row to put at the top so that the item shows with what precedes it. */
export function findLeadInIndex(rows, position) {
  const itemIndex = findItemIndex(rows, position);
  const firstIndex = rows.findIndex(({ document }) => document.id === position.documentId);
  return itemIndex - firstIndex <= MAX_ROW_COUNT_FROM_HEADER
    ? firstIndex
    : itemIndex - LEAD_IN_ROW_COUNT;
}

/** Lists the keys of the rows that have moved relative to the row `fixedKey`, which is in both lists. */
export function listMovedKeys(previousRows, rows, fixedKey) {
  const previousIndices = new Map(previousRows.map(({ key }, index) => [key, index]));
  const shift = rows.findIndex(({ key }) => key === fixedKey) - previousIndices.get(fixedKey);
  return rows
    .filter(({ key }, index) => previousIndices.get(key) !== index - shift)
    .map(({ key }) => key);
}
