// The duty and flight minutes of each day at home base, from duties, day totals, a logbook and
// opening balances. A flight that is in several of them counts once.
import { sumValues } from '../../lists.js';
import { parseDayIndex, parseDayRange } from '../calendarDates.js';
import { compareDates } from '../dayTotals.js';
import { EARLIER_DUTIES } from './outcomes.js';

/** The parts of the ledger that do not depend on the duties. */
export function readTotals({ dayTotals, openingBalances, logbookPeriods }) {
  const loggedMinutesByDay = new Map();
  const firstDayByDutyId = new Map();
  const records = [];

  for (const total of [...dayTotals].sort(compareDates)) {
    const { dutyId, dutyMinutes, flightMinutes } = total;
    const day = parseDayIndex(total.date);
    if (dutyMinutes === null) {
      loggedMinutesByDay.set(day, (loggedMinutesByDay.get(day) ?? 0) + flightMinutes);
      continue;
    }
    if (dutyId && !firstDayByDutyId.has(dutyId)) firstDayByDutyId.set(dutyId, day);
    const flights = [
      { minutes: flightMinutes, utcDay: firstDayByDutyId.get(dutyId) ?? day, localDay: day },
    ];
    records.push({ day, dutyMinutes, flightMinutes, flights, missing: null });
  }

  const balances = openingBalances.map(({ month, lastDate, flightMinutes }) => ({
    firstDay: parseDayIndex(month),
    lastDay: parseDayIndex(lastDate),
    flightMinutes,
  }));
  return {
    records,
    loggedMinutesByDay,
    balances,
    logbookRanges: logbookPeriods.map(parseDayRange),
  };
}

/** The logged flight time that `records` do not hold. A day without a record has no duty time. */
function listLogbookRecords(records, loggedMinutesByDay) {
  if (loggedMinutesByDay.size === 0) return [];
  const remainingMinutesByDay = new Map(loggedMinutesByDay);
  for (const { flights } of records) {
    for (const { minutes, utcDay, localDay } of flights) {
      const day = remainingMinutesByDay.get(utcDay) > 0 ? utcDay : localDay;
      const remainingMinutes = remainingMinutesByDay.get(day);
      if (remainingMinutes > 0) {
        remainingMinutesByDay.set(day, Math.max(0, remainingMinutes - minutes));
      }
    }
  }
  return [...remainingMinutesByDay].map(([day, flightMinutes]) => ({
    day,
    dutyMinutes: 0,
    flightMinutes,
    missing:
      flightMinutes === loggedMinutesByDay.get(day)
        ? { dutyMinutes: { code: 'dutyTimes', day } }
        : null,
  }));
}

/** Returns a function that sums `field` over a range of days in constant time. */
function createRangeSum(records, field, minDay, maxDay) {
  const runningTotals = new Float64Array(Math.max(0, maxDay - minDay + 1));
  for (const record of records) runningTotals[record.day - minDay] += record[field];
  for (let index = 1; index < runningTotals.length; index += 1) {
    runningTotals[index] += runningTotals[index - 1];
  }
  const sumUntil = (day) => runningTotals[Math.min(day, maxDay) - minDay] ?? 0;
  return ({ firstDay, lastDay }) => sumUntil(lastDay) - sumUntil(firstDay - 1);
}

const containsRange = (outer, inner) =>
  outer.firstDay <= inner.firstDay && inner.lastDay <= outer.lastDay;

function isCovered({ firstDay, lastDay }, orderedRanges) {
  let uncoveredDay = firstDay;
  for (const range of orderedRanges) {
    if (range.firstDay <= uncoveredDay) uncoveredDay = Math.max(uncoveredDay, range.lastDay + 1);
  }
  return uncoveredDay > lastDay;
}

const mapMissingByDay = (records, field) =>
  new Map(
    records
      .filter(({ missing }) => missing[field])
      .map(({ day, missing }) => [day, missing[field]]),
  );

/** `totals` is from readTotals. A `field` is "dutyMinutes" or "flightMinutes". */
export function createLedger(dutyRecords, { totals, knownFromDay, gaps }) {
  const ownRecords = dutyRecords.concat(totals.records);
  const records = ownRecords.concat(listLogbookRecords(ownRecords, totals.loggedMinutesByDay));
  const incompleteRecords = records.filter(({ missing }) => missing !== null);
  const missingByField = {
    dutyMinutes: mapMissingByDay(incompleteRecords, 'dutyMinutes'),
    flightMinutes: mapMissingByDay(incompleteRecords, 'flightMinutes'),
  };
  const days = records.map(({ day }) => day);
  const [minDay, maxDay] = [Math.min(...days), Math.max(...days)];
  const sumDutyMinutes = createRangeSum(records, 'dutyMinutes', minDay, maxDay);
  const sumRecordedFlightMinutes = createRangeSum(records, 'flightMinutes', minDay, maxDay);

  const balanceExcesses = totals.balances.map((balance) => ({
    ...balance,
    minutes: Math.max(0, balance.flightMinutes - sumRecordedFlightMinutes(balance)),
  }));
  const sumFlightMinutes = (range) =>
    sumRecordedFlightMinutes(range) +
    sumValues(balanceExcesses, (excess) => (containsRange(range, excess) ? excess.minutes : 0));

  const statedFlightRanges = [...totals.balances, ...totals.logbookRanges].sort(
    (first, second) => first.firstDay - second.firstDay,
  );

  return {
    sumMinutes: (field, range) =>
      field === 'dutyMinutes' ? sumDutyMinutes(range) : sumFlightMinutes(range),

    /** Why the sum of `field` over `range` is only a lower bound, or null. */
    findMissing(field, { firstDay, lastDay }) {
      const statedRanges = field === 'flightMinutes' ? statedFlightRanges : [];
      if (!isCovered({ firstDay, lastDay: Math.min(lastDay, knownFromDay - 1) }, statedRanges)) {
        return EARLIER_DUTIES;
      }
      const isGapCovered = (gap) =>
        isCovered(
          { firstDay: Math.max(firstDay, gap.firstDay), lastDay: Math.min(lastDay, gap.lastDay) },
          statedRanges,
        );
      const openGap = gaps.findLast((gap) => !isGapCovered(gap));
      if (openGap) return openGap.missing;
      const missingByDay = missingByField[field];
      for (let day = lastDay; day >= firstDay && missingByDay.size > 0; day -= 1) {
        const missing = missingByDay.get(day);
        if (missing && !isCovered({ firstDay: day, lastDay: day }, statedRanges)) return missing;
      }
      return null;
    },
  };
}
