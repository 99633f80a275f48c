import { addMinutes } from '../time/intervals.js';
import { getCalendarDate } from './calendarDates.js';
import { calculateCumulativeTotals } from './cumulativeLimits.js';
import { getDutyEndAt, getDutyStartAt, isNightDuty, splitDutyIntoDays } from './dutyPeriod.js';
import { findPrecedingNightDuty, findPrecedingRest } from './history.js';
import { findPreviousTime } from './sectorTimes.js';
import tables from './tables.json' with { type: 'json' };

function calculateTotalsUntil(endAt, { duty, history, homeBaseOffsetMinutes }) {
  const days = splitDutyIntoDays(duty, endAt, homeBaseOffsetMinutes);
  return calculateCumulativeTotals({
    date: days[0]?.date ?? getCalendarDate(endAt, homeBaseOffsetMinutes),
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

/** The earliest instant at which `duty` or its standby may start after `precedingRest`. */
function calculateEarliestStartAt(precedingRest, { duty, fdp }) {
  // CS FTL.1.235(c): no reduced rest is shorter than the minimum away from home base.
  const restEndAt = Math.max(
    addMinutes(precedingRest.earliestReportAt, -duty.restReductionMinutes),
    addMinutes(precedingRest.startAt, tables.minimumRest.awayMinutes),
  );
  // ORO.FTL.205(d)(1).
  const [{ preFlightMinutes }] = tables.plannedExtension.addedRestOptions;
  const isIncreased = fdp.appliedOption === 'plannedExtension' && duty.preFlightRestIncreased;
  return isIncreased ? addMinutes(restEndAt, preFlightMinutes) : restEndAt;
}

/**
 * The checks that need other duties. `violations` are limits that the entered times exceed, and
 * `limitsAtRisk` are the further cumulative limits that an FDP up to `fdp.limitAt` would exceed.
 */
export function checkHistoryLimits(context) {
  const { duty, history, homeBaseOffsetMinutes, input, fdp } = context;
  const enteredEndAt = addMinutes(findPreviousTime(duty), duty.postFlightMinutes);
  const latestEndAt =
    fdp.limitAt === null ? enteredEndAt : addMinutes(fdp.limitAt, duty.postFlightMinutes);
  const cumulative = calculateTotalsUntil(enteredEndAt, context);
  const violations = [...cumulative.exceededLimits];
  const limitsAtRisk = calculateTotalsUntil(latestEndAt, context).exceededLimits.filter(
    (limit) => !violations.includes(limit),
  );

  const endAt = getDutyEndAt(duty) ?? Math.max(enteredEndAt, latestEndAt);
  const isNight = isNightDuty(duty, endAt, input.referenceOffsetMinutes);
  const lastDate = getCalendarDate(endAt, homeBaseOffsetMinutes);
  if (isNight && exceedsNightSectorLimit(history, lastDate, input.sectorCount)) {
    violations.push('consecutiveNightSectors');
  }

  const precedingRest = findPrecedingRest(history, endAt);
  const earliestStartAt = precedingRest && calculateEarliestStartAt(precedingRest, context);
  // ORO.FTL.105(21): standby of either type ends a rest period.
  const startAt = duty.standby?.startAt ?? getDutyStartAt(duty);
  if (earliestStartAt !== null && startAt < earliestStartAt) violations.push('minimumRest');

  return { cumulative, violations, limitsAtRisk, isNightDuty: isNight, earliestStartAt };
}
