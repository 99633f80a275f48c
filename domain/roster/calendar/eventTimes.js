// An event is `{ title, notes, location, startTime, endTime, isAllDay, isCancelled }`, from a file or
// the device. Both times are `{ wallTime, zone }`, as in timeZones.js; `zone` is null for a date and
// for a time that names no known zone.
import { FailureError } from '../../failure.js';
import { LAST_DATE } from '../../ftl/calendarDates.js';
import { findAirportZone } from '../../ftl/rules/locations.js';
import {
  getNextZonedInstant,
  getPreviousZonedInstant,
  getWallTime,
  getZonedDate,
  listWallTimeInstants,
} from '../../time/timeZones.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, roundDown } from '../../time/units.js';

const LAST_WALL_TIME = Date.parse(LAST_DATE);

/** No sector or turnaround is this long. */
export const MAX_SECTOR_MS = 20 * HOUR_MS;

/** The zone that the user has given for times without one. */
export function getAssumedZone({ assumedZone }) {
  if (!assumedZone) throw new FailureError('timeZoneMissing');
  return assumedZone;
}

export function getStationZone(airportCode, { airportTimeZones }) {
  const zone = findAirportZone(airportCode, airportTimeZones);
  if (!zone) throw new FailureError('airportUnknown', { airportCode });
  return zone;
}

/** Resolves the zone "station" to that of `airportCode`, or of home base without one. */
export function resolveZone(zone, airportCode, context) {
  if (zone !== 'station') return zone;
  return airportCode ? getStationZone(airportCode, context) : context.homeZone;
}

/** The instant of an event's `startTime` or `endTime`, in whole minutes. */
export function getInstant({ wallTime, zone }, airportCode, context) {
  const resolvedZone = resolveZone(zone ?? getAssumedZone(context), airportCode, context);
  return listWallTimeInstants(roundDown(wallTime, MINUTE_MS), resolvedZone)[0];
}

/** The first and last date at home base that `event` touches. */
export function getEventDates({ startTime, endTime }, { homeZone }) {
  const getHomeWallTime = ({ wallTime, zone }) =>
    zone === null ? wallTime : getWallTime(listWallTimeInstants(wallTime, zone)[0], homeZone);
  const firstWallTime = getHomeWallTime(startTime);
  const formatDate = (wallTime) => getZonedDate(Math.min(Math.max(wallTime, 0), LAST_WALL_TIME), 0);
  return {
    firstDate: formatDate(firstWallTime),
    lastDate: formatDate(Math.max(firstWallTime, getHomeWallTime(endTime) - 1)),
  };
}

/** Minutes after midnight for "0540" or "05:40". */
export function parseClock(clock) {
  const digits = Number(clock.replace(':', ''));
  if (digits > 2400 || digits % 100 > 59) throw new FailureError('eventUnreadable');
  return (Math.floor(digits / 100) % 24) * 60 + (digits % 100);
}

/** The end of summer time repeats an hour: of the instants with the clock time of `instant`, the nearest. */
function resolveRepeatedHour(instant, zone, anchorAt) {
  const [firstAt, secondAt = firstAt] = listWallTimeInstants(getWallTime(instant, zone), zone);
  return anchorAt > (firstAt + secondAt) / 2 ? secondAt : firstAt;
}

export function getNearestInstant(anchorAt, clock, zone) {
  const instant = getNextZonedInstant(anchorAt - 12 * HOUR_MS, parseClock(clock), zone);
  return resolveRepeatedHour(instant, zone, anchorAt);
}

/**
 * Returns a function that dates the clock times of `event` in their order: the first nearest its
 * start, and each later one after its predecessor. `dayShift` is a mark such as "+2", which only a
 * rotation in one event needs. A time that `isArrival` in a repeated hour is the one nearer the end.
 */
export function createClockSequence(event, firstAirportCode, context) {
  const startAt = getInstant(event.startTime, firstAirportCode, context);
  const endAt = getInstant(event.endTime, firstAirportCode, context);
  const isRotation = event.endTime.wallTime - event.startTime.wallTime > DAY_MS;
  let previousAt = null;

  function findInstant(clock, zone, dayShift) {
    if (previousAt === null) return getNearestInstant(startAt, clock, zone);
    const markedDayAt =
      isRotation && dayShift > 0
        ? getPreviousZonedInstant(startAt + dayShift * DAY_MS, 0, zone)
        : 0;
    const nextAt = getNextZonedInstant(Math.max(previousAt, markedDayAt), parseClock(clock), zone);
    // A scheduled time can lie before the actual time that precedes it.
    return !isRotation && nextAt - previousAt > MAX_SECTOR_MS
      ? getPreviousZonedInstant(previousAt, parseClock(clock), zone)
      : nextAt;
  }

  return (clock, zone, { dayShift = 0, isArrival = false } = {}) => {
    const instant = findInstant(clock, zone, dayShift);
    previousAt = isArrival ? Math.max(instant, resolveRepeatedHour(instant, zone, endAt)) : instant;
    return previousAt;
  };
}
