import { useDispatch } from 'react-redux';
import { ListRow } from '../../../components/ListRow.js';
import { RowGroup } from '../../../components/RowGroup.js';
import { findWeatherCondition } from '../../../domain/holdover/weatherConditions.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { changeInputs } from '../../../store/holdover/holdoverThunks.js';
import { describeFluid, describeSnowVisibility } from '../conditionTexts.js';
import { formatTemperature } from '../holdoverTexts.js';
import { FluidSheet, FluidTypeControl } from './FluidSheet.js';
import { PlannedTakeoffRow } from './PlannedTakeoffRow.js';
import { TemperatureSheet, WeatherSheet } from './WeatherSheet.js';

export function HoldoverInputs({ holdover, result }) {
  const dispatch = useDispatch();
  const fluidSheet = useSheet();
  const temperatureSheet = useSheet();
  const weatherSheet = useSheet();
  const { inputs } = holdover;
  const isImplausible = result.reason === 'implausibleTemperature';

  return (
    <>
      {inputs.fluidType === null && (
        <FluidTypeControl
          value={null}
          onChange={(fluidType) => dispatch(changeInputs({ fluidType }))}
        />
      )}
      <RowGroup>
        <ListRow
          title="Fluid"
          value={describeFluid(inputs) ?? 'Select'}
          onPress={fluidSheet.open}
        />
        <ListRow
          title="Temperature"
          subtitle={isImplausible && 'Is the minus sign missing?'}
          valueColor={isImplausible ? 'caution' : 'primary'}
          value={inputs.oatC === null ? 'Select' : formatTemperature(inputs.oatC)}
          onPress={temperatureSheet.open}
        />
        <ListRow
          title="Weather"
          subtitle={describeSnowVisibility(holdover)}
          value={findWeatherCondition(inputs.weatherCondition)?.title ?? 'Select'}
          onPress={weatherSheet.open}
        />
        <PlannedTakeoffRow holdover={holdover} result={result} />
      </RowGroup>
      {fluidSheet.isOpen && (
        <FluidSheet
          inputs={inputs}
          onSubmit={(fluid) => dispatch(changeInputs(fluid))}
          onClose={fluidSheet.close}
        />
      )}
      {temperatureSheet.isOpen && (
        <TemperatureSheet
          oatC={inputs.oatC}
          onSubmit={(oatC) => dispatch(changeInputs({ oatC }))}
          onClose={temperatureSheet.close}
        />
      )}
      {weatherSheet.isOpen && <WeatherSheet conditions={holdover} onClose={weatherSheet.close} />}
    </>
  );
}
