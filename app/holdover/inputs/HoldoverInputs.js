import { useDispatch } from 'react-redux';
import { ListRow } from '../../../components/ListRow.js';
import { RowGroup } from '../../../components/RowGroup.js';
import { SegmentedControl } from '../../../components/SegmentedControl.js';
import { SelectRow } from '../../../components/SelectRow.js';
import { ToggleRow } from '../../../components/Toggle.js';
import { findFluid } from '../../../domain/holdover/fluids.js';
import {
  formatDilution,
  formatFluidType,
  formatTemperature,
} from '../../../domain/holdover/formatHoldover.js';
import { FLUID_TYPES, listMissingInputs } from '../../../domain/holdover/inputs.js';
import { findWeatherCondition } from '../../../domain/holdover/weatherConditions.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { changeInputs } from '../../../store/holdover/holdoverThunks.js';
import { FluidSheet } from './FluidSheet.js';
import { TemperatureSheet } from './TemperatureSheet.js';
import { WeatherSheet } from './WeatherSheet.js';

const TYPE_OPTIONS = FLUID_TYPES.map((value) => ({ value, label: formatFluidType(value) }));
const SURFACE_OPTIONS = [
  { value: 'composite', label: 'Composite', description: 'The shorter times' },
  { value: 'aluminum', label: 'Aluminium', description: 'Critical surfaces mainly of aluminium' },
];
const RAMP_TEST_OPTIONS = [
  { value: 'low', label: 'Low speed', description: 'Use this if unsure' },
  { value: 'middle', label: 'Middle speed', description: 'If the aircraft manufacturer says so' },
  { value: 'high', label: 'High speed', description: 'If the aircraft manufacturer says so' },
];
const AUTHORITY_OPTIONS = [
  { value: 'FAA', label: 'FAA' },
  { value: 'TC', label: 'Transport Canada', description: 'Unverified third-party transcription' },
];
const FLUID_FIELDS = ['fluidType', 'fluidId', 'dilution'];

function describeFluid(guidelines, inputs) {
  if (listMissingInputs(inputs).some((field) => FLUID_FIELDS.includes(field))) return 'Select';
  const name = findFluid(guidelines, inputs.fluidId)?.name ?? 'Generic';
  return `${name} · ${formatDilution(inputs.dilution)}`;
}

export function HoldoverInputs({ guidelines, inputs }) {
  const dispatch = useDispatch();
  const fluidSheet = useSheet();
  const temperatureSheet = useSheet();
  const weatherSheet = useSheet();
  const applyChanges = (changes) => dispatch(changeInputs(changes));
  const sheetProps = { guidelines, inputs, onChange: applyChanges };

  function handleChangeType(fluidType) {
    if (fluidType !== inputs.fluidType) applyChanges({ fluidType, fluidId: null });
  }

  return (
    <>
      <SegmentedControl
        label="Fluid type"
        options={TYPE_OPTIONS}
        value={inputs.fluidType}
        onChange={handleChangeType}
      />
      <RowGroup>
        {inputs.fluidType === 1 ? (
          <SelectRow
            title="Wing surface"
            options={SURFACE_OPTIONS}
            value={inputs.surface}
            onChange={(surface) => applyChanges({ surface })}
          />
        ) : (
          <ListRow
            title="Fluid"
            value={describeFluid(guidelines, inputs)}
            onPress={fluidSheet.open}
          />
        )}
        {inputs.fluidType === 3 && (
          <SelectRow
            title="Ramp test"
            options={RAMP_TEST_OPTIONS}
            value={inputs.rampTestSpeed}
            onChange={(rampTestSpeed) => applyChanges({ rampTestSpeed })}
          />
        )}
        <ListRow
          title="Temperature"
          value={inputs.oatC === null ? 'Select' : formatTemperature(inputs.oatC)}
          onPress={temperatureSheet.open}
        />
        <ListRow
          title="Weather"
          value={findWeatherCondition(inputs.weatherCondition)?.title ?? 'Select'}
          onPress={weatherSheet.open}
        />
        <ToggleRow
          title="Flaps/slats deployed"
          subtitle="Before the treatment"
          isOn={inputs.flapsDeployed}
          onChange={(flapsDeployed) => applyChanges({ flapsDeployed })}
        />
        <SelectRow
          title="Tables"
          options={AUTHORITY_OPTIONS}
          value={inputs.authority}
          onChange={(authority) => applyChanges({ authority })}
        />
      </RowGroup>
      {fluidSheet.isOpen && <FluidSheet {...sheetProps} onClose={fluidSheet.close} />}
      {temperatureSheet.isOpen && (
        <TemperatureSheet {...sheetProps} onClose={temperatureSheet.close} />
      )}
      {weatherSheet.isOpen && <WeatherSheet {...sheetProps} onClose={weatherSheet.close} />}
    </>
  );
}
