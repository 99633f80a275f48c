import { ListRow } from '../../../components/ListRow.js';
import { RowGroup } from '../../../components/RowGroup.js';
import { MinimumRestRow } from './MinimumRestRow.js';
import { formatRestTime } from './restText.js';

export function AfterDutyCard({ duty, rest, onCloseDuty }) {
  return (
    <RowGroup label="After this duty">
      <MinimumRestRow duty={duty} rest={rest} />
      {rest && (
        <ListRow
          title="Earliest next report"
          value={formatRestTime(rest.earliestReportAt, rest.offsetMinutes)}
          valueColor="text"
        />
      )}
      <ListRow
        icon="checkmark-done"
        title="Close duty"
        titleColor="primary"
        titleWeight="medium"
        trailing={null}
        onPress={onCloseDuty}
      />
    </RowGroup>
  );
}
