import {
  filterByDateRange,
  getYearRange,
  listDayRanges,
  listMonthRanges,
} from './calendarDates.js';
import tables from './tables.json' with { type: 'json' };

export const CUMULATIVE_LIMIT_MINUTES = tables.cumulativeLimits.limitMinutes;

const LIMIT_PERIODS = {
  duty7Days: { field: 'dutyMinutes', listRanges: (date) => listDayRanges(date, 7) },
  duty14Days: { field: 'dutyMinutes', listRanges: (date) => listDayRanges(date, 14) },
  duty28Days: { field: 'dutyMinutes', listRanges: (date) => listDayRanges(date, 28) },
  flight28Days: { field: 'flightMinutes', listRanges: (date) => listDayRanges(date, 28) },
  flightCalendarYear: { field: 'flightMinutes', listRanges: (date) => [getYearRange(date)] },
  flight12CalendarMonths: {
    field: 'flightMinutes',
    listRanges: (date) => listMonthRanges(date, 12),
  },
};

/** `ranges` start with the earliest and end with the latest. */
function findHighestTotal(history, field, ranges) {
  const records = filterByDateRange(history, {
    firstDate: ranges[0].firstDate,
    lastDate: ranges.at(-1).lastDate,
  });
  const sumRange = (range) =>
    filterByDateRange(records, range).reduce((total, record) => total + record[field], 0);
  return Math.max(...ranges.map(sumRange));
}

/**
 * ORO.FTL.210. Each total is the highest among the periods that contain `date` or, for a duty that
 * crosses midnight, `lastDate`. A total equal to its limit is legal.
 */
export function calculateCumulativeTotals({ date, lastDate = date, history }) {
  const dates = [...new Set([date, lastDate])];
  const totalMinutes = Object.fromEntries(
    Object.entries(LIMIT_PERIODS).map(([limit, { field, listRanges }]) => [
      limit,
      findHighestTotal(history, field, dates.flatMap(listRanges)),
    ]),
  );
  const exceededLimits = Object.keys(totalMinutes).filter(
    (limit) => totalMinutes[limit] > CUMULATIVE_LIMIT_MINUTES[limit],
  );
  return { totalMinutes, exceededLimits };
}
