// The Yup fields that the schemas of stored and shared entities are built from.
import { array, boolean, lazy, mixed, number, object, string } from 'yup';

export const requiredTextSchema = string().required();
export const optionalTextSchema = string().nullable().default(null);
export const flagSchema = boolean().default(false);

/** Epoch milliseconds. It has no range, because a device's clock can show any date. */
export const instantSchema = number().required();
export const optionalInstantSchema = number().nullable().default(null);

/** "YYYY-MM-DD" */
export const dateSchema = requiredTextSchema.matches(
  /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/,
);

export const createIntegerSchema = (min, max) => number().required().integer().min(min).max(max);

export const createEnumSchema = (values) => mixed().required().oneOf(values);

export const createOptionalSchema = (schema) => schema.nullable().default(null);

export const createListSchema = (itemSchema) => array(itemSchema).default([]);

/** An object with any keys, each of whose values satisfies `valueSchema`. */
export const createMapSchema = (valueSchema) =>
  lazy((map) => {
    const fields = Object.keys(map ?? {}).map((key) => [key, valueSchema]);
    return object(Object.fromEntries(fields)).default({});
  });

/** Validates without casting, so the text "5" is not a number. */
export const matchesSchema = (value, schema) => schema.isValidSync(value, { strict: true });
