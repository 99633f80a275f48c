import { getBlockMinutes, listOperatedSectors } from '../ftl/sectors.js';
import { getSectorBounds } from '../ftl/sectorTimes.js';
import { parseClockDigits } from '../time/clockTime.js';
import { getMinuteOfDay, getNextClockInstant } from '../time/intervals.js';
import { HOUR_MS, MINUTE_MS } from '../time/units.js';
import { isInsideSector } from './plannedRest.js';
import { findNextRotation, getRestWindow } from './rotations.js';

// Editable presets for taxi and climb, and for briefing, descent and taxi. They are not limits.
const CRUISE_START_OFFSET_MS = 45 * MINUTE_MS;
const CRUISE_END_OFFSET_MS = 60 * MINUTE_MS;
// The longest FDP of CS FTL.1.205(c).
export const MAX_CRUISE_MS = 18 * HOUR_MS;
// A start typed shortly before the reference must not roll a day on, and its alarms with it.
const START_LOOKBACK_MS = 6 * HOUR_MS;

/** Returns the sector that carries the rest, or else the longest one; undefined without sectors. */
export function suggestRestSector(duty) {
  const sectors = listOperatedSectors(duty?.sectors ?? []);
  const longestBlockMinutes = Math.max(...sectors.map(getBlockMinutes));
  return (
    sectors.find((sector) => sector.carriesCrewRest) ??
    sectors.find((sector) => getBlockMinutes(sector) === longestBlockMinutes)
  );
}

/** Returns `{ startAt, endAt }`, both null when the crew has to type the times. */
export function suggestCruise(sector, crewId) {
  // Controlled rest is short, so two pilots are not offered the whole cruise.
  const isLongEnough =
    sector && getBlockMinutes(sector) * MINUTE_MS > CRUISE_START_OFFSET_MS + CRUISE_END_OFFSET_MS;
  if (crewId === 'twoPilots' || !isLongEnough) return { startAt: null, endAt: null };
  return {
    startAt: sector.offBlocksAt + CRUISE_START_OFFSET_MS,
    endAt: sector.onBlocksAt - CRUISE_END_OFFSET_MS,
  };
}

/**
 * Returns the `preset` and `referenceAt` of resolveTimeRange for a split of `plan`, which is
 * `{ periods, duty, sector }`. Unfinished periods that still fit the sector keep their window.
 */
export function getCruiseDefaults(plan, { crewId, now }) {
  const { periods, duty, sector } = plan;
  const keepsWindow =
    findNextRotation(periods, now) !== null && isInsideSector(getRestWindow(periods), plan);
  return {
    preset: keepsWindow ? getRestWindow(periods) : suggestCruise(sector, crewId),
    referenceAt: sector ? getSectorBounds(duty, sector).startAt : now,
  };
}

/** Returns the first instant from `earliestAt` with the typed UTC time, or else that of `presetAt`. */
function resolveClockTime(digits, presetAt, earliestAt) {
  const usesPreset = digits === null && presetAt !== null;
  const minuteOfDay = usesPreset ? getMinuteOfDay(presetAt, 0) : parseClockDigits(digits);
  return minuteOfDay === null ? null : getNextClockInstant(earliestAt, minuteOfDay, 0);
}

/**
 * Dates the keypad `digits` of a start and an end in UTC; both `digits` and `preset` have the keys
 * `startAt` and `endAt`. The start is dated from `referenceAt`, and the end from the start.
 * Returns `{ startAt, endAt, errorMessage? }`, with null for a missing or invalid time.
 */
export function resolveTimeRange({ digits, preset, referenceAt }) {
  const earliestAt = referenceAt - START_LOOKBACK_MS;
  const startAt =
    digits.startAt === null ? preset.startAt : resolveClockTime(digits.startAt, null, earliestAt);
  const endAt = resolveClockTime(digits.endAt, preset.endAt, startAt ?? earliestAt);
  const range = { startAt, endAt };

  if (startAt === null) return { ...range, errorMessage: 'Enter a start from 00:00 to 23:59' };
  if (endAt === null) return { ...range, errorMessage: 'Enter an end from 00:00 to 23:59' };
  if (endAt === startAt || endAt - startAt > MAX_CRUISE_MS) {
    return { ...range, errorMessage: 'The end must be after the start, by 18:00 at most' };
  }
  return range;
}
