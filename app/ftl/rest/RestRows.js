import { useDispatch } from 'react-redux';
import { MinutesRow } from '../../../components/MinutesRow.js';
import { SheetRows } from '../../../components/RowGroup.js';
import { SelectRow } from '../../../components/SelectRow.js';
import { MAX_ENTRY_MINUTES } from '../../../domain/ftl/dutySchema.js';
import { hasSectors } from '../../../domain/ftl/sectors.js';
import tables from '../../../domain/ftl/tables.json' with { type: 'json' };
import { formatDuration } from '../../../domain/time/formatTime.js';
import { dutySettingsChanged } from '../../../store/ftl/dutySettingsSlice.js';
import { listElapsedOptions } from '../entry/listElapsedOptions.js';
import { AirportZoneRow, ZoneRow } from '../entry/LocationSheet.js';
import { useEditDuty } from '../useEditDuty.js';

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

/** For a rotation whose earlier duties are not in the roster. */
function listRotationRows({ duty, rotation }, editDuty) {
  const differenceIndex = findDifferenceIndex(rotation.maxDifferenceMinutes);
  return [
    <SelectRow
      key="difference"
      title="Time difference"
      subtitle="Farthest layover"
      options={DIFFERENCE_OPTIONS.slice(findDifferenceIndex(rotation.derivedDifferenceMinutes))}
      value={DIFFERENCE_OPTIONS[differenceIndex].value}
      onChange={(rotationDifferenceMinutes) => editDuty({ rotationDifferenceMinutes })}
    />,
    differenceIndex > 0 && !rotation.isDerived && (
      <SelectRow
        key="elapsed"
        title="Time away from base"
        options={ELAPSED_OPTIONS}
        value={duty.rotationElapsedMinutes ?? ELAPSED_OPTIONS.at(-1).value}
        onChange={(rotationElapsedMinutes) => editDuty({ rotationElapsedMinutes })}
      />
    ),
  ];
}

export function RestRows({ evaluation }) {
  const { duty, destination, rotation } = evaluation;
  const dispatch = useDispatch();
  const editDuty = useEditDuty(duty);
  const isAway = !destination.isHome;

  function changePostFlight(postFlightMinutes) {
    editDuty({ postFlightMinutes });
    dispatch(dutySettingsChanged({ postFlightMinutes }));
  }

  return (
    <SheetRows>
      {hasSectors(duty) && (
        <MinutesRow
          title="Post-flight duty"
          minutes={duty.postFlightMinutes}
          maxMinutes={MAX_ENTRY_MINUTES.postFlightMinutes}
          onChange={changePostFlight}
        />
      )}
      {isAway && destination.code && <AirportZoneRow airportCode={destination.code} />}
      {isAway && !destination.code && hasSectors(duty) && (
        <ZoneRow
          title="Zone where you rest"
          timeZone={duty.restTimeZone}
          onChange={(restTimeZone) => editDuty({ restTimeZone })}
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
      {rotation && listRotationRows(evaluation, editDuty)}
    </SheetRows>
  );
}
