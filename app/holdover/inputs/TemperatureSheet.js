import { NumberEntrySheet } from '../../../components/NumberEntrySheet.js';
import { OAT_RANGE_C } from '../../../domain/holdover/inputs.js';

export function TemperatureSheet({ inputs, onChange, onClose }) {
  return (
    <NumberEntrySheet
      title="Outside air temperature"
      unit="°C"
      value={inputs.oatC}
      min={OAT_RANGE_C.min}
      max={OAT_RANGE_C.max}
      onSubmit={(oatC) => onChange({ oatC })}
      onClose={onClose}
    />
  );
}
