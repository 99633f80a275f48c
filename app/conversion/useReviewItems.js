import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { groupDocuments } from '../../domain/conversion/rows.js';
import { groupItems } from '../../domain/lists.js';
import { useToggleList } from '../../hooks/useToggleList.js';
import { listFlagCodes } from './flagTexts.js';

const isFlagged = ({ flags }) => flags.length > 0;

const listFlaggedRows = ({ titleRow, rows }) =>
  titleRow.isOmitted ? [] : [titleRow, ...rows].filter(isFlagged);

/** A title that a new title has replaced has no lines, and is not shown. */
const listShownDocuments = (rows) =>
  groupDocuments(rows)
    .filter((document) => document.rows.length > 0 || !document.titleRow.isOmitted)
    .map((document) => ({ ...document, flaggedRows: listFlaggedRows(document) }));

function listDocumentItems(document, previousDocument, expandedIds) {
  const { titleRow, rows } = document;
  const { id, category, isOmitted } = titleRow;
  const isExpanded = expandedIds.includes(id) && !isOmitted;
  const lineRows = isExpanded ? [...[titleRow].filter(isFlagged), ...rows] : [];
  const startsCategory = category && category !== previousDocument?.titleRow.category;
  return [
    ...(startsCategory ? [{ type: 'category', key: `category ${id}`, category }] : []),
    { type: 'header', key: `header ${id}`, document, isExpanded, isLast: lineRows.length === 0 },
    ...lineRows.map((row) => ({ type: 'line', key: row.id, row, isLast: row === lineRows.at(-1) })),
  ];
}

/** Returns the `items` of the review list, and what expands them and scrolls to their flags. */
export function useReviewItems(rows) {
  const listRef = useRef(null);
  const documents = useMemo(() => listShownDocuments(rows), [rows]);
  const firstChecklist = documents.find((document) =>
    document.rows.some(({ type }) => type === 'step'),
  );
  const [expandedIds, toggleDocument] = useToggleList([
    (firstChecklist ?? documents[0]).titleRow.id,
  ]);
  const [scrollRequest, setScrollRequest] = useState(null);

  const items = useMemo(
    () =>
      documents.flatMap((document, index) =>
        listDocumentItems(document, documents[index - 1], expandedIds),
      ),
    [documents, expandedIds],
  );
  const flaggedRows = documents.flatMap((document) => document.flaggedRows);
  const codesByCode = groupItems(flaggedRows.flatMap(listFlagCodes), (code) => code);

  const scrollToRow = useEffectEvent(async (rowId) => {
    // The line above gives the context.
    const target = { index: items.findIndex(({ key }) => key === rowId) - 1, animated: false };
    await listRef.current.scrollToIndex(target);
    // The first scroll used estimated heights for the lines that were expanded with it.
    await listRef.current?.scrollToIndex(target);
  });
  useEffect(() => {
    if (scrollRequest) scrollToRow(scrollRequest.rowId);
  }, [scrollRequest]);

  function showNextFlag() {
    const laterRows = new Set(
      rows.slice(rows.findIndex(({ id }) => id === scrollRequest?.rowId) + 1),
    );
    const row = flaggedRows.find((flaggedRow) => laterRows.has(flaggedRow)) ?? flaggedRows[0];
    const { titleRow } = documents.find((document) => document.flaggedRows.includes(row));
    if (!expandedIds.includes(titleRow.id)) toggleDocument(titleRow.id);
    setScrollRequest({ rowId: row.id });
  }

  return {
    listRef,
    items,
    documents,
    scrollRequest,
    flaggedCount: flaggedRows.length,
    countFlags: (code) => codesByCode.get(code)?.length ?? 0,
    toggleDocument,
    showNextFlag,
  };
}
