// The Yup fields that the schemas of stored and shared entities are built from.
import { array, boolean, lazy, mixed, number, object, string } from 'yup';

export const requiredTextSchema = string().required();
export const optionalTextSchema = string().nullable().default(null);
export const flagSchema = boolean().default(false);

/** Epoch milliseconds. It has no range, because a device's clock can show any date. */
export const instantSchema = number().required();
export const optionalInstantSchema = number().nullable().default(null);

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
