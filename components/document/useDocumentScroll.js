import { useEffect, useEffectEvent, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { findHeaderIndex, listMovedKeys } from '../../domain/documentLayout/buildListRows.js';

// A card that opens below this fraction of the viewport is scrolled to the top.
const MAX_OPENED_HEADER_FRACTION = 0.4;
const HEADER_PADDING = 12;

/** Describes what `list` shows of `rows`. `getRowY(index)` is relative to the viewport. */
function measureViewport(list, rows) {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  const offset = list.getAbsoluteLastScrollOffset();
  return {
    rows,
    offset,
    startIndex,
    visibleRows: rows.slice(startIndex, endIndex + 1),
    height: list.getWindowSize().height,
    contentHeight: list.getChildContainerDimensions().height,
    getRowY: (index) => (list.getLayout(index)?.y ?? Infinity) - offset,
  };
}

/**
 * Controls the scroll position of a FlashList of `rows`. `pinnedDocument` is the open card whose
 * header has scrolled away, and `openDocument` the one being read. `jumpKey` changes when all rows
 * have moved by themselves, and `moveCounts[row.key]` when that row has.
 */
export function useDocumentScroll(rows, scrollRequest) {
  const listRef = useRef(null);
  const viewportRef = useRef(null);
  const touchRef = useRef({ documentId: null, touchedAt: -Infinity });
  const openingIdRef = useRef(null);
  const [pinnedDocument, setPinnedDocument] = useState(null);
  const [openDocument, setOpenDocument] = useState(null);
  const [jumpCount, setJumpCount] = useState(0);
  const [moveCounts, setMoveCounts] = useState({});
  const [correction, setCorrection] = useState(null);

  function updateViewport() {
    if (!listRef.current) return;
    const viewport = measureViewport(listRef.current, listRef.current.props.data);
    const { visibleRows, getRowY } = viewport;
    const getHeaderY = ({ document }) => getRowY(findHeaderIndex(viewport.rows, document.id));
    const isTouched = ({ document }) => document.id === touchRef.current.documentId;
    const blockRows = visibleRows.filter(({ type }) => type === 'block');
    const anchorRow = visibleRows.find(isTouched) ?? blockRows[0];

    const anchor = anchorRow && { documentId: anchorRow.document.id, y: getHeaderY(anchorRow) };
    viewportRef.current = { ...viewport, anchor };
    setOpenDocument((blockRows.find(isTouched) ?? blockRows[0])?.document ?? null);
    const isPinned = blockRows[0] && getHeaderY(blockRows[0]) < -HEADER_PADDING;
    setPinnedDocument(isPinned ? blockRows[0].document : null);
  }

  function scrollToIndex(index) {
    viewportRef.current = null;
    listRef.current.scrollToIndex({ index, animated: false }).then(updateViewport);
  }

  const recordJump = () => setJumpCount((count) => count + 1);

  function recordMoves(previousRows, fixedRow) {
    const movedKeys = listMovedKeys(previousRows, rows, fixedRow.key);
    const newCounts = movedKeys.map((key) => [key, (moveCounts[key] ?? 0) + 1]);
    setMoveCounts({ ...moveCounts, ...Object.fromEntries(newCounts) });
  }

  function jumpToRow(index) {
    recordJump();
    scrollToIndex(index);
  }

  // FlashList holds only the top row still, so a card that opens below it would move the next ones.
  function holdAnchor({ rows: previousRows, startIndex, anchor, height, contentHeight }) {
    const topRow = previousRows[startIndex];
    if (!topRow) return;
    const topIndex = rows.findIndex(({ key }) => key === topRow.key);
    const anchorIndex = findHeaderIndex(rows, anchor?.documentId);
    const previousDistance = findHeaderIndex(previousRows, anchor?.documentId) - startIndex;

    if (previousDistance > 0 && (topIndex === -1 || anchorIndex - topIndex !== previousDistance)) {
      const offset = listRef.current.getLayout(anchorIndex).y - anchor.y;
      setCorrection({
        offset: Math.max(0, offset),
        paddingBottom: Math.max(0, height - contentHeight),
      });
      if (offset < 0) recordJump();
      else recordMoves(previousRows, rows[anchorIndex]);
    } else if (topIndex !== -1) {
      recordMoves(previousRows, topRow);
    } else if (anchor) {
      // The card being read has collapsed, which would leave the offset in an unrelated one.
      jumpToRow(anchorIndex);
    } else {
      recordJump();
    }
  }

  function handleLayout() {
    const previousViewport = viewportRef.current;
    updateViewport();
    if (!previousViewport || previousViewport.rows === rows) return;

    const { getRowY, height, contentHeight } = viewportRef.current;
    // A list that has become too short for its offset scrolls back.
    if (previousViewport.offset > Math.max(0, contentHeight - height)) recordJump();
    const openedIndex = findHeaderIndex(rows, openingIdRef.current);
    openingIdRef.current = null;
    if (
      rows[openedIndex]?.isExpanded &&
      getRowY(openedIndex) > height * MAX_OPENED_HEADER_FRACTION
    ) {
      jumpToRow(openedIndex);
    } else {
      holdAnchor(previousViewport);
    }
  }

  useLayoutEffect(() => {
    if (correction) listRef.current.scrollToOffset({ offset: correction.offset, animated: false });
  }, [correction]);

  const scrollToDocument = useEffectEvent((documentId) => {
    touchRef.current = { documentId, touchedAt: Date.now() };
    scrollToIndex(findHeaderIndex(rows, documentId));
  });

  useEffect(() => {
    if (scrollRequest) scrollToDocument(scrollRequest.documentId);
  }, [scrollRequest]);

  return {
    pinnedDocument,
    openDocument,
    jumpKey: useMemo(() => [jumpCount, scrollRequest], [jumpCount, scrollRequest]),
    moveCounts,
    paddingBottom: correction?.paddingBottom ?? 0,
    listProps: { ref: listRef, onScroll: updateViewport, onCommitLayoutEffect: handleLayout },
    jumpToRow,
    getTouchedAt: () => touchRef.current.touchedAt,

    isRowVisible(index) {
      if (!viewportRef.current) return false;
      const { getRowY, height } = measureViewport(listRef.current, rows);
      return (
        getRowY(index) >= 0 && getRowY(index) + listRef.current.getLayout(index).height <= height
      );
    },

    recordTouch(documentId) {
      touchRef.current = { documentId, touchedAt: Date.now() };
      updateViewport();
    },

    recordToggle(documentId) {
      openingIdRef.current = documentId;
    },
  };
}
