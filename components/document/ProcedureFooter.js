import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { SPACING } from '../../constants/layout.js';
import { useProgress } from '../../hooks/useProgress.js';
import { selectStartedIds } from '../../store/checklist/checklistSelectors.js';
import { Button } from '../Button.js';
import { ProgressEndMarker } from './checklist/ProgressEndMarker.js';
import { ResetButton } from './checklist/ResetButton.js';

export function ProcedureFooter({ document }) {
  const navigation = useNavigation();
  const { completedAt } = useProgress(document);
  const isStarted = useSelector((state) => selectStartedIds(state).includes(document.id));
  const verb = completedAt ? 'Reset' : 'Cancel';

  return (
    <>
      <ProgressEndMarker document={document} label="End of procedure" />
      {isStarted && (
        <View style={styles.buttons}>
          <Button
            label="Sector log"
            variant="plain"
            onPress={() => navigation.navigate('SectorLog')}
          />
          <ResetButton
            document={document}
            label={`${verb} procedure`}
            prompt={{
              title: `${verb} ${document.title}?`,
              message:
                'Its checks and timers are cleared, and its deferred items leave the checklists.',
              label: 'Clear the procedure',
              cancelLabel: 'Keep it',
            }}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
});
