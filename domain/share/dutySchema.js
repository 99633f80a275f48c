// The shape of a shared duty.
import { array, boolean, object, string } from 'yup';
import { MAX_LABEL_LENGTH } from '../crewRest/editPeriod.js';
import { REST_ROLES } from '../crewRest/restCrews.js';
import { MAX_ENTRY_MINUTES } from '../ftl/entryLimits.js';
import { MAX_SECTOR_COUNT } from '../ftl/sectors.js';
import tables from '../ftl/tables.json' with { type: 'json' };
import { createEnumSchema, createIntegerSchema } from '../schemaFields.js';
import { MINUTE_MS, MINUTES_PER_DAY } from '../time/units.js';
import { sharedInstantSchema } from './payloadFields.js';

// An unknown key may affect the sender's limit, so it is refused instead of ignored.
const createRecordSchema = (fields) => object(fields).required().noUnknown();

const idSchema = string().required().max(64);
const flagSchema = boolean().required();
const facilityClassSchema = createEnumSchema([1, 2, 3]);
const offsetMinutesSchema = createIntegerSchema(-12 * 60, 14 * 60);
const elapsedMinutesSchema = createIntegerSchema(0, 366 * MINUTES_PER_DAY).nullable();
const minuteInstantSchema = sharedInstantSchema.test({
  name: 'wholeMinute',
  skipAbsent: true,
  test: (instant) => instant % MINUTE_MS === 0,
});

const sectorSchema = createRecordSchema({
  id: idSchema,
  offBlocksAt: minuteInstantSchema.nullable(),
  onBlocksAt: minuteInstantSchema.nullable(),
  carriesCrewRest: flagSchema,
  isPositioning: flagSchema,
});

const acclimatisationSchema = createRecordSchema({
  type: createEnumSchema(['local', 'unknown', 'otherZone']),
  acclimatisedOffsetMinutes: offsetMinutesSchema.optional(),
  elapsedMinutes: elapsedMinutesSchema.optional(),
});

const delaySchema = createRecordSchema({
  delayedReportAt: minuteInstantSchema,
  undisturbed: boolean(),
  secondNotificationAt: minuteInstantSchema.notRequired(),
  finalReportAt: minuteInstantSchema.notRequired(),
});

const standbySchema = createRecordSchema({
  type: createEnumSchema(['airport', 'other']),
  startAt: minuteInstantSchema,
  contactAt: minuteInstantSchema.nullable(),
});

const dutySchema = createRecordSchema({
  id: idSchema,
  reportAt: minuteInstantSchema,
  localOffsetMinutes: offsetMinutesSchema,
  savedAt: sharedInstantSchema,
  augmentation: createEnumSchema(['none', '3FC', '4FC']),
  facilityClass: facilityClassSchema,
  cabinFacilityClass: facilityClassSchema,
  flightCrewReportDifferenceMinutes: createIntegerSchema(
    0,
    MAX_ENTRY_MINUTES.flightCrewReportDifferenceMinutes,
  ),
  acclimatisation: acclimatisationSchema.nullable(),
  plannedExtension: flagSchema,
  preFlightRestIncreased: flagSchema,
  breakAccommodation: createEnumSchema(['none', 'basic', 'suitable']),
  breakExcludedMinutes: createIntegerSchema(
    tables.splitDuty.minExcludedMinutes,
    MAX_ENTRY_MINUTES.breakExcludedMinutes,
  ),
  delay: delaySchema.nullable(),
  standby: standbySchema.nullable(),
  restReductionMinutes: createIntegerSchema(0, MAX_ENTRY_MINUTES.restReductionMinutes),
  postFlightMinutes: createIntegerSchema(0, MAX_ENTRY_MINUTES.postFlightMinutes),
  restLocation: createEnumSchema(['home', 'home_with_accommodation', 'away']),
  oneWayTravelMinutes: createIntegerSchema(0, MAX_ENTRY_MINUTES.oneWayTravelMinutes),
  restOffsetMinutes: offsetMinutesSchema.nullable(),
  rotationDifferenceMinutes: createIntegerSchema(0, 12 * 60),
  rotationElapsedMinutes: elapsedMinutesSchema,
  sectors: array(sectorSchema).required().min(1).max(MAX_SECTOR_COUNT),
});

const restPeriodSchema = createRecordSchema({
  id: idSchema,
  role: createEnumSchema(Object.keys(REST_ROLES)),
  crewLabel: string().required().max(MAX_LABEL_LENGTH),
  startAt: sharedInstantSchema,
  endAt: sharedInstantSchema,
});

export const dutyPayloadSchema = object({
  duty: dutySchema.nullable(),
  periods: array(restPeriodSchema).required(),
});
