import { AppText } from '../../../components/AppText.js';
import { SheetRows } from '../../../components/RowGroup.js';
import { SectionLabel } from '../../../components/SectionLabel.js';
import { listMissingInputs } from '../../../domain/holdover/inputs.js';
import { lookUpAllowance } from '../../../domain/holdover/lookUpAllowance.js';
import { ICE_PELLET_CONDITIONS } from '../../../domain/holdover/weatherConditions.js';
import { WeatherOptionRow } from './WeatherOptionRow.js';

export function IcePelletOptions({ guidelines, inputs, onSelect }) {
  function renderCondition({ id, title }) {
    const query = { ...inputs, weatherCondition: id };
    const { minutes, reason } = lookUpAllowance(guidelines, query);
    const timeText = reason ? 'No time' : `Allowance\n${minutes} min`;
    return (
      <WeatherOptionRow
        key={id}
        title={title}
        subtitle={id}
        resultText={listMissingInputs(query).length > 0 ? null : timeText}
        hasTime={!reason}
        isSelected={id === inputs.weatherCondition}
        onPress={() => onSelect(id)}
      />
    );
  }

  return (
    <>
      <SectionLabel>Ice pellets or small hail</SectionLabel>
      <AppText variant="caption" color="textSecondary">
        These have no holdover time, but some brands have an allowance time. Treat small hail as ice
        pellets of the reported intensity, or as moderate when none is reported.
      </AppText>
      <SheetRows>{ICE_PELLET_CONDITIONS.map(renderCondition)}</SheetRows>
    </>
  );
}
