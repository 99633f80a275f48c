import { array, boolean, object, string } from 'yup';
import { createIntegerSchema, matchesSchema } from '../schemaFields.js';
import { HOUR_MS } from '../time/units.js';

export const TEMPERATURE_RANGE_C = { min: -70, max: 50 };
export const ELEVATION_RANGE_FEET = { min: -1500, max: 15_000 };
export const ALTITUDE_RANGE_FEET = { min: 0, max: 30_000 };
export const MAX_ALTITUDE_COUNT = 20;
export const MAX_NAME_LENGTH = 30;

/** An older temperature belongs to an earlier approach, and gives no correction. */
export const TEMPERATURE_MAX_AGE_MS = 3 * HOUR_MS;

const createRangeSchema = ({ min, max }) => createIntegerSchema(min, max);
const nameSchema = string().defined().max(MAX_NAME_LENGTH).default('');

/** `altitudes` are ordered from the highest. An approach holds no temperature. */
export const approachSchema = object({
  name: nameSchema,
  elevationFeet: createRangeSchema(ELEVATION_RANGE_FEET).nullable().default(null),
  altitudes: array(
    object({ name: nameSchema, feet: createRangeSchema(ALTITUDE_RANGE_FEET) }).required(),
  )
    .required()
    .max(MAX_ALTITUDE_COUNT)
    .default([]),
});

/** `isEdited` marks a change since the approach was saved or opened under its name. */
const currentApproachSchema = approachSchema.shape({
  isEdited: boolean().required().default(false),
});

export const EMPTY_APPROACH = currentApproachSchema.cast({});

/** `elevationFeet` identifies the aerodrome, so that no edit or sync applies it to another. */
const temperatureSchema = approachSchema
  .pick(['elevationFeet'])
  .shape({ temperatureC: createRangeSchema(TEMPERATURE_RANGE_C) });

// The approach is one value, so that a sync never joins the altitudes of one with another's elevation.
const COLD_INPUT_SCHEMAS = new Map([
  ['approach', currentApproachSchema.required()],
  ['temperature', temperatureSchema.required()],
]);

/** Accepts any `name` and `value`, since both can come from a paired device. */
export const isValidColdInput = (name, value) =>
  COLD_INPUT_SCHEMAS.has(name) && matchesSchema(value, COLD_INPUT_SCHEMAS.get(name));
