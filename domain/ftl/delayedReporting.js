import { addMinutes, getMinutesBetween } from '../time/intervals.js';
import tables from './tables.json' with { type: 'json' };

const RULES = tables.delayedReporting;

export const getActualReportAt = ({ reportAt, delay }) =>
  delay?.finalReportAt ?? delay?.delayedReportAt ?? reportAt;

/** CS FTL.1.205(d): when the FDP starts, and the instants at which the tables are read. */
export function resolveFdpStart({ reportAt, delay }) {
  if (!delay) return { delayRule: null, fdpStartAt: reportAt, lookupInstants: [reportAt] };

  const { delayedReportAt, secondNotificationAt, undisturbed } = delay;
  const actualReportAt = getActualReportAt({ reportAt, delay });
  const delayMinutes = getMinutesBetween(reportAt, actualReportAt);
  const isShortDelay = delayMinutes < RULES.moreLimitingFromDelayMinutes;

  if (secondNotificationAt) {
    const fdpStartAt = Math.min(
      addMinutes(secondNotificationAt, RULES.startAfterSecondNotificationMinutes),
      delayedReportAt,
    );
    const lookupInstants = isShortDelay
      ? [reportAt]
      : [reportAt, delayedReportAt, actualReportAt, fdpStartAt];
    return { delayRule: 'secondAmendment', fdpStartAt, lookupInstants };
  }

  const fdpStartAt = delayedReportAt;
  if (isShortDelay) return { delayRule: 'shortDelay', fdpStartAt, lookupInstants: [reportAt] };
  if (undisturbed && delayMinutes >= RULES.restPeriodFromDelayMinutes) {
    return { delayRule: 'restPeriod', fdpStartAt, lookupInstants: [delayedReportAt] };
  }
  return { delayRule: 'longDelay', fdpStartAt, lookupInstants: [reportAt, delayedReportAt] };
}
