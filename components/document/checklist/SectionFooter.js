import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { SPACING } from '../../../constants/layout.js';
import { formatUtcDateTime } from '../../../domain/time/formatTime.js';
import { useSheet } from '../../../hooks/useSheet.js';
import {
  selectSectionHasChecks,
  selectSectionProgress,
} from '../../../store/checklist/checklistSelectors.js';
import { resetDocument } from '../../../store/checklist/resetThunks.js';
import { Button } from '../../Button.js';
import { Prompt } from '../../Prompt.js';
import { EndMarker } from '../EndMarker.js';

export function SectionFooter({ document: section, nextDocument, onContinue }) {
  const dispatch = useDispatch();
  const { completedAt, requiredCount } = useSelector((state) =>
    selectSectionProgress(state, section),
  );
  const hasChecks = useSelector((state) => selectSectionHasChecks(state, section.id));
  const resetPrompt = useSheet();

  return (
    <View style={styles.footer}>
      {completedAt ? (
        <EndMarker label={`Complete ${formatUtcDateTime(completedAt)}`} color="success" />
      ) : (
        <EndMarker label="End of checklist" />
      )}
      {nextDocument && onContinue && (
        <Button
          label={`Next: ${nextDocument.title}`}
          variant="secondary"
          disabled={!completedAt && requiredCount > 0}
          onPress={() => onContinue(section, nextDocument)}
        />
      )}
      <Button
        label="Reset section"
        icon="refresh"
        variant="plain"
        disabled={!hasChecks}
        onPress={resetPrompt.open}
      />
      {resetPrompt.isOpen && (
        <Prompt
          title={`Reset ${section.title}?`}
          message="Every item in this section is unchecked."
          actions={[
            {
              label: 'Reset',
              variant: 'destructive',
              onPress: () => dispatch(resetDocument(section.id)),
            },
          ]}
          onClose={resetPrompt.close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingBottom: SPACING.xs },
});
