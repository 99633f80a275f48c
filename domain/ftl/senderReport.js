// A report that came from a share is that of the sender's crew. Pilots and cabin crew report
// `flightCrewReportDifferenceMinutes` apart and have the same limit: ORO.FTL.205(c).
import { addMinutes, getMinutesBetween } from '../time/intervals.js';
import { getActualReportAt } from './delayedReporting.js';
import { MAX_ENTRY_MINUTES } from './dutySchema.js';

/** The minutes from the sender's report to the user's. */
function getOffsetMinutes({ senderReport, crewType, flightCrewReportDifferenceMinutes }) {
  if (!senderReport || senderReport.crewType === crewType) return 0;
  return (crewType === 'CC' ? -1 : 1) * flightCrewReportDifferenceMinutes;
}

function shiftReport({ reportAt, delay }, minutes) {
  const shiftInstant = (instant) => instant && addMinutes(instant, minutes);
  return {
    reportAt: shiftInstant(reportAt),
    delay: delay && {
      ...delay,
      delayedReportAt: shiftInstant(delay.delayedReportAt),
      finalReportAt: shiftInstant(delay.finalReportAt),
    },
  };
}

/** `duty` with the report that follows from that of `sharedDuty`. */
export function adoptSenderReport(duty, sharedDuty) {
  const { crewType, reportAt, delay } = sharedDuty;
  // A difference of 0 has not been entered.
  const [ownMinutes, sharedMinutes] = [duty, sharedDuty].map(
    (source) => source.flightCrewReportDifferenceMinutes,
  );
  const adoptedDuty = {
    ...duty,
    senderReport: reportAt && { crewType, reportAt, actualReportAt: getActualReportAt(sharedDuty) },
    flightCrewReportDifferenceMinutes: Math.min(
      ownMinutes || sharedMinutes,
      sharedMinutes || ownMinutes,
    ),
  };
  const ownDelay = delay && { ...delay, undisturbed: duty.delay?.undisturbed ?? false };
  const report = shiftReport({ reportAt, delay: ownDelay }, getOffsetMinutes(adoptedDuty));
  return { ...adoptedDuty, ...report };
}

/** Whether the report of `duty` is still the one that a sender of `crewType` gave it. */
export function hasSenderReport(duty, crewType) {
  const { senderReport } = duty;
  if (senderReport?.crewType !== crewType) return false;
  const offsetMinutes = getOffsetMinutes(duty);
  return (
    duty.reportAt === addMinutes(senderReport.reportAt, offsetMinutes) &&
    getActualReportAt(duty) === addMinutes(senderReport.actualReportAt, offsetMinutes)
  );
}

/** Completes `changes` of the role or the report difference, so that the sender's report stays. */
export function followSenderReport(duty, changes) {
  const offsetMinutes = getOffsetMinutes({ ...duty, ...changes });
  if (offsetMinutes === getOffsetMinutes(duty)) return changes;
  const reportAt = addMinutes(duty.senderReport.reportAt, offsetMinutes);
  return { ...changes, ...shiftReport(duty, getMinutesBetween(duty.reportAt, reportAt)) };
}

/** The changes that keep the pilots' report of a received duty when the user's moves to `reportAt`. */
export function keepPilotsReport(duty, reportAt) {
  const { senderReport, flightCrewReportDifferenceMinutes: previousMinutes } = duty;
  const maxMinutes = MAX_ENTRY_MINUTES.flightCrewReportDifferenceMinutes;
  if (!senderReport || Math.abs(getMinutesBetween(reportAt, senderReport.reportAt)) > maxMinutes) {
    return { senderReport: null };
  }
  if (duty.crewType !== 'CC') return {};

  const isFromPilots = senderReport.crewType === 'FC';
  const pilotsReportAt = isFromPilots
    ? senderReport.reportAt
    : addMinutes(duty.reportAt, previousMinutes);
  const minutes = Math.max(0, getMinutesBetween(reportAt, pilotsReportAt));
  // After the confirmation, an earlier report may be the whole crew's, which earns no credit.
  const canGrow = isFromPilots && duty.needsConfirmation;
  return {
    flightCrewReportDifferenceMinutes: canGrow ? minutes : Math.min(minutes, previousMinutes),
  };
}

/** `duty` with no more credit for an earlier report than a pilot's `sharedDuty` leaves it. */
export function limitReportDifference(duty, sharedDuty) {
  if (sharedDuty.crewType !== 'FC' || sharedDuty.reportAt === null) return duty;
  const minutes = Math.min(
    duty.flightCrewReportDifferenceMinutes,
    Math.max(0, getMinutesBetween(duty.reportAt, sharedDuty.reportAt)),
  );
  return { ...duty, flightCrewReportDifferenceMinutes: minutes };
}
