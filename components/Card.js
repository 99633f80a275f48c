import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../constants/layout.js';
import { useTheme } from '../context/ThemeProvider.js';

export function Card({ isPadded = true, style, ...viewProps }) {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.cardBorder };
  return (
    <View style={[styles.card, isPadded && styles.padded, colorStyle, style]} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: SPACING.lg, gap: SPACING.sm },
});
