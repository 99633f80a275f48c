// ORO.FTL.105(8) and (9), CS FTL.1.235(a)(1) and CS FTL.1.205(a)(1).
import { addMinutes, listWindowOverlaps } from '../../time/intervals.js';
import { getZonedMinuteOfDay } from '../../time/timeZones.js';
import { listOperatedSectors } from '../sectors.js';
import tables from '../tables.json' with { type: 'json' };
import { EARLIER_DUTIES, reportFinding, reportNotChecked } from './outcomes.js';
import { isRecoveryRest } from './recoveryRest.js';
import { listLocalNightEnds } from './restPeriods.js';

const NIGHT = tables.nightDuty;

// Until the user has chosen the authority's type, a duty is disruptive if either type says so.
const SCHEDULE_TYPES = {
  early: { earlyStartBeforeMinute: 6 * 60, lateFinishFromMinute: 23 * 60 },
  late: { earlyStartBeforeMinute: 7 * 60, lateFinishFromMinute: 24 * 60 },
  either: { earlyStartBeforeMinute: 7 * 60, lateFinishFromMinute: 23 * 60 },
};

export const INITIAL_SCHEDULE = {
  lastNightDuty: null,
  needsLocalNight: false,
  missingLastDuty: EARLIER_DUTIES,
  missingLastFlight: EARLIER_DUTIES,
};

/** What the last duty and the last flight duty still mean after `rest`. */
function applyRest(schedule, rest) {
  const { lastNightDuty, needsLocalNight, missingLastDuty, missingLastFlight } = schedule;
  return {
    lastNightDuty: isRecoveryRest(rest) ? null : lastNightDuty,
    needsLocalNight: needsLocalNight && rest.nightCount === 0,
    missingLastDuty: isRecoveryRest(rest.known) ? null : (rest.missing ?? missingLastDuty),
    missingLastFlight: rest.known.nightCount > 0 ? null : (rest.missing ?? missingLastFlight),
  };
}

/** Classifies a duty period in reference time, or in local time in an unknown state. */
export function classifySchedule(previous, period, { disruptiveScheduleType }) {
  const { firstDutyEntry, flightEntry, flight, endAt, missingEnd } = period;
  const before = applyRest(previous.schedule, period.rest);
  if (!firstDutyEntry) return { ...before, before };

  const zone = period.acclimatisation.referenceTimeZone ?? period.origin.timeZone;
  const { earlyStartBeforeMinute, lateFinishFromMinute } = SCHEDULE_TYPES[disruptiveScheduleType];
  const { startAt } = firstDutyEntry;
  const missingStart = period.missingStart ?? period.origin.missing;
  const missing = missingEnd ?? missingStart;
  const startMinute = getZonedMinuteOfDay(startAt, zone);
  const endMinute = getZonedMinuteOfDay(endAt, zone);
  const isNightUntil = (instant) =>
    listWindowOverlaps({ startAt, endAt: instant }, NIGHT, zone).length > 0;

  const isEarlyStart =
    startMinute >= NIGHT.endMinuteExclusive && startMinute < earlyStartBeforeMinute;
  const isLateFinish = endMinute >= lateFinishFromMinute || endMinute <= NIGHT.startMinute;
  const isNight = isNightUntil(endAt);
  // The sector limit must show before sector times are entered, so such a duty runs to its limit.
  const limitAt = missingEnd && flight.fdp?.limitAt;
  const mayBeNight = limitAt
    ? isNightUntil(addMinutes(limitAt, flightEntry.duty.postFlightMinutes))
    : isNight;
  const sectorCount = flightEntry ? listOperatedSectors(flightEntry.duty.sectors).length : 0;

  return {
    before,
    zone,
    sectorCount,
    isEarlyStart,
    isDisruptive: isEarlyStart || isLateFinish || isNight,
    lastNightDuty: isNight || mayBeNight ? { entry: flightEntry, sectorCount } : null,
    needsLocalNight: flightEntry ? isLateFinish || isNight : before.needsLocalNight,
    missingStart,
    missingLastDuty: missing,
    missingLastFlight: flightEntry ? missing : before.missingLastFlight,
  };
}

export function checkDisruptiveTransition(_previous, period) {
  const { firstDutyEntry, flightEntry, origin, rest, schedule } = period;
  const { isEarlyStart, missingStart } = schedule;
  if (!flightEntry || !(isEarlyStart || missingStart) || !origin.isHome) return null;
  const { needsLocalNight, missingLastFlight } = schedule.before;
  if (!needsLocalNight) {
    return reportNotChecked(firstDutyEntry, 'disruptiveTransition', missingLastFlight);
  }
  if (missingStart) return reportNotChecked(firstDutyEntry, 'disruptiveTransition', missingStart);
  const [earliestStartAt] = listLocalNightEnds({ startAt: rest.startAt }, origin.timeZone);
  return reportFinding(firstDutyEntry, 'disruptiveTransition', { earliestStartAt });
}

export function checkConsecutiveNights(_previous, { firstDutyEntry, flightEntry, schedule }) {
  const rule = 'consecutiveNightSectors';
  if (!firstDutyEntry) return null;
  const { lastNightDuty: nightDuty, missingStart } = schedule;
  const { lastNightDuty, missingLastDuty } = schedule.before;
  const exceedsLimit = ({ sectorCount }) => sectorCount > NIGHT.maxSectorCountWhenConsecutive;
  if (!nightDuty) {
    const mayExceedLimit = lastNightDuty && [lastNightDuty, schedule].some(exceedsLimit);
    return mayExceedLimit && reportNotChecked(firstDutyEntry, rule, missingStart);
  }
  if (!lastNightDuty) {
    return exceedsLimit(nightDuty) && reportNotChecked(flightEntry, rule, missingLastDuty);
  }
  // A day total has no entry, so its finding goes to the duty that follows it.
  return [lastNightDuty, nightDuty]
    .filter(exceedsLimit)
    .map(({ entry, sectorCount }) => reportFinding(entry ?? firstDutyEntry, rule, { sectorCount }));
}
