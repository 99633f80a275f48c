import CRC32 from 'crc-32';
import { FailureError } from '../../failure.js';
import { LAST_DATE } from '../../ftl/calendarDates.js';
import { locateHomeBase } from '../../ftl/rules/locations.js';
import { arePeriodsOverlapping, isPlausibleDate, mergePeriods } from '../datePeriods.js';
import { assertDutyCount, assertEventCount } from '../limits.js';
import { mapInSteps } from '../steps.js';
import {
  findCodeMeaning,
  getFirstWord,
  indexCodeMeanings,
  resemblesCode,
} from './activityCodes.js';
import { assembleDuties } from './assembleDuties.js';
import { applyCarrierMeanings } from './carriers.js';
import { getEventDates } from './eventTimes.js';
import { normalizeLine } from './layouts/layoutParts.js';
import { LAYOUTS } from './layouts/layouts.js';
import { namesDuty, readEvent } from './readEvent.js';

const MAX_TITLE_LENGTH = 120;
// Past events can vanish, so a longer run of days without a roster event is not taken as rest.
const MAX_EMPTY_DAY_COUNT = 7;

const isPlausiblePeriod = ({ firstDate, lastDate }) =>
  isPlausibleDate(firstDate) && isPlausibleDate(lastDate);

function createContext(
  events,
  { homeBase, airportTimeZones = {}, codeMeanings = [], assumedZone },
) {
  const home = homeBase && locateHomeBase(homeBase, airportTimeZones);
  if (!home) throw new FailureError('homeBaseUnknown', { homeBase });
  const layouts = LAYOUTS.filter(
    ({ requiredTitle }) => !requiredTitle || events.some(({ title }) => requiredTitle.test(title)),
  );
  return {
    homeZone: home.timeZone,
    airportTimeZones,
    assumedZone,
    meaningsByCode: indexCodeMeanings(codeMeanings),
    rules: layouts.flatMap(({ rules }) => rules),
  };
}

/** Only duties are repeated, so a birthday that repeats forever is no fault. */
function* expandRecurrences(events, context) {
  const expandedEvents = [];
  for (const event of events) {
    if (event.listOccurrences && !event.isCancelled && namesDuty(event.title, context)) {
      const { listOccurrences, ...singleEvent } = event;
      for (const times of yield* listOccurrences()) {
        expandedEvents.push({ ...singleEvent, ...times });
      }
    } else {
      expandedEvents.push(event);
    }
    assertEventCount(expandedEvents.length);
  }
  return expandedEvents;
}

/** Returns `{ items }` or `{ failure }`. */
function tryReadEvent(event, dates, context) {
  if (!isPlausiblePeriod(dates)) return { failure: { code: 'eventUnknown' } };
  try {
    const items = readEvent(event, context);
    if (items) return { items };
  } catch (error) {
    if (error instanceof FailureError) return { failure: error.failure };
    throw error;
  }
  const activityCode = getFirstWord(event.title);
  return {
    failure: { code: resemblesCode(activityCode) ? 'codeUnknown' : 'eventUnknown', activityCode },
  };
}

/** The `checksum` recognises the event at the next reading, and is made of none of its text. */
const describeUnreadEvent = (event, failure, context) => ({
  title: event.title,
  ...getEventDates(event, context),
  ...(event.listOccurrences && { lastDate: LAST_DATE }),
  failure,
  checksum: CRC32.str(
    `${event.startTime.wallTime} ${event.endTime.wallTime} ${event.title.length} ${failure.code}`,
  ),
});

/**
 * Reads the events of a file or a device calendar. `options` are `homeBase`, and optionally
 * `airportTimeZones`, the user's `codeMeanings` and `carrierMeanings`, and the `assumedZone` of
 * times without one, which can be "station" for each airport's own. Returns:
 *
 * - `duties` in order: `{ type, reportAt, sectors }`, with `endAt` and `code` for an activity;
 * - `unreadEvents`: `{ title, firstDate, lastDate, failure, checksum }`;
 * - `daysOff`: `{ title, firstDate, lastDate }`, where `title` is only the code;
 * - `carriers`: see applyCarrierMeanings;
 * - `coveredPeriods`: the dates that the roster's own events span.
 */
export function* readCalendarEvents(calendarEvents, options) {
  const events = yield* mapInSteps(calendarEvents, (event) => ({
    ...event,
    title: normalizeLine(event.title.slice(0, MAX_TITLE_LENGTH)),
  }));
  const context = createContext(events, options);
  const allItems = [];
  const unreadEvents = [];
  const daysOff = [];
  const rosterPeriods = [];

  for (const event of yield* expandRecurrences(events, context)) {
    const dates = getEventDates(event, context);
    const { items, failure } = event.isCancelled ? {} : tryReadEvent(event, dates, context);
    if (items) allItems.push(...items.map((item) => ({ ...item, event })));
    assertEventCount(allItems.length);
    if (failure) unreadEvents.push(describeUnreadEvent(event, failure, context));
    const meaning = items?.length === 0 && findCodeMeaning(event.title, context.meaningsByCode);
    if (meaning) daysOff.push({ title: meaning.code, ...dates });
    const isRosterEvent = items || namesDuty(event.title, context);
    if (isRosterEvent && isPlausiblePeriod(dates)) rosterPeriods.push(dates);
    yield;
  }

  const { items, carriers } = applyCarrierMeanings(allItems, options.carrierMeanings ?? []);
  const { duties, unusedEvents } = yield* assembleDuties(items);
  assertDutyCount(duties);
  for (const event of unusedEvents) {
    unreadEvents.push(describeUnreadEvent(event, { code: 'eventUnreadable' }, context));
  }
  yield;
  const coveredPeriods = mergePeriods(rosterPeriods, MAX_EMPTY_DAY_COUNT);
  const concernsRoster = (event) =>
    event.failure.code !== 'eventUnknown' ||
    duties.length === 0 ||
    coveredPeriods.some((period) => arePeriodsOverlapping(period, event));

  return {
    duties,
    unreadEvents: unreadEvents
      .filter(concernsRoster)
      .sort((first, second) => Date.parse(first.firstDate) - Date.parse(second.firstDate)),
    daysOff,
    carriers,
    coveredPeriods,
  };
}
