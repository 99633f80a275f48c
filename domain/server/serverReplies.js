import { number, object, string } from 'yup';
import { FailureError } from '../failure.js';
import {
  createOptionalSchema,
  dateSchema,
  optionalTextSchema,
  requiredTextSchema,
} from '../schemaFields.js';
import { serverRecordSchema } from '../versions/recordSchema.js';

export const firebaseConfigSchema = object({
  apiKey: requiredTextSchema,
  // The project id becomes part of the functions' host name.
  projectId: requiredTextSchema.matches(/^[a-z0-9-]+$/),
  appId: requiredTextSchema,
});

const serverConfigSchema = object({
  airlineName: string().trim().required().max(80),
  firebase: firebaseConfigSchema,
});

/** A listing is a `packages` document: the description of one published revision. */
export const listingSchema = object({
  id: requiredTextSchema,
  aircraftType: requiredTextSchema,
  qrhVersion: requiredTextSchema,
  effectiveDate: createOptionalSchema(dateSchema),
  checksum: requiredTextSchema.matches(/^[0-9a-f]{64}$/),
  sizeBytes: number().required().integer().positive(),
  publishedAt: number().default(0),
});

/** Describes a `packages` document that listingSchema refuses because of `fieldName`. */
export const invalidListingSchema = object({
  id: requiredTextSchema,
  aircraftType: optionalTextSchema,
  fieldName: requiredTextSchema,
});

/** Parses the text of crosscheck.json. */
export function parseServerConfig(text) {
  try {
    return serverConfigSchema.json().validateSync(text.trim(), { stripUnknown: true });
  } catch (cause) {
    throw new FailureError('invalidServerConfig', { cause });
  }
}

/** Parses each document alone, so that a malformed one hides no other. */
function parseDocuments(schema, documents) {
  const values = [];
  const failures = [];
  for (const document of documents) {
    try {
      values.push(schema.validateSync(document, { stripUnknown: true }));
    } catch (error) {
      failures.push({ document, fieldName: error.path });
    }
  }
  return { values, failures };
}

export function parseListings(documents) {
  const { values, failures } = parseDocuments(listingSchema, documents);
  const invalidListings = failures.map(({ document: { id, aircraftType }, fieldName }) => ({
    id,
    aircraftType: (typeof aircraftType === 'string' && aircraftType) || null,
    fieldName,
  }));
  return { listings: values, invalidListings };
}

export function parseVersionRecords(documents) {
  const { values, failures } = parseDocuments(serverRecordSchema, documents);
  return { records: values, invalidIds: failures.map(({ document }) => document.id) };
}
