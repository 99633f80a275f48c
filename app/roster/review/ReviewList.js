import { ScrollView, SectionList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { CardSegment } from '../../../components/CardSegment.js';
import { Divider } from '../../../components/Divider.js';
import { SectionLabel } from '../../../components/SectionLabel.js';
import { TapGuard, TapGuardView } from '../../../components/TapGuard.js';
import { SPACING } from '../../../constants/layout.js';
import { useTheme } from '../../../context/ThemeProvider.js';
import { useIsTablet } from '../../../hooks/useIsTablet.js';

const SIDEBAR_MIN_WINDOW_WIDTH = 1000;
const RENDERED_SCREEN_COUNT = 3;

/**
 * A virtualised card for each of `sections`, `{ key, data }`, under its key. Its content moves when
 * `headerKey` changes. On a tablet the `header` scrolls by itself in both orientations, so that a
 * rotation does not close its sheets.
 */
export function ReviewList({ header, headerKey, sections, renderRow, keyExtractor }) {
  const { colors } = useTheme();
  const isTablet = useIsTablet();
  const hasSidebar = useWindowDimensions().width >= SIDEBAR_MIN_WINDOW_WIDTH;
  const panelStyle = hasSidebar
    ? styles.sidebar
    : [styles.topPanel, { borderColor: colors.border }];
  const headerColumn = (
    <TapGuardView style={styles.header}>
      <TapGuard changeKey={headerKey}>{header}</TapGuard>
    </TapGuardView>
  );

  return (
    <View style={[styles.fill, hasSidebar && styles.columns]}>
      {isTablet && (
        <ScrollView
          style={sections.length > 0 && panelStyle}
          contentContainerStyle={styles.content}
        >
          {headerColumn}
        </ScrollView>
      )}
      {(sections.length > 0 || !isTablet) && (
        <SectionList
          sections={sections}
          keyExtractor={keyExtractor}
          ListHeaderComponent={isTablet ? null : headerColumn}
          renderSectionHeader={({ section }) => (
            <SectionLabel style={styles.label}>{section.key}</SectionLabel>
          )}
          renderSectionFooter={() => <View style={styles.sectionGap} />}
          renderItem={({ item, index, section }) => (
            <CardSegment isFirst={index === 0} isLast={index === section.data.length - 1}>
              <TapGuard changeKey={`${headerKey} ${index}`}>{renderRow(item, index)}</TapGuard>
            </CardSegment>
          )}
          ItemSeparatorComponent={Divider}
          stickySectionHeadersEnabled={false}
          initialNumToRender={20}
          windowSize={RENDERED_SCREEN_COUNT}
          style={styles.list}
          contentContainerStyle={styles.content}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: 'row' },
  sidebar: { width: '36%', flexGrow: 0, marginRight: -SPACING.lg },
  topPanel: { flexGrow: 0, flexShrink: 1, borderBottomWidth: 1 },
  list: { flex: 1, minHeight: '20%' },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  content: { paddingHorizontal: SPACING.lg },
  label: { marginBottom: SPACING.sm },
  sectionGap: { height: SPACING.lg },
});
