import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { COLUMN_MAX_WIDTH, SPACING } from '../constants/layout.js';
import { TABLET_TEXT_SCALE } from '../constants/typography.js';
import { TextScaleContext } from '../context/TextScaleContext.js';
import { useIsTablet } from '../hooks/useIsTablet.js';
import { TapGuardView } from './TapGuard.js';

// Below this window width, each of two columns is no wider than a phone.
const LARGE_TEXT_MIN_WIDTH = 1000;

/** A scrolling column of cards, centred when the screen is wider than one column. */
export function ScreenBody({ children, ...scrollViewProps }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, styles.singleColumn]}
      {...scrollViewProps}
    >
      <TapGuardView style={styles.column}>{children}</TapGuardView>
    </ScrollView>
  );
}

/** The same column for content that scrolls by itself, such as a virtualised list. */
export function CentredColumn({ children }) {
  return <View style={[styles.singleColumn, styles.fill]}>{children}</View>;
}

/**
 * `primary` beside `secondary` on a tablet, and above it on a phone or with `isStacked`. `header`
 * spans both.
 */
export function TwoColumnBody({ header, primary, secondary, isStacked, ...scrollViewProps }) {
  const hasColumns = useIsTablet() && !isStacked;
  const textScale = useWindowDimensions().width >= LARGE_TEXT_MIN_WIDTH ? TABLET_TEXT_SCALE : 1;
  const columnStyle = [styles.column, hasColumns && styles.fill];
  const columns = (
    <TapGuardView style={hasColumns ? styles.twoColumns : styles.column}>
      <TapGuardView style={columnStyle}>{primary}</TapGuardView>
      <TapGuardView style={columnStyle}>{secondary}</TapGuardView>
    </TapGuardView>
  );

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...scrollViewProps}
    >
      <TextScaleContext value={textScale}>
        {header ? (
          <TapGuardView style={styles.column}>
            {header}
            {columns}
          </TapGuardView>
        ) : (
          columns
        )}
      </TextScaleContext>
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
