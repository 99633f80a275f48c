// What an import stores beside the duties. It holds no title, note or name from a calendar or
// logbook, except an activity's code.
import { number, object } from 'yup';
import { DUTY_TYPES, dutySchema, sectorSchema } from '../ftl/dutySchema.js';
import {
  createEnumSchema,
  createIntegerSchema,
  createListSchema,
  createOptionalSchema,
  flagSchema,
  instantSchema,
  optionalInstantSchema,
  optionalTextSchema,
  requiredTextSchema,
} from '../schemaFields.js';
import { MINUTES_PER_DAY } from '../time/units.js';

export const MAX_REPORT_LEAD_MINUTES = 240;

const minuteOfDaySchema = createIntegerSchema(0, MINUTES_PER_DAY - 1);

/**
 * A duty as its roster last gave it, under the id of the stored duty. Where the two differ the user
 * has edited that duty, and where it is absent the user has deleted it.
 */
export const rosteredDutySchema = object({
  id: requiredTextSchema,
  type: dutySchema.fields.type,
  code: optionalTextSchema,
  reportAt: optionalInstantSchema,
  endAt: optionalInstantSchema,
  postFlightMinutes: createOptionalSchema(number()),
  sectors: createListSchema(sectorSchema),
  isFromDevice: flagSchema,
});

export const importSettingsSchema = object({
  /** The device calendar that is read again. */
  calendar: createOptionalSchema(
    object({
      id: requiredTextSchema,
      title: optionalTextSchema,
      assumedZone: optionalTextSchema,
      savedAt: instantSchema,
    }),
  ),
  codeMeanings: createListSchema(
    object({
      code: requiredTextSchema,
      type: createEnumSchema([...DUTY_TYPES, 'off']),
      /** The clock times at home base of its all-day events. */
      hours: createOptionalSchema(
        object({ startMinute: minuteOfDaySchema, endMinute: minuteOfDaySchema }),
      ),
    }),
  ),
  /** Whether the flights with an airline's prefix are positioning. */
  carrierMeanings: createListSchema(
    object({ carrier: requiredTextSchema, isPositioning: flagSchema }),
  ),
  /** The airline's standard time from the report to the first off-blocks. */
  reportLeadMinutes: createOptionalSchema(createIntegerSchema(0, MAX_REPORT_LEAD_MINUTES)),
  /** Of the events that the user has said are no duty; see readCalendarEvents.js. */
  dismissedChecksums: createListSchema(number().required()),
});
