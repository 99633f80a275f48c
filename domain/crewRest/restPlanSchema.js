import { boolean, number, object } from 'yup';
import {
  createEnumSchema,
  createIntegerSchema,
  createListSchema,
  createOptionalSchema,
  flagSchema,
  instantSchema,
  requiredTextSchema,
} from '../schemaFields.js';
import { REST_ROLES } from './restCrews.js';

export const MAX_LABEL_LENGTH = 30;
export const MAX_PERIOD_COUNT = 12;

/** The breaks that each member of the crew takes, in order. */
export const BREAK_SEQUENCES = {
  single: ['long'],
  shortLong: ['short', 'long'],
  longShort: ['long', 'short'],
  double: ['long', 'long'],
};

export const PATTERN_RANGES = {
  shortBreak: { minMinutes: 10, maxMinutes: 180 },
  handover: { minMinutes: 0, maxMinutes: 60 },
  service: { minMinutes: 0, maxMinutes: 240 },
};

const createMinutesSchema = ({ minMinutes, maxMinutes }, defaultMinutes = 0) =>
  createIntegerSchema(minMinutes, maxMinutes).default(defaultMinutes);

export const restPatternSchema = object({
  breaks: createEnumSchema(Object.keys(BREAK_SEQUENCES)).default('single'),
  shortBreakMinutes: createMinutesSchema(PATTERN_RANGES.shortBreak, 60),
  handoverMinutes: createMinutesSchema(PATTERN_RANGES.handover),
  isRounded: flagSchema,
  firstServiceMinutes: createMinutesSchema(PATTERN_RANGES.service),
  middleServiceMinutes: createMinutesSchema(PATTERN_RANGES.service),
  lastServiceMinutes: createMinutesSchema(PATTERN_RANGES.service),
});

export const DEFAULT_PATTERN = restPatternSchema.getDefault();

/** The assumed times for taxi and climb, and for descent and taxi. Typed times can shorten them. */
export const DEFAULT_CRUISE_MARGINS = { climbMinutes: 45, descentMinutes: 30 };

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
  periods: createListSchema(restPeriodSchema).max(MAX_PERIOD_COUNT),
  /** `{ isArmed: true }` to run from the planned start, or `{ startedAt }`. */
  cruiseTimer: createOptionalSchema(object({ isArmed: boolean(), startedAt: number() })),
  /** That of the last split. Like `cruiseMargins`, it is null for the default. */
  pattern: createOptionalSchema(restPatternSchema),
  cruiseMargins: createOptionalSchema(
    object({
      climbMinutes: createIntegerSchema(0, DEFAULT_CRUISE_MARGINS.climbMinutes),
      descentMinutes: createIntegerSchema(0, DEFAULT_CRUISE_MARGINS.descentMinutes),
    }),
  ),
  /** The periods came from a share, and the user has not edited them since. */
  isReceived: flagSchema,
});

export const EMPTY_REST_PLAN = restPlanSchema.getDefault();
