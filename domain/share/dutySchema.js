import { array, object } from 'yup';
import { restPeriodSchema } from '../crewRest/restPlanSchema.js';
import { dutySchema, sectorSchema } from '../ftl/dutySchema.js';
import { MAX_SECTOR_COUNT } from '../ftl/sectors.js';

// An unknown or absent key may affect the sender's limit, so it is refused instead of defaulted.
const requireExactKeys = (schema) =>
  schema.noUnknown().test({
    name: 'hasEveryKey',
    skipAbsent: true,
    test: (value) => Object.keys(schema.fields).every((key) => value[key] !== undefined),
  });

const sharedDutySchema = dutySchema
  .omit(['crewType', 'needsConfirmation', 'restPlan'])
  .shape({ sectors: array(requireExactKeys(sectorSchema).required()).max(MAX_SECTOR_COUNT) });

export const dutyPayloadSchema = object({
  duty: requireExactKeys(sharedDutySchema).defined().nullable(),
  periods: array(requireExactKeys(restPeriodSchema.omit(['alarmOn'])).required()).required(),
});
