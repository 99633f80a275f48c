import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../constants/layout.js';
import { useTheme } from '../context/ThemeProvider.js';

/** One row of a card whose rows are separate items of a virtualised list. */
export function CardSegment({ isFirst, isLast, style, children }) {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.cardBorder };
  return (
    <View
      style={[styles.segment, isFirst && styles.first, isLast && styles.last, colorStyle, style]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden' },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});
