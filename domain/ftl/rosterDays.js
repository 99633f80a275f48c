import { getZonedInstant } from '../time/timeZones.js';
import { DAY_MS, MINUTES_PER_DAY } from '../time/units.js';
import { listDatesOfMonth } from './calendarDates.js';
import { getDutyStartAt } from './dutyTimes.js';
import { isRecoveryRest } from './rules/recoveryRest.js';

/** What a day without duty is: `isKnown` rest, at `location`, and the length of its recovery rest. */
function describeFreeDay({ periods, context }, startAt) {
  const index = periods.findLastIndex((period) => period.startAt < startAt);
  const [previous, next] = [periods[index], periods[index + 1]];
  const isRecovery = previous && next?.rest.missing === null && isRecoveryRest(next.rest);
  // An input that is missing from one of the two duties leaves no doubt about the days between.
  const lacksNoDuty = next?.rest.missing === null || Boolean(next?.rest.missing.dutyId);
  const noonAt = startAt + DAY_MS / 2;
  const isInGap = context.gaps.some((gap) => gap.startAt <= noonAt && noonAt < gap.endAt);
  return {
    isKnown: Boolean(next) && ((startAt >= context.knownFromAt && !isInGap) || lacksNoDuty),
    location: previous?.destination ?? context.home,
    recoveryMinutes: isRecovery && startAt - previous.endAt < DAY_MS ? next.rest.minutes : null,
  };
}

/**
 * The days of `month` in `zone`, for a `roster` from evaluateRoster. Each has the `results` of the
 * duties that touch it, those that start on it as `startedResults`, and its `dayTotals`.
 */
export function listRosterDays(roster, month, zone) {
  const { dayTotals = [] } = roster.context.settings;
  const monthStartAt = getZonedInstant(month, 0, zone);
  const monthResults = roster.results.filter(({ endAt }) => endAt >= monthStartAt);
  const monthTotals = dayTotals.filter(({ date }) => date.startsWith(month));

  return listDatesOfMonth(month).map((date) => {
    const startAt = getZonedInstant(date, 0, zone);
    const endAt = getZonedInstant(date, MINUTES_PER_DAY, zone);
    const results = monthResults.filter(
      (result) =>
        getDutyStartAt(result.duty) < endAt &&
        (result.endAt > startAt || result.startAt === startAt),
    );
    return {
      date,
      startAt,
      endAt,
      results,
      startedResults: results.filter(
        (result) => result.startAt >= startAt && result.startAt < endAt,
      ),
      dayTotals: monthTotals.filter((total) => total.date === date),
      free: results.length === 0 ? describeFreeDay(roster, startAt) : null,
    };
  });
}
