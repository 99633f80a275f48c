import { useSelector } from 'react-redux';
import { SheetRows } from '../../../components/RowGroup.js';
import { SelectRow } from '../../../components/SelectRow.js';
import { getZoneDifferenceMinutes } from '../../../domain/ftl/acclimatisation.js';
import { MAX_ENTRY_MINUTES } from '../../../domain/ftl/entryLimits.js';
import tables from '../../../domain/ftl/tables.json' with { type: 'json' };
import { formatDuration } from '../../../domain/time/formatTime.js';
import { selectHomeBaseOffsetMinutes } from '../../../store/ftl/dutySlice.js';
import { listElapsedOptions } from '../entry/listElapsedOptions.js';
import { MinutesRow } from '../entry/MinutesRow.js';
import { UTC_OFFSET_OPTIONS } from '../entry/utcOffsetOptions.js';
import { useEditDuty } from '../useEditDuty.js';
import { PostFlightRow } from './PostFlightRow.js';

const ELAPSED_OPTIONS = listElapsedOptions(tables.timeZoneRest);
const DIFFERENCE_OPTIONS = [
  { value: 0, label: 'Under 4:00' },
  ...tables.timeZoneRest.rows.map(({ fromDifferenceMinutes, toDifferenceMinutes }) => ({
    value: fromDifferenceMinutes,
    label: `${formatDuration(fromDifferenceMinutes)} to ${formatDuration(toDifferenceMinutes)}`,
  })),
];

const findDifferenceIndex = (minutes) =>
  DIFFERENCE_OPTIONS.findLastIndex(({ value }) => minutes >= value);

export function RestRows({ duty }) {
  const editDuty = useEditDuty(duty);
  const homeBaseOffsetMinutes = useSelector(selectHomeBaseOffsetMinutes) ?? duty.localOffsetMinutes;
  const isAway = duty.restLocation === 'away';
  // The rotation's time difference is at least that of the reporting point.
  const minIndex = findDifferenceIndex(
    getZoneDifferenceMinutes(duty.localOffsetMinutes, homeBaseOffsetMinutes),
  );
  const differenceIndex = Math.max(minIndex, findDifferenceIndex(duty.rotationDifferenceMinutes));

  return (
    <SheetRows>
      <PostFlightRow duty={duty} />
      {isAway && (
        <SelectRow
          title="Zone where you rest"
          options={UTC_OFFSET_OPTIONS}
          value={duty.restOffsetMinutes}
          onChange={(restOffsetMinutes) => editDuty({ restOffsetMinutes })}
        />
      )}
      {isAway && (
        <MinutesRow
          title="Travel to the hotel"
          minutes={duty.oneWayTravelMinutes}
          maxMinutes={MAX_ENTRY_MINUTES.oneWayTravelMinutes}
          onChange={(oneWayTravelMinutes) => editDuty({ oneWayTravelMinutes })}
        />
      )}
      {!isAway && (
        <SelectRow
          title="Time difference"
          subtitle="Farthest layover"
          options={DIFFERENCE_OPTIONS.slice(minIndex)}
          value={DIFFERENCE_OPTIONS[differenceIndex].value}
          onChange={(rotationDifferenceMinutes) => editDuty({ rotationDifferenceMinutes })}
        />
      )}
      {!isAway && differenceIndex > 0 && (
        <SelectRow
          title="Time away from base"
          options={ELAPSED_OPTIONS}
          value={duty.rotationElapsedMinutes ?? ELAPSED_OPTIONS.at(-1).value}
          onChange={(rotationElapsedMinutes) => editDuty({ rotationElapsedMinutes })}
        />
      )}
    </SheetRows>
  );
}
