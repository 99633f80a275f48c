import { StyleSheet, View } from 'react-native';
import { TwoColumnBody } from '../../components/ScreenBody.js';
import { TapGuardView } from '../../components/TapGuard.js';
import { SPACING } from '../../constants/layout.js';
import { useIsPortraitTablet } from '../../hooks/useIsTablet.js';

/**
 * The results span a portrait tablet, and stand beside the other cards on a landscape one. Both
 * orientations have the same tree, so turning the tablet keeps an open sheet.
 */
export function DutyLayout({ results, inputs, totals }) {
  const isPortraitTablet = useIsPortraitTablet();
  const columnStyle = [styles.column, isPortraitTablet && styles.half];

  const details = (
    <View style={isPortraitTablet ? styles.row : styles.column}>
      <TapGuardView style={columnStyle}>{inputs}</TapGuardView>
      <TapGuardView style={columnStyle}>{totals}</TapGuardView>
    </View>
  );
  return <TwoColumnBody isStacked={isPortraitTablet} primary={results} secondary={details} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.lg },
  column: { gap: SPACING.md },
  half: { flex: 1 },
});
