import { useEffect, useEffectEvent, useRef, useState } from 'react';

/**
 * Controls the scroll position of a FlashList of `rows`. Returns props for that list, and the
 * `scrolledDocument`, whose blocks are at the top of the viewport, or null.
 */
export function useDocumentScroll(rows, scrollRequest) {
  const listRef = useRef(null);
  const topRowRef = useRef(null);
  const [scrolledDocument, setScrolledDocument] = useState(null);

  function updateTopRow() {
    const topRow = rows[listRef.current?.getFirstVisibleIndex()];
    topRowRef.current = topRow;
    setScrolledDocument(topRow?.type === 'block' ? topRow.document : null);
  }

  const scrollToDocument = useEffectEvent((documentId) => {
    const index = rows.findIndex((row) => row.document.id === documentId);
    topRowRef.current = rows[index];
    listRef.current.scrollToIndex({ index, animated: false }).then(updateTopRow);
  });

  useEffect(() => {
    if (scrollRequest) scrollToDocument(scrollRequest.documentId);
  }, [scrollRequest]);

  // The paired device can collapse the card being read, leaving the offset in an unrelated one.
  useEffect(() => {
    const topRow = topRowRef.current;
    if (topRow && !rows.some(({ key }) => key === topRow.key)) scrollToDocument(topRow.document.id);
  }, [rows]);

  return { scrolledDocument, listProps: { ref: listRef, onScroll: updateTopRow } };
}
