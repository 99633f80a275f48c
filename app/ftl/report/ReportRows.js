import { Button } from '../../../components/Button.js';
import { SheetRows } from '../../../components/RowGroup.js';
import { SelectRow } from '../../../components/SelectRow.js';
import { Sheet } from '../../../components/Sheet.js';
import { SheetRow } from '../../../components/SheetRow.js';
import { DUTY_TYPES } from '../../../domain/ftl/dutySchema.js';
import { changeDutyType, replaceSectors } from '../../../domain/ftl/editSectors.js';
import { hasSectors } from '../../../domain/ftl/sectors.js';
import { joinTexts } from '../../../domain/text/joinTexts.js';
import { getNextZonedInstant } from '../../../domain/time/timeZones.js';
import { MINUTE_MS } from '../../../domain/time/units.js';
import { DUTY_TYPE_LABELS, formatAcclimatisation, formatCrew, formatRoute } from '../dutyText.js';
import { ClockTimeRow } from '../entry/ClockTimeRow.js';
import { ZoneRow } from '../entry/LocationSheet.js';
import { useEntryZoneSetting } from '../entry/useEntryZoneSetting.js';
import { AcclimatisationOptions } from './AcclimatisationOptions.js';
import { CrewSheet } from './CrewSheet.js';
import { DelayStandbySheet } from './DelayStandbySheet.js';
import { RouteSheet } from './RouteSheet.js';
import { SectorCountRow } from './SectorCountRow.js';

const TYPE_DESCRIPTIONS = {
  ground: 'Simulator, training or office',
  otherStandby: 'At home or in a hotel',
  reserve: 'At least 10 hours of notice',
};
const TYPE_OPTIONS = DUTY_TYPES.map((value) => ({
  value,
  label: DUTY_TYPE_LABELS[value],
  description: TYPE_DESCRIPTIONS[value],
}));
const GROUND_LABELS = ['Simulator', 'Training', 'Office', 'Medical'];

const listLabelOptions = ({ label }) => [
  ...[...new Set([...GROUND_LABELS, label])]
    .filter(Boolean)
    .map((value) => ({ value, label: value })),
  { value: null, label: 'Other' },
];

/** The rows below the keypad of the report editor. `draft` is from useReportDraft. */
export function ReportRows({ draft }) {
  const { duty, origin, clock, evaluation, hasTime, changeFields } = draft;
  const entryZoneSetting = useEntryZoneSetting();
  const isFlight = duty.type === 'flight';
  const routeText = formatRoute(duty.sectors);
  const exceptionText = joinTexts([
    duty.delay && 'Delay',
    duty.standby && 'Standby',
    duty.joinsPrevious && 'Joined',
    duty.restReductionMinutes > 0 && 'Reduced rest',
  ]);

  function changeType(type) {
    if (type !== duty.type) changeFields(changeDutyType(duty, type));
  }

  return (
    <SheetRows>
      <SelectRow title="Type" options={TYPE_OPTIONS} value={duty.type} onChange={changeType} />
      {hasSectors(duty) && (
        <SheetRow
          title="Route"
          value={routeText || 'Optional'}
          valueColor={routeText ? 'primary' : 'textSecondary'}
          renderSheet={(onClose) => (
            <RouteSheet
              duty={duty}
              suggestedCode={evaluation?.origin.code}
              onChange={changeFields}
              onClose={onClose}
            />
          )}
        />
      )}
      {hasSectors(duty) ? (
        <SectorCountRow
          sectors={duty.sectors}
          onChange={(sectors) => changeFields(replaceSectors(duty, sectors))}
        />
      ) : (
        <ClockTimeRow
          title="Ends"
          instant={duty.endAt}
          clock={clock}
          disabled={!hasTime}
          resolveInstant={(minuteOfDay) =>
            getNextZonedInstant(duty.reportAt + MINUTE_MS, minuteOfDay, clock.zone)
          }
          onChange={(endAt) => changeFields({ endAt })}
        />
      )}
      {duty.type === 'ground' && (
        <SelectRow
          title="Activity"
          options={listLabelOptions(duty)}
          value={duty.label}
          onChange={(label) => changeFields({ label })}
        />
      )}
      {isFlight && (
        <SheetRow
          title="Crew"
          value={formatCrew(duty)}
          renderSheet={(onClose) => (
            <CrewSheet duty={duty} onChange={changeFields} onClose={onClose} />
          )}
        />
      )}
      {isFlight && (
        <SheetRow
          title="Acclimatisation"
          value={evaluation ? formatAcclimatisation(evaluation.acclimatisation) : undefined}
          disabled={!hasTime}
          renderSheet={(onClose) => (
            <Sheet
              title="Acclimatisation"
              onClose={onClose}
              footer={<Button label="Done" onPress={onClose} />}
            >
              <AcclimatisationOptions evaluation={evaluation} onChange={changeFields} />
            </Sheet>
          )}
        />
      )}
      {hasSectors(duty) && (
        <SheetRow
          title="Delay or standby"
          value={exceptionText || 'None'}
          valueColor={exceptionText ? 'primary' : 'textSecondary'}
          disabled={!hasTime}
          renderSheet={(onClose) => <DelayStandbySheet draft={draft} onClose={onClose} />}
        />
      )}
      {!origin.code && (
        <ZoneRow
          title="Time zone"
          timeZone={origin.timeZone}
          onChange={(timeZone) => changeFields({ timeZone })}
        />
      )}
      <SelectRow {...entryZoneSetting} />
    </SheetRows>
  );
}
