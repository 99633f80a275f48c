import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/layout.js';
import { isTextOnlyCondition } from '../../../domain/checklist/calculateSectionProgress.js';
import { AppText } from '../../AppText.js';
import { Icon } from '../../Icon.js';
import { ChecklistItemRow } from '../checklist/ChecklistItemRow.js';
import { DoesNotApplyButton } from '../checklist/DoesNotApplyButton.js';
import { HighlightedText } from '../HighlightedText.js';

const createNotedAction = ({ itemId, text }) => ({
  itemId,
  challenge: [{ text, bold: true }],
  response: [{ text: 'NOTED' }],
});

export function ConditionHeading({ document, block }) {
  const isChecklist = document.tab === 'CKL';
  if (isChecklist && isTextOnlyCondition(block)) {
    return <ChecklistItemRow section={document} action={createNotedAction(block)} />;
  }

  return (
    <View style={styles.row}>
      <View style={styles.condition}>
        <AppText aria-hidden>
          <Icon name="square" size={10} color="text" />
        </AppText>
        <AppText weight="medium" style={styles.text}>
          <HighlightedText text={block.text} />
        </AppText>
      </View>
      {isChecklist && <DoesNotApplyButton condition={block} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  condition: { maxWidth: '100%', flexDirection: 'row', gap: SPACING.sm },
  text: { flexShrink: 1 },
});
