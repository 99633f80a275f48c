import { number, object } from 'yup';
import {
  createEnumSchema,
  createListSchema,
  createOptionalSchema,
  flagSchema,
  instantSchema,
  optionalInstantSchema,
  optionalTextSchema,
  requiredTextSchema,
} from '../schemaFields.js';
import { getPreviousZonedInstant } from '../time/timeZones.js';
import { HOUR_MS, MINUTE_MS, roundDown, SECOND_MS } from '../time/units.js';
import { conditionsSchema } from './conditions.js';

/** Null until the inputs of a started timer are complete. */
const limitsSchema = createOptionalSchema(
  object({ minMinutes: number().required(), maxMinutes: number().required() }),
);

/** The conditions and limits from `recordedAt` on. It names its table, which a new season replaces. */
const recordSchema = conditionsSchema.shape({
  kind: createEnumSchema(['entry', 'correction', 'share']),
  recordedAt: instantSchema,
  season: requiredTextSchema,
  tableNumber: optionalTextSchema,
  fluidName: optionalTextSchema,
  limits: limitsSchema,
});

export const timerSchema = object({
  startAt: instantSchema,
  holds: createListSchema(instantSchema),
  limits: limitsSchema,
  /** Set once ice pellets have fallen on the treatment, whatever weather follows. */
  isAllowance: flagSchema,
  records: createListSchema(recordSchema),
  /** When the pilot last dismissed the expiry alarm and its strip. */
  dismissedAt: optionalInstantSchema,
});

/** The longest published holdover time (FAA Table 1). */
export const MAX_START_AGE_HOURS = 12;

const MAX_START_AGE_MS = MAX_START_AGE_HOURS * HOUR_MS;

/** Whether the lookup `result` waits for the pilot, and so says nothing about the time. */
export const isIncomplete = ({ reason }) =>
  reason === 'missingInput' || reason === 'implausibleTemperature';

/** A lookup `result` with no time gives limits of 0 minutes, which expire the timer. */
const getLimits = ({ minMinutes = 0, maxMinutes = 0 }) => ({ minMinutes, maxMinutes });

/** Rounds `startAt` down, so that each limit coincides with a tick of the readout. */
export const setTimerStart = (timer, startAt) => ({
  ...timer,
  startAt: roundDown(startAt, SECOND_MS),
});

/** Returns a timer with the limits of the lookup `result`. */
export function createTimer({ startAt, holds = [], records = [] }, result) {
  const limits = isIncomplete(result) ? null : getLimits(result);
  return setTimerStart(
    { holds, records, limits, isAllowance: Boolean(result.isAllowance), dismissedAt: null },
    startAt,
  );
}

/** Applies the lookup `result` of changed inputs without lengthening either limit. */
export function shortenTimer(timer, result) {
  if (!timer.limits) return createTimer(timer, result);
  // An unconfirmed time is safe to apply here, since it can only shorten the timer.
  if (result.unconfirmedResult) return shortenTimer(timer, result.unconfirmedResult);
  if (isIncomplete(result)) return timer;

  const { minMinutes, maxMinutes } = getLimits(result);
  const limits = {
    minMinutes: Math.min(timer.limits.minMinutes, minMinutes),
    maxMinutes: Math.min(timer.limits.maxMinutes, maxMinutes),
  };
  return { ...timer, limits, isAllowance: timer.isAllowance || Boolean(result.isAllowance) };
}

/**
 * Returns the timer of another device for the lookup `result` of its inputs. Its `limits`, which
 * earlier weather may have shortened, are null when the sender states none.
 */
export const createSharedTimer = (sharedTimer, result, now) =>
  shortenTimer(
    setTimerStart(
      { ...sharedTimer, records: [], dismissedAt: null },
      Math.min(sharedTimer.startAt, now),
    ),
    result,
  );

/** Whether a hold at `holdAt` would be the second tap of a double tap. */
export const isDuplicateHold = ({ holds }, holdAt) =>
  holds.some((otherHoldAt) => Math.abs(holdAt - otherHoldAt) < SECOND_MS);

/** Whether an earlier entry keeps `timer` stricter than the lookup `result` of the current inputs. */
export function isTimerShortened({ limits, isAllowance }, result) {
  if (!limits || result.reason) return false;
  const hasShorterLimit =
    limits.minMinutes < result.minMinutes || limits.maxMinutes < result.maxMinutes;
  return hasShorterLimit || (isAllowance && !result.isAllowance);
}

/** False while an input is missing, and after an entry with no holdover time. */
export const hasHoldoverTime = ({ limits }) => limits !== null && limits.maxMinutes > 0;

/** No inspection extends an allowance, nor a Type I holdover time under Transport Canada. */
export const permitsContaminationCheck = (timer, { authority, fluidType }) =>
  !timer.isAllowance && !(authority === 'TC' && fluidType === 1);

export const getLimitInstants = ({ startAt, limits }) => ({
  lowerLimitAt: startAt + limits.minMinutes * MINUTE_MS,
  expiresAt: startAt + limits.maxMinutes * MINUTE_MS,
});

/** Whether either limit of `timer` is later than that of `otherTimer`. Both may be null. */
export function isTimerLonger(timer, otherTimer) {
  if (!timer?.limits || !otherTimer?.limits) return false;
  const instants = getLimitInstants(timer);
  const otherInstants = getLimitInstants(otherTimer);
  return Object.keys(instants).some((name) => instants[name] > otherInstants[name]);
}

/**
 * `phase` is "within", "pastLowerLimit" or "expired", and `countdownMs` is the time to the next
 * limit. `timer.limits` must be set.
 */
export function getTimerStatus(timer, now) {
  const { lowerLimitAt, expiresAt } = getLimitInstants(timer);
  // A device clock that was set back must not give more than the published time.
  const effectiveNow = Math.max(roundDown(now, SECOND_MS), timer.startAt);
  const remainingMs = expiresAt - effectiveNow;
  const untilLowerLimitMs = lowerLimitAt - effectiveNow;
  const runningPhase = untilLowerLimitMs > 0 ? 'within' : 'pastLowerLimit';
  return {
    phase: remainingMs > 0 ? runningPhase : 'expired',
    countdownMs: untilLowerLimitMs > 0 ? untilLowerLimitMs : remainingMs,
    remainingMs,
    untilLowerLimitMs,
  };
}

export const isTimerExpired = (timer, now) =>
  Boolean(timer?.limits) && getTimerStatus(timer, now).phase === 'expired';

/** False again when a later start moves the expiry past the dismissal. `timer.limits` must be set. */
export const isExpiryDismissed = (timer) =>
  timer.dismissedAt !== null && timer.dismissedAt >= getLimitInstants(timer).expiresAt;

/** Whether `timer`, which may be null, was left over from an earlier departure. */
export function isTimerStale(timer, now) {
  if (!timer) return false;
  const endAt = timer.limits ? getLimitInstants(timer).expiresAt : timer.startAt;
  return now - endAt > MAX_START_AGE_MS;
}

/**
 * Returns the latest instant up to `now` whose UTC time is `clockMinutes` after midnight. Returns
 * null when that is more than MAX_START_AGE_HOURS ago, as it is for a time that is still ahead.
 */
export function resolvePastStart(clockMinutes, now) {
  const startAt = getPreviousZonedInstant(now, clockMinutes, 0);
  return now - startAt <= MAX_START_AGE_MS ? startAt : null;
}

/** Like resolvePastStart, for a time in the next MAX_START_AGE_HOURS. */
export const resolvePlannedTakeoff = (clockMinutes, now) =>
  resolvePastStart(clockMinutes, now + MAX_START_AGE_MS);
