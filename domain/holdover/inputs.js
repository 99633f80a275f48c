import { number, object } from 'yup';
import {
  createEnumSchema,
  createOptionalSchema,
  flagSchema,
  optionalTextSchema,
} from '../schemaFields.js';

export const AUTHORITIES = ['FAA', 'TC'];
export const PERIODS = ['day', 'night'];
export const FLUID_TYPES = [1, 2, 3, 4];
export const DILUTIONS = [100, 75, 50];
export const OAT_RANGE_C = { min: -50, max: 30 };

/**
 * A null `fluidId` selects the generic table; any other null is an input that is not entered.
 * `surface` and `rampTestSpeed` default to the values with the shorter times.
 */
export const inputsSchema = object({
  authority: createEnumSchema(AUTHORITIES).default('FAA'),
  fluidType: createOptionalSchema(createEnumSchema(FLUID_TYPES)),
  fluidId: optionalTextSchema,
  dilution: createEnumSchema(DILUTIONS).nullable().default(100),
  surface: createEnumSchema(['aluminum', 'composite']).nullable().default('composite'),
  rampTestSpeed: createEnumSchema(['low', 'middle', 'high']).default('low'),
  weatherCondition: optionalTextSchema,
  oatC: createOptionalSchema(number()),
  /** The temperature that the pilot has confirmed although it is implausible for the weather. */
  confirmedOatC: createOptionalSchema(number()),
  flapsDeployed: flagSchema,
});

export const DEFAULT_INPUTS = inputsSchema.cast({});

/** Returns the names of the `inputs` that the pilot must enter before any time is shown. */
export function listMissingInputs({
  fluidType,
  fluidId,
  dilution,
  surface,
  oatC,
  weatherCondition,
}) {
  return [
    fluidType === null && 'fluidType',
    fluidType === 3 && fluidId === null && 'fluidId',
    fluidType !== 1 && dilution === null && 'dilution',
    fluidType === 1 && surface === null && 'surface',
    !Number.isFinite(oatC) && 'oatC',
    weatherCondition === null && 'weatherCondition',
  ].filter(Boolean);
}
