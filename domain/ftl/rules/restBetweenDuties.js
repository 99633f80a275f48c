// ORO.FTL.235(a) to (c).
import { addMinutes, getMinutesBetween } from '../../time/intervals.js';
import { getZoneDifferenceMinutes } from '../../time/timeZones.js';
import { calculateMinimumRest } from '../minimumRest.js';
import tables from '../tables.json' with { type: 'json' };
import { isStandby } from './dutyPeriods.js';
import { reportFinding, reportNotChecked } from './outcomes.js';
import { isRecoveryRest } from './recoveryRest.js';

const RULES = tables.minimumRest;
const MAX_REDUCED_REST_COUNT = 2;

/** CS FTL.1.235(b)(3)(ii): each airport against the reporting point and the acclimatised zone. */
function getTimeDifferenceMinutes({ locations, origin, acclimatisation, endAt }) {
  const differences = locations.flatMap(({ timeZone }) => [
    getZoneDifferenceMinutes(timeZone, origin.timeZone, endAt),
    getZoneDifferenceMinutes(timeZone, acclimatisation.track.timeZone, endAt),
  ]);
  return Math.max(...differences);
}

export function findRestReference({ location, afterInFlightRest, timeDifferenceMinutes }) {
  if (afterInFlightRest) return 'CS FTL.1.205(c)(6)';
  if (location !== 'away') return 'ORO.FTL.235(a)';
  return timeDifferenceMinutes >= RULES.timeDifferenceFromMinutes
    ? 'CS FTL.1.235(b)(3)(ii)'
    : 'ORO.FTL.235(b)';
}

/**
 * The rest due after `period`, with the `input` of calculateMinimumRest. Reserve needs none: it
 * passes on that of the period before it, with the longest gap so far.
 */
export function describeDueRest(previous, period) {
  const { entries, firstEntry, firstDutyEntry, flightEntry, lastEntry, destination, endAt } =
    period;
  const { dueRest } = previous;
  if (firstEntry.type === 'reserve') {
    return (
      dueRest && { ...dueRest, takenMinutes: Math.max(dueRest.takenMinutes, period.rest.minutes) }
    );
  }

  const { fdp } = period.flight;
  const flightDuty = flightEntry?.duty;
  const input = {
    location: destination.isHome ? (lastEntry.duty.restLocation ?? 'home') : 'away',
    precedingDutyMinutes: firstDutyEntry ? getMinutesBetween(firstDutyEntry.startAt, endAt) : 0,
    oneWayTravelMinutes: lastEntry.duty.oneWayTravelMinutes,
    timeDifferenceMinutes: flightEntry ? getTimeDifferenceMinutes(period) : 0,
    // A missing or outdated rest plan does not show that the crew took no in-flight rest.
    afterInFlightRest:
      Boolean(flightDuty) &&
      flightDuty.augmentation !== 'none' &&
      fdp?.rejections.inFlightRest !== 'in_flight_rest_sector_limit',
    afterPlannedExtension: fdp?.appliedOption === 'plannedExtension',
    preFlightRestIncreased: flightDuty?.preFlightRestIncreased,
    restReductionMinutes: flightDuty?.restReductionMinutes,
  };
  const isFarFromHome =
    !destination.isHome && input.timeDifferenceMinutes >= RULES.timeDifferenceFromMinutes;
  const unknownLocation =
    flightEntry && !destination.isHome && period.locations.find(({ missing }) => missing);

  return {
    input,
    takenMinutes: 0,
    isDueBeforeAnyDuty:
      entries.every(isStandby) ||
      isFarFromHome ||
      input.afterInFlightRest ||
      input.afterPlannedExtension,
    missingTime: period.missingEnd ?? period.missingStart,
    missingZone: unknownLocation ? unknownLocation.missing : null,
  };
}

/** The minimum rest if an unknown zone is a distant one. */
export const calculateLongestDueRest = ({ input, missingZone }) =>
  calculateMinimumRest(
    missingZone ? { ...input, timeDifferenceMinutes: RULES.timeDifferenceFromMinutes } : input,
  );

