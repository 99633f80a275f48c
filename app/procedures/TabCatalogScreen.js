import { NoDocumentsView } from '../../components/document/NoDocumentsView.js';
import { QueryFallback } from '../../components/document/QueryFallback.js';
import { HandbookScreen } from '../../components/HandbookScreen.js';
import { useCatalog } from '../../hooks/useHandbook.js';
import { useTabs } from '../../hooks/useTabs.js';
import { ProcedureSyncStatus } from './ProcedureSyncStatus.js';

/** Loads the summaries of a tab's applicable documents and passes them to `contentComponent`. */
export function TabCatalogScreen({ tabId, contentComponent: Content }) {
  const tab = useTabs().allTabs.find(({ id }) => id === tabId);
  const catalogQuery = useCatalog();
  const summaries = catalogQuery.currentData?.documents.filter((summary) => summary.tab === tabId);

  return (
    <HandbookScreen title={tab?.title} status={<ProcedureSyncStatus tabId={tabId} />}>
      {!summaries && <QueryFallback query={catalogQuery} />}
      {summaries?.length === 0 && <NoDocumentsView />}
      {summaries?.length > 0 && <Content tabId={tabId} summaries={summaries} />}
    </HandbookScreen>
  );
}
