import { findAirportZone } from '../../../ftl/rules/locations.js';
import { getPreviousZonedInstant } from '../../../time/timeZones.js';
import { getNearestInstant, getStationZone, parseClock } from '../eventTimes.js';
import { AIMS_RULES } from './aims.js';
import { ITA_RULES, ITA_TITLE_PATTERN } from './ita.js';
import {
  AIRPORT,
  CLOCK,
  compilePattern,
  FLIGHT,
  FROM,
  readNoDuty,
  readReport,
  readSector,
  readSectorFromLocation,
  ROUTE_END,
  TO,
} from './layoutParts.js';
import { SUN_EXPRESS_RULES } from './sunExpress.js';

const ROUTE = `${FROM} ?- ?${TO}${ROUTE_END}`;
const SWISS_REPORT_PATTERN = /Reporting time\s*:\s*(\d\d:?\d\d)(?:\s*\((\d\d:?\d\d)Z\))?/i;
const LOCATION_FLIGHT_PATTERN = new RegExp(String.raw`\) ${FLIGHT}`);
const LOCATION_AIRPORT_PATTERN = compilePattern`${AIRPORT}$`;

function readLufthansaBriefing(event, { clock, from }, context) {
  const [item] = readReport(event, { from }, context);
  const zone = findAirportZone(from, context.airportTimeZones);
  return [zone ? { ...item, startAt: getNearestInstant(item.startAt, clock, zone) } : item];
}

const readCondorCheckIn = (event, _fields, context) =>
  readReport(event, { from: LOCATION_AIRPORT_PATTERN.exec(event.location)?.[0] }, context);

function readSwissSector(event, fields, context) {
  const [item] = readSector(event, fields, context);
  const [, localClock, utcClock] = SWISS_REPORT_PATTERN.exec(event.notes) ?? [];
  if (!localClock) return [item];
  const zone = utcClock ? 0 : getStationZone(fields.from, context);
  const reportAt = getPreviousZonedInstant(item.startAt, parseClock(utcClock ?? localClock), zone);
  return [{ ...item, reportAt }];
}

function readRosterBusterSector(event, fields, context) {
  const flight = LOCATION_FLIGHT_PATTERN.exec(event.location)?.groups;
  return readSectorFromLocation(event, { ...fields, ...flight }, context);
}

/**
 * The first rule whose `title` matches reads an event: `readEvent(event, namedGroups, context)`
 * returns its items, or null to leave it unrecognised. A positioning code can precede any title.
 */
export const LAYOUTS = [
  {
    name: 'Lufthansa',
    rules: [
      { title: compilePattern`${FLIGHT} ?: ?${ROUTE}`, readEvent: readSector },
      {
        title: compilePattern`(?<clock>${CLOCK}) LT Briefing ${FROM}`,
        readEvent: readLufthansaBriefing,
      },
      { title: compilePattern`(?:Layover \[|${CLOCK} LT Pickup )`, readEvent: readNoDuty },
    ],
  },
  { name: 'AIMS eCrew', rules: AIMS_RULES },
  {
    // Its sector titles are those of AIMS without notes.
    name: 'Condor',
    rules: [
      { title: /^C\/I( |$)/, readEvent: readCondorCheckIn },
      { title: /^P\/U( |$)/, readEvent: readNoDuty },
    ],
  },
  {
    name: 'SWISS',
    rules: [
      {
        title: compilePattern`${FLIGHT} ${FROM} ${CLOCK}\S* ${TO} ${CLOCK}`,
        readEvent: readSwissSector,
      },
    ],
  },
  { name: 'ITA Airways', requiredTitle: ITA_TITLE_PATTERN, rules: ITA_RULES },
  {
    name: 'offblock.de',
    rules: [
      {
        title: compilePattern`${FLIGHT} ?: ?${FROM} ?✈ ?${TO}(?! ?✈)${ROUTE_END}`,
        readEvent: readSector,
      },
      { title: compilePattern`Briefing ?: ?${FLIGHT}`, readEvent: readReport },
    ],
  },
  {
    name: 'Leon',
    rules: [
      {
        title: compilePattern`\((?<flightNumber>[A-Z\d-]{2,10})\) Flight ${ROUTE}`,
        readEvent: readSector,
      },
    ],
  },
  { name: 'SunExpress', rules: SUN_EXPRESS_RULES },
  {
    name: 'RosterBuster',
    rules: [
      {
        title: compilePattern`(?:✈|➡ ?(?<isPositioning>\(DH\))) ?${ROUTE}`,
        readEvent: readRosterBusterSector,
      },
    ],
  },
];
