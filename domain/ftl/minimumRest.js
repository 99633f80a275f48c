import { findDifferenceRow, findElapsedColumnIndex } from './tableLookup.js';
import tables from './tables.json' with { type: 'json' };

const RULES = tables.minimumRest;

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
