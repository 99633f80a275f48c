import { Animated, StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/layout.js';
import { useTheme } from '../../../context/ThemeProvider.js';
import { InlineContent } from '../InlineContent.js';

export const CELL_PADDING = SPACING.sm;

/** `columnEdges` holds the x of each column boundary. With `scrollX` the first column stays in view. */
export function TableRow({ row, isFirst, columnEdges, scrollX }) {
  const { colors } = useTheme();
  const backgroundColor = row.header ? colors.surfaceRaised : colors.surface;
  const textProps = row.header ? { weight: 'medium', color: 'textSecondary' } : {};

  function renderCell({ content, columnIndex, colspan, isContinuation }, index) {
    const isPinned = Boolean(scrollX) && columnIndex === 0 && colspan === 1;
    const Cell = isPinned ? Animated.View : View;
    const cellStyle = {
      width: columnEdges[columnIndex + colspan] - columnEdges[columnIndex],
      borderColor: colors.border,
      borderRightWidth: index === row.cells.length - 1 ? 0 : 1,
      borderTopWidth: isFirst || isContinuation ? 0 : 1,
    };
    const pinnedStyle = isPinned && {
      zIndex: 1,
      backgroundColor,
      borderRightColor: colors.dotLeader,
      transform: [{ translateX: scrollX }],
    };

    return (
      <Cell key={columnIndex} style={[styles.cell, cellStyle, pinnedStyle]}>
        <InlineContent content={content} variant="caption" {...textProps} />
      </Cell>
    );
  }

  return <View style={[styles.row, { backgroundColor }]}>{row.cells.map(renderCell)}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { padding: CELL_PADDING },
});
