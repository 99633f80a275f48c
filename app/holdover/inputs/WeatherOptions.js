import { useState } from 'react';
import { AppText } from '../../../components/AppText.js';
import { Banner } from '../../../components/Banner.js';
import { ExpandChevron } from '../../../components/ExpandChevron.js';
import { ListRow } from '../../../components/ListRow.js';
import { SheetRows } from '../../../components/RowGroup.js';
import { SectionLabel } from '../../../components/SectionLabel.js';
import { evaluateInputs } from '../../../domain/holdover/evaluateInputs.js';
import { listMissingInputs } from '../../../domain/holdover/inputs.js';
import {
  FREEZING_CONDITIONS,
  ICE_PELLET_CONDITIONS,
  SNOW_CONDITIONS,
} from '../../../domain/holdover/weatherConditions.js';
import { describeSnowVisibility } from '../conditionTexts.js';
import { formatLookupResult } from '../holdoverTexts.js';
import { OptionSection } from './OptionSection.js';
import { VisibilityOptions } from './VisibilityOptions.js';
import { WeatherOptionRow } from './WeatherOptionRow.js';

/** Each weather condition with its time. `onSelect` receives a change of applyChange. */
export function WeatherOptions({ conditions, onSelect, onChangePeriod, onEnterTemperature }) {
  const { inputs } = conditions;
  const [isVisibilityExpanded, setIsVisibilityExpanded] = useState(false);
  const hasTemperature = inputs.oatC !== null;
  const showsVisibility = isVisibilityExpanded && hasTemperature;
  const showsTimes = listMissingInputs(inputs).every((name) => name === 'weatherCondition');

  function toggleVisibility() {
    setIsVisibilityExpanded(!showsVisibility);
    if (!hasTemperature) onEnterTemperature();
  }

  function renderCondition({ id, title, note }) {
    const result = evaluateInputs({ ...inputs, weatherCondition: id });
    const resultText = formatLookupResult(result);
    return (
      <WeatherOptionRow
        key={id}
        title={title}
        subtitle={note}
        resultText={result.isAllowance ? `Allowance\n${resultText}` : resultText}
        hasTime={!result.reason}
        isSelected={id === inputs.weatherCondition}
        onPress={() => onSelect({ inputs: { weatherCondition: id } })}
      />
    );
  }

  return (
    <>
      {!showsTimes && (
        <Banner
          tone="primary"
          message="Each condition shows its time once the fluid and temperature are set."
          actions={
            hasTemperature ? [] : [{ label: 'Enter temperature', onPress: onEnterTemperature }]
          }
        />
      )}
      <OptionSection label="Snow, snow grains or snow pellets">
        <ListRow
          aria-expanded={showsVisibility}
          icon="eye-outline"
          title="Snow intensity from visibility"
          titleColor="primary"
          titleWeight="medium"
          subtitle={describeSnowVisibility(conditions) ?? 'Do not use the METAR’s intensity'}
          trailing={<ExpandChevron isExpanded={showsVisibility} />}
          onPress={toggleVisibility}
        />
        {showsVisibility && (
          <VisibilityOptions
            conditions={conditions}
            onSelect={onSelect}
            onChangePeriod={onChangePeriod}
          />
        )}
        {SNOW_CONDITIONS.map(renderCondition)}
      </OptionSection>
      <OptionSection label="Fog, rain, frost or hail">
        {FREEZING_CONDITIONS.map(renderCondition)}
      </OptionSection>
      <SectionLabel>Ice pellets or small hail</SectionLabel>
      <AppText variant="caption" color="textSecondary">
        These have no holdover time, but some brands have an allowance time. Treat small hail as ice
        pellets of the reported intensity, or as moderate when none is reported.
      </AppText>
      <SheetRows>
        {ICE_PELLET_CONDITIONS.map(({ id, title }) => renderCondition({ id, title, note: id }))}
      </SheetRows>
    </>
  );
}
