import { useState } from 'react';
import { Banner } from '../../../components/Banner.js';
import { ExpandChevron } from '../../../components/ExpandChevron.js';
import { ListRow } from '../../../components/ListRow.js';
import { Sheet } from '../../../components/Sheet.js';
import { evaluateInputs } from '../../../domain/holdover/evaluateInputs.js';
import { formatLookupResult, formatTemperature } from '../../../domain/holdover/formatHoldover.js';
import { listMissingInputs } from '../../../domain/holdover/inputs.js';
import {
  FREEZING_CONDITIONS,
  SNOW_CONDITIONS,
} from '../../../domain/holdover/weatherConditions.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { IcePelletOptions } from './IcePelletOptions.js';
import { OptionSection } from './OptionSection.js';
import { TemperatureSheet } from './TemperatureSheet.js';
import { VisibilityOptions } from './VisibilityOptions.js';
import { WeatherOptionRow } from './WeatherOptionRow.js';

export function WeatherSheet({ guidelines, inputs, onChange, onClose }) {
  const [isVisibilityExpanded, setIsVisibilityExpanded] = useState(false);
  const temperatureSheet = useSheet();
  const hasTemperature = inputs.oatC !== null;
  const showsVisibility = isVisibilityExpanded && hasTemperature;
  const showsTimes = listMissingInputs(inputs).every((name) => name === 'weatherCondition');
  const temperatureAction = {
    label: 'Enter temperature',
    onPress: temperatureSheet.open,
  };

  function handleSelect(weatherCondition) {
    onChange({ weatherCondition });
    onClose();
  }

  function toggleVisibility() {
    setIsVisibilityExpanded(!showsVisibility);
    if (!hasTemperature) temperatureSheet.open();
  }

  function renderCondition({ id, title, note }) {
    const result = evaluateInputs({ ...inputs, weatherCondition: id });
    return (
      <WeatherOptionRow
        key={id}
        title={title}
        subtitle={note}
        resultText={formatLookupResult(result)}
        hasTime={!result.reason}
        isSelected={id === inputs.weatherCondition}
        onPress={() => handleSelect(id)}
      />
    );
  }

  return (
    <Sheet
      title={hasTemperature ? `Weather at ${formatTemperature(inputs.oatC)}` : 'Weather'}
      onClose={onClose}
    >
      {!showsTimes && (
        <Banner
          tone="primary"
          message="Each condition shows its time once the fluid and temperature are set."
          actions={hasTemperature ? [] : [temperatureAction]}
        />
      )}
      <OptionSection label="Snow, snow grains or snow pellets">
        <ListRow
          aria-expanded={showsVisibility}
          icon="eye-outline"
          title="Snow intensity from visibility"
          titleColor="primary"
          titleWeight="medium"
          subtitle="Do not use the METAR’s intensity"
          trailing={<ExpandChevron isExpanded={showsVisibility} />}
          onPress={toggleVisibility}
        />
        {showsVisibility && (
          <VisibilityOptions guidelines={guidelines} oatC={inputs.oatC} onClose={onClose} />
        )}
        {SNOW_CONDITIONS.map(renderCondition)}
      </OptionSection>
      <OptionSection label="Fog, rain, frost or hail">
        {FREEZING_CONDITIONS.map(renderCondition)}
      </OptionSection>
      <IcePelletOptions guidelines={guidelines} inputs={inputs} onSelect={handleSelect} />
      {temperatureSheet.isOpen && (
        <TemperatureSheet inputs={inputs} onChange={onChange} onClose={temperatureSheet.close} />
      )}
    </Sheet>
  );
}
