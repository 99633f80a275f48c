import { DAY_MS, HOUR_MS } from '../time/units.js';
import { getActualReportAt, resolveFdpStart } from './delayedReporting.js';
import { findFirstTime, shiftSectorTimes } from './sectorTimes.js';

// A report that moves this much earlier no longer belongs to the entered sector times.
const LARGE_SHIFT_MS = 12 * HOUR_MS;
// A longer delay is a time typed out of order, or a new duty.
const MAX_DELAY_MS = 20 * HOUR_MS;

function shiftInstants(fields, shiftMs) {
  if (fields === null) return null;
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [
      name,
      name.endsWith('At') && value !== null ? value + shiftMs : value,
    ]),
  );
}

const shiftDelayAndStandby = ({ delay, standby }, shiftMs) => ({
  delay: shiftInstants(delay, shiftMs),
  standby: shiftInstants(standby, shiftMs),
});

export const shiftDuty = (duty, shiftMs) => ({
  ...duty,
  ...shiftDelayAndStandby(duty, shiftMs),
  reportAt: duty.reportAt + shiftMs,
  sectors: shiftSectorTimes(duty.sectors, { firstTimeIndex: 0, shiftMs }),
});

/**
 * Moves the report, with its delay and standby, by whole days. Sectors keep their times. The time
 * elapsed since leaving another zone no longer holds, so it is cleared.
 */
export function shiftReportByDays(duty, dayCount) {
  if (dayCount === 0) return duty;
  const { sectors, acclimatisation } = duty;
  return {
    ...shiftDuty(duty, dayCount * DAY_MS),
    sectors,
    acclimatisation:
      acclimatisation?.type === 'otherZone'
        ? { ...acclimatisation, elapsedMinutes: null }
        : acclimatisation,
  };
}

/** Returns `{ firstTimeIndex, shiftMs }` when the sectors no longer fit the edited report. */
export function findReportConflict(savedDuty, editedDuty) {
  if (findFirstTime(editedDuty.sectors) === null) return null;
  const getLeadMs = (duty) => findFirstTime(duty.sectors) - getActualReportAt(duty);
  const shiftMs = getLeadMs(savedDuty) - getLeadMs(editedDuty);
  const hasConflict = getLeadMs(editedDuty) < 0 || shiftMs <= -LARGE_SHIFT_MS;
  return hasConflict ? { firstTimeIndex: 0, shiftMs } : null;
}

function findDelayError({ reportAt, delay }) {
  const { delayedReportAt, secondNotificationAt, finalReportAt } = delay;
  const isValidDelay = (instant) => instant > reportAt && instant - reportAt <= MAX_DELAY_MS;
  if (!isValidDelay(delayedReportAt) || (finalReportAt && !isValidDelay(finalReportAt))) {
    return 'A delayed report must be within 20 hours after the original report.';
  }
  if (finalReportAt && finalReportAt <= delayedReportAt) {
    return 'The second delayed report must be after the first.';
  }
  if (Boolean(secondNotificationAt) !== Boolean(finalReportAt)) {
    return 'Enter when you were told of the second delay.';
  }
  return null;
}

function findStandbyError(duty) {
  const { type, startAt, contactAt } = duty.standby;
  if (startAt === null) return 'Enter when the standby started.';
  if (startAt > resolveFdpStart(duty).fdpStartAt) {
    return 'The standby must start before the report.';
  }
  // CS FTL.1.205(d) applies only before the crew member has left the place of rest.
  if (type === 'airport' && duty.delay) {
    return 'A delayed report does not apply on airport standby. Remove the delay, and enter the start of your flight duty as the report.';
  }
  if (
    type === 'other' &&
    contactAt &&
    (contactAt < startAt || contactAt > getActualReportAt(duty))
  ) {
    return 'The call must be between the start of standby and the report.';
  }
  return null;
}

/** Returns a message for the user when the delay or standby times are incomplete or out of order. */
export const findReportError = (duty) =>
  (duty.delay && findDelayError(duty)) ?? (duty.standby && findStandbyError(duty));
