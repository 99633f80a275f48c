import { Button } from '../../../components/Button.js';
import { SheetRows } from '../../../components/RowGroup.js';
import { SegmentedControl } from '../../../components/SegmentedControl.js';
import { SelectRow } from '../../../components/SelectRow.js';
import { Sheet } from '../../../components/Sheet.js';
import { MAX_ENTRY_MINUTES } from '../../../domain/ftl/dutySchema.js';
import { CREW_TYPE_OPTIONS, PILOT_COUNT_LABELS } from '../dutyText.js';
import { MinutesRow } from '../entry/MinutesRow.js';

const PILOT_COUNT_OPTIONS = Object.entries(PILOT_COUNT_LABELS).map(([value, label]) => ({
  value,
  label,
}));

const FACILITY_OPTIONS = [
  { value: 1, label: 'Class 1', description: 'Bunk, apart from the flight deck and cabin' },
  { value: 2, label: 'Class 2', description: 'Curtained seat, reclining 45°, 55 in pitch' },
  { value: 3, label: 'Class 3', description: 'Curtained seat, reclining 40°, leg support' },
];

export function CrewSheet({ duty, onChange, onClose }) {
  const isAugmented = duty.augmentation !== 'none';
  const isCabinCrew = duty.crewType === 'CC';

  return (
    <Sheet title="Crew" onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <SegmentedControl
        label="Your role"
        options={CREW_TYPE_OPTIONS}
        value={duty.crewType}
        onChange={(crewType) => onChange({ crewType })}
      />
      <SegmentedControl
        label="Pilots on board"
        options={PILOT_COUNT_OPTIONS}
        value={duty.augmentation}
        onChange={(augmentation) => onChange({ augmentation })}
      />
      <SheetRows>
        {isAugmented && (
          <SelectRow
            title="Pilots’ rest facility"
            options={FACILITY_OPTIONS}
            value={duty.facilityClass}
            onChange={(facilityClass) => onChange({ facilityClass })}
          />
        )}
        {isAugmented && isCabinCrew && (
          <SelectRow
            title="Cabin rest facility"
            options={FACILITY_OPTIONS}
            value={duty.cabinFacilityClass}
            onChange={(cabinFacilityClass) => onChange({ cabinFacilityClass })}
          />
        )}
        {isCabinCrew && (
          <MinutesRow
            title="Pilots report later by"
            minutes={duty.flightCrewReportDifferenceMinutes}
            maxMinutes={MAX_ENTRY_MINUTES.flightCrewReportDifferenceMinutes}
            onChange={(minutes) => onChange({ flightCrewReportDifferenceMinutes: minutes })}
          />
        )}
      </SheetRows>
    </Sheet>
  );
}
