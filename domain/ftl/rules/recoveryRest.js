// ORO.FTL.235(d) and CS FTL.1.235(a)(2).
import { addMinutes, getMinutesBetween } from '../../time/intervals.js';
import tables from '../tables.json' with { type: 'json' };
import { reportFinding, reportNotChecked } from './outcomes.js';

const RULES = tables.recoveryRest;

export const isRecoveryRest = ({ minutes, nightCount }) =>
  minutes >= RULES.minMinutes && nightCount >= RULES.localNights;

/** The end of the last recovery rest, and the counts since then up to and including `period`. */
export function trackRecovery(previous, { rest, startAt, flightEntry, schedule }) {
  const recovery = isRecoveryRest(rest)
    ? {
        endAt: startAt,
        missing: isRecoveryRest(rest.known) ? null : rest.missing,
        disruptiveCount: 0,
        reducedRestCount: 0,
      }
    : { ...previous.recovery };
  if (schedule.isDisruptive) recovery.disruptiveCount += 1;
  recovery.missingSchedule ??= schedule.missingLastDuty;
  if (flightEntry?.duty.restReductionMinutes > 0) recovery.reducedRestCount += 1;
  return recovery;
}

export const getRecoveryDueAt = ({ endAt }) => addMinutes(endAt, RULES.maxIntervalMinutes);

export function checkRecoveryRest(_previous, { entries, recovery, missingEnd }) {
  const dueAt = getRecoveryDueAt(recovery);
  return entries.map((entry) =>
    entry.endAt > dueAt
      ? reportFinding(entry, 'recoveryRest', {
          dueAt,
          excessMinutes: getMinutesBetween(dueAt, entry.endAt),
        })
      : reportNotChecked(entry, 'recoveryRest', recovery.missing ?? missingEnd),
  );
}

export function checkDisruptiveRecoveryRest({ recovery }, { firstEntry, rest }) {
  const requiredMinutes = RULES.afterDisruptiveDutiesMinutes;
  if (!isRecoveryRest(rest) || rest.known.minutes >= requiredMinutes) return null;
  if (rest.minutes >= requiredMinutes || recovery.disruptiveCount < RULES.disruptiveDutyCount) {
    const missing = rest.missing ?? recovery.missing ?? recovery.missingSchedule;
    return reportNotChecked(firstEntry, 'disruptiveRecoveryRest', missing);
  }
  return reportFinding(firstEntry, 'disruptiveRecoveryRest', {
    disruptiveCount: recovery.disruptiveCount,
    requiredMinutes,
    restMinutes: rest.minutes,
    earliestStartAt: addMinutes(rest.startAt, requiredMinutes),
  });
}
