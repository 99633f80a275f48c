import { useMemo } from 'react';
import { useDocument } from '../../hooks/useHandbook.js';
import { ErrorBoundary } from '../ErrorBoundary.js';
import { DocumentList } from './DocumentList.js';
import { QueryFallback } from './QueryFallback.js';

/** Loads and shows the document of a catalog `summary`, always expanded. */
export function SingleDocument({ summary, hasTitle, isAnnounced, initialItemId }) {
  const query = useDocument(summary.fileName);
  const document = query.currentData;
  const listProps = useMemo(
    () => document && { documents: [document], expandedIds: [document.id] },
    [document],
  );

  if (!document) return <QueryFallback query={query} />;
  // The key makes each document start at its first step.
  return (
    <ErrorBoundary key={document.id}>
      <DocumentList
        hasTitles={hasTitle}
        isAnnounced={isAnnounced}
        initialItemId={initialItemId}
        {...listProps}
      />
    </ErrorBoundary>
  );
}
