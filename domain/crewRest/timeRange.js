import { parseClockDigits } from '../time/clockTime.js';
import { getNextZonedInstant, getZonedMinuteOfDay } from '../time/timeZones.js';
import { HOUR_MS } from '../time/units.js';

// The longest FDP of CS FTL.1.205(c).
export const MAX_CRUISE_MS = 18 * HOUR_MS;
// A start typed shortly before the reference must not roll a day on, and its alarms with it.
const START_LOOKBACK_MS = 6 * HOUR_MS;

/** Returns the first instant from `earliestAt` with the typed UTC time, or else that of `presetAt`. */
function resolveClockTime(digits, presetAt, earliestAt) {
  const usesPreset = digits === null && presetAt !== null;
  const minuteOfDay = usesPreset ? getZonedMinuteOfDay(presetAt, 0) : parseClockDigits(digits);
  return minuteOfDay === null ? null : getNextZonedInstant(earliestAt, minuteOfDay, 0);
}

function findRangeFailure(startAt, endAt) {
  if (startAt === null) return { code: 'startMissing' };
  if (endAt === null) return { code: 'endMissing' };
  return endAt === startAt || endAt - startAt > MAX_CRUISE_MS ? { code: 'endOutOfRange' } : null;
}

/**
 * Dates the keypad `digits` of a start and an end in UTC; both `digits` and `preset` have the keys
 * `startAt` and `endAt`. The start is dated from `referenceAt`, and the end from the start.
 * Returns `{ range, failure }`, with null in `range` for a missing or invalid time.
 */
export function resolveTimeRange({ digits, preset, referenceAt }) {
  const earliestAt = referenceAt - START_LOOKBACK_MS;
  const startAt =
    digits.startAt === null ? preset.startAt : resolveClockTime(digits.startAt, null, earliestAt);
  const endAt = resolveClockTime(digits.endAt, preset.endAt, startAt ?? earliestAt);
  return { range: { startAt, endAt }, failure: findRangeFailure(startAt, endAt) };
}
