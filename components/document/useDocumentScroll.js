import { useEffect, useEffectEvent, useRef, useState } from 'react';

/** Counts the changes that can move every row: a scroll request, and a list that becomes shorter. */
function useJumpCount(rowCount, scrollRequest) {
  const [previous, setPrevious] = useState({ rowCount, scrollRequest, jumpCount: 0 });
  const hasJumped = rowCount < previous.rowCount || scrollRequest !== previous.scrollRequest;
  const jumpCount = previous.jumpCount + (hasJumped ? 1 : 0);
  if (hasJumped || rowCount !== previous.rowCount) {
    setPrevious({ rowCount, scrollRequest, jumpCount });
  }
  return jumpCount;
}

/**
 * Controls the scroll position of a FlashList of `rows`. Returns props for that list, `jumpCount`,
 * and the `scrolledDocument`, whose blocks are at the top of the viewport, or null.
 */
export function useDocumentScroll(rows, scrollRequest) {
  const listRef = useRef(null);
  const topRowRef = useRef(null);
  const [scrolledDocument, setScrolledDocument] = useState(null);
  const jumpCount = useJumpCount(rows.length, scrollRequest);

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

  return { scrolledDocument, jumpCount, listProps: { ref: listRef, onScroll: updateTopRow } };
}
