import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { SPACING } from '../../../constants/layout.js';
import { TEXT_VARIANTS } from '../../../constants/typography.js';
import { isChecklist } from '../../../domain/checklist/documentItems.js';
import { useCaptionScale } from '../../../hooks/useCaptionScale.js';
import { toggleAction } from '../../../store/checklist/checklistThunks.js';
import { Icon } from '../../Icon.js';
import { Touchable } from '../../Touchable.js';
import { ActionLine } from '../blocks/ActionLine.js';
import { SkippedMark } from './SkippedMark.js';
import { useItemProgress } from './useItemProgress.js';

const ICON_SIZE = 28;

const STATUS_APPEARANCES = {
  open: { icon: 'ellipse-outline' },
  checked: { icon: 'checkmark-circle', color: 'success' },
  notApplicable: { icon: 'remove-circle-outline', hint: 'Does not apply' },
  deferred: { icon: 'time-outline', hint: 'Checked later, in its checklist' },
};

export function ChecklistItemRow({ document, action }) {
  const dispatch = useDispatch();
  const { status, isNext, isDisabled, rowStyle } = useItemProgress(document, action.itemId);
  const { icon, color, hint } = STATUS_APPEARANCES[status];
  const paddingVertical = isChecklist(document) ? SPACING.lg : SPACING.md;
  // The icon is centred on the first line of text.
  const lineHeight = TEXT_VARIANTS.body.lineHeight * useCaptionScale();
  const iconStyle = { marginTop: paddingVertical + (lineHeight - ICON_SIZE) / 2 };

  return (
    <Touchable
      role="checkbox"
      aria-checked={status === 'checked'}
      accessibilityHint={isNext ? 'Next item' : hint}
      disabled={isDisabled}
      isDimmed={false}
      onPress={() => dispatch(toggleAction(document, action))}
      style={[styles.row, rowStyle]}
    >
      <SkippedMark document={document} itemId={action.itemId} labelStyle={styles.label} />
      <View style={[styles.icon, iconStyle]}>
        <Icon name={icon} size={ICON_SIZE} color={isNext ? 'primary' : color} />
      </View>
      <View style={[styles.content, { paddingVertical }]}>
        <ActionLine action={action} challengeColor={color} responseColor={color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  icon: { top: -1 },
  label: { left: SPACING.sm + ICON_SIZE + SPACING.sm, bottom: -1 },
  content: { flex: 1 },
});
