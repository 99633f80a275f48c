import { array, boolean, number, object, string } from 'yup';
import { ServerError } from './ServerError.js';

const serverConfigSchema = object({
  airlineName: string().trim().required().max(80),
  firebase: object({
    apiKey: string().required(),
    // The project id becomes part of the functions' host name.
    projectId: string()
      .required()
      .matches(/^[a-z0-9-]+$/),
    appId: string().required(),
  }),
});

const listingsSchema = array(
  object({
    id: string().required(),
    aircraftType: string().required(),
    qrhVersion: string().required(),
    effectiveDate: string()
      .matches(/^\d{4}-\d{2}-\d{2}$/)
      .nullable()
      .default(null),
    checksum: string()
      .required()
      .matches(/^[0-9a-f]{64}$/),
    sizeBytes: number().required().integer().positive(),
  }),
);

// The rules do not validate what an administrator writes in the Firebase console.
const versionRecordsSchema = array(
  object({
    id: string().required(),
    airlineId: string().required(),
    ownerId: string().nullable().default(null),
    isPublished: boolean().required(),
    name: string().required(),
    installed: string().ensure(),
    latest: string().nullable().default(null),
    storeId: string().nullable().default(null),
    notes: string().ensure(),
    archived: boolean().default(false),
    updatedAt: number().default(0),
  }),
);

function parseReply(schema, reply, errorCode) {
  try {
    return schema.validateSync(reply, { stripUnknown: true });
  } catch (error) {
    throw new ServerError(errorCode, { cause: error });
  }
}

/** Parses the text of crosscheck.json. */
export const parseServerConfig = (text) =>
  parseReply(serverConfigSchema.json(), text.trim(), 'invalidServerConfig');

/** A listing is a `packages` document: the description of one published package. */
export const parseListings = (documents) =>
  parseReply(listingsSchema, documents, 'invalidResponse');

export const parseVersionRecords = (documents) =>
  parseReply(versionRecordsSchema, documents, 'invalidResponse');
