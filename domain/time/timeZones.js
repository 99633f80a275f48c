// A `zone` is an IANA name, or a fixed UTC offset in minutes. A wall time is a clock reading in a
// zone, expressed as the instant at which UTC shows the same reading.
import { DAY_MS, getStartOfDay, MINUTE_MS, MINUTES_PER_DAY } from './units.js';

const WALL_CLOCK_FORMAT = {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hour12: false,
};

// Intl is slow on Hermes, so offsets are cached per span. No zone changes twice within one span.
const SPAN_MS = 14 * DAY_MS;
const zoneCaches = new Map();

// Hermes accepts only the names that the system lists, which can be either name of a renamed zone:
// https://github.com/facebook/hermes/issues/1100
const RENAMED_ZONES = [
  ['America/Godthab', 'America/Nuuk'],
  ['Asia/Calcutta', 'Asia/Kolkata'],
  ['Asia/Katmandu', 'Asia/Kathmandu'],
  ['Asia/Rangoon', 'Asia/Yangon'],
  ['Asia/Saigon', 'Asia/Ho_Chi_Minh'],
  ['Europe/Kiev', 'Europe/Kyiv'],
  ['Pacific/Enderbury', 'Pacific/Kanton'],
];

function createWallClockFormat(timeZone) {
  const createFormat = (name) =>
    new Intl.DateTimeFormat('en-US', { ...WALL_CLOCK_FORMAT, timeZone: name });
  try {
    return createFormat(timeZone);
  } catch (error) {
    const names = RENAMED_ZONES.find((pair) => pair.includes(timeZone));
    if (!names) throw error;
    return createFormat(names.find((name) => name !== timeZone));
  }
}

function getZoneCache(timeZone) {
  if (!zoneCaches.has(timeZone)) {
    zoneCaches.set(timeZone, { format: createWallClockFormat(timeZone), spans: new Map() });
  }
  return zoneCaches.get(timeZone);
}

function readOffsetMinutes(format, minuteAt) {
  const [month, day, year, hour, minute] = format.format(minuteAt).match(/\d+/g).map(Number);
  // This format writes the first hour of a day as 24.
  return (Date.UTC(year, month - 1, day, hour % 24, minute) - minuteAt) / MINUTE_MS;
}

function readSpan({ format, spans }, index) {
  let unchangedAt = index * SPAN_MS;
  let changedAt = unchangedAt + SPAN_MS;
  const firstMinutes = spans.get(index - 1)?.lastMinutes ?? readOffsetMinutes(format, unchangedAt);
  const lastMinutes = readOffsetMinutes(format, changedAt);

  while (firstMinutes !== lastMinutes && changedAt - unchangedAt > MINUTE_MS) {
    const middleAt = Math.floor((unchangedAt + changedAt) / 2 / MINUTE_MS) * MINUTE_MS;
    if (readOffsetMinutes(format, middleAt) === firstMinutes) unchangedAt = middleAt;
    else changedAt = middleAt;
  }
  const span = { firstMinutes, lastMinutes, changedAt };
  spans.set(index, span);
  return span;
}

/** Returns the UTC offset of `zone` at `instant`, summer time included. */
export function getZoneOffsetMinutes(zone, instant) {
  if (typeof zone === 'number') return zone;
  const cache = getZoneCache(zone);
  const index = Math.floor(instant / SPAN_MS);
  const span = cache.spans.get(index) ?? readSpan(cache, index);
  return instant < span.changedAt ? span.firstMinutes : span.lastMinutes;
}

/** Returns true when this device's time zone database has the IANA name `value`. */
export function isTimeZone(value) {
  try {
    return typeof value === 'string' && Boolean(getZoneCache(value));
  } catch (error) {
    if (error instanceof RangeError) return false;
    throw error;
  }
}

/** The clock difference from `fromZone` to `toZone` the shorter way round; east is positive. */
export function getZoneShiftMinutes(fromZone, toZone, instant) {
  const shiftMinutes =
    getZoneOffsetMinutes(toZone, instant) - getZoneOffsetMinutes(fromZone, instant);
  return shiftMinutes - Math.round(shiftMinutes / MINUTES_PER_DAY) * MINUTES_PER_DAY;
}

/** The clock difference between two zones, from 0 to 12 hours. */
export const getZoneDifferenceMinutes = (firstZone, secondZone, instant) =>
  firstZone === secondZone ? 0 : Math.abs(getZoneShiftMinutes(firstZone, secondZone, instant));

export const getWallTime = (instant, zone) =>
  instant + getZoneOffsetMinutes(zone, instant) * MINUTE_MS;

/**
 * The instants of `wallTime` in order: two in the hour that the end of summer time repeats.
 * A reading that the start of summer time skips is taken at the offset before the change.
 */
export function listWallTimeInstants(wallTime, zone) {
  const beforeAt = wallTime - getZoneOffsetMinutes(zone, wallTime - DAY_MS) * MINUTE_MS;
  const afterAt = wallTime - getZoneOffsetMinutes(zone, wallTime + DAY_MS) * MINUTE_MS;
  if (beforeAt === afterAt || getWallTime(afterAt, zone) !== wallTime) return [beforeAt];
  return getWallTime(beforeAt, zone) === wallTime ? [beforeAt, afterAt] : [afterAt];
}

/** The "YYYY-MM-DD" date of `instant` in `zone`. */
export const getZonedDate = (instant, zone) =>
  new Date(getWallTime(instant, zone)).toISOString().slice(0, 10);

export const getZonedMinuteOfDay = (instant, zone) =>
  Math.floor((getWallTime(instant, zone) % DAY_MS) / MINUTE_MS);

/** The first instant at which `zone` shows `minuteOfDay` on the "YYYY-MM-DD" `date`. */
export const getZonedInstant = (date, minuteOfDay, zone) =>
  listWallTimeInstants(Date.parse(date) + minuteOfDay * MINUTE_MS, zone)[0];

function listNearbyInstants(anchorAt, minuteOfDay, zone) {
  const wallTime = getStartOfDay(getWallTime(anchorAt, zone)) + minuteOfDay * MINUTE_MS;
  return [-DAY_MS, 0, DAY_MS].flatMap((shiftMs) => listWallTimeInstants(wallTime + shiftMs, zone));
}

/** The first instant at or after `anchorAt` at which `zone` shows `minuteOfDay`. */
export const getNextZonedInstant = (anchorAt, minuteOfDay, zone) =>
  listNearbyInstants(anchorAt, minuteOfDay, zone).find((instant) => instant >= anchorAt);

/** The last instant at or before `anchorAt` at which `zone` shows `minuteOfDay`. */
export const getPreviousZonedInstant = (anchorAt, minuteOfDay, zone) =>
  listNearbyInstants(anchorAt, minuteOfDay, zone).findLast((instant) => instant <= anchorAt);

/** "America/New_York" is "New York". */
export const formatZoneCity = (timeZone) => timeZone.split('/').at(-1).replaceAll('_', ' ');
