import { StyleSheet, View } from 'react-native';
import { COLUMN_MAX_WIDTH, SPACING } from '../constants/layout.js';

/** The buttons that stay below a screen's scrolling content. */
export function ScreenFooter({ children }) {
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    width: '100%',
    maxWidth: COLUMN_MAX_WIDTH,
    alignSelf: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
