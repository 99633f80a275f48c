import { array, number, object, string } from 'yup';
import { FailureError } from '../failure.js';
import { optionalTextSchema, requiredTextSchema } from '../schemaFields.js';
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

/** A listing is a `packages` document: the description of one published package. */
export const listingSchema = object({
  id: requiredTextSchema,
  aircraftType: requiredTextSchema,
  qrhVersion: requiredTextSchema,
  effectiveDate: optionalTextSchema.matches(/^\d{4}-\d{2}-\d{2}$/),
  checksum: requiredTextSchema.matches(/^[0-9a-f]{64}$/),
  sizeBytes: number().required().integer().positive(),
});

function parseReply(schema, reply, errorCode) {
  try {
    return schema.validateSync(reply, { stripUnknown: true });
  } catch (error) {
    throw new FailureError(errorCode, { cause: error });
  }
}

/** Parses the text of crosscheck.json. */
export const parseServerConfig = (text) =>
  parseReply(serverConfigSchema.json(), text.trim(), 'invalidServerConfig');

export const parseListings = (documents) =>
  parseReply(array(listingSchema), documents, 'invalidResponse');

export const parseVersionRecords = (documents) =>
  parseReply(array(serverRecordSchema), documents, 'invalidResponse');
