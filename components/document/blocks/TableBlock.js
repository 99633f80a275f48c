import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADIUS, SPACING } from '../../../constants/layout.js';
import { TEXT_VARIANTS } from '../../../constants/typography.js';
import { TextScaleContext } from '../../../context/TextScaleContext.js';
import { useTheme } from '../../../context/ThemeProvider.js';
import { fitTable } from '../../../domain/documentLayout/fitTable.js';
import { useCaptionScale } from '../../../hooks/useCaptionScale.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { AppText } from '../../AppText.js';
import { Icon } from '../../Icon.js';
import { CellSheet } from '../table/CellSheet.js';
import { TableGrid } from '../table/TableGrid.js';

// The padding of the list and the card, and two borders. Only an estimate until the first layout.
const USUAL_MARGIN = 4 * SPACING.lg + 4;

export function TableBlock({ block }) {
  const { colors } = useTheme();
  const cellSheet = useSheet();
  const windowWidth = useWindowDimensions().width;
  const [tableWidth, setTableWidth] = useState(windowWidth - USUAL_MARGIN);
  // Includes the system's font scale, so that cells have exactly the size that the layout assumes.
  const textScale = useCaptionScale();
  const layout = fitTable(
    block,
    tableWidth,
    Math.round(TEXT_VARIANTS.caption.fontSize * textScale),
  );

  // A hidden screen has no width.
  function handleLayout({ nativeEvent }) {
    if (nativeEvent.layout.width > 0) setTableWidth(nativeEvent.layout.width);
  }

  return (
    <View style={styles.table}>
      {block.title && (
        <AppText variant="caption" weight="medium">
          {block.title}
        </AppText>
      )}
      <View style={[styles.frame, { borderColor: colors.border }]}>
        <View onLayout={handleLayout}>
          <TextScaleContext value={textScale}>
            <TableGrid page={block} layout={layout} onPressCell={cellSheet.open} />
          </TextScaleContext>
        </View>
      </View>
      {layout.snapOffsets.length > 1 && (
        <View style={styles.scrollHint}>
          <AppText variant="small" color="primary" style={styles.scrollHintText}>
            Scroll sideways for more
          </AppText>
          <Icon name="swap-horizontal" size={16} color="primary" />
        </View>
      )}
      {cellSheet.isOpen && (
        <CellSheet page={block} {...cellSheet.value} onClose={cellSheet.close} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: 6, paddingVertical: SPACING.sm },
  frame: { borderWidth: 1, borderRadius: RADIUS.control, overflow: 'hidden' },
  scrollHint: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
  scrollHintText: { flexShrink: 1 },
});
