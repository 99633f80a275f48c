// AIMS eCrew: one event per sector or per duty, with the times in its notes.
import { FailureError } from '../../../failure.js';
import {
  createClockSequence,
  getAssumedZone,
  getInstant,
  getStationZone,
  resolveZone,
} from '../eventTimes.js';
import {
  AIRLINE,
  AIRPORT,
  assertEventFilled,
  CLOCK,
  compilePattern,
  createSectorItem,
  FROM,
  listNoteLines,
  readSectorFromLocation,
  TO,
} from './layoutParts.js';

const NUMBER = String.raw`(?<flightNumber>${AIRLINE}?\d{1,5}[A-Z]{0,2})`;
const ORIGIN = String.raw`(?<isPositioning>\* ?)?${FROM}`;
const TIME = String.raw`[AE]? ?${CLOCK}(?: ?[-+⁺⁻][\d¹²³⁴-⁹])?`;

const TIME_PATTERN = compilePattern`(?<mark>[AE]?) ?(?<clock>${CLOCK})(?: ?\+(?<dayShift>\d))?`;
const SECTOR_LINE_PATTERN = compilePattern`(?<flightNumber>[A-Z\d]{1,8}(?: \d{1,4})?) ?- ?${ORIGIN} ?\((?<offTime>${TIME})\) ?- ?${TO} ?\((?<onTime>${TIME})\)`;
const AIRPORT_TIME_PATTERN = new RegExp(String.raw`- ?\*?${AIRPORT} ?\([AE]?\d`);
const REPORT_LINE_PATTERN = new RegExp(`^Reporting time ?: ?(${TIME})`, 'i');
const DEBRIEF_LINE_PATTERN = new RegExp(`^Debriefing time ?: ?(${TIME})`, 'i');
const TIME_BASIS_PATTERN =
  /All times in (?:(?<utc>UTC)|(?<station>Local Station)|Local Base(?: ?\((?<base>\w{3,4})\))?)/i;

function readTimeBasis(lines, context) {
  const basis = TIME_BASIS_PATTERN.exec(lines.join('\n'))?.groups;
  if (!basis) return getAssumedZone(context);
  if (basis.utc) return 0;
  if (basis.station) return 'station';
  return basis.base ? getStationZone(basis.base.toUpperCase(), context) : context.homeZone;
}

/** The sectors in the notes of `event`, or null when they hold none. */
export function readAimsNotes(event, context) {
  const lines = listNoteLines(event);
  const sectorLines = lines.map((line) => SECTOR_LINE_PATTERN.exec(line)?.groups);
  if (lines.some((line, index) => !sectorLines[index] && AIRPORT_TIME_PATTERN.test(line))) {
    throw new FailureError('eventUnreadable');
  }
  const origins = sectorLines.filter(Boolean).map(({ from }) => from);
  if (origins.length === 0) return null;

  const basis = readTimeBasis(lines, context);
  const dateClock = createClockSequence(event, origins[0], context);
  function readTime(time, airportCode, { isArrival } = {}) {
    const { mark, clock, dayShift } = TIME_PATTERN.exec(
      time.normalize('NFKC').toUpperCase(),
    ).groups;
    const zone = resolveZone(basis, airportCode, context);
    const instant = dateClock(clock, zone, { dayShift: Number(dayShift ?? 0), isArrival });
    return { instant, isActual: mark === 'A' };
  }

  const items = [];
  let reportAt = null;
  for (const [index, line] of lines.entries()) {
    const reportTime = REPORT_LINE_PATTERN.exec(line)?.[1];
    const debriefTime = DEBRIEF_LINE_PATTERN.exec(line)?.[1];
    if (reportTime) {
      reportAt = readTime(reportTime, origins[items.length]).instant;
    } else if (debriefTime && items.length > 0) {
      items.at(-1).debriefAt = readTime(debriefTime, items.at(-1).sector.to).instant;
    } else if (sectorLines[index]) {
      const { offTime, onTime, ...fields } = sectorLines[index];
      const offBlocks = readTime(offTime, fields.from);
      const onBlocks = readTime(onTime, fields.to, { isArrival: true });
      const item = createSectorItem({
        ...fields,
        offBlocksAt: offBlocks.instant,
        onBlocksAt: onBlocks.instant,
        isOffBlocksActual: offBlocks.isActual,
        isOnBlocksActual: onBlocks.isActual,
      });
      items.push({ ...item, reportAt });
      reportAt = null;
    }
  }
  assertEventFilled(event, items, context);
  return items;
}

/** A copy of the calendar can lack the notes. The event of a first sector starts at the report. */
function readWithoutNotes(event, { furtherAirports, ...fields }, context) {
  if (furtherAirports || fields.from === fields.to) return null;
  const [item] = readSectorFromLocation(event, fields, context);
  const startAt = getInstant(event.startTime, fields.from, context);
  return [{ ...item, reportAt: startAt < item.startAt ? startAt : null }];
}

export const AIMS_RULES = [
  {
    title: compilePattern`${NUMBER} (?:- )?${ORIGIN} ?- ?\*?${TO}(?<furtherAirports> ?-.*)?(?: |$)`,
    readEvent: (event, fields, context) =>
      readAimsNotes(event, context) ?? readWithoutNotes(event, fields, context),
  },
];
