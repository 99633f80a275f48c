import { useDispatch, useSelector } from 'react-redux';
import { MinutesRow } from '../../components/MinutesRow.js';
import { RowGroup } from '../../components/RowGroup.js';
import { SelectRow } from '../../components/SelectRow.js';
import { SheetRow } from '../../components/SheetRow.js';
import { ToggleRow } from '../../components/Toggle.js';
import { MAX_ENTRY_MINUTES } from '../../domain/ftl/dutySchema.js';
import { dutySettingsChanged, selectDutySettings } from '../../store/ftl/dutySettingsSlice.js';
import { chooseCrewType } from '../../store/ftl/dutyThunks.js';
import { selectHomeBase } from '../../store/ftl/rosterSelectors.js';
import { CREW_TYPE_OPTIONS, formatLocation } from './dutyText.js';
import { useEntryZoneSetting } from './entry/useEntryZoneSetting.js';
import { HomeBaseSheet } from './setup/HomeBaseSheet.js';

const SCHEDULE_TYPE_OPTIONS = [
  { value: 'early', label: 'Early type', description: 'Starts until 05:59, finishes from 23:00' },
  { value: 'late', label: 'Late type', description: 'Starts until 06:59, finishes from 00:00' },
  {
    value: 'either',
    label: 'Both types',
    description: 'The stricter choice while you do not know your authority’s type',
  },
];

export function DutySettings() {
  const dispatch = useDispatch();
  const settings = useSelector(selectDutySettings);
  const homeBase = useSelector(selectHomeBase);
  const entryZoneSetting = useEntryZoneSetting();
  const changeSettings = (changes) => dispatch(dutySettingsChanged(changes));

  return (
    <RowGroup label="Flight duty">
      <SelectRow
        icon="person-outline"
        title="Your role"
        options={CREW_TYPE_OPTIONS}
        value={settings.crewType}
        onChange={(crewType) => dispatch(chooseCrewType(crewType))}
      />
      <SheetRow
        icon="home-outline"
        title="Home base"
        value={homeBase ? formatLocation(homeBase) : 'Select'}
        renderSheet={(onClose) => <HomeBaseSheet onClose={onClose} />}
      />
      <SelectRow icon="globe-outline" {...entryZoneSetting} />
      <MinutesRow
        icon="sync-outline"
        title="Minimum turnaround"
        minutes={settings.minTurnaroundMinutes}
        maxMinutes={MAX_ENTRY_MINUTES.minTurnaroundMinutes}
        onChange={(minTurnaroundMinutes) => changeSettings({ minTurnaroundMinutes })}
      />
      <SelectRow
        icon="moon-outline"
        title="Disruptive schedule"
        options={SCHEDULE_TYPE_OPTIONS}
        value={settings.disruptiveScheduleType}
        onChange={(disruptiveScheduleType) => changeSettings({ disruptiveScheduleType })}
      />
      <ToggleRow
        icon="pulse-outline"
        title="Operator has FRM"
        subtitle="Its fatigue risk management covers reduced rest and an unknown state of acclimatisation"
        isOn={settings.hasFrm}
        onChange={(hasFrm) => changeSettings({ hasFrm })}
      />
    </RowGroup>
  );
}
