// ITA Airways writes each airport's own clock time, and labels all of them Europe/Rome.
import { getWallTime } from '../../../time/timeZones.js';
import {
  compilePattern,
  FLIGHT,
  FROM,
  readNoDuty,
  readReport,
  readSector,
  ROUTE_END,
  TO,
} from './layoutParts.js';

const LABELLED_ZONE = 'Europe/Rome';

/** A device calendar, and a file exported from one, has already converted the time to UTC. */
function correctTime({ wallTime, zone }) {
  if (zone === 0) return { wallTime: getWallTime(wallTime, LABELLED_ZONE), zone: 'station' };
  return { wallTime, zone: zone === LABELLED_ZONE || zone === null ? 'station' : zone };
}

const readAtStation = (readEvent) => (event, fields, context) =>
  readEvent(
    { startTime: correctTime(event.startTime), endTime: correctTime(event.endTime) },
    fields,
    context,
  );

/** Only a calendar that has such a title is read this way. */
export const ITA_TITLE_PATTERN = compilePattern`(?:DH )?AZ ?\d{1,4} ${FROM} ${TO}`;

export const ITA_RULES = [
  {
    title: compilePattern`${FLIGHT} ${FROM} ${TO}${ROUTE_END}`,
    readEvent: readAtStation(readSector),
  },
  { title: compilePattern`Report ${FROM}$`, readEvent: readAtStation(readReport) },
  { title: /^Pick Up$|^(?!.*(SBY|STBY|STANDBY|RISERVA)).*\bHOTEL\b/i, readEvent: readNoDuty },
];
