// What is stored beside the duties.
import { object, string } from 'yup';
import {
  createEnumSchema,
  createIntegerSchema,
  createListSchema,
  createMapSchema,
  createOptionalSchema,
  dateSchema,
  flagSchema,
  instantSchema,
  optionalTextSchema,
  requiredTextSchema,
} from '../schemaFields.js';
import { MINUTES_PER_DAY } from '../time/units.js';
import { createMinutesSchema, crewTypeSchema, timeZoneSchema } from './dutySchema.js';

export const MAX_MONTH_FLIGHT_MINUTES = 200 * 60;

const dayMinutesSchema = createIntegerSchema(0, 2 * MINUTES_PER_DAY);

/** Duty and flight time on a date, without clock times. A date can have several. */
export const dayTotalSchema = object({
  id: requiredTextSchema,
  date: dateSchema,
  /** null for a logbook's flight, whose time counts only where no duty or other total holds it. */
  dutyMinutes: createOptionalSchema(dayMinutesSchema),
  flightMinutes: dayMinutesSchema.default(0),
  hasExtension: flagSchema,
  isNightDuty: flagSchema,

  // Only a duty that was closed in storage format 1 has these. Its days share `dutyId`.
  dutyId: optionalTextSchema,
  sectorCount: createOptionalSchema(createIntegerSchema(0, 99)),
  discretionMinutes: dayMinutesSchema.default(0),
  rest: createOptionalSchema(object({ startAt: instantSchema, earliestReportAt: instantSchema })),
});

/** The flight time from the first day of `month` to `lastDate`, recorded flights included. */
const openingBalanceSchema = object({
  month: string()
    .required()
    .matches(/^\d{4}-(0[1-9]|1[0-2])$/),
  lastDate: dateSchema,
  flightMinutes: createIntegerSchema(0, MAX_MONTH_FLIGHT_MINUTES),
});

/** Ordered periods, each with both of its dates. */
const periodsSchema = createListSchema(object({ firstDate: dateSchema, lastDate: dateSchema }));

export const dutySettingsSchema = object({
  /** An airport code or an IANA zone. */
  homeBase: optionalTextSchema,
  /** Storage format 1 took the home base from the device before the user had confirmed it. */
  isHomeBaseConfirmed: flagSchema,
  /** The preset for new duties; null until the user has been asked. */
  crewType: createOptionalSchema(crewTypeSchema),
  postFlightMinutes: createMinutesSchema('postFlightMinutes', 30),
  minTurnaroundMinutes: createMinutesSchema('minTurnaroundMinutes', 45),
  hasFrm: flagSchema,
  isUtcEntry: flagSchema,
  disruptiveScheduleType: createEnumSchema(['early', 'late', 'either']).default('either'),
  /** The user has confirmed that the roster omits no duty from this date on. */
  knownFromDate: createOptionalSchema(dateSchema),
  /** Later days that an import has not covered, or on which it left an event unanswered. */
  rosterGaps: periodsSchema,
  /** The days whose flights are all in an imported logbook. */
  logbookPeriods: periodsSchema,
  openingBalances: createListSchema(openingBalanceSchema),
  /** Zones that the user has given, by airport code. */
  airportTimeZones: createMapSchema(timeZoneSchema.required()),
});
