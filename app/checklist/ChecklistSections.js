import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { ProgressStatus } from '../../components/document/checklist/ProgressStatus.js';
import { DocumentList } from '../../components/document/DocumentList.js';
import { NoDocumentsView } from '../../components/document/NoDocumentsView.js';
import { QueryFallback } from '../../components/document/QueryFallback.js';
import { SidebarCard, SidebarLayout, SidebarRow } from '../../components/Sidebar.js';
import { useTabDocuments } from '../../hooks/useHandbook.js';
import { useIsTablet } from '../../hooks/useIsTablet.js';
import {
  requestSectionExpanded,
  setSectionExpanded,
} from '../../store/checklist/checklistThunks.js';
import { selectExpandedIds } from '../../store/checklist/progressSelectors.js';
import { ReopenedStrip } from './ReopenedStrip.js';
import { ChecklistBanners } from './SectorBanners.js';

function SectionList({ sections }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const expandedIds = useSelector((state) => selectExpandedIds(state, sections), shallowEqual);
  const [scrollRequest, setScrollRequest] = useState(null);

  function openSection(section) {
    dispatch(setSectionExpanded(section.id, true));
    setScrollRequest({ documentId: section.id });
  }

  function continueToSection(completedSection, nextSection) {
    dispatch(setSectionExpanded(completedSection.id, false));
    openSection(nextSection);
  }

  const sidebar = (
    <SidebarCard>
      {sections.map((section) => (
        <SidebarRow
          key={section.id}
          title={section.title}
          trailing={<ProgressStatus document={section} />}
          isSelected={expandedIds.includes(section.id)}
          onPress={() => openSection(section)}
        />
      ))}
    </SidebarCard>
  );

  return (
    <SidebarLayout sidebar={isTablet && sidebar}>
      <DocumentList
        documents={sections}
        expandedIds={expandedIds}
        onToggleDocument={(id) => dispatch(requestSectionExpanded(id, !expandedIds.includes(id)))}
        onContinue={continueToSection}
        scrollRequest={scrollRequest}
        followsChecklist
        footer={
          <Button
            label="Sector log"
            icon="time-outline"
            variant="plain"
            onPress={() => navigation.navigate('SectorLog')}
          />
        }
      />
      <ChecklistBanners />
      {sections.map((section) => (
        <ReopenedStrip key={section.id} checklist={section} onPress={() => openSection(section)} />
      ))}
    </SidebarLayout>
  );
}

export function ChecklistSections() {
  const query = useTabDocuments('CKL');
  const sections = query.currentData;
  if (!sections) return <QueryFallback query={query} />;
  if (sections.length === 0) return <NoDocumentsView title="No checklists" />;
  return <SectionList sections={sections} />;
}
