import { sumValues } from '../lists.js';
import { getWallTime, listWallTimeInstants } from './timeZones.js';
import { DAY_MS, getStartOfDay, MINUTE_MS, MINUTES_PER_DAY } from './units.js';

export const addMinutes = (instant, minutes) => instant + minutes * MINUTE_MS;

export const getMinutesBetween = (startAt, endAt) => Math.round((endAt - startAt) / MINUTE_MS);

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
  sumValues(intervals, ({ startAt, endAt }) => getMinutesBetween(startAt, endAt));
