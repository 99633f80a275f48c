// The three mutually exclusive ways to exceed the basic FDP. Each evaluator returns the `code` of
// the first failed condition, or the resulting `fdpMinutes`.
import {
  addMinutes,
  getMinutesBetween,
  listWindowOverlaps,
  sumIntervalMinutes,
} from '../time/intervals.js';
import { findLowestCell } from './tableLookup.js';
import tables from './tables.json' with { type: 'json' };

const getWoclMinutes = (interval, zone) =>
  sumIntervalMinutes(listWindowOverlaps(interval, tables.wocl, zone));

/** CS FTL.1.205(c)(3). Returns null when the rest is below the first row. */
function findCabinMaxMinutes({ cabinFacilityClass, cabinRestMinutes }) {
  const row = tables.cabinCrewInFlightRest.rows.findLast(({ minRestMinutesByFacilityClass }) => {
    const minRestMinutes = minRestMinutesByFacilityClass[cabinFacilityClass];
    return minRestMinutes !== null && cabinRestMinutes >= minRestMinutes;
  });
  return row?.toFdpMinutes ?? null;
}

/** CS FTL.1.205(c). */
function evaluateInFlightRest({ inFlightRest, sectorCount, crewType }) {
  const { longSector, ...rules } = tables.inFlightRest;
  if (sectorCount > rules.maxSectorCount) return { code: 'in_flight_rest_sector_limit' };

  const cabinMaxMinutes = crewType === 'CC' ? findCabinMaxMinutes(inFlightRest) : null;
  const hasSufficientRest =
    inFlightRest.landingPilotRestMinutes >= rules.minLandingPilotRestMinutes &&
    inFlightRest.reliefPilotRestMinutes >= rules.minConsecutiveRestMinutes &&
    (crewType !== 'CC' || cabinMaxMinutes !== null);
  if (!hasSufficientRest) return { code: 'in_flight_rest_too_short' };

  const { augmentation, facilityClass, longestSectorMinutes } = inFlightRest;
  const hasLongSector =
    sectorCount <= longSector.maxSectorCount &&
    longestSectorMinutes > longSector.flightTimeGreaterThanMinutes;
  const longSectorCreditMinutes = hasLongSector ? longSector.increaseMinutes : 0;
  const tableMinutes = rules.maxFdpMinutesByFacilityClass[augmentation][facilityClass];
  return {
    fdpMinutes: tableMinutes + longSectorCreditMinutes,
    longSectorCreditMinutes,
    cabinMaxMinutes,
  };
}

/** ORO.FTL.220 and CS FTL.1.220. */
function evaluateSplitDuty(context, appliedOption) {
  const { splitDuty, acclimatisation, referenceZone, basicFdpMinutes } = context;
  const rules = tables.splitDuty;
  if (appliedOption) return { code: 'split_combination_not_allowed' };
  if (acclimatisation === 'unknown') return { code: 'split_requires_frm' };
  if (!['basic', 'suitable'].includes(splitDuty.accommodation)) {
    return { code: 'split_accommodation_missing' };
  }

  const { onBlocksAt: startAt, offBlocksAt: endAt, excludedMinutes = 0 } = splitDuty;
  const breakMinutes =
    getMinutesBetween(startAt, endAt) - Math.max(excludedMinutes, rules.minExcludedMinutes);
  if (breakMinutes < rules.minBreakMinutes) return { code: 'split_break_too_short' };

  // Without a reference time, any break may overlap the WOCL.
  const needsSuitableAccommodation =
    breakMinutes >= rules.suitableAccommodationFromBreakMinutes ||
    referenceZone === null ||
    getWoclMinutes({ startAt, endAt }, referenceZone) > 0;
  if (needsSuitableAccommodation && splitDuty.accommodation !== 'suitable') {
    return { code: 'split_suitable_accommodation_required' };
  }
  if (context.restReductionMinutes > 0) return { code: 'split_after_reduced_rest' };

  const creditMinutes = Math.floor((breakMinutes * rules.creditPercent) / 100);
  return { fdpMinutes: basicFdpMinutes + creditMinutes, breakMinutes };
}

/** ORO.FTL.205(d) and CS FTL.1.205(b). */
function evaluatePlannedExtension(context, appliedOption) {
  const { fdpStartAt, cabinCreditMinutes, referenceZone } = context;
  const rules = tables.plannedExtension;
  if (appliedOption) return { code: 'extension_combination_not_allowed' };
  if (context.acclimatisation !== 'acclimatised') {
    return { code: 'extension_requires_acclimatisation' };
  }
  if (context.otherExtensionCountIn7Days >= rules.maxCountIn7Days) {
    return { code: 'extension_count_exceeded' };
  }

  const { minutes: fdpMinutes } = findLowestCell(rules, context);
  if (fdpMinutes === null) return { code: 'extension_not_in_table' };

  const endAt = addMinutes(fdpStartAt, fdpMinutes + cabinCreditMinutes);
  const woclMinutes = getWoclMinutes({ startAt: fdpStartAt, endAt }, referenceZone);
  const { maxSectorCount } = rules.woclSectorLimits.findLast(
    (row) => woclMinutes >= row.fromOverlapMinutes,
  );
  if (context.sectorCount > maxSectorCount) return { code: 'extension_wocl_sector_limit' };
  return { fdpMinutes };
}

// In order of precedence. Each key is also the input field that requests the option.
const OPTION_EVALUATORS = {
  inFlightRest: evaluateInFlightRest,
  splitDuty: evaluateSplitDuty,
  plannedExtension: evaluatePlannedExtension,
};

/** Applies the first requested option that is allowed. `rejections` maps the others to a code. */
export function applyFdpOptions(context) {
  const rejections = {};
  let outcome = { appliedOption: null, fdpMinutes: context.basicFdpMinutes, cabinMaxMinutes: null };

  for (const [option, evaluateOption] of Object.entries(OPTION_EVALUATORS)) {
    if (!context[option]) continue;
    const { code, ...values } = evaluateOption(context, outcome.appliedOption);
    if (code) rejections[option] = code;
    else outcome = { ...outcome, ...values, appliedOption: option };
  }
  return { ...outcome, rejections };
}
