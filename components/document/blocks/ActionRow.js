import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../constants/layout.js';
import { useTheme } from '../../../context/ThemeProvider.js';
import {
  selectCurrentStepId,
  toggleCurrentStep,
} from '../../../store/checklist/currentStepsSlice.js';
import { Touchable } from '../../Touchable.js';
import { ChecklistItemRow } from '../checklist/ChecklistItemRow.js';
import { ActionLine } from './ActionLine.js';

const MARKABLE_TAB_IDS = ['EMR', 'ABN'];

function ProcedureStepRow({ documentId, action }) {
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const { itemId } = action;
  const isCurrent = useSelector((state) => selectCurrentStepId(state, documentId) === itemId);
  const currentStyle = { borderColor: colors.primary, backgroundColor: colors.primarySurface };

  return (
    <Touchable
      aria-selected={isCurrent}
      accessibilityHint="Marks the current step"
      onPress={() => dispatch(toggleCurrentStep(documentId, itemId))}
      style={[styles.step, isCurrent && currentStyle]}
    >
      <ActionLine action={action} />
    </Touchable>
  );
}

export function ActionRow({ document, block }) {
  if (document.tab === 'CKL') return <ChecklistItemRow section={document} action={block} />;
  if (MARKABLE_TAB_IDS.includes(document.tab)) {
    return <ProcedureStepRow documentId={document.id} action={block} />;
  }
  return (
    <View style={styles.plainRow}>
      <ActionLine action={block} />
    </View>
  );
}

const styles = StyleSheet.create({
  step: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    marginHorizontal: -SPACING.sm,
    paddingHorizontal: SPACING.sm - 2,
    paddingVertical: SPACING.xs,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
  },
  plainRow: { paddingVertical: SPACING.sm },
});
