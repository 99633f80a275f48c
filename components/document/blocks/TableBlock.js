import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../../constants/layout.js';
import { useTheme } from '../../../context/ThemeProvider.js';
import { AppText } from '../../AppText.js';
import { Icon } from '../../Icon.js';
import { useCaptionScale } from '../useCaptionScale.js';
import { CELL_PADDING, TableRow } from './TableRow.js';

// Just over a Rubik digit at the caption size, so that a figure never breaks across lines.
const CHARACTER_WIDTH = 9.2;
const MAX_PINNED_WIDTH_SHARE = 0.45;
const FADE_WIDTH = 40;

function calculateColumnEdges(columns, availableWidth, scale) {
  const getMinWidth = (column) => column.minWidth * CHARACTER_WIDTH * scale + 2 * CELL_PADDING;
  const sumColumns = (getValue) => columns.reduce((total, column) => total + getValue(column), 0);
  const spareWidth = Math.max(0, availableWidth - sumColumns(getMinWidth));
  const growthFactor = spareWidth / sumColumns((column) => column.preferredWidth);

  const edges = [0];
  for (const column of columns) {
    edges.push(edges.at(-1) + getMinWidth(column) + column.preferredWidth * growthFactor);
  }
  return edges;
}

export function TableBlock({ block }) {
  const { colors } = useTheme();
  const scale = useCaptionScale();
  const [availableWidth, setAvailableWidth] = useState(0);
  const [scrollX] = useState(() => new Animated.Value(0));

  const columnEdges = calculateColumnEdges(block.columns, availableWidth, scale);
  const maxScrollX = columnEdges.at(-1) - availableWidth;
  const isScrollable = availableWidth > 0 && maxScrollX > 1;
  const pinsFirstColumn = isScrollable && columnEdges[1] < availableWidth * MAX_PINNED_WIDTH_SHARE;
  // The fade keeps a figure that the edge cuts from being read as complete.
  const fadeOpacity = scrollX.interpolate({
    inputRange: [maxScrollX - CELL_PADDING, maxScrollX],
    outputRange: [1, 0],
    extrapolate: 'clamp',
  });

  return (
    <View style={styles.table}>
      {block.title && (
        <AppText variant="caption" weight="medium">
          {block.title}
        </AppText>
      )}
      <View style={[styles.frame, { borderColor: colors.border }]}>
        <Animated.ScrollView
          horizontal
          persistentScrollbar
          bounces={false}
          scrollEventThrottle={1}
          onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
            useNativeDriver: true,
          })}
          onLayout={(event) => setAvailableWidth(event.nativeEvent.layout.width)}
        >
          <View>
            {block.rows.map((row, index) => (
              <TableRow
                key={index}
                row={row}
                isFirst={index === 0}
                columnEdges={columnEdges}
                scrollX={pinsFirstColumn && scrollX}
              />
            ))}
          </View>
        </Animated.ScrollView>
        {isScrollable && (
          <Animated.View style={[styles.fade, { opacity: fadeOpacity }]}>
            <LinearGradient
              colors={[`${colors.surface}00`, colors.surface]}
              start={[0, 0]}
              end={[1, 0]}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        )}
      </View>
      {isScrollable && (
        <View style={styles.scrollHint}>
          <AppText variant="small" color="primary" style={styles.scrollHintText}>
            Scroll sideways for more
          </AppText>
          <Icon name="swap-horizontal" size={16} color="primary" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: 6, paddingVertical: SPACING.sm },
  frame: { borderWidth: 1, borderRadius: RADIUS.control, overflow: 'hidden' },
  fade: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: FADE_WIDTH,
    pointerEvents: 'none',
  },
  scrollHint: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
  scrollHintText: { flexShrink: 1 },
});
