// A layout reads an event into items:
// - `{ kind: 'report', startAt }`
// - `{ kind: 'sector', startAt, sector, reportAt?, debriefAt? }`
// - `{ kind: 'activity', startAt, endAt, type, code }`
import { normalizeAirportCode } from '../../../airports/airports.js';
import { FailureError } from '../../../failure.js';
import { createClockSequence, getInstant, MAX_SECTOR_MS } from '../eventTimes.js';

export const AIRPORT = '[A-Z]{3,4}';
export const FROM = `(?<from>${AIRPORT})`;
export const TO = `(?<to>${AIRPORT})`;
export const CLOCK = String.raw`\d\d:?\d\d`;
export const AIRLINE = String.raw`(?:[A-Z]{2,3}|[A-Z]\d|\d[A-Z])`;
export const FLIGHT = String.raw`(?<flightNumber>${AIRLINE} ?\d{1,4}[A-Z]{0,2})`;
/** A third airport makes the event a rotation, which has no sector times. */
export const ROUTE_END = String.raw`(?! ?-| ${AIRPORT}$)(?: |$)`;

const MAX_NOTES_LENGTH = 100_000;
const LOCATION_TIMES_PATTERN = new RegExp(String.raw`^\((${CLOCK})Z ?- ?(${CLOCK})Z\)`);

/** A tag for a pattern that matches at the start of a title or line. */
export const compilePattern = (strings, ...parts) =>
  new RegExp(`^${String.raw(strings, ...parts)}`);

/** One space between words, one kind of hyphen, and no emoji variation selector. */
export const normalizeLine = (text) =>
  text
    .replace(/\ufe0e|\ufe0f/g, '')
    .replace(/[‐-—−]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();

export function listNoteLines({ notes }) {
  if (notes.length > MAX_NOTES_LENGTH) throw new FailureError('eventUnreadable');
  return notes.split(/\n|<br ?\/?>/).map(normalizeLine);
}

export function createSectorItem({ flightNumber, from, to, isPositioning, ...times }) {
  const durationMs = times.onBlocksAt - times.offBlocksAt;
  if (durationMs <= 0 || durationMs > MAX_SECTOR_MS) throw new FailureError('eventUnreadable');
  const sector = {
    flightNumber: flightNumber?.replace(' ', '') ?? null,
    from: from ? normalizeAirportCode(from) : null,
    to: to ? normalizeAirportCode(to) : null,
    ...times,
    isPositioning: Boolean(isPositioning) || /^GRD/.test(flightNumber),
  };
  return { kind: 'sector', startAt: times.offBlocksAt, sector };
}

/** An event that spans the block time of one sector. */
export const readSector = (event, fields, context) => [
  createSectorItem({
    ...fields,
    offBlocksAt: getInstant(event.startTime, fields.from, context),
    onBlocksAt: getInstant(event.endTime, fields.to, context),
  }),
];

/** An event whose location can hold the block times, as in "(0640Z-0835Z) LGW". */
export function readSectorFromLocation(event, fields, context) {
  const clocks = LOCATION_TIMES_PATTERN.exec(normalizeLine(event.location))?.slice(1);
  if (!clocks) return readSector(event, fields, context);
  const dateClock = createClockSequence(event, fields.from, context);
  const [offBlocksAt, onBlocksAt] = clocks.map((clock) => dateClock(clock, 0));
  return [createSectorItem({ ...fields, offBlocksAt, onBlocksAt })];
}

export const readReport = (event, { from }, context) => [
  { kind: 'report', startAt: getInstant(event.startTime, from, context) },
];

export const readNoDuty = () => [];

/** Throws unless the sector `items` fill `event`, which otherwise hides further duty. */
export function assertEventFilled(event, items, context) {
  const { sector } = items.at(-1) ?? {};
  if (
    !sector ||
    getInstant(event.endTime, sector.to, context) - sector.onBlocksAt > MAX_SECTOR_MS
  ) {
    throw new FailureError('eventUnreadable');
  }
}
