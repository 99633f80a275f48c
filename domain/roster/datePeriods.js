// A period is `{ firstDate, lastDate }`, both included.
import { addDays, LAST_DATE, parseDayIndex } from '../ftl/calendarDates.js';

export const isPlausibleDate = (date) => date >= '1970-01-03' && date < '2100';

export const arePeriodsOverlapping = (first, second) =>
  first.firstDate <= second.lastDate && second.firstDate <= first.lastDate;

const comparePeriods = (first, second) => (first.firstDate < second.firstDate ? -1 : 1);

/** Orders `periods` and joins those with at most `maxGapDayCount` days between them. */
export function mergePeriods(periods, maxGapDayCount = 0) {
  const merged = [];
  for (const { firstDate, lastDate } of [...periods].sort(comparePeriods)) {
    const last = merged.at(-1);
    if (!last || parseDayIndex(firstDate) - parseDayIndex(last.lastDate) > maxGapDayCount + 1) {
      merged.push({ firstDate, lastDate });
    } else if (lastDate > last.lastDate) {
      last.lastDate = lastDate;
    }
  }
  return merged;
}

function subtractPeriod(period, removed) {
  if (!arePeriodsOverlapping(period, removed)) return [period];
  return [
    { firstDate: period.firstDate, lastDate: addDays(removed.firstDate, -1) },
    { firstDate: addDays(removed.lastDate, 1), lastDate: period.lastDate },
  ].filter(({ firstDate, lastDate }) => firstDate <= lastDate);
}

export const subtractPeriods = (periods, removedPeriods) =>
  mergePeriods(removedPeriods).reduce(
    (remaining, removed) => remaining.flatMap((period) => subtractPeriod(period, removed)),
    mergePeriods(periods),
  );

/** The periods in which the duty settings say that no duty is missing. */
export const listKnownPeriods = ({ knownFromDate, rosterGaps }) =>
  knownFromDate
    ? subtractPeriods([{ firstDate: knownFromDate, lastDate: LAST_DATE }], rosterGaps)
    : [];

/** The gaps that the roster warns of: all but the time after it. */
export const listBoundedGaps = ({ rosterGaps }) =>
  rosterGaps.filter(({ lastDate }) => lastDate !== LAST_DATE);

/** The inverse of listKnownPeriods. `boundedGaps` stay gaps of their own, also at either end. */
export function describeKnownPeriods(periods, boundedGaps) {
  const ownGaps = subtractPeriods(boundedGaps, periods);
  const describedPeriods = mergePeriods([...periods, ...ownGaps]);
  const knownFromDate = describedPeriods[0]?.firstDate ?? null;
  const otherGaps = listKnownPeriods({ knownFromDate, rosterGaps: describedPeriods });
  return { knownFromDate, rosterGaps: [...ownGaps, ...otherGaps].sort(comparePeriods) };
}
