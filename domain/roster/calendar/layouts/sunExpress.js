// SunExpress: one event per duty, with its report and sectors in the notes.
import { FailureError } from '../../../failure.js';
import { createClockSequence } from '../eventTimes.js';
import {
  AIRPORT,
  assertEventFilled,
  CLOCK,
  compilePattern,
  createSectorItem,
  FLIGHT,
  FROM,
  listNoteLines,
  TO,
} from './layoutParts.js';

const REPORT_LINE_PATTERN = compilePattern`(${CLOCK})Z \S+ Report`;
const SECTOR_LINE_PATTERN = compilePattern`(?<offClock>${CLOCK})Z\S*-(?<onClock>${CLOCK})Z\S* \S+ \(?${FROM} ?- ?${TO}\)?(?<isPositioning> Positioning| \(?DH\b\)?)?(?: ${FLIGHT})?`;

function readDuty(event, { route }, context) {
  const airportCodes = route.trim().split(' ');
  const lines = listNoteLines(event);
  const dateClock = createClockSequence(event, airportCodes[0], context);
  const reportClock = lines.map((line) => REPORT_LINE_PATTERN.exec(line)?.[1]).find(Boolean);
  const reportAt = reportClock ? dateClock(reportClock, 0) : null;

  const items = lines
    .flatMap((line) => SECTOR_LINE_PATTERN.exec(line)?.groups ?? [])
    .map(({ offClock, onClock, ...fields }) => {
      const times = { offBlocksAt: dateClock(offClock, 0), onBlocksAt: dateClock(onClock, 0) };
      return { ...createSectorItem({ ...fields, ...times }), reportAt };
    });
  if (items.length < airportCodes.length - 1) throw new FailureError('eventUnreadable');
  assertEventFilled(event, items, context);
  return items;
}

export const SUN_EXPRESS_RULES = [
  {
    title: compilePattern`✈ ?(?:\(DH\) )?(?<route>${AIRPORT}(?: ${AIRPORT})+)$`,
    readEvent: readDuty,
  },
];
