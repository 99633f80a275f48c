import { MinutesRow } from '../entry/MinutesRow.js';
import { useEditDuty } from '../useEditDuty.js';

export function PostFlightRow({ duty }) {
  const editDuty = useEditDuty(duty);
  return (
    <MinutesRow
      title="Post-flight duty"
      minutes={duty.postFlightMinutes}
      maxMinutes={240}
      onChange={(postFlightMinutes) => editDuty({ postFlightMinutes })}
    />
  );
}
