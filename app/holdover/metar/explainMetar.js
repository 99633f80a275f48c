import { isFromMetar } from '../../../domain/holdover/conditions.js';
import { loadGuidelines } from '../../../domain/holdover/guidelines.js';
import {
  getReportedSnowIntensity,
  listPhenomena,
} from '../../../domain/holdover/metar/classifyWeather.js';
import { findSnowCondition } from '../../../domain/holdover/snowIntensity.js';
import { findWeatherCondition } from '../../../domain/holdover/weatherConditions.js';
import { formatReportedVisibility } from '../conditionTexts.js';

const getConditionName = (weatherCondition) =>
  findWeatherCondition(weatherCondition).title.toLowerCase();

const formatWeatherGroups = ({ weatherGroups }) =>
  weatherGroups.filter((group) => listPhenomena([group]).length > 0).join(' ');

const formatVisibilityClause = (report, { period }) =>
  `At ${formatReportedVisibility(report)} by ${period}`;

function explainMissingCondition(report, { inputs, snowVisibility }) {
  const request = { tone: 'caution', emphasis: 'Select the weather.' };
  if (report.unknownGroups.includes('//')) {
    return { ...request, prefix: 'The station could not observe the weather. ' };
  }
  if (report.unknownGroups.length > 0) {
    return { ...request, prefix: `${report.unknownGroups.join(' ')} could not be read. ` };
  }
  if (formatWeatherGroups(report) === '') {
    return {
      ...request,
      prefix: 'No precipitation is reported, but a METAR never shows frost or freezing mist. ',
    };
  }
  if (getReportedSnowIntensity(report) && !snowVisibility) {
    return { ...request, prefix: 'Snow intensity needs a visibility, and none is reported. ' };
  }
  if (snowVisibility && inputs.oatC === null) {
    return {
      ...request,
      prefix: 'No temperature is reported. ',
      emphasis: 'Enter the temperature.',
    };
  }
  // Without this, the pilot would select the snow by the sign in the report.
  const snowCondition = findSnowCondition(snowVisibility, inputs);
  const snowText = snowCondition
    ? `${formatVisibilityClause(report, snowVisibility)} the snowfall counts as ${getConditionName(snowCondition)}. `
    : '';
  return {
    ...request,
    prefix: `The guidance names no condition for ${formatWeatherGroups(report)}. ${snowText}`,
  };
}

/** Returns the reasoning from `report` to the weather of `conditions`, as three parts of a text. */
export function explainMetar(report, conditions) {
  const { inputs, snowVisibility } = conditions;
  const { weatherCondition } = inputs;
  if (!isFromMetar(conditions, 'weatherCondition')) {
    return {
      tone: 'primary',
      prefix: 'Only the temperature is used. The weather is your own selection.',
    };
  }
  if (weatherCondition === null) return explainMissingCondition(report, conditions);

  const emphasis = getConditionName(weatherCondition);
  const snowCondition = findSnowCondition(snowVisibility, inputs);
  const { hasNoTime } = findWeatherCondition(weatherCondition);
  if (!snowCondition || (hasNoTime && weatherCondition !== snowCondition)) {
    const tone = hasNoTime ? 'warning' : 'primary';
    return { tone, prefix: `${formatWeatherGroups(report)} counts as `, emphasis, suffix: '.' };
  }

  const tone = hasNoTime ? 'warning' : 'caution';
  const prefix = `Reported as ${getReportedSnowIntensity(report)}. ${formatVisibilityClause(report, snowVisibility)} it counts as `;
  const tableText = ` (Table ${loadGuidelines(inputs.authority).snowfallIntensity.tableNumber})`;
  if (weatherCondition === snowCondition) {
    return { tone, prefix, emphasis, suffix: `${tableText}.` };
  }
  return {
    tone,
    prefix: `${prefix}${getConditionName(snowCondition)}${tableText}, and the mix as `,
    emphasis,
    suffix: '.',
  };
}
