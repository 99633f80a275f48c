import { getStartOfDay } from './clockTime.js';
import { getWallTime, listWallTimeInstants } from './timeZones.js';
import { DAY_MS, MINUTE_MS, MINUTES_PER_DAY } from './units.js';

export const addMinutes = (instant, minutes) => instant + minutes * MINUTE_MS;

export const getMinutesBetween = (startAt, endAt) => Math.round((endAt - startAt) / MINUTE_MS);

export const getMinuteOfDay = (instant, offsetMinutes) =>
  Math.floor((instant - getStartOfDay(instant, offsetMinutes)) / MINUTE_MS);

/** The first instant at or after `anchorAt` whose clock time is `minuteOfDay`. */
export function getNextClockInstant(anchorAt, minuteOfDay, offsetMinutes) {
  const instant = addMinutes(getStartOfDay(anchorAt, offsetMinutes), minuteOfDay);
  return instant < anchorAt ? instant + DAY_MS : instant;
}

/** The last instant at or before `anchorAt` whose clock time is `minuteOfDay`. */
export function getPreviousClockInstant(anchorAt, minuteOfDay, offsetMinutes) {
  const instant = getNextClockInstant(anchorAt, minuteOfDay, offsetMinutes);
  return instant > anchorAt ? instant - DAY_MS : instant;
}

/** The parts of an interval that lie within a daily window, which may wrap past midnight. */
export function listWindowOverlaps({ startAt, endAt }, { startMinute, endMinuteExclusive }, zone) {
  const endMinute = endMinuteExclusive + (endMinuteExclusive > startMinute ? 0 : MINUTES_PER_DAY);
  const lastWallTime = getWallTime(endAt, zone);
  const overlaps = [];
  for (
    let midnight = getStartOfDay(getWallTime(startAt, zone)) - DAY_MS;
    midnight <= lastWallTime;
    midnight += DAY_MS
  ) {
    const [opensAt] = listWallTimeInstants(addMinutes(midnight, startMinute), zone);
    const [closesAt] = listWallTimeInstants(addMinutes(midnight, endMinute), zone);
    const overlap = { startAt: Math.max(startAt, opensAt), endAt: Math.min(endAt, closesAt) };
    if (overlap.startAt < overlap.endAt) overlaps.push(overlap);
  }
  return overlaps;
}

export const sumIntervalMinutes = (intervals) =>
  intervals.reduce((total, { startAt, endAt }) => total + getMinutesBetween(startAt, endAt), 0);
