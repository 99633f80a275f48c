import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../../components/Button.js';
import { MinutesRow } from '../../../components/MinutesRow.js';
import { SheetRows } from '../../../components/RowGroup.js';
import { SegmentedControl } from '../../../components/SegmentedControl.js';
import { SelectRow } from '../../../components/SelectRow.js';
import { Sheet } from '../../../components/Sheet.js';
import { MAX_ENTRY_MINUTES } from '../../../domain/ftl/dutySchema.js';
import { followSenderReport } from '../../../domain/ftl/senderReport.js';
import { crewChosen, selectLastCrew } from '../../../store/crewRest/crewRestSlice.js';
import { CREW_TYPE_OPTIONS, PILOT_COUNT_LABELS } from '../dutyText.js';

const PILOT_COUNT_OPTIONS = Object.entries(PILOT_COUNT_LABELS).map(([value, label]) => ({
  value,
  label,
}));

const FACILITY_OPTIONS = [
  { value: 1, label: 'Class 1', description: 'Bunk, apart from the flight deck and cabin' },
  { value: 2, label: 'Class 2', description: 'Curtained seat, reclining 45°, 55 in pitch' },
  { value: 3, label: 'Class 3', description: 'Curtained seat, reclining 40°, leg support' },
];

/** Without `editsReport`, it omits the role and the report difference, which can move the report. */
export function CrewSheet({ duty, editsReport = true, onChange, onClose }) {
  const dispatch = useDispatch();
  const lastCrew = useSelector(selectLastCrew);
  const isAugmented = duty.augmentation !== 'none';
  const isCabinCrew = duty.crewType === 'CC';
  const isFromOtherCrew =
    Boolean(duty.senderReport) && duty.senderReport.crewType !== duty.crewType;

  function changeCrew(changes) {
    dispatch(crewChosen(changes));
    onChange(isAugmented ? changes : { ...lastCrew, ...changes });
  }

  const changeReport = (changes) => onChange(followSenderReport(duty, changes));

  return (
    <Sheet title="Crew" onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      {editsReport && (
        <SegmentedControl
          label="Your role"
          options={CREW_TYPE_OPTIONS}
          value={duty.crewType}
          onChange={(crewType) => changeReport({ crewType })}
        />
      )}
      <SegmentedControl
        label="Pilots on board"
        options={PILOT_COUNT_OPTIONS}
        value={duty.augmentation}
        onChange={(augmentation) => changeCrew({ augmentation })}
      />
      <SheetRows>
        {isAugmented && (
          <SelectRow
            title="Pilots’ rest facility"
            options={FACILITY_OPTIONS}
            value={duty.facilityClass}
            onChange={(facilityClass) => changeCrew({ facilityClass })}
          />
        )}
        {isAugmented && isCabinCrew && (
          <SelectRow
            title="Cabin rest facility"
            options={FACILITY_OPTIONS}
            value={duty.cabinFacilityClass}
            onChange={(cabinFacilityClass) => changeCrew({ cabinFacilityClass })}
          />
        )}
        {editsReport && (isCabinCrew || isFromOtherCrew) && (
          <MinutesRow
            title="Pilots report later by"
            subtitle={isFromOtherCrew && 'Moves your report'}
            minutes={duty.flightCrewReportDifferenceMinutes}
            maxMinutes={MAX_ENTRY_MINUTES.flightCrewReportDifferenceMinutes}
            onChange={(minutes) => changeReport({ flightCrewReportDifferenceMinutes: minutes })}
          />
        )}
      </SheetRows>
    </Sheet>
  );
}
