import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { RADIUS } from '../../../constants/layout.js';
import { useTheme } from '../../../context/ThemeProvider.js';
import { selectProgress } from '../../../store/checklist/progressSelectors.js';
import { ItemLabel } from './ItemLabel.js';

/**
 * The background and label of a skipped row. One check can skip many items: the mark has its own
 * subscription and the rows do not render again.
 */
export function SkippedMark({ document, itemId, labelStyle }) {
  const { colors } = useTheme();
  const isSkipped = useSelector((state) =>
    selectProgress(state, document).skippedItemIds.has(itemId),
  );
  if (!isSkipped) return null;

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.mark, { backgroundColor: colors.cautionSurface }]}
    >
      <ItemLabel label="Skipped" icon="alert-circle" color="caution" style={labelStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { borderRadius: RADIUS.control - 2 },
});
