import { addMinutes } from '../time/intervals.js';
import { resolveFdpStart } from './delayedReporting.js';
import { findFirstTime, findPreviousTime } from './sectorTimes.js';

/** The scheduled report, without standby or delay, or else the first sector time. */
export const getScheduledStartAt = ({ reportAt, sectors }) => reportAt ?? findFirstTime(sectors);

/** The start of `duty` after any standby. The first sector time stands in for a missing report. */
export function getWorkStartAt(duty) {
  if (duty.reportAt === null) return findFirstTime(duty.sectors);
  return duty.delay ? resolveFdpStart(duty).fdpStartAt : duty.reportAt;
}

/** The start of `duty`, standby included. Duties are ordered by it. */
export const getDutyStartAt = (duty) => duty.standby?.startAt ?? getWorkStartAt(duty);

export const hasDutyStart = (duty) =>
  Number.isFinite(getWorkStartAt(duty)) && (!duty.standby || Number.isFinite(duty.standby.startAt));

export const compareDuties = (first, second) => getDutyStartAt(first) - getDutyStartAt(second);

export const isDutyEndKnown = ({ sectors, endAt }) =>
  (sectors.length > 0 ? sectors.at(-1).onBlocksAt : endAt) !== null;

/** The end of `duty`, post-flight duty included. While it is not known, the earliest possible. */
export function getDutyEndAt(duty) {
  if (duty.sectors.length === 0) return duty.endAt ?? duty.reportAt;
  return addMinutes(findPreviousTime(duty), duty.postFlightMinutes);
}
