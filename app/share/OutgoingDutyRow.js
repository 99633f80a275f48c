import { ListRow } from '../../components/ListRow.js';
import { SheetRows } from '../../components/RowGroup.js';
import { getWorkStartAt } from '../../domain/ftl/dutyTimes.js';
import { formatUtcDateTime } from '../../domain/time/formatTime.js';
import { formatDutyName } from '../ftl/dutyText.js';

/** Names the duty or crew rest of `share`, since the roster holds many. */
export function OutgoingDutyRow({ share: { duty, restPlan } }) {
  const [firstPeriod] = restPlan.periods;
  const restText = firstPeriod ? ', with crew rest' : '';
  return (
    <SheetRows>
      <ListRow
        icon={duty ? 'airplane-outline' : 'bed-outline'}
        title={duty ? `${formatDutyName(duty)}${restText}` : 'Crew rest'}
        titleWeight="medium"
        subtitle={`From ${formatUtcDateTime(duty ? getWorkStartAt(duty) : firstPeriod.startAt)}`}
      />
    </SheetRows>
  );
}