function calculateRequiredMinutes(dueRest, { origin, flightEntry, flight }, { hasFrm }) {
  const { input, recordedMinutes = 0 } = dueRest;
  const { minRestMinutes, floorMinutes } = calculateMinimumRest(input);
  // The 12:00 belong to a duty that starts at home base, wherever the last one ended.
  const homeFloorMinutes = origin.isHome && input.location === 'away' ? RULES.homeBaseMinutes : 0;
  const reductionMinutes = hasFrm ? (flightEntry?.duty.restReductionMinutes ?? 0) : 0;
  const isIncreased =
    flight.fdp?.appliedOption === 'plannedExtension' && flightEntry.duty.preFlightRestIncreased;
  const [{ preFlightMinutes }] = tables.plannedExtension.addedRestOptions;

  const reducedMinutes = Math.max(minRestMinutes, recordedMinutes) - reductionMinutes;
  return (
    Math.max(reducedMinutes, floorMinutes, homeFloorMinutes) + (isIncreased ? preFlightMinutes : 0)
  );
}

export function checkMinimumRest(previous, period, context) {
  const { dueRest } = previous;
  const { entries, firstEntry, flightEntry, rest } = period;
  const isDue = flightEntry || entries.some(isStandby) || dueRest?.isDueBeforeAnyDuty;
  const mayBeDue = isDue || dueRest?.missingZone;
  if (!mayBeDue || firstEntry.type === 'reserve' || rest.minutes < 0) return null;

  const missing = isRecoveryRest(rest.known) ? null : (rest.missing ?? dueRest?.missingTime);
  if (!dueRest) return reportNotChecked(firstEntry, 'minimumRest', missing);

  const requiredMinutes = calculateRequiredMinutes(dueRest, period, context);
  const restMinutes = Math.max(dueRest.takenMinutes, rest.minutes);
  if (isDue && restMinutes < requiredMinutes) {
    return reportFinding(firstEntry, 'minimumRest', {
      reference: findRestReference(dueRest.input),
      requiredMinutes,
      restMinutes,
      earliestStartAt: addMinutes(rest.startAt, requiredMinutes),
    });
  }
  const dependsOnZone =
    dueRest.missingZone && restMinutes < calculateLongestDueRest(dueRest).minRestMinutes;
  return reportNotChecked(firstEntry, 'minimumRest', dependsOnZone ? dueRest.missingZone : missing);
}

/** A day total has no result, so too little rest before its recorded times is reported here. */
export function checkRestBeforeRecordedDuty(_previous, period, { recordedDuties }) {
  const { lastEntry, dueRest, endAt } = period;
  const next = recordedDuties[period.recordedCount];
  if (!next?.last.rest || lastEntry.type === 'reserve') return null;
  const requiredMinutes = calculateMinimumRest(dueRest.input).minRestMinutes;
  const restMinutes = getMinutesBetween(endAt, next.startAt);
  return (
    restMinutes < requiredMinutes &&
    reportFinding(lastEntry, 'minimumRest', { requiredMinutes, restMinutes })
  );
}

/** CS FTL.1.235(c). */
export function checkReducedRest(_previous, { flightEntry, recovery }, { hasFrm }) {
  if (!flightEntry || flightEntry.duty.restReductionMinutes === 0) return null;
  if (!hasFrm) return reportFinding(flightEntry, 'reducedRestWithoutFrm');
  return recovery.reducedRestCount > MAX_REDUCED_REST_COUNT
    ? reportFinding(flightEntry, 'reducedRestCount')
    : reportNotChecked(flightEntry, 'reducedRestCount', recovery.missing);
}

/** Reported on both duties, because either can be the one that was entered wrongly. */
export function checkOverlap(previous, { firstEntry, startAt, endAt, rest }) {
  if (rest.minutes >= 0) return null;
  const overlapMinutes = getMinutesBetween(startAt, Math.min(endAt, previous.endAt));
  return [previous.lastEntry, firstEntry].map(
    (entry) => entry && reportFinding(entry, 'overlap', { overlapMinutes }),
  );
}
