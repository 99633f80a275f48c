import { addMinutes, getMinutesBetween, getNextClockInstant } from '../time/intervals.js';
import { DAY_MS } from '../time/units.js';
import { getZoneDifferenceMinutes } from './acclimatisation.js';
import { getDutyEndAt, getDutyStartAt } from './dutyPeriod.js';
import { findDifferenceRow, findElapsedColumnIndex } from './tableLookup.js';
import tables from './tables.json' with { type: 'json' };

const RULES = tables.minimumRest;

// ORO.FTL.105(16): a local night is 8 hours within 22:00–08:00.
const LOCAL_NIGHT_LATEST_START_MINUTE = 0;
const LOCAL_NIGHT_EARLIEST_END_MINUTE = 6 * 60;

/** ORO.FTL.235. `location` is "home", "away" or "home_with_accommodation". */
export function calculateMinimumRest({
  location,
  precedingDutyMinutes,
  oneWayTravelMinutes = 0,
  timeDifferenceMinutes = 0,
  afterInFlightRest = false,
  afterPlannedExtension = false,
  preFlightRestIncreased = false,
  restReductionMinutes = 0,
}) {
  const isAway = location === 'away';
  const hasTimeDifference = isAway && timeDifferenceMinutes >= RULES.timeDifferenceFromMinutes;
  const floorMinutes = Math.max(
    location === 'home' ? RULES.homeBaseMinutes : RULES.awayMinutes,
    afterInFlightRest ? RULES.afterInFlightRestMinutes : 0,
    hasTimeDifference ? RULES.awayAfterTimeDifferenceMinutes : 0,
  );

  const [dividedAddition, wholeAddition] = tables.plannedExtension.addedRestOptions;
  const { postFlightMinutes } = preFlightRestIncreased ? dividedAddition : wholeAddition;
  const extensionAdditionMinutes = afterPlannedExtension ? postFlightMinutes : 0;
  const excessTravelMinutes = Math.max(0, oneWayTravelMinutes - RULES.includedOneWayTravelMinutes);
  const travelAdditionMinutes = isAway ? RULES.excessTravelMultiplier * excessTravelMinutes : 0;

  return {
    minRestMinutes:
      Math.max(precedingDutyMinutes, floorMinutes) +
      extensionAdditionMinutes +
      travelAdditionMinutes +
      restReductionMinutes,
    floorMinutes,
    extensionAdditionMinutes,
    travelAdditionMinutes,
  };
}

/** CS FTL.1.235(b)(3)(i): local nights at home base after a rotation. */
export function calculateTimeZoneRest({ maxDifferenceMinutes, elapsedMinutes }) {
  const table = tables.timeZoneRest;
  const row = findDifferenceRow(table, maxDifferenceMinutes);
  return { localNights: row ? row.localNights[findElapsedColumnIndex(table, elapsedMinutes)] : 0 };
}

function getLocalNightsEndAt(restStartAt, localNights, getOffsetMinutes) {
  if (localNights === 0) return restStartAt;
  const offsetMinutes = getOffsetMinutes(restStartAt);
  const firstMidnightAt = getNextClockInstant(
    restStartAt,
    LOCAL_NIGHT_LATEST_START_MINUTE,
    offsetMinutes,
  );
  const lastMidnightAt = firstMidnightAt + (localNights - 1) * DAY_MS;
  const endAt = addMinutes(lastMidnightAt, LOCAL_NIGHT_EARLIEST_END_MINUTE);
  // The end of summer time makes the last night end later; its start never shortens the rest.
  return addMinutes(endAt, Math.max(0, offsetMinutes - getOffsetMinutes(endAt)));
}

/** The rest due after `duty`, or null until its last on-blocks is known. */
export function calculateRestAfterDuty(
  duty,
  { getHomeBaseOffsetMinutes, afterInFlightRest, afterPlannedExtension },
) {
  const startAt = getDutyEndAt(duty);
  if (startAt === null) return null;

  const isAway = duty.restLocation === 'away';
  const getOffsetMinutes = isAway
    ? () => duty.restOffsetMinutes ?? duty.localOffsetMinutes
    : getHomeBaseOffsetMinutes;
  // An unknown zone away from home base counts as distant, which gives the longer rest.
  const isZoneUnknown = isAway && duty.restOffsetMinutes === null;
  const timeDifferenceMinutes = isZoneUnknown
    ? RULES.timeDifferenceFromMinutes
    : getZoneDifferenceMinutes(duty.localOffsetMinutes, getOffsetMinutes(duty.reportAt));
  const precedingDutyMinutes = getMinutesBetween(getDutyStartAt(duty), startAt);
  const minimumRest = calculateMinimumRest({
    location: duty.restLocation,
    oneWayTravelMinutes: duty.oneWayTravelMinutes,
    preFlightRestIncreased: duty.preFlightRestIncreased,
    restReductionMinutes: duty.restReductionMinutes,
    precedingDutyMinutes,
    timeDifferenceMinutes,
    afterInFlightRest,
    afterPlannedExtension,
  });

  // The reporting point was a place of rest. A rotation of unknown length counts as the longest.
  const maxDifferenceMinutes = isAway
    ? 0
    : Math.max(duty.rotationDifferenceMinutes, timeDifferenceMinutes);
  const elapsedMinutes = duty.rotationElapsedMinutes ?? Infinity;
  const { localNights } = calculateTimeZoneRest({ maxDifferenceMinutes, elapsedMinutes });
  const earliestReportAt = Math.max(
    addMinutes(startAt, minimumRest.minRestMinutes),
    getLocalNightsEndAt(startAt, localNights, getOffsetMinutes),
  );

  return {
    ...minimumRest,
    startAt,
    earliestReportAt,
    offsetMinutes: getOffsetMinutes(earliestReportAt),
    precedingDutyMinutes,
    isZoneUnknown,
    localNights,
  };
}
