import { useDispatch } from 'react-redux';
import { RowGroup } from '../../../components/RowGroup.js';
import { SelectRow } from '../../../components/SelectRow.js';
import { ToggleRow } from '../../../components/Toggle.js';
import { changeInputs } from '../../../store/holdover/holdoverThunks.js';

const AUTHORITY_OPTIONS = [
  { value: 'FAA', label: 'FAA' },
  { value: 'TC', label: 'Transport Canada', description: 'Unverified third-party transcription' },
];

export function TableOptions({ inputs }) {
  const dispatch = useDispatch();

  return (
    <RowGroup>
      <ToggleRow
        title="Flaps/slats deployed"
        subtitle="Before the treatment"
        isOn={inputs.flapsDeployed}
        onChange={(flapsDeployed) => dispatch(changeInputs({ flapsDeployed }))}
      />
      <SelectRow
        title="Tables"
        options={AUTHORITY_OPTIONS}
        value={inputs.authority}
        onChange={(authority) => dispatch(changeInputs({ authority }))}
      />
    </RowGroup>
  );
}
