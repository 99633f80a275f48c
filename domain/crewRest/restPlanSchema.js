import { boolean, number, object } from 'yup';
import {
  createEnumSchema,
  createListSchema,
  createOptionalSchema,
  flagSchema,
  instantSchema,
  requiredTextSchema,
} from '../schemaFields.js';
import { MAX_LABEL_LENGTH } from './editPeriod.js';
import { REST_ROLES } from './restCrews.js';

export const restPeriodSchema = object({
  id: requiredTextSchema.max(64),
  role: createEnumSchema(Object.keys(REST_ROLES)),
  crewLabel: requiredTextSchema.max(MAX_LABEL_LENGTH),
  startAt: instantSchema,
  endAt: instantSchema,
  alarmOn: flagSchema,
});

/** The crew rest of a duty, or that planned without one. */
export const restPlanSchema = object({
  /** Ordered by `startAt`. */
  periods: createListSchema(restPeriodSchema),
  /** `{ isArmed: true }` to run from the planned start, or `{ startedAt }`. */
  cruiseTimer: createOptionalSchema(object({ isArmed: boolean(), startedAt: number() })),
});
