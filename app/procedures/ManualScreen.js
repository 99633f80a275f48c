import { useState } from 'react';
import { SeverityIcon } from '../../components/document/SeverityIcon.js';
import { SingleDocument } from '../../components/document/SingleDocument.js';
import { SidebarCard, SidebarLayout, SidebarRow } from '../../components/Sidebar.js';
import { useIsTablet } from '../../hooks/useIsTablet.js';
import { ProcedureList } from './ProcedureList.js';
import { TabCatalogScreen } from './TabCatalogScreen.js';

function ManualBrowser({ tabId, summaries }) {
  const [selectedSummary, setSelectedSummary] = useState(summaries[0]);
  if (!useIsTablet()) return <ProcedureList tabId={tabId} />;

  const sidebar = (
    <SidebarCard>
      {summaries.map((summary) => (
        <SidebarRow
          key={summary.id}
          leading={<SeverityIcon severity={summary.severity} />}
          title={summary.title}
          subtitle={summary.category}
          isSelected={summary.id === selectedSummary.id}
          onPress={() => setSelectedSummary(summary)}
        />
      ))}
    </SidebarCard>
  );
  return (
    <SidebarLayout sidebar={sidebar}>
      <SingleDocument summary={selectedSummary} />
    </SidebarLayout>
  );
}

/** SOP and OEB: long documents that are read one at a time. */
export function ManualScreen({ route }) {
  return <TabCatalogScreen tabId={route.params.tabId} contentComponent={ManualBrowser} />;
}
