import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../constants/layout.js';
import { useTheme } from '../../../context/ThemeProvider.js';
import { useCaptionScale } from '../../../hooks/useCaptionScale.js';
import { answerCondition } from '../../../store/checklist/checklistThunks.js';
import { AppText } from '../../AppText.js';
import { Touchable } from '../../Touchable.js';
import { HighlightedText } from '../HighlightedText.js';
import { ItemLabel } from './ItemLabel.js';
import { SkippedMark } from './SkippedMark.js';
import { useItemProgress } from './useItemProgress.js';

const ANSWER_LABELS = { yes: 'Yes', no: 'No' };
// The text wraps beside the answers down to this width; below it they take their own line.
const MIN_TEXT_WIDTH = 130;

function AnswerButton({ label, isSelected, ...touchableProps }) {
  const { colors } = useTheme();
  const backgroundColor = isSelected ? colors.primary : colors.surfaceRaised;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.answer, { backgroundColor }]}
      {...touchableProps}
    >
      <AppText weight="medium" color={isSelected ? 'onPrimary' : 'primary'}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function ConditionRow({ document, condition }) {
  const dispatch = useDispatch();
  const { status, isNext, isDisabled, rowStyle } = useItemProgress(document, condition.itemId);
  const textStyle = { flexBasis: MIN_TEXT_WIDTH * useCaptionScale() };

  return (
    <View style={[styles.row, rowStyle]}>
      <SkippedMark document={document} itemId={condition.itemId} labelStyle={styles.label} />
      {status === 'no' && (
        <ItemLabel
          label="Does not apply"
          icon="remove-circle-outline"
          color="textSecondary"
          style={styles.label}
        />
      )}
      <AppText
        weight="medium"
        accessibilityHint={isNext ? 'Next item' : undefined}
        style={[styles.text, textStyle]}
      >
        <HighlightedText text={condition.text} />
      </AppText>
      <View role="radiogroup" style={styles.answers}>
        {Object.entries(ANSWER_LABELS).map(([value, label]) => (
          <AnswerButton
            key={value}
            label={label}
            aria-label={`${label}: ${condition.text}`}
            isSelected={status === value}
            disabled={isDisabled}
            onPress={() => dispatch(answerCondition(document, condition, value))}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  text: { flexGrow: 1, flexShrink: 1, paddingTop: SPACING.lg, paddingBottom: 20 },
  label: { left: SPACING.sm, bottom: 3 },
  answers: {
    flexDirection: 'row',
    gap: SPACING.sm,
    marginLeft: 'auto',
    paddingVertical: SPACING.xs,
  },
  answer: {
    minWidth: 56,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
});
