import { useMemo } from 'react';
import { RefreshControl, SectionList, StyleSheet } from 'react-native';
import { SectionLabel } from '../../components/SectionLabel.js';
import { SPACING } from '../../constants/layout.js';
import { useTheme } from '../../context/ThemeProvider.js';
import { groupRecords } from '../../domain/versions/recordList.js';
import { RecordRow } from './RecordRow.js';

const SECTION_TITLES = {
  outdated: 'Update available',
  local: 'On this device',
  server: 'Synced with your airline',
  builtIn: 'In this app',
};
const RENDERED_SCREEN_COUNT = 7;

const renderRecord = ({ item, index, section }) => (
  <RecordRow {...item} isFirst={index === 0} isLast={index === section.data.length - 1} />
);

const renderSectionHeader = ({ section }) => (
  <SectionLabel style={styles.sectionLabel}>{SECTION_TITLES[section.key]}</SectionLabel>
);

export function RecordList({ records, header, footer, isRefreshing, onRefresh }) {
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
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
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
  footer: { flexGrow: 1 },
  sectionLabel: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});
