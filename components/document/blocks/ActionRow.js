import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/layout.js';
import { isRunnable } from '../../../domain/checklist/documentItems.js';
import { ChecklistItemRow } from '../checklist/ChecklistItemRow.js';
import { StepTimer } from '../checklist/StepTimer.js';
import { ActionLine } from './ActionLine.js';

export function ActionRow({ document, block }) {
  if (!isRunnable(document)) {
    return (
      <View style={styles.plainRow}>
        <ActionLine action={block} />
      </View>
    );
  }
  return (
    <>
      <ChecklistItemRow document={document} action={block} />
      {block.timerSeconds > 0 && <StepTimer action={block} />}
    </>
  );
}

const styles = StyleSheet.create({
  plainRow: { paddingVertical: SPACING.sm },
});
