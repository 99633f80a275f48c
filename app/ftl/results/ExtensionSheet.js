import { Button } from '../../../components/Button.js';
import { SheetRows } from '../../../components/RowGroup.js';
import { Sheet } from '../../../components/Sheet.js';
import { ToggleRow } from '../../../components/Toggle.js';
import { useEditDuty } from '../useEditDuty.js';
import { OptionOutcome } from './OptionOutcome.js';

export function ExtensionSheet({ evaluation, onClose }) {
  const { duty } = evaluation;
  const editDuty = useEditDuty(duty);

  return (
    <Sheet title="Extension" onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <OptionOutcome
        evaluation={evaluation}
        option={evaluation.extension}
        isApplied={evaluation.fdp.appliedOption === 'plannedExtension'}
        message="An extension applies only if it was rostered in advance. It cannot be added on the day."
      />
      <SheetRows>
        <ToggleRow
          title="Rostered with an extension"
          subtitle={`${evaluation.input.otherExtensionCountIn7Days} of 2 used by earlier duties in 7 days`}
          isOn={duty.plannedExtension}
          onChange={(plannedExtension) => editDuty({ plannedExtension })}
        />
        {duty.plannedExtension && (
          <ToggleRow
            title="Rest before was 2:00 longer"
            subtitle="The rest after grows by 2:00, not 4:00"
            isOn={duty.preFlightRestIncreased}
            onChange={(preFlightRestIncreased) => editDuty({ preFlightRestIncreased })}
          />
        )}
      </SheetRows>
    </Sheet>
  );
}
