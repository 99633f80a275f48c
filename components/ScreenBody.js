import { ScrollView, StyleSheet, View } from 'react-native';
import { COLUMN_MAX_WIDTH, SPACING } from '../constants/layout.js';
import { useIsPortraitTablet, useIsTablet } from '../hooks/useIsTablet.js';
import { TapGuardView } from './TapGuard.js';
import { TextScale } from './TextScale.js';

/** A scrolling column of cards, centred when the screen is wider than one column. */
export function ScreenBody({ children, ...scrollViewProps }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, styles.singleColumn]}
      {...scrollViewProps}
    >
      <TapGuardView style={styles.column}>
        <TextScale span="full">{children}</TextScale>
      </TapGuardView>
    </ScrollView>
  );
}

/** The same column for content that scrolls by itself, such as a virtualised list. */
export function CentredColumn({ children }) {
  return (
    <View style={[styles.singleColumn, styles.fill]}>
      <TextScale span="full">{children}</TextScale>
    </View>
  );
}

/**
 * `primary` beside `secondary` with `isSideBySide`, and otherwise above it. Both arrangements have
 * the same tree, so a rotation keeps typed input and open sheets.
 */
export function ColumnPair({ primary, secondary, isSideBySide }) {
  const columnStyle = [styles.column, isSideBySide && styles.fill];

  return (
    <TextScale span={isSideBySide ? 'half' : 'full'}>
      <TapGuardView style={isSideBySide ? styles.twoColumns : styles.column}>
        <TapGuardView style={columnStyle}>{primary}</TapGuardView>
        <TapGuardView style={columnStyle}>{secondary}</TapGuardView>
      </TapGuardView>
    </TextScale>
  );
}

/**
 * `primary` beside `secondary` on a landscape tablet, and above it elsewhere. `header` spans both.
 * `hasPortraitColumns` keeps the columns on a portrait tablet, below a result in `header`.
 */
export function TwoColumnBody({
  header,
  primary,
  secondary,
  hasPortraitColumns = false,
  ...scrollViewProps
}) {
  const isTablet = useIsTablet();
  const isSideBySide = useIsPortraitTablet() ? hasPortraitColumns : isTablet;
  const columns = (
    <ColumnPair primary={primary} secondary={secondary} isSideBySide={isSideBySide} />
  );

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...scrollViewProps}
    >
      {header ? (
        <TapGuardView style={styles.column}>
          <TextScale span="full">{header}</TextScale>
          {columns}
        </TapGuardView>
      ) : (
        columns
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  singleColumn: { width: '100%', maxWidth: COLUMN_MAX_WIDTH, alignSelf: 'center' },
  twoColumns: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.lg },
  column: { gap: SPACING.md },
  fill: { flex: 1 },
});
