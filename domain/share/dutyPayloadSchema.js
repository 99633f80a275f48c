import { array, object } from 'yup';
import { restPeriodSchema, restPlanSchema } from '../crewRest/restPlanSchema.js';
import { dutySchema, sectorSchema } from '../ftl/dutySchema.js';
import { MAX_SECTOR_COUNT } from '../ftl/sectors.js';

/** What the crew of a flight have in common. Every other field of a duty is personal. */
export const SHARED_DUTY_FIELDS = [
  'crewType',
  'reportAt',
  'delay',
  'flightCrewReportDifferenceMinutes',
  'timeZone',
  'sectors',
  'augmentation',
  'facilityClass',
  'cabinFacilityClass',
  'plannedExtension',
  'breakAccommodation',
  'breakExcludedMinutes',
];

// An unknown or absent key may affect the sender's limit, so it is refused instead of defaulted.
function createExactSchema(fields) {
  const definedFields = Object.entries(fields).map(([name, schema]) => [
    name,
    (schema.type === 'object' ? createExactSchema(schema.fields).nullable() : schema).defined(),
  ]);
  return object(Object.fromEntries(definedFields)).noUnknown().required();
}

const sharedDutySchema = createExactSchema({
  ...dutySchema.pick(SHARED_DUTY_FIELDS).fields,
  sectors: array(createExactSchema(sectorSchema.fields)).max(MAX_SECTOR_COUNT),
});

const sharedRestPlanSchema = createExactSchema({
  ...restPlanSchema.pick(['pattern', 'cruiseMargins']).fields,
  periods: restPlanSchema.fields.periods.of(
    createExactSchema(restPeriodSchema.omit(['alarmOn']).fields),
  ),
});

export const dutyPayloadSchema = object({
  duty: sharedDutySchema.nullable(),
  restPlan: sharedRestPlanSchema,
});
