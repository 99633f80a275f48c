import { getMinutesBetween, listWindowOverlaps } from '../time/intervals.js';
import { getActualReportAt } from './delayedReporting.js';
import tables from './tables.json' with { type: 'json' };

const { airport: AIRPORT_RULES, other: OTHER_RULES } = tables.standby;

/** Standby that starts at night counts from the earlier of 07:00 and the first contact. */
function getCountedStartAt({ startAt, contactAt }, referenceZone) {
  if (!contactAt || referenceZone === null) return startAt;
  const [night] = listWindowOverlaps(
    { startAt, endAt: contactAt },
    OTHER_RULES.nightWindow,
    referenceZone,
  );
  return night?.startAt === startAt ? night.endAt : startAt;
}

/** CS FTL.1.225. `standbyCapMinutes` is the FDP left under the combined limit, or null. */
export function calculateStandbyLimits(context, appliedOption) {
  const { standby, fdpStartAt, referenceZone } = context;
  if (!standby) return { standbyMinutes: 0, standbyReductionMinutes: 0, standbyCapMinutes: null };

  if (standby.type === 'airport') {
    const standbyMinutes = getMinutesBetween(standby.startAt, fdpStartAt);
    return {
      standbyMinutes,
      standbyReductionMinutes: Math.max(
        0,
        standbyMinutes - AIRPORT_RULES.reductionThresholdMinutes,
      ),
      standbyCapMinutes:
        appliedOption === 'inFlightRest'
          ? null
          : AIRPORT_RULES.maxCombinedWithFdpMinutes - standbyMinutes,
    };
  }

  const standbyMinutes = getMinutesBetween(
    getCountedStartAt(standby, referenceZone),
    getActualReportAt(context),
  );
  const thresholdMinutes = ['inFlightRest', 'splitDuty'].includes(appliedOption)
    ? OTHER_RULES.reductionThresholdWithInFlightRestOrSplitDutyMinutes
    : OTHER_RULES.reductionThresholdMinutes;
  return {
    standbyMinutes,
    standbyReductionMinutes: Math.max(0, standbyMinutes - thresholdMinutes),
    standbyCapMinutes: null,
  };
}
