import { Animated, StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeProvider.js';

/** Marks the left edge of its parent as changed. With `scrollX` it stays in view in a table. */
export function RevisionBar({ scrollX = 0 }) {
  const { colors } = useTheme();
  const barStyle = { backgroundColor: colors.text, transform: [{ translateX: scrollX }] };
  return <Animated.View accessible aria-label="Revised" style={[styles.bar, barStyle]} />;
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    zIndex: 2,
    width: 3,
    pointerEvents: 'none',
  },
});
