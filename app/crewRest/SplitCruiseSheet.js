import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { SheetRows } from '../../components/RowGroup.js';
import { SelectRow } from '../../components/SelectRow.js';
import { Sheet } from '../../components/Sheet.js';
import { SheetRow } from '../../components/SheetRow.js';
import {
  buildPlan,
  getCruiseDefaults,
  suggestRestSector,
  widenCruise,
} from '../../domain/crewRest/cruiseTimes.js';
import { findCrewId, listCrewIds } from '../../domain/crewRest/restCrews.js';
import { getCrewPattern } from '../../domain/crewRest/restPattern.js';
import { splitCruise } from '../../domain/crewRest/splitCruise.js';
import { resolveTimeRange } from '../../domain/crewRest/timeRange.js';
import { assignCrewRest } from '../../domain/ftl/editSectors.js';
import { listOperatedSectors } from '../../domain/ftl/sectors.js';
import { joinTexts } from '../../domain/text/joinTexts.js';
import { formatDuration, formatUtcTime } from '../../domain/time/formatTime.js';
import { getMinutesBetween } from '../../domain/time/intervals.js';
import {
  selectLastCrew,
  selectLastCrewId,
  selectLastPattern,
} from '../../store/crewRest/crewRestSlice.js';
import { saveSplit } from '../../store/crewRest/crewRestThunks.js';
import { formatCrew, formatRoute } from '../ftl/dutyText.js';
import { CrewSheet } from '../ftl/report/CrewSheet.js';
import { PatternSheet } from './PatternSheet.js';
import {
  CONTROLLED_REST_MESSAGE,
  CREW_LABELS,
  formatFacility,
  formatPattern,
  formatRestFailure,
} from './restTexts.js';
import { SplitSummary } from './SplitSummary.js';
import { EMPTY_RANGE_DIGITS, TimeRangeEntry } from './TimeRangeEntry.js';

const listSectorOptions = (duty) =>
  listOperatedSectors(duty?.sectors ?? []).map((sector) => ({
    value: sector.id,
    label: `Sector ${duty.sectors.indexOf(sector) + 1}`,
    description: joinTexts([
      formatRoute([sector]),
      sector.offBlocksAt && `Off-blocks ${formatUtcTime(sector.offBlocksAt)}`,
    ]),
  }));

/** The distance of each end of `range` from its block time. */
function describeMargins({ startAt, endAt }, sector) {
  const describeMargin = (fromAt, toAt, text) =>
    fromAt && toAt > fromAt && `${formatDuration(getMinutesBetween(fromAt, toAt))} ${text}`;
  return {
    startAt: describeMargin(sector?.offBlocksAt, startAt, 'after off-blocks'),
    endAt: describeMargin(endAt, sector?.onBlocksAt, 'before on-blocks'),
  };
}

/** An imported duty names no crew, so its first split starts from the last one. */
function suggestDutyChanges({ duty, periods }, lastCrew) {
  if (!duty) return {};
  const lacksCrew = duty.augmentation === 'none' && periods.length === 0 && !duty.senderReport;
  const sectors = assignCrewRest(duty.sectors, suggestRestSector(duty)?.id);
  return { ...(lacksCrew && lastCrew), sectors };
}

export function SplitCruiseSheet({ plan: savedPlan, onClose }) {
  const dispatch = useDispatch();
  const lastCrew = useSelector(selectLastCrew);
  const lastCrewId = useSelector(selectLastCrewId);
  const lastPattern = useSelector(selectLastPattern);
  const [openedAt] = useState(Date.now);
  const [dutyChanges, setDutyChanges] = useState(null);
  const [chosenCrewId, setChosenCrewId] = useState(findCrewId(savedPlan.periods));
  const [chosenPattern, setChosenPattern] = useState(null);
  const [digits, setDigits] = useState(EMPTY_RANGE_DIGITS);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const duty = savedPlan.duty && {
    ...savedPlan.duty,
    ...suggestDutyChanges(savedPlan, lastCrew),
    ...dutyChanges,
  };
  const plan = buildPlan(savedPlan, duty);
  const { periods: previousPeriods, sector } = plan;
  const crewIds = listCrewIds(duty);
  const crewId = [chosenCrewId, lastCrewId].find((id) => crewIds.includes(id)) ?? crewIds[0];
  const isSameCrew = crewId === findCrewId(previousPeriods);
  const pattern = getCrewPattern(
    crewId,
    chosenPattern ?? (isSameCrew ? plan.pattern : lastPattern),
  );
  const { range, failure } = resolveTimeRange({
    digits,
    ...getCruiseDefaults(plan, { crewId, now: openedAt }),
  });
  const cruise = failure ? null : range;
  const periods = cruise && splitCruise(crewId, cruise, { pattern, previousPeriods });
  const sectorOptions = listSectorOptions(duty);
  const changeDuty = (changes) => setDutyChanges({ ...dutyChanges, ...changes });

  function handleChangeDigits(nextDigits) {
    setDigits(nextDigits);
    setIsSubmitted(false);
  }

  function handleSubmit() {
    setIsSubmitted(true);
    if (!periods) return;
    dispatch(saveSplit({ duty, periods, pattern, cruiseMargins: widenCruise({ sector }, cruise) }));
    onClose();
  }

  const footer = (
    <>
      {isSubmitted && failure && <Banner tone="warning" message={formatRestFailure(failure)} />}
      <SplitSummary crewId={crewId} pattern={pattern} cruise={cruise} periods={periods} />
      <Button
        label="Split the cruise"
        disabled={Boolean(cruise) && !periods}
        onPress={handleSubmit}
      />
    </>
  );

  return (
    <Sheet
      title="Cruise time for rest"
      hasChanges={digits !== EMPTY_RANGE_DIGITS || chosenPattern !== null || dutyChanges !== null}
      onClose={onClose}
      footer={footer}
    >
      <TimeRangeEntry
        range={range}
        digits={digits}
        notes={describeMargins(range, sector)}
        onChangeDigits={handleChangeDigits}
      />
      <SheetRows>
        <SheetRow
          title="Pattern"
          value={formatPattern(pattern)}
          renderSheet={(closeSheet) => (
            <PatternSheet
              crewId={crewId}
              cruise={cruise}
              previousPeriods={previousPeriods}
              initialPattern={pattern}
              onSubmit={(split) => setChosenPattern(split.pattern)}
              onClose={closeSheet}
            />
          )}
        />
        {duty && (
          <SheetRow
            title="Crew"
            value={joinTexts([formatCrew(duty), formatFacility(duty)])}
            renderSheet={(closeSheet) => (
              <CrewSheet
                duty={duty}
                editsReport={false}
                onChange={changeDuty}
                onClose={closeSheet}
              />
            )}
          />
        )}
        {crewIds.length > 1 && (
          <SelectRow
            title="Split between"
            options={crewIds.map((value) => ({ value, label: CREW_LABELS[value] }))}
            value={crewId}
            onChange={setChosenCrewId}
          />
        )}
        {sectorOptions.length > 1 && (
          <SelectRow
            title="Rest on"
            options={sectorOptions}
            value={sector.id}
            onChange={(sectorId) => changeDuty({ sectors: assignCrewRest(duty.sectors, sectorId) })}
          />
        )}
      </SheetRows>
      {crewId === 'twoPilots' && <Banner tone="primary" message={CONTROLLED_REST_MESSAGE} />}
    </Sheet>
  );
}
