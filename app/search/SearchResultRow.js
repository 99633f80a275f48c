import { useMemo } from 'react';
import { AppText } from '../../components/AppText.js';
import { HighlightedText } from '../../components/document/HighlightedText.js';
import { flattenBlocks } from '../../domain/qrh/documentContent.js';
import { createExcerpt, findBestMatch } from '../../domain/qrh/searchExcerpt.js';
import { useDocument } from '../../hooks/useHandbook.js';
import { DocumentRow } from './DocumentRow.js';

function findMatchingLine(document, matchType, query) {
  const blocks = flattenBlocks(document.blocks);
  if (matchType === 'body') return findBestMatch(blocks, query)?.line;
  // After a typo, no reference holds the query as it was typed.
  const ecamBlocks = blocks.filter(({ type }) => type === 'ecamRef');
  return findBestMatch(ecamBlocks, query)?.line ?? ecamBlocks[0].text;
}

function RowWithExcerpt({ summary, matchType, query, children }) {
  const { currentData: document } = useDocument(summary.fileName);
  const line = useMemo(
    () => document && findMatchingLine(document, matchType, query),
    [document, matchType, query],
  );

  return (
    <DocumentRow summary={summary} highlightQuery={matchType === 'body' ? query : line}>
      {line && (
        <AppText variant="caption">
          <HighlightedText text={createExcerpt(line, query)} />
        </AppText>
      )}
      {children}
    </DocumentRow>
  );
}

/** `result` is one of searchDocuments. */
export function SearchResultRow({ summary, result: { matchType, missingTerm }, query }) {
  const Row = ['ecam', 'body'].includes(matchType) ? RowWithExcerpt : DocumentRow;
  return (
    <Row summary={summary} matchType={matchType} query={query}>
      {missingTerm && (
        <AppText variant="caption" color="textSecondary">
          Found without “{missingTerm}”
        </AppText>
      )}
    </Row>
  );
}
