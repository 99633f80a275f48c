import { useStore } from 'react-redux';
import { DocumentList } from '../../components/document/DocumentList.js';
import { NoDocumentsView } from '../../components/document/NoDocumentsView.js';
import { QueryFallback } from '../../components/document/QueryFallback.js';
import { useTabDocuments } from '../../hooks/useHandbook.js';
import { useRecordView } from '../../hooks/useRecordView.js';
import { useToggleList } from '../../hooks/useToggleList.js';
import { selectUnfinishedProcedures } from '../../store/checklist/progressSelectors.js';
import { ProcedureBanners } from '../checklist/SectorBanners.js';

function CollapsibleDocuments({ documents }) {
  const store = useStore();
  const isInitiallyExpanded = ({ id }) =>
    documents.length === 1 ||
    selectUnfinishedProcedures(store.getState()).some((procedure) => procedure.id === id);
  const [expandedIds, toggleDocument] = useToggleList(() =>
    documents.filter(isInitiallyExpanded).map(({ id }) => id),
  );
  useRecordView(expandedIds.at(-1));
  return (
    <>
      <DocumentList
        documents={documents}
        expandedIds={expandedIds}
        onToggleDocument={toggleDocument}
      />
      <ProcedureBanners />
    </>
  );
}

/** The documents of a tab, or of one of its categories, each collapsing on its own. */
export function ProcedureList({ tabId, category }) {
  const query = useTabDocuments(tabId, category);
  const documents = query.currentData;

  if (!documents) return <QueryFallback query={query} />;
  if (documents.length === 0) return <NoDocumentsView />;
  return <CollapsibleDocuments key={category} documents={documents} />;
}
