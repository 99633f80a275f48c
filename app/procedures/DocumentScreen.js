import { HighlightContext } from '../../components/document/HighlightContext.js';
import { NoDocumentsView } from '../../components/document/NoDocumentsView.js';
import { QueryFallback } from '../../components/document/QueryFallback.js';
import { SingleDocument } from '../../components/document/SingleDocument.js';
import { HandbookScreen } from '../../components/HandbookScreen.js';
import { CentredColumn } from '../../components/ScreenBody.js';
import { findLinkTarget } from '../../domain/qrh/applicability.js';
import { useCatalog } from '../../hooks/useHandbook.js';
import { useRecordView } from '../../hooks/useRecordView.js';
import { StaleChecksBanner } from '../checklist/StaleChecksBanner.js';

/** The target of a link or search result: the first of `documentIds` that applies to the MSN. */
export function DocumentScreen({ route }) {
  const { documentIds, highlightQuery = '', initialItemId } = route.params;
  const catalogQuery = useCatalog();
  const catalog = catalogQuery.currentData;
  const summary = catalog && findLinkTarget(documentIds, catalog.documents);
  useRecordView(summary?.id);
  // A document that opens at a step has its own header out of view.
  const title = initialItemId || highlightQuery ? summary?.title : summary?.category;

  return (
    <HandbookScreen title={title ?? 'Handbook'}>
      {!catalog && <QueryFallback query={catalogQuery} />}
      {catalog && !summary && <NoDocumentsView title="Not applicable" />}
      {summary && (
        <HighlightContext value={highlightQuery}>
          <CentredColumn>
            <SingleDocument summary={summary} initialItemId={initialItemId} />
            {summary.tab === 'CKL' && <StaleChecksBanner />}
          </CentredColumn>
        </HighlightContext>
      )}
    </HandbookScreen>
  );
}
