import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { SectionStatus } from '../../components/document/checklist/SectionStatus.js';
import { DocumentList } from '../../components/document/DocumentList.js';
import { NoDocumentsView } from '../../components/document/NoDocumentsView.js';
import { QueryFallback } from '../../components/document/QueryFallback.js';
import { SidebarCard, SidebarLayout, SidebarRow } from '../../components/Sidebar.js';
import { TapGuardView } from '../../components/TapGuard.js';
import { useTabDocuments } from '../../hooks/useHandbook.js';
import { useIsTablet } from '../../hooks/useIsTablet.js';
import { selectExpandedIds } from '../../store/checklist/checklistSelectors.js';
import { setSectionExpanded } from '../../store/checklist/checklistThunks.js';

export function ChecklistSections({ banners }) {
  const dispatch = useDispatch();
  const isTablet = useIsTablet();
  const query = useTabDocuments('CKL');
  const [scrollRequest, setScrollRequest] = useState(null);

  const sections = query.currentData;
  const expandedIds = useSelector(
    (state) => selectExpandedIds(state, sections ?? []),
    shallowEqual,
  );

  if (!sections) return <QueryFallback query={query} />;
  if (sections.length === 0) return <NoDocumentsView title="No checklists" />;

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
          trailing={<SectionStatus section={section} />}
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
        onToggleDocument={(id) => dispatch(setSectionExpanded(id, !expandedIds.includes(id)))}
        onContinue={continueToSection}
        scrollRequest={scrollRequest}
      />
      {/* Below the list, a banner that appears or closes moves no row. */}
      <ScrollView style={styles.banners}>
        <TapGuardView>{banners}</TapGuardView>
      </ScrollView>
    </SidebarLayout>
  );
}

const styles = StyleSheet.create({
  banners: { flexGrow: 0, maxHeight: '45%' },
});
