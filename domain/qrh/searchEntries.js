import { flattenBlocks, listEcamTexts, listTextLines } from './documentContent.js';
import { normalizeText } from './searchText.js';

/** The title is included, so that a query may mix title and body words. */
export const createSearchBody = (document) =>
  normalizeText([document.title, ...listTextLines(document)].join(' '));

/**
 * Returns what is stored at import to search `document` without loading it. An entry that
 * `variesByMsn` holds the blocks of all aircraft, so it is created again for the selected one.
 */
export function createSearchEntry(document) {
  const blocks = flattenBlocks(document.blocks);
  return {
    id: document.id,
    applicableMsns: document.applicableMsns,
    variesByMsn: blocks.some((block) => block.applicableMsns),
    hasMemoryItems: blocks.some((block) => block.memory),
    title: document.title,
    category: document.category,
    ecam: listEcamTexts(document).join('\n'),
    body: `${createSearchBody(document)} ${normalizeText(document.category ?? '')}`,
  };
}
