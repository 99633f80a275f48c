import { boolean, object, string } from 'yup';
import {
  createMapSchema,
  flagSchema,
  instantSchema,
  optionalTextSchema,
  requiredTextSchema,
} from '../schemaFields.js';

export const EDITABLE_FIELD_NAMES = ['name', 'installed', 'latest', 'storeId', 'notes', 'archived'];

// firestore.rules enforces the same limits.
export const MAX_FIELD_LENGTHS = { name: 80, installed: 40, latest: 40, notes: 1000 };

export const recordSchema = object({
  id: requiredTextSchema,
  name: requiredTextSchema,
  installed: string().ensure(),
  latest: optionalTextSchema,
  storeId: optionalTextSchema,
  notes: string().ensure(),
  archived: flagSchema,
  updatedAt: instantSchema.default(0),
});

/** A `versionRecords` document. The rules do not validate an edit in the Firebase console. */
export const serverRecordSchema = recordSchema.shape({
  airlineId: requiredTextSchema,
  ownerId: optionalTextSchema,
  isPublished: boolean().required(),
  // The time of the last edit of each field.
  fieldUpdatedAt: createMapSchema(instantSchema),
});
