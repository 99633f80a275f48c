import { FailureError } from '../failure.js';
import { getMonthOfDate } from '../ftl/calendarDates.js';
import { dayTotalSchema } from '../ftl/rosterSchemas.js';
import { MINUTES_PER_DAY } from '../time/units.js';
import { mergePeriods } from './datePeriods.js';

// A flight counts under its departure date, so one date can hold more than 24 hours.
const MAX_DATE_MINUTES = 2 * MINUTES_PER_DAY;

/** One day total for each date of `flights`. Its id makes a second import replace it. */
export function sumFlightsByDate(flights) {
  const defaults = dayTotalSchema.getDefault();
  const totalsByDate = new Map();
  for (const { date, flightMinutes } of flights) {
    const total = totalsByDate.get(date) ?? { ...defaults, id: `logbook-${date}`, date };
    total.flightMinutes += flightMinutes;
    if (total.flightMinutes > MAX_DATE_MINUTES) {
      throw new FailureError('logbookDayOverfilled', { date });
    }
    totalsByDate.set(date, total);
  }
  return [...totalsByDate.values()];
}

/** The earlier imported totals that lie within the dates of `dayTotals` and are not among them. */
function listAbsentTotals(dayTotals, storedTotals) {
  const ids = new Set(dayTotals.map(({ id }) => id));
  const isSpanned = (date) => dayTotals[0].date < date && date < dayTotals.at(-1).date;
  return storedTotals.filter(
    ({ id, date, dutyMinutes }) => dutyMinutes === null && isSpanned(date) && !ids.has(id),
  );
}

/**
 * Compares the ordered `dayTotals` of a logbook with the `stored` ones. Returns the `changes` to
 * store, `months` of `{ month, dayCount, flightMinutes, newCount, changedCount }`, and the
 * `absentTotals`. Those can be from another logbook, so they stay unless `removesAbsentTotals`.
 */
export function* planLogbookImport(dayTotals, stored, { today, removesAbsentTotals }) {
  const savedMinutesById = new Map(
    stored.dayTotals.map(({ id, flightMinutes }) => [id, flightMinutes]),
  );
  // The user has made these totals their own by adding a duty time.
  const editedIds = new Set(
    stored.dayTotals.filter(({ dutyMinutes }) => dutyMinutes !== null).map(({ id }) => id),
  );
  const isSaved = ({ id, flightMinutes }) =>
    editedIds.has(id) || savedMinutesById.get(id) === flightMinutes;

  const summariesByMonth = new Map();
  for (const total of dayTotals) {
    const month = getMonthOfDate(total.date);
    const summary = summariesByMonth.get(month) ?? {
      month,
      dayCount: 0,
      flightMinutes: 0,
      newCount: 0,
      changedCount: 0,
    };
    summary.dayCount += 1;
    summary.flightMinutes += total.flightMinutes;
    if (!isSaved(total)) summary[savedMinutesById.has(total.id) ? 'changedCount' : 'newCount'] += 1;
    summariesByMonth.set(month, summary);
    yield;
  }

  // A planned flight in a logbook does not show that the days before it are complete.
  const lastDate = dayTotals.findLast(({ date }) => date <= today)?.date;
  const periods = lastDate ? [{ firstDate: dayTotals[0].date, lastDate }] : [];
  const absentTotals = listAbsentTotals(dayTotals, stored.dayTotals);
  return {
    entries: [],
    months: [...summariesByMonth.values()],
    absentTotals,
    changes: {
      dayTotals: {
        saved: dayTotals.filter((total) => !isSaved(total)),
        deletedIds: removesAbsentTotals ? absentTotals.map(({ id }) => id) : [],
      },
      dutySettings: {
        logbookPeriods: mergePeriods([...stored.dutySettings.logbookPeriods, ...periods]),
      },
    },
  };
}
