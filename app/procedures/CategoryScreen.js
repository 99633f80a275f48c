import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { HandbookScreen } from '../../components/HandbookScreen.js';
import { useCatalog } from '../../hooks/useHandbook.js';
import { ProcedureList } from './ProcedureList.js';
import { ProcedureSyncStatus } from './ProcedureSyncStatus.js';

export function CategoryScreen({ navigation, route }) {
  const { tabId, category } = route.params;
  const summaries = useCatalog().currentData?.documents;
  const isMissing = summaries?.every(
    (summary) => summary.tab !== tabId || summary.category !== category,
  );

  // After a change of aircraft, the tab's categories replace one that no longer exists.
  useFocusEffect(
    useCallback(() => {
      if (isMissing) navigation.goBack();
    }, [isMissing, navigation]),
  );

  return (
    <HandbookScreen title={category} status={<ProcedureSyncStatus tabId={tabId} />}>
      <ProcedureList tabId={tabId} category={category} />
    </HandbookScreen>
  );
}
