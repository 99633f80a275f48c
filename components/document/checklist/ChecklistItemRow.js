import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { RADIUS, ROW_MIN_HEIGHT, SPACING } from '../../../constants/layout.js';
import { useTheme } from '../../../context/ThemeProvider.js';
import { selectSectionProgress } from '../../../store/checklist/checklistSelectors.js';
import { pressItem } from '../../../store/checklist/checklistThunks.js';
import { Icon } from '../../Icon.js';
import { Touchable } from '../../Touchable.js';
import { ActionLine } from '../blocks/ActionLine.js';
import { SkippedMark } from './SkippedMark.js';

const ICON_SIZE = 28;
const TEXT_OFFSET = SPACING.sm + ICON_SIZE + SPACING.md;

const STATUS_APPEARANCES = {
  open: { icon: 'ellipse-outline' },
  checked: { icon: 'checkmark-circle', color: 'success' },
  notApplicable: { icon: 'remove-circle-outline', color: 'textSecondary' },
};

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
      isDimmed={false}
      onPress={() => dispatch(pressItem(section, itemId))}
      style={[styles.row, isNext && nextStyle]}
    >
      <SkippedMark section={section} itemId={itemId} labelOffset={TEXT_OFFSET} />
      <Icon name={icon} size={ICON_SIZE} color={isNext ? 'primary' : color} />
      <View style={styles.content}>
        <ActionLine action={action} challengeColor={color} responseColor={color} />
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
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
  },
  content: { flex: 1, paddingVertical: SPACING.lg },
});
