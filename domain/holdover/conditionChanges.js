import { clearInputs, isFromMetar, METAR_MAX_AGE_MS, OBSERVED_INPUT_NAMES } from './conditions.js';
import { classifyWeather } from './metar/classifyWeather.js';
import { parseMetar } from './metar/findMetars.js';
import { getObservedAt } from './metar/getObservedAt.js';
import { findSnowCondition, getReportedSnowVisibility } from './snowIntensity.js';

/** Returns the weather condition that follows from the METAR, the visibility or the selection. */
export function deriveWeatherCondition(conditions) {
  const { inputs, snowVisibility, metar } = conditions;
  const snowCondition = findSnowCondition(snowVisibility, inputs);
  if (isFromMetar(conditions, 'weatherCondition')) {
    return classifyWeather(parseMetar(metar.text), snowCondition);
  }
  return snowVisibility ? snowCondition : inputs.weatherCondition;
}

function setInputs(conditions, changedInputs, enteredAt) {
  const observedNames = OBSERVED_INPUT_NAMES.filter((name) => name in changedInputs);
  const { inputs, enteredAtByInput, ...sources } = clearInputs(conditions, observedNames);
  for (const name of observedNames) enteredAtByInput[name] = enteredAt;
  return { ...sources, inputs: { ...inputs, ...changedInputs }, enteredAtByInput };
}

function setMetar(conditions, { report, period, isConfirmedCurrent = false }, now) {
  const observedAt = getObservedAt(report, now);
  const { oatC, text } = report;
  const reportedInputs = { weatherCondition: null, ...(oatC !== null && { oatC }) };
  const { authority } = conditions.inputs;
  return {
    ...setInputs(conditions, reportedInputs, isConfirmedCurrent ? now : observedAt),
    snowVisibility: getReportedSnowVisibility(report, { period, authority }),
    metar: { text, observedAt, isConfirmedCurrent, inputNames: Object.keys(reportedInputs) },
  };
}

/**
 * Returns the conditions after `change`, whose optional fields apply in this order:
 * - `metar`, `{ report, period, isConfirmedCurrent? }`, replaces the weather and the temperature;
 * - `inputs` holds input fields;
 * - `snowVisibility` replaces the weather with snow of that visibility;
 * - `period` changes day or night of the current visibility.
 */
export function applyConditionChange(
  conditions,
  { metar, inputs = {}, snowVisibility, period },
  now,
) {
  let next = setInputs(metar ? setMetar(conditions, metar, now) : conditions, inputs, now);
  if (snowVisibility) {
    next = { ...setInputs(next, { weatherCondition: null }, now), snowVisibility };
  }
  if (period && next.snowVisibility) next.snowVisibility = { ...next.snowVisibility, period };
  return { ...next, inputs: { ...next.inputs, weatherCondition: deriveWeatherCondition(next) } };
}

/** Returns why the `metar` of a change must not replace the weather of `conditions`, or null. */
export function findMetarFailure({ metar }, { report, isConfirmedCurrent }, now) {
  const observedAt = getObservedAt(report, now);
  const isSameStation = metar && parseMetar(metar.text).station === report.station;
  if (isSameStation && !metar.isConfirmedCurrent && observedAt < metar.observedAt) {
    return { code: 'metarSuperseded' };
  }
  const isTooOld = now - observedAt >= METAR_MAX_AGE_MS;
  return isTooOld && !isConfirmedCurrent ? { code: 'metarTooOld' } : null;
}
