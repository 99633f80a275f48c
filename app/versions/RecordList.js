import { useMemo } from 'react';
import { RefreshControl, SectionList, StyleSheet } from 'react-native';
import { SectionLabel } from '../../components/SectionLabel.js';
import { SPACING } from '../../constants/layout.js';
import { useTheme } from '../../context/ThemeProvider.js';
import { RecordRow } from './RecordRow.js';

const SECTION_TITLES = { local: 'On this device', server: 'Synced with your airline' };
const RENDERED_SCREEN_COUNT = 7;

function groupRecords(records) {
  return Object.entries(SECTION_TITLES)
    .map(([key, title]) => ({
      key,
      title,
      data: records.filter(({ syncMode }) => syncMode === key),
    }))
    .filter((section) => section.data.length > 0);
}

const renderRecord = ({ item, index, section }) => (
  <RecordRow {...item} isFirst={index === 0} isLast={index === section.data.length - 1} />
);

const renderSectionHeader = ({ section }) => (
  <SectionLabel style={styles.sectionLabel}>{section.title}</SectionLabel>
);

export function RecordList({ records, header, emptyView, isRefreshing, onRefresh }) {
  const { colors } = useTheme();
  const sections = useMemo(() => groupRecords(records), [records]);

  return (
    <SectionList
      aria-label="Version records"
      sections={sections}
      renderItem={renderRecord}
      renderSectionHeader={renderSectionHeader}
      stickySectionHeadersEnabled={false}
      windowSize={RENDERED_SCREEN_COUNT}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyView}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={onRefresh}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surfaceRaised}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  sectionLabel: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});
