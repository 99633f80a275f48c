import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { RADIUS, ROW_MIN_HEIGHT, SPACING } from '../../../constants/layout.js';
import { useTheme } from '../../../context/ThemeProvider.js';
import { selectSectionProgress } from '../../../store/checklist/checklistSelectors.js';
import { toggleItem } from '../../../store/checklist/checklistThunks.js';
import { AppText } from '../../AppText.js';
import { Icon } from '../../Icon.js';
import { Touchable } from '../../Touchable.js';
import { ActionLine } from '../blocks/ActionLine.js';

const STATUS_APPEARANCES = {
  open: { icon: 'ellipse-outline' },
  checked: { icon: 'checkmark-circle', color: 'success' },
  notApplicable: { icon: 'remove-circle-outline', color: 'textSecondary' },
};

// One check can pass over many items. The mark subscribes by itself, so their rows do not render.
function SkippedMark({ section, itemId }) {
  const isSkipped = useSelector((state) =>
    selectSectionProgress(state, section).skippedItemIds.includes(itemId),
  );
  if (!isSkipped) return null;

  return (
    <View style={styles.skippedMark}>
      <Icon name="alert-circle" size={14} color="caution" />
      <AppText variant="small" weight="medium" color="caution">
        Skipped
      </AppText>
    </View>
  );
}

export function ChecklistItemRow({ section, action }) {
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const { itemId } = action;
  const status = useSelector((state) =>
    selectSectionProgress(state, section).statusByItemId.get(itemId),
  );
  const isNext = useSelector(
    (state) => selectSectionProgress(state, section).nextItemId === itemId,
  );
  const { icon, color } = STATUS_APPEARANCES[status];
  const nextStyle = { borderColor: colors.primary, backgroundColor: colors.primarySurface };

  return (
    <Touchable
      role="checkbox"
      aria-checked={status === 'checked'}
      accessibilityHint={isNext ? 'Next item' : undefined}
      disabled={status === 'notApplicable'}
      onPress={() => dispatch(toggleItem(section.id, itemId))}
      style={[styles.row, isNext && nextStyle]}
    >
      <Icon name={icon} size={28} color={isNext ? 'primary' : color} />
      <View style={styles.content}>
        <ActionLine action={action} challengeColor={color} responseColor={color} />
        <SkippedMark section={section} itemId={itemId} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: ROW_MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: -10,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 6,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
  },
  content: { flex: 1 },
  skippedMark: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
