// Moving a duty. Its sectors, delay, standby and crew rest follow the report.
import {
  getNextZonedInstant,
  getPreviousZonedInstant,
  getZonedInstant,
  getZonedMinuteOfDay,
} from '../time/timeZones.js';
import { HOUR_MS, MINUTE_MS } from '../time/units.js';
import { getActualReportAt, resolveFdpStart } from './delayedReporting.js';
import { restoreSchedule } from './delays.js';
import { createDuty } from './dutySchema.js';
import { getWorkStartAt } from './dutyTimes.js';
import { findFirstTime } from './sectorTimes.js';
import { keepPilotsReport } from './senderReport.js';

// A first sector this long after a changed report no longer belongs to it.
const MAX_LEAD_MS = 6 * HOUR_MS;
// A longer delay is a time typed out of order, or a new duty.
const MAX_DELAY_MS = 20 * HOUR_MS;

/** A deep copy of `value` with `shiftMs` added to each instant. */
function shiftInstants(value, shiftMs) {
  return JSON.parse(JSON.stringify(value), (name, field) =>
    name.endsWith('At') && field !== null ? field + shiftMs : field,
  );
}

export const shiftDuty = (duty, shiftMs) => ({
  ...shiftInstants(duty, shiftMs),
  savedAt: duty.savedAt,
});

/** Moves the sectors and the crew rest. Their times are no longer actual ones. */
export function shiftFlights(duty, shiftMs) {
  if (shiftMs === 0) return duty;
  const { cruiseTimer } = duty.restPlan;
  return {
    ...duty,
    sectors: shiftInstants(duty.sectors, shiftMs).map((sector) => ({
      ...sector,
      isOffBlocksActual: false,
      isOnBlocksActual: false,
    })),
    restPlan: {
      ...shiftInstants(duty.restPlan, shiftMs),
      cruiseTimer: cruiseTimer?.isArmed ? cruiseTimer : null,
    },
  };
}

/** Sets `reportAt`. Every other time keeps its clock time in `zone` and is dated anew. */
export function moveReport(duty, reportAt, zone) {
  if (reportAt === duty.reportAt) return duty;
  if (duty.reportAt === null) return { ...duty, reportAt };
  const createDateResolver =
    (getInstant) =>
    (instant, anchorAt = reportAt) =>
      instant && getInstant(anchorAt, getZonedMinuteOfDay(instant, zone), zone);
  const [dateAfter, dateBefore] = [
    createDateResolver(getNextZonedInstant),
    createDateResolver(getPreviousZonedInstant),
  ];
  const { delay, standby, acclimatisation } = duty;
  const finalReportAt = delay && dateAfter(delay.finalReportAt);
  // The time since leaving another zone was given for the old report.
  const isElapsedOutdated = acclimatisation && Math.abs(reportAt - duty.reportAt) > MAX_LEAD_MS;

  const movedDuty = {
    ...duty,
    ...keepPilotsReport(duty, reportAt),
    reportAt,
    endAt: dateAfter(duty.endAt, reportAt + MINUTE_MS),
    contactAt: dateBefore(duty.contactAt),
    standby: standby && { ...standby, startAt: dateBefore(standby.startAt) },
    delay: delay && {
      ...delay,
      delayedReportAt: dateAfter(delay.delayedReportAt),
      finalReportAt,
      secondNotificationAt: dateBefore(delay.secondNotificationAt, finalReportAt),
    },
    acclimatisation: isElapsedOutdated
      ? { ...acclimatisation, elapsedMinutes: null }
      : acclimatisation,
  };
  const firstAt = findFirstTime(duty.sectors) ?? duty.restPlan.periods[0]?.startAt;
  return firstAt
    ? shiftFlights(movedDuty, dateAfter(firstAt, getActualReportAt(movedDuty)) - firstAt)
    : movedDuty;
}

/**
 * When the sectors no longer fit the report of `editedDuty`, returns the shift in milliseconds that
 * puts them as long after it as they were in `savedDuty`. Otherwise returns null.
 */
export function findSectorShiftMs(savedDuty, editedDuty) {
  const getLeadMs = (duty) => findFirstTime(duty.sectors) - getActualReportAt(duty);
  const hasLead = (duty) => duty.reportAt !== null && findFirstTime(duty.sectors) !== null;
  if (!hasLead(savedDuty) || !hasLead(editedDuty)) return null;
  const [savedLeadMs, leadMs] = [getLeadMs(savedDuty), getLeadMs(editedDuty)];
  return leadMs < 0 || leadMs > savedLeadMs + MAX_LEAD_MS ? savedLeadMs - leadMs : null;
}

function findDelayFailureCode({ reportAt, delay }) {
  const { delayedReportAt, secondNotificationAt, finalReportAt } = delay;
  const isValidDelay = (instant) => instant > reportAt && instant - reportAt <= MAX_DELAY_MS;
  if (!isValidDelay(delayedReportAt) || (finalReportAt && !isValidDelay(finalReportAt))) {
    return 'delayOutOfRange';
  }
  if (finalReportAt && finalReportAt <= delayedReportAt) return 'secondDelayOutOfOrder';
  return Boolean(secondNotificationAt) === Boolean(finalReportAt)
    ? null
    : 'secondNotificationMissing';
}

function findStandbyFailureCode(duty) {
  const {
    standby: { type, startAt },
    contactAt,
  } = duty;
  if (startAt === null) return 'standbyStartMissing';
  if (startAt > resolveFdpStart(duty).fdpStartAt) return 'standbyAfterReport';
  // CS FTL.1.205(d) applies only before the crew member has left the place of rest.
  if (type === 'airport') return duty.delay ? 'delayOnAirportStandby' : null;
  return contactAt && (contactAt < startAt || contactAt > getActualReportAt(duty))
    ? 'callOutsideStandby'
    : null;
}

/** Returns a failure when the delay or standby times are incomplete or out of order, or null. */
export function findReportFailure(duty) {
  const code =
    (duty.delay && findDelayFailureCode(duty)) ?? (duty.standby && findStandbyFailureCode(duty));
  return code && { code };
}

/** `duty` as it was scheduled, at the same clock times in `zone` on `date`, under a new `id`. */
export function copyDuty(duty, { id, date, zone }) {
  const {
    type,
    label,
    reportAt,
    endAt,
    timeZone,
    crewType,
    augmentation,
    facilityClass,
    cabinFacilityClass,
  } = duty;
  const sectors = restoreSchedule(duty.sectors).map(
    ({ flightNumber, from, to, offBlocksAt, onBlocksAt, isPositioning }) => ({
      flightNumber,
      from,
      to,
      offBlocksAt,
      onBlocksAt,
      isPositioning,
    }),
  );
  const copy = createDuty({
    ...{ id, type, label, reportAt, endAt, timeZone, sectors },
    ...{ crewType, augmentation, facilityClass, cabinFacilityClass },
    flightCrewReportDifferenceMinutes: duty.flightCrewReportDifferenceMinutes,
    postFlightMinutes: duty.postFlightMinutes,
  });
  const startAt = getWorkStartAt(copy);
  return shiftDuty(copy, getZonedInstant(date, getZonedMinuteOfDay(startAt, zone), zone) - startAt);
}
