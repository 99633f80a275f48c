import { number, object } from 'yup';
import { createListSchema, createOptionalSchema, instantSchema } from '../schemaFields.js';
import { getPreviousClockInstant } from '../time/intervals.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/units.js';

export const timerSchema = object({
  startAt: instantSchema,
  holds: createListSchema(instantSchema),
  // Null while a shared timer lacks an input.
  limits: createOptionalSchema(
    object({ minMinutes: number().required(), maxMinutes: number().required() }),
  ),
});

/** The longest published holdover time (FAA Table 1). */
export const MAX_START_AGE_HOURS = 12;

const EXPIRED_TIMER_MAX_AGE_MS = MAX_START_AGE_HOURS * HOUR_MS;

/** A lookup `result` with no time gives limits of 0 minutes, which expire the timer. */
const getLimits = ({ minMinutes = 0, maxMinutes = 0 }) => ({ minMinutes, maxMinutes });

const floorToSecond = (instant) => instant - (instant % SECOND_MS);

/** Rounds `startAt` down, so that each limit coincides with a tick of the readout. */
export function setTimerStart(timer, startAt) {
  const roundedStartAt = floorToSecond(startAt);
  const holds = timer.holds.filter((holdAt) => holdAt >= roundedStartAt);
  return { ...timer, startAt: roundedStartAt, holds };
}

/** Returns a timer with the limits of the lookup `result`. */
export function createTimer({ startAt, holds = [] }, result) {
  const limits = result.reason === 'missingInput' ? null : getLimits(result);
  return setTimerStart({ holds, limits }, startAt);
}

/** Applies the lookup `result` of changed inputs without lengthening either limit. */
export function shortenTimer(timer, result) {
  if (!timer.limits) return createTimer(timer, result);
  const { minMinutes, maxMinutes } = getLimits(result);
  const limits = {
    minMinutes: Math.min(timer.limits.minMinutes, minMinutes),
    maxMinutes: Math.min(timer.limits.maxMinutes, maxMinutes),
  };
  return { ...timer, limits };
}

/**
 * Returns the timer of another device for the lookup `result` of its inputs, or null for a null
 * `startAt`. The optional `limits` are the sender's, which earlier weather may have shortened.
 */
export function createSharedTimer({ startAt, holds, limits }, result, now) {
  if (startAt === null) return null;
  const timer = createTimer({ startAt: Math.min(startAt, now), holds }, result);
  return timer.limits && limits ? shortenTimer(timer, limits) : timer;
}

/** Whether a hold at `holdAt` would be the second tap of a double tap. */
export const isDuplicateHold = ({ holds }, holdAt) =>
  holds.some((otherHoldAt) => Math.abs(holdAt - otherHoldAt) < SECOND_MS);

/** Whether an earlier entry keeps `timer` shorter than the lookup `result` of the current inputs. */
export const isTimerShortened = ({ limits }, result) =>
  limits !== null &&
  (limits.minMinutes < result.minMinutes || limits.maxMinutes < result.maxMinutes);

/** False while an input is missing, and after an entry with no holdover time. */
export const hasHoldoverTime = ({ limits }) => limits !== null && limits.maxMinutes > 0;

export const getLimitInstants = ({ startAt, limits }) => ({
  lowerLimitAt: startAt + limits.minMinutes * MINUTE_MS,
  expiresAt: startAt + limits.maxMinutes * MINUTE_MS,
});

/** `phase` is "within", "pastLowerLimit" or "expired". `timer.limits` must be set. */
export function getTimerStatus(timer, now) {
  const { lowerLimitAt, expiresAt } = getLimitInstants(timer);
  // A device clock that was set back must not give more than the published time.
  const effectiveNow = Math.max(floorToSecond(now), timer.startAt);
  const remainingMs = expiresAt - effectiveNow;
  const untilLowerLimitMs = lowerLimitAt - effectiveNow;
  const runningPhase = untilLowerLimitMs > 0 ? 'within' : 'pastLowerLimit';
  return { phase: remainingMs > 0 ? runningPhase : 'expired', remainingMs, untilLowerLimitMs };
}

export const isTimerExpired = (timer, now) =>
  Boolean(timer?.limits) && getTimerStatus(timer, now).phase === 'expired';

/** Whether `timer`, which may be null, was left over from an earlier departure. */
export function isTimerStale(timer, now) {
  if (!timer) return false;
  const endAt = timer.limits ? getLimitInstants(timer).expiresAt : timer.startAt;
  return now - endAt > EXPIRED_TIMER_MAX_AGE_MS;
}

/**
 * Returns the latest instant up to `now` whose UTC time is `clockMinutes` after midnight. Returns
 * null when that is more than MAX_START_AGE_HOURS ago, as it is for a time that is still ahead.
 */
export function resolvePastStart(clockMinutes, now) {
  const startAt = getPreviousClockInstant(now, clockMinutes, 0);
  return now - startAt <= MAX_START_AGE_HOURS * HOUR_MS ? startAt : null;
}
