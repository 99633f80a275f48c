import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { RADIUS, SPACING } from '../../../constants/layout.js';
import { TextScaleContext } from '../../../context/TextScaleContext.js';
import { useTheme } from '../../../context/ThemeProvider.js';
import { selectProgress } from '../../../store/checklist/progressSelectors.js';
import { AppText } from '../../AppText.js';
import { Icon } from '../../Icon.js';

/**
 * The background of a skipped row, with its label in the row's bottom padding, so the row keeps
 * its height. One check can skip many items: the mark has its own subscription and the rows do
 * not render again.
 */
export function SkippedMark({ document, itemId, labelOffset }) {
  const { colors } = useTheme();
  const isSkipped = useSelector((state) =>
    selectProgress(state, document).skippedItemIds.has(itemId),
  );
  if (!isSkipped) return null;

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.mark, { backgroundColor: colors.cautionSurface }]}
    >
      <View style={[styles.label, { marginLeft: labelOffset }]}>
        <Icon name="alert-circle" size={14} color="caution" />
        <TextScaleContext value={1}>
          <AppText variant="small" weight="medium" color="caution" maxFontSizeMultiplier={1}>
            Skipped
          </AppText>
        </TextScaleContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { justifyContent: 'flex-end', borderRadius: RADIUS.control - 2 },
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginBottom: -1 },
});
