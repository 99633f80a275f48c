import { MAX_ENTRY_MINUTES } from '../../../domain/ftl/entryLimits.js';
import { MinutesRow } from '../entry/MinutesRow.js';
import { useEditDuty } from '../useEditDuty.js';

export function PostFlightRow({ duty }) {
  const editDuty = useEditDuty(duty);
  return (
    <MinutesRow
      title="Post-flight duty"
      minutes={duty.postFlightMinutes}
      maxMinutes={MAX_ENTRY_MINUTES.postFlightMinutes}
      onChange={(postFlightMinutes) => editDuty({ postFlightMinutes })}
    />
  );
}
