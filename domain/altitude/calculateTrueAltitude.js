import { assertFiniteInputs, STANDARD_QNH_HPA } from './altitudeInputs.js';

export const SEA_LEVEL_TEMPERATURE_C = 15;
export const LAPSE_RATE_C_PER_FOOT = 1.98 / 1000;
const TROPOPAUSE_FEET = 36_089;
const TROPOPAUSE_TEMPERATURE_C = -56.5;
export const CELSIUS_TO_KELVIN = 273;
const FEET_PER_HPA = 27;

function calculateIsaTemperatureC(feet) {
  if (feet > TROPOPAUSE_FEET) return TROPOPAUSE_TEMPERATURE_C;
  return SEA_LEVEL_TEMPERATURE_C - LAPSE_RATE_C_PER_FOOT * feet;
}

/** Estimates true altitude in whole feet. This is not the ICAO correction for minimum altitudes. */
export function calculateTrueAltitude(indicatedFeet, { isaDeviationC, qnhHpa }) {
  assertFiniteInputs({ indicatedFeet, isaDeviationC, qnhHpa });
  const isaTemperatureK = CELSIUS_TO_KELVIN + calculateIsaTemperatureC(indicatedFeet);
  const temperatureCorrectionFeet = (indicatedFeet * isaDeviationC) / isaTemperatureK;
  const pressureCorrectionFeet = (qnhHpa - STANDARD_QNH_HPA) * FEET_PER_HPA;
  return Math.round(indicatedFeet + temperatureCorrectionFeet + pressureCorrectionFeet);
}
