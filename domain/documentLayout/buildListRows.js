import { flattenDocument } from './flattenDocument.js';

/** Lists the category, header, block and footer rows of `documents`. */
export function buildListRows(documents, expandedIds, collapsedSectionKeys) {
  const hasSeveralCategories = documents.some(({ category }) => category !== documents[0].category);

  return documents.flatMap((document, index) => {
    const createRow = (type, fields) => ({
      type,
      key: `${document.id}:${type}`,
      document,
      ...fields,
    });
    const isExpanded = expandedIds.includes(document.id);
    const startsCategory =
      hasSeveralCategories && document.category !== documents[index - 1]?.category;
    const headerRows = [
      ...(startsCategory ? [createRow('category')] : []),
      createRow('header', { isExpanded }),
    ];
    if (!isExpanded) return headerRows;

    return [
      ...headerRows,
      ...flattenDocument(document, collapsedSectionKeys).map((row) => createRow('block', row)),
      createRow('footer', { nextDocument: documents[index + 1] }),
    ];
  });
}
