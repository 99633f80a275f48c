// A history record holds one calendar day of one duty. The records of a duty share `dutyId`.
import { MINUTES_PER_DAY } from '../time/units.js';
import { addDays, filterByDateRange, listDayRanges } from './calendarDates.js';
import { splitDutyIntoDays } from './dutyPeriod.js';

const EXTENSION_PERIOD_DAYS = 7;
// Night duties further apart have the two local nights of a recovery rest between them.
const MAX_CONSECUTIVE_NIGHT_GAP_DAYS = 2;

export function createHistoryRecord({ id, date, ...overrides }) {
  return {
    id,
    dutyId: id,
    date,
    dutyMinutes: 0,
    flightMinutes: 0,
    hasExtension: false,
    isNightDuty: false,
    sectorCount: null,
    discretionMinutes: 0,
    // `{ startAt, earliestReportAt, offsetMinutes }` on the last day of a closed duty.
    rest: null,
    ...overrides,
  };
}

/** The records of a duty whose sector times are complete. `evaluation` is from evaluateDuty. */
export function createDutyRecords(duty, { input, fdp, rest, isNightDuty, homeBaseOffsetMinutes }) {
  const { startAt, earliestReportAt, offsetMinutes } = rest;
  const days = splitDutyIntoDays(duty, startAt, homeBaseOffsetMinutes);
  const lastDayFields = {
    discretionMinutes: Math.max(0, -(fdp.marginMinutes ?? 0)),
    rest: { startAt, earliestReportAt, offsetMinutes },
  };

  return days.map((day, index) =>
    createHistoryRecord({
      ...day,
      id: `${duty.id}-${day.date}`,
      dutyId: duty.id,
      hasExtension: fdp.appliedOption === 'plannedExtension',
      isNightDuty,
      sectorCount: input.sectorCount,
      ...(index === days.length - 1 && lastDayFields),
    }),
  );
}

/** ORO.FTL.205(d)(1): the most extended duties in any 7 days that contain one of `dates`. */
export function countExtensions(history, dates) {
  const extendedRecords = history.filter((record) => record.hasExtension);
  const countDuties = (range) =>
    new Set(filterByDateRange(extendedRecords, range).map((record) => record.dutyId)).size;
  return Math.max(
    ...dates.flatMap((date) => listDayRanges(date, EXTENSION_PERIOD_DAYS)).map(countDuties),
  );
}

/** The night duty that only a rest period separates from a duty ending on `lastDate`, if any. */
export function findPrecedingNightDuty(history, lastDate) {
  const firstDate = addDays(lastDate, -MAX_CONSECUTIVE_NIGHT_GAP_DAYS);
  const records = filterByDateRange(history, { firstDate, lastDate });
  return records.find(
    (record) => record.isNightDuty && records.every(({ date }) => date <= record.date),
  );
}

/** The rest after the last closed duty that ended by `instant`, or null. */
export function findPrecedingRest(history, instant = Infinity) {
  return history
    .map((record) => record.rest)
    .filter((rest) => rest !== null && rest.startAt <= instant)
    .reduce((latest, rest) => (latest && latest.startAt > rest.startAt ? latest : rest), null);
}

/** The recorded rest follows from the end of the duty, so another date or duty time removes it. */
export function removeOutdatedRest(editedRecord, savedRecord) {
  const hasSameEnd =
    editedRecord.date === savedRecord.date && editedRecord.dutyMinutes === savedRecord.dutyMinutes;
  return hasSameEnd ? editedRecord : { ...editedRecord, rest: null };
}

/** Returns a message for the user when `record` cannot be saved into `history`. */
export function findRecordError(record, history) {
  if (record.dutyMinutes === null || record.flightMinutes === null) {
    return 'Enter each duration from 0:00 to 23:59.';
  }
  if (record.dutyMinutes === 0) return 'Enter the duty time.';
  if (record.flightMinutes > record.dutyMinutes) return 'Flight time cannot exceed duty time.';
  const dayTotalMinutes = history
    .filter(({ id, date }) => date === record.date && id !== record.id)
    .reduce((total, { dutyMinutes }) => total + dutyMinutes, record.dutyMinutes);
  return dayTotalMinutes > MINUTES_PER_DAY ? 'This day would hold over 24 hours of duty.' : null;
}
