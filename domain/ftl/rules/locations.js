// A location is `{ code, timeZone, isHome, missing }`. `code` is null without an airport. While
// its zone is `missing`, a location carries the zone of the location before it.
import { findAirport, normalizeAirportCode } from '../../airports/airports.js';
import { getZoneDifferenceMinutes, isTimeZone } from '../../time/timeZones.js';
import { describeMissing } from './dutyPeriods.js';

/** The zone of the airport `code`, or null. The user's `airportTimeZones` override the table. */
export function findAirportZone(code, airportTimeZones) {
  if (code === null) return null;
  const airport = findAirport(code);
  const timeZone = airportTimeZones[airport?.iata ?? code] ?? airport?.timeZone;
  return isTimeZone(timeZone) ? timeZone : null;
}

/** `homeBase` is an airport code or an IANA zone. Returns null when its zone is unknown. */
export function locateHomeBase(homeBase, airportTimeZones) {
  const airportZone = findAirportZone(homeBase, airportTimeZones);
  const home = {
    code: airportZone && normalizeAirportCode(homeBase),
    timeZone: airportZone ?? homeBase,
    isHome: true,
    missing: null,
  };
  return isTimeZone(home.timeZone) ? home : null;
}

/** Without both codes, any location on home base time counts as home base: its rest is longer. */
function createLocation({ code, timeZone }, instant, { home }) {
  const isHome =
    code && home.code
      ? code === home.code
      : getZoneDifferenceMinutes(timeZone, home.timeZone, instant) === 0;
  return { code, timeZone, isHome, missing: null };
}

function locateAirport(typedCode, lastLocation, instant, context) {
  const code = normalizeAirportCode(typedCode);
  const timeZone = findAirportZone(code, context.airportTimeZones);
  if (timeZone) return createLocation({ code, timeZone }, instant, context);
  return { ...lastLocation, code, isHome: false, missing: { code: 'airport', airportCode: code } };
}

function locateOrigin({ duty, startAt }, lastLocation, context) {
  const { sectors, timeZone } = duty;
  if (sectors[0]?.from) return locateAirport(sectors[0].from, lastLocation, startAt, context);
  if (timeZone === null) return lastLocation;
  const hasStayed =
    !lastLocation.missing &&
    getZoneDifferenceMinutes(timeZone, lastLocation.timeZone, startAt) === 0;
  return hasStayed
    ? { ...lastLocation, timeZone }
    : createLocation({ code: null, timeZone }, startAt, context);
}

/** Sectors without a last airport are taken to end at home base, unless the user says otherwise. */
function locateDestination(entry, origin, context) {
  const { sectors, restLocation, restTimeZone } = entry.duty;
  const code = sectors.at(-1)?.to;
  if (code || sectors.length === 0) {
    const location = code ? locateAirport(code, origin, entry.endAt, context) : origin;
    return restLocation === null ? location : { ...location, isHome: restLocation !== 'away' };
  }
  if (restLocation !== 'away') return context.home;
  return {
    code: null,
    timeZone: restTimeZone ?? origin.timeZone,
    isHome: false,
    missing: restTimeZone ? null : describeMissing('restZone', entry),
  };
}

/** The `origin` and `destination` of `period`, and all `locations` that it touches. */
export function locatePeriod(previous, { entries }, context) {
  // Standby and ground duty are at the airport from which their period leaves.
  const originEntry =
    entries.find(({ duty }) => duty.sectors[0]?.from) ??
    entries.findLast(({ duty }) => duty.timeZone) ??
    entries[0];
  const origin = locateOrigin(originEntry, previous.destination, context);

  const locations = [origin];
  let destination = origin;
  for (const entry of entries) {
    for (const { to } of entry.duty.sectors.slice(0, -1)) {
      if (to) locations.push(locateAirport(to, destination, entry.endAt, context));
    }
    destination = locateDestination(entry, destination, context);
    locations.push(destination);
  }
  return { origin, destination, locations };
}
