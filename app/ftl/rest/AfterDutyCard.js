import { useSelector } from 'react-redux';
import { ListRow } from '../../../components/ListRow.js';
import { RowGroup } from '../../../components/RowGroup.js';
import { SheetRow } from '../../../components/SheetRow.js';
import { formatCount } from '../../../domain/text/formatNumber.js';
import { joinTexts } from '../../../domain/text/joinTexts.js';
import { formatDuration } from '../../../domain/time/formatTime.js';
import { selectIsUtcEntry } from '../../../store/ftl/dutySettingsSlice.js';
import { createClock } from '../createClock.js';
import { MinimumRestSheet } from './MinimumRestSheet.js';
import { REST_LOCATION_OPTIONS } from './restText.js';

export function AfterDutyCard({ evaluation }) {
  const { duty, rest, destination } = evaluation;
  const clock = createClock(
    destination.missing ? { timeZone: destination.timeZone } : destination,
    useSelector(selectIsUtcEntry) || Boolean(destination.missing),
  );
  const restText =
    rest &&
    joinTexts([
      REST_LOCATION_OPTIONS.find(({ value }) => value === rest.location).label,
      rest.isZoneUnknown && 'Zone not chosen',
      rest.localNights > 0 && formatCount(rest.localNights, 'local night'),
    ]);

  return (
    <RowGroup label="After this duty">
      <SheetRow
        title="Minimum rest"
        subtitle={
          restText ?? `Needs the ${duty.reportAt === null ? 'report time' : 'last on-blocks'}`
        }
        value={rest ? formatDuration(rest.minRestMinutes) : undefined}
        renderSheet={(onClose) => (
          <MinimumRestSheet evaluation={evaluation} clock={clock} onClose={onClose} />
        )}
      />
      {rest && (
        <ListRow
          title="Earliest next report"
          value={clock.formatWeekdayTime(rest.earliestReportAt)}
          valueColor="text"
        />
      )}
    </RowGroup>
  );
}
