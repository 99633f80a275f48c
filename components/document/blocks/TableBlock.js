import { useContext, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADIUS, SPACING } from '../../../constants/layout.js';
import { TextScaleContext } from '../../../context/TextScaleContext.js';
import { useTheme } from '../../../context/ThemeProvider.js';
import { AppText } from '../../AppText.js';
import { Icon } from '../../Icon.js';
import { InlineContent } from '../InlineContent.js';

// A Rubik capital at the caption size, so that a word or figure never breaks across lines.
const CHARACTER_WIDTH = 9.6;
const CELL_PADDING = SPACING.sm;

const sumValues = (values) => values.reduce((total, value) => total + value, 0);

function calculateColumnWidths(columns, availableWidth, scale) {
  const minWidths = columns.map(
    (column) => column.minWidth * CHARACTER_WIDTH * scale + 2 * CELL_PADDING,
  );
  const spareWidth = Math.max(0, availableWidth - sumValues(minWidths));
  const totalPreferredWidth = sumValues(columns.map((column) => column.preferredWidth));
  return columns.map(
    (column, index) =>
      minWidths[index] + (spareWidth * column.preferredWidth) / totalPreferredWidth,
  );
}

function TableRow({ row, isFirst, columnWidths }) {
  const { colors } = useTheme();
  const getCellStyle = ({ columnIndex, colspan, isContinuation }) => ({
    width: sumValues(columnWidths.slice(columnIndex, columnIndex + colspan)),
    borderColor: colors.border,
    borderLeftWidth: columnIndex === 0 ? 0 : 1,
    borderTopWidth: isFirst || isContinuation ? 0 : 1,
  });

  return (
    <View style={[styles.row, row.header && { backgroundColor: colors.surfaceRaised }]}>
      {row.cells.map((cell) => (
        <View key={cell.columnIndex} style={[styles.cell, getCellStyle(cell)]}>
          <InlineContent
            content={cell.content}
            variant="caption"
            weight={row.header ? 'medium' : undefined}
            color={row.header ? 'textSecondary' : undefined}
            style={cell.colspan > 1 && styles.spanningText}
          />
        </View>
      ))}
    </View>
  );
}

export function TableBlock({ block }) {
  const { colors } = useTheme();
  const scale = useContext(TextScaleContext) * useWindowDimensions().fontScale;
  const [availableWidth, setAvailableWidth] = useState(0);
  const columnWidths = calculateColumnWidths(block.columns, availableWidth, scale);
  const isScrollable = availableWidth > 0 && sumValues(columnWidths) > availableWidth + 1;

  return (
    <View style={styles.table}>
      {block.title && (
        <AppText variant="caption" weight="medium">
          {block.title}
        </AppText>
      )}
      <View style={[styles.frame, { borderColor: colors.border }]}>
        <ScrollView
          horizontal
          persistentScrollbar
          bounces={false}
          onLayout={(event) => setAvailableWidth(event.nativeEvent.layout.width)}
        >
          <View>
            {block.rows.map((row, index) => (
              <TableRow key={index} row={row} isFirst={index === 0} columnWidths={columnWidths} />
            ))}
          </View>
        </ScrollView>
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
  row: { flexDirection: 'row' },
  cell: { padding: CELL_PADDING },
  spanningText: { textAlign: 'center' },
  scrollHint: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
  scrollHintText: { flexShrink: 1 },
});
