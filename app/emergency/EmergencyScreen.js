import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { NoDocumentsView } from '../../components/document/NoDocumentsView.js';
import { QueryFallback } from '../../components/document/QueryFallback.js';
import { SingleDocument } from '../../components/document/SingleDocument.js';
import { HandbookScreen } from '../../components/HandbookScreen.js';
import { SidebarLayout } from '../../components/Sidebar.js';
import { useIsTablet } from '../../hooks/useIsTablet.js';
import { useRecordView } from '../../hooks/useRecordView.js';
import { selectStartedIds } from '../../store/checklist/checklistSelectors.js';
import {
  selectHandbookKey,
  useGetEmergencyIndexQuery,
  usePrefetch,
} from '../../store/handbook/handbookApi.js';
import { ProcedureBanners } from '../checklist/SectorBanners.js';
import { ProcedureSyncStatus } from '../procedures/ProcedureSyncStatus.js';
import { EmergencySelector } from './EmergencySelector.js';
import { useEvacuationShortcut } from './useEvacuationShortcut.js';

const MISSING_PROCEDURE_TITLES = {
  evacuation: 'No evacuation procedure',
  emergencyLanding: 'No emergency landing procedure',
};

/** Selects EVAC, or the first emergency procedure of a handbook that has none. */
function getDefaultSelection(summaries = []) {
  const hasEvacuation = summaries.some(({ emergencyType }) => emergencyType === 'evacuation');
  if (hasEvacuation || summaries.length === 0) return { emergencyType: 'evacuation' };
  const [{ id, emergencyType }] = summaries;
  return emergencyType ? { emergencyType } : { documentId: id };
}

function EmergencyProcedures({ isFromTabPress }) {
  const { width, height } = useWindowDimensions();
  const isTablet = useIsTablet();
  const handbookKey = useSelector(selectHandbookKey);
  const indexQuery = useGetEmergencyIndexQuery(handbookKey);
  const prefetchDocument = usePrefetch('getDocument');
  const [chosenSelection, setSelection] = useState(null);

  const summaries = indexQuery.currentData;
  const selection = chosenSelection ?? getDefaultSelection(summaries);
  const openSummary = summaries?.find(
    ({ id, emergencyType }) =>
      id === selection.documentId || emergencyType === selection.emergencyType,
  );
  const isStarted = useSelector((state) => selectStartedIds(state).includes(openSummary?.id));
  // EVAC also shows at launch, and must not then read to the other pilot as a call to evacuate.
  const isChosen = isFromTabPress || chosenSelection !== null || isStarted;
  useEvacuationShortcut(openSummary);
  useRecordView(selection.documentId);

  useEffect(() => {
    summaries
      ?.filter((summary) => summary.emergencyType)
      .forEach(({ fileName }) => prefetchDocument({ ...handbookKey, fileName }));
  }, [handbookKey, prefetchDocument, summaries]);

  if (!summaries) return <QueryFallback query={indexQuery} />;
  const hasOtherProcedures = summaries.some(({ emergencyType }) => !emergencyType);
  // Above the procedure, the selector would leave a phone in landscape only two steps.
  const hasSidebar = width > height || (isTablet && hasOtherProcedures);
  const selector = (
    <EmergencySelector
      isSidebar={hasSidebar}
      summaries={summaries}
      selection={selection}
      // The second tap of a double tap on the tab cannot land here.
      hasTapGuard={!isFromTabPress}
      onSelect={setSelection}
    />
  );
  return (
    <SidebarLayout sidebar={hasSidebar && selector}>
      {!hasSidebar && selector}
      {openSummary ? (
        <SingleDocument summary={openSummary} isAnnounced={isChosen} />
      ) : (
        <NoDocumentsView title={MISSING_PROCEDURE_TITLES[selection.emergencyType]} />
      )}
      <ProcedureBanners />
    </SidebarLayout>
  );
}

export function EmergencyScreen({ route }) {
  return (
    <HandbookScreen title="Emergency" status={<ProcedureSyncStatus tabId="EMR" />}>
      <EmergencyProcedures isFromTabPress={Boolean(route.params.isFromTabPress)} />
    </HandbookScreen>
  );
}
