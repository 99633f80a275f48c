import { useDispatch } from 'react-redux';
import { NumberEntrySheet } from '../../../components/NumberEntrySheet.js';
import { Sheet } from '../../../components/Sheet.js';
import { OAT_RANGE_C } from '../../../domain/holdover/inputs.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { changeConditions, changeInputs } from '../../../store/holdover/holdoverThunks.js';
import { formatTemperature } from '../holdoverTexts.js';
import { WeatherOptions } from './WeatherOptions.js';

export const formatWeatherTitle = (oatC) =>
  oatC === null ? 'Weather' : `Weather at ${formatTemperature(oatC)}`;

export function TemperatureSheet({ oatC, onSubmit, onClose }) {
  return (
    <NumberEntrySheet
      title="Outside air temperature"
      unit="°C"
      value={oatC}
      {...OAT_RANGE_C}
      onSubmit={onSubmit}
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
    <Sheet title={formatWeatherTitle(oatC)} onClose={onClose}>
      <WeatherOptions
        conditions={conditions}
        onSelect={handleSelect}
        onChangePeriod={(period) => dispatch(changeConditions({ period }))}
        onEnterTemperature={temperatureSheet.open}
      />
      {temperatureSheet.isOpen && (
        <TemperatureSheet
          oatC={oatC}
          onSubmit={(value) => dispatch(changeInputs({ oatC: value }))}
          onClose={temperatureSheet.close}
        />
      )}
    </Sheet>
  );
}
