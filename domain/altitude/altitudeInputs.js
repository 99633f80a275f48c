import { FailureError } from '../failure.js';

export const STANDARD_QNH_HPA = 1013;

export const DEFAULT_ALTITUDE_INPUTS = {
  isaDeviationC: 0,
  qnhHpa: STANDARD_QNH_HPA,
  qnhUnit: 'hPa',
  scale: 'icao',
  maxAltitudeFeet: 43_000,
};

export const ALTITUDE_INPUT_RANGES = {
  isaDeviationC: { min: -70, max: 50 },
  qnhHpa: { min: 870, max: 1090 },
  maxAltitudeFeet: { min: 10_000, max: 51_000 },
};

const SCALES = ['icao', 'metric'];
const QNH_UNITS = ['hPa', 'inHg'];

/** Accepts any `name` and `value`, since both can come from a paired device. */
export function isValidAltitudeInput(name, value) {
  if (name === 'scale') return SCALES.includes(value);
  if (name === 'qnhUnit') return QNH_UNITS.includes(value);
  if (!Object.keys(ALTITUDE_INPUT_RANGES).includes(name)) return false;
  const { min, max } = ALTITUDE_INPUT_RANGES[name];
  // A QNH that was entered in inHg has a fraction.
  const isNumber = name === 'qnhHpa' ? Number.isFinite(value) : Number.isInteger(value);
  return isNumber && value >= min && value <= max;
}

/** Throws "invalidNumber" with the `inputName`. Arithmetic would read null as 0. */
export function assertFiniteInputs(inputs) {
  const inputName = Object.keys(inputs).find((name) => !Number.isFinite(inputs[name]));
  if (inputName) throw new FailureError('invalidNumber', { inputName });
}
