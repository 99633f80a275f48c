import { Button } from '../../../components/Button.js';
import { ListRow } from '../../../components/ListRow.js';
import { MinutesRow } from '../../../components/MinutesRow.js';
import { OptionRow } from '../../../components/OptionSheet.js';
import { SheetRows } from '../../../components/RowGroup.js';
import { Sheet } from '../../../components/Sheet.js';
import { MAX_ENTRY_MINUTES } from '../../../domain/ftl/dutySchema.js';
import { findLongestGroundTime } from '../../../domain/ftl/sectors.js';
import tables from '../../../domain/ftl/tables.json' with { type: 'json' };
import { useDutyClocks } from '../useDutyClocks.js';
import { useEditDuty } from '../useEditDuty.js';
import { OptionOutcome } from './OptionOutcome.js';

const ACCOMMODATION_OPTIONS = [
  { value: 'none', title: 'No split duty', subtitle: 'No accommodation during the break' },
  { value: 'basic', title: 'Accommodation', subtitle: 'A quiet place to sleep, possibly shared' },
  { value: 'suitable', title: 'Suitable accommodation', subtitle: 'Your own room with a bed' },
];

export function SplitDutySheet({ evaluation, onClose }) {
  const { duty } = evaluation;
  const editDuty = useEditDuty(duty);
  const clock = useDutyClocks(evaluation).limit;
  const groundTime = findLongestGroundTime(duty.sectors);

  return (
    <Sheet title="Split duty" onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <OptionOutcome
        evaluation={evaluation}
        option={evaluation.splitDuty}
        isApplied={evaluation.fdp.appliedOption === 'splitDuty'}
        message="Half of one break spent in accommodation is added to the maximum FDP."
      />
      <SheetRows>
        {groundTime && (
          <ListRow
            title="Longest stop"
            value={`${clock.formatClock(groundTime.onBlocksAt)} – ${clock.formatTime(groundTime.offBlocksAt)}`}
            valueColor="text"
          />
        )}
        {ACCOMMODATION_OPTIONS.map(({ value, ...texts }) => (
          <OptionRow
            key={value}
            {...texts}
            isSelected={value === duty.breakAccommodation}
            onPress={() => editDuty({ breakAccommodation: value })}
          />
        ))}
        <MinutesRow
          title="Duties and travel"
          subtitle="Deducted from the stop"
          minutes={duty.breakExcludedMinutes}
          minMinutes={tables.splitDuty.minExcludedMinutes}
          maxMinutes={MAX_ENTRY_MINUTES.breakExcludedMinutes}
          onChange={(breakExcludedMinutes) => editDuty({ breakExcludedMinutes })}
        />
      </SheetRows>
    </Sheet>
  );
}
