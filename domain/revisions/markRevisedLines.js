import { filterDocumentByMsn, isApplicable } from '../qrh/applicability.js';
import { compareLines } from './compareLines.js';
import { listDocumentLines } from './documentLines.js';

const CHILD_KEYS = ['blocks', 'items', 'rows'];

const listLines = (document) => listDocumentLines(document, { includesMsns: false });

function markNode(node, revisedNodes) {
  const markedNode = revisedNodes.has(node) ? { ...node, isRevised: true } : node;
  const childKey = CHILD_KEYS.find((key) => node[key]);
  if (!childKey) return markedNode;
  return {
    ...markedNode,
    [childKey]: node[childKey].map((child) => markNode(child, revisedNodes)),
  };
}

/**
 * Returns `document` as `msn` sees it, with `isRevised` on each block and table row that is new,
 * changed or moved since `previousDocument`, or that follows a removed one. Both documents have
 * `imageHashes`; `previousDocument` is null for a new document.
 */
export function markRevisedLines(document, previousDocument, msn) {
  const filteredDocument = filterDocumentByMsn(document, msn);
  const lines = listLines(filteredDocument);
  const wasApplicable = previousDocument && isApplicable(previousDocument.applicableMsns, msn);
  const previousLines = wasApplicable ? listLines(filterDocumentByMsn(previousDocument, msn)) : [];

  const revisedNodes = compareLines(previousLines, lines).map(({ type, index }) => {
    // A list and a table start with a line that need not show.
    const skipsLine = type === 'removed' && ['list', 'table'].includes(lines[index]?.kind);
    return (lines[skipsLine ? index + 1 : index] ?? lines.at(-1)).source;
  });
  return markNode(filteredDocument, new Set(revisedNodes));
}
