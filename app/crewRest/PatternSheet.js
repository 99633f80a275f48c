import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { MinutesRow } from '../../components/MinutesRow.js';
import { SheetRows } from '../../components/RowGroup.js';
import { SelectRow } from '../../components/SelectRow.js';
import { Sheet } from '../../components/Sheet.js';
import { ToggleRow } from '../../components/Toggle.js';
import { isCabinCrew } from '../../domain/crewRest/restCrews.js';
import { getCrewPattern, ROUNDING_MINUTES } from '../../domain/crewRest/restPattern.js';
import { BREAK_SEQUENCES, PATTERN_RANGES } from '../../domain/crewRest/restPlanSchema.js';
import { splitCruise } from '../../domain/crewRest/splitCruise.js';
import { BREAK_OPTIONS } from './restTexts.js';
import { RestTimeline } from './RestTimeline.js';
import { SplitSummary } from './SplitSummary.js';

const SERVICE_TITLES = {
  firstServiceMinutes: 'Service before the rest',
  middleServiceMinutes: 'Service in the middle',
  lastServiceMinutes: 'Service after the rest',
};

/** Previews a pattern on `cruise`, which may be null. `onSubmit` receives `{ pattern, periods }`. */
export function PatternSheet({
  crewId,
  cruise,
  previousPeriods,
  initialPattern,
  onSubmit,
  onClose,
}) {
  const [changes, setChanges] = useState(null);
  const pattern = { ...getCrewPattern(crewId, initialPattern), ...changes };
  const periods = cruise && splitCruise(crewId, cruise, { pattern, previousPeriods });
  const changeField = (field) => (value) => setChanges({ ...changes, [field]: value });

  const renderMinutesRow = (field, title, range) => (
    <MinutesRow
      key={field}
      title={title}
      minutes={pattern[field]}
      {...range}
      onChange={changeField(field)}
    />
  );

  function handleSubmit() {
    if (changes) onSubmit({ pattern, periods });
    onClose();
  }

  const footer = (
    <>
      <SplitSummary crewId={crewId} pattern={pattern} cruise={cruise} periods={periods} />
      <Button
        label="Use this pattern"
        disabled={Boolean(cruise) && !periods}
        onPress={handleSubmit}
      />
    </>
  );

  return (
    <Sheet title="Rest pattern" hasChanges={changes !== null} onClose={onClose} footer={footer}>
      {periods && <RestTimeline plan={{ periods, pattern }} />}
      <SheetRows>
        <SelectRow
          title="Breaks"
          options={BREAK_OPTIONS}
          value={pattern.breaks}
          onChange={changeField('breaks')}
        />
        {BREAK_SEQUENCES[pattern.breaks].includes('short') &&
          renderMinutesRow('shortBreakMinutes', 'Short break', PATTERN_RANGES.shortBreak)}
        {renderMinutesRow('handoverMinutes', 'Handover', PATTERN_RANGES.handover)}
        {isCabinCrew(crewId) &&
          Object.entries(SERVICE_TITLES).map(([field, title]) =>
            renderMinutesRow(field, title, PATTERN_RANGES.service),
          )}
        <ToggleRow
          title={`Round to ${ROUNDING_MINUTES} minutes`}
          isOn={pattern.isRounded}
          onChange={changeField('isRounded')}
        />
      </SheetRows>
    </Sheet>
  );
}
