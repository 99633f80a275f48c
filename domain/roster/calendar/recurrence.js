import ICAL from 'ical.js';
import { FailureError } from '../../failure.js';
import { LAST_DATE } from '../../ftl/calendarDates.js';
import { getWallTime, listWallTimeInstants } from '../../time/timeZones.js';
import { DAY_MS } from '../../time/units.js';
import { assertEventCount } from '../limits.js';

// With other rules ical.js can search without end, as for a daily rule limited to 30 February.
const SUPPORTED_PARTS = {
  DAILY: { byday: /^[A-Z]{2}$/ },
  WEEKLY: { byday: /^[A-Z]{2}$/ },
  MONTHLY: { byday: /^([-+]?[1-4])?[A-Z]{2}$/, bymonthday: /^-?[1-9]/ },
  YEARLY: {},
};
const MAX_INTERVAL = 366;

function isSupported({ freq, interval = 1, ...otherParts }) {
  const parts = Object.entries(otherParts).filter(([name]) => name.startsWith('by'));
  const maxPartCount = freq === 'DAILY' && interval > 1 ? 0 : 1;
  return (
    Object.hasOwn(SUPPORTED_PARTS, freq) &&
    interval <= MAX_INTERVAL &&
    parts.length <= maxPartCount &&
    parts.every(([name, values]) =>
      [values].flat().every((value) => SUPPORTED_PARTS[freq][name]?.test(value)),
    )
  );
}

/** The wall time in `zone` of a time in any zone. */
const convertTime = (time, zone) =>
  time.zone === null || zone === null
    ? time.wallTime
    : getWallTime(listWallTimeInstants(time.wallTime, time.zone)[0], zone);

function getLastWallTime({ until }, zone) {
  if (!until) return Date.parse(LAST_DATE);
  if (!until.includes('T')) return Date.parse(until) + DAY_MS - 1;
  const wallTime = Date.parse(`${until.slice(0, 19)}Z`);
  return convertTime({ wallTime, zone: until.endsWith('Z') ? 0 : null }, zone);
}

function* listRuleWallTimes({ title, startTime }, rule) {
  if (!rule.count && !rule.until) throw new FailureError('recurrenceEndless', { title });
  const lastWallTime = getLastWallTime(rule, startTime.zone);
  if (!isSupported(rule) || Number.isNaN(lastWallTime)) {
    throw new FailureError('recurrenceUnsupported', { title });
  }
  assertEventCount(rule.count || (lastWallTime - startTime.wallTime) / DAY_MS);

  const firstTime = ICAL.Time.fromJSDate(new Date(startTime.wallTime), true);
  const iterator = ICAL.Recur.fromData({ ...rule, until: null }).iterator(firstTime);
  const wallTimes = [];
  for (
    let time = iterator.next();
    time && time.toJSDate() <= lastWallTime;
    time = iterator.next()
  ) {
    wallTimes.push(time.toJSDate().getTime());
    yield;
  }
  return wallTimes;
}

/** The `startTime` and `endTime` of each occurrence of `event`, at the same clock time in its zone. */
export function* listOccurrences(event, { rule, addedTimes, excludedTimes }) {
  const { startTime, endTime } = event;
  const ruleWallTimes = rule ? yield* listRuleWallTimes(event, rule) : [];
  const wallTimes = new Set([startTime.wallTime, ...ruleWallTimes]);
  for (const time of addedTimes) wallTimes.add(convertTime(time, startTime.zone));
  for (const time of excludedTimes) wallTimes.delete(convertTime(time, startTime.zone));

  return [...wallTimes].map((wallTime) => ({
    startTime: { ...startTime, wallTime },
    endTime: { ...endTime, wallTime: endTime.wallTime + wallTime - startTime.wallTime },
  }));
}
