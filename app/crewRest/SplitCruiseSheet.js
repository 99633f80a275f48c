import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText } from '../../components/AppText.js';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { SheetRows } from '../../components/RowGroup.js';
import { SelectRow } from '../../components/SelectRow.js';
import { Sheet } from '../../components/Sheet.js';
import {
  getCruiseDefaults,
  resolveTimeRange,
  suggestRestSector,
} from '../../domain/crewRest/cruiseTimes.js';
import { getDurationMinutes, isPlannedForDuty } from '../../domain/crewRest/plannedRest.js';
import { findCrewId, listCrewIds, REST_CREWS } from '../../domain/crewRest/restCrews.js';
import { getRestWindow } from '../../domain/crewRest/rotations.js';
import { getMinCruiseMinutes, splitCruise } from '../../domain/crewRest/splitCruise.js';
import { assignCrewRest } from '../../domain/ftl/editSectors.js';
import { listOperatedSectors } from '../../domain/ftl/sectors.js';
import { formatDuration, formatUtcTime } from '../../domain/time/formatTime.js';
import { replaceRestPeriods } from '../../store/crewRest/crewRestThunks.js';
import { saveDuty } from '../../store/ftl/dutyThunks.js';
import { CONTROLLED_REST_MESSAGE } from './RestPlanBanner.js';
import { EMPTY_RANGE_DIGITS, TimeRangeEntry } from './TimeRangeEntry.js';

const listCrewOptions = (duty) =>
  listCrewIds(duty).map((crewId) => ({ value: crewId, label: REST_CREWS[crewId].label }));

const listSectorOptions = (duty) =>
  listOperatedSectors(duty?.sectors ?? []).map((sector) => ({
    value: sector.id,
    label: `Sector ${duty.sectors.indexOf(sector) + 1}`,
    description: sector.offBlocksAt && `Off blocks ${formatUtcTime(sector.offBlocksAt)}`,
  }));

// Always one line: a footer that changed height would move the keypad under the thumb.
function SplitPreview({ crewId, periods }) {
  const minMinutes = getMinCruiseMinutes(crewId);
  const isTooShort = periods && getDurationMinutes(getRestWindow(periods)) < minMinutes;
  const durations = periods?.map((period) => formatDuration(getDurationMinutes(period)));
  const summary = `${REST_CREWS[crewId].label}: ${durations?.join(' + ') ?? 'enter start and end'}`;

  return (
    <AppText
      variant="caption"
      color={isTooShort ? 'caution' : 'textSecondary'}
      style={styles.preview}
    >
      {isTooShort ? `Too short to extend the FDP: ${formatDuration(minMinutes)} needed` : summary}
    </AppText>
  );
}

export function SplitCruiseSheet({ plan: { periods, duty }, onClose }) {
  const dispatch = useDispatch();
  const crewOptions = listCrewOptions(duty);
  const sectorOptions = listSectorOptions(duty);
  const [openedAt] = useState(Date.now);
  const [crewId, setCrewId] = useState(
    isPlannedForDuty(periods, duty) ? findCrewId(periods) : crewOptions[0].value,
  );
  const [sectorId, setSectorId] = useState(suggestRestSector(duty)?.id);
  const [digits, setDigits] = useState(EMPTY_RANGE_DIGITS);
  const [errorMessage, setErrorMessage] = useState(null);

  const sector = duty?.sectors.find(({ id }) => id === sectorId);
  const range = resolveTimeRange({
    digits,
    ...getCruiseDefaults({ periods, duty, sector }, { crewId, now: openedAt }),
  });
  const splitPeriods = range.errorMessage ? null : splitCruise(crewId, range, periods);

  function handleChangeDigits(nextDigits) {
    setDigits(nextDigits);
    setErrorMessage(null);
  }

  function handleSubmit() {
    if (!splitPeriods) {
      setErrorMessage(range.errorMessage ?? 'The cruise is too short to split');
      return;
    }
    if (sector) dispatch(saveDuty({ ...duty, sectors: assignCrewRest(duty.sectors, sector.id) }));
    dispatch(replaceRestPeriods(splitPeriods));
    onClose();
  }

  const footer = (
    <>
      {errorMessage && <Banner tone="warning" message={errorMessage} />}
      <SplitPreview crewId={crewId} periods={splitPeriods} />
      <Button label="Split the cruise" onPress={handleSubmit} />
    </>
  );

  return (
    <Sheet
      title="Cruise time for rest"
      hasChanges={digits !== EMPTY_RANGE_DIGITS}
      onClose={onClose}
      footer={footer}
    >
      <TimeRangeEntry range={range} digits={digits} onChangeDigits={handleChangeDigits} />
      <SheetRows>
        {crewOptions.length > 1 && (
          <SelectRow title="Crew" options={crewOptions} value={crewId} onChange={setCrewId} />
        )}
        {sectorOptions.length > 1 && (
          <SelectRow
            title="Rest on"
            options={sectorOptions}
            value={sectorId}
            onChange={setSectorId}
          />
        )}
      </SheetRows>
      {crewId === 'twoPilots' && <Banner tone="primary" message={CONTROLLED_REST_MESSAGE} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { textAlign: 'center' },
});
