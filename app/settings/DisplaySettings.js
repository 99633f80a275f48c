import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { ListRow } from '../../components/ListRow.js';
import { RowGroup } from '../../components/RowGroup.js';
import { SelectRow } from '../../components/SelectRow.js';
import { ToggleRow } from '../../components/Toggle.js';
import { selectSettings, settingsChanged } from '../../store/settings/settingsSlice.js';

const THEME_OPTIONS = [
  { value: 'dark', label: 'Dark', description: 'For the cockpit at night' },
  { value: 'light', label: 'Light', description: 'For bright daylight' },
  { value: 'system', label: 'System', description: 'Follows this device' },
];

const TEXT_SIZE_OPTIONS = [
  { value: 'standard', label: 'Standard' },
  { value: 'large', label: 'Large' },
  { value: 'largest', label: 'Largest' },
];

export function DisplaySettings() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const createChangeHandler = (name) => (value) => dispatch(settingsChanged({ [name]: value }));

  return (
    <RowGroup label="Display">
      <SelectRow
        icon="moon-outline"
        title="Theme"
        options={THEME_OPTIONS}
        value={settings.theme}
        onChange={createChangeHandler('theme')}
      />
      <SelectRow
        icon="text-outline"
        title="Procedure text"
        options={TEXT_SIZE_OPTIONS}
        value={settings.procedureTextSize}
        onChange={createChangeHandler('procedureTextSize')}
      />
      <ToggleRow
        icon="sunny-outline"
        title="Keep screen awake"
        isOn={settings.keepAwake}
        onChange={createChangeHandler('keepAwake')}
      />
      <ListRow
        icon="swap-vertical-outline"
        title="Tab order and visibility"
        onPress={() => navigation.navigate('TabOrder')}
      />
    </RowGroup>
  );
}
