// The conditions are the lookup inputs with the source and the age of their weather.
import isEqual from 'fast-deep-equal';
import { number, object } from 'yup';
import {
  createEnumSchema,
  createListSchema,
  createMapSchema,
  createOptionalSchema,
  flagSchema,
  instantSchema,
  requiredTextSchema,
} from '../schemaFields.js';
import { MINUTE_MS } from '../time/units.js';
import { inputsSchema, PERIODS } from './inputs.js';
import { MAX_REPORT_LENGTH, parseMetar } from './metar/findMetars.js';

/** The inputs that become stale. */
export const OBSERVED_INPUT_NAMES = ['oatC', 'weatherCondition'];
const ENTRY_MAX_AGE_MS = 60 * MINUTE_MS;
/** The next hourly report has been published by then. */
export const METAR_MAX_AGE_MS = 75 * MINUTE_MS;

const isMetar = (text) => typeof text === 'string' && parseMetar(text) !== undefined;

export const conditionsSchema = object({
  inputs: inputsSchema,
  /** Maps each entered name of OBSERVED_INPUT_NAMES to the instant of its entry or its METAR. */
  enteredAtByInput: createMapSchema(instantSchema),
  /** The row of the snowfall intensity table, while the weather condition depends on it. */
  snowVisibility: createOptionalSchema(
    object({
      period: createEnumSchema(PERIODS),
      maxVisibilityM: number().defined().nullable(),
    }),
  ),
  /** `inputNames` lists the inputs that still come from the report. */
  metar: createOptionalSchema(
    object({
      text: requiredTextSchema
        .max(MAX_REPORT_LENGTH)
        .test('metar', 'metar.text is not a METAR', isMetar),
      observedAt: instantSchema,
      /** The report was too old, and the pilot has confirmed that its values still apply. */
      isConfirmedCurrent: flagSchema,
      inputNames: createListSchema(createEnumSchema(OBSERVED_INPUT_NAMES)).required(),
    }),
  ),
});

export const pickConditions = ({ inputs, enteredAtByInput, snowVisibility, metar }) => ({
  inputs,
  enteredAtByInput,
  snowVisibility,
  metar,
});

export const hasEqualConditions = (first, second) =>
  isEqual(pickConditions(first), pickConditions(second));

export const isFromMetar = ({ metar }, inputName) => Boolean(metar?.inputNames.includes(inputName));

/** Returns the names of the inputs that are too old for a new timer. */
export const listStaleInputs = (conditions, now) =>
  Object.entries(conditions.enteredAtByInput)
    .filter(([name, enteredAt]) => {
      const agesFromReport = isFromMetar(conditions, name) && !conditions.metar.isConfirmedCurrent;
      const maxAgeMs = agesFromReport ? METAR_MAX_AGE_MS : ENTRY_MAX_AGE_MS;
      return now - enteredAt > maxAgeMs;
    })
    .map(([name]) => name);

/** Removes the observed inputs in `names` with their source and age. */
export function clearInputs({ inputs, enteredAtByInput, snowVisibility, metar }, names) {
  const isKept = (name) => !names.includes(name);
  const inputNames = metar?.inputNames.filter(isKept) ?? [];
  return {
    inputs: {
      ...inputs,
      ...(!isKept('oatC') && { oatC: null, confirmedOatC: null }),
      ...(!isKept('weatherCondition') && { weatherCondition: null }),
    },
    enteredAtByInput: Object.fromEntries(
      Object.entries(enteredAtByInput).filter(([name]) => isKept(name)),
    ),
    snowVisibility: isKept('weatherCondition') ? snowVisibility : null,
    metar: inputNames.length > 0 ? { ...metar, inputNames } : null,
  };
}
