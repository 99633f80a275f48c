import { useContext, useState } from 'react';
import { findBestMatch } from '../../domain/qrh/searchExcerpt.js';
import { HighlightContext } from './HighlightContext.js';

// The row above a match often holds its condition or caution. A table or image would fill the screen.
const TALL_BLOCK_TYPES = ['tablePage', 'image'];

function findMatchRowIndex(rows, query) {
  const blocks = rows.map((row) => row.block ?? {});
  const index = findBestMatch(blocks, query)?.blockIndex;
  if (!index) return undefined;
  const hasTallBlock = [blocks[index - 1], blocks[index]].some(({ type }) =>
    TALL_BLOCK_TYPES.includes(type),
  );
  return hasTallBlock ? index : index - 1;
}

/** Returns the index in `rows` at which a search result opens, or undefined without a search. */
export function useMatchRowIndex(rows) {
  const query = useContext(HighlightContext);
  const [rowIndex] = useState(() => findMatchRowIndex(rows, query));
  return rowIndex;
}
