import { getCalendarDate } from './calendarDates.js';
import { calculateCumulativeTotals } from './cumulativeLimits.js';
import { getDutyEndAt, getDutyStartAt, isNightDuty, splitDutyIntoDays } from './dutyPeriod.js';
import { findPrecedingNightDuty, findPrecedingRest } from './history.js';
import { addMinutes } from './intervals.js';
import { findPreviousTime } from './sectorTimes.js';
import tables from './tables.json' with { type: 'json' };

function calculateTotalsUntil(endAt, duty, history) {
  const days = splitDutyIntoDays(duty, endAt);
  return calculateCumulativeTotals({
    date: days[0]?.date ?? getCalendarDate(endAt, duty.localOffsetMinutes),
    lastDate: days.at(-1)?.date,
    history: [...history, ...days],
  });
}

/** CS FTL.1.205(a)(1): each of two consecutive night duties is limited to 4 sectors. */
function exceedsNightSectorLimit(history, lastDate, sectorCount) {
  const precedingRecord = findPrecedingNightDuty(history, lastDate);
  if (!precedingRecord) return false;
  return (
    Math.max(sectorCount, precedingRecord.sectorCount ?? 0) >
    tables.nightDuty.maxSectorCountWhenConsecutive
  );
}

/** The rest after the preceding duty when `duty` starts before that rest ends, otherwise null. */
function findUnfinishedRest(history, duty, endAt) {
  const rest = findPrecedingRest(history, endAt);
  const isUnfinished =
    rest && addMinutes(getDutyStartAt(duty), duty.restReductionMinutes) < rest.earliestReportAt;
  return isUnfinished ? rest : null;
}

/**
 * The checks that need other duties. `violations` are limits that the entered times exceed, and
 * `limitsAtRisk` are the further cumulative limits that an FDP up to `fdp.limitAt` would exceed.
 */
export function checkHistoryLimits({ duty, history, input, fdp }) {
  const enteredEndAt = addMinutes(findPreviousTime(duty), duty.postFlightMinutes);
  const latestEndAt =
    fdp.limitAt === null ? enteredEndAt : addMinutes(fdp.limitAt, duty.postFlightMinutes);
  const cumulative = calculateTotalsUntil(enteredEndAt, duty, history);
  const violations = [...cumulative.exceededLimits];
  const limitsAtRisk = calculateTotalsUntil(latestEndAt, duty, history).exceededLimits.filter(
    (limit) => !violations.includes(limit),
  );

  const endAt = getDutyEndAt(duty) ?? Math.max(enteredEndAt, latestEndAt);
  const isNight = isNightDuty(duty, endAt, input.referenceOffsetMinutes);
  const lastDate = getCalendarDate(endAt, duty.localOffsetMinutes);
  if (isNight && exceedsNightSectorLimit(history, lastDate, input.sectorCount)) {
    violations.push('consecutiveNightSectors');
  }

  return {
    cumulative,
    violations,
    limitsAtRisk,
    isNightDuty: isNight,
    unfinishedRest: findUnfinishedRest(history, duty, endAt),
  };
}
