import { array, mixed, number, object } from 'yup';
import { listTextLines } from '../../domain/qrh/documentContent.js';
import {
  createEnumSchema,
  createIntegerSchema,
  createListSchema,
  createOptionalSchema,
  instantSchema,
  optionalTextSchema,
  requiredTextSchema,
} from '../../domain/schemaFields.js';

export const STORED_PACKAGE_VERSION = 2;

/** Describes one directory of packages/. */
export const qrhPackageSchema = object({
  id: requiredTextSchema,
  storedVersion: createIntegerSchema(1, STORED_PACKAGE_VERSION).default(1),
  aircraftType: requiredTextSchema,
  qrhVersion: requiredTextSchema,
  operator: optionalTextSchema,
  effectiveDate: optionalTextSchema,
  // The airline from whose server it was downloaded.
  publisher: createOptionalSchema(object({ id: requiredTextSchema, name: requiredTextSchema })),
  source: createEnumSchema(['zip', 'conversion', 'server', 'recovered']),
  importedAt: instantSchema,
  checksum: requiredTextSchema,
  customTabs: createListSchema(object({ id: requiredTextSchema, title: requiredTextSchema })),
  aircraftCount: number().default(0),
  documentCount: number().default(0),
  previousQrhVersion: optionalTextSchema,
  // One more than that of the package which it replaced. Unlike a time, it cannot run backwards.
  installNumber: number().default(0),
});

export const aircraftSchema = object({
  msn: requiredTextSchema,
  registration: optionalTextSchema,
  variant: optionalTextSchema,
});

/** `documents` holds summaries, with `fileName`, `contentHash` and `hasTimers` in place of `blocks`. */
export const catalogSchema = object({
  aircraft: array().required(),
  trimTables: array().required(),
  documents: array().required(),
  // The SHA-256 of each image by file name. A package stored in format 1 has none.
  imageHashes: mixed().default({}),
});

export const documentSchema = object({
  id: requiredTextSchema,
  tab: requiredTextSchema,
  category: requiredTextSchema,
  title: requiredTextSchema,
  severity: optionalTextSchema,
  emergencyType: optionalTextSchema,
  applicableMsns: array().default([]),
  // No default: an empty procedure would read as complete. Yup is too slow for each block and table
  // cell, whereas listing their text is quick and throws for a malformed one.
  blocks: array()
    .required()
    .test('text', 'blocks is malformed', (blocks) => Array.isArray(listTextLines({ blocks }))),
});
