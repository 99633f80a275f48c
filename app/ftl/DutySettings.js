import { useDispatch, useSelector } from 'react-redux';
import { RowGroup } from '../../components/RowGroup.js';
import { SelectRow } from '../../components/SelectRow.js';
import { ToggleRow } from '../../components/Toggle.js';
import { dutySettingsChanged, selectHasFrm } from '../../store/ftl/dutySlice.js';
import { useEntryZoneSetting } from './entry/useEntryZoneSetting.js';
import { useHomeBaseSetting } from './entry/useHomeBaseSetting.js';

export function DutySettings() {
  const dispatch = useDispatch();
  const homeBaseSetting = useHomeBaseSetting();
  const entryZoneSetting = useEntryZoneSetting();
  const hasFrm = useSelector(selectHasFrm);

  return (
    <RowGroup label="Flight duty">
      <SelectRow icon="home-outline" {...homeBaseSetting} />
      <SelectRow icon="globe-outline" {...entryZoneSetting} />
      <ToggleRow
        icon="pulse-outline"
        title="Operator has FRM"
        subtitle="Its fatigue risk management covers duties in an unknown state of acclimatisation"
        isOn={hasFrm}
        onChange={(isOn) => dispatch(dutySettingsChanged({ hasFrm: isOn }))}
      />
    </RowGroup>
  );
}
