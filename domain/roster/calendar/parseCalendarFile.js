import ICAL from 'ical.js';
import { FailureError } from '../../failure.js';
import { isTimeZone } from '../../time/timeZones.js';
import { SECOND_MS } from '../../time/units.js';
import { assertEventCount, assertFileSize } from '../limits.js';
import { mapInSteps } from '../steps.js';
import { listOccurrences } from './recurrence.js';

const EVENTS_PER_CHUNK = 50;

export const isCalendarText = (text) => /^\s*BEGIN:VCALENDAR/i.test(text);

const parseWallTime = (value) =>
  Date.parse(/T\d/.test(value) ? `${value.slice(0, 16)}Z` : value.slice(0, 10));

// ical.js would iterate a more frequent rule from its first year on, without a limit.
const isYearlyChange = ({ freq, parts }) =>
  freq === 'YEARLY' && !parts.BYHOUR && !parts.BYMINUTE && !parts.BYSECOND;

/** Returns a function from a wall time to its zone. An IANA name needs no VTIMEZONE. */
function createZoneReader(zoneId, calendar) {
  if (isTimeZone(zoneId)) return () => zoneId;
  const zone = calendar.getTimeZoneByID(zoneId);
  const changes = zone?.component.getAllSubcomponents() ?? [];
  const rules = changes.flatMap((change) => change.getFirstPropertyValue('rrule') ?? []);
  if (changes.length === 0 || !rules.every(isYearlyChange)) return () => null;
  return (wallTime) => zone.utcOffset(ICAL.Time.fromJSDate(new Date(wallTime), true)) / 60;
}

/** Returns a function from a jCal property to its times. ical.js would use the device's zone. */
function createTimeReader(calendar) {
  const zoneReaders = new Map();
  return ([, { tzid }, , ...values]) =>
    values.map((value) => {
      const wallTime = parseWallTime(value);
      if (Number.isNaN(wallTime)) throw new FailureError('calendarDamaged');
      if (/Z$/i.test(value)) return { wallTime, zone: 0 };
      if (!tzid || !/T\d/.test(value)) return { wallTime, zone: null };
      if (!zoneReaders.has(tzid)) zoneReaders.set(tzid, createZoneReader(tzid, calendar));
      return { wallTime, zone: zoneReaders.get(tzid)(wallTime) };
    });
}

/** Returns an event of eventTimes.js, with its `uid` and the occurrence that it `replaces`. */
function parseEvent([, properties], readTimes) {
  const getValue = (name) => properties.find((property) => property[0] === name)?.[3];
  const listTimes = (name) =>
    properties.filter((property) => property[0] === name).flatMap(readTimes);
  const isCancelled = /^CANCELL?ED/i.test(getValue('status'));
  const [startTime] = listTimes('dtstart');
  if (!startTime && isCancelled) return [];
  if (!startTime) throw new FailureError('calendarDamaged');

  const isAllDay = !/T\d/.test(getValue('dtstart'));
  const duration = getValue('duration') ?? (isAllDay ? 'P1D' : 'PT0S');
  const getDurationMs = () => ICAL.Duration.fromString(duration).toSeconds() * SECOND_MS;
  const [rule, addedTimes] = [getValue('rrule'), listTimes('rdate')];
  const isRecurring = Boolean(rule) || addedTimes.length > 0;

  return {
    title: getValue('summary') ?? '',
    notes: getValue('description') ?? '',
    location: getValue('location') ?? '',
    startTime,
    endTime: listTimes('dtend')[0] ?? {
      ...startTime,
      wallTime: startTime.wallTime + getDurationMs(),
    },
    isAllDay,
    isCancelled,
    recurrence: isRecurring ? { rule, addedTimes, excludedTimes: listTimes('exdate') } : null,
    uid: getValue('uid'),
    replaces: listTimes('recurrence-id')[0],
  };
}

/** ical.js parses a text in one call, so `text` is cut into calendars of a few events each. */
function* splitIntoChunks(text) {
  const eventOffsets = yield* mapInSteps(text.matchAll(/^BEGIN:VEVENT/gim), (match, eventIndex) => {
    assertEventCount(eventIndex + 1);
    return match.index;
  });
  const cutOffsets = eventOffsets.filter((_, index) => index % EVENTS_PER_CHUNK === 0);
  return [0, ...cutOffsets].map((offset, index) => {
    const opening = index > 0 ? 'BEGIN:VCALENDAR\n' : '';
    const closing = index < cutOffsets.length ? 'END:VCALENDAR' : '';
    return opening + text.slice(offset, cutOffsets[index]) + closing;
  });
}

/** ical.js takes "VEVENT " for another component. A space before a fold belongs to the text. */
const removePadding = (chunk, padding) =>
  chunk
    .replace(/\r\n?/g, '\n')
    .replaceAll(`${padding}\n`, '\n')
    .replace(/^(BEGIN:\w+)[ \t]+$/gim, '$1');

/** The jCal events and time zones of every calendar in `chunk`. */
function parseComponents(chunk) {
  const parsed = ICAL.parse(chunk);
  return (parsed[0] === 'vcalendar' ? [parsed] : parsed).flatMap(([, , components]) => components);
}

function* parseEvents(chunks) {
  const [, padding] = /^\S+([ \t]*)/.exec(chunks[0]);
  const components = yield* mapInSteps(chunks, (chunk) =>
    parseComponents(removePadding(chunk, padding)),
  );
  const listComponents = (name) => components.flat().filter((component) => component[0] === name);
  const calendar = new ICAL.Component(['vcalendar', [], listComponents('vtimezone')]);
  const readTimes = createTimeReader(calendar);
  const events = yield* mapInSteps(listComponents('vevent'), (event) =>
    parseEvent(event, readTimes),
  );
  return events.flat();
}

/** The events of an iCalendar file. A repeating one appears once, with `listOccurrences()`. */
export function* parseCalendarFile(text) {
  assertFileSize(text.length);
  if (!isCalendarText(text)) throw new FailureError('rosterFileUnknown');
  const chunks = yield* splitIntoChunks(text.trim());

  let events;
  try {
    events = yield* parseEvents(chunks);
  } catch (cause) {
    throw new FailureError('calendarDamaged', { cause });
  }
  const recurrences = new Map(
    events.filter(({ recurrence }) => recurrence).map(({ uid, recurrence }) => [uid, recurrence]),
  );
  for (const { uid, replaces } of events) {
    if (replaces) recurrences.get(uid)?.excludedTimes.push(replaces);
  }
  return events.map((event) =>
    event.recurrence
      ? { ...event, listOccurrences: () => listOccurrences(event, event.recurrence) }
      : event,
  );
}
