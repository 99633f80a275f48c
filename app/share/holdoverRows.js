// The rows of a SummaryList for a holdover offer. An input that was not matched has no value.
import { getTimeName } from '../../domain/holdover/formatHoldover.js';
import { getLimitInstants, hasHoldoverTime, isTimerExpired } from '../../domain/holdover/timer.js';
import { findWeatherCondition } from '../../domain/holdover/weatherConditions.js';
import { formatAge, formatUtcTime } from '../../domain/time/formatTime.js';
import { describeFluid, describeSnowVisibility } from '../holdover/conditionTexts.js';
import { formatLimits, formatTemperature } from '../holdover/holdoverTexts.js';

export const listTimerRows = (timer, now) => [
  { label: 'Began', value: formatUtcTime(timer.startAt) },
  { label: `${getTimeName(timer)} time`, value: formatLimits(timer.limits) },
  hasHoldoverTime(timer) && {
    label: isTimerExpired(timer, now) ? 'Expired' : 'Expires',
    value: formatUtcTime(getLimitInstants(timer).expiresAt),
  },
  timer.holds.length > 0 && { label: 'Holds', value: String(timer.holds.length) },
];

export function listConditionRows(conditions, now) {
  const { inputs, enteredAtByInput, snowVisibility } = conditions;
  return [
    { label: 'Fluid', value: describeFluid(inputs) },
    { label: 'Temperature', value: inputs.oatC === null ? null : formatTemperature(inputs.oatC) },
    { label: 'Weather', value: findWeatherCondition(inputs.weatherCondition)?.title },
    snowVisibility && { label: 'Visibility', value: describeSnowVisibility(conditions) },
    {
      label: 'Age of the weather',
      value: formatAge(now - Math.min(...Object.values(enteredAtByInput))),
    },
    { label: 'Flaps/slats', value: inputs.flapsDeployed ? 'Deployed' : 'Retracted' },
  ];
}
