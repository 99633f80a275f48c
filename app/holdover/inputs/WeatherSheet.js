import { useDispatch } from 'react-redux';
import { NumberEntrySheet } from '../../../components/NumberEntrySheet.js';
import { Sheet } from '../../../components/Sheet.js';
import { formatTemperature } from '../../../domain/holdover/formatHoldover.js';
import { OAT_RANGE_C } from '../../../domain/holdover/inputs.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { changeConditions, changeInputs } from '../../../store/holdover/holdoverThunks.js';
import { WeatherOptions } from './WeatherOptions.js';

export function TemperatureSheet({ oatC, onClose }) {
  const dispatch = useDispatch();
  return (
    <NumberEntrySheet
      title="Outside air temperature"
      unit="°C"
      value={oatC}
      {...OAT_RANGE_C}
      onSubmit={(value) => dispatch(changeInputs({ oatC: value }))}
      onClose={onClose}
    />
  );
}

export function WeatherSheet({ conditions, onClose }) {
  const dispatch = useDispatch();
  const temperatureSheet = useSheet();
  const { oatC } = conditions.inputs;

  function handleSelect(change) {
    dispatch(changeConditions(change));
    onClose();
  }

  return (
    <Sheet
      title={oatC === null ? 'Weather' : `Weather at ${formatTemperature(oatC)}`}
      onClose={onClose}
    >
      <WeatherOptions
        conditions={conditions}
        onSelect={handleSelect}
        onChangePeriod={(period) => dispatch(changeConditions({ period }))}
        onEnterTemperature={temperatureSheet.open}
      />
      {temperatureSheet.isOpen && <TemperatureSheet oatC={oatC} onClose={temperatureSheet.close} />}
    </Sheet>
  );
}
