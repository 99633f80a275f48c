import { useContext } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useTheme } from '../../../context/ThemeProvider.js';
import { findBestMatch } from '../../../domain/qrh/searchExcerpt.js';
import { HighlightContext } from '../HighlightContext.js';
import { RevisionBar } from '../RevisionBar.js';
import { TableCell } from './TableCell.js';
import { useColumnScroll } from './useColumnScroll.js';

/** Returns the first scroll offset that shows the cell which best matches `query`. */
function findMatchOffset({ rows }, { columnEdges, snapOffsets, tableWidth }, query) {
  const cells = rows.flatMap((row) => row.cells);
  const cell = cells[findBestMatch(cells, query)?.blockIndex];
  const cellEnd = cell ? Math.floor(columnEdges[cell.columnIndex + 1]) : 0;
  return snapOffsets.find((offset) => offset + tableWidth >= cellEnd) ?? 0;
}

/** The cells of a `tablePage` block. `onPressCell` receives `{ row, cell }` of a value. */
export function TableGrid({ page, layout, onPressCell }) {
  const { colors } = useTheme();
  const matchOffset = findMatchOffset(page, layout, useContext(HighlightContext));
  const { scrollX, scrollViewProps } = useColumnScroll(
    page.columns,
    layout.snapOffsets,
    matchOffset,
  );
  const isValue = (row, cell) =>
    !row.header && cell.columnIndex >= page.labelColumnCount && cell.content.length > 0;

  return (
    <Animated.ScrollView horizontal persistentScrollbar bounces={false} {...scrollViewProps}>
      <View>
        {page.rows.map((row, rowIndex) => (
          <View
            key={rowIndex}
            style={[styles.row, row.header && { backgroundColor: colors.surfaceRaised }]}
          >
            {row.isRevised && <RevisionBar scrollX={scrollX} />}
            {row.cells.map((cell) => (
              <TableCell
                key={cell.columnIndex}
                cell={cell}
                isHeader={row.header}
                hasTopBorder={rowIndex > 0 && !cell.isContinuation}
                layout={layout}
                scrollX={scrollX}
                onPress={isValue(row, cell) ? () => onPressCell({ row, cell }) : undefined}
              />
            ))}
          </View>
        ))}
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
