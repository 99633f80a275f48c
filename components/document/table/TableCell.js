import { Animated, StyleSheet, View } from 'react-native';
import { useTheme } from '../../../context/ThemeProvider.js';
import { CELL_PADDING, positionCell } from '../../../domain/documentLayout/fitTable.js';
import { Touchable } from '../../Touchable.js';
import { InlineContent } from '../InlineContent.js';

// A scroll view rests on whole pixels, up to this far from a snap offset.
const SNAP_TOLERANCE = 1.5;

// The text is gone before an edge of the viewport has crossed its padding, so that the remainder
// of 1,570 can never be read as 570.
function createScrollingStyle({ minOffset, maxOffset, shiftOffset, maxShift }, scrollX) {
  const opacity = scrollX.interpolate({
    inputRange: [
      minOffset - CELL_PADDING,
      minOffset - SNAP_TOLERANCE,
      maxOffset + SNAP_TOLERANCE,
      maxOffset + CELL_PADDING,
    ],
    outputRange: [0, 1, 1, 0],
    extrapolate: 'clamp',
  });
  if (maxShift < 1) return { opacity };
  const translateX = scrollX.interpolate({
    inputRange: [shiftOffset, shiftOffset + maxShift],
    outputRange: [0, maxShift],
    extrapolate: 'clamp',
  });
  return { opacity, transform: [{ translateX }] };
}

/** `layout` is the result of fitTable, and `scrollX` the Animated.Value of the scroll offset. */
export function TableCell({ cell, isHeader, hasTopBorder, layout, scrollX, onPress }) {
  const { colors } = useTheme();
  const position = positionCell(cell, layout);
  const { isPinned, width, textWidth } = position;
  const isScrolling = !isPinned && layout.snapOffsets.length > 1;
  const endIndex = cell.columnIndex + cell.colspan;

  const cellStyle = {
    width,
    backgroundColor: isHeader ? colors.surfaceRaised : colors.surface,
    borderColor: colors.border,
    borderTopWidth: hasTopBorder ? 1 : 0,
    borderRightWidth: endIndex === layout.columnEdges.length - 1 ? 0 : 1,
    borderRightColor: endIndex === layout.pinnedCount ? colors.dotLeader : colors.border,
  };
  const pinnedStyle = isPinned && {
    width: textWidth,
    marginRight: width - textWidth,
    zIndex: 1,
    transform: [{ translateX: scrollX }],
  };
  const text = !cell.isContinuation && (
    <InlineContent
      content={cell.content}
      variant="caption"
      allowFontScaling={false}
      maxFontSizeMultiplier={1}
      weight={isHeader ? 'medium' : undefined}
      color={isHeader ? 'textSecondary' : undefined}
    />
  );
  const PlainCell = isPinned ? Animated.View : View;
  const Cell = onPress ? Touchable : PlainCell;

  return (
    <Cell onPress={onPress} style={[cellStyle, pinnedStyle, !isScrolling && styles.text]}>
      {isScrolling ? (
        <Animated.View
          style={[styles.text, { width: textWidth - 1 }, createScrollingStyle(position, scrollX)]}
        >
          {text}
        </Animated.View>
      ) : (
        text
      )}
    </Cell>
  );
}

const styles = StyleSheet.create({
  text: { padding: CELL_PADDING },
});
