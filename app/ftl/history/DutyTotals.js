import { Banner } from '../../../components/Banner.js';
import { ListRow } from '../../../components/ListRow.js';
import { SheetRows } from '../../../components/RowGroup.js';
import { formatDuration } from '../../../domain/time/formatTime.js';
import { MinimumRestRow } from '../rest/MinimumRestRow.js';
import { PostFlightRow } from '../rest/PostFlightRow.js';

/** What closing `duty` adds to the history. */
export function DutyTotals({ duty, evaluation, records }) {
  const { input, fdp, rest } = evaluation;
  const formatTotal = (field) =>
    formatDuration(records.reduce((total, record) => total + record[field], 0));
  const isPastDiscretion = input.plannedOnBlocksAt > fdp.discretionLimitAt;

  return (
    <>
      {fdp.marginStatus === 'red' && (
        <Banner
          tone={isPastDiscretion ? 'warning' : 'caution'}
          title={`${formatTotal('discretionMinutes')} of discretion used`}
          message={`${isPastDiscretion ? 'This is more than discretion allows. ' : ''}The commander must report it to the operator.`}
        />
      )}
      <SheetRows>
        <ListRow title="Duty time" value={formatTotal('dutyMinutes')} valueColor="text" />
        <ListRow title="Flight time" value={formatTotal('flightMinutes')} valueColor="text" />
        <PostFlightRow duty={duty} />
        <MinimumRestRow duty={duty} rest={rest} />
      </SheetRows>
    </>
  );
}
