import { getZonedInstant } from '../../time/timeZones.js';
import { addMonths, getDayIndex, parseDayIndex } from '../calendarDates.js';
import { createFinding } from './outcomes.js';

const REQUIRED_REST_COUNT = 2;
const REQUIRED_DAY_COUNT = 2;

/**
 * ORO.FTL.235(d): two separate recovery rests that each hold 2 local days of `month`.
 * `roster` is from evaluateRoster. Returns `{ finding }`, `{ missing }`, or `{}` when it is met.
 */
export function checkMonthlyRest({ periods, context }, month) {
  const [startAt, endAt] = [month, addMonths(month, 1)].map((firstDate) =>
    getZonedInstant(firstDate, 0, context.home.timeZone),
  );
  const firstIndex = periods.findLastIndex((period) => period.endAt <= startAt) + 1;
  const nextIndex = periods.findLastIndex((period) => period.startAt < endAt) + 1;
  if (firstIndex >= nextIndex) return {};

  function holdsLocalDays(restStartAt, restEndAt, zone) {
    const firstDay =
      restStartAt < startAt ? parseDayIndex(month) : getDayIndex(restStartAt - 1, zone) + 1;
    const endDay =
      restEndAt > endAt ? parseDayIndex(addMonths(month, 1)) : getDayIndex(restEndAt, zone);
    return endDay - firstDay >= REQUIRED_DAY_COUNT;
  }

  const followingPeriods = periods
    .slice(firstIndex, nextIndex + 1)
    .filter((period) =>
      holdsLocalDays(period.rest.startAt, period.startAt, period.origin.timeZone),
    );
  const restCount = followingPeriods.filter((period) =>
    holdsLocalDays(period.rest.known.startAt, period.startAt, period.origin.timeZone),
  ).length;
  if (restCount >= REQUIRED_REST_COUNT) return {};

  const lastPeriod = periods.at(-1);
  if (holdsLocalDays(lastPeriod.endAt, Infinity, lastPeriod.destination.timeZone)) {
    return { missing: { code: 'laterDuties' } };
  }
  const recordedDuty = context.recordedDuties.find(({ last }) => last.date.startsWith(month));
  if (recordedDuty) return { missing: { code: 'dutyTimes', day: recordedDuty.day } };
  const missing = followingPeriods.find(({ rest }) => rest.missing)?.rest.missing;
  return missing ? { missing } : { finding: createFinding('monthlyRest', { restCount }) };
}
