// The formula of ICAO PANS-OPS (Doc 8168). With 273.15 in place of 273, four published cells differ.
import { FailureError } from '../failure.js';
import { assertFiniteInputs } from './altitudeInputs.js';
import {
  CELSIUS_TO_KELVIN,
  LAPSE_RATE_C_PER_FOOT,
  SEA_LEVEL_TEMPERATURE_C,
} from './calculateTrueAltitude.js';

const ROUNDING_FEET = 10;

/** Up to these, the formula is within 5% of ICAO's accurate method. */
export const METHOD_LIMITS_FEET = { elevation: 10_000, height: 5000 };

function findLimitation(elevationFeet, heightFeet) {
  if (heightFeet < 0) return 'belowAerodrome';
  if (elevationFeet > METHOD_LIMITS_FEET.elevation) return 'elevationAboveLimit';
  return heightFeet > METHOD_LIMITS_FEET.height ? 'heightAboveLimit' : null;
}

/**
 * Corrects a published `altitudeFeet` for the `temperatureC` at the aerodrome. Returns
 * `{ correctionFeet, correctedFeet, limitation }`. The correction is rounded up to 10 ft and is 0
 * at or above ISA. `limitation` is null within the limits of the method.
 *
 * Throws "invalidNumber" for an input that is missing, not finite or physically impossible.
 */
export function calculateColdCorrection({ elevationFeet, temperatureC, altitudeFeet }) {
  assertFiniteInputs({ elevationFeet, temperatureC, altitudeFeet });
  const heightFeet = Math.max(0, altitudeFeet - elevationFeet);
  const seaLevelTemperatureC = temperatureC + LAPSE_RATE_C_PER_FOOT * elevationFeet;
  const meanTemperatureK =
    CELSIUS_TO_KELVIN + seaLevelTemperatureC - (LAPSE_RATE_C_PER_FOOT * altitudeFeet) / 2;
  if (meanTemperatureK <= 0) throw new FailureError('invalidNumber', { inputName: 'temperatureC' });
  const exactFeet =
    (heightFeet * (SEA_LEVEL_TEMPERATURE_C - seaLevelTemperatureC)) / meanTemperatureK;
  const correctionFeet = Math.max(0, Math.ceil(exactFeet / ROUNDING_FEET) * ROUNDING_FEET);

  return {
    correctionFeet,
    correctedFeet: altitudeFeet + correctionFeet,
    limitation: findLimitation(elevationFeet, altitudeFeet - elevationFeet),
  };
}
