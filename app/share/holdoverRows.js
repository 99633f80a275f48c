// The rows of a SummaryList for a holdover offer. An input that was not matched has no value.
import { findFluid } from '../../domain/holdover/fluids.js';
import {
  formatDilution,
  formatFluidType,
  formatHoldoverRange,
  formatTemperature,
} from '../../domain/holdover/formatHoldover.js';
import { getLimitInstants, hasHoldoverTime, isTimerExpired } from '../../domain/holdover/timer.js';
import { findWeatherCondition } from '../../domain/holdover/weatherConditions.js';
import { formatUtcTime } from '../../domain/time/formatTime.js';

const SURFACE_LABELS = { aluminum: 'Aluminium', composite: 'Composite' };
const RAMP_TEST_LABELS = { low: 'Low speed', middle: 'Middle speed', high: 'High speed' };

function listLimitRows(timer, now) {
  if (!hasHoldoverTime(timer)) {
    return [{ label: 'Holdover time', value: timer.limits ? 'None' : 'Not known yet' }];
  }
  return [
    { label: 'Holdover time', value: formatHoldoverRange(timer.limits) },
    {
      label: isTimerExpired(timer, now) ? 'Expired' : 'Expires',
      value: formatUtcTime(getLimitInstants(timer).expiresAt),
    },
  ];
}

export const listTimerRows = (timer, now) => [
  { label: 'Began', value: formatUtcTime(timer.startAt) },
  ...listLimitRows(timer, now),
  timer.holds.length > 0 && { label: 'Holds', value: String(timer.holds.length) },
];

function listFluidRows(guidelines, { fluidType, fluidId, dilution, surface, rampTestSpeed }) {
  if (fluidType === null) return [{ label: 'Fluid' }];
  if (fluidType === 1) {
    return [
      { label: 'Fluid', value: formatFluidType(fluidType) },
      { label: 'Wing surface', value: SURFACE_LABELS[surface] },
    ];
  }
  return [
    { label: 'Fluid', value: `${formatFluidType(fluidType)} · ${formatDilution(dilution)}` },
    { label: 'Brand', value: findFluid(guidelines, fluidId)?.name ?? 'Generic' },
    fluidType === 3 && { label: 'Ramp test', value: RAMP_TEST_LABELS[rampTestSpeed] },
  ];
}

export const listInputRows = (guidelines, inputs) => [
  ...listFluidRows(guidelines, inputs),
  { label: 'Temperature', value: inputs.oatC === null ? null : formatTemperature(inputs.oatC) },
  { label: 'Weather', value: findWeatherCondition(inputs.weatherCondition)?.title },
  { label: 'Flaps/slats', value: inputs.flapsDeployed ? 'Deployed' : 'Retracted' },
];
