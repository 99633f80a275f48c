import { StyleSheet } from 'react-native';
import { SheetRows } from '../../components/RowGroup.js';
import { Sheet } from '../../components/Sheet.js';
import { Touchable } from '../../components/Touchable.js';
import { SPACING } from '../../constants/layout.js';
import { listStepChoices } from '../../domain/conversion/editRows.js';
import { StepLine } from './LineResult.js';

export function SplitSheet({ row, onSelect, onClose }) {
  function selectStep(step) {
    onSelect(step);
    onClose();
  }

  return (
    <Sheet title="Which step is it?" onClose={onClose}>
      <SheetRows>
        {listStepChoices(row).map((step) => (
          <Touchable key={step.text} onPress={() => selectStep(step)} style={styles.choice}>
            <StepLine step={step} />
          </Touchable>
        ))}
      </SheetRows>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choice: { padding: SPACING.lg },
});
