import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { NoDocumentsView } from '../../components/document/NoDocumentsView.js';
import { QueryFallback } from '../../components/document/QueryFallback.js';
import { SingleDocument } from '../../components/document/SingleDocument.js';
import { HandbookScreen } from '../../components/HandbookScreen.js';
import { SidebarLayout } from '../../components/Sidebar.js';
import { useIsTablet } from '../../hooks/useIsTablet.js';
import { useRecordView } from '../../hooks/useRecordView.js';
import {
  selectHandbookKey,
  useGetEmergencyIndexQuery,
  usePrefetch,
} from '../../store/handbook/handbookApi.js';
import { EmergencySelector } from './EmergencySelector.js';
import { ResumeStrip } from './ResumeStrip.js';
import { useEvacuationShortcut } from './useEvacuationShortcut.js';

const MISSING_PROCEDURE_TITLES = {
  evacuation: 'No evacuation procedure',
  emergencyLanding: 'No emergency landing procedure',
};

function EmergencyProcedures({ interruptedDocumentId }) {
  const isTablet = useIsTablet();
  const handbookKey = useSelector(selectHandbookKey);
  const indexQuery = useGetEmergencyIndexQuery(handbookKey);
  const prefetchDocument = usePrefetch('getDocument');
  const [selection, setSelection] = useState({ emergencyType: 'evacuation' });

  const summaries = indexQuery.currentData;
  const openSummary = summaries?.find(
    ({ id, emergencyType }) =>
      id === selection.documentId || emergencyType === selection.emergencyType,
  );
  useEvacuationShortcut(openSummary);
  useRecordView(selection.documentId);

  useEffect(() => {
    summaries
      ?.filter((summary) => summary.emergencyType)
      .forEach(({ fileName }) => prefetchDocument({ ...handbookKey, fileName }));
  }, [handbookKey, prefetchDocument, summaries]);

  if (!summaries) return <QueryFallback query={indexQuery} />;
  const selector = (
    <EmergencySelector summaries={summaries} selection={selection} onSelect={setSelection} />
  );
  return (
    <SidebarLayout sidebar={isTablet && selector}>
      {!isTablet && selector}
      {openSummary ? (
        <SingleDocument summary={openSummary} />
      ) : (
        <NoDocumentsView title={MISSING_PROCEDURE_TITLES[selection.emergencyType]} />
      )}
      {interruptedDocumentId && interruptedDocumentId !== openSummary?.id && (
        <ResumeStrip documentId={interruptedDocumentId} />
      )}
    </SidebarLayout>
  );
}

export function EmergencyScreen({ route }) {
  return (
    <HandbookScreen title="Emergency">
      <EmergencyProcedures interruptedDocumentId={route.params?.interruptedDocumentId} />
    </HandbookScreen>
  );
}
