import { findAirport } from '../../airports/airports.js';
import { FailureError } from '../../failure.js';
import { addDays } from '../../ftl/calendarDates.js';
import { getNextZonedInstant, getZonedInstant } from '../../time/timeZones.js';
import { DAY_MS, MINUTE_MS } from '../../time/units.js';
import { findCodeMeaning } from './activityCodes.js';
import { getEventDates, getInstant } from './eventTimes.js';
import { readAimsNotes } from './layouts/aims.js';
import {
  compilePattern,
  FLIGHT,
  FROM,
  readNoDuty,
  readSector,
  ROUTE_END,
  TO,
} from './layouts/layoutParts.js';

// Room for a month of reserve in one event.
const MAX_ACTIVITY_MS = 32 * DAY_MS;
const ROUTE_PATTERN = compilePattern`(?:${FLIGHT} )?\*?${FROM}(?: ?- ?| )${TO}${ROUTE_END}`;

const lacksTimes = ({ isAllDay, notes }) => isAllDay || /^Full day\s*$/m.test(notes);

const findRule = (title, { rules }) => rules.find((rule) => rule.title.test(title));

function readByLayout(event, title, context) {
  const rule = findRule(title, context);
  if (!rule) return null;
  if (event.isAllDay && rule.readEvent !== readNoDuty) throw new FailureError('eventUnreadable');
  return rule.readEvent(event, { ...rule.title.exec(title).groups }, context);
}

/** Positioning whose title names a flight or a route after its `code`, or null. */
function readRoutedPositioning(event, { code }, context) {
  const remainingTitle = event.title.slice(code.length + 1);
  const items = readByLayout(event, remainingTitle, context);
  const route = ROUTE_PATTERN.exec(remainingTitle)?.groups;
  if (items || !route || route.from === route.to) return items;
  if (lacksTimes(event)) throw new FailureError('eventUnreadable');
  return readAimsNotes(event, context) ?? readSector(event, route, context);
}

function readPositioningWithoutRoute(event, { code, isListed }, context) {
  // At some airlines this is hotel rest.
  if (code === 'DH' && isListed) return null;
  if (lacksTimes(event)) throw new FailureError('eventUnreadable');
  return readSector(event, { isPositioning: true }, context).map((item) => ({ ...item, code }));
}

/** The title marks the first sector. Later ones in the notes of the same event can be operated. */
const markPositioning = (item, index) =>
  index === 0 && item.sector ? { ...item, sector: { ...item.sector, isPositioning: true } } : item;

/** One activity on each date of an all-day event, at the hours that the user has given. */
function readAllDayActivity(event, { code, type, hours }, context) {
  if (!hours) throw new FailureError('hoursMissing', { activityCode: code, type });
  const { firstDate, lastDate } = getEventDates(event, context);
  const items = [];
  for (let date = firstDate; date <= lastDate; date = addDays(date, 1)) {
    const startAt = getZonedInstant(date, hours.startMinute, context.homeZone);
    const endAt = getNextZonedInstant(startAt + MINUTE_MS, hours.endMinute, context.homeZone);
    items.push({ kind: 'activity', type, code, startAt, endAt });
  }
  return items;
}

function readActivity(event, meaning, context) {
  const { startTime, endTime, location } = event;
  const durationMs = endTime.wallTime - startTime.wallTime;
  if (durationMs > MAX_ACTIVITY_MS) throw new FailureError('eventUnreadable');
  if (lacksTimes(event)) return readAllDayActivity(event, meaning, context);

  const airportCode = findAirport(location)?.iata;
  const [startAt, endAt] = [startTime, endTime].map((time) =>
    getInstant(time, airportCode, context),
  );
  const { type, code } = meaning;
  return [{ kind: 'activity', type, code, startAt, endAt: endAt > startAt ? endAt : null }];
}

/** Whether `title` names a duty or a part of one. */
export function namesDuty(title, context) {
  const meaning = findCodeMeaning(title, context.meaningsByCode);
  if (meaning) return meaning.type !== 'off';
  const rule = findRule(title, context);
  return Boolean(rule) && rule.readEvent !== readNoDuty;
}

/**
 * Returns the items of layoutParts.js, none for a roster's day off or hotel, or null when the title
 * is not recognised. Throws a FailureError when it is recognised but its times cannot be read.
 */
export function readEvent(event, context) {
  const meaning = findCodeMeaning(event.title, context.meaningsByCode);
  const positioning = [findCodeMeaning(event.title), meaning].find(
    (candidate) => candidate?.type === 'positioning',
  );
  const positioningItems = positioning && readRoutedPositioning(event, positioning, context);
  if (positioningItems) return positioningItems.map(markPositioning);
  if (meaning?.type === 'positioning') return readPositioningWithoutRoute(event, meaning, context);

  // A code can also be an airline's designator, as "SM" is in "SM 9101: CAI-MUC".
  const layoutItems =
    meaning && lacksTimes(event) ? null : readByLayout(event, event.title, context);
  const hasRoute = layoutItems?.some(({ sector }) => sector && sector.from !== sector.to);
  if (!meaning || hasRoute) return layoutItems;
  return meaning.type === 'off' ? [] : readActivity(event, meaning, context);
}
