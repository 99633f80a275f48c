// ORO.FTL.210, in calendar days at home base. A total equal to its limit is legal.
import { DAY_MS } from '../../time/units.js';
import tables from '../tables.json' with { type: 'json' };
import { EARLIER_DUTIES, reportFinding, reportNotChecked } from './outcomes.js';

export const CUMULATIVE_LIMIT_MINUTES = tables.cumulativeLimits.limitMinutes;

/** The first day of the month that `getMonthIndex` returns for the month of `day`. */
function getMonthStart(day, getMonthIndex) {
  const date = new Date(day * DAY_MS);
  return Date.UTC(date.getUTCFullYear(), getMonthIndex(date.getUTCMonth())) / DAY_MS;
}

// `getFirstDay` gives the start of the period that ends on a day, and `listLastDays` the ends of
// the periods that contain a day.
const createDayPeriod = (dayCount) => ({
  getFirstDay: (lastDay) => lastDay - dayCount + 1,
  listLastDays: (day) => Array.from({ length: dayCount }, (_, index) => day + index),
});
const CALENDAR_YEAR = {
  usesBalances: true,
  getFirstDay: (lastDay) => getMonthStart(lastDay, () => 0),
  listLastDays: (day) => [getMonthStart(day, () => 12) - 1],
};
const TWELVE_MONTHS = {
  usesBalances: true,
  getFirstDay: (lastDay) => getMonthStart(lastDay, (monthIndex) => monthIndex - 11),
  listLastDays: (day) =>
    Array.from(
      { length: 12 },
      (_, index) => getMonthStart(day, (monthIndex) => monthIndex + index + 1) - 1,
    ),
};

const LIMITS = [
  { rule: 'duty7Days', field: 'dutyMinutes', ...createDayPeriod(7) },
  { rule: 'duty14Days', field: 'dutyMinutes', ...createDayPeriod(14) },
  { rule: 'duty28Days', field: 'dutyMinutes', ...createDayPeriod(28) },
  { rule: 'flight28Days', field: 'flightMinutes', ...createDayPeriod(28) },
  { rule: 'flightCalendarYear', field: 'flightMinutes', ...CALENDAR_YEAR },
  { rule: 'flight12CalendarMonths', field: 'flightMinutes', ...TWELVE_MONTHS },
];

function findMissing({ field, usesBalances }, range, ledger) {
  const missing = ledger.findMissing(field, range);
  if (!missing || !usesBalances) return missing;
  const earlierMonths = {
    ...range,
    lastDay: getMonthStart(range.lastDay, (monthIndex) => monthIndex) - 1,
  };
  const lacksBalance = ledger.findMissing(field, earlierMonths) === EARLIER_DUTIES;
  return lacksBalance ? { code: 'openingBalances' } : missing;
}

/** For each limit, the highest total among the periods that contain `day`, later duties included. */
export const listCumulativeTotals = (ledger, day) =>
  LIMITS.map((limit) => {
    const { rule, field, getFirstDay, listLastDays } = limit;
    const sumUntil = (lastDay) =>
      ledger.sumMinutes(field, { firstDay: getFirstDay(lastDay), lastDay });
    const totalMinutes = Math.max(...listLastDays(day).map(sumUntil));
    return {
      rule,
      field,
      totalMinutes,
      leftMinutes: CUMULATIVE_LIMIT_MINUTES[rule] - totalMinutes,
      missing: findMissing(limit, { firstDay: getFirstDay(day), lastDay: day }, ledger),
    };
  });

function sumLaterMinutes(daysByDuty, dutyIndex, field, day) {
  let minutes = 0;
  for (let index = dutyIndex + 1; daysByDuty[index]?.[0].day <= day; index += 1) {
    minutes += daysByDuty[index][0][field];
  }
  return minutes;
}

/** Checks each period that ends on a day of the duty, counting that duty and earlier ones. */
export function checkCumulativeLimits(entry, daysByDuty, ledger) {
  const { type, dutyIndex } = entry;
  if (type === 'reserve') return [];
  const days = daysByDuty[dutyIndex].map(({ day }) => day);

  return LIMITS.filter(({ field }) => type === 'flight' || field === 'dutyMinutes').map((limit) => {
    const { rule, field, getFirstDay } = limit;
    const sumUntil = (lastDay) =>
      ledger.sumMinutes(field, { firstDay: getFirstDay(lastDay), lastDay }) -
      sumLaterMinutes(daysByDuty, dutyIndex, field, lastDay);
    const excessMinutes = Math.max(...days.map(sumUntil)) - CUMULATIVE_LIMIT_MINUTES[rule];
    if (excessMinutes > 0) return reportFinding(entry, rule, { excessMinutes });
    const range = { firstDay: getFirstDay(days[0]), lastDay: days.at(-1) };
    return reportNotChecked(entry, rule, findMissing(limit, range, ledger));
  });
}
