import { addMinutes, getMinutesBetween, listWindowOverlaps } from '../time/intervals.js';
import { MINUTES_PER_DAY } from '../time/units.js';
import { getCalendarDate } from './calendarDates.js';
import { resolveFdpStart } from './delayedReporting.js';
import { hasSectorTimes, listOperatedSectors } from './sectors.js';
import tables from './tables.json' with { type: 'json' };

const WHOLE_DAY = { startMinute: 0, endMinuteExclusive: MINUTES_PER_DAY };

/** ORO.FTL.225(c): airport standby is part of the duty period. */
export const getDutyStartAt = (duty) =>
  duty.standby?.type === 'airport' ? duty.standby.startAt : resolveFdpStart(duty).fdpStartAt;

/** The end of post-flight duty, or null until the last on-blocks is known. */
export function getDutyEndAt({ sectors, postFlightMinutes }) {
  const { onBlocksAt } = sectors.at(-1);
  return onBlocksAt === null ? null : addMinutes(onBlocksAt, postFlightMinutes);
}

function getOverlapMinutes(day, startAt, endAt) {
  return Math.max(0, getMinutesBetween(Math.max(day.startAt, startAt), Math.min(day.endAt, endAt)));
}

/**
 * Divides a duty that ends at `endAt` at each midnight of `offsetMinutes`.
 * Returns `[{ date, dutyMinutes, flightMinutes }]`.
 */
export function splitDutyIntoDays(duty, endAt, offsetMinutes) {
  const { standby } = duty;
  const { fdpStartAt } = resolveFdpStart(duty);
  const startAt = standby?.startAt ?? fdpStartAt;
  const standbyFraction = standby ? tables.standby[standby.type].dutyPercent / 100 : 0;
  const flights = listOperatedSectors(duty.sectors).filter(hasSectorTimes);

  return listWindowOverlaps({ startAt, endAt }, WHOLE_DAY, offsetMinutes).map((day) => ({
    date: getCalendarDate(day.startAt, offsetMinutes),
    dutyMinutes:
      Math.ceil(getOverlapMinutes(day, startAt, fdpStartAt) * standbyFraction) +
      getOverlapMinutes(day, fdpStartAt, endAt),
    flightMinutes: flights.reduce(
      (total, flight) => total + getOverlapMinutes(day, flight.offBlocksAt, flight.onBlocksAt),
      0,
    ),
  }));
}

/** ORO.FTL.105(9). In an unknown state of acclimatisation, local time is used. */
export function isNightDuty(duty, endAt, referenceOffsetMinutes) {
  const period = { startAt: getDutyStartAt(duty), endAt };
  const offsetMinutes = referenceOffsetMinutes ?? duty.localOffsetMinutes;
  return listWindowOverlaps(period, tables.nightDuty, offsetMinutes).length > 0;
}
