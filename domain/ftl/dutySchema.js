import { number, object, string } from 'yup';
import { restPlanSchema } from '../crewRest/restPlanSchema.js';
import {
  createEnumSchema,
  createIntegerSchema,
  createListSchema,
  createOptionalSchema,
  flagSchema,
  optionalInstantSchema,
  requiredTextSchema,
} from '../schemaFields.js';
import { isTimeZone } from '../time/timeZones.js';
import { MINUTES_PER_DAY } from '../time/units.js';
import { hasDutyStart } from './dutyTimes.js';
import { hasSectors, MAX_SECTOR_COUNT } from './sectors.js';
import tables from './tables.json' with { type: 'json' };

export const DUTY_TYPES = [
  'flight',
  'positioning',
  'ground',
  'airportStandby',
  'otherStandby',
  'reserve',
];
const MAX_DUTY_LABEL_LENGTH = 40;

/** The largest value of each typed duration. */
export const MAX_ENTRY_MINUTES = {
  breakExcludedMinutes: 300,
  flightCrewReportDifferenceMinutes: 180,
  minTurnaroundMinutes: 180,
  oneWayTravelMinutes: 240,
  postFlightMinutes: 240,
  restReductionMinutes: 600,
};

export const createMinutesSchema = (field, defaultMinutes) =>
  createIntegerSchema(0, MAX_ENTRY_MINUTES[field]).default(defaultMinutes);

export const timeZoneSchema = string().test({
  name: 'timeZone',
  skipAbsent: true,
  test: isTimeZone,
});
const airportCodeSchema = createOptionalSchema(string().matches(/^[A-Z\d]{3,4}$/));
export const crewTypeSchema = createEnumSchema(['FC', 'CC']);

const idSchema = requiredTextSchema.max(64);
const optionalTimeSchema = createOptionalSchema(number().min(0).max(Date.UTC(2200, 0)));
const facilityClassSchema = createEnumSchema([1, 2, 3]).default(3);
const elapsedMinutesSchema = createOptionalSchema(createIntegerSchema(0, 366 * MINUTES_PER_DAY));

export const sectorSchema = object({
  id: idSchema,
  flightNumber: createOptionalSchema(string().max(12)),
  from: airportCodeSchema,
  to: airportCodeSchema,
  /** The best known times: actual, otherwise expected, otherwise scheduled. The rules read these. */
  offBlocksAt: optionalTimeSchema,
  onBlocksAt: optionalTimeSchema,
  isOffBlocksActual: flagSchema,
  isOnBlocksActual: flagSchema,
  /** null while the times above are the schedule. */
  scheduledOffBlocksAt: optionalTimeSchema,
  scheduledOnBlocksAt: optionalTimeSchema,
  isPositioning: flagSchema,
  carriesCrewRest: flagSchema,
});

/** Defaults give the shortest FDP. A null among the corrections means "derived from the roster". */
export const dutySchema = object({
  id: idSchema,
  type: createEnumSchema(DUTY_TYPES).default('flight'),
  /** The user's name for a duty without sectors, such as "Simulator". */
  label: createOptionalSchema(string().max(MAX_DUTY_LABEL_LENGTH)),
  /** null when a roster gives only sector times. */
  reportAt: optionalTimeSchema,
  /** The end of a duty without sectors. */
  endAt: optionalTimeSchema,
  /** The zone of a reporting point that no airport names. null means the last arrival. */
  timeZone: createOptionalSchema(timeZoneSchema),
  sectors: createListSchema(sectorSchema).max(MAX_SECTOR_COUNT),
  restPlan: restPlanSchema,
  savedAt: optionalInstantSchema,
  /** A received duty has no limit until the user has confirmed their personal inputs. */
  needsConfirmation: flagSchema,
  /** The report in the share from which this duty took its own. */
  senderReport: createOptionalSchema(
    object({
      crewType: crewTypeSchema,
      reportAt: optionalTimeSchema.required(),
      actualReportAt: optionalTimeSchema.required(),
    }),
  ),

  crewType: crewTypeSchema.default('FC'),
  augmentation: createEnumSchema(['none', '3FC', '4FC']).default('none'),
  facilityClass: facilityClassSchema,
  cabinFacilityClass: facilityClassSchema,
  flightCrewReportDifferenceMinutes: createMinutesSchema('flightCrewReportDifferenceMinutes', 0),

  plannedExtension: flagSchema,
  preFlightRestIncreased: flagSchema,
  breakAccommodation: createEnumSchema(['none', 'basic', 'suitable']).default('none'),
  breakExcludedMinutes: createMinutesSchema(
    'breakExcludedMinutes',
    tables.splitDuty.minExcludedMinutes,
  ),
  /** Delayed reporting. */
  delay: createOptionalSchema(
    object({
      delayedReportAt: optionalTimeSchema.required(),
      undisturbed: flagSchema,
      secondNotificationAt: optionalTimeSchema,
      finalReportAt: optionalTimeSchema,
    }),
  ),
  /** Standby that ends at the report and is no duty of its own in the roster. */
  standby: createOptionalSchema(
    object({
      type: createEnumSchema(['airport', 'other']),
      startAt: optionalTimeSchema.required(),
    }),
  ),
  /** The first call during the standby before this duty. */
  contactAt: optionalTimeSchema,
  /** The previous duty or standby lasted until this report, so the gap between them is no rest. */
  joinsPrevious: flagSchema,
  restReductionMinutes: createMinutesSchema('restReductionMinutes', 0),
  postFlightMinutes: createMinutesSchema('postFlightMinutes', 30),
  oneWayTravelMinutes: createMinutesSchema('oneWayTravelMinutes', 30),

  // Corrections
  acclimatisation: createOptionalSchema(
    object({
      type: createEnumSchema(['local', 'unknown', 'otherZone']),
      /** For "otherZone": that zone, null for home base, and the time since reporting there. */
      timeZone: createOptionalSchema(timeZoneSchema),
      elapsedMinutes: elapsedMinutesSchema,
    }),
  ),
  restLocation: createOptionalSchema(createEnumSchema(['home', 'home_with_accommodation', 'away'])),
  /** The zone of a rest away that no airport names. */
  restTimeZone: createOptionalSchema(timeZoneSchema),
  /** A rotation whose earlier duties are not in the roster. */
  rotationDifferenceMinutes: createIntegerSchema(0, 12 * 60).default(0),
  rotationElapsedMinutes: elapsedMinutesSchema,
})
  .test({
    name: 'hasStart',
    skipAbsent: true,
    test: hasDutyStart,
  })
  .test({
    name: 'sectorsMatchType',
    skipAbsent: true,
    test: (duty) => hasSectors(duty) === duty.sectors.length > 0,
  });

const DEFAULT_SECTOR = sectorSchema.getDefault();
const DEFAULT_DUTY = dutySchema.getDefault();

/** Much faster than a Yup cast. A missing, null or NaN field takes its default. */
function applyDefaults(defaults, fields) {
  const entity = { ...defaults };
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined && value !== null && !Number.isNaN(value)) entity[name] = value;
  }
  return entity;
}

export const createSector = (fields) => applyDefaults(DEFAULT_SECTOR, fields);

/** Completes `fields`, and those of each sector, with the defaults. */
export function createDuty(fields) {
  const duty = applyDefaults(DEFAULT_DUTY, fields);
  duty.restPlan = applyDefaults(DEFAULT_DUTY.restPlan, duty.restPlan);
  duty.sectors = duty.sectors.map((sector, index) =>
    createSector({ id: `sector-${index + 1}`, ...sector }),
  );
  return duty;
}
