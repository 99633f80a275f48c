import { useSelector } from 'react-redux';
import { formatProcedureProgress } from '../../components/document/formatProcedureProgress.js';
import { HighlightContext } from '../../components/document/HighlightContext.js';
import { NoDocumentsView } from '../../components/document/NoDocumentsView.js';
import { QueryFallback } from '../../components/document/QueryFallback.js';
import { SingleDocument } from '../../components/document/SingleDocument.js';
import { HandbookScreen } from '../../components/HandbookScreen.js';
import { CentredColumn } from '../../components/ScreenBody.js';
import { TONES } from '../../constants/colors.js';
import { isChecklist, isProcedure } from '../../domain/checklist/documentItems.js';
import { findLinkTarget } from '../../domain/qrh/applicability.js';
import { useCatalog } from '../../hooks/useHandbook.js';
import { useRecordView } from '../../hooks/useRecordView.js';
import { selectProgress, selectStartedDocuments } from '../../store/checklist/progressSelectors.js';
import { ChecklistBanners, ProcedureBanners } from '../checklist/SectorBanners.js';
import { ProcedureSyncStatus } from './ProcedureSyncStatus.js';

function selectProgressText(state, documentId) {
  const document = selectStartedDocuments(state).find(({ id }) => id === documentId);
  const progress = document && isProcedure(document) && selectProgress(state, document);
  return progress?.startedAt ? formatProcedureProgress(progress) : undefined;
}

/** The target of a link or search result: the first of `documentIds` that applies to the MSN. */
export function DocumentScreen({ route }) {
  const { documentIds, highlightQuery = '', initialItemId } = route.params;
  const catalogQuery = useCatalog();
  const catalog = catalogQuery.currentData;
  const summary = catalog && findLinkTarget(documentIds, catalog.documents);
  const progressText = useSelector((state) => selectProgressText(state, summary?.id));
  useRecordView(summary?.id);

  if (!summary) {
    return (
      <HandbookScreen title="Handbook">
        {catalog ? (
          <NoDocumentsView title="Not applicable" />
        ) : (
          <QueryFallback query={catalogQuery} />
        )}
      </HandbookScreen>
    );
  }

  // A checklist keeps its own header, which holds its status.
  const titleProps = isChecklist(summary)
    ? { title: summary.category }
    : { title: summary.title, titleColor: TONES[summary.severity]?.color, subtitle: progressText };
  return (
    <HandbookScreen {...titleProps} status={<ProcedureSyncStatus tabId={summary.tab} />}>
      <HighlightContext value={highlightQuery}>
        <CentredColumn>
          <SingleDocument
            summary={summary}
            hasTitle={isChecklist(summary)}
            initialItemId={initialItemId}
          />
          {isChecklist(summary) ? <ChecklistBanners /> : <ProcedureBanners />}
        </CentredColumn>
      </HighlightContext>
    </HandbookScreen>
  );
}
